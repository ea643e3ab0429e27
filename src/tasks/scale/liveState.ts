import {netKgOf} from '../../core/live/calibration';
import type {LinkState} from '../../core/live/link';
import type {Equipment, Scale} from '../../core/records/types';
import type {ScaleLink} from './ScaleLink';
import type {Selection} from './selection';

export interface LiveState {
  /** The equipment that this phone is on; kept across launches and kept fresh from the database. */
  equipment: Equipment | null;
  scale: Scale | null;
  link: LinkState;
  /** Bluetooth holds a connection, whether or not frames come over it. */
  linkUp: boolean;
  /** Whole seconds since the weights were measured; null while they are live, and before any. */
  ageS: number | null;
  /**
   * One entry a tank of the equipment: the net weight as displayed, or null with no reading.
   * It is the last known weight, and is live only while `link` is 'connected'.
   */
  tanksKg: (number | null)[];
  resolutionsKg: number[];
  settled: boolean[];
  /** How many tanks the scale weighs; null before its first frame. */
  scaleTankCount: number | null;
  droppedFrames: number;
  /** Why a link that is up gives no weight. */
  trouble: string | null;
  /** An indicator that sends no unit seems to have been put in the other one. */
  unitInDoubt: boolean;
}

export function liveState(
  {equipment, scale}: Selection,
  link: ScaleLink | null,
): LiveState {
  const state = link?.state ?? (scale ? 'unchosen' : 'unpaired');
  const ageMs = state === 'connected' ? null : (link?.ageMs ?? null);
  const shown = Array.from(
    {length: equipment?.tankCount ?? 0},
    (_, tank) => link?.steady.tanks[tank],
  );
  return {
    equipment,
    scale,
    link: state,
    linkUp: link?.up ?? false,
    ageS: ageMs === null ? null : Math.floor(ageMs / 1000),
    tanksKg: shown.map((weight, tank) =>
      weight && scale ? netKgOf(scale, tank, weight.grossKg) : null,
    ),
    resolutionsKg: shown.map(weight => weight?.resolutionKg ?? 0),
    settled: shown.map(weight => state === 'connected' && !!weight?.settled),
    scaleTankCount: link?.latest?.tanks.length ?? null,
    droppedFrames: link?.droppedFrames ?? 0,
    trouble: link?.trouble ?? null,
    unitInDoubt: link?.indicator?.unitInDoubt ?? false,
  };
}

/** This runs for every frame, and zustand's `shallow` builds two Maps a call. */
function keep<Value extends object>(old: Value, next: Value): Value {
  const before = Object.values(old);
  const after = Object.values(next);
  return before.length === after.length &&
    before.every((value, index) => value === after[index])
    ? old
    : next;
}

/** `next`, reusing each list of `old` that is equal, and `old` itself if nothing differs. */
export const reuseUnchanged = (old: LiveState, next: LiveState): LiveState =>
  keep(old, {
    ...next,
    tanksKg: keep(old.tanksKg, next.tanksKg),
    resolutionsKg: keep(old.resolutionsKg, next.resolutionsKg),
    settled: keep(old.settled, next.settled),
  });
