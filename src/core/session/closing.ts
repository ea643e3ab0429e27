import type {Change, SessionFlag} from '../records/types';
import {MIN_FILL_KG} from '../weighing/StopWatcher';
import {endKgOf} from './endWeight';
import type {LiveSession} from './LiveSession';
import type {SessionRecords} from './opening';
import {plannedColumns} from './plan';

export type SaveBlock = 'offer' | 'endWeight';

/** Why the session cannot be saved yet, if it cannot. */
export function saveBlock({ledgers}: LiveSession): SaveBlock | null {
  if (ledgers.some(ledger => ledger.offers.all.length)) {
    return 'offer';
  }
  return ledgers.some(
    ({state}) => !state.end || state.end.source === 'estimate',
  )
    ? 'endWeight'
    : null;
}

export const openRecords = ({checkpoint}: LiveSession): SessionRecords => ({
  session: checkpoint.session,
  tanks: checkpoint.tanks.map(tank => tank.assignment),
  loads: checkpoint.loads,
});

/** The session as it would be saved now. A discarded one keeps its weights too, so that it can be brought back. */
export function closedRecords(
  live: LiveSession,
  state: 'finished' | 'discarded',
): SessionRecords {
  const {checkpoint, ledgers} = live;
  const {session, elapsedS} = checkpoint;
  const lateFlags = ledgers.flatMap(
    ({state: {end, balance}}): SessionFlag[] => [
      ...(end?.source === 'accepted' || end?.source === 'estimate'
        ? (['estimatedEnd'] as const)
        : []),
      ...((balance?.declinedKg ?? 0) > MIN_FILL_KG
        ? (['riseDeclined'] as const)
        : []),
    ],
  );
  return {
    session: {
      ...session,
      state,
      finishedAt: session.startedAt + Math.round(elapsedS * 1000),
      flags: [...new Set([...session.flags, ...lateFlags])],
      // The pause that Finish itself began is no break in the work.
      pauses: session.pauses.filter(
        span => span.toS !== null || checkpoint.pausedBy,
      ),
    },
    tanks: ledgers.map((ledger, index) => {
      const endKg = endKgOf(ledger);
      // Only a discarded session has offers left. Kept out of its end weight, they come up again in the next.
      const offeredKg = ledger.offers.all.reduce(
        (sum, offer) => sum + offer.kg,
        0,
      );
      return {
        ...ledger.state.assignment,
        ...plannedColumns(
          live.survey.meters.plan.tanks[index],
          ledger.usedKg(live.addedKg(index)),
        ),
        endKg: endKg === null ? null : endKg - offeredKg,
      };
    }),
    loads: checkpoint.loads,
  };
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
