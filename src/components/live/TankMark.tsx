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
  old: {words: 'Not live', icon: 'clock-outline'},
  low: {words: 'Low', icon: 'alert'},
  unweighed: {words: 'Not weighed', icon: 'alert'},
  untared: {words: 'Not tared', icon: 'alert'},
  belowZero: {words: 'Below zero', icon: 'alert'},
  overCapacity: {words: 'Overfull', icon: 'alert'},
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
  const motion = state.settled[slot.index] ? 'settled' : 'moving';
  return tankWarning(figure.kg, slot.capacityKg) ?? (slot.low ? 'low' : motion);
}

/** Says how far the weight beside it can be trusted. */
const TankMark = ({slot}: {slot: TankSlot}): ReactElement => {
  const mark = useLive(state => markOf(state, slot));
  const words = useLive(({ageS}) =>
    mark === 'old' && ageS !== null ? ageWords(ageS) : MARKS[mark].words,
  );
  return (
    <Mark {...MARKS[mark]} words={words} testID={`tank-mark-${slot.index}`} />
  );
};

export default TankMark;
