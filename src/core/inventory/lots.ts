import {format} from 'date-fns/format';
import type {EpochMs, InventoryLot} from '../records/types';
import {formatDate} from '../units';
import {totalKg} from './layers';
import type {Holdings} from './trace';

export interface LotBalance {
  lot: InventoryLot;
  /** What has left stock, less what went back. */
  loadedKg: number;
  /** Never below zero: what was loaded beyond the purchase is `overdrawnKg`. */
  remainingKg: number;
  overdrawnKg: number;
}

const LOW_STOCK_SHARE = 0.1;
const YEAR_MS = 366 * 86_400_000;

/** Under this, an overdraw is the scale's own error. */
export const OVERDRAW_TOLERANCE_KG = 0.5;

/** Sums of converted pounds leave dust. */
const toWholeGrams = (kg: number): number => Math.round(kg * 1000) / 1000;

export function balanceOf(lot: InventoryLot, loadedKg: number): LotBalance {
  const leftKg = toWholeGrams(lot.purchasedKg - loadedKg);
  return {
    lot,
    loadedKg,
    remainingKg: Math.max(0, leftKg),
    overdrawnKg: -leftKg > OVERDRAW_TOLERANCE_KG ? -leftKg : 0,
  };
}

export const isLow = ({lot, remainingKg}: LotBalance): boolean =>
  remainingKg < toWholeGrams(lot.purchasedKg * LOW_STOCK_SHARE);

/** The lots that have enough for a fill, then those that have any. Ties keep their order. */
export function lotsInStock<Lot extends LotBalance>(
  lots: Lot[],
  kg: number,
): Lot[] {
  const stocked = lots.filter(lot => lot.remainingKg > 0);
  return [
    ...new Set([...stocked.filter(lot => lot.remainingKg >= kg), ...stocked]),
  ];
}

const SOURCE_NAMES = {yard: 'Yard', vendor: 'Vendor'};

const lotSource = ({source, sourceName}: InventoryLot): string =>
  sourceName || SOURCE_NAMES[source];

/** "Vendor · 12 Mar 2027" */
export const describePurchase = ({source, purchasedAt}: InventoryLot): string =>
  `${SOURCE_NAMES[source]} · ${formatDate(purchasedAt)}`;

/** "Co-op, 12 March" */
export const lotOrigin = (lot: InventoryLot): string =>
  `${lotSource(lot)}, ${format(lot.purchasedAt, 'd MMMM')}`;

/** "Co-op", or "Co-op · B4471" */
export const lotName = (lot: InventoryLot, source = lotSource(lot)): string =>
  lot.lotNumber ? `${source} · ${lot.lotNumber}` : source;

/** "Co-op, 12 March · B4471" */
export const lotTitle = (lot: InventoryLot): string =>
  lotName(lot, lotOrigin(lot));

/** "3,800 lb left", or "0 left, 140 kg overdrawn". */
export function describeBalance(
  {remainingKg, overdrawnKg}: LotBalance,
  showWeight: (kg: number) => string,
): string {
  return overdrawnKg > 0
    ? `0 left, ${showWeight(overdrawnKg)} overdrawn`
    : `${showWeight(remainingKg)} left`;
}

/** Why a lot's purchase cannot be changed to this amount, or null if it can. */
export function purchaseObjection(
  {loadedKg}: LotBalance,
  purchasedKg: number,
  showWeight: (kg: number) => string,
): string | null {
  // Typing the loaded amount as it is shown, rounded, must do.
  return purchasedKg < loadedKg &&
    showWeight(purchasedKg) !== showWeight(loadedKg)
    ? `${showWeight(loadedKg)} has been loaded from this lot, so it cannot be less than that.`
    : null;
}

/** Seed is ordered up to a year before it is planted. */
export const dateObjection = (at: EpochMs, now: EpochMs): string | null =>
  at > now + YEAR_MS ? 'That is over a year from now. Check the year.' : null;

/** Where what has left a lot's stock is. Spilt is the rest: below zero when the lot was given back more than it gave. */
export type LotPlaces = Record<
  'onTendersKg' | 'inMachinesKg' | 'appliedKg' | 'spiltKg',
  number
>;

export function placesOf(
  {lot, loadedKg}: LotBalance,
  {tanks, parcels}: Holdings,
  appliedKg: number,
): LotPlaces {
  const onBoard = parcels.filter(parcel => parcel.goneAt === null);
  const onTendersKg = totalKg(onBoard, lot.id);
  const inMachinesKg = totalKg(Object.values(tanks).flat(), lot.id);
  const spiltKg = loadedKg - onTendersKg - inMachinesKg - appliedKg;
  return {onTendersKg, inMachinesKg, appliedKg, spiltKg: toWholeGrams(spiltKg)};
}
