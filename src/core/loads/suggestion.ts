import type {LotBalance} from '../inventory/lots';
import type {EpochMs, LoadEvent} from '../records/types';
import type {SessionView} from '../session/view';
import {MIN_FILL_KG} from '../weighing/StopWatcher';

const SAME_STOP_MS = 15 * 60_000;
const SAME_DAY_MS = 12 * 3_600_000;
/** After this, what a tender has not handed on has most likely gone into a machine with no app. */
const TENDER_HOLDS_MS = 14 * 86_400_000;
/** Two scales weigh the same seed this differently. */
const SCALES_DIFFER_SHARE = 0.01;

/** What tenders have drawn from a lot, and what other machines have taken from them. */
export interface Tendered {
  drawnKg: number;
  handedOnKg: number;
  drawnAt: EpochMs | null;
}

export interface LotOption extends LotBalance {
  onTenderKg: number;
}

export interface TankHistory {
  /** The product that is being moved. */
  productId: string;
  /** The lot that the tank holds. */
  lotId: string | null;
  /** The machine's latest fill of that product, into either tank. */
  lastFill: (Pick<LoadEvent, 'lotId' | 'viaTender'> & {ageMs: number}) | null;
}

export function onTenderKg(
  {drawnKg, handedOnKg, drawnAt}: Tendered,
  now: EpochMs,
): number {
  const kg = drawnKg - handedOnKg;
  const recent = drawnAt !== null && now - drawnAt < TENDER_HOLDS_MS;
  return recent && kg > Math.max(MIN_FILL_KG, SCALES_DIFFER_SHARE * drawnKg)
    ? kg
    : 0;
}

/** The tender's phone may be out of signal, so the day's last fill tells too. */
export function likelyViaTender(
  option: LotOption | undefined,
  {lastFill}: TankHistory,
): boolean {
  if (lastFill && lastFill.ageMs < SAME_STOP_MS) {
    return lastFill.viaTender;
  }
  return (
    !!option?.onTenderKg ||
    (!!lastFill?.viaTender &&
      lastFill.ageMs < SAME_DAY_MS &&
      lastFill.lotId === option?.lot.id)
  );
}

/** The lots that could be meant, likeliest first. Ties keep their order, the oldest purchase first. */
export function likelyLots(
  options: LotOption[],
  tank: TankHistory,
  {unloading, kg}: {unloading: boolean; kg: number},
): LotOption[] {
  const evidence = (option: LotOption): boolean[] => {
    const {lot, remainingKg} = option;
    const held = lot.id === tank.lotId;
    const lastUsed = lot.id === tank.lastFill?.lotId;
    const tendered = likelyViaTender(option, tank);
    const supplied = remainingKg > 0 || option.onTenderKg > 0;
    return unloading
      ? [held, lastUsed, supplied && lot.productId === tank.productId, supplied]
      : [
          tendered && option.onTenderKg > 0 && held,
          tendered && option.onTenderKg > 0,
          tendered && lastUsed,
          supplied && held,
          supplied && lastUsed,
          supplied && remainingKg >= kg,
          supplied,
          held,
        ];
  };
  return options
    .map((option, age) => ({option, age, rank: evidence(option).indexOf(true)}))
    .filter(({rank}) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || a.age - b.age)
    .map(({option}) => option);
}

/** The product before this one, for as long as it is what an unload would take out. */
export function leftoverProductId(
  {session, tanks}: SessionView,
  tankIndex: number,
): string | null {
  const {assignment, previousProductId} = tanks[tankIndex];
  return session.state === 'loading' &&
    previousProductId !== assignment.productId
    ? previousProductId
    : null;
}
