import {sum} from '../collections';
import type {Session} from '../records/types';
import type {SessionRecords} from './records';

/** Two weighings of an untouched tank differ by this much: no application one way, and no fault the other. */
export const UNTOUCHED_KG = 1;

/** `addedKg` is the sum of the tank's fills, less its unloads. */
type TankWeights = SessionRecords['tanks'][number] & {addedKg: number};
type SessionArea = Pick<Session, 'measuredAreaHa' | 'typedAreaHa' | 'flags'>;

interface TankTotal {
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
  /** The ground under its own rows; 0 when none of it went out. */
  areaHa: number;
  /** NaN when none of it went out. */
  rateKgPerHa: number;
  targetRateKgPerHa: number | null;
  /** A rate times this is the population. */
  seedsPerKg: number | null;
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
  return {appliedKg: Math.max(0, kg), negative: kg < -UNTOUCHED_KG};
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

/** Null where only the field's area can stand for it. */
export const ownAreaHa = (session: SessionArea): number | null =>
  areaUsed(session, 0).areaHa || null;

function productTotal(own: TankWeights[], area: AreaUsed): ProductTotal {
  const tanksKg = own.map(tank => tankTotal(tank).appliedKg);
  const appliedKg = sum(tanksKg);
  const wentOut = tanksKg.some(kg => kg > UNTOUCHED_KG);
  const rowShare = Math.min(1, sum(own.map(tank => tank.rowShare ?? 1)));
  // Area is measured only while applying, so what left at other times has no part in that rate.
  const onAreaKg = own.map(({unmeteredKg}, index) =>
    Math.max(0, tanksKg[index] - (area.basis === 'measured' ? unmeteredKg : 0)),
  );
  const seeds = sum(
    own.map((tank, index) => tanksKg[index] * (tank.seedsPerKg ?? NaN)),
  );
  const targets = own.flatMap(tank => tank.targetRateKgPerHa ?? []);
  return {
    productId: own[0].productId,
    appliedKg,
    areaHa: wentOut ? rowShare * area.areaHa : 0,
    rateKgPerHa: wentOut ? sum(onAreaKg) / (rowShare * area.areaHa) : NaN,
    targetRateKgPerHa: sum(targets) / targets.length || null,
    seedsPerKg: seeds / appliedKg || null,
  };
}

/** Tanks of one product are added up; different products never are. */
export function sessionTotals(
  session: SessionArea,
  weights: TankWeights[],
  fieldAreaHa: number,
): SessionTotals {
  const area = areaUsed(session, fieldAreaHa);
  const tanks = weights.map(tankTotal);
  const products = [...new Set(weights.map(tank => tank.productId))].map(id =>
    productTotal(
      weights.filter(tank => tank.productId === id),
      area,
    ),
  );
  return {tanks, products, area, negative: tanks.some(tank => tank.negative)};
}

/** A session's tanks, each with the sum of its own fills and unloads. */
export const withAddedKg = <Tank extends {tankIndex: number}>(
  tanks: Tank[],
  loads: {tankIndex: number; addedKg: number; deleted?: boolean}[],
): (Tank & {addedKg: number})[] =>
  tanks.map(tank => ({
    ...tank,
    addedKg: sum(
      loads.map(load =>
        load.tankIndex === tank.tankIndex && !load.deleted ? load.addedKg : 0,
      ),
    ),
  }));

/** What went out of each of a session's tanks. */
export const appliedKgOf = ({
  tanks,
  loads,
}: Omit<SessionRecords, 'session'>): number[] =>
  withAddedKg(tanks, loads).map(tank => tankTotal(tank).appliedKg);

/** Each tank's start weight, with these of its loads. */
export const heldKgOf = (
  tanks: SessionRecords['tanks'],
  loads: SessionRecords['loads'],
): number[] =>
  withAddedKg(tanks, loads).map(tank => (tank.startKg ?? 0) + tank.addedKg);

/** How far a rate is from its target, in whole percent. */
export const percentOff = (kgPerHa: number, targetKgPerHa: number): number =>
  Math.round(100 * (kgPerHa / targetKgPerHa - 1));
