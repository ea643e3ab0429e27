import {sumOf} from '../collections';
import {scalesDifferKg} from '../inventory/layers';
import {OVERDRAW_TOLERANCE_KG, type LotBalance} from '../inventory/lots';
import type {LotMove} from '../inventory/trace';
import type {LoadEvent} from '../records/types';

export type Load = Pick<LoadEvent, 'lotId' | 'addedKg' | 'viaTender'>;

/** So much out of a lot's stock; below zero, back into it. */
export type Draw = LotBalance & {kg: number};

const kgFrom = (loads: Load[], source: Omit<Load, 'addedKg'>): number =>
  sumOf(loads, ({lotId, viaTender, addedKg}) =>
    lotId === source.lotId && viaTender === source.viaTender ? addedKg : 0,
  );

/** What loads do to stock. `replaced` are those in the balances that they take the place of. */
export const drawsOn = (
  balances: LotBalance[],
  loads: Load[],
  replaced: Load[] = [],
): Draw[] =>
  balances.flatMap(balance => {
    const stock = {lotId: balance.lot.id, viaTender: false};
    const kg = kgFrom(loads, stock) - kgFrom(replaced, stock);
    return kg === 0 ? [] : {...balance, kg};
  });

/** What would be taken beyond what a lot has left, or go back without having come out. */
export const overdrawsOf = (draws: Draw[], returnableKg?: number): Draw[] =>
  draws.flatMap(draw => {
    const {kg, remainingKg, loadedKg} = draw;
    if (kg - remainingKg > OVERDRAW_TOLERANCE_KG) {
      return {...draw, kg: kg - remainingKg};
    }
    const foreignKg = -kg - Math.max(0, returnableKg ?? loadedKg);
    return foreignKg > scalesDifferKg(-kg) ? {...draw, kg: -foreignKg} : [];
  });

/** A tank's loads as the lot trace counts them. Empty where it agrees with those `recorded`, as near as two scales do. */
export function overruling(recorded: Load[], moves: LotMove[]): Load[] {
  const traced = moves
    .flatMap(({lotId, drawnKg, handedKg}) => [
      {lotId, viaTender: false, addedKg: drawnKg},
      {lotId, viaTender: true, addedKg: handedKg},
    ])
    .filter(({addedKg}) => Math.abs(addedKg) > OVERDRAW_TOLERANCE_KG);
  const differs = (load: Load): boolean => {
    const kg = Math.abs(load.addedKg);
    const offKg = Math.abs(kgFrom(recorded, load) - kgFrom(traced, load));
    return !!load.lotId && offKg > Math.min(scalesDifferKg(kg), kg / 2);
  };
  return [...recorded, ...traced].some(differs) ? traced : [];
}
