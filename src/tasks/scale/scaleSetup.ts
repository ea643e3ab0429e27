import {calibrated, tared, netKgOf} from '../../core/live/calibration';
import type {NearbyScale} from '../../core/ports/bluetooth';
import {TABLES} from '../../core/records/tables';
import type {Scale} from '../../core/records/types';
import type {Unit} from '../../core/units';
import type {Workspace} from '../Workspace';
import type {ScaleFeed} from './ScaleFeed';
import {openSessions, refuseFor, whyNotSelectable} from './selection';

type Site = Workspace & {scale: ScaleFeed};

/** Any longer, and the tank might have been filled since it was called empty. */
const SETTLE_TIMEOUT_MS = 60_000;
const LOOK_EVERY_MS = 200;

/** Why changing this equipment's scale or its zero would spoil a field's total; null if it would not. */
export async function whyScaleIsBusy(
  site: Site,
  equipmentId: string,
): Promise<string | null> {
  const {database, deviceId} = site;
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
  return whyNotSelectable(site, equipmentId);
}

/** Gives the equipment this scale and links to it. A scale that is already known keeps its zero. */
export async function pairScale(
  site: Site,
  equipmentId: string,
  {serial, name}: Pick<NearbyScale, 'serial' | 'name'>,
): Promise<void> {
  const {database} = site;
  refuseFor(await whyScaleIsBusy(site, equipmentId));
  const equipment = (await database.get('equipment', equipmentId))!;
  const scale = {
    id: serial,
    name: name.trim().slice(0, TABLES.scales.name.maxLength) || serial,
    tareOffsetsKg: [0, 0],
    calibrationFactors: [1, 1],
    lastSeenAt: null,
  };
  await database.save([
    // As nothing is changed from it, a zero set on any phone stands, even if this one has yet to hear of it.
    {table: 'scales', record: scale, from: scale},
    {
      table: 'equipment',
      record: {...equipment, scaleId: serial},
      from: equipment,
    },
  ]);
  await site.scale.select(equipmentId);
}

interface TankJob {
  equipmentId: string;
  tankIndex: number;
  /** Aborting it while the weight has yet to settle changes nothing. */
  signal: AbortSignal;
}

/** The scale and the tank's gross weight, as soon as that is still enough. Null if aborted. */
function whenSettled(
  {scale: feed, devices: {clock}}: Site,
  {equipmentId, tankIndex, signal}: TankJob,
): Promise<{scale: Scale; grossKg: number} | null> {
  const giveUpAtMs = clock.monotonicMs() + SETTLE_TIMEOUT_MS;
  return new Promise((resolve, reject) => {
    const look = (): void => {
      const {equipment, scale} = feed.store.getState();
      const grossKg = feed.referenceGrossKg(tankIndex);
      if (signal.aborted) {
        resolve(null);
      } else if (clock.monotonicMs() > giveUpAtMs) {
        reject(
          new Error(
            'The weight did not settle, so nothing was changed. Stop, and try again.',
          ),
        );
      } else if (equipment?.id === equipmentId && scale && grossKg !== null) {
        resolve({scale, grossKg});
      } else {
        return;
      }
      stopLooking();
    };
    const stopLooking = clock.every(LOOK_EVERY_MS, look);
    look();
  });
}

/** Saves what `change` makes of the scale at the tank's settled weight, and returns what the tank read before. */
async function adjust(
  site: Site,
  job: TankJob,
  change: (scale: Scale, grossKg: number) => Scale,
): Promise<{formerKg: number} | null> {
  await site.scale.select(job.equipmentId);
  const settled = await whenSettled(site, job);
  if (!settled) {
    return null;
  }
  const {scale, grossKg} = settled;
  refuseFor(await whyScaleIsBusy(site, job.equipmentId));
  await site.database.put('scales', change(scale, grossKg), scale);
  await site.scale.refresh();
  return {formerKg: netKgOf(scale, job.tankIndex, grossKg)};
}

export const tareTank = (site: Site, job: TankJob): ReturnType<typeof adjust> =>
  adjust(site, job, (scale, grossKg) => tared(scale, job.tankIndex, grossKg));

/** `unit` is for the wording of a refusal. */
export const calibrateTank = (
  site: Site,
  job: TankJob,
  knownKg: number,
  unit: Unit,
): ReturnType<typeof adjust> =>
  adjust(site, job, (scale, grossKg) =>
    calibrated(scale, job.tankIndex, grossKg, knownKg, unit),
  );
