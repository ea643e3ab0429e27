import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Banner from '../../components/Banner';
import Box from '../../components/Box';
import {CARD_GAP} from '../../components/live/cardLayout';
import {CAB_TEXT_SCALE} from '../../components/theme';
import FillFigures from '../loads/FillFigures';
import ApplyHeader from './ApplyHeader';
import RateBand from './RateBand';
import Usage from './Usage';
import {useCabBanner, type CabBannerProps} from './useCabBanner';
import {useCabScreen} from './useCabScreen';
import {useRecording} from './useRecording';

/** Where the screen is too small its children scroll, and the banner, the band and the amount used stay. */
const CabPanes = (
  props: CabBannerProps & {children: ReactNode},
): ReactElement => {
  const {names, filling} = props;
  const {wide, short, tiny, gap} = useCabScreen();
  const banner = useCabBanner(props);
  const productIds =
    useRecording(({view}) => view.products.map(each => each.productId)) ?? [];
  const delivery = !!useRecording(({view}) => view.session.delivery);
  // Two products have a column each, in the order of their tanks.
  const columns = productIds.map((productId, index) => {
    const half = productIds.length > 1;
    const column = {index, half, product: names.productOf(productId)};
    return (
      <Box key={productId} fill gap={gap}>
        {!delivery && <RateBand {...column} />}
        <Usage
          {...column}
          tanks={names.tanks}
          delivery={delivery}
          brief={!!banner}
        />
      </Box>
    );
  });
  return (
    <>
      <ScrollView
        style={wide ? styles.pane : styles.over}
        contentContainerStyle={[styles.weights, {gap}]}>
        {!(tiny && banner && !wide) && (
          <ApplyHeader title={names.fieldName} subtitle={names.equipmentName} />
        )}
        {props.children}
      </ScrollView>
      <Box fill={wide} gap={gap} style={styles.figures}>
        {banner && <Banner key={banner.icon} {...banner} tight={short} />}
        {filling ? (
          <FillFigures tanks={names.tanks} />
        ) : (
          <Box maxTextScale={CAB_TEXT_SCALE} style={styles.columns}>
            {columns}
          </Box>
        )}
      </Box>
    </>
  );
};

// The panes pad themselves, so that the scroll does not clip the cards' shadows.
const styles = StyleSheet.create({
  pane: {flex: 1, minWidth: 0},
  over: {maxHeight: 420},
  weights: {flexGrow: 1, paddingHorizontal: 4, paddingBottom: 4},
  figures: {paddingHorizontal: 4},
  columns: {flexDirection: 'row', gap: CARD_GAP},
});

export default CabPanes;
