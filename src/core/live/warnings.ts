export type TankWarning = 'belowZero' | 'overCapacity';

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
