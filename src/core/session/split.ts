import {sum, sumOf} from '../collections';
import {lastOf, rounded} from '../log/arithmetic';
import {MAX_NOTES, MAX_PAUSES, TABLES} from '../records/tables';
import type {Note, PauseSpan, SessionFlag} from '../records/types';
import {firstSaved} from './correction';
import type {Cut} from './cuts';
import type {SessionRecords} from './records';
import {appliedKgOf, heldKgOf} from './totals';

/*
 * The later part keeps the session's id. The machine's next session, which may be open on another phone, then follows
 * the right one untouched, and the log's end of that session is still its end.
 */

export type Parts = [first: SessionRecords, second: SessionRecords];
type Saved = SessionRecords['session'];

const END_FLAGS: SessionFlag[] = ['estimatedEnd', 'revised'];

export const areaPart = (areaHa: number | null, share: number): number | null =>
  areaHa && Math.max(TABLES.sessions.measuredAreaHa.min, areaHa * share);

const shifted = (pauses: PauseSpan[], seconds: number): PauseSpan[] =>
  pauses.map(({fromS, toS}) => ({
    fromS: Math.max(0, fromS + seconds),
    toS: toS && toS + seconds,
  }));

/** Two sessions that add up to `whole`. `previous` tells which lot the tanks began with. */
export function split(
  whole: SessionRecords,
  {at, loads: early, endsKg, areaShare, typedAreasHa, place}: Cut,
  fieldIds: [string, string],
  previous: SessionRecords | null,
): Parts {
  const {session, tanks, loads} = whole;
  const {startedAt, finishedAt, pauses} = session;
  const partOf = session.partOf ?? session.id;
  // Two phones that split the same session make the same record, and not one each.
  const id = `${partOf}.${startedAt.toString(36)}.${finishedAt!.toString(36)}`;
  const [heldKg, appliedKg] = [heldKgOf(tanks, early), appliedKgOf(whole)];
  const usedKg = appliedKg.map((kg, tank) =>
    endsKg
      ? Math.max(0, Math.min(kg, heldKg[tank] - endsKg[tank]))
      : kg * areaShare!,
  );
  const isEarly = (loadId: string): boolean =>
    early.some(load => load.id === loadId);
  const isFirsts = ({on, cause}: Note): boolean =>
    on === 'start' || cause === 'early' || isEarly(on);
  const byArea = (on: string): Note[] =>
    endsKg ? [] : [{on, cause: 'byArea', kg: 0}];

  const firstTanks = tanks.map((tank, index) => {
    const fills = loads.filter(
      load => load.tankIndex === index && load.addedKg > 0,
    );
    const before = previous?.tanks[index];
    const unfilled =
      before?.productId === tank.productId ? before : {lotId: null};
    const filled = lastOf(fills.filter(fill => isEarly(fill.id))) ?? unfilled;
    return {
      ...tank,
      id: `${id}.${index}`,
      sessionId: id,
      lotId: (fills.length ? filled : tank).lotId,
      endKg: rounded(heldKg[index] - usedKg[index], 3),
      unmeteredKg: tank.unmeteredKg * (usedKg[index] / appliedKg[index] || 0),
      notes: [...byArea('end'), ...(tank.notes ?? []).filter(isFirsts)],
    };
  });
  const secondTanks = tanks.map((tank, index) => ({
    ...tank,
    startKg: firstTanks[index].endKg,
    unmeteredKg: tank.unmeteredKg - firstTanks[index].unmeteredKg,
    // Of the other notes on the amount, nothing says which part they are about.
    notes: [
      ...byArea('start'),
      ...(tank.notes ?? []).filter(
        note => !isFirsts(note) && note.on !== 'applied',
      ),
    ],
  }));

  const firstShare = areaShare ?? (sum(usedKg) / sum(appliedKg) || 0);
  const part = (index: number, share: number): Saved => ({
    ...session,
    partOf,
    fieldId: fieldIds[index],
    measuredAreaHa: areaPart(session.measuredAreaHa, share),
    typedAreaHa: typedAreasHa?.[index] ?? areaPart(session.typedAreaHa, share),
  });
  const cutS = (at - startedAt) / 1000;
  const first = {
    ...part(0, firstShare),
    id,
    finishedAt: at,
    flags: session.flags.filter(flag => !END_FLAGS.includes(flag)),
    pauses: pauses
      .filter(({fromS}) => fromS < cutS)
      .map(({fromS, toS}) => ({fromS, toS: Math.min(cutS, toS ?? cutS)})),
  };
  const laterPauses = pauses.filter(({toS}) => (toS ?? Infinity) > cutS);
  const second = {
    ...part(1, 1 - firstShare),
    previousId: id,
    startedAt: at,
    lat: place?.lat ?? null,
    lon: place?.lon ?? null,
    pauses: shifted(laterPauses, -cutS),
  };
  const firstLoads = early.map(load => ({...load, sessionId: id}));
  const secondLoads = loads.filter(load => !isEarly(load.id));
  return [
    {session: first, tanks: firstTanks, loads: firstLoads},
    {session: second, tanks: secondTanks, loads: secondLoads},
  ];
}

/** Whether `second` was split off `first`, and both are saved. */
export const areParts = (...parts: Parts): boolean =>
  parts.every(
    ({session: {partOf, state}}) =>
      partOf && partOf === parts[0].session.partOf && state === 'finished',
  );

/** The values first saved. Parts that were corrected before the split both have those of the whole. */
function joinedMeasured(parts: Parts): Saved['measured'] {
  const [one, other] = parts.map(part => part.session.measured);
  if (JSON.stringify(one) === JSON.stringify(other)) {
    return one;
  }
  const [{fieldId, tanks, loads}, second] = parts.map(firstSaved);
  return {
    fieldId,
    tanks: second.tanks.map((tank, index) => ({
      ...tank,
      startKg: tanks[index].startKg,
    })),
    loads: [...loads, ...second.loads],
  };
}

/** A pause that the cut fell in is one again. */
function joinedPauses(first: Saved, second: Saved): PauseSpan[] {
  const cutS = (second.startedAt - first.startedAt) / 1000;
  const [earlier, later] = [[...first.pauses], shifted(second.pauses, cutS)];
  if (lastOf(earlier)?.toS === cutS && later[0]?.fromS === cutS) {
    later[0].fromS = earlier.pop()!.fromS;
  }
  return [...earlier, ...later].slice(-MAX_PAUSES);
}

/** One session of the two, under the second's id. */
export function joined(
  [first, second]: Parts,
  fieldId: string,
): SessionRecords {
  const sessions = [first.session, second.session];
  const [{startedAt, previousId, lat, lon}, {id: sessionId}] = sessions;
  const areasHa = sessions.map(
    each => each.typedAreaHa ?? each.measuredAreaHa ?? NaN,
  );
  const typed = sessions.some(each => each.typedAreaHa);
  return {
    session: {
      ...second.session,
      fieldId,
      startedAt,
      previousId,
      lat,
      lon,
      measuredAreaHa: sumOf(sessions, each => each.measuredAreaHa ?? 0) || null,
      typedAreaHa: (typed && sum(areasHa)) || null,
      flags: [...new Set(sessions.flatMap(each => each.flags))],
      pauses: joinedPauses(first.session, second.session),
      measured: joinedMeasured([first, second]),
    },
    tanks: second.tanks.map((tank, index) => {
      const {startKg, endKg, unmeteredKg, notes} = first.tanks[index];
      return {
        ...tank,
        // The second's start may allow for drift or a moved zero.
        startKg: (startKg ?? 0) + ((tank.startKg ?? 0) - (endKg ?? 0)),
        unmeteredKg: unmeteredKg + tank.unmeteredKg,
        notes: [
          ...(notes ?? []).filter(({on}) => on !== 'end'),
          ...(tank.notes ?? []).filter(
            ({on, cause}) => on !== 'start' || cause !== 'byArea',
          ),
        ].slice(0, MAX_NOTES),
      };
    }),
    loads: [...first.loads, ...second.loads].map(load => ({
      ...load,
      sessionId,
    })),
  };
}
