import type {ReactElement} from 'react';
import Segmented from '../../components/Segmented';
import type {TankNames} from '../session/useSessionNames';
import FillingDialog from './FillingDialog';
import TypedLoadDialog from './TypedLoadDialog';

const MODES = [
  {value: 'weigh', label: 'Weigh'},
  {value: 'type', label: 'Type'},
  {value: 'unload', label: 'Unload'},
] as const;

export type LoadMode = (typeof MODES)[number]['value'];

interface Props {
  tanks: TankNames[];
  mode: LoadMode;
  onMode: (mode: LoadMode) => void;
  onStopped?: () => void;
  onClose: () => void;
}

/** Load: wait for the scale to see a fill, type one, or record an unload. */
const LoadDialog = ({
  tanks,
  mode,
  onMode,
  onStopped,
  onClose,
}: Props): ReactElement => {
  const modes = (
    <Segmented label="How" options={MODES} value={mode} onChange={onMode} />
  );
  return mode === 'weigh' ? (
    <FillingDialog
      tanks={tanks}
      modes={modes}
      onStopped={onStopped}
      onClose={onClose}
    />
  ) : (
    <TypedLoadDialog
      tanks={tanks}
      unloading={mode === 'unload'}
      modes={modes}
      onClose={onClose}
    />
  );
};

export default LoadDialog;
