import type {Note} from '../records/types';
import {lastOf, rounded, sum} from './arithmetic';
import {timeOf} from './changes';
import {
  endingOf,
  endsWith,
  isVoid,
  lastFieldSpans,
  trailingKg,
  unseenKgOf,
  visitorKgAt,
  weightAt,
  type Ending,
} from './ending';
import type {LoadPart, LogMs} from './entries';
import type {Explanation} from './explain';
import type {Ground} from './Ground';
import {MIN_FILL_KG, overlaps, type Explained, type Load} from './labels';
import {kgOf, offersIn, spanOf, type Offer} from './offers';
import {endAtOf, type Course, type Taps} from './Taps';

/** Hindsight that moves a figure by less is not worth a word. */
const NOTED_KG = 2;
const MIN_FALL_KG = 8;
/** Less driving than this between fields is no evidence of work. */
const MIN_WORK_M = 50;
const HEARD_MS = 6000;

/** A session's place in the log. */
export interface Bounds {
  course: Course;
  /** The session before it, and the end weights that it was saved with. */
  previous: {course: Course; endsKg: (number | null)[]} | null;
}

export interface TankAccount {
  /** Null until the tank has been weighed or its weight typed. */
  startKg: number | null;
  ending: Ending | null;
  loads: (LoadPart & {at: LogMs})[];
  offers: Offer[];
  /** Rises too small for a prompt, which the summary lists as fills. */
  bags: Offer[];
  /** What has gone out, were every offer given its likeliest answer. */
  usedKg: number;
  /** Of that, what went on ground that was not measured. */
  unmeteredKg: number;
  /** Gone since applying last ended, or since the end weight was taken. */
  fallenKg: number;
  /** Typed fills that a working scale has not seen go in. */
  unseenKg: number;
  /** Where this session's ground begins: before its start, if work did. */
  workFromAt: LogMs;
  notes: Note[];
}

const productOf = (changes: Explained[]): number =>
  -sum(changes, change => kgOf(change, 'product'));

/** What fell in these changes, once that is beyond doubt. */
function clearFallKg(changes: Explained[], leastKg: number): number {
  const kg = productOf(changes);
  const doubtKg = Math.max(
    0,
    ...changes.map(change => change.doubtKg + change.grainKg),
  );
  return kg > leastKg + doubtKg ? kg : 0;
}

/** A fill confirmed as it was weighed follows hindsight. One whose amount was typed stands. */
function partsOf(load: Load, changes: Explained[], notes: Note[]): LoadPart[] {
  const {parts, saidKg, seenKg, said} = load;
  const movedKg = seenKg - saidKg;
  const own = changes.filter(change =>
    change.shares.some(share => share.load === load),
  );
  const weighed = Math.abs(saidKg - (said.weighedKg ?? Infinity)) < 0.5;
  const [last] = parts.slice(-1);
  const workedKg = weighed
    ? productOf(own.filter(change => change.place === 'silence'))
    : 0;
  const visited =
    own.length > 0 &&
    changes.some(
      change =>
        change.stopAt === own[0].stopAt &&
        change.toAt < said.at &&
        kgOf(change, 'visitor') > MIN_FILL_KG,
    );
  if (workedKg > NOTED_KG) {
    notes.push({on: last.id, cause: 'silence', kg: workedKg});
  } else if (weighed && Math.abs(movedKg) > NOTED_KG) {
    notes.push({
      on: last.id,
      cause: visited && movedKg < -MIN_FILL_KG ? 'visitor' : 'reweighed',
      kg: movedKg,
    });
  }
  return weighed && Math.abs(movedKg) >= 0.5
    ? parts.map(part => ({
        ...part,
        addedKg: rounded((part.addedKg * seenKg) / saidKg, 1),
      }))
    : parts;
}

/** Adds up one tank's labels between a session's cuts. */
export function accountOf(
  past: Explanation,
  tank: number,
  {course, previous}: Bounds,
  {taps, ground}: {taps: Taps; ground: Ground},
): TankAccount {
  const {start, startAt, closeAt} = course;
  const {carried} = start;
  const endAt = endAtOf(course, tank);
  const fromAt = carried
    ? startAt
    : previous
      ? endAtOf(previous.course, tank)
      : -Infinity;
  const notes: Note[] = [];
  const note = (on: string, cause: Note['cause'], kg: number): number => {
    if (Math.abs(kg) > NOTED_KG) {
      notes.push({on, cause, kg});
    }
    return kg;
  };

  const since = past.changes.filter(change => timeOf(change) > fromAt);
  const within = since.filter(change => timeOf(change) <= endAt);
  const isEarly = (change: Explained): boolean =>
    change.place === 'silence'
      ? change.fromAt < startAt && !taps.applyingIn([startAt, change.toAt])
      : timeOf(change) <= startAt;
  const given = previous ? lastFieldSpans(taps, previous.course) : [];
  const ownKg = (change: Explained): number =>
    change.kg -
    (previous ? trailingKg(change, previous.course, tank, given) : 0);

  // A tare makes the weight known anew, unless it only followed a zero that had moved.
  const mended = taps
    .all('verdict')
    .some(({verdict, at}) => verdict === 'zeroMoved' && at > fromAt);
  const taredAt = mended
    ? -Infinity
    : (lastOf(within.filter(change => change.tared && isEarly(change)))?.toAt ??
      -Infinity);
  const forgotten = within.filter(change => change.toAt <= taredAt);
  const counted = within
    .slice(forgotten.length)
    .filter(
      change =>
        !given.some(span => overlaps(change, span)) || kgOf(change, 'unknown'),
    );
  const early = counted.filter(isEarly);
  const inField = counted.slice(early.length);

  const rises = offersIn(
    [
      ...counted,
      ...since.slice(within.length).filter(change => change.toAt <= closeAt),
    ],
    tank,
    startAt,
  );
  const isSmall = (offer: Offer): boolean =>
    offer.kg > 0 && offer.kg <= MIN_FILL_KG && offer.kind !== 'jump';
  const isBag = (offer: Offer): boolean =>
    isSmall(offer) && offer.kind === 'rise' && offer.span[1] <= endAt;
  const offers = rises.filter(offer => !isSmall(offer));

  const workedEarly = ground.workedM(fromAt, startAt) > MIN_WORK_M;
  const earlyFalls = early.filter(
    change => kgOf(change, 'product') && !change.suspect,
  );
  const earlyKg =
    workedEarly && productOf(earlyFalls) > MIN_FALL_KG
      ? productOf(earlyFalls)
      : clearFallKg(earlyFalls, 3);
  const answered = taps
    .all('verdict')
    .some(
      ({verdict, span}) =>
        (verdict === 'applied' || verdict === 'lastField') &&
        earlyFalls.some(change => overlaps(change, span)),
    );
  if (earlyKg && !answered) {
    const span = spanOf(early);
    const unseen = early.some(change => change.place === 'silence');
    offers.unshift({
      id: -span[0],
      tankIndex: tank,
      span,
      kg: -earlyKg,
      kind: 'fall',
      likely: 'applied',
      unseen,
    });
  }
  note('applied', 'early', earlyKg);

  const own = past.loads.filter(
    load =>
      endsWith(load, course, tank) &&
      (previous ? !endsWith(load, previous.course, tank) : true),
  );
  const ending = endingOf(past, course, tank, taps);
  const before = previous && endingOf(past, previous.course, tank, taps);
  const typed = lastOf(
    taps
      .all('startWeight')
      .filter(
        said => said.tank === tank && said.at >= start.at && said.at <= closeAt,
      ),
  );
  const firstKg = previous?.endsKg[tank] ?? past.weights[0]?.netKg ?? null;
  const heard = (lastOf(past.weights)?.at ?? -Infinity) >= startAt - HEARD_MS;
  let startKg =
    carried?.startKg[tank] ?? (heard || start.carryOver ? firstKg : null);
  let unseenKg = sum(own, load =>
    load.unheard ? 0 : Math.max(0, load.pendingKg),
  );

  // What was neither product nor a load is made good in the start weight, so that the end is what the tank holds.
  const labelled = (label: string): number =>
    sum(counted, change =>
      change.toAt > (typed?.at ?? -Infinity) ? kgOf(change, label) : 0,
    );
  if (typed) {
    startKg = typed.netKg;
  } else if (startKg !== null) {
    const applied = taps.between([start.at, endAt], 'apply');
    startKg +=
      sum(forgotten, ownKg) +
      (before ? before.borneKg - (applied ? 0 : before.toUnloadKg) : 0) +
      sum(rises, offer =>
        isSmall(offer) && offer.kind === 'yard' ? offer.kg : 0,
      ) -
      (earlyKg
        ? 0
        : productOf(earlyFalls.filter(change => change.place !== 'way')));
    const weight = weightAt(past, startAt);
    if (
      weight &&
      Math.abs(weight.netKg - visitorKgAt(past, startAt) - startKg) < NOTED_KG
    ) {
      note('start', 'visitor', -visitorKgAt(past, startAt));
      note('start', 'slope', weight.sagKg);
    }
  }
  const live: TankAccount['loads'] = [];
  if (startKg !== null) {
    const mendedKg = sum(since.slice(within.length), change =>
      change.toAt <= closeAt + 2000 ? kgOf(change, 'zero') : 0,
    );
    startKg +=
      note('start', 'drift', labelled('drift')) +
      note('start', 'zero', labelled('zero') + mendedKg) +
      note(
        'start',
        'declined',
        labelled('declined') -
          (ending ? ending.borneKg - ending.toUnloadKg : 0),
      );
  }
  for (const load of own) {
    const lackingKg = unseenKgOf(load);
    const repeats = own.some(
      other => other !== load && other.seenKg > MIN_FILL_KG,
    );
    const inStart =
      !!load.said.inStartWeight ||
      (lackingKg > 0 && !repeats && lackingKg <= (startKg ?? 0) + MIN_FILL_KG);
    const parts =
      isVoid(load) && !inStart ? [] : partsOf(load, past.changes, notes);
    live.push(...parts.map(part => ({...part, at: load.at})));
    if (!parts.length) {
      note('applied', load.said.span ? 'gone' : 'unseen', load.saidKg);
    } else if (
      lackingKg &&
      startKg !== null &&
      !(typed && typed.at > load.said.at)
    ) {
      startKg += note('start', 'typedFill', -lackingKg);
      unseenKg += load.said.inStartWeight ? 0 : lackingKg;
    }
  }
  if (ending) {
    note('end', 'visitor', -ending.visitorKg);
    note(
      'end',
      'slope',
      course.ends[tank]?.netKg === undefined ? ending.weight.sagKg : 0,
    );
  }

  const idle = inField.filter(
    change => !taps.applyingIn([timeOf(change), timeOf(change)]),
  );
  note(
    'applied',
    'notApplying',
    clearFallKg(
      idle.filter(change => change.place !== 'silence'),
      MIN_FALL_KG,
    ),
  );
  const pausedAt = lastOf(taps.spells)?.toAt ?? -Infinity;
  const falling =
    endAt < Infinity
      ? since.slice(within.length)
      : inField.filter(change => timeOf(change) > pausedAt);
  const waitingKg = sum(rises, offer =>
    offer.kind === 'yard' && isSmall(offer)
      ? 0
      : offer.span[1] <= endAt
        ? offer.kg
        : 0,
  );
  const addedKg = sum(
    [
      ...(carried?.loads.filter(load => load.tankIndex === tank) ?? []),
      ...live,
    ],
    load => load.addedKg,
  );
  const owedKg =
    before && !taps.between([start.at, endAt], 'apply') ? before.toUnloadKg : 0;
  const end = ending && {
    ...ending,
    kg: ending.kg - owedKg,
    toUnloadKg: ending.toUnloadKg + owedKg,
  };
  // Until the next stop, a drive that has shown no work has used nothing.
  const coasting =
    lastOf(inField)?.place === 'way' &&
    endAt === Infinity &&
    !taps.applyingIn([Infinity, Infinity]) &&
    pausedAt !== Infinity
      ? inField.slice(-1).filter(change => !clearFallKg([change], 0))
      : [];
  return {
    startKg,
    ending: startKg === null ? null : end,
    loads: live,
    offers,
    bags: rises.filter(isBag),
    usedKg:
      startKg === null || !end
        ? 0
        : Math.max(
            0,
            startKg + addedKg + waitingKg - end.kg - productOf(coasting),
          ),
    unmeteredKg:
      (carried?.unmeteredKg[tank] ?? 0) +
      Math.max(
        0,
        sum(
          earlyKg ? counted : inField,
          change => -kgOf(change, 'product') * blindShare(change, ground),
        ),
      ),
    fallenKg: Math.round(clearFallKg(falling, MIN_FALL_KG)),
    unseenKg,
    workFromAt: earlyKg && !given.length ? fromAt : startAt,
    notes,
  };
}

/** The part of a change's product for which no ground was measured. */
function blindShare(
  {place, fromAt, toAt, kg, doubtKg, grainKg}: Explained,
  ground: Ground,
): number {
  if (place !== 'way') {
    return ground.workedM(fromAt, toAt) || -kg <= doubtKg + grainKg + 1 ? 0 : 1;
  }
  const legs = ground.legsIn(fromAt, toAt);
  return (
    sum(legs, leg => (leg.metres === null ? leg.seconds : 0)) /
    (sum(legs, leg => leg.seconds) || 1)
  );
}
