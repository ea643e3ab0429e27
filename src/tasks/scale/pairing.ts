import type {Shown} from '../../core/indicators/formats';
import type {IndicatorUnit} from '../../core/indicators/keys';
import type {NearbyScale} from '../../core/ports/bluetooth';
import {TABLES} from '../../core/records/tables';
import type {Change, Draft, Scale} from '../../core/records/types';
import {same} from '../../core/sync/parts';
import type {Database} from '../../database/Database';
import type {Site} from './ScaleFeed';
import {refuseFor, whyNotSelectable, whyScaleIsBusy} from './selection';

type Device = Pick<NearbyScale, 'id' | 'name'>;

/** What the operator has confirmed of the indicator behind an adapter. */
export interface CheckedIndicator {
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
): Promise<{id: string; name: string; deviceIds: string[]}[]> {
  const scales = await database.list('scales');
  return (await database.list('equipment')).map(({id, name, scaleId}) => ({
    id,
    name,
    deviceIds: scales
      .filter(scale => scale.id === scaleId)
      .flatMap(scale => scale.adapterIds ?? scale.id),
  }));
}

function newScale({devices}: Site, {id, name}: Device): Draft<Scale> {
  const setup = {
    heldKg: 0,
    factorSince: Math.round(devices.clock.wallMs()),
    undo: null,
  };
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
  equipmentId: string,
  scaleId: string | null,
  changes: Change[] = [],
): Promise<void> {
  const from = (await site.database.get('equipment', equipmentId))!;
  await site.database.save([
    ...changes,
    {table: 'equipment', record: {...from, scaleId}, from},
  ]);
  await (scaleId ? site.scale.select(equipmentId) : site.scale.refresh());
}

/** Gives the equipment this scale and links to it. A scale that is already known keeps its zero. */
export async function pairScale(
  site: Site,
  equipmentId: string,
  device: Device,
): Promise<void> {
  refuseFor(await whyScaleIsBusy(site, equipmentId));
  const record = newScale(site, device);
  // As nothing is changed from it, a zero set on any phone stands, even if this one has yet to hear of it.
  await assign(site, equipmentId, record.id, [
    {table: 'scales', record, from: record},
  ]);
}

export async function unpairScale(
  site: Site,
  equipmentId: string,
): Promise<void> {
  refuseFor(await whyScaleIsBusy(site, equipmentId, {linking: false}));
  await assign(site, equipmentId, null);
}

/** An adapter that has moved to this machine must no longer speak for the one that it was on. */
async function takeFromOthers(
  site: Site,
  adapterId: string,
  keeperId: string,
): Promise<Change[]> {
  const {database} = site;
  const others = (await database.list('scales')).filter(
    ({id, adapterIds}) => id !== keeperId && adapterIds?.includes(adapterId),
  );
  for (const other of others) {
    for (const {id} of await database.list('equipment', 'scaleId = ?', [
      other.id,
    ])) {
      refuseFor(await whyScaleIsBusy(site, id, {linking: false}));
    }
  }
  return others.map(from => ({
    table: 'scales',
    record: {
      ...from,
      adapterIds: from.adapterIds!.filter(id => id !== adapterId),
    },
    from,
  }));
}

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
  const {scaleId} = (await database.get('equipment', equipmentId))!;
  const present = scaleId ? await database.get('scales', scaleId) : null;
  const former = present?.indicator;
  const sameScales = same(former?.scaleOfTank, scaleOfTank);
  const found = sameScales && former?.format === format;
  refuseFor(
    await (found ? whyNotSelectable : whyScaleIsBusy)(site, equipmentId),
  );

  const from =
    found || (sameScales && present?.adapterIds?.includes(adapter.id))
      ? present
      : null;
  const scale = from ?? newScale(site, {...adapter, id: devices.newId()});
  const keys = scaleOfTank.map((at, tank) => {
    const shown = scales[at];
    const kept = from?.indicator?.keys[tank];
    return kept
      ? {...kept, unit: shown.unit ? kept.unit : unit}
      : {unit: shown.unit ?? unit, net: !!shown.net, offsetKg: 0, former: []};
  });
  const notedAt = Math.max(
    Math.round(devices.clock.wallMs()),
    (former?.notedAt ?? 0) + 1,
  );
  const record = {
    ...scale,
    adapterIds: [...new Set([adapter.id, ...(scale.adapterIds ?? [])])].slice(
      0,
      TABLES.scales.adapterIds.maxLength,
    ),
    indicator:
      found &&
      same(keys, former.keys) &&
      !site.scale.store.getState().unitInDoubt
        ? former
        : {format, scaleOfTank, keys, step: null, notedAt},
  };
  await assign(site, equipmentId, scale.id, [
    ...(await takeFromOthers(site, adapter.id, scale.id)),
    {table: 'scales', record, from},
  ]);
  return found;
}
