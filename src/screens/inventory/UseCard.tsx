import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import ListCard from '../../components/ListCard';
import Tags from '../../components/Tags';
import {fieldName, nameOf, type Catalog} from '../../core/reports/report';
import {formatDate, type Unit} from '../../core/units';
import type {LotUse} from '../../database/lots';
import Amounts from './Amounts';

interface Props {
  use: LotUse;
  catalog: Catalog;
  unit: Unit;
}

/** What one session did with a lot. */
const UseCard = ({use, catalog, unit}: Props): ReactElement => {
  const navigation = useNavigation();
  const {id, state, fieldId, drawnKg, handedKg} = use;
  const saved = state === 'finished' || state === 'discarded';
  const other = use.delivery ? 'a machine' : 'the tender';
  return (
    <ListCard
      title={nameOf(catalog.equipment.get(use.equipmentId))}
      detail={`${formatDate(use.startedAt)} · ${fieldName(fieldId, catalog.fields.get(fieldId))}`}
      onPress={
        saved ? () => navigation.navigate('SessionDetail', {id}) : undefined
      }>
      <Amounts
        unit={unit}
        lines={[
          [drawnKg > 0 ? 'From stock' : 'Back to stock', Math.abs(drawnKg)],
          [`${handedKg > 0 ? 'From' : 'To'} ${other}`, Math.abs(handedKg)],
          [use.delivery ? 'Delivered' : 'Applied', use.appliedKg],
        ]}
      />
      <Tags
        tags={[
          state === 'discarded' && {label: 'Discarded', icon: 'delete-outline'},
          !saved && {label: 'Still open', icon: 'tractor'},
        ]}
      />
    </ListCard>
  );
};

export default UseCard;
