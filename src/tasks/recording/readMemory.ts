import type {Equipment} from '../../core/records/types';
import type {SessionRecords} from '../../core/session/records';
import {Weigher} from '../../core/session/Weigher';
import {lastPageSeq, readPages} from '../../database/log';
import {lastSessionOf, readSession} from '../../database/sessions';
import type {Database} from '../../database/Database';
import type {Workspace} from '../Workspace';

/** The session that an open one follows, or with none open, the machine's last. */
export async function readPrevious(
  database: Database,
  equipmentId: string,
  open: SessionRecords['session'] | undefined,
): Promise<SessionRecords | null> {
  if (!open) {
    return lastSessionOf(database, equipmentId);
  }
  const previous =
    open.previousId && (await database.get('sessions', open.previousId));
  return previous ? readSession(database, previous.id) : null;
}

export async function readWeigher(
  {database, devices, deviceId}: Workspace,
  equipment: Equipment,
  open: SessionRecords['session'] | undefined,
): Promise<Weigher> {
  const previous = await readPrevious(database, equipment.id, open);
  const memory = {
    equipment,
    previous,
    pages: await readPages(database, equipment.id, previous?.session ?? null),
    lastSeq: await lastPageSeq(database, equipment.id, deviceId),
    openSince: open?.startedAt ?? null,
  };
  return new Weigher(
    {
      equipmentId: equipment.id,
      deviceId,
      newId: () => devices.newId(),
    },
    memory,
    {
      wallMs: Math.round(devices.clock.wallMs()),
      monotonicMs: devices.clock.monotonicMs(),
    },
  );
}
