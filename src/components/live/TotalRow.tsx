import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {NO_FIGURE, splitPercent, totalDigits} from '../../core/live/figures';
import type {Unit} from '../../core/units';
import CabText from './CabText';
import {allFigures, figureOf, type TankSlot} from './tankSlot';
import {useLive} from './useLive';

/** Both labels together, at the usual text size. */
const MAX_LABELS_LENGTH = 11;

interface Props {
  slots: TankSlot[];
  unit: Unit;
}

const TotalRow = ({slots, unit}: Props): ReactElement => {
  const total = useLive(state => {
    const figures = allFigures(state, slots);
    const tankUnits = slots.map(slot => slot.unit);
    return figures && `${totalDigits(figures, tankUnits, unit)} ${unit.symbol}`;
  });
  const percent = useLive(state => {
    const figures = allFigures(state, slots);
    return figures && splitPercent(figures);
  });
  const old = useLive(state =>
    slots.some(slot => figureOf(state, slot)?.source === 'old'),
  );
  // The cards are in the same order, so names too long for the line can be left out.
  const labelsLength = slots.map(({label}) => label).join('').length;
  const named =
    labelsLength * useWindowDimensions().fontScale <= MAX_LABELS_LENGTH;
  return (
    <View testID="total-row" style={styles.row}>
      <CabText
        variant="heading"
        color={old ? 'secondaryText' : 'text'}
        style={styles.digits}>
        {`${old ? 'Last total' : 'Total'} ${total ?? NO_FIGURE}`}
      </CabText>
      {percent !== null && (
        <CabText
          variant="caption"
          numberOfLines={1}
          style={[styles.digits, styles.split]}>
          {[percent, 100 - percent]
            .map(
              (share, tank) =>
                `${named ? `${slots[tank].label} ` : ''}${share}%`,
            )
            .join(' · ')}
        </CabText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 4,
  },
  digits: {fontVariant: ['tabular-nums']},
  split: {flexShrink: 1},
});

export default TotalRow;
