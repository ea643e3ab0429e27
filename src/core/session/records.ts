import type {
  Change,
  Draft,
  LoadEvent,
  Session,
  TankAssignment,
} from '../records/types';
import {same} from '../sync/parts';

export interface SessionRecords {
  session: Draft<Session>;
  tanks: Draft<TankAssignment>[];
  loads: Draft<LoadEvent>[];
}

export const isOpen = ({state}: SessionRecords['session']): boolean =>
  state !== 'finished' && state !== 'discarded';

export const flaggedRevised = (session: Draft<Session>): Draft<Session> => ({
  ...session,
  flags: [...new Set([...session.flags, 'revised' as const])],
});

export const changesOf = ({
  session,
  tanks,
  loads,
}: SessionRecords): Change[] => [
  ...loads.map((record): Change => ({table: 'loadEvents', record})),
  ...tanks.map((record): Change => ({table: 'tankAssignments', record})),
  {table: 'sessions', record: session},
];

/** Saves only what differs from the versions that were `opened`, so that another phone's edits survive. What is gone from them is deleted. */
export function editsOf(
  opened: SessionRecords[],
  edited: SessionRecords[],
): Change[] {
  const [before, after] = [opened, edited].map(all => all.flatMap(changesOf));
  const findIn = (changes: Change[], {table, record}: Change) =>
    changes.find(each => each.table === table && each.record.id === record.id);
  const gone = before
    .filter(old => !findIn(after, old))
    .map(old => ({...old, record: {...old.record, deleted: true}}) as Change);
  return [...after, ...gone]
    .map(
      change => ({...change, from: findIn(before, change)?.record}) as Change,
    )
    .filter(({record, from}) => !same(record, from));
}

export interface NewSession extends Pick<
  Session,
  | 'id'
  | 'deviceId'
  | 'equipmentId'
  | 'fieldId'
  | 'delivery'
  | 'startedAt'
  | 'partOf'
> {
  /** One for each tank. */
  productIds: string[];
}

/** A session in loading. A tank that keeps its product keeps its lot. */
export const newRecords = (
  {productIds, ...session}: NewSession,
  previous: SessionRecords | null,
): SessionRecords => ({
  session: {
    ...session,
    state: 'loading',
    previousId: previous?.session.id ?? null,
    finishedAt: null,
    lat: null,
    lon: null,
    measuredAreaHa: null,
    typedAreaHa: null,
    flags: [],
    pauses: [],
    measured: null,
    takeOvers: 0,
  },
  tanks: productIds.map((productId, tankIndex) => {
    const before = previous?.tanks[tankIndex];
    return {
      id: `${session.id}.${tankIndex}`,
      sessionId: session.id,
      tankIndex,
      productId,
      lotId: before?.productId === productId ? before.lotId : null,
      startKg: null,
      endKg: null,
      unmeteredKg: 0,
      targetRateKgPerHa: null,
    };
  }),
  loads: [],
});
