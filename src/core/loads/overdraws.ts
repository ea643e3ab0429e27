import {sumOf} from '../collections';
import {scalesDifferKg} from '../inventory/layers';
import {OVERDRAW_TOLERANCE_KG, type LotBalance} from '../inventory/lots';
import type {InventoryLot, LoadEvent} from '../records/types';

type Draw = Pick<LoadEvent, 'lotId' | 'addedKg' | 'viaTender'>;

export interface Overdraw {
  lot: InventoryLot;
  /** What would be taken beyond what is left. Negative for what would go back without having come out. */
  kg: number;
}

/** What the loads take out of a lot's stock. */
export const drawnKg = (draws: Draw[], lotId: string): number =>
  sumOf(draws, draw =>
    draw.lotId === lotId && !draw.viaTender ? draw.addedKg : 0,
  );

/**
 * The lots that have too little for these loads, or gave too little for these unloads. `replaced` are loads in the
 * balances that these take the place of.
 */
export const overdrawsOf = (
  balances: (LotBalance & {returnableKg?: number})[],
  loads: Draw[],
  replaced: Draw[] = [],
): Overdraw[] =>
  balances.flatMap(({lot, remainingKg, loadedKg, returnableKg = loadedKg}) => {
    const kg = drawnKg(loads, lot.id) - drawnKg(replaced, lot.id);
    if (kg - remainingKg > OVERDRAW_TOLERANCE_KG) {
      return [{lot, kg: kg - remainingKg}];
    }
    const foreignKg = -kg - Math.max(0, returnableKg);
    return foreignKg > scalesDifferKg(-kg) ? [{lot, kg: -foreignKg}] : [];
  });
