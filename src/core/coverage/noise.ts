/** Noise grows with the load. The allowances are for a scale that leaves out the empty tank's own weight. */
export const loadOf = (grossKg: number): number =>
  Math.max(1200, Math.abs(grossKg) + 300);

/** A variance in shares of the load, and how many readings it rests on. */
export interface Noise {
  variance: number;
  count: number;
}

/** The weight's fall over some driving. */
export interface Fall {
  metres: number;
  kg: number;
}

/** A guess, which counts as a few readings. */
export const FIRST_NOISE: Noise = {variance: 0.0025 ** 2, count: 3};
/** Some minutes, so that another part of the field gets its own figure. */
const MEMORY = 100;
/** One pothole counts for no more than this many variances. */
const CAP = 12;
/** No scale reads finer. */
const LEAST_VARIANCE = 1e-10;

/** Learns from how far the weight between two falls bows away from a straight line. */
export function withBow(
  {variance, count}: Noise,
  [first, second]: Fall[],
  loadKg: number,
): Noise {
  const share = first.metres / (first.metres + second.metres) || 0;
  const offKg = share * second.kg - (1 - share) * first.kg;
  const bow = (offKg / loadKg) ** 2 / (1 + share ** 2 + (1 - share) ** 2);
  const reading = Math.min(bow + LEAST_VARIANCE, CAP * variance);
  return {
    variance: variance + (reading - variance) / (count + 1),
    count: Math.min(count + 1, MEMORY),
  };
}
