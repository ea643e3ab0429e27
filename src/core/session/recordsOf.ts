import {sumOf} from '../collections';
import {lastOf, rounded} from '../log/arithmetic';
import type {LogMs, Said, Span} from '../log/entries';
import {MIN_FILL_KG} from '../log/labels';
import type {Books} from '../log/reckon';
import {endAtOf, type Spell} from '../log/Taps';
import {MAX_NOTES, MAX_PAUSES, TABLES} from '../records/tables';
import type {EpochMs, PauseSpan, SessionFlag} from '../records/types';
import type {SessionRecords} from './records';
import {standingOf, type Weigher} from './Weigher';

/** A session's place is its first position, if that comes within five minutes of work. */
const FIRST_FIX_LEGS = 60;
const M2_PER_HA = 10_000;
/** With more than this share of the product on unmeasured ground, the measured area says little. */
const PARTIAL_SHARE = 0.5;

export type Closing = 'finished' | 'discarded';

/** It ends when the last of its tanks was weighed, or at Infinity while it is open. */
export const workSpanOf = ({course, tanks}: Books): Span => [
  Math.min(...tanks.map(tank => tank.workFromAt)),
  Math.max(...tanks.map((_, tank) => endAtOf(course, tank))),
];

export const hectares = (metres: number, widthM: number | null): number =>
  (metres * (widthM ?? 0)) / M2_PER_HA;

/** The driving that an area takes, if that is known. */
export const metresOf = (ha: number, widthM: number | null): number | null =>
  widthM && ha > 0 ? (ha * M2_PER_HA) / widthM : null;

export function areaHaOf(books: Books, widthM: number | null): number | null {
  const areaHa =
    (books.course.start.carried?.areaHa ?? 0) +
    hectares(books.ground.workedM(...workSpanOf(books)), widthM);
  return areaHa >= TABLES.sessions.measuredAreaHa.min ? areaHa : null;
}

export const bagId = (sessionId: string, tank: number, at: EpochMs): string =>
  `${sessionId}.${tank}.bag.${Math.floor(at / 60_000)}`;

function flagOf(said: Said): SessionFlag | false | undefined {
  switch (said.kind) {
    case 'pause':
      return said.cause;
    case 'verdict':
      return said.verdict === 'zeroMoved' && 'zeroMoved';
    case 'startWeight':
      return 'typedWeight';
    case 'weight':
      return said.typed && 'typedWeight';
    case 'load':
      return !said.span && said.parts[0].addedKg > 0 && 'typedWeight';
  }
}

function flagsOf(
  {course, taps, tanks}: Books,
  measured: boolean,
  closing: boolean,
): SessionFlag[] {
  const {startAt, finishAt, closeAt, ends} = course;
  const untaken = closeAt < finishAt ? 'settled' : 'accepted';
  const sources = tanks.map((_, tank) => ends[tank]?.source ?? untaken);
  const blind =
    sumOf(tanks, tank => tank.unmeteredKg) >
    PARTIAL_SHARE * sumOf(tanks, tank => tank.usedKg) + 5;
  const flags: ReturnType<typeof flagOf>[] = [
    ...taps.said.filter(({at}) => at >= startAt && at <= closeAt).map(flagOf),
    sources.includes('typed') && 'typedWeight',
    closing && sources.includes('accepted') && 'estimatedEnd',
    measured && blind && 'partialArea',
  ];
  return flags.filter(flag => !!flag);
}

/** The spec's records of a session, as its log has it. `closing` gives it its end; a discarded one has that too, so that it can be brought back. */
export function recordsOf(
  {session, tanks}: SessionRecords,
  {log, now, equipment}: Weigher,
  books: Books,
  closing: Closing | null,
): SessionRecords {
  const {course, ground, taps} = books;
  const {carried} = course.start;
  const {state, spells, finishing} = standingOf(taps, course);
  // Two phones' dates may differ, so pauses go by the log's own clock.
  const zeroAt =
    course.startAt - (log.dateOf(course.startAt) - session.startedAt);
  const secondsAt = (at: LogMs): number =>
    Math.max(0, Math.round(at - zeroAt)) / 1000;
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
  const areaHa = session.delivery ? null : areaHaOf(books, equipment.widthM);
  const firstLeg = ground.legAt(
    Math.max(course.startAt, spells[0]?.fromAt ?? Infinity),
  );
  const firstLegs = ground.legs.slice(firstLeg, firstLeg + FIRST_FIX_LEGS);
  const place = [session, ...firstLegs].find(({lat}) => lat !== null);

  const loads = [...(carried?.loads ?? [])];
  const assignments = tanks.map((tank, tankIndex) => {
    const account = books.tanks[tankIndex];
    const {startKg, ending, usedKg, unmeteredKg} = account;
    const fills = account.loads.filter(load => load.addedKg > 0);
    const open = account.offers.filter(
      ({kind, span}) => kind !== 'fall' && span[1] <= (ending?.at ?? 0),
    );
    // A session that is split off, or worked out again, has nobody to ask: what is open gets its likeliest answer.
    const assumed = closing === 'finished' ? open : [];
    const bags = [
      ...(finishing || closing ? account.bags : []),
      ...assumed.filter(offer => offer.likely === 'fill'),
    ].map(({kg, span: [, at]}) => ({
      id: bagId(session.id, tankIndex, log.dateOf(at)),
      lotId: lastOf(fills.filter(fill => fill.at <= at))?.lotId ?? tank.lotId,
      addedKg: rounded(kg, 1),
      viaTender: false,
      guessed: 'both' as const,
      at,
    }));
    const strayKg = sumOf(assumed, ({likely, kg}) =>
      likely === 'zeroMoved' || likely === 'notAFill' ? kg : 0,
    );
    for (const load of [...account.loads, ...bags]) {
      const at = log.dateOf(load.at);
      loads.push({...load, sessionId: session.id, tankIndex, at});
    }
    // Kept out of a discarded session's end weight, its offers come up again in the next.
    const offeredKg = closing === 'discarded' ? sumOf(open, ({kg}) => kg) : 0;
    const bagNotes = bags.map(({id, addedKg: kg}) => ({
      on: id,
      cause: kg > MIN_FILL_KG ? 'assumed' : 'bag',
      kg,
    }));
    return {
      ...tank,
      lotId: (lastOf(fills) ?? tank).lotId,
      startKg: startKg === null ? null : startKg + strayKg,
      endKg: ending && closing ? ending.kg - offeredKg : null,
      unmeteredKg: areaHa === null ? 0 : Math.min(usedKg, unmeteredKg),
      notes: [...account.notes, ...bagNotes]
        .slice(0, MAX_NOTES)
        .map(note => ({...note, kg: rounded(note.kg, 1)})),
    };
  });
  const flags = new Set([
    ...session.flags.filter(flag => carried && flag !== 'partialArea'),
    ...flagsOf(books, areaHa !== null, !!closing),
  ]);
  const [, cutAt] = workSpanOf(books);
  const endedAt = log.dateOf(cutAt < Infinity ? cutAt : now);
  const takenBack = taps.all('takeBack').map(said => said.loadId);
  return {
    session: {
      ...session,
      ...(place && {lat: place.lat, lon: place.lon}),
      state: closing ?? state,
      finishedAt: closing && Math.max(session.startedAt, endedAt),
      measuredAreaHa: areaHa,
      flags: [...flags],
      pauses: [...earlier, ...pauses].slice(-MAX_PAUSES),
    },
    tanks: assignments,
    loads: loads
      .filter(load => !takenBack.includes(load.id))
      .sort((a, b) => a.at - b.at),
  };
}
