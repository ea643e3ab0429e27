import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {splitPercent} from '../../core/live/figures';
import CabText from './CabText';
import {allFigures, type TankSlot} from './tankSlot';
import {useLive} from './useLive';

/** Both labels together, at the usual text size. */
const MAX_LABELS_LENGTH = 11;

const TankSplit = ({slots}: {slots: TankSlot[]}): ReactElement | null => {
  const percent = useLive(state => {
    const figures = allFigures(state, slots);
    return figures && splitPercent(figures);
  });
  // The cards are in the same order, so names too long for the line can be left out.
  const labelsLength = slots.map(({label}) => label).join('').length;
  const named =
    labelsLength * useWindowDimensions().fontScale <= MAX_LABELS_LENGTH;
  return percent === null ? null : (
    <CabText variant="caption" numberOfLines={1} style={styles.split}>
      {[percent, 100 - percent]
        .map(
          (share, tank) => `${named ? `${slots[tank].label} ` : ''}${share}%`,
        )
        .join(' · ')}
    </CabText>
  );
};

const styles = StyleSheet.create({
  split: {flexShrink: 1, fontVariant: ['tabular-nums']},
});

export default TankSplit;
