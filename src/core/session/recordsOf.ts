import {sumOf} from '../collections';
import {lastOf, rounded} from '../log/arithmetic';
import type {LogMs, PauseCause} from '../log/entries';
import {MIN_FILL_KG} from '../log/labels';
import type {Books} from '../log/reckon';
import {endAtOf, type Spell} from '../log/Taps';
import {MAX_NOTES, MAX_PAUSES, TABLES} from '../records/tables';
import type {
  Draft,
  LoadEvent,
  OpenState,
  PauseSpan,
  SessionFlag,
} from '../records/types';
import {plannedColumns, type Plan} from './plan';
import type {SessionRecords} from './records';

/** A session's place is its first position, if that comes within five minutes of work. */
const FIRST_FIX_LEGS = 60;
const M2_PER_HA = 10_000;
/** With more than this share of the product on unmeasured ground, the measured area says little. */
const PARTIAL_SHARE = 0.5;

export interface Standing {
  state: OpenState;
  /** Why it paused by itself; null once the operator has applied again. */
  pausedBy: PauseCause | null;
  /** Finish field has been tapped, and the summary is open. */
  finishing: boolean;
  spells: Spell[];
}

export function standingOf({
  course,
  taps,
}: Pick<Books, 'course' | 'taps'>): Standing {
  const {startAt, closeAt, finishAt, overtaken, start} = course;
  const spells = taps.spells.filter(
    spell => spell.toAt > startAt && spell.fromAt < closeAt,
  );
  const last = lastOf(spells);
  const begun = last || start.carried?.applyingS;
  return {
    state:
      last?.toAt === Infinity && !overtaken
        ? 'applying'
        : begun
          ? 'paused'
          : 'loading',
    pausedBy: last?.endedBy ?? null,
    finishing: finishAt < Infinity || overtaken,
    spells,
  };
}

/** When the last of its tanks was weighed, or Infinity while it is open. */
const cutOf = ({course, tanks}: Books): LogMs =>
  Math.max(...tanks.map((_, tank) => endAtOf(course, tank)));

export const workSpanOf = (books: Books): [LogMs, LogMs] => [
  Math.min(...books.tanks.map(tank => tank.workFromAt)),
  cutOf(books),
];

export const hectares = (metres: number, widthM: number | null): number =>
  (metres * (widthM ?? 0)) / M2_PER_HA;

export function areaHaOf(books: Books, widthM: number | null): number | null {
  const areaHa =
    (books.course.start.carried?.areaHa ?? 0) +
    hectares(books.ground.workedM(...workSpanOf(books)), widthM);
  return areaHa >= TABLES.sessions.measuredAreaHa.min ? areaHa : null;
}

function flagsOf(
  books: Books,
  measured: boolean,
  closing: boolean,
): SessionFlag[] {
  const {course, taps, tanks} = books;
  const flags = taps.said.flatMap((said): SessionFlag[] => {
    if (said.at < course.startAt || said.at > course.closeAt) {
      return [];
    }
    const typed =
      said.kind === 'startWeight' ||
      (said.kind === 'weight' && said.typed) ||
      (said.kind === 'load' && !said.span && said.parts[0].addedKg > 0);
    return [
      ...(said.kind === 'pause' && said.cause ? [said.cause] : []),
      ...(typed ? (['typedWeight'] as const) : []),
      ...(said.kind === 'verdict' && said.verdict === 'zeroMoved'
        ? (['zeroMoved'] as const)
        : []),
    ];
  });
  const sources = tanks.map(
    (_, tank) =>
      course.ends[tank]?.source ??
      (course.closeAt < course.finishAt ? 'settled' : 'accepted'),
  );
  const blind =
    sumOf(tanks, tank => tank.unmeteredKg) >
    PARTIAL_SHARE * sumOf(tanks, tank => tank.usedKg) + 5;
  const derived: [SessionFlag, boolean][] = [
    ['typedWeight', sources.includes('typed')],
    ['estimatedEnd', closing && sources.includes('accepted')],
    ['partialArea', measured && blind],
  ];
  return [...flags, ...derived.flatMap(([flag, holds]) => (holds ? flag : []))];
}

/** The spec's records of a session, as its log has it. `closing` gives it its end. */
export function recordsOf(
  {session, tanks}: SessionRecords,
  books: Books,
  context: {plan: Plan; now: LogMs; dateOf(at: LogMs): LogMs},
  closing: 'finished' | 'discarded' | null,
): SessionRecords {
  const {plan, now, dateOf} = context;
  const {course, ground} = books;
  const {carried} = course.start;
  const {state, spells, finishing} = standingOf(books);
  const secondsAt = (at: LogMs): number =>
    Math.max(0, dateOf(at) - session.startedAt) / 1000;
  const pauses = spells.flatMap(({toAt, endedBy}, index): PauseSpan[] => {
    const next = spells[index + 1] as Spell | undefined;
    // The pause that Finish itself began is no break in the work.
    return toAt >= course.closeAt || (closing && !next && !endedBy)
      ? []
      : [{fromS: secondsAt(toAt), toS: next ? secondsAt(next.fromAt) : null}];
  });
  const resumedS = spells.length ? secondsAt(spells[0].fromAt) : null;
  const earlier =
    carried?.pauses.map(span => ({...span, toS: span.toS ?? resumedS})) ?? [];
  const measuredAreaHa = session.delivery ? null : areaHaOf(books, plan.widthM);
  const firstLeg = ground.legAt(
    Math.max(course.startAt, spells[0]?.fromAt ?? Infinity),
  );
  const place =
    session.lat === null
      ? ground.legs
          .slice(firstLeg, firstLeg + FIRST_FIX_LEGS)
          .find(leg => leg.lat !== null)
      : undefined;

  const loads: Draft<LoadEvent>[] = [...(carried?.loads ?? [])];
  const takenBack = books.taps.all('takeBack').map(said => said.loadId);
  const assignments = tanks.map((tank, tankIndex) => {
    const account = books.tanks[tankIndex];
    const {startKg, ending, usedKg, notes} = account;
    const lotAt = (at: LogMs): string | null =>
      lastOf(account.loads.filter(load => load.addedKg > 0 && load.at <= at))
        ?.lotId ?? tank.lotId;
    // A session that is split off, or worked out again, has nobody to ask: what is open gets its likeliest answer.
    const open = account.offers.filter(
      ({kind, span}) => kind !== 'fall' && span[1] <= (ending?.at ?? 0),
    );
    const assumed = closing === 'finished' ? open : [];
    const fillsAssumed = [
      ...(finishing || closing ? account.bags : []),
      ...assumed.filter(offer => offer.likely === 'fill'),
    ];
    const bags = fillsAssumed.map(({kg, span: [, at]}) => ({
      id: bagId(session.id, tankIndex, dateOf(at)),
      lotId: lotAt(at),
      addedKg: rounded(kg, 1),
      viaTender: false,
      guessed: 'both' as const,
      at,
    }));
    const strayKg = sumOf(assumed, ({likely, kg}) =>
      likely === 'zeroMoved' || likely === 'notAFill' ? kg : 0,
    );
    for (const load of [...account.loads, ...bags]) {
      loads.push({
        ...load,
        sessionId: session.id,
        tankIndex,
        at: dateOf(load.at),
      });
    }
    // Kept out of a discarded session's end weight, its offers come up again in the next.
    const offeredKg =
      closing === 'discarded' ? sumOf(open, offer => offer.kg) : 0;
    const fills = account.loads.filter(load => load.addedKg > 0);
    return {
      ...tank,
      ...plannedColumns(plan.tanks[tankIndex], usedKg),
      lotId: fills.length ? lastOf(fills)!.lotId : tank.lotId,
      startKg: startKg === null ? null : startKg + strayKg,
      endKg: ending && (closing || finishing) ? ending.kg - offeredKg : null,
      unmeteredKg:
        measuredAreaHa === null ? 0 : Math.min(usedKg, account.unmeteredKg),
      notes: [
        ...notes,
        ...bags.map(({id, addedKg: kg}) => ({
          on: id,
          cause: kg > MIN_FILL_KG ? 'assumed' : 'bag',
          kg,
        })),
      ]
        .slice(0, MAX_NOTES)
        .map(note => ({...note, kg: rounded(note.kg, 1)})),
    };
  });
  const kept = carried
    ? session.flags.filter(flag => flag !== 'partialArea')
    : [];
  return {
    session: {
      ...session,
      ...(place && {lat: place.lat, lon: place.lon}),
      state: closing ?? state,
      finishedAt:
        closing &&
        Math.max(session.startedAt, dateOf(Math.min(now, cutOf(books)))),
      measuredAreaHa,
      flags: [
        ...new Set([
          ...kept,
          ...flagsOf(books, measuredAreaHa !== null, !!closing),
        ]),
      ],
      pauses: [...earlier, ...pauses].slice(-MAX_PAUSES),
    },
    tanks: assignments,
    loads: loads
      .filter(load => !takenBack.includes(load.id))
      .sort((a, b) => a.at - b.at),
  };
}

export const bagId = (sessionId: string, tank: number, at: LogMs): string =>
  `${sessionId}.${tank}.bag.${Math.floor(at / 60_000)}`;
