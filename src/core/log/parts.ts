import {sumOf} from '../collections';
import {lastOf} from './arithmetic';
import {timeOf} from './changes';
import {lastFieldSpans} from './ending';
import type {LogMs, Span} from './entries';
import type {Explanation} from './explain';
import type {Ground} from './Ground';
import {overlaps, type Explained} from './labels';
import {kgOf} from './offers';
import {endAtOf, type Course, type Taps} from './Taps';

/** A session's place in the log. */
export interface Bounds {
  course: Course;
  /** The session before it, and the end weights that it was saved with. */
  previous: {course: Course; endsKg: (number | null)[]} | null;
}

/** One tank's changes since the last session ended, sorted by this session's cuts. */
export interface Parts extends Bounds {
  tank: number;
  past: Explanation;
  taps: Taps;
  ground: Ground;
  fromAt: LogMs;
  endAt: LogMs;
  /** The spans that the operator has given to the last field. */
  givenBack: Span[];
  /** Before a tare, which makes the weight known anew. */
  forgotten: Explained[];
  /** Before the field was opened. */
  early: Explained[];
  inField: Explained[];
  /** After the end weight was taken. */
  late: Explained[];
}

export function partsOf(
  past: Explanation,
  tank: number,
  bounds: Bounds,
  taps: Taps,
  ground: Ground,
): Parts {
  const {course, previous} = bounds;
  const {start, startAt} = course;
  const endAt = endAtOf(course, tank);
  const lastEndAt = previous ? endAtOf(previous.course, tank) : -Infinity;
  const fromAt = start.carried ? startAt : lastEndAt;
  const since = past.changes.filter(change => timeOf(change) > fromAt);
  const within = since.filter(change => timeOf(change) <= endAt);
  const isEarly = (change: Explained): boolean =>
    change.place === 'silence'
      ? change.fromAt < startAt && !taps.applyingIn([startAt, change.toAt])
      : timeOf(change) <= startAt;

  // A tare that only followed a zero which had moved says nothing of what the tank holds.
  const mended = taps
    .all('verdict')
    .some(({verdict, at}) => verdict === 'zeroMoved' && at > fromAt);
  const tare = mended
    ? undefined
    : lastOf(within.filter(change => change.tared && isEarly(change)));
  const forgotten = within.filter(
    change => change.toAt <= (tare?.toAt ?? -Infinity),
  );
  const givenBack = previous ? lastFieldSpans(taps, previous.course) : [];
  const counted = within
    .slice(forgotten.length)
    .filter(
      change =>
        !givenBack.some(span => overlaps(change, span)) ||
        kgOf(change, 'unknown'),
    );
  const early = counted.filter(isEarly);
  const [inField, late] = [
    counted.slice(early.length),
    since.slice(within.length),
  ];
  return {
    course,
    previous,
    tank,
    past,
    taps,
    ground,
    fromAt,
    endAt,
    givenBack,
    forgotten,
    early,
    inField,
    late,
  };
}

export const productOf = (changes: Explained[]): number =>
  -sumOf(changes, change => kgOf(change, 'product'));

/** What fell in these changes, once that is beyond doubt. */
export function clearFallKg(changes: Explained[], leastKg: number): number {
  const kg = productOf(changes);
  const doubtKg = Math.max(
    0,
    ...changes.map(change => change.doubtKg + change.grainKg),
  );
  return kg > leastKg + doubtKg ? kg : 0;
}
