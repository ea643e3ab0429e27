import type {RateEstimate} from '../rate/RateMeter';
import {plannedColumns, type Plan, type TankPlan} from './plan';

/** Down a half-mile field and back, with some in hand. */
const ROUND_M = 1800;
const USUAL_WIDTH_M = 12;
/** A warning stays until the range is this many times what raised it, so that bounce does not blink it. */
const CLEARED_AT = 1.5;
/** Until much more than this has gone out, bounce hides which of two halves drains faster. */
const EVEN_PRIOR_KG = 60;
/** A half that has run dry uses nothing, which must not make its last grams seem to go far. */
const MIN_FLOW_SHARE = 0.35;

export interface TankLevel {
  /** Null until the tank has a weight. */
  heldKg: number | null;
  usedKg: number;
}

export interface Progress {
  tanks: TankLevel[];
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
  /** What more the rest of the field needs: 0 with enough on board, null once the field's area is covered. */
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
  /** Until it runs out in any row. */
  rangeHa: number | null;
}

export interface Advice {
  products: ProductAdvice[];
  /** The supply that ends the run. */
  firstEmpty: Supply | null;
  /** Earlier sessions of the same job included. `doneHa` is null where no area is measured. */
  field: {doneHa: number | null; areaHa: number};
}

export const sum = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0);

/** Each half's part of the weight that is going out. Seeds are compared, as the halves may hold different lots. */
function flowShares(
  plans: TankPlan[],
  levels: TankLevel[],
  estimate: RateEstimate | null,
): number[] {
  const uneven = estimate?.uneven;
  const counted = plans.every(plan => plan.seed);
  const flows = plans.map((plan, index) => {
    if (uneven) {
      return index === uneven.fasterTank ? uneven.share : 1 - uneven.share;
    }
    const {usedKg} = levels[index];
    const kg = usedKg + EVEN_PRIOR_KG / 2;
    return counted
      ? (kg * plannedColumns(plan, usedKg).seedsPerKg!) / plan.seed!.seedsPerKg
      : kg;
  });
  return flows.map(flow => Math.max(MIN_FLOW_SHARE, flow / sum(flows)));
}

function suppliesOf(
  {tankIndexes, rowShare, targetKgPerHa, estimate}: ProductRate,
  plan: Plan,
  {tanks, coveredHa, delivery}: Progress,
  before: Supply[],
): Supply[] {
  const levels = tankIndexes.map(index => tanks[index]);
  const plans = tankIndexes.map(index => plan.tanks[index]);
  const rowsKgPerHa =
    estimate?.steadyKgPerHa ?? estimate?.band?.kgPerHa ?? targetKgPerHa;
  if (delivery || !rowsKgPerHa || levels.some(tank => tank.heldKg === null)) {
    return [];
  }
  const kgPerHa = rowsKgPerHa * rowShare;
  const restHa =
    plans[0].toCoverHa -
    (coveredHa ?? sum(levels.map(tank => tank.usedKg)) / kgPerHa);
  const roundHa = (ROUND_M * (plan.widthM ?? USUAL_WIDTH_M)) / 10_000;
  const supply = (own: number[], share: number, index: number): Supply => {
    const heldKg = sum(own.map(tank => Math.max(0, tanks[tank].heldKg!)));
    const rangeHa = heldKg / (share * kgPerHa);
    const neededHa = restHa > 0 ? Math.min(roundHa, restHa) : roundHa;
    return {
      tankIndexes: own,
      rangeHa,
      toLoadKg:
        restHa > 0 ? Math.max(0, restHa * share * kgPerHa - heldKg) : null,
      low: rangeHa < neededHa * (before[index]?.low ? CLEARED_AT : 1),
    };
  };
  return plans.length > 1 && plans[0].rowShare < 1
    ? flowShares(plans, levels, estimate).map((share, index) =>
        supply([tankIndexes[index]], share, index),
      )
    : [supply(tankIndexes, 1, 0)];
}

const shortest = (supplies: Supply[]): Supply | null =>
  supplies.reduce<Supply | null>(
    (first, each) => (first && first.rangeHa <= each.rangeHa ? first : each),
    null,
  );

/** How far the tanks will go, and what the field still needs. `before` is the advice that this replaces. */
export function advise(
  plan: Plan,
  rates: ProductRate[],
  progress: Progress,
  before: Advice | null,
): Advice {
  const {tanks, coveredHa} = progress;
  const products = rates.map((rate, index) => {
    const supplies = suppliesOf(
      rate,
      plan,
      progress,
      before?.products[index]?.supplies ?? [],
    );
    return {
      ...rate,
      usedKg: sum(rate.tankIndexes.map(tank => tanks[tank].usedKg)),
      supplies,
      rangeHa: shortest(supplies)?.rangeHa ?? null,
    };
  });
  const earlierHa = plan.fieldHa - plan.tanks[0].toCoverHa;
  return {
    products,
    firstEmpty: shortest(products.flatMap(product => product.supplies)),
    field: {
      doneHa: coveredHa === null ? null : earlierHa + coveredHa,
      areaHa: plan.fieldHa,
    },
  };
}
