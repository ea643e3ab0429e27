import type {Sample} from './fit';

/** How much the machine shakes. Variances are of a slice, as shares of the load. */
export interface Bounce {
  variance: number;
  /** The mean of how far each slice lies off the line between its neighbours. */
  bow: number;
  /** The mean of the scatter within each slice. The frame's ringing makes it read high. */
  scatter: number;
  slices: number;
  /** The last two samples, if they are joined. */
  recent: Sample[];
}

export const FIRST_BOUNCE: Bounce = {
  variance: Infinity,
  bow: 0,
  scatter: 0,
  slices: 0,
  recent: [],
};
/** Until there are bows, the scatter stands in for them, as if it were this many. A few points may scatter little by luck. */
const GUESS = {slices: 3, leastVariance: 0.001 ** 2};
/** Ten minutes, so that another part of the field gets its own figure. */
const MEMORY_SLICES = 200;
/** One pothole counts for no more than this. */
const CAP_VARIANCES = 14;
/** No scale reads finer. */
const LEAST_VARIANCE = 1e-5 ** 2;

const scatterOf = ({scatterKg2, loadKg}: Sample): number =>
  scatterKg2 / loadKg ** 2 + LEAST_VARIANCE;

function bowOf([first, middle, last]: Sample[]): number {
  const share =
    (middle.workedHa - first.workedHa) / (last.workedHa - first.workedHa) || 0;
  const offKg = middle.kg - first.kg - share * (last.kg - first.kg);
  return (offKg / last.loadKg) ** 2 / (1 + share ** 2 + (1 - share) ** 2);
}

export function withSample(old: Bounce, sample: Sample): Bounce {
  const recent = sample.joined ? [...old.recent, sample] : [sample];
  const slices = Math.min(old.slices + 1, MEMORY_SLICES);
  const scatter = old.scatter + (scatterOf(sample) - old.scatter) / slices;
  const guess = Math.max(scatter, GUESS.leastVariance);
  const reading =
    recent.length > 2
      ? Math.min(bowOf(recent), CAP_VARIANCES * old.variance)
      : old.bow || guess;
  const bow = old.bow + (reading - old.bow) / slices;
  return {
    variance: (slices * bow + GUESS.slices * guess) / (slices + GUESS.slices),
    bow,
    scatter,
    slices,
    recent: recent.slice(-2),
  };
}

/** The variance of one sample's weight: half by the usual bounce, and half by how much this slice shook. */
export const bounceOf = ({variance, scatter}: Bounce, sample: Sample): number =>
  (variance * sample.loadKg ** 2 * (1 + scatterOf(sample) / scatter)) / 2;
