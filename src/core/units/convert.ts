import type {Product, Settings} from '../records/types';

export const LB_PER_KG = 2.20462;
export const AC_PER_HA = 1 / 0.40468564224;
const FT_PER_M = 1 / 0.3048;

/** The user's choice of units. The settings record is one. */
export type Units = Pick<Settings, 'weightUnit' | 'areaUnit'>;
export type Bushelled =
  | (Pick<Product, 'bushelWeightKg'> & Partial<Pick<Product, 'kind'>>)
  | null
  | undefined;

/** A unit to show or type in. Records hold the base units: kg, ha, m and kg/ha. */
export interface Unit {
  measures: 'weight' | 'area' | 'length' | 'rate' | 'seeds' | 'packs';
  symbol: string;
  perBase: number;
  /** Says why this is not the unit that the user chose. */
  note?: string;
}

export const KG: Unit = {measures: 'weight', symbol: 'kg', perBase: 1};
export const LB: Unit = {measures: 'weight', symbol: 'lb', perBase: LB_PER_KG};
export const HA: Unit = {measures: 'area', symbol: 'ha', perBase: 1};
export const AC: Unit = {measures: 'area', symbol: 'ac', perBase: AC_PER_HA};
export const M: Unit = {measures: 'length', symbol: 'm', perBase: 1};
export const FT: Unit = {measures: 'length', symbol: 'ft', perBase: FT_PER_M};

const forBushels = (unit: Unit): Unit => ({
  ...unit,
  note: `No bushel weight, so shown in ${unit.symbol}`,
});

export const toUnit = (base: number, unit: Unit): number => base * unit.perBase;
export const fromUnit = (amount: number, unit: Unit): number =>
  amount / unit.perBase;

/** Pounds or kilograms, for a weight of no one product. Bushel users get pounds with acres. */
export function plainWeightUnit({weightUnit, areaUnit}: Units): Unit {
  return weightUnit === 'lb' || (weightUnit === 'bu' && areaUnit === 'ac')
    ? LB
    : KG;
}

/** The unit for a weight of one product. Where its bushel weight is missing that is kg, but fertilizer has none to miss. */
export function productWeightUnit(units: Units, product: Bushelled): Unit {
  if (units.weightUnit !== 'bu' || !product) {
    return plainWeightUnit(units);
  }
  return product.bushelWeightKg
    ? {measures: 'weight', symbol: 'bu', perBase: 1 / product.bushelWeightKg}
    : forBushels(product.kind === 'fertilizer' ? plainWeightUnit(units) : KG);
}

/** The unit for a sum of weights. Bushels of different products do not add up. */
export function totalWeightUnit(
  units: Units,
  products: ((Pick<Product, 'id'> & Bushelled) | null)[],
): Unit {
  const [first] = products;
  if (products.length && products.every(each => each?.id === first?.id)) {
    return productWeightUnit(units, first);
  }
  const partsAreInKg = products.some(
    each => productWeightUnit(units, each).symbol === 'kg',
  );
  return partsAreInKg ? KG : plainWeightUnit(units);
}

export const areaUnitOf = ({areaUnit}: Units): Unit =>
  areaUnit === 'ac' ? AC : HA;

export const lengthUnitOf = ({areaUnit}: Units): Unit =>
  areaUnit === 'ac' ? FT : M;

export const perArea = (weight: Unit, area: Unit): Unit => ({
  measures: 'rate',
  symbol: `${weight.symbol}/${area.symbol}`,
  perBase: weight.perBase / area.perBase,
  note: weight.note,
});

/** Never kg/ac for a user of bushels, who would type pounds into it. */
export function rateUnitOf(units: Units, product: Bushelled): Unit {
  const weight = productWeightUnit(units, product);
  return perArea(
    weight.note ? forBushels(plainWeightUnit(units)) : weight,
    areaUnitOf(units),
  );
}

/** Seeds per weight or area. With `seedsPerKg`, it shows a rate in kg/ha as a population. */
export const seedsPer = (unit: Unit, seedsPerKg = 1): Unit => ({
  measures: 'seeds',
  symbol: `seeds/${unit.symbol}`,
  perBase: seedsPerKg / unit.perBase,
});
