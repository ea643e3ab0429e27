import {sumOf} from '../collections';
import {lastOf, rounded} from '../log/arithmetic';
import {MAX_NOTES, MAX_PAUSES, TABLES} from '../records/tables';
import type {EpochMs, Note, PauseSpan, SessionFlag} from '../records/types';
import {measuredValues} from './correction';
import type {Cut} from './cuts';
import type {SessionRecords} from './records';
import {appliedKgOf, ownAreaHa, withAddedKg} from './totals';

/*
 * The later part keeps the session's id. The machine's next session, which may be open on another phone, then follows
 * the right one untouched, and the log's end of that session is still its end.
 */

export type Parts = [first: SessionRecords, second: SessionRecords];

const END_FLAGS: SessionFlag[] = ['estimatedEnd', 'revised'];

const areaPart = (areaHa: number | null, share: number): number | null =>
  areaHa && Math.max(TABLES.sessions.measuredAreaHa.min, areaHa * share);

const shifted = (pauses: PauseSpan[], seconds: number): PauseSpan[] =>
  pauses.map(({fromS, toS}) => ({
    fromS: Math.max(0, fromS + seconds),
    toS: toS && toS + seconds,
  }));

/** Two sessions that add up to `whole`. `previous` tells which lot the tanks began with. */
export function split(
  whole: SessionRecords,
  {at, endsKg, loadIds, areaShare, byArea, typedAreasHa, place}: Cut,
  fieldIds: [string, string],
  previous: SessionRecords | null,
): Parts {
  const {session, tanks} = whole;
  const {startedAt, finishedAt, pauses} = session;
  const partOf = session.partOf ?? session.id;
  // Two phones that split the same session make the same record, and not one each.
  const id = [partOf, startedAt.toString(36), finishedAt!.toString(36)].join(
    '.',
  );
  const cutS = (at - startedAt) / 1000;
  const early = whole.loads.filter(load => loadIds.includes(load.id));
  const appliedKg = appliedKgOf(whole);
  const isEarly = ({on, cause}: Note): boolean =>
    on === 'start' || cause === 'early' || loadIds.includes(on);
  const pairs = withAddedKg(tanks, early).map(({addedKg, ...tank}, index) => {
    const heldKg = (tank.startKg ?? 0) + addedKg;
    const usedKg = Math.max(
      0,
      Math.min(appliedKg[index], heldKg - endsKg[index]),
    );
    const boundaryKg = rounded(heldKg - usedKg, 3);
    const unmeteredKg = tank.unmeteredKg * (usedKg / appliedKg[index] || 0);
    const fills = whole.loads.filter(
      load => load.tankIndex === index && load.addedKg > 0,
    );
    const before = previous?.tanks[index];
    const startLotId =
      before?.productId === tank.productId ? before.lotId : null;
    const lastFill = lastOf(fills.filter(fill => early.includes(fill)));
    const notes = tank.notes ?? [];
    const shared = (on: string): Note[] =>
      byArea ? [{on, cause: 'byArea', kg: 0}] : [];
    return [
      {
        ...tank,
        id: `${id}.${index}`,
        sessionId: id,
        lotId: (lastFill ?? (fills.length ? {lotId: startLotId} : tank)).lotId,
        endKg: boundaryKg,
        unmeteredKg,
        notes: [...shared('end'), ...notes.filter(isEarly)],
      },
      {
        ...tank,
        startKg: boundaryKg,
        unmeteredKg: tank.unmeteredKg - unmeteredKg,
        // Of the other notes on the amount, nothing says which part they are about.
        notes: [
          ...shared('start'),
          ...notes.filter(note => !isEarly(note) && note.on !== 'applied'),
        ],
      },
    ];
  });
  const part = (index: number, share: number): SessionRecords['session'] => ({
    ...session,
    partOf,
    fieldId: fieldIds[index],
    measuredAreaHa: areaPart(session.measuredAreaHa, share),
    typedAreaHa: typedAreasHa?.[index] ?? areaPart(session.typedAreaHa, share),
  });
  return [
    {
      session: {
        ...part(0, areaShare),
        id,
        finishedAt: at,
        flags: session.flags.filter(flag => !END_FLAGS.includes(flag)),
        pauses: pauses
          .filter(({fromS}) => fromS < cutS)
          .map(({fromS, toS}) => ({fromS, toS: Math.min(cutS, toS ?? cutS)})),
      },
      tanks: pairs.map(pair => pair[0]),
      loads: early.map(load => ({...load, sessionId: id})),
    },
    {
      session: {
        ...part(1, 1 - areaShare),
        previousId: id,
        startedAt: at,
        lat: place?.lat ?? null,
        lon: place?.lon ?? null,
        pauses: shifted(
          pauses.filter(({toS}) => (toS ?? Infinity) > cutS),
          -cutS,
        ),
      },
      tanks: pairs.map(pair => pair[1]),
      loads: whole.loads.filter(load => !early.includes(load)),
    },
  ];
}

/** Whether `second` was split off `first`, and both are saved. */
export const areParts = (
  {session: first}: SessionRecords,
  {session: second}: SessionRecords,
): boolean =>
  !!first.partOf &&
  first.partOf === second.partOf &&
  first.state === 'finished' &&
  second.state === 'finished';

/** The values first saved. Parts that were corrected before the split both have those of the whole. */
function joinedMeasured(parts: Parts): SessionRecords['session']['measured'] {
  const [one, other] = parts.map(part => part.session.measured);
  if (JSON.stringify(one) === JSON.stringify(other)) {
    return one;
  }
  const [first, second] = parts.map(
    part => part.session.measured ?? measuredValues(part),
  );
  return {
    fieldId: first.fieldId,
    tanks: second.tanks.map((tank, index) => ({
      ...tank,
      startKg: first.tanks[index].startKg,
    })),
    loads: [...first.loads, ...second.loads],
  };
}

function joinedPauses(parts: Parts, cutAt: EpochMs): PauseSpan[] {
  const [first, second] = parts.map(part => part.session);
  const cutS = (cutAt - first.startedAt) / 1000;
  const later = shifted(second.pauses, cutS);
  const across = lastOf(first.pauses)?.toS === cutS && later[0]?.fromS === cutS;
  return across
    ? [
        ...first.pauses.slice(0, -1),
        {...lastOf(first.pauses)!, toS: later[0].toS},
        ...later.slice(1),
      ]
    : [...first.pauses, ...later].slice(-MAX_PAUSES);
}

/** One session of the two, under the second's id. */
export function joined(parts: Parts, fieldId: string): SessionRecords {
  const [first, second] = parts;
  const sessions = parts.map(part => part.session);
  const [{startedAt, previousId, lat, lon}, {id}] = sessions;
  const typed =
    sessions.some(each => each.typedAreaHa) &&
    sessions.every(each => each.typedAreaHa ?? each.measuredAreaHa);
  return {
    session: {
      ...second.session,
      fieldId,
      startedAt,
      previousId,
      lat,
      lon,
      measuredAreaHa: sumOf(sessions, each => each.measuredAreaHa ?? 0) || null,
      typedAreaHa: typed
        ? sumOf(sessions, each => each.typedAreaHa ?? each.measuredAreaHa!)
        : null,
      flags: [...new Set(sessions.flatMap(each => each.flags))],
      pauses: joinedPauses(parts, second.session.startedAt),
      measured: joinedMeasured(parts),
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
      sessionId: id,
    })),
  };
}

/** Whether this session was split off a saved one, and so has no taps of its own in the log. */
export const isSplitOff = ({id, partOf}: SessionRecords['session']): boolean =>
  !!partOf && id.startsWith(`${partOf}.`);

export const wholeOf = (parts: SessionRecords[]): SessionRecords =>
  parts.reduce((first, second) =>
    joined([first, second], first.session.fieldId),
  );

/** A phone that did not know of the split has recorded a fill under the whole's id. */
export const hasStrayLoad = ({session, loads}: SessionRecords): boolean =>
  loads.some(load => !load.deleted && load.at <= session.startedAt);

/** The parts, once their whole has been worked out `anew`. A weighed boundary stays, and one by area keeps its share. */
export function revisedParts(
  parts: SessionRecords[],
  anew: SessionRecords,
): SessionRecords[] {
  const whole = wholeOf(parts);
  const [wasHa, nowHa] = [whole, anew].map(each => each.session.measuredAreaHa);
  const homeOf = ({id, at}: SessionRecords['loads'][number]): SessionRecords =>
    parts.slice(0, -1).find(part => part.loads.some(load => load.id === id)) ??
    parts.find(part => at <= part.session.finishedAt!) ??
    lastOf(parts)!;
  let movedKg = anew.tanks.map(
    (tank, index) => tank.startKg! - whole.tanks[index].startKg!,
  );
  return parts.map(part => {
    const {session} = part;
    const last = part === lastOf(parts);
    const loads = anew.loads
      .filter(load => homeOf(load) === part)
      .map(load => ({...load, sessionId: session.id}));
    const tanks = withAddedKg(part.tanks, loads).map(
      ({addedKg, ...tank}, index) => {
        const startKg = tank.startKg! + movedKg[index];
        const shareKg =
          appliedKgOf(anew)[index] *
          (ownAreaHa(session)! / ownAreaHa(whole.session)!);
        const endKg = tank.notes?.some(
          ({on, cause}) => on === 'end' && cause === 'byArea',
        )
          ? startKg + addedKg - shareKg
          : (last ? anew.tanks[index] : tank).endKg;
        return {...tank, startKg, endKg};
      },
    );
    movedKg = tanks.map(({endKg}, index) => endKg! - part.tanks[index].endKg!);
    return {
      session: {
        ...session,
        flags: [...new Set([...session.flags, 'revised' as const])],
        measuredAreaHa: areaPart(
          session.measuredAreaHa,
          wasHa && nowHa ? nowHa / wasHa : 1,
        ),
        finishedAt: (last ? anew.session : session).finishedAt,
      },
      tanks,
      loads,
    };
  });
}
