import {reaccounted, withLateStart} from '../../core/session/reaccount';
import {editsOf} from '../../core/session/records';
import type {Database} from '../../database/Database';
import {
  REVIEWED_SESSIONS,
  sharedSessions,
  type SharedSession,
} from '../../database/log';
import {readPrevious} from '../../database/sessions';
import {readMemory, readParts} from '../../database/splits';
import {localStateStatement} from '../../database/statements';
import {oneAtATime} from '../oneAtATime';
import type {Workspace} from '../Workspace';

const NEWS = ['logPages', 'sessions', 'tankAssignments', 'loadEvents'];
const REVIEWED = 'reviewedLogs';
/** Two versions of the app may read one log differently, and must not undo each other for ever. */
const MAX_REVISIONS = 3;

/** `revisions` counts those made on these logs. */
type Reviewed = Record<string, SharedSession & {revisions: number}>;

async function reviewSplits(database: Database): Promise<void> {
  const corrected = await database.list(
    'sessions',
    `state = 'finished' AND partOf NOT NULL AND measured NOT NULL ORDER BY startedAt DESC LIMIT ${REVIEWED_SESSIONS}`,
  );
  for (const {id} of corrected) {
    const parts = await readParts(database, id);
    const previous = await readPrevious(database, parts[0].session);
    const anew = withLateStart(parts, previous);
    await (anew && database.save(editsOf(parts, anew)));
  }
}

async function review({
  database,
  deviceId,
  notifier,
}: Workspace): Promise<void> {
  await reviewSplits(database);
  const before = (await database.localState<Reviewed>(REVIEWED)) ?? {};
  const reviewed: Reviewed = {};
  let [looked, revised] = [false, false];
  for (const shared of await sharedSessions(database, deviceId)) {
    const {id, nextAt, logs, amounts} = shared;
    const last = before[id]?.logs === logs ? before[id] : undefined;
    let revisions = last?.revisions ?? 0;
    if (last?.amounts !== amounts && revisions < MAX_REVISIONS) {
      looked = true;
      const parts = await readParts(database, id);
      const memory = await readMemory(database, parts[0].session, nextAt);
      const anew = memory && reaccounted(parts, memory);
      if (anew) {
        await database.save(editsOf(parts, anew));
        revised = true;
        revisions++;
      }
    }
    reviewed[id] = {...shared, revisions};
  }
  if (looked) {
    await database.save([], [localStateStatement(REVIEWED, reviewed)]);
  }
  if (revised) {
    notifier.notify(
      'A saved field was revised',
      "Another phone's log of it has arrived. Reports has the new amounts.",
    );
  }
}

/**
 * Works out again the saved sessions in which this phone and another both had a hand. Call the result whenever
 * the phone has caught up with the server: half of a log would give wrong amounts.
 */
export function reviewLateLogs(
  workspace: Workspace,
  isRecording: () => boolean,
): () => void {
  const reviews = oneAtATime(() => review(workspace));
  let news = true;
  workspace.database.subscribe(({origin, tables}) => {
    news ||= origin === 'sync' && tables.some(table => NEWS.includes(table));
  });
  return () => {
    // A cab backs up every minute, and its own log alone is no reason to look again.
    if (news || !isRecording()) {
      news = false;
      reviews.request().catch(() => (news = true));
    }
  };
}
