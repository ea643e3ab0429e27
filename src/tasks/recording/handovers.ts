import type {Stop} from '../../core/ports/common';
import type {Statement} from '../../core/ports/storage';
import {displacedLoads, type Handover} from '../../core/session/takeOver';
import type {Database} from '../../database/Database';
import {readSession} from '../../database/sessions';
import {localStateStatement} from '../../database/statements';
import {oneAtATime} from '../oneAtATime';

const PREFIX = 'handover ';

export const keepHandover = (handover: Handover | null): Statement[] =>
  handover ? [localStateStatement(PREFIX + handover.sessionId, handover)] : [];

async function settleHandovers(database: Database): Promise<void> {
  const rows = await database.select<{json: string}>(
    `SELECT json FROM localState WHERE name LIKE '${PREFIX}%'`,
  );
  for (const {json} of rows) {
    const handover: Handover = JSON.parse(json);
    const records = await readSession(database, handover.sessionId);
    const displaced = displacedLoads(handover, records);
    if (displaced.length) {
      const knownLoadIds = records.loads.map(load => load.id);
      await database.save(
        displaced.map(record => ({table: 'loadEvents', record})),
        keepHandover({...handover, knownLoadIds}),
      );
    }
  }
}

/** Keeps a fill from counting twice in the sessions that this phone took over and closed. */
export function watchHandovers(database: Database): Stop {
  const settling = oneAtATime(() => settleHandovers(database));
  // One that fails is made again at the next change.
  const settle = (): Promise<void> => settling.request().catch(() => {});
  void settle();
  return database.subscribe(({tables}) => {
    if (tables.includes('sessions') || tables.includes('loadEvents')) {
      void settle();
    }
  });
}
