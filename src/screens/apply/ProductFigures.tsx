import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_GAP} from '../../components/live/cardLayout';
import {useLive} from '../../components/live/useLive';
import {isInTouch} from '../../core/live/link';
import type {SessionNames} from '../session/useSessionNames';
import RateBand from './RateBand';
import UnevenBanner from './UnevenBanner';
import Usage from './Usage';
import {useCabScreen} from './useCabScreen';
import {useRecording} from './useRecording';

/** Each product's rate and use. Two products have a column each, in the order of their tanks. */
const ProductFigures = ({names}: {names: SessionNames}): ReactElement => {
  const productIds =
    useRecording(({view}) => view.products.map(each => each.productId)) ?? [];
  const delivery = useRecording(({view}) => view.session.delivery);
  const inTouch = useLive(state => isInTouch(state.link));
  // A tender has no rate, and nor has a machine whose scale is away.
  const banded = inTouch && !delivery;
  const {gap} = useCabScreen();
  const half = productIds.length > 1;
  return (
    <View style={styles.columns}>
      {productIds.map((productId, index) => {
        const column = {index, half, product: names.productOf(productId)};
        return (
          <View key={productId} style={[styles.column, {gap}]}>
            {banded && <RateBand {...column} />}
            {!half && <UnevenBanner tanks={names.tanks} />}
            <Usage {...column} named={!banded} />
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
