import {OPEN_STATES} from '../../core/records/tables';
import {
  type Equipment,
  type Scale,
  type Session,
} from '../../core/records/types';
import type {Database} from '../../database/Database';
import type {Workspace} from '../Workspace';

export const SELECTED_EQUIPMENT = 'selectedEquipment';

export interface Selection {
  equipment: Equipment | null;
  scale: Scale | null;
  /** Why this phone is on it. With no claim it is only shown, and its scale is left for the cab. */
  claim: 'recording' | 'chosen' | null;
}

export const openSessions = (database: Database): Promise<Session[]> =>
  database.list(
    'sessions',
    `state IN (${OPEN_STATES.map(() => '?').join(', ')}) ORDER BY startedAt DESC`,
    [...OPEN_STATES],
  );

export const scaleOf = async (
  database: Database,
  equipment: Equipment | null,
): Promise<Scale | null> =>
  equipment?.scaleId ? database.get('scales', equipment.scaleId) : null;

/** The equipment of this phone's open session. The phone stays on it until the session ends. */
async function equipmentInUse(site: Workspace): Promise<Equipment | null> {
  const sessions = await openSessions(site.database);
  const own = sessions.find(({deviceId}) => deviceId === site.deviceId);
  return own ? site.database.get('equipment', own.equipmentId) : null;
}

export async function refuseIfRecordingOther(
  site: Workspace,
  equipmentId: string | null,
): Promise<void> {
  const inUse = await equipmentInUse(site);
  if (inUse && inUse.id !== equipmentId) {
    throw new Error(
      `This phone is recording a field with ${inUse.name}. Finish that field first.`,
    );
  }
}

/** The equipment, unless changing its scale or its zero would spoil a field's total. */
export async function idleEquipment(
  {database, deviceId}: Workspace,
  equipmentId: string,
): Promise<Equipment> {
  const equipment = await database.get('equipment', equipmentId);
  if (!equipment || equipment.deleted) {
    throw new Error('This equipment has been deleted.');
  }
  for (const session of await openSessions(database)) {
    const busy = await database.get('equipment', session.equipmentId);
    const sameScale = equipment.scaleId && busy?.scaleId === equipment.scaleId;
    if (busy && (busy.id === equipmentId || sameScale)) {
      const where = session.deviceId === deviceId ? '' : ' on another phone';
      throw new Error(
        `${busy.name} has a field open${where}. Changing its scale now would spoil the total, so finish that field first.`,
      );
    }
  }
  return equipment;
}

/** The equipment in use, else the one chosen on this phone, else the one that is shown already, else any. */
export async function loadSelection(
  site: Workspace,
  shown: Equipment | null,
): Promise<Selection> {
  const {database} = site;
  let equipment = await equipmentInUse(site);
  let claim: Selection['claim'] = 'recording';
  if (!equipment) {
    const selectedId = await database.localState<string>(SELECTED_EQUIPMENT);
    [equipment = null] = await database.list(
      'equipment',
      '1 ORDER BY id = ? DESC, id = ? DESC, updatedAt LIMIT 1',
      [selectedId ?? '', shown?.id ?? ''],
    );
    claim = equipment?.id === selectedId ? 'chosen' : null;
  }
  return {equipment, scale: await scaleOf(database, equipment), claim};
}
