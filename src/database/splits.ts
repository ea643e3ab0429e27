import {logCutter, sampleCutter, type Cutter} from '../core/session/cuts';
import {changesOf, type SessionRecords} from '../core/session/records';
import {isSplitOff, joined, type Parts} from '../core/session/split';
import type {Database} from './Database';
import {readPages} from './log';
import {readSamples, readSession} from './sessions';

export async function readCutter(
  database: Database,
  whole: SessionRecords,
): Promise<Cutter> {
  const {session} = whole;
  const {equipmentId, fieldId, startedAt, finishedAt} = session;
  const equipment = await database.get('equipment', equipmentId);
  const field = await database.get('fields', fieldId);
  const previous =
    session.previousId && (await database.get('sessions', session.previousId));
  const pages = await readPages(
    database,
    equipmentId,
    previous || {id: '', finishedAt: startedAt},
    finishedAt,
  );
  const sizes = {widthM: equipment?.widthM ?? null, fieldHa: field?.areaHa};
  return (
    logCutter(whole, pages, sizes) ??
    sampleCutter(whole, await readSamples(database, session))
  );
}

/** A saved session, after those that were split off it. Deleted loads are included. */
export async function readParts(
  database: Database,
  id: string,
): Promise<SessionRecords[]> {
  const last = await readSession(database, id, {withDeletedLoads: true});
  const {previousId, partOf} = last.session;
  const before = partOf && (await database.get('sessions', previousId ?? ''));
  return before && before.partOf === partOf && isSplitOff(before)
    ? [...(await readParts(database, before.id)), last]
    : [last];
}

async function checkUnchanged(
  database: Database,
  opened: SessionRecords,
): Promise<void> {
  const stored = await readSession(database, opened.session.id);
  if (JSON.stringify(stored) !== JSON.stringify(opened)) {
    throw new Error(
      'This session has just been changed. Check the amounts and try again.',
    );
  }
}

export async function saveSplit(
  database: Database,
  whole: SessionRecords,
  parts: Parts,
): Promise<void> {
  await checkUnchanged(database, whole);
  await database.save(parts.flatMap(part => changesOf(part, whole)));
}

/** Undoes a split, whether it was made in the cab or afterwards. Resolves to the id of the one session. */
export async function saveJoin(
  database: Database,
  parts: Parts,
  fieldId: string,
): Promise<string> {
  const [first, second] = parts;
  await Promise.all(parts.map(part => checkUnchanged(database, part)));
  const sameProducts = first.tanks.every(
    (tank, index) => tank.productId === second.tanks[index].productId,
  );
  if (!sameProducts) {
    throw new Error(
      'The two parts now have different products. Correct one of them first.',
    );
  }
  const gone = {
    session: {...first.session, deleted: true},
    tanks: first.tanks.map(tank => ({...tank, deleted: true})),
    loads: [],
  };
  await database.save([
    ...changesOf(joined(parts, fieldId), ...parts),
    ...changesOf(gone),
  ]);
  return second.session.id;
}
