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
  const {gap} = useCabScreen();
  const half = productIds.length > 1;
  return (
    <View style={styles.columns}>
      {productIds.map((productId, index) => {
        const column = {index, half, product: names.productOf(productId)};
        const band = !delivery && <RateBand {...column} />;
        // With the scale away the band holds only the target, and the link's banner needs its place.
        return (
          <View key={productId} style={[styles.column, {gap}]}>
            {inTouch && band}
            {inTouch && !half && <UnevenBanner tanks={names.tanks} />}
            <Usage {...column} named={!(inTouch && band)} />
            {!inTouch && band}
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
