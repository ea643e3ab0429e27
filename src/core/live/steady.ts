import type {MonotonicMs} from '../ports/common';
import type {Level, Reading, TankReading} from '../weighing/readings';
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

const MEDIAN_SPAN_MS = 3000;
/** A median scatters this much more than a mean of the same readings. */
const MEDIAN_PENALTY = 1.25;
const SLACK_ERRORS = 2.5;
const LEAST_SLACK_KG = 0.1;
const NOISE_MEMORY_MS = 8000;
/** The noise must change by this factor before the digits change their step. */
const RESOLUTION_HYSTERESIS = 2;
/** A running engine can keep a scale from ever calling the weight stable. */
const UNFLAGGED_REST_MS = 15_000;
/** An indicator's damping has already smoothed the engine away. */
const DAMPED_REST_MS = 5000;
/** Small enough that a zero taken from it holds to ±1 kg. */
const MAX_REFERENCE_ERROR_KG = 0.25;

interface Estimate {
  grossKg: number;
  /** As a standard deviation. */
  errorKg: number;
  settled: boolean;
}

/** It reads in steps, or has held one figure so long that it must. */
const isStepped = ({stepKg, noiseKg, level}: TankReading): boolean =>
  stepKg > 0 || (noiseKg === 0 && level?.stable === false);

/** All tanks ride on one frame, so a light one that rides smoothly is not at rest while the other shakes. */
const isAtRest = ({atMs, tanks}: Reading, {level}: TankReading): boolean =>
  !!level?.stable ||
  tanks.every(
    tank =>
      tank.level &&
      atMs - tank.level.sinceMs >=
        (isStepped(tank) ? DAMPED_REST_MS : UNFLAGGED_REST_MS),
  );

/** The mean of the level while the tank is at rest, else the median. */
function estimate(
  /** Null unless the machine is at rest. */
  level: Level | null,
  medianKg: number,
  stepKg: number,
  noiseKg: number,
  atMs: MonotonicMs,
  intervalMs: number,
): Estimate {
  const errorOver = (spanMs: number): number =>
    noiseKg / Math.sqrt(1 + spanMs / intervalMs);
  const medianErrorKg = MEDIAN_PENALTY * errorOver(MEDIAN_SPAN_MS);
  const settled =
    level !== null &&
    // A slow trickle leaves the mean of a long stretch behind the median.
    Math.abs(level.grossKg - medianKg) <=
      stepKg + 2 * (LEAST_SLACK_KG + SLACK_ERRORS * medianErrorKg);
  return settled
    ? {
        // On the flat of a step, show just what the indicator does.
        grossKg: stepKg && !noiseKg ? medianKg : level.grossKg,
        errorKg: errorOver(atMs - level.sinceMs),
        settled,
      }
    : {grossKg: medianKg, errorKg: medianErrorKg, settled};
}

/**
 * The shown weight is towed on a slack rope, so it turns back only when the weight really does.
 * At rest the slack shrinks with the error of the level, and the weight becomes exact.
 */
function follow(
  shown: SteadyWeight | null,
  tank: TankReading,
  reading: Reading,
  intervalMs: number,
): SteadyWeight | null {
  // Until a point is through, the median is still the one from before a gap.
  if (tank.medianGrossKg === null || (!shown && !tank.points.length)) {
    return null;
  }
  const formerNoiseKg = shown?.usualNoiseKg || tank.noiseKg;
  const usualNoiseKg = tank.level?.stable
    ? tank.noiseKg
    : formerNoiseKg +
      ((tank.noiseKg - formerNoiseKg) * intervalMs) / NOISE_MEMORY_MS;
  const {grossKg, errorKg, settled} = estimate(
    isAtRest(reading, tank) ? tank.level : null,
    tank.medianGrossKg,
    tank.stepKg,
    tank.stepKg ? tank.noiseKg : Math.max(usualNoiseKg, tank.noiseKg),
    reading.atMs,
    intervalMs,
  );
  const slackKg = Math.max(LEAST_SLACK_KG, SLACK_ERRORS * errorKg);
  const heldKg = shown?.grossKg ?? grossKg;
  const wantedKg = settled ? 0 : errorKg;
  const heldResolutionKg = shown?.resolutionKg ?? wantedKg;
  const outgrown =
    wantedKg > heldResolutionKg * RESOLUTION_HYSTERESIS ||
    wantedKg < heldResolutionKg / RESOLUTION_HYSTERESIS;
  // A reading that the filter holds back may be the first of a real change.
  const certain =
    settled &&
    errorKg <= MAX_REFERENCE_ERROR_KG + tank.stepKg / 4 &&
    tank.points.length > 0;
  return {
    grossKg: Math.min(Math.max(heldKg, grossKg - slackKg), grossKg + slackKg),
    resolutionKg: outgrown ? wantedKg : heldResolutionKg,
    settled,
    referenceKg: certain ? grossKg : null,
    usualNoiseKg,
  };
}

/** Steadies each tank of one scale. Nothing from before a gap or a restart is carried over it. */
export class SteadyWeights {
  tanks: (SteadyWeight | null)[] = [];
  private lastAtMs = -Infinity;
  /** Scales send from one to ten frames a second. */
  private intervalMs = 0;

  add(reading: Reading): void {
    const {atMs, restarted, tanks} = reading;
    const gapMs = Math.max(1, atMs - this.lastAtMs);
    this.lastAtMs = atMs;
    if (restarted || gapMs > STALE_AFTER_MS) {
      this.tanks = [];
    } else {
      this.intervalMs = 0.9 * (this.intervalMs || gapMs) + 0.1 * gapMs;
    }
    this.tanks = tanks.map((tank, index) =>
      follow(
        this.tanks[index] ?? null,
        tank,
        reading,
        this.intervalMs || STALE_AFTER_MS,
      ),
    );
  }
}
