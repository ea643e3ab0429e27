import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {NO_FIGURE, splitPercent, totalDigits} from '../../core/live/figures';
import type {Unit} from '../../core/units';
import AppText from '../AppText';
import {figureOf, type TankSlot} from './tankSlot';
import {useLive} from './useLive';

/** Both labels together, at the usual text size. */
const MAX_LABELS_LENGTH = 11;

interface Props {
  slots: TankSlot[];
  unit: Unit;
}

const TotalRow = ({slots, unit}: Props): ReactElement => {
  const {total, percent, old} = useLive(state => {
    const figures = slots.flatMap(slot => figureOf(state, slot) ?? []);
    const known = figures.length === slots.length;
    const tankUnits = slots.map(slot => slot.unit);
    return {
      total: known && `${totalDigits(figures, tankUnits, unit)} ${unit.symbol}`,
      percent: known ? splitPercent(figures) : null,
      old: figures.some(figure => figure.source === 'old'),
    };
  });
  // The cards are in the same order, so names too long for the line can be left out.
  const labels = slots.map(slot => slot.label);
  const named =
    labels.join('').length * useWindowDimensions().fontScale <=
    MAX_LABELS_LENGTH;
  const [first, second] = labels.map(label => (named ? `${label} ` : ''));
  return (
    <View testID="total-row" style={styles.row}>
      <AppText variant="heading" color={old ? 'secondaryText' : 'text'}>
        {`${old ? 'Last total' : 'Total'} ${total || NO_FIGURE}`}
      </AppText>
      {percent !== null && (
        <AppText variant="caption" numberOfLines={1} shrink>
          {`${first}${percent}% · ${second}${100 - percent}%`}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: 12,
    paddingHorizontal: 4,
  },
});

export default TotalRow;
