import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ageWords} from '../../core/live/link';
import {tankWarning} from '../../core/live/warnings';
import type {LiveState} from '../../tasks/scale/liveState';
import Icon from '../Icon';
import {useColors} from '../theme';
import CabText from './CabText';
import {figureOf, type TankSlot} from './tankSlot';
import {useLive} from './useLive';

const MARKS = {
  settled: {words: 'Settled', icon: 'check-circle', ink: 'onGreenBand'},
  moving: {words: 'Moving', icon: 'waves', ink: 'secondaryText'},
  typed: {words: 'Typed', icon: 'keyboard-outline', ink: 'text'},
  none: {words: 'No reading', icon: 'timer-sand', ink: 'secondaryText'},
  old: {words: 'Not live', icon: 'clock-outline', ink: 'onAmberBand'},
  unweighed: {words: 'Not weighed', icon: 'alert', ink: 'onAmberBand'},
  belowZero: {words: 'Below zero', icon: 'alert', ink: 'onAmberBand'},
  overCapacity: {words: 'Overfull', icon: 'alert', ink: 'onAmberBand'},
} as const;

function markOf(state: LiveState, slot: TankSlot): keyof typeof MARKS {
  const figure = figureOf(state, slot);
  if (!figure) {
    return slot.index >= (state.scaleTankCount ?? Infinity)
      ? 'unweighed'
      : 'none';
  }
  if (figure.source !== 'live') {
    return figure.source;
  }
  return (
    tankWarning(figure.kg, slot.capacityKg) ??
    (state.settled[slot.index] ? 'settled' : 'moving')
  );
}

/** Says how far the weight beside it can be trusted. */
const TankMark = ({slot}: {slot: TankSlot}): ReactElement => {
  const colors = useColors();
  const mark = useLive(state => markOf(state, slot));
  const age = useLive(({ageS}) =>
    mark === 'old' && ageS !== null ? ageWords(ageS) : null,
  );
  const {words, icon, ink} = MARKS[mark];
  return (
    <View
      style={[
        styles.mark,
        ink === 'onAmberBand' && {backgroundColor: colors.amberBand},
      ]}>
      <Icon name={icon} size={16} color={colors[ink]} />
      <CabText
        testID={`tank-mark-${slot.index}`}
        variant="caption"
        color={ink}
        numberOfLines={1}
        style={styles.words}>
        {age ?? words}
      </CabText>
    </View>
  );
};

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 4,
    maxWidth: '100%',
    borderRadius: 6,
  },
  words: {flexShrink: 1, fontWeight: 'bold'},
});

export default TankMark;
