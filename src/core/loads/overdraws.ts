import type {LotBalance} from '../inventory/lots';
import type {InventoryLot, LoadEvent} from '../records/types';

/** Under this, an overdraw is the scale's own error. */
const TOLERANCE_KG = 0.5;

type Draw = Pick<LoadEvent, 'lotId' | 'addedKg' | 'viaTender'>;

export interface Overdraw {
  lot: InventoryLot;
  /** What would be taken beyond what is left. */
  kg: number;
}

const drawnKg = (draws: Draw[], lotId: string): number =>
  draws.reduce(
    (sum, draw) =>
      sum + (draw.lotId === lotId && !draw.viaTender ? draw.addedKg : 0),
    0,
  );

/** The lots that have too little for these loads. `replaced` are loads in the balances that these take the place of. */
export const overdrawsOf = (
  balances: LotBalance[],
  loads: Draw[],
  replaced: Draw[] = [],
): Overdraw[] =>
  balances
    .map(({lot, remainingKg}) => ({
      lot,
      kg: drawnKg(loads, lot.id) - drawnKg(replaced, lot.id) - remainingKg,
    }))
    .filter(({kg}) => kg > TOLERANCE_KG);
