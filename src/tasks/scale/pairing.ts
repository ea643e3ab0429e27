import type {Shown} from '../../core/indicators/formats';
import {unpressed, type IndicatorUnit} from '../../core/indicators/keys';
import type {NearbyScale} from '../../core/ports/bluetooth';
import {TABLES} from '../../core/records/tables';
import type {Change, Draft, Equipment, Scale} from '../../core/records/types';
import {same} from '../../core/sync/parts';
import type {Database} from '../../database/Database';
import {laterThan} from './IndicatorSource';
import type {Site} from './ScaleFeed';
import {idleEquipment, refuseIfRecordingOther, scaleOf} from './selection';

type Device = Pick<NearbyScale, 'id' | 'name'>;

/** What the operator has confirmed of the indicator behind an adapter. */
interface CheckedIndicator {
  format: string;
  /** For a format that sends none. */
  unit: IndicatorUnit;
  scaleOfTank: number[];
  /** What each scale of the line showed. */
  scales: Shown[];
}

/** Each machine, with the ids that its scale goes by in a search. */
export async function scaleUsers(
  database: Database,
): Promise<(Equipment & {deviceIds: string[]})[]> {
  const scales = await database.list('scales');
  return (await database.list('equipment')).map(equipment => ({
    ...equipment,
    deviceIds: scales
      .filter(scale => scale.id === equipment.scaleId)
      .flatMap(scale => scale.adapterIds ?? scale.id),
  }));
}

/** The equipment, if it may be paired. An adapter may be sought with a field open, as by a phone that takes it over. */
export async function openPairing(site: Site, id: string): Promise<Equipment> {
  const equipment = await site.database.get('equipment', id);
  const finding = (await scaleOf(site.database, equipment))?.indicator;
  if (!finding || equipment!.deleted) {
    await idleEquipment(site, id);
  }
  await refuseIfRecordingOther(site, id);
  return equipment!;
}

function newScale({devices}: Site, {id, name}: Device): Draft<Scale> {
  const factorSince = Math.round(devices.clock.wallMs());
  const setup = {heldKg: 0, factorSince, undo: null};
  return {
    id,
    name: name.trim().slice(0, TABLES.scales.name.maxLength) || id,
    tareOffsetsKg: [0, 0],
    calibrationFactors: [1, 1],
    tankSetups: [setup, setup],
    lastSeenAt: null,
  };
}

async function assign(
  site: Site,
  from: Equipment,
  scaleId: string | null,
  changes: Change[] = [],
): Promise<void> {
  const record = {...from, scaleId};
  await site.database.save([...changes, {table: 'equipment', record, from}]);
  await (scaleId ? site.scale.select(from.id) : site.scale.refresh());
}

/** Gives the equipment this scale and links to it. A scale that is already known keeps its zero. */
export async function pairScale(
  site: Site,
  equipmentId: string,
  device: Device,
): Promise<void> {
  const equipment = await idleEquipment(site, equipmentId);
  const record = newScale(site, device);
  // As nothing is changed from it, a zero set on any phone stands, even if this one has yet to hear of it.
  const change: Change = {table: 'scales', record, from: record};
  await assign(site, equipment, record.id, [change]);
}

export const unpairScale = async (site: Site, id: string): Promise<void> =>
  assign(site, await idleEquipment(site, id), null);

/**
 * Links the equipment to the indicator behind an adapter. True if that is the one that it has already, as when a
 * second phone finds it: the zero and the keys then stand, and a field may be open.
 */
export async function pairAdapter(
  site: Site,
  equipmentId: string,
  adapter: Device,
  {format, unit, scaleOfTank, scales}: CheckedIndicator,
): Promise<boolean> {
  const {database, devices} = site;
  const equipment = await openPairing(site, equipmentId);
  const present = await scaleOf(database, equipment);
  const former = present?.indicator;
  const sameScales = same(former?.scaleOfTank, scaleOfTank);
  const found = sameScales && former?.format === format;
  if (!found) {
    await idleEquipment(site, equipmentId);
  }
  const sameAdapter = sameScales && present?.adapterIds?.includes(adapter.id);
  const from = found || sameAdapter ? present : null;
  const scale = from ?? newScale(site, {...adapter, id: devices.newId()});
  const keys = scaleOfTank.map((at, tank) => {
    const shown = scales[at];
    const kept = from?.indicator?.keys[tank];
    return kept
      ? {...kept, unit: shown.unit ? kept.unit : unit}
      : unpressed(shown, unit);
  });
  const {unitInDoubt} = site.scale.store.getState();
  const notedAt = laterThan(former?.notedAt ?? 0, devices.clock);
  const indicator =
    found && same(keys, former.keys) && !unitInDoubt
      ? former
      : {format, scaleOfTank, keys, step: null, notedAt};
  const ids = new Set([adapter.id, ...(scale.adapterIds ?? [])]);
  const adapterIds = [...ids].slice(0, TABLES.scales.adapterIds.maxLength);
  const changes: Change[] = [
    {table: 'scales', record: {...scale, adapterIds, indicator}, from},
  ];
  // An adapter that has moved to this machine must no longer speak for the one that it was on.
  for (const user of await scaleUsers(database)) {
    if (user.scaleId !== scale.id && user.deviceIds.includes(adapter.id)) {
      const left = (await scaleOf(
        database,
        await idleEquipment(site, user.id),
      ))!;
      const others = user.deviceIds.filter(id => id !== adapter.id);
      const record = {...left, adapterIds: others};
      changes.push({table: 'scales', record, from: left});
    }
  }
  await assign(site, equipment, scale.id, changes);
  return found;
}
