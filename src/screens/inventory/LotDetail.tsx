import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListPage from '../../components/ListPage';
import {useSettings, useStored} from '../../contexts';
import {
  describePlaces,
  describePurchase,
  lotName,
} from '../../core/inventory/lots';
import {nameOf} from '../../core/reports/report';
import {productWeightUnit} from '../../core/units';
import {lotHistory} from '../../database/lots';
import {TRACED_TABLES} from '../../database/lotTrace';
import {readCatalog} from '../../database/reports';
import type {ScreenProps} from '../routes';
import Amounts from './Amounts';
import LotFigures from './LotFigures';
import UseCard from './UseCard';

const LotDetail = ({
  navigation,
  route,
}: ScreenProps<'LotDetail'>): ReactElement => {
  const {id} = route.params;
  const query = useStored(
    ['lot', id],
    [...TRACED_TABLES, 'lots', 'products', 'fields', 'equipment'],
    async database => ({
      ...(await lotHistory(database, id)),
      catalog: await readCatalog(database),
    }),
  );
  const {data} = query;
  const lot = data?.balance.lot;
  const unit = productWeightUnit(useSettings(), data?.product);
  const gone = useIsFocused() && lot?.deleted;
  useEffect(() => {
    if (gone) {
      navigation.goBack();
    }
  }, [gone, navigation]);

  return (
    <ListPage
      title={data?.product?.name ?? 'Lot'}
      subtitle={lot && lotName(lot)}
      onBack={navigation.goBack}
      action={
        lot?.deleted === false
          ? {
              icon: 'pencil',
              label: 'Edit lot',
              onPress: () => navigation.navigate('LotEdit', {id}),
            }
          : undefined
      }
      query={query}
      items={data?.uses}
      keyOf={use => use.id}
      renderItem={use => (
        <UseCard use={use} catalog={data!.catalog} unit={unit} />
      )}
      empty={{
        icon: 'tray-arrow-down',
        title: 'No fills yet',
        message: 'Choose this lot when you load a tank on the Apply tab.',
      }}
      header={
        data && (
          <>
            <Card color="surface">
              <LotFigures balance={data.balance} product={data.product} />
              <AppText variant="caption">
                {describePurchase(data.balance.lot)}
              </AppText>
              {!!lot?.notes && <AppText>{lot.notes}</AppText>}
            </Card>
            {data.uses.length > 0 && (
              <Card color="surface" testID="lot-places">
                <AppText variant="strong">Where it is</AppText>
                <Amounts
                  unit={unit}
                  lines={describePlaces(data.balance, data.places)}
                />
              </Card>
            )}
            {data.appliedKgByField.size > 0 && (
              <Card color="surface" testID="lot-fields">
                <AppText variant="strong">Applied to</AppText>
                <Amounts
                  unit={unit}
                  lines={[...data.appliedKgByField].map(([fieldId, kg]) => [
                    nameOf(data.catalog.fields.get(fieldId)),
                    kg,
                  ])}
                />
              </Card>
            )}
          </>
        )
      }
    />
  );
};

export default LotDetail;
