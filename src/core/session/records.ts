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

export const isOpen = ({state}: SessionRecords['session']): boolean =>
  state !== 'finished' && state !== 'discarded';

/** With the `opened` versions that an edit was made on, only what differs from them is saved. */
export function changesOf(
  {session, tanks, loads}: SessionRecords,
  ...opened: SessionRecords[]
): Change[] {
  const before = opened.flatMap(records => changesOf(records));
  const change = (table: Change['table'], record: Change['record']): Change => {
    const from = before.find(
      old => old.table === table && old.record.id === record.id,
    )?.record;
    return {table, record, from} as Change;
  };
  return [
    ...loads.map(load => change('loadEvents', load)),
    ...tanks.map(tank => change('tankAssignments', tank)),
    change('sessions', session),
  ];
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
