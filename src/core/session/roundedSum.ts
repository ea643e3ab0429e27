import {sum} from '../collections';
import type {SessionRecords} from './records';
import {appliedKgOf} from './totals';

/** Rounds each term to a whole step so that they add up to the rounded `total`. The odd step goes to the term that rounding moved furthest. */
function roundTerms(terms: number[], step: number, total: number): number[] {
  const steps = terms.map(term => Math.round(term / step));
  const shortfall = Math.round(total / step) - sum(steps);
  const way = Math.sign(shortfall);
  for (let turn = 0; turn < Math.abs(shortfall); turn++) {
    const errors = terms.map(
      (term, index) => way * (term / step - steps[index]),
    );
    steps[errors.indexOf(Math.max(...errors))] += way;
  }
  return steps.map(count => count * step);
}

/**
 * One tank's sum in whole steps, for someone who checks it by hand: its terms add up to
 * its amount, and the amounts of one product's tanks add up to that product's.
 */
export function roundedSum(
  tank: SessionRecords['tanks'][number],
  tanks: SessionRecords['tanks'],
  loads: SessionRecords['loads'],
  stepKg: number,
): {startKg: number; loadsKg: number[]; endKg: number; appliedKg: number} {
  const alike = tanks.filter(({productId}) => productId === tank.productId);
  const place = alike.findIndex(each => each.tankIndex === tank.tankIndex);
  const amountsKg = appliedKgOf({tanks: alike, loads});
  const appliedKg = roundTerms(amountsKg, stepKg, sum(amountsKg))[place];
  const own = loads.filter(load => load.tankIndex === tank.tankIndex);
  const termsKg = [
    tank.startKg ?? 0,
    -(tank.endKg ?? 0),
    ...own.map(load => load.addedKg),
  ];
  const totalKg = sum(termsKg) + appliedKg - amountsKg[place];
  const [startKg, lessKg, ...loadsKg] = roundTerms(termsKg, stepKg, totalKg);
  return {startKg, loadsKg, endKg: -lessKg, appliedKg};
}
