import {netKgOf} from '../../core/live/calibration';
import type {LinkState} from '../../core/live/link';
import type {Equipment, Scale} from '../../core/records/types';
import type {ScaleLink} from './ScaleLink';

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
  {equipment, scale}: Pick<LiveState, 'equipment' | 'scale'>,
  link: ScaleLink | null,
): LiveState {
  const state = link?.state ?? (scale ? 'unchosen' : 'unpaired');
  const ageMs = state === 'connected' ? null : (link?.ageMs ?? null);
  const tanks = [0, 1].slice(0, equipment?.tankCount ?? 0);
  const shown = tanks.map(tank => link?.steady.tanks[tank]);
  return {
    equipment,
    scale,
    link: state,
    linkUp: !!link?.up,
    ageS: ageMs === null ? null : Math.floor(ageMs / 1000),
    tanksKg: shown.map((weight, tank) =>
      weight && scale ? netKgOf(scale, tank, weight.grossKg) : null,
    ),
    resolutionsKg: shown.map(weight => weight?.resolutionKg ?? 0),
    settled: shown.map(weight => state === 'connected' && !!weight?.settled),
    scaleTankCount: link?.latest?.tanks.length ?? null,
    droppedFrames: link?.sequencer.dropped ?? 0,
    trouble: link?.trouble ?? null,
    unitInDoubt: !!link?.indicator?.units.doubtful,
  };
}
