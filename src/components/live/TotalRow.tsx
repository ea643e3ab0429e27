import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  NO_FIGURE,
  splitPercent,
  totalDigits,
  type Figure,
} from '../../core/live/figures';
import type {Unit} from '../../core/units';
import type {LiveState} from '../../tasks/scale/ScaleFeed';
import AppText from '../AppText';
import {figureOf, type TankSlot} from './tankSlot';
import {useLive} from './useLive';

interface Props {
  slots: TankSlot[];
  unit: Unit;
}

/** Both labels together, at the usual text size. */
const MAX_LABELS_LENGTH = 15;

/** There is no total while either tank's weight is unknown. */
function allFigures(state: LiveState, slots: TankSlot[]): Figure[] | null {
  const figures = slots.map(slot => figureOf(state, slot));
  return figures.every(figure => figure !== null) ? figures : null;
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
  const split =
    percent !== null &&
    [percent, 100 - percent]
      .map((share, tank) => `${named ? `${slots[tank].label} ` : ''}${share}%`)
      .join(' · ');
  return (
    <View testID="total-row" style={styles.row}>
      <AppText
        variant="heading"
        color={old ? 'secondaryText' : 'text'}
        style={styles.digits}>
        {`${old ? 'Last total' : 'Total'} ${total ?? NO_FIGURE}`}
      </AppText>
      {split && (
        <AppText variant="caption" style={styles.digits}>
          {split}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 4,
  },
  digits: {fontVariant: ['tabular-nums']},
});

export default TotalRow;
