import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import ListCard from '../../components/ListCard';
import Tags from '../../components/Tags';
import {useSettings} from '../../contexts';
import type {Product} from '../../core/records/types';
import {NOT_RESTORED} from '../../core/reports/report';
import {formatDate, formatWeight} from '../../core/units';
import type {LotFill} from '../../database/lots';

interface Props {
  fill: LotFill;
  product: Product | null;
}

const FillCard = ({fill, product}: Props): ReactElement => {
  const navigation = useNavigation();
  const units = useSettings();
  const {addedKg, state} = fill;
  const saved = state === 'finished' || state === 'discarded';
  const unload = addedKg < 0;
  return (
    <ListCard
      title={fill.fieldName ?? NOT_RESTORED}
      detail={[formatDate(fill.at), fill.equipmentName]
        .filter(Boolean)
        .join(' · ')}
      right={
        <AppText variant="strong">
          {formatWeight(addedKg, units, product).text}
        </AppText>
      }
      onPress={
        saved
          ? () => navigation.navigate('SessionDetail', {id: fill.sessionId})
          : undefined
      }>
      <Tags
        tags={[
          fill.viaTender
            ? {
                label: `${unload ? 'Back to' : 'From'} the tender, stock unchanged`,
                icon: 'truck-delivery',
              }
            : unload && {label: 'Unloaded back to the lot', icon: 'undo'},
          !!fill.delivery &&
            !unload && {label: 'Into the tender', icon: 'truck-delivery'},
          state === 'discarded' && {
            label: 'Session discarded',
            icon: 'delete-outline',
          },
          state !== null && !saved && {label: 'Session open', icon: 'tractor'},
        ]}
      />
    </ListCard>
  );
};

export default FillCard;
