import {
  calibrated,
  tared,
  type CalibrationFault,
} from '../../core/live/calibration';
import type {NearbyScale} from '../../core/ports/bluetooth';
import {TABLES} from '../../core/records/tables';
import type {Equipment, Scale} from '../../core/records/types';
import {saveStatements} from '../../database/statements';
import type {Workspace} from '../Workspace';
import type {ScaleFeed} from './ScaleFeed';
import {openSessions, refuseOtherThanInUse} from './selection';

type Site = Workspace & {scale: ScaleFeed};

/**
 * A scale that has only been paired has no zero of its own. Its record is stamped older than any
 * other, so a tare made on another phone wins even if this one has yet to hear of it.
 */
const UNTARED_STAMP = 1;

async function findEquipment({database}: Site, id: string): Promise<Equipment> {
  const equipment = await database.get('equipment', id);
  if (!equipment || equipment.deleted) {
    throw new Error('This equipment has been deleted.');
  }
  return equipment;
}

/** Throws the reason, if changing this equipment's scale or its zero would spoil a field's total. */
export async function checkScaleIsFree(
  site: Site,
  equipmentId: string,
): Promise<void> {
  const {scaleId} = await findEquipment(site, equipmentId);
  for (const session of await openSessions(site.database)) {
    const busy = await site.database.get('equipment', session.equipmentId);
    if (busy?.id === equipmentId || (scaleId && busy?.scaleId === scaleId)) {
      const where =
        session.deviceId === site.deviceId ? '' : ' on another phone';
      throw new Error(
        `${busy.name} has a field open${where}. Changing its scale now would spoil the total, so finish that field first.`,
      );
    }
  }
  await refuseOtherThanInUse(site, equipmentId);
}

/** Gives the equipment this scale and links to it. A scale that is already known keeps its zero. */
export async function pairScale(
  site: Site,
  equipmentId: string,
  {serial, name}: Pick<NearbyScale, 'serial' | 'name'>,
): Promise<void> {
  const {database, devices} = site;
  await checkScaleIsFree(site, equipmentId);
  const known = await database.get('scales', serial);
  const equipment = await findEquipment(site, equipmentId);
  const scale = {
    id: serial,
    name: name.trim().slice(0, TABLES.scales.name.maxLength) || serial,
    tareOffsetsKg: [0, 0],
    calibrationFactors: [1, 1],
    lastSeenAt: null,
  };
  await database.commit(
    [
      ...(known
        ? []
        : saveStatements({table: 'scales', record: scale}, UNTARED_STAMP)),
      ...saveStatements(
        {table: 'equipment', record: {...equipment, scaleId: serial}},
        devices.clock.wallMs(),
      ),
    ],
    {tables: ['scales', 'equipment', 'syncMeta'], origin: 'edit'},
  );
  await site.scale.select(equipmentId);
}

/** Saves what `change` makes of the scale at the tank's settled weight, or returns why not. */
async function adjust<Fault extends string>(
  site: Site,
  equipmentId: string,
  tankIndex: number,
  change: (scale: Scale, grossKg: number) => Scale | Fault,
): Promise<Fault | 'unsettled' | 'saved'> {
  await checkScaleIsFree(site, equipmentId);
  await site.scale.select(equipmentId);
  const {scale} = site.scale.store.getState();
  const grossKg = site.scale.referenceGrossKg(tankIndex);
  if (!scale || grossKg === null) {
    return 'unsettled';
  }
  const changed = change(scale, grossKg);
  if (typeof changed === 'string') {
    return changed;
  }
  await site.database.put('scales', changed);
  await site.scale.refresh();
  return 'saved';
}

export const tareTank = (
  site: Site,
  equipmentId: string,
  tankIndex: number,
): Promise<'unsettled' | 'saved'> =>
  adjust<never>(site, equipmentId, tankIndex, (scale, grossKg) =>
    tared(scale, tankIndex, grossKg),
  );

export const calibrateTank = (
  site: Site,
  equipmentId: string,
  tankIndex: number,
  knownKg: number,
): Promise<CalibrationFault | 'unsettled' | 'saved'> =>
  adjust(site, equipmentId, tankIndex, (scale, grossKg) =>
    calibrated(scale, tankIndex, grossKg, knownKg),
  );
