import type {ReactElement, ReactNode} from 'react';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Dialog from '../../components/Dialog';
import TankCards from '../../components/live/TankCards';
import Row from '../../components/Row';
import type {TankNames} from '../session/useSessionNames';
import FillFigures from './FillFigures';

interface Props {
  tanks: TankNames[];
  /** The switch between weighing, typing and unloading. */
  modes?: ReactNode;
  /** Set while a weight is rising. It asks for the lot now, for a scale that will not settle. */
  onStopped?: () => void;
  onClose: () => void;
}

/** Stays up for as long as the auger runs. */
const FillingDialog = ({
  tanks,
  modes,
  onStopped,
  onClose,
}: Props): ReactElement => (
  <Dialog
    title={onStopped ? 'Filling' : 'Load'}
    onClose={onClose}
    footer={
      <Row>
        <ActionButton kind="outline" label="Close" onPress={onClose} />
        {onStopped && (
          <ActionButton kind="outline" label="Done" onPress={onStopped} />
        )}
      </Row>
    }>
    {!onStopped && modes}
    <TankCards compact products={tanks.map(tank => tank.product)} />
    <FillFigures tanks={tanks} />
    {!onStopped && (
      <AppText centered>Fill now. The amount comes up to confirm.</AppText>
    )}
  </Dialog>
);

export default FillingDialog;
