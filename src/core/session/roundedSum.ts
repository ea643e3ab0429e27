import {tankTotal, withAddedKg, type TankWeights} from './totals';

type Tank = Pick<TankWeights, 'tankIndex' | 'productId' | 'startKg' | 'endKg'>;

interface RoundedSum {
  startKg: number;
  /** The tank's own fills and unloads, in order. */
  loadsKg: number[];
  endKg: number;
  appliedKg: number;
}

const total = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0);

/** Rounds each term to a whole step so that they add up to the rounded `sum`. The odd step goes to the term that rounding moved furthest. */
function roundTerms(terms: number[], step: number, sum: number): number[] {
  const exact = terms.map(term => term / step);
  const rounded = exact.map(Math.round);
  let shortfall = Math.round(sum / step) - total(rounded);
  while (shortfall !== 0) {
    const direction = Math.sign(shortfall);
    const errors = exact.map(
      (value, index) => direction * (value - rounded[index]),
    );
    rounded[errors.indexOf(Math.max(...errors))] += direction;
    shortfall -= direction;
  }
  return rounded.map(steps => steps * step);
}

/**
 * One tank's sum in whole steps, for someone who checks it by hand: its terms add up to
 * its amount, and the amounts of one product's tanks add up to that product's.
 */
export function roundedSum(
  {tankIndex, productId, startKg, endKg}: Tank,
  tanks: Tank[],
  loads: {tankIndex: number; addedKg: number}[],
  stepKg: number,
): RoundedSum {
  const sameProduct = tanks.filter(tank => tank.productId === productId);
  const place = sameProduct.findIndex(tank => tank.tankIndex === tankIndex);
  const amountsKg = withAddedKg(sameProduct, loads).map(
    tank => tankTotal(tank).appliedKg,
  );
  const appliedKg = roundTerms(amountsKg, stepKg, total(amountsKg))[place];
  const termsKg = [
    startKg ?? 0,
    -(endKg ?? 0),
    ...loads
      .filter(load => load.tankIndex === tankIndex)
      .map(load => load.addedKg),
  ];
  const [fromKg, lessKg, ...loadsKg] = roundTerms(
    termsKg,
    stepKg,
    total(termsKg) + appliedKg - amountsKg[place],
  );
  return {startKg: fromKg, loadsKg, endKg: -lessKg, appliedKg};
}
