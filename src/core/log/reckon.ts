import {accountOf, type TankAccount} from './account';
import {lastOf} from './arithmetic';
import {timeOf, type History} from './changes';
import type {Edges} from './Edges';
import {endingOf, lastFieldSpans, type Ending} from './ending';
import type {LogMs, Said} from './entries';
import {explain, likeliestHistories, type Explanation} from './explain';
import {Ground} from './Ground';
import {MIN_BAG_KG} from './labels';
import {partsOf, type Bounds} from './parts';
import {findMove} from './places';
import {endAtOf, Taps, type Course} from './Taps';
import type {Timeline} from './Timeline';

/** The session to account for. */
export interface Subject {
  courseIn(taps: Taps): Course;
  tankCount: number;
  delivery: boolean;
  previous: {
    sessionId: string;
    endsKg: (number | null)[];
    /** Its end weights are no longer the log's to change. */
    fixed: boolean;
  } | null;
}

/** All that the log says of one session. */
export interface Books extends Bounds {
  taps: Taps;
  ground: Ground;
  pasts: Explanation[];
  tanks: TankAccount[];
  /** The end weights that the session before has in hindsight. */
  previousEndings: (Ending | null)[];
}

const CUTS: Said['kind'][] = [
  'start',
  'apply',
  'pause',
  'finish',
  'end',
  'close',
];

/** The moments at which a tank's weight is wanted. One is on the road between fields that were both worked with none open. */
function cutsOf(
  taps: Taps,
  ground: Ground,
  {course, previous}: Bounds,
): LogMs[] {
  const tapped = taps.said.flatMap(said =>
    CUTS.includes(said.kind)
      ? (said.kind === 'start' && said.span?.[0]) || said.at
      : [],
  );
  const last = previous?.course;
  const moved =
    last && ground.workedM(last.closeAt, course.startAt)
      ? findMove(ground, [last.startAt, course.startAt], last.closeAt, null)
      : null;
  const answered = last ? lastFieldSpans(taps, last).flat() : [];
  return [
    ...new Set([...tapped, ...answered, course.closeAt, moved?.at ?? Infinity]),
  ].sort((a, b) => a - b);
}

/** Where the last session was given another end weight than the scale's, the difference lies just after its end. */
function withStep({weights, changes}: History, at: LogMs, kg: number): History {
  const index = changes.filter(change => timeOf(change) <= at).length;
  const step = {
    place: 'silence' as const,
    fromAt: at,
    toAt: at + 1,
    kg,
    doubtKg: 0,
    grainKg: 0,
    stopAt:
      changes[index - 1]?.place === 'stop' ? changes[index - 1].stopAt : at,
    suddenKg: 0,
    heldS: 0,
    restarted: false,
    zeroed: false,
  };
  const stated = {...weights[index], netKg: weights[index].netKg - kg};
  return {
    weights: [...weights.slice(0, index), stated, ...weights.slice(index)],
    changes: [...changes.slice(0, index), step, ...changes.slice(index)],
  };
}

/** Explains each tank's changes, and adds them up. It reads the log and changes nothing. */
export function reckon(
  timeline: Timeline,
  edges: Edges,
  subject: Subject,
): Books {
  const {delivery, tankCount} = subject;
  const taps = new Taps(timeline.said);
  const ground = new Ground(timeline);
  const course = subject.courseIn(taps);
  // Another phone may have had a session in between, which this one's records know nothing of.
  const latest = lastOf(
    taps.all('start').filter(start => start.at < course.start.at),
  );
  const saved = subject.previous && taps.endOf(subject.previous.sessionId);
  const between =
    latest &&
    latest.sessionId !== subject.previous?.sessionId &&
    latest.at >= (saved?.closeAt ?? -Infinity);
  const before = between ? taps.courseOf(latest.sessionId) : saved;
  const previous = before
    ? {
        course: {...before, closeAt: Math.min(before.closeAt, course.startAt)},
        endsKg: between ? [] : subject.previous!.endsKg,
      }
    : null;
  const cuts = cutsOf(taps, ground, {course, previous});
  edges.renew(ground);
  const context = {taps, ground, delivery};
  const previousEndings: Books['previousEndings'] = [];
  const pasts = likeliestHistories(
    timeline,
    {...context, edges, cuts},
    tankCount,
  ).map(({history, past}, tank) => {
    const savedKg = previous?.endsKg[tank] ?? null;
    const ending = previous && endingOf(past, previous.course, tank, taps);
    previousEndings[tank] = between ? null : ending;
    if (previous && between) {
      previous.endsKg[tank] = ending?.kg ?? null;
    }
    // A start weight that was given leaves no difference from the last end to explain.
    const restated = taps
      .all('startWeight')
      .some(
        said =>
          said.tank === tank &&
          said.at >= course.start.at &&
          said.at <= course.closeAt,
      );
    if (!previous || savedKg === null || restated) {
      return past;
    }
    const typed = previous.course.ends[tank]?.netKg !== undefined;
    const ends = previous.course.ends.map(
      end => end && {...end, netKg: undefined},
    );
    const weighed = endingOf(past, {...previous.course, ends}, tank, taps);
    const stepKg =
      weighed && (typed || subject.previous!.fixed) ? weighed.kg - savedKg : 0;
    return Math.abs(stepKg) > MIN_BAG_KG
      ? explain(
          withStep(history, endAtOf(previous.course, tank), stepKg),
          tank,
          context,
        )
      : past;
  });
  const bounds = {course, previous};
  const tanks = pasts.map((past, tank) =>
    accountOf(partsOf(past, tank, bounds, taps, ground)),
  );
  return {...bounds, taps, ground, pasts, tanks, previousEndings};
}
