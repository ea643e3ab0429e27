import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSettings} from '../../contexts';
import type {Product} from '../../core/records/types';
import {
  plainWeightUnit,
  productWeightUnit,
  totalWeightUnit,
} from '../../core/units';
import AppText from '../AppText';
import {GAP, MAX_PAGE_WIDTH, PAGE_MARGIN} from '../theme';
import {cardLayout} from './cardLayout';
import TankCard from './TankCard';
import type {TankSlot} from './tankSlot';
import TotalRow from './TotalRow';
import {useDigitsEm} from './useDigitsEm';
import {useLive} from './useLive';

interface Props {
  /** One entry a tank. */
  products?: (Product | null)[];
  /** Shown, and marked as typed, for a tank that has no live reading. */
  typedKg?: (number | null)[];
  onPressTank?: (tankIndex: number) => unknown;
  /** For a short screen: a bar in place of the ring. */
  compact?: boolean;
  /** Pounds or kilograms even for a user of bushels, where no product is in question. */
  plainUnit?: boolean;
}

/** The weights of the selected equipment's tanks. */
const TankCards = ({
  products = [],
  typedKg = [],
  onPressTank,
  compact = false,
  plainUnit = false,
}: Props): ReactElement => {
  const units = useSettings();
  const equipment = useLive(state => state.equipment);
  const windowWidth = useWindowDimensions().width;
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
    unit: plainUnit
      ? plainWeightUnit(units)
      : productWeightUnit(units, product),
  }));
  const layout = cardLayout({
    width:
      measuredWidth || Math.min(windowWidth, MAX_PAGE_WIDTH) - 2 * PAGE_MARGIN,
    digitsEm: useDigitsEm(slots),
    tankCount,
    compact,
    hasCapacity: slots.some(slot => slot.capacityKg),
  });
  const note = slots.find(slot => slot.unit.note)?.unit.note;
  return (
    <View
      testID="tank-cards"
      style={styles.stack}
      onLayout={({nativeEvent}) => setMeasuredWidth(nativeEvent.layout.width)}>
      <View style={layout.shape === 'half' ? styles.pair : styles.stack}>
        {slots.map(slot => (
          <TankCard
            key={slot.index}
            slot={slot}
            layout={layout}
            onPress={onPressTank && (() => onPressTank(slot.index))}
          />
        ))}
      </View>
      {tankCount > 1 && (
        <TotalRow
          slots={slots}
          unit={
            plainUnit
              ? plainWeightUnit(units)
              : totalWeightUnit(units, tankProducts)
          }
        />
      )}
      {!!note && (
        <AppText variant="caption" centered>
          {note}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  stack: {gap: 8},
  pair: {flexDirection: 'row', gap: GAP},
});

export default TankCards;
