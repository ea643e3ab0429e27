import type {Drawdown, Rate} from './Drawdown';

export interface Kink {
  /** The rate since the kink. */
  rate: Rate;
  /** How much the rate rose there, in errors; negative if it fell. */
  sigmas: number;
}

/**
 * Fits one rate to the newest `slices` samples and another to the `earlier`
 * ones before them. Both lines must pass through one weight where they meet,
 * which about halves the error of the newer.
 */
export function fitKink(
  drawdown: Drawdown,
  slices: number,
  earlier: number,
): Kink | null {
  const after = drawdown.rate(slices);
  const before = drawdown.rate(earlier, slices);
  if (!after || !before) {
    return null;
  }
  const newVariance = after.errorKgPerHa ** 2;
  const oldVariance = before.errorKgPerHa ** 2;
  let {kgPerHa} = after;
  let variance = newVariance;
  let step = kgPerHa - before.kgPerHa;
  let stepVariance = newVariance + oldVariance;
  const cut = drawdown.cut(slices, earlier);
  if (cut) {
    // Least squares under one constraint: each estimate gives way by its covariance with the miss.
    const {older, newer, atHa} = cut;
    const aheadHa = newer.ha - atHa;
    const behindHa = atHa - older.ha;
    const missKg =
      newer.kg + kgPerHa * aheadHa - (older.kg - before.kgPerHa * behindHa);
    const missVariance =
      drawdown.varianceKg2(newer.slices) / newer.slices +
      drawdown.varianceKg2(older.slices) / older.slices +
      newVariance * aheadHa ** 2 +
      oldVariance * behindHa ** 2;
    const rateCovariance = newVariance * aheadHa;
    const stepCovariance = rateCovariance - oldVariance * behindHa;
    kgPerHa -= (rateCovariance * missKg) / missVariance;
    variance -= rateCovariance ** 2 / missVariance;
    step -= (stepCovariance * missKg) / missVariance;
    stepVariance -= stepCovariance ** 2 / missVariance;
  }
  return {
    rate: {kgPerHa, errorKgPerHa: Math.sqrt(variance), slices},
    sigmas: step / Math.sqrt(stepVariance),
  };
}
