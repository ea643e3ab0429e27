import type {Roll} from './hypothesis';

/** A kind of ground, by what its slopes do to the cells, which read light by the cosine of the tilt. */
export interface Ground {
  /** The standard deviation of that error, as a share of the load. */
  tiltShare: number;
  /** The distance over which it changes much. */
  lengthM: number;
  /** Its chance before any work has been seen, and whenever the ground changes. */
  prior: number;
}

/** From slopes of about 2° to about 8°. */
const TILT_SHARES = [0.0005, 0.001, 0.002, 0.004, 0.008];
/** Ridges a few hundred metres apart, and hills a kilometre apart. */
const LENGTHS_M = [25, 90];
/** Its chance is small because a quiet stretch of rolling ground looks the same. */
const LEVEL: Ground = {tiltShare: 0.00005, lengthM: 90, prior: 0.01};
const ROLLING_PRIOR = (1 - LEVEL.prior) / TILT_SHARES.length / LENGTHS_M.length;

export const GROUNDS: Ground[] = [
  LEVEL,
  ...TILT_SHARES.flatMap(tiltShare =>
    LENGTHS_M.map(lengthM => ({tiltShare, lengthM, prior: ROLLING_PRIOR})),
  ),
];

/** Tilt all but cancels in the difference between two tanks, so one kind serves there. */
export const LEAD_GROUND: Ground = {tiltShare: 0.0005, lengthM: 90, prior: 1};

/** Ground rolls like a damped wave, with this damping ratio. */
const DAMPING = 0.4;
const FREQUENCY = Math.sqrt(1 - DAMPING ** 2);

export function rollOver({tiltShare, lengthM}: Ground, metres: number): Roll {
  const lengths = metres / lengthM;
  const fade = Math.exp(-DAMPING * lengths);
  const cosine = fade * Math.cos(FREQUENCY * lengths);
  const sine = (fade * Math.sin(FREQUENCY * lengths)) / FREQUENCY;
  return {
    tt: cosine + DAMPING * sine,
    tc: sine,
    cc: cosine - DAMPING * sine,
    variance: tiltShare ** 2,
  };
}
