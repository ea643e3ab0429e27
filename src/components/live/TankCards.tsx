import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSettings} from '../../contexts';
import type {Product} from '../../core/records/types';
import {productWeightUnit, totalWeightUnit} from '../../core/units';
import {MAX_PAGE_WIDTH, PAGE_MARGIN} from '../theme';
import CabText from './CabText';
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
const TankCards = ({
  products = [],
  typedKg = [],
  low = [],
  compact = false,
}: Props): ReactElement => {
  const units = useSettings();
  const equipment = useLive(state => state.equipment);
  const screen = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);

  const tankCount = equipment?.tankCount ?? 0;
  const tankProducts = Array.from(
    {length: tankCount},
    (_, index) => products[index] ?? null,
  );
  const slots = tankProducts.map((product, index): TankSlot => ({
    index,
    label:
      tankCount === 1
        ? 'Total'
        : (equipment?.tankLabels[index] ?? `Tank ${index + 1}`),
    productName: product?.name ?? null,
    capacityKg: equipment?.capacitiesKg[index] ?? null,
    typedKg: typedKg[index] ?? null,
    low: low.includes(index),
    unit: productWeightUnit(units, product),
  }));
  const digitsEm = useDigitsEm(slots);
  const layout = cardLayout({
    width:
      measuredWidth || Math.min(screen.width, MAX_PAGE_WIDTH) - 2 * PAGE_MARGIN,
    screenHeight: screen.height,
    digitsEm,
    tankCount,
    compact,
  });
  const grows =
    !compact && layout.shape !== 'row' && slots.some(slot => slot.capacityKg);
  const note = slots.find(slot => slot.unit.note)?.unit.note;
  return (
    <View
      style={[styles.block, grows && styles.growing]}
      onLayout={({nativeEvent}) => setMeasuredWidth(nativeEvent.layout.width)}>
      <View style={layout.shape === 'half' ? styles.pair : styles.stack}>
        {slots.map(slot => (
          <TankCard
            key={slot.index}
            slot={slot}
            digitsEm={digitsEm}
            {...layout}
          />
        ))}
      </View>
      {tankCount > 1 && (
        <TotalRow slots={slots} unit={totalWeightUnit(units, tankProducts)} />
      )}
      {!!note && (
        <CabText variant="caption" centered>
          {note}
        </CabText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  block: {gap: 4},
  growing: {flexGrow: 1, maxHeight: 300},
  stack: {flexGrow: 1, gap: 4},
  pair: {flexGrow: 1, flexDirection: 'row', gap: CARD_GAP},
});

export default TankCards;
