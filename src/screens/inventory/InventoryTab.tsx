import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Box from '../../components/Box';
import ListCard from '../../components/ListCard';
import ListPage from '../../components/ListPage';
import {GAP} from '../../components/theme';
import {useSettings, useStored} from '../../contexts';
import {describePurchase, lotName} from '../../core/inventory/lots';
import {formatWeight} from '../../core/units';
import {LOT_TABLES, readStock} from '../../database/lots';
import LotFigures from './LotFigures';

const InventoryTab = (): ReactElement => {
  const {navigate} = useNavigation();
  const units = useSettings();
  const query = useStored('stock', LOT_TABLES, readStock);
  const add = (): void => navigate('LotEdit', {});

  return (
    <ListPage
      title="Inventory"
      action={{icon: 'plus', label: 'Add lot', onPress: add}}
      query={query}
      items={query.data}
      keyOf={({balance}) => balance.lot.id}
      renderItem={({balance, product, productKg}) => (
        <>
          {productKg !== null && (
            <Box row spread gap={GAP}>
              <AppText variant="heading" role="heading" shrink>
                {product.name}
              </AppText>
              <AppText color="secondaryText">
                {formatWeight(productKg, units, product).text} in stock
              </AppText>
            </Box>
          )}
          <ListCard
            testID={`lot-${balance.lot.id}`}
            title={lotName(balance.lot)}
            detail={describePurchase(balance.lot)}
            onPress={() => navigate('LotDetail', {id: balance.lot.id})}>
            <LotFigures balance={balance} product={product} />
          </ListCard>
        </>
      )}
      empty={{
        icon: 'warehouse',
        title: 'No lots yet',
        message:
          'Add the seed and fertilizer that you have bought. Each fill is then taken from its lot.',
        actions: [{label: 'Add a lot', onPress: add}],
      }}
    />
  );
};

export default InventoryTab;
