import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import ListPage from '../../components/ListPage';
import {useStored} from '../../contexts';
import {describePurchase, lotSource} from '../../core/inventory/lots';
import {lotHistory} from '../../database/lots';
import type {ScreenProps} from '../routes';
import FillCard from './FillCard';
import LotFigures from './LotFigures';

const LotDetail = ({
  navigation,
  route,
}: ScreenProps<'LotDetail'>): ReactElement => {
  const {id} = route.params;
  const query = useStored(
    ['lot', id],
    ['lots', 'products', 'loadEvents', 'tankAssignments', 'sessions', 'fields'],
    database => lotHistory(database, id),
  );
  const {balance, product = null, fills, fieldNames = []} = query.data ?? {};
  const lot = balance?.lot;

  return (
    <ListPage
      title={product?.name ?? 'Lot'}
      subtitle={lot && lotSource(lot)}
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
      items={fills}
      keyOf={fill => fill.id}
      renderItem={fill => <FillCard fill={fill} product={product} />}
      empty={{
        icon: 'tray-arrow-down',
        title: 'No fills yet',
        message: 'Choose this lot when you load a tank on the Apply tab.',
      }}
      header={
        balance && (
          <>
            {balance.lot.deleted && (
              <Banner message="This lot has been deleted. Its fills stay in your reports." />
            )}
            <Card color="surface">
              <LotFigures balance={balance} product={product} />
              <AppText variant="caption">
                {describePurchase(balance.lot)}
              </AppText>
              {!!balance.lot.notes && <AppText>{balance.lot.notes}</AppText>}
            </Card>
            {fieldNames.length > 0 && (
              <Card color="surface">
                <AppText variant="strong">Went to</AppText>
                <AppText>{fieldNames.join(', ')}</AppText>
              </Card>
            )}
            {!!fills?.length && (
              <AppText variant="heading" role="heading">
                Fills
              </AppText>
            )}
          </>
        )
      }
    />
  );
};

export default LotDetail;
