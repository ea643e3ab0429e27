import type {Scale} from '../records/types';
import {hasZero} from './calibration';

type TankWarning = 'belowZero' | 'overCapacity';

const MARGIN_KG = 20;
const MARGIN_SHARE = 0.02;

/** A tank that is empty or brim full reads a little either side, and that is no fault. */
export function tankWarning(
  netKg: number,
  capacityKg: number | null,
): TankWarning | null {
  const marginKg = Math.max(MARGIN_KG, MARGIN_SHARE * (capacityKg ?? 0));
  if (netKg < -marginKg) {
    return 'belowZero';
  }
  return capacityKg !== null && netKg > capacityKg + marginKg
    ? 'overCapacity'
    : null;
}

interface ScaleWarning {
  kind: TankWarning | 'unweighed' | 'untared' | 'spareTank';
  tankIndex: number;
}

/** The first tank that has something wrong with it. */
export function scaleWarning(
  scale: Scale | null,
  tanksKg: (number | null)[],
  capacitiesKg: (number | null)[],
  scaleTankCount: number | null,
): ScaleWarning | null {
  const weighed = scaleTankCount ?? tanksKg.length;
  if (weighed < tanksKg.length) {
    return {kind: 'unweighed', tankIndex: weighed};
  }
  for (const [tankIndex, kg] of tanksKg.entries()) {
    const kind =
      kg !== null &&
      (scale && !hasZero(scale, tankIndex)
        ? 'untared'
        : tankWarning(kg, capacitiesKg[tankIndex] ?? null));
    if (kind) {
      return {kind, tankIndex};
    }
  }
  return weighed > tanksKg.length ? {kind: 'spareTank', tankIndex: 0} : null;
}
