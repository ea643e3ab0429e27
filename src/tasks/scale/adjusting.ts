import {
  adjusted,
  setupOf,
  undone,
  type Adjustment,
  type Claim,
} from '../../core/live/calibration';
import {isInTouch} from '../../core/live/link';
import type {EpochMs, Equipment} from '../../core/records/types';
import {formatIn, type Unit} from '../../core/units';
import type {Database} from '../../database/Database';
import type {Site} from './ScaleFeed';
import {idleEquipment, scaleOf} from './selection';

const SETTLE_TIMEOUT_MS = 60_000;
const UNHEARD_TIMEOUT_MS = 8000;
const LOOK_EVERY_MS = 200;
/** More than slope and a calm tank's wobble, and less than a bag. */
const CHANGE_KG = 12;

export interface TankRef {
  equipmentId: string;
  tankIndex: number;
}

interface TankJob extends TankRef {
  claim: Claim;
  /** For the wording. */
  unit: Unit;
  /** Aborting it while the weight has yet to settle gives null. */
  signal: AbortSignal;
}

/** Puts the phone on the equipment, so that the live weights are its own. */
export async function linkToAdjust(site: Site, id: string): Promise<Equipment> {
  const equipment = await idleEquipment(site, id);
  await site.scale.select(id);
  return equipment;
}

/** The tank's gross weight as soon as it is still enough, unless it is no longer the load that the claim was about. */
async function whenSettled(
  {scale: feed, devices: {clock}}: Site,
  {tankIndex, claim, unit, signal}: TankJob,
): Promise<number | null> {
  const startMs = clock.monotonicMs();
  let [heardAtMs, mostKg, leastKg] = [startMs, Infinity, -Infinity];
  while (!signal.aborted) {
    const nowMs = clock.monotonicMs();
    const {link, tanksKg, resolutionsKg} = feed.store.getState();
    const kg = link === 'connected' ? tanksKg[tankIndex] : null;
    if (kg !== null) {
      const slackKg = CHANGE_KG + 4 * resolutionsKg[tankIndex];
      mostKg = Math.min(mostKg, kg + slackKg);
      // A tank that is called empty may still be running out.
      leastKg = claim.kg ? Math.max(leastKg, kg - slackKg) : leastKg;
      if (kg > mostKg || kg < leastKg) {
        throw new Error(
          `The weight ${kg > mostKg ? 'rose' : 'fell'} to ${formatIn(kg, unit).text} before it settled, so nothing was changed.`,
        );
      }
    }
    const grossKg = feed.referenceGrossKg(tankIndex);
    if (grossKg !== null) {
      return grossKg;
    }
    heardAtMs = isInTouch(link) ? nowMs : heardAtMs;
    const unheard = nowMs - heardAtMs > UNHEARD_TIMEOUT_MS;
    if (unheard || nowMs - startMs > SETTLE_TIMEOUT_MS) {
      throw new Error(
        unheard
          ? 'The scale is not connected, so nothing was changed. Check that it is on.'
          : 'The weight did not settle, so nothing was changed. Stop, and try again.',
      );
    }
    await new Promise(resolve => {
      const stop = clock.every(LOOK_EVERY_MS, () => resolve(stop()));
    });
  }
  return null;
}

/** What the scale would have to be for the claim to hold. Nothing is saved yet. */
export async function proposeAdjustment(
  site: Site,
  job: TankJob,
): Promise<Adjustment | null> {
  const {equipmentId, tankIndex, claim, unit} = job;
  await linkToAdjust(site, equipmentId);
  const grossKg = claim.kind === 'ticket' ? NaN : await whenSettled(site, job);
  const {equipment, scale} = site.scale.store.getState();
  if (grossKg === null || !scale || equipment?.id !== equipmentId) {
    return null;
  }
  const capacityKg = equipment.capacitiesKg[tankIndex] ?? null;
  const at = Math.round(site.devices.clock.wallMs());
  return adjusted({scale, tankIndex, grossKg, capacityKg, at}, claim, unit);
}

export async function saveAdjustment(
  site: Site,
  equipmentId: string,
  {scale, from}: Pick<Adjustment, 'scale' | 'from'>,
): Promise<void> {
  await idleEquipment(site, equipmentId);
  await site.database.put('scales', scale, from);
  await site.scale.refresh();
}

export async function undoAdjustment(
  site: Site,
  id: string,
  tankIndex: number,
): Promise<void> {
  const from = (await scaleOf(site.database, await idleEquipment(site, id)))!;
  const at = Math.round(site.devices.clock.wallMs());
  await saveAdjustment(site, id, {from, scale: undone(from, tankIndex, at)});
}

/** The tank's latest fill that the scale weighed under its present factor. A fill split over lots is one. */
export async function lastWeighedFill(
  database: Database,
  equipment: Equipment,
  tankIndex: number,
): Promise<{kg: number; at: EpochMs} | null> {
  const scale = await scaleOf(database, equipment);
  const [fill] = await database.select<{kg: number; at: EpochMs}>(
    `SELECT TOTAL(addedKg) AS kg, at FROM loadEvents JOIN sessions ON sessions.id = sessionId
     WHERE equipmentId = ? AND tankIndex = ? AND loadEvents.deleted = 0 AND addedKg > 0
       AND flags NOT LIKE '%typedWeight%' AND measured IS NULL
     GROUP BY at ORDER BY at DESC LIMIT 1`,
    [equipment.id, tankIndex],
  );
  const sinceAt = scale ? setupOf(scale, tankIndex).factorSince : Infinity;
  return fill?.at > sinceAt ? fill : null;
}
