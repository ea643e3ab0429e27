import type {SqlValue} from '../core/ports/storage';
import type {Neighbours, Side} from '../core/session/boundaries';
import {corrected} from '../core/session/correction';
import type {PlotSample} from '../core/session/plot';
import {editsOf, isOpen, type SessionRecords} from '../core/session/records';
import type {Database} from './Database';
import {fromRows} from './rows';

type Saved = SessionRecords['session'];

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

export async function readPrevious(
  database: Database,
  {previousId}: Saved,
): Promise<SessionRecords | null> {
  const previous = await database.get('sessions', previousId ?? '');
  return previous && readSession(database, previous.id);
}

async function readSide(
  database: Database,
  {id, equipmentId, previousId}: Saved,
  side: Side,
): Promise<SessionRecords[]> {
  const [next] = await (side === 'before'
    ? database.list('sessions', 'id = ?', [previousId ?? ''])
    : database.list(
        'sessions',
        'equipmentId = ? AND previousId = ? ORDER BY startedAt LIMIT 1',
        [equipmentId, id],
      ));
  const further =
    next?.state === 'discarded' ? await readSide(database, next, side) : [];
  return next ? [await readSession(database, next.id), ...further] : [];
}

export const readNeighbours = async (
  database: Database,
  session: Saved,
): Promise<Neighbours> => ({
  before: await readSide(database, session, 'before'),
  after: await readSide(database, session, 'after'),
});

/** The parts of a split session have their samples in common. */
const ownersOf = ({id, equipmentId, partOf}: Saved): [string, SqlValue[]] =>
  partOf
    ? [
        'sessionId IN (SELECT id FROM sessions WHERE equipmentId = ? AND partOf = ?)',
        [equipmentId, partOf],
      ]
    : ['sessionId = ?', [id]];

/** Each part has those of its own time. */
export function readSamples(
  database: Database,
  session: Saved,
): Promise<PlotSample[]> {
  const {partOf, startedAt, finishedAt} = session;
  const [owners, params] = ownersOf(session);
  return database.select(
    `SELECT tankIndex, kg, at, mode FROM samples WHERE ${owners} AND at BETWEEN ? AND ? AND deleted = 0 ORDER BY at`,
    [...params, partOf ? startedAt : 0, (partOf && finishedAt) || 1e15],
  );
}

/** Each tank's last sample by each of `count` evenly spaced moments of a saved session. The index finds them without reading the rest. */
export function readSpacedSamples(
  database: Database,
  session: Saved,
  count: number,
): Promise<PlotSample[]> {
  const {startedAt, finishedAt} = session;
  const [owners, params] = ownersOf(session);
  return database.select(
    `WITH RECURSIVE moments(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM moments LIMIT ${count})
     SELECT tankIndex, kg, at, mode FROM samples WHERE id IN (
       SELECT (SELECT id FROM samples WHERE sessionId = tank.sessionId AND tankIndex = tank.tankIndex AND deleted = 0
               AND at <= ${startedAt} + n * ${finishedAt! - startedAt} / ${count} ORDER BY at DESC LIMIT 1)
       FROM tankAssignments AS tank, moments WHERE ${owners})
     ORDER BY at`,
    params,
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
      return records ? editsOf([from], [records]) : [];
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
