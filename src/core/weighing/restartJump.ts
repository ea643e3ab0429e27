import type {Weighing} from './Gauge';
import {ROLLING_SPAN_MS} from './Gauge';
import {allowanceKg} from './TravelWatcher';

/** Nobody fills or empties a tank in less, start-up of the scale included. */
export const MIN_HANDLING_S = 30;
const MAX_FILL_KG_PER_S = 50;
/** Meters may run this many times faster than their average, which includes turns and transport. */
const FLOW_MARGIN = 3;
/** A brisk working pace: what is left of a silence after driving at it was free for a fill. */
const TRAVEL_MPS = 4;
const ROAD_MPS = 14;

/** A stretch in which the scale was not heard. */
export interface Silence {
  durationS: number;
  restarted: boolean;
  /** Null where location does not cover it. */
  travelledM: number | null;
}

export interface Jump {
  kg: number;
  /** What it most likely was. */
  likely: 'zeroMoved' | 'applied';
}

interface BeforeSilence {
  grossKg: number;
  /** The machine is taken to have stood throughout. */
  stood: boolean;
  applying: boolean;
  /** The weight was on its way up. */
  filling: boolean;
  /** The tank's average flow while under way; null before it has been. */
  flowKgPerS: number | null;
  slopeShare: number;
}

/** The change across a scale's restart that neither work, slope nor a fill accounts for. */
export function restartJump(
  before: BeforeSilence,
  silence: Silence,
  after: Weighing,
): Jump | null {
  const {stood, applying, filling, flowKgPerS} = before;
  const {durationS, travelledM} = silence;
  const changeKg = after.grossKg - before.grossKg;
  const roomKg = allowanceKg(after, stood ? 0 : before.slopeShare);
  const seenStanding =
    stood && (travelledM !== null || durationS < MIN_HANDLING_S);
  const workedKg =
    ((flowKgPerS ?? 0) * (durationS * 1000 + ROLLING_SPAN_MS)) / 1000;
  const kg = changeKg + (stood ? 0 : workedKg);
  if (changeKg > roomKg) {
    const spareS =
      durationS - (travelledM ?? 0) / (applying ? TRAVEL_MPS : ROAD_MPS);
    const filled =
      filling ||
      spareS >= Math.max(MIN_HANDLING_S, changeKg / MAX_FILL_KG_PER_S);
    return filled ? null : {kg, likely: 'zeroMoved'};
  }
  if (-changeKg <= roomKg + (seenStanding ? 0 : FLOW_MARGIN * workedKg)) {
    return null;
  }
  const mayHaveWorked = flowKgPerS === null && !seenStanding;
  return {kg, likely: mayHaveWorked ? 'applied' : 'zeroMoved'};
}
