import type {Sample} from './sample';

interface Mean {
  value: number;
  count: number;
}

/** How much the machine shakes. Variances are of a slice, as shares of the load. */
export interface Bounce {
  variance: number;
  /** How far each slice lies off the line between its neighbours. */
  bow: Mean;
  /** The scatter within each slice. The frame's ringing makes it read high. */
  scatter: Mean;
  /** The last two samples, if they are joined. */
  recent: Sample[];
}

export const FIRST_BOUNCE: Bounce = {
  variance: Infinity,
  bow: {value: 0, count: 0},
  scatter: {value: 0, count: 0},
  recent: [],
};
/** The scatter stands in for bows while they are few, as if it were this many. */
const GUESS_BOWS = 3;
/** The least that is assumed before the first bow, as a few points may scatter little by luck. */
const FIRST_VARIANCE = 0.002 ** 2;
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

function meanWith(old: Mean, reading: number): Mean {
  const count = Math.min(old.count + 1, MEMORY_SLICES);
  return {value: old.value + (reading - old.value) / count, count};
}

export function withSample(old: Bounce, sample: Sample): Bounce {
  const recent = sample.joined ? [...old.recent, sample] : [sample];
  const scatter = meanWith(old.scatter, scatterOf(sample));
  const bow =
    recent.length > 2
      ? meanWith(old.bow, Math.min(bowOf(recent), CAP_VARIANCES * old.variance))
      : old.bow;
  const guess = Math.max(scatter.value, bow.count ? 0 : FIRST_VARIANCE);
  return {
    variance:
      (bow.count * bow.value + GUESS_BOWS * guess) / (bow.count + GUESS_BOWS),
    bow,
    scatter,
    recent: recent.slice(-2),
  };
}

/** The variance of one sample's weight: half by the usual bounce, and half by how much this slice shook. */
export const bounceOf = ({variance, scatter}: Bounce, sample: Sample): number =>
  (variance * sample.loadKg ** 2 * (1 + scatterOf(sample) / scatter.value)) / 2;
