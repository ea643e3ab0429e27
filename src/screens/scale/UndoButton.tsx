import type {ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import {useFarm} from '../../contexts';
import type {Equipment} from '../../core/records/types';
import {undoAdjustment} from '../../tasks/scale/adjusting';

interface Props {
  equipment: Equipment;
  tankIndex: number;
  label?: string;
  onUndone?: () => void;
}

/** Takes back a tank's last tare or calibration. */
const UndoButton = ({
  equipment,
  tankIndex,
  label = 'Undo',
  onUndone,
}: Props): ReactElement => {
  const farm = useFarm();
  return (
    <ActionButton
      kind="link"
      icon="undo"
      label={label}
      onPress={async () => {
        await undoAdjustment(farm, equipment, tankIndex);
        onUndone?.();
      }}
    />
  );
};

export default UndoButton;
