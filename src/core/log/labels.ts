import type {Change} from './changes';
import type {LoadPart, LogMs, SaidOf, Span} from './entries';

/** A smaller rise raises no prompt. */
export const MIN_FILL_KG = 20;
/** A smaller one is not told from a hand on the rim. */
export const MIN_BAG_KG = 5;

/** 'visitor' came and went. 'declined' stayed, and was said to be no product. */
export type Label =
  | 'product'
  | 'fill'
  | 'unload'
  | 'visitor'
  | 'declined'
  | 'drift'
  | 'zero'
  | 'unknown';

/** A fill or an unload that the operator recorded, and what the log holds of it. */
export interface Load {
  said: SaidOf<'load'>;
  /** Those that were not taken back. */
  parts: LoadPart[];
  /** When the weight changed, or failing that when it was said. */
  at: LogMs;
  /** Signed, as the parts are. */
  saidKg: number;
  seenKg: number;
  /** What has yet to go in or come out. */
  pendingKg: number;
  /** It was never heard, or could not have been, so only the operator knows its amount. */
  unheard: boolean;
}

export interface Share {
  label: Label;
  kg: number;
  load?: Load;
}

/** A change, shared out among labels. The shares and `leftKg` always add up to it. */
export interface Explained extends Change {
  shares: Share[];
  leftKg: number;
  /** Set where the likeliest cause is neither product nor a fill, which the operator must confirm. */
  suspect?: 'zeroMoved' | 'applied' | 'notAFill';
}

export function give(
  change: Explained,
  label: Label,
  kg = change.leftKg,
  load?: Load,
): void {
  if (kg) {
    change.shares.push({label, kg, load});
    change.leftKg -= kg;
  }
}

/** Labels up to `mostKg` of these changes in turn, of those that go its way, and returns how much. */
export function take(
  changes: Explained[],
  label: Label,
  mostKg: number,
  load?: Load,
): number {
  const sign = Math.sign(mostKg);
  let takenKg = 0;
  for (const change of changes) {
    const kg =
      sign *
      Math.max(0, Math.min(sign * change.leftKg, sign * (mostKg - takenKg)));
    give(change, label, kg, load);
    takenKg += kg;
  }
  return takenKg;
}

/** A rise that neither noise nor slope could be. */
export const isRise = ({leftKg, doubtKg, place}: Explained): boolean =>
  leftKg > doubtKg + (place === 'way' ? MIN_FILL_KG : 0);

export const overlaps = ({fromAt, toAt}: Change, [from, to]: Span): boolean =>
  (fromAt < to && toAt > from) || (fromAt >= from && toAt <= to);
