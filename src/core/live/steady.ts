import type {Reading, TankReading} from '../weighing/readings';
import {STALE_AFTER_MS} from './link';

/** A tank's weight as it is shown: it follows the 3 s median, but not the median's wobble. */
interface SteadyWeight {
  grossKg: number;
  /** Digits finer than this would only show noise. */
  resolutionKg: number;
  settled: boolean;
  /** The level, once it is known well enough to tare or calibrate on. */
  referenceKg: number | null;
  /** The noise of the last several seconds, which wanders less than that of one reading. */
  usualNoiseKg: number;
}

/** A median scatters this much more than a mean of the same readings. */
const MEDIAN_PENALTY = 1.25;
const NOISE_MEMORY_MS = 8000;
/** The noise must change by this factor before the digits change their step. */
const RESOLUTION_HYSTERESIS = 2;
/** A running engine can keep a scale from ever calling the weight stable. */
const UNFLAGGED_REST_MS = 15_000;
/** An indicator's damping has already smoothed the engine away. */
const DAMPED_REST_MS = 5000;
/** Small enough that a zero taken from it holds to ±1 kg. */
const MAX_REFERENCE_ERROR_KG = 0.25;
const MIN_SLACK_KG = 0.1;

const slackKg = (errorKg: number): number =>
  Math.max(MIN_SLACK_KG, 2.5 * errorKg);

/** All tanks ride on one frame, so a light one that rides smoothly is not at rest while the other shakes. */
const allAtRest = ({atMs, tanks}: Reading): boolean =>
  tanks.every(({level, stepKg, noiseKg}) => {
    // A display that has held one figure so long must read in steps.
    const damped = stepKg > 0 || (noiseKg === 0 && !level?.stable);
    const restMs = damped ? DAMPED_REST_MS : UNFLAGGED_REST_MS;
    return level && atMs - level.sinceMs >= restMs;
  });

/**
 * The shown weight is towed on a slack rope, so it turns back only when the weight really does.
 * It is towed by the median, and at rest by the level, whose error shrinks until the weight is exact.
 */
function follow(
  shown: SteadyWeight | null | undefined,
  {points, medianGrossKg, medianCount, level, noiseKg, stepKg}: TankReading,
  atRest: boolean,
  gapMs: number,
): SteadyWeight | null {
  // Until a point is through, the median is still the one from before a gap.
  if (medianGrossKg === null || (!shown && !points.length)) {
    return null;
  }
  const formerKg = (!level?.stable && shown?.usualNoiseKg) || noiseKg;
  const usualNoiseKg =
    formerKg + ((noiseKg - formerKg) * gapMs) / NOISE_MEMORY_MS;
  const scatterKg = stepKg ? noiseKg : Math.max(usualNoiseKg, noiseKg);
  let grossKg = medianGrossKg;
  let errorKg = (MEDIAN_PENALTY * scatterKg) / Math.sqrt(medianCount + 1);
  const settled =
    level !== null &&
    (level.stable || atRest) &&
    // A slow trickle leaves the mean of a long stretch behind the median.
    Math.abs(level.grossKg - grossKg) <=
      stepKg + MIN_SLACK_KG + 2 * slackKg(errorKg);
  if (settled) {
    // On the flat of a step, show just what the indicator does.
    grossKg = stepKg && !noiseKg ? grossKg : level.grossKg;
    errorKg = scatterKg / Math.sqrt(level.count);
  }
  const ropeKg = slackKg(errorKg);
  const wantedKg = settled ? 0 : errorKg;
  const held = shown ?? {grossKg, resolutionKg: wantedKg};
  const outgrown =
    wantedKg > held.resolutionKg * RESOLUTION_HYSTERESIS ||
    wantedKg < held.resolutionKg / RESOLUTION_HYSTERESIS;
  // A reading that the filter holds back may be the first of a real change.
  const certain =
    points.length && errorKg <= MAX_REFERENCE_ERROR_KG + stepKg / 4;
  return {
    grossKg: Math.min(
      Math.max(held.grossKg, grossKg - ropeKg),
      grossKg + ropeKg,
    ),
    resolutionKg: outgrown ? wantedKg : held.resolutionKg,
    settled,
    referenceKg: settled && certain ? grossKg : null,
    usualNoiseKg,
  };
}

/** Steadies each tank of one scale. Nothing from before a gap or a restart is carried over it. */
export class SteadyWeights {
  tanks: (SteadyWeight | null)[] = [];
  private lastAtMs = 0;

  add(reading: Reading): void {
    const gapMs = reading.atMs - this.lastAtMs;
    const shown = reading.restarted || gapMs > STALE_AFTER_MS ? [] : this.tanks;
    const atRest = allAtRest(reading);
    this.lastAtMs = reading.atMs;
    this.tanks = reading.tanks.map((tank, at) =>
      follow(shown[at], tank, atRest, gapMs),
    );
  }
}
