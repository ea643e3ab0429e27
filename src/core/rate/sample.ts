import type {MonotonicMs} from '../ports/common';

/** One slice of work. */
export interface Sample {
  toMs: MonotonicMs;
  ha: number;
  metres: number;
  /** From the start to its middle. */
  workedHa: number;
  drivenM: number;
  /** The standard error of the area worked since the sample before. */
  doubtHa: number;
  kg: number;
  /** The variance of `kg`, from the scatter of the slice's points. */
  scatterKg2: number;
  roundingKg2: number;
  /** What the noise grows with. */
  loadKg: number;
  /** What a change of rate is measured against. */
  usualKgPerHa: number;
  /** However far a fault has taken the rate, it may come back to this in one change. */
  mendedKgPerHa: number;
  /** Nothing but work has changed the weight since the sample before. */
  joined: boolean;
}
