import {TABLES} from '../records/tables';
import type {InventoryLot, Product} from '../records/types';
import {LB_PER_KG, type Unit} from '../units';

/** A lot's amount and seed size, as the invoice and the tag give them. */
export interface Purchase extends Record<
  'weightKg' | 'packs' | 'packKg' | 'unitSeeds',
  number
> {
  /** What it is counted in, in place of its weight. */
  pack: 'units' | 'bags' | 'tons' | 'tonnes' | null;
  seedsPerKg: number | null;
}

export const PACK_COUNT = {min: 0, max: 100_000};
export const PACK_WEIGHT = {min: 1, max: 2000};
export const SEEDS: Unit = {measures: 'seeds', symbol: 'seeds', perBase: 1};

export const unitSeedsRule = (unitKg: number): typeof PACK_COUNT => ({
  min: Math.max(10_000, unitKg * TABLES.lots.seedsPerKg.min),
  max: 5_000_000,
});

/** The trade's unit: 140,000 soybeans, or 80,000 kernels of corn. */
export const usualUnitSeeds = ({name}: Product): number =>
  /soy|bean/i.test(name) ? 140_000 : 80_000;

const TONS_KG: Record<string, number> = {tons: 2000 / LB_PER_KG, tonnes: 1000};

/** The weight is NaN until all that it takes has been typed. */
export function purchaseOf(
  typed: Partial<Purchase>,
): Pick<InventoryLot, 'purchasedKg' | 'seedsPerKg'> {
  const {pack, packs = NaN, packKg = TONS_KG[pack!], unitSeeds} = typed;
  return {
    purchasedKg: typed.weightKg ?? packs * packKg,
    seedsPerKg: unitSeeds ? unitSeeds / packKg : (typed.seedsPerKg ?? null),
  };
}
