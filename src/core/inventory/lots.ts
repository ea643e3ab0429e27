import type {InventoryLot} from '../records/types';

export interface LotBalance {
  lot: InventoryLot;
  /** Fills less unloads. */
  loadedKg: number;
  /** Never below zero: what was loaded beyond the purchase is `overdrawnKg`. */
  remainingKg: number;
  overdrawnKg: number;
}

const LOW_STOCK_SHARE = 0.1;
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

/** Sums of converted pounds leave dust that would show an emptied lot as overdrawn. */
const toWholeGrams = (kg: number): number => Math.round(kg * 1000) / 1000;

export function balanceOf(lot: InventoryLot, loadedKg: number): LotBalance {
  const leftKg = toWholeGrams(lot.purchasedKg - loadedKg);
  return {
    lot,
    loadedKg,
    remainingKg: Math.max(0, leftKg),
    overdrawnKg: Math.max(0, -leftKg),
  };
}

export const isLow = ({lot, remainingKg}: LotBalance): boolean =>
  remainingKg < toWholeGrams(lot.purchasedKg * LOW_STOCK_SHARE);

export const lotSource = ({source, sourceName}: InventoryLot): string =>
  sourceName || (source === 'yard' ? 'Yard' : 'Vendor');

/** "Co-op, 12 March" */
export function lotTitle(lot: InventoryLot): string {
  const day = new Date(lot.purchasedAt);
  return `${lotSource(lot)}, ${day.getDate()} ${MONTHS[day.getMonth()]}`;
}

/** "3,800 lb left", or "0 left, 140 kg overdrawn". */
export function describeBalance(
  {remainingKg, overdrawnKg}: LotBalance,
  showWeight: (kg: number) => string,
): string {
  return overdrawnKg > 0
    ? `0 left, ${showWeight(overdrawnKg)} overdrawn`
    : `${showWeight(remainingKg)} left`;
}
