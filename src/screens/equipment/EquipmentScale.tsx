import type {ReactElement} from 'react';
import ActionButton from '../../components/ActionButton';
import Labelled from '../../components/Labelled';
import ListCard from '../../components/ListCard';
import Row from '../../components/Row';
import {useStored} from '../../contexts';
import {formatDate} from '../../core/units';

interface Props {
  scaleId: string | null;
  onOpen: (page: 'PairScale' | 'TareScale' | 'CalibrateScale') => Promise<void>;
}

const EquipmentScale = ({scaleId, onOpen}: Props): ReactElement => {
  const {data: scale} = useStored(
    ['scale', scaleId],
    ['scales'],
    async database =>
      scaleId === null ? null : database.get('scales', scaleId),
  );
  const pair = (): Promise<void> => onOpen('PairScale');
  return scaleId === null ? (
    <Labelled label="Scale" hint="Without a scale, you type the weights.">
      <ActionButton icon="bluetooth" label="Pair scale" onPress={pair} />
    </Labelled>
  ) : (
    <Labelled label="Scale">
      <ListCard
        icon="bluetooth"
        title={scale?.name ?? scaleId}
        detail={
          scale?.lastSeenAt
            ? `Last seen ${formatDate(scale.lastSeenAt)}`
            : 'Paired'
        }>
        <Row>
          <ActionButton
            kind="outline"
            label="Tare"
            onPress={() => onOpen('TareScale')}
          />
          <ActionButton
            kind="outline"
            label="Calibrate"
            onPress={() => onOpen('CalibrateScale')}
          />
        </Row>
        <ActionButton kind="link" label="Pair another scale" onPress={pair} />
      </ListCard>
    </Labelled>
  );
};

export default EquipmentScale;
