import {OPEN_STATES} from '../../core/records/tables';
import {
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

/** Why changing this equipment's scale or its zero would spoil a field's total; null if it would not. */
export async function whyScaleIsBusy(
  workspace: Workspace,
  equipmentId: string,
  {linking = true} = {},
): Promise<string | null> {
  const {database, deviceId} = workspace;
  const equipment = await database.get('equipment', equipmentId);
  if (!equipment || equipment.deleted) {
    return 'This equipment has been deleted.';
  }
  const {scaleId} = equipment;
  for (const session of await openSessions(database)) {
    const busy = await database.get('equipment', session.equipmentId);
    if (
      busy &&
      (busy.id === equipmentId || (scaleId && busy.scaleId === scaleId))
    ) {
      const where = session.deviceId === deviceId ? '' : ' on another phone';
      return `${busy.name} has a field open${where}. Changing its scale now would spoil the total, so finish that field first.`;
    }
  }
  return linking ? whyNotSelectable(workspace, equipmentId) : null;
}

export interface Selection {
  equipment: Equipment | null;
  scale: Scale | null;
  /** Why this phone is on it. With no claim it is only shown, and its scale is left for the cab. */
  claim: 'recording' | 'chosen' | null;
}

/** The equipment in use, else the one chosen on this phone, else the one that is shown already, else any. */
export async function loadSelection(
  workspace: Workspace,
  shown: Equipment | null,
): Promise<Selection> {
  const {database} = workspace;
  let equipment = await equipmentInUse(workspace);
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
  const scale = equipment?.scaleId
    ? await database.get('scales', equipment.scaleId)
    : null;
  return {equipment, scale, claim};
}
