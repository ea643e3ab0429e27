import type {ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Dialog from '../../components/Dialog';
import TankCards from '../../components/live/TankCards';
import Segmented from '../../components/Segmented';
import type {TankNames} from '../session/useSessionNames';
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
  onClose: () => void;
}

/** Load: wait for the scale to see a fill, type one, or record an unload. */
const LoadDialog = ({tanks, mode, onMode, onClose}: Props): ReactElement => {
  const modes = (
    <Segmented label="How" options={MODES} value={mode} onChange={onMode} />
  );
  return mode === 'weigh' ? (
    <Dialog
      title="Load"
      onClose={onClose}
      footer={<ActionButton kind="outline" label="Close" onPress={onClose} />}>
      {modes}
      <AppText centered>Fill now. The amount comes up to confirm.</AppText>
      <TankCards compact products={tanks.map(tank => tank.product)} />
    </Dialog>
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
