/** So much of one lot. Product that was never traced to a lot has null. */
export interface Layer {
  lotId: string | null;
  kg: number;
}

/** Sums of converted pounds leave dust. */
export const DUST_KG = 0.001;

/** Less than this in a tank may be no more than the scale's error. */
export const SWEEPINGS_KG = 20;

/** Two scales can weigh the same product this differently. */
export const scalesDifferKg = (kg: number): number =>
  Math.max(SWEEPINGS_KG, 0.02 * kg);

/** Of one lot, or of all. */
export const totalKg = (layers: Layer[], lotId?: string): number =>
  layers.reduce(
    (sum, layer) => (!lotId || layer.lotId === lotId ? sum + layer.kg : sum),
    0,
  );

export const withProduct = <Each extends Layer>(layers: Each[]): Each[] =>
  layers.filter(layer => layer.kg > DUST_KG);

/** Takes up to `kg` out of the layers, from the first on, and gives what came out of each. */
export function takeFrom<Each extends Layer>(
  layers: Each[],
  kg: number,
): Each[] {
  const taken: Each[] = [];
  let restKg = kg;
  for (const layer of layers) {
    const partKg = Math.min(restKg, layer.kg);
    if (partKg > DUST_KG) {
      taken.push({...layer, kg: partKg});
      layer.kg -= partKg;
      restKg -= partKg;
    }
  }
  return taken;
}
