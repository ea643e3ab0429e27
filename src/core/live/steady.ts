import type {MonotonicMs} from '../ports/common';
import type {TankReading} from '../weighing/readings';

/** A tank's weight as it is shown: it follows the 3 s median, but not the median's wobble. */
export interface SteadyWeight {
  grossKg: number;
  /** Digits finer than this would only show noise. */
  resolutionKg: number;
  settled: boolean;
}

const FRAME_INTERVAL_MS = 100;
/** The standard error of the median of 30 readings, over that of one. */
const MEDIAN_ERROR = 1.25 / Math.sqrt(30);
const SLACK_ERRORS = 2.5;
const LEAST_SLACK_KG = 0.1;
/** The noise must change by this factor before the digits change their step. */
const RESOLUTION_HYSTERESIS = 1.8;

/** The tank's level and its standard error, if the tank is at rest. */
export function restingLevel(
  {level, medianGrossKg, noiseKg}: TankReading,
  atMs: MonotonicMs,
): {grossKg: number; errorKg: number} | null {
  if (!level?.stable || medianGrossKg === null) {
    return null;
  }
  // A slow trickle leaves the mean of a long stretch behind the median.
  const agreementKg = LEAST_SLACK_KG + 5 * MEDIAN_ERROR * noiseKg;
  if (Math.abs(level.grossKg - medianGrossKg) > agreementKg) {
    return null;
  }
  const frames = 1 + (atMs - level.sinceMs) / FRAME_INTERVAL_MS;
  return {grossKg: level.grossKg, errorKg: noiseKg / Math.sqrt(frames)};
}

/**
 * The shown weight is towed on a slack rope, so it turns back only when the weight really does.
 * At rest the slack shrinks with the error of the level, and the weight becomes exact.
 */
export function steadyWeight(
  shown: SteadyWeight | null,
  tank: TankReading,
  atMs: MonotonicMs,
): SteadyWeight | null {
  // Until a point is through, the median is still the one from before a gap.
  if (tank.medianGrossKg === null || (!shown && !tank.points.length)) {
    return null;
  }
  const resting = restingLevel(tank, atMs);
  const {grossKg, errorKg} = resting ?? {
    grossKg: tank.medianGrossKg,
    errorKg: MEDIAN_ERROR * tank.noiseKg,
  };
  const slackKg = Math.max(LEAST_SLACK_KG, SLACK_ERRORS * errorKg);
  const heldKg = shown?.grossKg ?? grossKg;
  const wantedKg = resting ? 0 : errorKg;
  const heldResolutionKg = shown?.resolutionKg ?? wantedKg;
  const outgrown =
    wantedKg > heldResolutionKg * RESOLUTION_HYSTERESIS ||
    wantedKg < heldResolutionKg / RESOLUTION_HYSTERESIS;
  return {
    grossKg: Math.min(Math.max(heldKg, grossKg - slackKg), grossKg + slackKg),
    resolutionKg: outgrown ? wantedKg : heldResolutionKg,
    settled: resting !== null,
  };
}
