import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import ListCard from '../../components/ListCard';
import Tags, {type Tag} from '../../components/Tags';
import {useSettings, useStored} from '../../contexts';
import {
  fieldName,
  nameOf,
  type Catalog,
  type FlaggedRow,
} from '../../core/reports/report';
import {FLAG_WORDS} from '../../core/session/flags';
import {formatArea, formatDate} from '../../core/units';
import {isUnsynced} from '../../database/reports';
import AmountRow from './AmountRow';

interface Props {
  row: FlaggedRow;
  catalog: Catalog;
}

const AREA_WORDS = {
  measured: 'covered',
  typed: 'as typed',
  field: 'in the whole field',
};

const SessionCard = ({row, catalog}: Props): ReactElement => {
  const {session, totals, flags} = row;
  const discarded = session.state === 'discarded';
  const navigation = useNavigation();
  const units = useSettings();
  const {id} = session;
  const unsynced = useStored(['unsynced', id], ['syncMeta'], database =>
    isUnsynced(database, id),
  ).data;
  const {areaHa, basis} = totals.area;
  const hasRate = !session.delivery && !discarded && !isNaN(areaHa);
  const equipment = nameOf(catalog.equipment.get(session.equipmentId));
  const area = `${formatArea(areaHa, units).text} ${AREA_WORDS[basis]}`;
  return (
    <ListCard
      testID={`session-${id}`}
      title={fieldName(session.fieldId, catalog.fields.get(session.fieldId))}
      detail={`${formatDate(session.startedAt)} · ${equipment}${hasRate ? `\n${area}` : ''}`}
      onPress={() => navigation.navigate('SessionDetail', {id})}>
      {!discarded &&
        totals.products.map(total => (
          <AmountRow
            key={total.productId}
            of={catalog.products.get(total.productId)}
            kg={total.appliedKg}
            rateKgPerHa={hasRate ? total.rateKgPerHa : NaN}
            targetRateKgPerHa={total.targetRateKgPerHa}
          />
        ))}
      <Tags
        tags={[
          discarded && {label: 'Discarded', icon: 'delete-outline'},
          session.delivery && {label: 'Delivered', icon: 'truck-delivery'},
          ...flags.map((flag): Tag => ({
            label: FLAG_WORDS[flag].label,
            icon: flag === 'corrected' ? 'pencil' : 'alert',
            warning: flag !== 'corrected',
          })),
          !!unsynced && {label: 'Not backed up', icon: 'cloud-off-outline'},
        ]}
      />
    </ListCard>
  );
};

export default SessionCard;
