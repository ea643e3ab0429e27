import type {Stop} from '../../core/ports/common';
import {reaccounted} from '../../core/session/reaccount';
import {changesOf} from '../../core/session/records';
import {readPages, sharedSessions} from '../../database/log';
import {readSession} from '../../database/sessions';
import {localStateStatement} from '../../database/statements';
import {oneAtATime} from '../oneAtATime';
import type {Workspace} from '../Workspace';
import {readPrevious} from './readMemory';

const REVIEWED = 'reviewedLogs';

async function review({
  database,
  deviceId,
  notifier,
}: Workspace): Promise<void> {
  const reviewed =
    (await database.localState<Record<string, string>>(REVIEWED)) ?? {};
  const shared = await sharedSessions(database, deviceId);
  const due = shared.filter(({id, extent}) => reviewed[id] !== extent);
  for (const {id} of due) {
    const saved = await readSession(database, id, {withDeletedLoads: true});
    const {equipmentId, finishedAt} = saved.session;
    const previous = await readPrevious(database, equipmentId, saved.session);
    const equipment = await database.get('equipment', equipmentId);
    const pages = await readPages(
      database,
      equipmentId,
      previous?.session ?? null,
      finishedAt,
    );
    const records =
      equipment && reaccounted(saved, {equipment, pages, previous});
    if (records) {
      await database.save(changesOf(records));
      notifier.notify(
        'A saved field was revised',
        "Another phone's log of it has arrived. Reports has the new amounts.",
      );
    }
  }
  if (due.length) {
    const extents = Object.fromEntries(
      shared.map(({id, extent}) => [id, extent]),
    );
    await database.save([], [localStateStatement(REVIEWED, extents)]);
  }
}

/** Works out again the saved sessions in which this phone and another both had a hand, as the other's log comes in. */
export function watchLateLogs(workspace: Workspace): Stop {
  const reviews = oneAtATime(() => review(workspace));
  // One that fails is made again at the next arrival.
  const request = (): Promise<void> => reviews.request().catch(() => {});
  void request();
  return workspace.database.subscribe(({origin, tables}) => {
    if (
      origin === 'sync' &&
      (tables.includes('logPages') || tables.includes('sessions'))
    ) {
      void request();
    }
  });
}
