import {sameFillKg} from './answers';
import {lastOf, rounded} from './arithmetic';
import {endsWith, isVoid} from './ending';
import type {LoadPart, LogMs} from './entries';
import {MIN_FILL_KG, type Explained, type Load} from './labels';
import {NOTED_KG, type Notes} from './Notes';
import {kgOf} from './offers';
import {productOf, type Parts} from './parts';
import {typedStartOf} from './starting';

export interface Fills {
  loads: (LoadPart & {at: LogMs})[];
  /** Typed fills that must have gone in before the start weight was taken. */
  inStartKg: number;
  /** Typed fills that a working scale has not seen go in. */
  unseenKg: number;
}

/** A fill confirmed as it was weighed follows hindsight. One whose amount was typed stands. */
export const followsScale = ({saidKg, said}: Load): boolean =>
  Math.abs(saidKg - (said.weighedKg ?? Infinity)) < 0.5;

export const reweighed = ({parts, saidKg, seenKg}: Load): LoadPart[] =>
  Math.abs(seenKg - saidKg) < 0.5
    ? parts
    : parts.map(part => ({
        ...part,
        addedKg: rounded((part.addedKg * seenKg) / saidKg, 1),
      }));

function noteHindsight(load: Load, changes: Explained[], notes: Notes): void {
  const {id} = lastOf(load.parts)!;
  const own = changes.filter(change =>
    change.shares.some(share => share.load === load),
  );
  const workedKg = productOf(own.filter(change => change.place === 'silence'));
  const movedKg = load.seenKg - load.saidKg;
  const visited = (change: Explained): boolean =>
    change.stopAt === own[0]?.stopAt &&
    change.toAt < load.said.at &&
    kgOf(change, 'visitor') > MIN_FILL_KG;
  if (workedKg > NOTED_KG) {
    notes.add(id, 'silence', workedKg);
  } else {
    notes.add(
      id,
      movedKg < -MIN_FILL_KG && changes.some(visited) ? 'visitor' : 'reweighed',
      movedKg,
    );
  }
}

/** How much of a typed fill, beyond what tickets and scales differ by, the scale did not see. */
function lackingKgOf({saidKg, seenKg, pendingKg, said}: Load): number {
  const kg = saidKg - seenKg - pendingKg;
  return saidKg > 0 &&
    !said.span &&
    (said.inStartWeight || !seenKg || kg > sameFillKg(saidKg))
    ? kg
    : 0;
}

/** The session's fills and unloads. A typed fill that the scale did not see never adds to the total. */
export function fillsOf(parts: Parts, startKg: number, notes: Notes): Fills {
  const {past, tank, course, previous} = parts;
  const own = past.loads.filter(
    load =>
      endsWith(load, course, tank) &&
      !(previous && endsWith(load, previous.course, tank)),
  );
  const startTypedAt = typedStartOf(parts)?.at ?? -Infinity;
  const fills: Fills = {loads: [], inStartKg: 0, unseenKg: 0};
  for (const load of own) {
    const {said, at, pendingKg, unheard} = load;
    const lackingKg = lackingKgOf(load);
    const repeats = own.some(
      other => other !== load && other.seenKg > MIN_FILL_KG,
    );
    if (
      isVoid(load) &&
      (!lackingKg || repeats || lackingKg > startKg + MIN_FILL_KG)
    ) {
      notes.add('applied', said.span ? 'gone' : 'unseen', load.saidKg);
      continue;
    }
    if (followsScale(load)) {
      noteHindsight(load, past.changes, notes);
    }
    fills.loads.push(
      ...(followsScale(load) ? reweighed(load) : load.parts).map(part => ({
        ...part,
        at,
      })),
    );
    fills.unseenKg += unheard ? 0 : Math.max(0, pendingKg);
    if (startTypedAt < said.at) {
      fills.inStartKg -= notes.add('start', 'typedFill', -lackingKg);
      fills.unseenKg += said.inStartWeight ? 0 : lackingKg;
    }
  }
  return fills;
}
