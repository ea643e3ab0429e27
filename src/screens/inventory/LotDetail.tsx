import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ListCard from '../../components/ListCard';
import ListPage from '../../components/ListPage';
import Page from '../../components/Page';
import Tags from '../../components/Tags';
import {useSettings, useStored} from '../../contexts';
import {describePurchase, lotName} from '../../core/inventory/lots';
import {fieldName, nameOf} from '../../core/reports/report';
import {formatDate, productWeightUnit} from '../../core/units';
import {LOT_TABLES, lotHistory, type LotUse} from '../../database/lots';
import type {ScreenProps} from '../routes';
import {useCatalog} from '../session/useSessionNames';
import Amounts from './Amounts';
import LotFigures from './LotFigures';

const LotDetail = ({
  navigation,
  route,
}: ScreenProps<'LotDetail'>): ReactElement => {
  const {id} = route.params;
  const units = useSettings();
  const names = useCatalog();
  const catalog = names.data;
  const query = useStored(['lot', id], LOT_TABLES, database =>
    lotHistory(database, id),
  );
  const gone = useIsFocused() && query.data?.balance.lot.deleted;
  useEffect(() => {
    if (gone) {
      navigation.goBack();
    }
  }, [gone, navigation]);
  if (!query.data || !catalog) {
    return (
      <Page
        title="Lot"
        onBack={navigation.goBack}
        pending={catalog ? query : names}
      />
    );
  }

  const {balance, product, places, uses, appliedKgByField} = query.data;
  const {lot} = balance;
  const unit = productWeightUnit(units, product);
  const nameOfField = (fieldId: string): string =>
    fieldName(fieldId, catalog.fields.get(fieldId));
  const edit = (): void => navigation.navigate('LotEdit', {id});

  const sessionCard = (use: LotUse): ReactElement => {
    const {state, drawnKg, handedKg} = use;
    const saved = state === 'finished' || state === 'discarded';
    const other = use.delivery ? 'a machine' : 'the tender';
    const open = (): void => navigation.navigate('SessionDetail', {id: use.id});
    return (
      <ListCard
        title={nameOf(catalog.equipment.get(use.equipmentId))}
        detail={`${formatDate(use.startedAt)} · ${nameOfField(use.fieldId)}`}
        onPress={saved ? open : undefined}>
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
            state === 'discarded' && {
              label: 'Discarded',
              icon: 'delete-outline',
            },
            !saved && {label: 'Still open', icon: 'tractor'},
          ]}
        />
      </ListCard>
    );
  };
  const header = (
    <>
      <Card color="surface">
        <LotFigures balance={balance} product={product} />
        <AppText variant="caption">{describePurchase(lot)}</AppText>
        {!!lot.notes && <AppText>{lot.notes}</AppText>}
      </Card>
      {uses.length > 0 && (
        <Card color="surface" testID="lot-places">
          <AppText variant="strong">Where it is</AppText>
          <Amounts
            unit={unit}
            lines={[
              ['In stock', balance.remainingKg],
              ['On tenders', places.onTendersKg],
              ['In machines', places.inMachinesKg],
              ['Applied', places.appliedKg],
              [
                places.spiltKg < 0
                  ? 'Came from elsewhere'
                  : 'Spilt or unrecorded',
                places.spiltKg,
              ],
              ['Overdrawn', -balance.overdrawnKg],
            ]}
          />
        </Card>
      )}
      {appliedKgByField.size > 0 && (
        <Card color="surface" testID="lot-fields">
          <AppText variant="strong">Applied to</AppText>
          <Amounts
            unit={unit}
            lines={[...appliedKgByField].map(([on, kg]) => [
              nameOfField(on),
              kg,
            ])}
          />
        </Card>
      )}
    </>
  );
  return (
    <ListPage
      title={nameOf(product)}
      subtitle={lotName(lot)}
      onBack={navigation.goBack}
      action={{icon: 'pencil', label: 'Edit lot', onPress: edit}}
      header={header}
      query={query}
      items={uses}
      keyOf={use => use.id}
      renderItem={sessionCard}
      empty={{
        icon: 'tray-arrow-down',
        title: 'No fills yet',
        message: 'Choose this lot when you load a tank on the Apply tab.',
      }}
    />
  );
};

export default LotDetail;
