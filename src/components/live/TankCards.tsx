import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useSettings} from '../../contexts';
import type {Product} from '../../core/records/types';
import {productWeightUnit, totalWeightUnit} from '../../core/units';
import AppText from '../AppText';
import Box from '../Box';
import {CAB_TEXT_SCALE, MAX_PAGE_WIDTH, PAGE_MARGIN} from '../theme';
import {CARD_GAP, cardLayout} from './cardLayout';
import TankCard from './TankCard';
import type {TankSlot} from './tankSlot';
import TotalRow from './TotalRow';
import {useDigitsEm} from './useDigitsEm';
import {useLive} from './useLive';

interface Props {
  /** One entry a tank. Where no product is in question, a user of bushels gets pounds or kilograms. */
  products?: (Product | null)[];
  /** Shown, and marked as typed, for a tank that has no live reading. */
  typedKg?: (number | null)[];
  /** The tanks that are nearly empty. */
  low?: number[];
  /** Smaller digits, and no growing into the page's spare height. */
  compact?: boolean;
}

/** The weights of the selected equipment's tanks. */
const TankCards = (props: Props): ReactElement => {
  const {products = [], typedKg = [], low = [], compact = false} = props;
  const units = useSettings();
  const equipment = useLive(state => state.equipment);
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(
    Math.min(screen.width, MAX_PAGE_WIDTH) - 2 * PAGE_MARGIN,
  );

  const {tankCount = 0, tankLabels = [], capacitiesKg = []} = equipment ?? {};
  const held = Array.from({length: tankCount}, (_, at) => products[at] ?? null);
  const slots = held.map((product, index): TankSlot => ({
    index,
    label:
      tankCount === 1 ? 'Total' : (tankLabels[index] ?? `Tank ${index + 1}`),
    productName: product?.name ?? null,
    capacityKg: capacitiesKg[index] ?? null,
    typedKg: typedKg[index] ?? null,
    low: low.includes(index),
    unit: productWeightUnit(units, product),
  }));
  const digitsEm = useDigitsEm(slots);
  const room = {width, screenHeight: screen.height, tankCount, compact};
  const layout = {digitsEm, ...cardLayout({...room, digitsEm})};
  const grows = !compact && slots.some(slot => slot.capacityKg);
  const note = slots.find(slot => slot.unit.note)?.unit.note;
  return (
    <Box
      gap={4}
      maxTextScale={CAB_TEXT_SCALE}
      style={grows && styles.growing}
      // A hidden screen measures 0.
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width || width)}>
      <Box style={layout.shape === 'row' ? styles.stack : styles.pair}>
        {slots.map(slot => (
          <TankCard key={slot.index} slot={slot} {...layout} />
        ))}
      </Box>
      {tankCount > 1 && (
        <TotalRow slots={slots} unit={totalWeightUnit(units, held)} />
      )}
      {!!note && (
        <AppText variant="caption" centered>
          {note}
        </AppText>
      )}
    </Box>
  );
};

const styles = StyleSheet.create({
  growing: {flexGrow: 1, maxHeight: 324},
  stack: {flexGrow: 1, gap: 4},
  pair: {flexGrow: 1, flexDirection: 'row', gap: CARD_GAP},
});

export default TankCards;
