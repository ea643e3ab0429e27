import type {Rate} from './Drawdown';

export interface MinuteRate {
  kgPerHa: number;
  /** Two standard errors. */
  plusMinusKgPerHa: number;
}

/** How far a working meter's rate strays from its long-run figure within a minute. */
const MINUTE_SPREAD = 0.08;
/** Noise seldom goes further than this, so what lies beyond it always shows. */
const MAX_PULL_SIGMAS = 3;

/** Weighs the last minute's own fit against the long-run rate, each by how well it is known. */
export function bestMinute(minute: Rate, steady: Rate): MinuteRate {
  const variance = minute.errorKgPerHa ** 2;
  const steadyVariance =
    steady.errorKgPerHa ** 2 + (MINUTE_SPREAD * steady.kgPerHa) ** 2;
  const weight =
    steady.slices > minute.slices ? variance / (variance + steadyVariance) : 0;
  const maxPull = MAX_PULL_SIGMAS * minute.errorKgPerHa;
  const pull = weight * (steady.kgPerHa - minute.kgPerHa);
  return {
    kgPerHa: Math.max(
      0,
      minute.kgPerHa + Math.max(-maxPull, Math.min(maxPull, pull)),
    ),
    plusMinusKgPerHa: 2 * Math.sqrt((1 - weight) * variance),
  };
}
