import {changesOf} from '../core/session/records';
import {corrected} from '../core/session/correction';
import type {SessionRecords} from '../core/session/records';
import type {WeightSample} from '../core/records/types';
import type {Database} from './Database';
import {fromRows} from './rows';

const PLOT_SPANS = 360;

export async function readSession(
  database: Database,
  id: string,
  {withDeletedLoads = false} = {},
): Promise<SessionRecords> {
  const session = await database.get('sessions', id);
  if (!session) {
    throw new Error('This session is not on this phone yet.');
  }
  return {
    session,
    tanks: await database.list(
      'tankAssignments',
      'sessionId = ? ORDER BY tankIndex',
      [id],
    ),
    loads: fromRows(
      'loadEvents',
      await database.select(
        `SELECT * FROM loadEvents WHERE sessionId = ? AND deleted <= ${Number(withDeletedLoads)} ORDER BY at, id`,
        [id],
      ),
    ),
  };
}

/**
 * The equipment's latest closed session. A discarded one counts, or its fills would be
 * offered again.
 */
export async function lastSessionOf(
  database: Database,
  equipmentId: string,
): Promise<SessionRecords | null> {
  // The one that no other follows. Dates alone would not do, since the phone's clock can be set back.
  const [last] = await database.list(
    'sessions',
    `equipmentId = ? AND state IN ('finished', 'discarded') AND id NOT IN (
       SELECT previousId FROM sessions WHERE equipmentId = ? AND previousId IS NOT NULL AND deleted = 0)
     ORDER BY finishedAt DESC LIMIT 1`,
    [equipmentId, equipmentId],
  );
  return last ? readSession(database, last.id) : null;
}

export type PlotSample = Pick<WeightSample, 'tankIndex' | 'kg' | 'at' | 'mode'>;

export const readSamples = (
  database: Database,
  sessionId: string,
): Promise<PlotSample[]> =>
  database.select(
    'SELECT tankIndex, kg, at, mode FROM samples WHERE sessionId = ? AND deleted = 0 ORDER BY at',
    [sessionId],
  );

/** Each tank's last sample in each of a few hundred equal spans, which is all that a plot can show. */
export const readPlotSamples = (
  database: Database,
  sessionId: string,
): Promise<PlotSample[]> =>
  database.select(
    `SELECT tankIndex, kg, MAX(at) AS at, mode FROM samples WHERE sessionId = ? AND deleted = 0
     GROUP BY tankIndex, at / (SELECT 1 + (MAX(at) - MIN(at)) / ${PLOT_SPANS} FROM samples WHERE sessionId = ?)
     ORDER BY 3`,
    [sessionId, sessionId],
  );

export async function saveCorrection(
  database: Database,
  edited: SessionRecords,
): Promise<void> {
  const records = corrected(
    await readSession(database, edited.session.id),
    edited,
  );
  if (records) {
    await database.save(changesOf(records));
  }
}

/** Discards a saved session, or brings a discarded one back. */
export async function setSavedState(
  database: Database,
  id: string,
  state: 'finished' | 'discarded',
): Promise<void> {
  const {session} = await readSession(database, id);
  await database.put('sessions', {...session, state});
}
