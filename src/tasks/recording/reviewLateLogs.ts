import {reaccounted} from '../../core/session/reaccount';
import {changesOf} from '../../core/session/records';
import {hasStrayLoad, revisedParts, wholeOf} from '../../core/session/split';
import type {Database} from '../../database/Database';
import {
  readPages,
  sharedSessions,
  type SharedSession,
} from '../../database/log';
import {readParts} from '../../database/splits';
import {localStateStatement} from '../../database/statements';
import {oneAtATime} from '../oneAtATime';
import type {Workspace} from '../Workspace';
import {readPrevious} from './readMemory';

const NEWS = ['logPages', 'sessions', 'tankAssignments', 'loadEvents'];
const REVIEWED = 'reviewedLogs';
/** Two versions of the app may read one log differently, and must not undo each other for ever. */
const MAX_REVISIONS = 3;

/** `revisions` counts those made on these logs. */
type Reviewed = Record<string, SharedSession & {revisions: number}>;

/** False if its figures stand. */
async function revise(
  database: Database,
  {id, nextAt}: SharedSession,
): Promise<boolean> {
  const parts = await readParts(database, id);
  const saved = wholeOf(parts);
  const {equipmentId} = saved.session;
  const previous = await readPrevious(database, equipmentId, saved.session);
  const equipment = await database.get('equipment', equipmentId);
  const pages = await readPages(
    database,
    equipmentId,
    previous?.session ?? null,
    nextAt,
  );
  const split = parts.length > 1;
  const records =
    (equipment && reaccounted(saved, {equipment, pages, previous})) ??
    (split && hasStrayLoad(parts[parts.length - 1]) ? saved : null);
  if (records) {
    const revised = split ? revisedParts(parts, records) : [records];
    await database.save(revised.flatMap(part => changesOf(part, ...parts)));
  }
  return !!records;
}

async function review({
  database,
  deviceId,
  notifier,
}: Workspace): Promise<void> {
  const before = (await database.localState<Reviewed>(REVIEWED)) ?? {};
  const reviewed: Reviewed = {};
  let [looked, revised] = [false, false];
  for (const shared of await sharedSessions(database, deviceId)) {
    const last = before[shared.id];
    const sameLogs = last?.logs === shared.logs;
    let revisions = sameLogs ? last.revisions : 0;
    if (
      !(sameLogs && last.amounts === shared.amounts) &&
      revisions < MAX_REVISIONS
    ) {
      looked = true;
      if (await revise(database, shared)) {
        revised = true;
        revisions++;
      }
    }
    reviewed[shared.id] = {...shared, revisions};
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
