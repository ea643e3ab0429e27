import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_GAP} from '../../components/live/cardLayout';
import type {SessionNames} from '../session/useSessionNames';
import RateBand from './RateBand';
import Usage from './Usage';
import {useCabScreen} from './useCabScreen';
import {useRecording} from './useRecording';

interface Props {
  names: SessionNames;
  /** A banner needs the room of what can wait. */
  brief: boolean;
}

/** Each product's rate and use. Two products have a column each, in the order of their tanks. */
const ProductFigures = ({names, brief}: Props): ReactElement => {
  const productIds =
    useRecording(({view}) => view.products.map(each => each.productId)) ?? [];
  const delivery = useRecording(({view}) => view.session.delivery);
  const {gap} = useCabScreen();
  const half = productIds.length > 1;
  const labels = names.tanks.map(tank => tank.label);
  return (
    <View style={styles.columns}>
      {productIds.map((productId, index) => {
        const column = {index, half, product: names.productOf(productId)};
        return (
          <View key={productId} style={[styles.column, {gap}]}>
            {!delivery && <RateBand {...column} />}
            <Usage {...column} labels={labels} brief={brief} />
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: CARD_GAP},
  column: {flex: 1, minWidth: 0},
});

export default ProductFigures;
