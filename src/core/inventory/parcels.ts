import {groupBy, sumOf} from '../collections';
import type {EpochMs, LoadEvent} from '../records/types';
import {DUST_KG, scalesDifferKg, takeFrom, totalKg, type Layer} from './layers';

/** After this, what is still on a tender's books has most likely gone into a machine with no app. */
export const TENDER_HOLDS_MS = 14 * 86_400_000;
/** Two phones' records of one hand-over can be this far apart. */
export const SAME_STOP_MS = 3_600_000;
/** A fill may be typed in at the end of the day. */
export const SAME_DAY_MS = 12 * 3_600_000;
/** Bounds the search for the fills that add up to a weight. */
const SEARCH_SIZE = 400_000;

/** Product on a tender, which a machine's fill may have come from. */
export interface Parcel extends Layer {
  productId: string;
  /** The tender's tank. Null for a machine's leftovers that no tender has weighed yet. */
  tank: string | null;
  /** When it was last known to be on board. */
  fromAt: EpochMs;
  /** When the tender was weighed without it. */
  goneAt: EpochMs | null;
}

/** A fill or an unload, as it is being traced. */
export interface Load extends LoadEvent {
  productId: string;
  /** For a fill that was found in the tank as a session began: when the tank was last weighed. */
  sinceAt?: EpochMs;
  /** What a fill has had from parcels, or an unload from its tank. */
  taken: Layer[];
  /** What is left of a fill for stock to supply. */
  restKg: number;
}

export const sourceGuessed = ({guessed}: LoadEvent): boolean =>
  guessed === 'source' || guessed === 'both';

export const lotGuessed = ({guessed}: LoadEvent): boolean =>
  guessed === 'lot' || guessed === 'both';

/** A fill left at "From stock" may be the tender's all the same, since that phone may have been out of signal. */
const mayTake = (fill: Load, parcel: Parcel): boolean =>
  parcel.productId === fill.productId &&
  (fill.viaTender ||
    (sourceGuessed(fill) &&
      fill.at - parcel.fromAt < TENDER_HOLDS_MS &&
      (lotGuessed(fill) || parcel.lotId === fill.lotId)));

/**
 * Moves what it can from the parcels into the fill, and gives that. Unless they are `weighed`, only parcels that make
 * up most of the fill overrule a guess, and a tender's sweepings never do.
 */
export function claim(fill: Load, parcels: Parcel[], weighed = true): Parcel[] {
  const usable = parcels.filter(parcel => mayTake(fill, parcel));
  const marginKg = scalesDifferKg(fill.addedKg);
  const leastKg = Math.min(weighed ? marginKg : Infinity, fill.restKg / 2);
  if (totalKg(usable) <= (fill.viaTender ? DUST_KG : leastKg)) {
    return [];
  }
  // A tender empties from the bottom, so a guessed lot tells only which tender it was.
  const named = usable.filter(parcel => parcel.lotId === fill.lotId);
  const first = lotGuessed(fill)
    ? usable.filter(parcel => parcel.tank === named[0]?.tank)
    : named;
  const taken = takeFrom([...first, ...usable], fill.restKg);
  fill.taken.push(...taken);
  fill.restKg -= totalKg(taken);
  if (fill.restKg <= marginKg) {
    fill.taken.push({lotId: null, kg: fill.restKg});
    fill.restKg = 0;
  }
  return taken;
}

/** Offers each fill the parcels that were on board at its time, give or take `slackMs`. Both come in order of time. */
function sweep(fills: Load[], parcels: Parcel[], slackMs = 0): void {
  let next = 0;
  let near: Parcel[] = [];
  for (const fill of fills.filter(each => each.restKg > 0)) {
    while (parcels[next]?.fromAt <= fill.at + slackMs) {
      near.push(parcels[next++]);
    }
    near = near.filter(
      ({kg, goneAt}) =>
        kg > DUST_KG && fill.at <= (goneAt ?? Infinity) + slackMs,
    );
    if (near.length > 0) {
      claim(fill, near, near[0].goneAt !== null);
    }
  }
}

/** The fills that come closest to `kg` together. Of two such sets it is the smaller, and less said to be the tender's. */
function closestTo(kg: number, fills: Load[]): Load[] {
  // Among dozens of fills many sets fit, so their sums need not be told apart finely.
  const stepKg = (kg * fills.length ** 2) / SEARCH_SIZE;
  const none = {kg: 0, cost: 0, fills: [] as Load[]};
  const bySum = new Map([[0, none]]);
  for (const fill of fills) {
    for (const set of [...bySum.values()].filter(each => each.kg < kg)) {
      const sumKg = set.kg + fill.addedKg;
      const cost = set.cost + (fill.viaTender ? 2 : 1);
      const step = Math.ceil(sumKg / stepKg);
      if (cost < (bySum.get(step)?.cost ?? Infinity)) {
        bySum.set(step, {kg: sumKg, cost, fills: [...set.fills, fill]});
      }
    }
  }
  const miss = (set: typeof none): number => Math.abs(set.kg - kg) + set.cost;
  const best = [...bySum.values()].reduce((a, b) =>
    miss(b) < miss(a) ? b : a,
  );
  return best.fills;
}

/** Where the fills between two weighings of a tender come to more than left it, the guesses that explain the excess. */
const doubtfulFills = (fills: Load[], gone: Parcel[]): Load[] =>
  [...groupBy(gone, parcel => parcel.goneAt!)].flatMap(([goneAt, run]) => {
    const during = fills.filter(({at}) => at >= run[0].fromAt && at <= goneAt);
    const excessKg = sumOf(during, fill => fill.addedKg) - totalKg(run);
    return closestTo(excessKg, during.filter(sourceGuessed));
  });

/** Shares one product's parcels out among machines' fills of it, the firmest evidence first. */
export function shareOut(allFills: Load[], parcels: Parcel[]): void {
  const fills = allFills
    .filter(fill => fill.viaTender || sourceGuessed(fill))
    .sort((a, b) => a.at - b.at);
  parcels.sort((a, b) => a.fromAt - b.fromAt);
  const gone = parcels.filter(parcel => parcel.goneAt !== null);
  const onBoard = parcels.filter(parcel => parcel.goneAt === null);
  const doubtful = new Set(doubtfulFills(fills, gone));
  const likely = fills.filter(fill => !doubtful.has(fill));
  const marked = fills.filter(fill => fill.viaTender);
  const said = fills.filter(fill => !sourceGuessed(fill));
  sweep(likely, gone);
  sweep(fills, gone, SAME_STOP_MS);
  for (const fill of fills.filter(each => each.sinceAt && each.restKg > 0)) {
    const unseen = gone.filter(
      ({fromAt, goneAt}) => fromAt <= fill.at && goneAt! > fill.sinceAt!,
    );
    claim(fill, unseen, false);
  }
  sweep(marked, onBoard);
  sweep(fills, onBoard);
  sweep(said, gone, SAME_DAY_MS);
}

/** What a fill at this time could come from: for a tender, machines' leftovers; for a machine, any tender. */
export const parcelsAt = (
  parcels: Parcel[],
  at: EpochMs,
  forTender: boolean,
): Parcel[] =>
  parcels.filter(
    ({tank, fromAt, goneAt}) =>
      (!forTender || tank === null) &&
      at - fromAt < TENDER_HOLDS_MS &&
      at <= (goneAt ?? Infinity) + SAME_STOP_MS,
  );
