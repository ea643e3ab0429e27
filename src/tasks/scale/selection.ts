import {
  OPEN_STATES,
  type Equipment,
  type Scale,
  type Session,
} from '../../core/records/types';
import type {Database} from '../../database/Database';
import type {Workspace} from '../Workspace';

export const SELECTED_EQUIPMENT = 'selectedEquipment';

export const openSessions = (database: Database): Promise<Session[]> =>
  database.list(
    'sessions',
    `state IN (${OPEN_STATES.map(() => '?').join(', ')}) ORDER BY startedAt DESC`,
    [...OPEN_STATES],
  );

/** The equipment of this phone's open session. The phone stays on it until the session ends. */
async function equipmentInUse({
  database,
  deviceId,
}: Workspace): Promise<Equipment | null> {
  const session = (await openSessions(database)).find(
    open => open.deviceId === deviceId,
  );
  return session ? database.get('equipment', session.equipmentId) : null;
}

export async function whyNotSelectable(
  workspace: Workspace,
  equipmentId: string | null,
): Promise<string | null> {
  const inUse = await equipmentInUse(workspace);
  return inUse && inUse.id !== equipmentId
    ? `This phone is recording a field with ${inUse.name}. Finish that field first.`
    : null;
}

export function refuseFor(reason: string | null): void {
  if (reason !== null) {
    throw new Error(reason);
  }
}

/** The equipment in use, else the selected one, else the one edited last. */
export async function loadSelection(
  workspace: Workspace,
): Promise<{equipment: Equipment | null; scale: Scale | null}> {
  const {database} = workspace;
  let equipment = await equipmentInUse(workspace);
  if (!equipment) {
    const selectedId = await database.localState<string>(SELECTED_EQUIPMENT);
    [equipment = null] = await database.list(
      'equipment',
      '1 ORDER BY id = ? DESC, updatedAt DESC LIMIT 1',
      [selectedId ?? ''],
    );
  }
  const scale = equipment?.scaleId
    ? await database.get('scales', equipment.scaleId)
    : null;
  return {equipment, scale};
}
