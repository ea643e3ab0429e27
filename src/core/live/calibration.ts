import type {Scale} from '../records/types';
import {zeroKgOf} from '../session/opening';
import {formatIn, type Unit} from '../units';

/** On less, a kilogram of error in the zero is 2% of every weight after. */
const MIN_KNOWN_KG = 50;
/** A scale sends nominal kilograms. Pounds taken for kilograms, or the reverse, fall outside this. */
const FACTOR_RANGE = {min: 0.5, max: 2};

export const netKgOf = (
  scale: Scale,
  tankIndex: number,
  grossKg: number,
): number => grossKg - zeroKgOf(scale, tankIndex);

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

/** The scale with the factor that makes this gross weight read as `knownKg`. Throws why there is none, in `unit`. */
export function calibrated(
  scale: Scale,
  tankIndex: number,
  grossKg: number,
  knownKg: number,
  unit: Unit,
): Scale {
  const words = (kg: number): string => formatIn(kg, unit).text;
  if (!(knownKg >= MIN_KNOWN_KG)) {
    throw new Error(
      `${words(knownKg)} is too light to calibrate on. Use more than ${words(MIN_KNOWN_KG)}; a full tank is best.`,
    );
  }
  const netKg = netKgOf(scale, tankIndex, grossKg);
  const factors = scale.calibrationFactors;
  const factor = (factors[tankIndex] * knownKg) / netKg;
  if (!(factor >= FACTOR_RANGE.min && factor <= FACTOR_RANGE.max)) {
    throw new Error(
      `The tank reads ${words(netKg)}, too far from ${words(knownKg)} for a working scale. Check the unit, that the weight is in this tank, and that it was tared empty.`,
    );
  }
  return {...scale, calibrationFactors: replaced(factors, tankIndex, factor)};
}
