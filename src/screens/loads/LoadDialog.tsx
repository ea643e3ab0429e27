import {useEffect, useState, type ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Dialog from '../../components/Dialog';
import TankCards from '../../components/live/TankCards';
import Segmented from '../../components/Segmented';
import {useRecording} from '../apply/useRecording';
import type {TankNames} from '../session/useSessionNames';
import type {LoadRequest} from './LoadDialogs';
import TypedLoadDialog from './TypedLoadDialog';

const MODES = [
  {value: 'weigh', label: 'Weigh'},
  {value: 'type', label: 'Type'},
  {value: 'unload', label: 'Unload'},
] as const;

interface Props {
  tanks: TankNames[];
  request: LoadRequest;
  onTyping: (typing: boolean) => void;
  onClose: () => void;
}

/** Load: wait for the scale to see a fill, type one, or record an unload. */
const LoadDialog = ({
  tanks,
  request,
  onTyping,
  onClose,
}: Props): ReactElement => {
  const scaleLive = useRecording(({view}) => view.scaleLive);
  const fall = request.kind === 'unload' ? request : null;
  const [mode, setMode] = useState<(typeof MODES)[number]['value']>(
    fall ? 'unload' : scaleLive ? 'weigh' : 'type',
  );
  useEffect(() => onTyping(mode !== 'weigh'), [mode, onTyping]);

  const modes = (
    <Segmented
      label="How"
      options={[...MODES]}
      value={mode}
      onChange={setMode}
    />
  );
  if (mode !== 'weigh') {
    return (
      <TypedLoadDialog
        tanks={tanks}
        unloading={mode === 'unload'}
        fall={fall}
        modes={modes}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title="Load"
      onClose={onClose}
      footer={<ActionButton kind="outline" label="Close" onPress={onClose} />}>
      {modes}
      <TankCards compact products={tanks.map(tank => tank.product)} />
      <AppText centered>
        Fill the tank now. The amount comes up here for you to confirm with its
        lot.
      </AppText>
    </Dialog>
  );
};

export default LoadDialog;
