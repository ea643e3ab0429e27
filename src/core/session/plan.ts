import {TABLES} from '../records/tables';
import type {Equipment, ProductKind, TankAssignment} from '../records/types';
import type {SessionRecords} from './records';
import {meanSeedsPerKg, type SeedMix} from './seedMix';

/** What a tank is meant to do. Its amounts never depend on this. */
export interface TankPlan {
  productId: string;
  /** The part of the rows that it feeds: 1, or 0.5. */
  rowShare: number;
  /** Over its own rows, and for what is in it now. */
  targetKgPerHa: number | null;
  /** Where set, the weight's target follows the seed count. */
  targetSeedsPerHa: number | null;
  seed: SeedMix | null;
  /** Its weight for the average lot. With no better target it sizes a fill, but is too rough for the band. */
  roughKgPerHa?: number | null;
  /** What earlier sessions have left of the field. */
  toCoverHa: number;
}

export interface Plan {
  widthM: number | null;
  fieldHa: number;
  tanks: TankPlan[];
}

/** It serves until the machine's, the field's and the products' records have been read. */
export const storedPlan = (
  {tanks}: SessionRecords,
  widthM: number | null,
): Plan => ({
  widthM,
  fieldHa: 0,
  tanks: tanks.map(({productId, rowShare, targetRateKgPerHa}) => ({
    productId,
    rowShare: rowShare ?? 1,
    targetKgPerHa: targetRateKgPerHa,
    targetSeedsPerHa: null,
    seed: null,
    toCoverHa: 0,
  })),
});

/** Until its owner says otherwise, a planter's tanks feed half the rows each. */
export const feedOf = ({
  type,
  feed,
}: Pick<Equipment, 'type' | 'feed'>): NonNullable<Equipment['feed']> =>
  feed ?? (type === 'planter' ? 'halves' : 'everyRow');

/** Seed in one tank and fertilizer in the other both go to every row, whatever the machine. */
export const rowShareOf = (
  equipment: Pick<Equipment, 'type' | 'feed'>,
  kinds: (ProductKind | undefined)[],
): number =>
  kinds.length === 2 &&
  kinds[0] === kinds[1] &&
  equipment.type !== 'tender' &&
  feedOf(equipment) === 'halves'
    ? 0.5
    : 1;

/** What a tank's record keeps of its plan, once `appliedKg` has gone out. */
export function plannedColumns(
  {rowShare, targetKgPerHa, targetSeedsPerHa, seed}: TankPlan,
  appliedKg: number,
): Pick<
  TankAssignment,
  'rowShare' | 'targetRateKgPerHa' | 'seedsPerKg' | 'endSeedsPerKg'
> {
  const {min, max} = TABLES.tankAssignments.targetRateKgPerHa;
  const seedsPerKg = seed && meanSeedsPerKg(seed, appliedKg);
  return {
    rowShare,
    targetRateKgPerHa:
      targetSeedsPerHa && seedsPerKg
        ? Math.max(min, Math.min(max, targetSeedsPerHa / seedsPerKg))
        : targetKgPerHa,
    seedsPerKg,
    endSeedsPerKg: seed?.seedsPerKg ?? null,
  };
}
