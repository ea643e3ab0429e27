import type {
  Draft,
  EquipmentType,
  Field,
  InventoryLot,
  Product,
} from '../../src/core/records/types';
import {AC_PER_HA, LB_PER_KG} from '../../src/core/units';
import {ORIGIN} from '../rig/Gps';

const field = (
  id: string,
  name: string,
  acres: number,
  northDeg: number,
): Draft<Field> => ({
  id,
  name,
  areaHa: acres / AC_PER_HA,
  lat: ORIGIN.lat + northDeg,
  lon: ORIGIN.lon,
});

export const FIELDS = {
  home: field('sample-home', 'Home quarter', 160, 0),
  north: field('sample-north', 'North 40', 40, 0.012),
  river: field('sample-river', 'River flat', 28, -0.009),
  creek: field('sample-creek', 'Creek 20', 20, -0.02),
};

const product = (
  id: string,
  name: string,
  kind: Product['kind'],
  bushelWeightKg: number | null,
  targetLbPerAc: number,
): Draft<Product> => ({
  id,
  name,
  kind,
  bushelWeightKg,
  targetRateKgPerHa: (targetLbPerAc / LB_PER_KG) * AC_PER_HA,
});

/** Each target is what its machine meters at 100%, as a farmer would round it. */
export const PRODUCTS = {
  corn: product('sample-corn', 'Corn 111', 'seed', 25.4, 21.4),
  wheat: product('sample-wheat', 'Spring wheat', 'seed', 27.2, 98),
  starter: product('sample-starter', 'MAP 11-52-0', 'fertilizer', null, 62.5),
  urea: product('sample-urea', 'Urea 46-0-0', 'fertilizer', null, 178),
};

export type SampleLot = Pick<
  InventoryLot,
  'id' | 'source' | 'sourceName' | 'purchasedKg'
> & {product: Draft<Product>; seasonsAgo: number};

const lot = (
  of: keyof typeof PRODUCTS,
  sourceName: string,
  purchasedKg: number,
  seasonsAgo = 0,
): SampleLot => ({
  id: `sample-${of}-${purchasedKg}`,
  product: PRODUCTS[of],
  source: sourceName === 'Yard shed' ? 'yard' : 'vendor',
  sourceName,
  purchasedKg,
  seasonsAgo,
});

export const LOTS = {
  oldCorn: lot('corn', 'Yard shed', 1000, 1),
  oldUrea: lot('urea', 'Yard shed', 4000, 1),
  corn: lot('corn', 'Co-op', 6000),
  wheat: lot('wheat', 'Co-op', 8000),
  starter: lot('starter', 'Co-op', 5000),
  urea: lot('urea', 'Co-op', 20_000),
};

export interface Job {
  machine: EquipmentType;
  field: Draft<Field>;
  /** One for each tank. The job falls in their season. */
  lots: SampleLot[];
  meter: number;
  /** What is left stays in the tanks for the next field, instead of going back to its lot. */
  carryOver?: boolean;
}

const {north, river, creek} = FIELDS;
const {oldCorn, oldUrea, corn, wheat, starter, urea} = LOTS;

/** In the order worked, one a day. */
export const JOBS: Job[] = [
  {machine: 'spreader', field: north, lots: [oldUrea], meter: 1.02},
  {
    machine: 'planter',
    field: north,
    lots: [oldCorn, oldCorn],
    meter: 0.99,
    carryOver: true,
  },
  {machine: 'planter', field: river, lots: [oldCorn, oldCorn], meter: 1.03},
  {machine: 'drill', field: creek, lots: [wheat, starter], meter: 0.97},
  {machine: 'spreader', field: river, lots: [urea], meter: 1.15},
  {machine: 'planter', field: river, lots: [corn, corn], meter: 1.01},
];

/** Last season's corn. */
export const YIELDS = [
  {field: north, kgPerHa: 12_900},
  {field: river, kgPerHa: 11_300},
];
