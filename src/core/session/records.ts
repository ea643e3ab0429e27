import type {
  Change,
  Draft,
  LoadEvent,
  Session,
  TankAssignment,
} from '../records/types';

export interface SessionRecords {
  session: Draft<Session>;
  tanks: Draft<TankAssignment>[];
  loads: Draft<LoadEvent>[];
}

export const changesOf = ({
  session,
  tanks,
  loads,
}: SessionRecords): Change[] => [
  ...loads.map((record): Change => ({table: 'loadEvents', record})),
  ...tanks.map((record): Change => ({table: 'tankAssignments', record})),
  {table: 'sessions', record: session},
];

export interface NewSession extends Pick<
  Session,
  'id' | 'deviceId' | 'equipmentId' | 'fieldId' | 'delivery' | 'startedAt'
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
