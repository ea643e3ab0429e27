import type {Roll} from './hypothesis';

/** A kind of ground, by what its slopes do to the cells, which read light by the cosine of the tilt. */
export interface Ground {
  /** The standard deviation of that error, as a share of the load. */
  tiltShare: number;
  /** The distance over which it changes much. */
  lengthM: number;
}

/** Ridges from nearly level to about 8°, and hills a kilometre apart. */
export const GROUNDS: Ground[] = [
  {tiltShare: 0.0002, lengthM: 19},
  {tiltShare: 0.0005, lengthM: 23},
  {tiltShare: 0.0012, lengthM: 28},
  {tiltShare: 0.0028, lengthM: 34},
  {tiltShare: 0.0066, lengthM: 40},
  {tiltShare: 0.0045, lengthM: 100},
];

/** Tilt all but cancels in the difference between two tanks, so one kind serves there. */
export const LEAD_GROUND: Ground = {tiltShare: 0.0005, lengthM: 90};

/** Ground rolls like a damped wave, with this damping ratio. */
const DAMPING = 0.6;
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
    mean: -tiltShare,
  };
}
