import {sumOf} from '../collections';
import type {Ground} from './Ground';
import {give, type Explained} from './labels';
import type {Taps} from './Taps';

/** The rate is taken from about this much work beside a silence, and from no less than a tenth of it. */
const RATE_M = 1500;
/** Meters vary, and so does the judgement of what was work. */
const RATE_DOUBT = 0.2;
/** Nobody fills or empties a tank in less, start-up of the scale included. */
const MIN_HANDLING_S = 30;
const MAX_FILL_KG_PER_S = 50;
/** Meters may run this many times faster than their average, which includes turns and transport. */
const FLOW_MARGIN = 3;
const MIN_JUMP_KG = 5;

/** What went out for each unit of `extentOf`, in the work nearest to a change. */
function paceNear(
  changes: Explained[],
  index: number,
  extentOf: (change: Explained) => number,
  wanted: number,
): number | null {
  let [kg, extent] = [0, 0];
  const nearest = [
    ...changes.slice(0, index).reverse(),
    ...changes.slice(index),
  ];
  for (const change of nearest) {
    if (
      extent < wanted &&
      change.place === 'way' &&
      -change.kg > change.doubtKg / 4
    ) {
      kg -= change.kg;
      extent += extentOf(change);
    }
  }
  return extent >= wanted / 30 ? kg / extent : null;
}

/** Gives each silence the product that its driving accounts for, and suspects a zero that moved at a restart. */
export function labelSilences(
  changes: Explained[],
  ground: Ground,
  taps: Taps,
): void {
  const workedM = ({fromAt, toAt}: Explained): number =>
    ground.workedM(fromAt, toAt);
  const secondsOf = ({fromAt, toAt}: Explained): number =>
    (toAt - fromAt) / 1000;
  changes.forEach((change, index) => {
    const {place, fromAt, toAt, restarted, zeroed} = change;
    if (place !== 'silence' && place !== 'jump') {
      return;
    }
    const legs = ground.legsIn(fromAt, toAt);
    const applying = taps.applyingIn([fromAt, toAt]);
    const kgPerM = workedM(change)
      ? paceNear(changes, index, workedM, RATE_M)
      : 0;
    // Out of applying mode, driving explains a fall but hides no fill.
    const outKg = (kgPerM ?? 0) * workedM(change);
    const workedKg = applying
      ? outKg
      : Math.max(0, Math.min(outKg, -change.kg));
    give(change, 'product', -workedKg);
    change.doubtKg += RATE_DOUBT * workedKg;
    if (place === 'jump' || !restarted) {
      return;
    }

    const kg = change.leftKg;
    const seconds = secondsOf(change);
    const drivingS = sumOf(legs, leg => leg.seconds);
    const underWay = [changes[index - 1], changes[index + 1]].some(
      other => other?.place === 'way' && other.heldS === 0,
    );
    const filling =
      changes[index - 1]?.place === 'stop' &&
      changes[index - 1].kg > 0 &&
      change.heldS < 2;
    if (Math.abs(kg) <= Math.max(MIN_JUMP_KG, change.doubtKg)) {
      return;
    }
    if (kg > 0) {
      const timeToFill =
        seconds - drivingS >= Math.max(MIN_HANDLING_S, kg / MAX_FILL_KG_PER_S);
      change.suspect =
        !zeroed && (filling || timeToFill) ? undefined : 'zeroMoved';
      return;
    }
    // With no measure of the work, any fall may have been product, up to what the meters could pass.
    const unmeasured =
      kgPerM === null ||
      (!legs.length && (underWay || seconds >= MIN_HANDLING_S));
    const kgPerS = paceNear(changes, index, secondsOf, RATE_M / 2.5);
    const mostKg = kgPerS === null ? Infinity : FLOW_MARGIN * kgPerS * seconds;
    if (zeroed || !unmeasured || -kg > mostKg + change.doubtKg) {
      change.suspect = 'zeroMoved';
    } else if (!applying || kgPerS === null) {
      change.suspect = applying || legs.length ? 'applied' : 'zeroMoved';
    }
  });

  // A zero that moved and soon moved back has changed nothing.
  const suspects = changes.filter(change => change.suspect === 'zeroMoved');
  suspects.slice(1).forEach((back, index) => {
    const away = suspects[index];
    const cancels =
      Math.abs(away.leftKg + back.leftKg) <= MIN_JUMP_KG + away.doubtKg;
    if (
      away.suspect &&
      cancels &&
      !taps.between([away.toAt, back.fromAt], 'verdict', 'close')
    ) {
      give(back, 'zero', -away.leftKg);
      give(away, 'zero');
      away.suspect = back.suspect = undefined;
    }
  });
}
