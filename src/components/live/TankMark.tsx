import type {ReactElement} from 'react';
import {hasZero} from '../../core/live/calibration';
import {ageWords} from '../../core/live/link';
import {tankWarning} from '../../core/live/warnings';
import type {LiveState} from '../../tasks/scale/liveState';
import Mark from './Mark';
import {figureOf, type TankSlot} from './tankSlot';
import {useLive} from './useLive';

const MARKS = {
  settled: {words: 'Settled', icon: 'check-circle', ink: 'onGreenBand'},
  moving: {words: 'Moving', icon: 'waves', ink: 'secondaryText'},
  typed: {words: 'Typed', icon: 'keyboard-outline', ink: 'text'},
  none: {words: 'No reading', icon: 'timer-sand', ink: 'secondaryText'},
  old: {words: 'Not live', icon: 'clock-outline', ink: 'onAmberBand'},
  low: {words: 'Low', icon: 'alert', ink: 'onAmberBand'},
  unweighed: {words: 'Not weighed', icon: 'alert', ink: 'onAmberBand'},
  untared: {words: 'Not tared', icon: 'alert', ink: 'onAmberBand'},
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
  if (state.scale && !hasZero(state.scale, slot.index)) {
    return 'untared';
  }
  return (
    tankWarning(figure.kg, slot.capacityKg) ??
    (slot.low ? 'low' : state.settled[slot.index] ? 'settled' : 'moving')
  );
}

/** Says how far the weight beside it can be trusted. */
const TankMark = ({slot}: {slot: TankSlot}): ReactElement => {
  const mark = useLive(state => markOf(state, slot));
  const age = useLive(({ageS}) =>
    mark === 'old' && ageS !== null ? ageWords(ageS) : null,
  );
  const look = MARKS[mark];
  return (
    <Mark
      {...look}
      words={age ?? look.words}
      testID={`tank-mark-${slot.index}`}
    />
  );
};

export default TankMark;
