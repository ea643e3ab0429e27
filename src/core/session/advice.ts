import {sum} from '../collections';
import type {RateEstimate} from '../rate/RateMeter';
import type {Plan, TankPlan} from './plan';

/** Down a half-mile field and back, with some in hand. */
const ROUND_M = 1800;
const USUAL_WIDTH_M = 12;
/** A warning stays until the range is this many times what raised it, so that bounce does not blink it. */
const CLEARED_AT = 1.25;
/** A half that has run dry uses nothing, which must not make its last grams seem to go far. */
const MIN_FLOW_SHARE = 0.35;

/** A machine that has yet to be loaded needs no warning. */
const BARE_KG = 5;

export interface Progress {
  /** `heldKg` is null until the tank has a weight. */
  tanks: {heldKg: number | null; usedKg: number}[];
  /** This session's area; null where it is not wholly measured. */
  coveredHa: number | null;
  /** A tender's load covers no ground. */
  delivery: boolean;
}

/** Tanks that run out together: one that has rows of its own, or all that feed the same rows with one product. */
export interface Supply {
  tankIndexes: number[];
  /** The area that the whole machine can cover before it is empty. */
  rangeHa: number;
  /** What the rest of the field needs of it; null once the field's area is covered. */
  needKg: number | null;
  /** That less what it holds; 0 with enough on board. */
  toLoadKg: number | null;
  /** It will not last another round, nor the field. */
  low: boolean;
}

/** One product's rate, over its own rows. */
export interface ProductRate {
  productId: string;
  tankIndexes: number[];
  rowShare: number;
  targetKgPerHa: number | null;
  /** Of what is going out now. A rate times this is the population. */
  seedsPerKg: number | null;
  targetSeedsPerHa: number | null;
  estimate: RateEstimate | null;
}

export interface ProductAdvice extends ProductRate {
  usedKg: number;
  /** Empty with no rate or no weight to go by. */
  supplies: Supply[];
}

/** Each half's part of the weight that is going out. The meter compares seeds, and the halves may hold different lots. */
function flowShares(plans: TankPlan[], firstShare = 0.5): number[] {
  const counted = plans.every(plan => plan.seed);
  const flows = [firstShare, 1 - firstShare].map(
    (share, index) => share / (counted ? plans[index].seed!.seedsPerKg : 1),
  );
  return flows.map(flow => Math.max(MIN_FLOW_SHARE, flow / sum(flows)));
}

/** How far a product's tanks will go, and what the field still needs. `before` is what this replaces. */
export function suppliesOf(
  {tankIndexes, rowShare, targetKgPerHa, estimate}: ProductRate,
  plan: Plan,
  {tanks, coveredHa, delivery}: Progress,
  before: Supply[],
): Supply[] {
  const levels = tankIndexes.map(index => tanks[index]);
  const plans = tankIndexes.map(index => plan.tanks[index]);
  const rowsKgPerHa =
    estimate?.band?.kgPerHa ??
    estimate?.steadyKgPerHa ??
    targetKgPerHa ??
    plans[0].roughKgPerHa;
  if (delivery || !rowsKgPerHa || levels.some(tank => tank.heldKg === null)) {
    return [];
  }
  const kgPerHa = rowsKgPerHa * rowShare;
  const restHa =
    plans[0].toCoverHa -
    (coveredHa ?? sum(levels.map(tank => tank.usedKg)) / kgPerHa);
  const roundHa = (ROUND_M * (plan.widthM ?? USUAL_WIDTH_M)) / 10_000;
  const loaded = sum(levels.map(tank => tank.heldKg! + tank.usedKg)) > BARE_KG;
  const supply = (own: number[], share: number, index: number): Supply => {
    const heldKg = sum(own.map(tank => Math.max(0, tanks[tank].heldKg!)));
    const rangeHa = heldKg / (share * kgPerHa);
    const neededHa = restHa > 0 ? Math.min(roundHa, restHa) : roundHa;
    const needKg = restHa > 0 ? restHa * share * kgPerHa : null;
    return {
      tankIndexes: own,
      rangeHa,
      needKg,
      toLoadKg: needKg && Math.max(0, needKg - heldKg),
      low: loaded && rangeHa < neededHa * (before[index]?.low ? CLEARED_AT : 1),
    };
  };
  return plans.length > 1 && plans[0].rowShare < 1
    ? flowShares(plans, estimate?.firstShare).map((share, index) =>
        supply([tankIndexes[index]], share, index),
      )
    : [supply(tankIndexes, 1, 0)];
}

export const shortest = (supplies: Supply[]): Supply | null =>
  supplies.reduce<Supply | null>(
    (first, each) => (first && first.rangeHa <= each.rangeHa ? first : each),
    null,
  );

/** Whether it is worth naming: another will go clearly further. */
export const standsOut = (first: Supply, supplies: Supply[]): boolean =>
  supplies.some(each => each.rangeHa > 1.15 * first.rangeHa);
