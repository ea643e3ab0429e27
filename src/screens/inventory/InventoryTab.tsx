import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import ListCard from '../../components/ListCard';
import ListPage from '../../components/ListPage';
import {GAP} from '../../components/theme';
import {useSettings, useStored} from '../../contexts';
import {describePurchase, lotName} from '../../core/inventory/lots';
import {formatWeight} from '../../core/units';
import {readStock} from '../../database/lots';
import {TRACED_TABLES} from '../../database/lotTrace';
import LotFigures from './LotFigures';

const InventoryTab = (): ReactElement => {
  const navigation = useNavigation();
  const units = useSettings();
  const query = useStored(
    'stock',
    [...TRACED_TABLES, 'products', 'lots'],
    readStock,
  );
  const add = (): void => navigation.navigate('LotEdit', {});

  return (
    <ListPage
      title="Inventory"
      action={{icon: 'plus', label: 'Add lot', onPress: add}}
      query={query}
      items={query.data?.flatMap(stock =>
        stock.lots.map(balance => ({stock, balance})),
      )}
      keyOf={({balance}) => balance.lot.id}
      renderItem={({stock: {product, lots, remainingKg}, balance}) => (
        <>
          {balance === lots[0] && (
            <View style={styles.product}>
              <AppText variant="heading" role="heading" style={styles.name}>
                {product.name}
              </AppText>
              <AppText color="secondaryText">
                {formatWeight(remainingKg, units, product).text} in stock
              </AppText>
            </View>
          )}
          <ListCard
            testID={`lot-${balance.lot.id}`}
            title={lotName(balance.lot)}
            detail={describePurchase(balance.lot)}
            onPress={() =>
              navigation.navigate('LotDetail', {id: balance.lot.id})
            }>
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

const styles = StyleSheet.create({
  product: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: GAP,
    paddingVertical: 8,
  },
  name: {flex: 1},
});

export default InventoryTab;
