import type {Scale} from '../records/types';

/** On less, a kilogram of error in the zero is 2% of every weight after. */
export const MIN_KNOWN_KG = 50;
/** A scale sends nominal kilograms. Pounds taken for kilograms, or the reverse, fall outside this. */
const FACTOR_RANGE = {min: 0.5, max: 2};

export type CalibrationFault = 'tooLight' | 'tankEmpty' | 'implausible';

export const netKgOf = (
  {tareOffsetsKg, calibrationFactors}: Scale,
  tankIndex: number,
  grossKg: number,
): number => grossKg - tareOffsetsKg[tankIndex] * calibrationFactors[tankIndex];

const replaced = (values: number[], index: number, value: number): number[] =>
  values.map((old, at) => (at === index ? value : old));

/** The tare is kept in the scale's own units, so that a later calibration leaves the zero where it is. */
export const tared = (
  scale: Scale,
  tankIndex: number,
  grossKg: number,
): Scale => ({
  ...scale,
  tareOffsetsKg: replaced(
    scale.tareOffsetsKg,
    tankIndex,
    grossKg / scale.calibrationFactors[tankIndex],
  ),
});

/** The scale with the factor that makes this gross weight read as `knownKg`, or why there is none. */
export function calibrated(
  scale: Scale,
  tankIndex: number,
  grossKg: number,
  knownKg: number,
): Scale | CalibrationFault {
  if (!(knownKg >= MIN_KNOWN_KG)) {
    return 'tooLight';
  }
  const netKg = netKgOf(scale, tankIndex, grossKg);
  const factors = scale.calibrationFactors;
  if (netKg / factors[tankIndex] < MIN_KNOWN_KG / FACTOR_RANGE.max) {
    return 'tankEmpty';
  }
  const factor = (factors[tankIndex] * knownKg) / netKg;
  return factor < FACTOR_RANGE.min || factor > FACTOR_RANGE.max
    ? 'implausible'
    : {...scale, calibrationFactors: replaced(factors, tankIndex, factor)};
}
