import type {SqlValue} from '../core/ports/storage';
import type {Neighbours, Side} from '../core/session/boundaries';
import {corrected} from '../core/session/correction';
import type {PlotSample} from '../core/session/plot';
import {changesOf, isOpen, type SessionRecords} from '../core/session/records';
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

async function readSide(
  database: Database,
  {id, equipmentId, previousId}: SessionRecords['session'],
  side: Side,
): Promise<SessionRecords[]> {
  const [next] = await (side === 'before'
    ? database.list('sessions', 'id = ?', [previousId ?? ''])
    : database.list(
        'sessions',
        'equipmentId = ? AND previousId = ? ORDER BY startedAt LIMIT 1',
        [equipmentId, id],
      ));
  return next
    ? [
        await readSession(database, next.id),
        ...(next.state === 'discarded'
          ? await readSide(database, next, side)
          : []),
      ]
    : [];
}

export const readNeighbours = async (
  database: Database,
  session: SessionRecords['session'],
): Promise<Neighbours> => ({
  before: await readSide(database, session, 'before'),
  after: await readSide(database, session, 'after'),
});

/** The parts of a split session have their samples in common, and each has those of its own time. */
function ownSamples(session: SessionRecords['session']): [string, SqlValue[]] {
  const {id, equipmentId, partOf, startedAt, finishedAt} = session;
  return partOf
    ? [
        `FROM samples WHERE deleted = 0 AND at BETWEEN ? AND ?
         AND sessionId IN (SELECT id FROM sessions WHERE equipmentId = ? AND partOf = ?)`,
        [startedAt, finishedAt ?? Number.MAX_SAFE_INTEGER, equipmentId, partOf],
      ]
    : ['FROM samples WHERE deleted = 0 AND sessionId = ?', [id]];
}

export function readSamples(
  database: Database,
  session: SessionRecords['session'],
): Promise<PlotSample[]> {
  const [own, params] = ownSamples(session);
  return database.select(
    `SELECT tankIndex, kg, at, mode ${own} ORDER BY at`,
    params,
  );
}

/** Each tank's last sample in each of a few hundred equal spans, which is all that a plot can show. */
export function readPlotSamples(
  database: Database,
  session: SessionRecords['session'],
): Promise<PlotSample[]> {
  const [own, params] = ownSamples(session);
  return database.select(
    `SELECT tankIndex, kg, MAX(at) AS at, mode ${own}
     GROUP BY tankIndex, at / (SELECT 1 + (MAX(at) - MIN(at)) / ${PLOT_SPANS} ${own}) ORDER BY 3`,
    [...params, ...params],
  );
}

/**
 * Saves what differs from the versions that were `opened`, so that another phone's corrections survive. An open
 * session is left to the phone that records it, whose log takes its start from the end before it.
 */
export function saveCorrections(
  database: Database,
  edits: SessionRecords[],
  opened: SessionRecords[],
): Promise<void> {
  return database.save(
    edits.flatMap(edited => {
      const from = opened.find(
        ({session}) => session.id === edited.session.id,
      )!;
      const records = !isOpen(from.session) && corrected(from, edited);
      return records ? changesOf(records, from) : [];
    }),
  );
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
