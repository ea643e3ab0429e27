import type {InventoryLot, LotSource, Product} from '../records/types';
import {formatDate, MONTHS} from '../units';

export interface LotBalance {
  lot: InventoryLot;
  /** Fills less unloads. */
  loadedKg: number;
  /** Never below zero: what was loaded beyond the purchase is `overdrawnKg`. */
  remainingKg: number;
  overdrawnKg: number;
}

const LOW_STOCK_SHARE = 0.1;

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

export const SOURCE_NAMES: Record<LotSource, string> = {
  yard: 'Yard',
  vendor: 'Vendor',
};

export const lotSource = ({source, sourceName}: InventoryLot): string =>
  sourceName || SOURCE_NAMES[source];

/** "Vendor · 12 Mar 2027" */
export const describePurchase = ({source, purchasedAt}: InventoryLot): string =>
  `${SOURCE_NAMES[source]} · ${formatDate(purchasedAt)}`;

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

export interface ProductStock {
  product: Product;
  remainingKg: number;
  /** Those with something left come first, and the newest first among them. */
  lots: LotBalance[];
}

/** The products that have lots, in the order given. `balances` come oldest first. */
export function stockByProduct(
  products: Product[],
  balances: LotBalance[],
): ProductStock[] {
  const newestFirst = [...balances].reverse();
  return products
    .map(product => {
      const lots = newestFirst.filter(({lot}) => lot.productId === product.id);
      return {
        product,
        remainingKg: lots.reduce((sum, lot) => sum + lot.remainingKg, 0),
        lots: [
          ...lots.filter(lot => lot.remainingKg > 0),
          ...lots.filter(lot => lot.remainingKg === 0),
        ],
      };
    })
    .filter(stock => stock.lots.length > 0);
}
