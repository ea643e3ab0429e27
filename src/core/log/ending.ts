import {sumOf} from '../collections';
import {lastOf} from './arithmetic';
import {timeOf, type Weight} from './changes';
import type {LogMs, Span} from './entries';
import type {Explanation} from './explain';
import {overlaps, type Explained, type Load} from './labels';
import {kgOf} from './offers';
import {endAtOf, type Course, type Taps} from './Taps';
import {VISIT_MS} from './visitors';

/** A tank's weight at the end of a session, and what went into that figure. */
export interface Ending {
  at: LogMs;
  kg: number;
  /** The last weight before the cut. */
  weight: Weight;
  /** Somebody who was on the frame then. */
  visitorKg: number;
  /** These two are left out of `kg` though the scale still bears them: a rise that was no fill, and leftovers yet to come out. */
  declinedKg: number;
  toUnloadKg: number;
}

export function weightAt(
  {weights, changes}: Explanation,
  at: LogMs,
): Weight | undefined {
  const after = changes.findIndex(change => timeOf(change) > at);
  return after < 0 ? lastOf(weights) : weights[after];
}

export const visitorKgAt = ({changes}: Explanation, at: LogMs): number =>
  sumOf(changes, change =>
    timeOf(change) <= at ? kgOf(change, 'visitor') : 0,
  );

/** A load is the session's if the weight changed before its end, or if it was recorded before Save. */
export const endsWith = (load: Load, course: Course, tank: number): boolean =>
  load.at <= endAtOf(course, tank) || load.said.at <= course.closeAt;

/** A confirmed fill that is no longer there, or a typed one that a working scale never saw. */
export const isVoid = ({saidKg, seenKg, pendingKg, said}: Load): boolean =>
  saidKg > 0 &&
  !said.inStartWeight &&
  !pendingKg &&
  seenKg < Math.min(5, saidKg / 2);

/** The time after a session's end in which, the operator said, the product still went on its field. */
export function lastFieldSpans(taps: Taps, {closeAt}: Course): Span[] {
  const nextEndAt =
    taps.all('close').find(({at}) => at > closeAt)?.at ?? Infinity;
  const times = taps
    .all('verdict')
    .filter(
      ({verdict, at}) =>
        verdict === 'lastField' && at > closeAt && at <= nextEndAt,
    )
    .flatMap(({span}) => span);
  return times.length ? [[Math.min(...times), Math.max(...times)]] : [];
}

/** What of a change after a session's end is still that session's. */
export function trailingKg(
  change: Explained,
  course: Course,
  tank: number,
  worked: Span[],
): number {
  return sumOf(change.shares, ({label, kg, load}) => {
    const own = load
      ? endsWith(load, course, tank)
      : label === 'zero'
        ? change.toAt <= course.closeAt + 2000
        : label === 'product' && worked.some(span => overlaps(change, span));
    return own ? kg : 0;
  });
}

/** For a session that is still open, this is what it would end with now. */
export function endingOf(
  past: Explanation,
  course: Course,
  tank: number,
  taps: Taps,
): Ending | null {
  const at = endAtOf(course, tank);
  const weight = weightAt(past, at);
  if (!weight) {
    return null;
  }
  const before = past.changes.filter(change => timeOf(change) <= at);
  const after = past.changes.slice(before.length);
  const worked = lastFieldSpans(taps, course);
  const loads = past.loads.filter(
    load => load.said.at >= course.startAt && endsWith(load, course, tank),
  );
  const last = lastOf(before);
  const declinedKg = sumOf(before, change =>
    change.stopAt === last?.stopAt &&
    last.toAt - change.toAt < VISIT_MS &&
    change.place !== 'way' &&
    !taps.between([change.toAt, at], 'apply')
      ? Math.max(0, kgOf(change, 'declined'))
      : 0,
  );
  // An unload that the scale has not seen by the next Apply came out earlier.
  const toUnloadKg = sumOf(loads, ({pendingKg, said}) =>
    pendingKg < 0 && !taps.between([said.at, at], 'apply') ? -pendingKg : 0,
  );
  const visitorKg = visitorKgAt(past, at);
  const typed = course.ends[tank]?.netKg;
  const toFillKg = sumOf(loads, ({pendingKg, said}) =>
    typed === undefined || said.at > at ? Math.max(0, pendingKg) : 0,
  );
  const heldKg = typed ?? weight.netKg - visitorKg - declinedKg;
  const laterKg = sumOf(after, change =>
    trailingKg(change, course, tank, worked),
  );
  return {
    at,
    kg: heldKg + laterKg + toFillKg - toUnloadKg,
    weight,
    visitorKg,
    declinedKg: typed === undefined ? declinedKg : 0,
    toUnloadKg,
  };
}
