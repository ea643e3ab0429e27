import type {Product} from '../records/types';
import {fromUnit, LB, type Unit} from '../units';

/** What a purchase may be counted in, in place of its weight. */
export type Pack = 'units' | 'bags' | 'tons';

export const PACK_COUNT = {min: 0, max: 100_000};
export const PACK_WEIGHT = {min: 1, max: 2000};
export const UNIT_SEEDS = {min: 10_000, max: 5_000_000};
export const SEEDS: Unit = {measures: 'seeds', symbol: 'seeds', perBase: 1};

/** A ton is 2,000 lb to those who weigh in pounds, and 1,000 kg to the rest. */
export const tonOf = (unit: Unit): {name: string; kg: number} =>
  unit === LB
    ? {name: 'tons', kg: fromUnit(2000, LB)}
    : {name: 'tonnes', kg: 1000};

/** The trade's unit: 140,000 soybeans, or 80,000 kernels of corn. */
export const usualUnitSeeds = ({name}: Pick<Product, 'name'>): number =>
  /soy|bean/i.test(name) ? 140_000 : 80_000;
