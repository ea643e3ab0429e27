import {sumOf} from '../collections';
import type {Norms} from '../coverage/Norms';
import type {Stretch} from '../coverage/stretch';
import {stepNoiseKg, type Fit, type Sample} from './fit';

/** A leg with less of a turn in it than this is within the noise of a heading. */
const TOUCHES_TURN = 0.2;
/** A shorter leg is mostly bounce. */
const SHORTEST_LEG_S = 2;
/** It is not known just where an implement was lifted and lowered: by a share of a plain turn, and by more of any way beyond that. */
const LIFT_DOUBT = {share: 0.14, plainWidths: 3, beyond: 0.6};
/** However rough the ground, a step of this much across a stop is not taken for noise. */
const HALF_A_BAG_KG = 10;
/** In a longer stop the cells may drift, or a small bag go in, by less than the bounce shows. */
const LONG_STOP_MS = 60_000;
/** Across a stop a step is likely. */
const STOP_SIGMAS = 4;
/** A meter stuck open puts out no more than this many times the usual rate. */
const MAX_RATE_RATIO = 4;
/** Under way, potholes must not pass for a step. A rise is looked for over two minutes, and a fall, which may be a fault, only where it is sudden. */
const UNDER_WAY = {sigmas: 5, riseLegs: 24, fallLegs: 2};
/** Soon after a disturbance, less is taken for the rest of it. */
const ONGOING = {sigmas: 2, ms: 60_000};

/**
 * Driving with nothing going out is a fault where a pass should be, and a trip anywhere else.
 * Until a field has shown, a slow lane cannot be told from a meter that was never engaged.
 */
export function isPass(stretch: Stretch, norms: Norms): boolean {
  const {workedM, turnShare, ground, applying} = stretch;
  const inField = ground === 'beside' || !norms.known;
  const due = applying && inField && norms.paceOf(stretch) === 'working';
  return turnShare < TOUCHES_TURN && (workedM > 0 || due);
}

/** The first leg after a stop may hold a jolt, or all the way that was made with no location. */
export const isMeasured = ({leg, applying, stoodMs}: Stretch): boolean =>
  applying &&
  !stoodMs &&
  !!leg.kg &&
  !!leg.metres &&
  leg.seconds > SHORTEST_LEG_S;

/** The ground between two weights, which are means and so lie in the middle of the first and last stretch. */
export function groundOver(
  way: Stretch[],
  norms: Norms,
  widthM: number,
): Pick<Sample, 'metres' | 'drivenM' | 'doubtM'> {
  const endsM = (way[0].metres + way[way.length - 1].metres) / 2;
  const skipped = way.slice(1, -1);
  const skippedM = sumOf(skipped, each => each.metres);
  const workedM = sumOf(skipped, each =>
    isPass(each, norms) ? each.metres : each.workedM,
  );
  const {share, plainWidths, beyond} = LIFT_DOUBT;
  const beyondM = Math.max(0, skippedM - plainWidths * widthM);
  return {
    metres: endsM + workedM,
    drivenM: endsM + skippedM,
    doubtM: share * skippedM + beyond * beyondM,
  };
}

/** Whether the weights on the two ends of a way compare. */
export function joins(fit: Fit, way: Stretch[], sample: Sample): boolean {
  const {kg, metres, usualKgPerM} = sample;
  const limitKg = Math.min(
    HALF_A_BAG_KG,
    STOP_SIGMAS * stepNoiseKg(fit, sample),
  );
  const stepped = kg < -limitKg || kg > usualKgPerM * metres + limitKg;
  return way.every(
    ({joined, applying, stoodMs, leg}) =>
      joined &&
      applying &&
      leg.metres !== null &&
      stoodMs <= (stepped ? 0 : LONG_STOP_MS),
  );
}

/** Counts the latest legs in which the weight has moved as no work moves it, as with a rider or a fill on the go. */
export function legsDisturbed(
  fits: {total: Fit}[],
  sample: Sample,
  sinceLastMs: number,
): number {
  const {riseLegs, fallLegs} = UNDER_WAY;
  const {sigmas} = sinceLastMs < ONGOING.ms ? ONGOING : UNDER_WAY;
  const [newest, ...earlier] = fits
    .slice(-riseLegs)
    .map(({total}) => total)
    .reverse();
  let legs = 0;
  let worstKg = sigmas * stepNoiseKg(earlier[0] ?? newest, sample);
  let joined = sample.joined;
  for (let back = 0; joined && back < earlier.length; back++) {
    const {kg, metres, last} = earlier[back];
    const mostKg =
      MAX_RATE_RATIO * sample.usualKgPerM * (newest.metres - metres);
    const fallenKg = back < fallLegs ? kg - newest.kg - mostKg : 0;
    const offKg = Math.max(newest.kg - kg, fallenKg);
    if (offKg > worstKg) {
      [legs, worstKg] = [back + 2, offKg];
    }
    joined = !!last?.joined;
  }
  return legs;
}
