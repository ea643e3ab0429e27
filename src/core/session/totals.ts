import type {Session, TankAssignment} from '../records/types';

/** Two weighings of an untouched tank differ by this much; a smaller shortfall is no fault. */
const NEGATIVE_TOLERANCE_KG = 1;

export type TankWeights = Pick<
  TankAssignment,
  | 'tankIndex'
  | 'productId'
  | 'startKg'
  | 'endKg'
  | 'unmeteredKg'
  | 'targetRateKgPerHa'
> & {
  /** The sum of the tank's fills, less its unloads. */
  addedKg: number;
};

type SessionArea = Pick<Session, 'measuredAreaHa' | 'typedAreaHa' | 'flags'>;

export interface TankTotal {
  appliedKg: number;
  /** The sum came out below zero, so it counts as 0 and the scale wants checking. */
  negative: boolean;
}

export interface AreaUsed {
  areaHa: number;
  basis: 'typed' | 'measured' | 'field';
}

export interface ProductTotal {
  productId: string;
  appliedKg: number;
  rateKgPerHa: number;
  targetRateKgPerHa: number | null;
}

export interface SessionTotals {
  tanks: TankTotal[];
  products: ProductTotal[];
  area: AreaUsed;
  negative: boolean;
}

/** Applied = start + fills − end. It is always worked out, never stored, so it cannot disagree with its parts. */
export function tankTotal({
  startKg,
  addedKg,
  endKg,
}: Pick<TankWeights, 'startKg' | 'addedKg' | 'endKg'>): TankTotal {
  const kg = startKg === null || endKg === null ? 0 : startKg + addedKg - endKg;
  return {appliedKg: Math.max(0, kg), negative: kg < -NEGATIVE_TOLERANCE_KG};
}

/** A partly measured area would overstate the rate, so the field's own area stands in for it. */
function areaUsed(
  {typedAreaHa, measuredAreaHa, flags}: SessionArea,
  fieldAreaHa: number,
): AreaUsed {
  if (typedAreaHa !== null) {
    return {areaHa: typedAreaHa, basis: 'typed'};
  }
  return measuredAreaHa === null || flags.includes('partialArea')
    ? {areaHa: fieldAreaHa, basis: 'field'}
    : {areaHa: measuredAreaHa, basis: 'measured'};
}

/** Tanks of one product are added up; different products never are. */
export function sessionTotals(
  session: SessionArea,
  weights: TankWeights[],
  fieldAreaHa: number,
): SessionTotals {
  const area = areaUsed(session, fieldAreaHa);
  const tanks = weights.map(tankTotal);
  const products: ProductTotal[] = [];
  weights.forEach(({productId, unmeteredKg, targetRateKgPerHa}, index) => {
    let product = products.find(other => other.productId === productId);
    if (!product) {
      product = {productId, appliedKg: 0, rateKgPerHa: 0, targetRateKgPerHa};
      products.push(product);
    }
    const {appliedKg} = tanks[index];
    // Area is measured only while applying, so what left at other times has no part in that rate.
    const offAreaKg = area.basis === 'measured' ? unmeteredKg : 0;
    product.appliedKg += appliedKg;
    product.rateKgPerHa += Math.max(0, appliedKg - offAreaKg) / area.areaHa;
  });
  return {tanks, products, area, negative: tanks.some(tank => tank.negative)};
}

/** A session's tanks, each with the sum of its own fills and unloads. */
export const withAddedKg = <Tank extends {tankIndex: number}>(
  tanks: Tank[],
  loads: {tankIndex: number; addedKg: number}[],
): (Tank & {addedKg: number})[] =>
  tanks.map(tank => ({
    ...tank,
    addedKg: loads.reduce(
      (sum, load) =>
        sum + (load.tankIndex === tank.tankIndex ? load.addedKg : 0),
      0,
    ),
  }));

/** How far a rate is from its target, in whole percent. */
export const percentOff = (kgPerHa: number, targetKgPerHa: number): number =>
  Math.round(100 * (kgPerHa / targetKgPerHa - 1));
