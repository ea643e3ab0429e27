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
import {refuseFor, whyScaleIsBusy} from './selection';

const SETTLE_TIMEOUT_MS = 60_000;
const UNHEARD_TIMEOUT_MS = 8000;
const LOOK_EVERY_MS = 200;
/** More than slope and a calm tank's wobble, and less than a bag. */
const CHANGE_KG = 12;

export interface TankJob {
  equipmentId: string;
  tankIndex: number;
  claim: Claim;
  /** For the wording. */
  unit: Unit;
  /** Aborting it while the weight has yet to settle gives null. */
  signal: AbortSignal;
}

/** The tank's gross weight as soon as it is still enough, unless it is no longer the load that the claim was about. */
function whenSettled(
  {scale: feed, devices: {clock}}: Site,
  {tankIndex, claim, unit, signal}: TankJob,
): Promise<number | null> {
  const startMs = clock.monotonicMs();
  let heardAtMs = startMs;
  let [lowKg, highKg] = [Infinity, -Infinity];

  const whyNot = (): string | null => {
    const nowMs = clock.monotonicMs();
    const {link, tanksKg, resolutionsKg} = feed.store.getState();
    const kg = link === 'connected' ? tanksKg[tankIndex] : null;
    if (kg !== null) {
      const slackKg = CHANGE_KG + 4 * resolutionsKg[tankIndex];
      lowKg = Math.min(lowKg, kg + slackKg);
      // A tank that is called empty may still be running out.
      highKg = claim.kg ? Math.max(highKg, kg - slackKg) : highKg;
      if (kg > lowKg || kg < highKg) {
        return `The weight ${kg > lowKg ? 'rose' : 'fell'} to ${formatIn(kg, unit).text} before it settled, so nothing was changed.`;
      }
    }
    heardAtMs = isInTouch(link) ? nowMs : heardAtMs;
    if (nowMs - heardAtMs > UNHEARD_TIMEOUT_MS) {
      return 'The scale is not connected, so nothing was changed. Check that it is on.';
    }
    return nowMs - startMs > SETTLE_TIMEOUT_MS
      ? 'The weight did not settle, so nothing was changed. Stop, and try again.'
      : null;
  };

  return new Promise((resolve, reject) => {
    const look = (): void => {
      const [refusal, grossKg] = [whyNot(), feed.referenceGrossKg(tankIndex)];
      if (signal.aborted || refusal || grossKg !== null) {
        stopLooking();
        if (refusal && !signal.aborted) {
          reject(new Error(refusal));
        }
        resolve(signal.aborted ? null : grossKg);
      }
    };
    const stopLooking = clock.every(LOOK_EVERY_MS, look);
    look();
  });
}

/** What the scale would have to be for the claim to hold. Nothing is saved yet. */
export async function proposeAdjustment(
  site: Site,
  job: TankJob,
): Promise<Adjustment | null> {
  const {equipmentId, tankIndex, claim, unit} = job;
  refuseFor(await whyScaleIsBusy(site, equipmentId));
  await site.scale.select(equipmentId);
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
  refuseFor(await whyScaleIsBusy(site, equipmentId));
  await site.database.put('scales', scale, from);
  await site.scale.refresh();
}

export async function undoAdjustment(
  site: Site,
  {id, scaleId}: Equipment,
  tankIndex: number,
): Promise<void> {
  const from = (await site.database.get('scales', scaleId!))!;
  const at = Math.round(site.devices.clock.wallMs());
  await saveAdjustment(site, id, {from, scale: undone(from, tankIndex, at)});
}

export interface WeighedFill {
  kg: number;
  at: EpochMs;
}

/** The tank's latest fill that the scale weighed under its present factor. A fill split over lots is one. */
export async function lastWeighedFill(
  database: Database,
  {id: equipmentId, scaleId}: Equipment,
  tankIndex: number,
): Promise<WeighedFill | null> {
  const scale = await database.get('scales', scaleId ?? '');
  const [fill] = await database.select<WeighedFill>(
    `SELECT TOTAL(addedKg) AS kg, at FROM loadEvents JOIN sessions ON sessions.id = sessionId
     WHERE equipmentId = ? AND tankIndex = ? AND loadEvents.deleted = 0 AND addedKg > 0
       AND flags NOT LIKE '%typedWeight%' AND measured IS NULL
     GROUP BY at ORDER BY at DESC LIMIT 1`,
    [equipmentId, tankIndex],
  );
  return scale && fill?.at > setupOf(scale, tankIndex).factorSince
    ? fill
    : null;
}
