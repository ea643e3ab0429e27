import type {EpochMs} from '../core/records/types';
import {logCutter, sampleCutter, type Cutter} from '../core/session/cuts';
import {editsOf, type SessionRecords} from '../core/session/records';
import {joined, type Parts} from '../core/session/split';
import type {Memory} from '../core/session/Weigher';
import type {Database} from './Database';
import {readPages} from './log';
import {readPrevious, readSession, readSpacedSamples} from './sessions';

/** All those of two hours. A longer session is still cut to a thousandth of its length. */
const CUT_SAMPLES = 1440;

/** What bears on a saved session, with the log up to `untilAt`. Null until its equipment is on this phone. */
export async function readMemory(
  database: Database,
  session: SessionRecords['session'],
  untilAt: EpochMs | null,
): Promise<Required<Memory> | null> {
  const equipment = await database.get('equipment', session.equipmentId);
  const previous = await readPrevious(database, session);
  const pages = await readPages(
    database,
    session.equipmentId,
    previous?.session,
    untilAt,
  );
  return equipment && {equipment, previous, pages};
}

export async function readCutter(
  database: Database,
  whole: SessionRecords,
): Promise<Cutter> {
  const {session} = whole;
  const memory = await readMemory(database, session, session.finishedAt);
  const field = await database.get('fields', session.fieldId);
  return (
    (memory && logCutter(whole, memory, field?.areaHa)) ??
    sampleCutter(whole, await readSpacedSamples(database, session, CUT_SAMPLES))
  );
}

/** A saved session, after those that were split off it since, and so have no taps of their own in the log. Deleted loads are included. */
export async function readParts(
  database: Database,
  id: string,
): Promise<SessionRecords[]> {
  const last = await readSession(database, id, {withDeletedLoads: true});
  const {previousId, partOf} = last.session;
  const splitOff = previousId?.startsWith(`${partOf}.`);
  return [...(splitOff ? await readParts(database, previousId!) : []), last];
}

async function replace(
  database: Database,
  opened: SessionRecords[],
  edited: SessionRecords[],
): Promise<void> {
  for (const records of opened) {
    const stored = await readSession(database, records.session.id);
    if (JSON.stringify(stored) !== JSON.stringify(records)) {
      throw new Error(
        'This session has just been changed. Check the amounts and try again.',
      );
    }
  }
  await database.save(editsOf(opened, edited));
}

export const saveSplit = (
  database: Database,
  whole: SessionRecords,
  parts: Parts,
): Promise<void> => replace(database, [whole], parts);

/** Undoes a split, whether it was made in the cab or afterwards. Resolves to the id of the one session. */
export async function saveJoin(
  database: Database,
  parts: Parts,
  fieldId: string,
): Promise<string> {
  const [first, second] = parts.map(({tanks}) =>
    tanks.map(tank => tank.productId).join(),
  );
  if (first !== second) {
    throw new Error(
      'The two parts now have different products. Correct one of them first.',
    );
  }
  await replace(database, parts, [joined(parts, fieldId)]);
  return parts[1].session.id;
}
