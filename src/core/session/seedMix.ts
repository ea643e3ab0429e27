/** Lots differ by up to a third, so with less than this counted the mix could be 5% out. */
const MIN_COUNTED_SHARE = 0.7;

/** The size of a tank's seed, as lots go in on top of each other. */
export interface SeedMix {
  /** Of what is in the tank now. */
  seedsPerKg: number;
  /** What went out before the last fill. */
  earlier: {kg: number; seeds: number};
}

export interface SeedFill {
  addedKg: number;
  seedsPerKg: number | null;
  /** What the tank was down to before it; null if none had gone out since the fill before. */
  lowestKg: number | null;
}

/** Blends each fill with what was left, by weight. Null where too much of the tank has no count. */
export function mixSeed(
  startKg: number,
  startSeedsPerKg: number | null,
  fills: SeedFill[],
): SeedMix | null {
  const earlier = {kg: 0, seeds: 0};
  let heldKg = Math.max(0, startKg);
  let seedsPerKg = startSeedsPerKg ?? 0;
  let countedShare = startSeedsPerKg ? 1 : 0;
  for (const fill of fills) {
    const leftKg = Math.max(0, Math.min(heldKg, fill.lowestKg ?? heldKg));
    if (countedShare) {
      earlier.kg += heldKg - leftKg;
      earlier.seeds += (heldKg - leftKg) * seedsPerKg;
    }
    heldKg = Math.max(0, leftKg + fill.addedKg);
    if (fill.addedKg > 0) {
      const oldKg = countedShare * leftKg;
      const newKg = fill.seedsPerKg ? fill.addedKg : 0;
      if (fill.seedsPerKg) {
        seedsPerKg =
          (oldKg * seedsPerKg + newKg * fill.seedsPerKg) / (oldKg + newKg);
      }
      countedShare = (oldKg + newKg) / heldKg;
    }
  }
  return countedShare >= MIN_COUNTED_SHARE ? {seedsPerKg, earlier} : null;
}

/** Of all the `appliedKg` that has gone out. */
export function meanSeedsPerKg(
  {seedsPerKg, earlier}: SeedMix,
  appliedKg: number,
): number {
  const laterKg = Math.max(0, appliedKg - earlier.kg);
  return earlier.kg
    ? (earlier.seeds + laterKg * seedsPerKg) / (earlier.kg + laterKg)
    : seedsPerKg;
}
