import {MINUTE_SLICES} from './Slicer';

/**
 * One account of what the tanks have been doing, as a Kalman filter. Its state
 * is the true weight (w, kg), the rate (r, kg/ha), the share by which the ground's
 * tilt makes the cells misread (t), and how fast that share is changing (c).
 * Two letters name a covariance. It is written out because a phone's
 * interpreter runs it for every hypothesis and slice.
 */
export interface Hypothesis {
  chance: number;
  /** Slices since the rate last changed, and the rate before that. */
  age: number;
  formerKgPerHa: number;
  w: number;
  r: number;
  t: number;
  c: number;
  ww: number;
  wr: number;
  wt: number;
  wc: number;
  rr: number;
  rt: number;
  rc: number;
  tt: number;
  tc: number;
  cc: number;
}

/** One slice of work, as every hypothesis meets it. */
export interface Step {
  /** Since the slice before. */
  ha: number;
  metres: number;
  kg: number;
  loadKg: number;
  joined: boolean;
  /** The variances of what went out unseen since the slice before, and of the reading. */
  doubtKg2: number;
  bounceKg2: number;
  /** What the rate's variance gains with no change, and with one. */
  driftVariance: number;
  changeVariance: number;
  changeChance: number;
  mendedKgPerHa: number;
}

/** Over one step, t becomes `tt`·t + `tc`·c, and c becomes `cc`·c − `tc`·t. */
export interface Roll {
  tt: number;
  tc: number;
  cc: number;
  /** Of t and of c, in the long run. */
  variance: number;
  /** Of t. Cells only ever read light. */
  mean: number;
}

/** One wild slice cannot rule a hypothesis out. */
const MAX_MISS_VARIANCES = 30;
/** Keeps a merge from dividing by zero. */
const LEAST_CHANCE = 1e-100;
/** More than any machine puts out. */
const ANY_KG_PER_HA = 10_000;

/** Knows the tilt's variance, and nothing of the weight or the rate, which has no recent change. */
export const blank = (chance: number, {variance, mean}: Roll): Hypothesis => ({
  chance,
  age: MINUTE_SLICES,
  formerKgPerHa: 0,
  w: 0,
  r: 0,
  t: mean,
  c: 0,
  ww: 0,
  wr: 0,
  wt: 0,
  wc: 0,
  rr: ANY_KG_PER_HA ** 2,
  rt: 0,
  rc: 0,
  tt: variance,
  tc: 0,
  cc: variance,
});

/** Moves a hypothesis on by a step, corrects it by the step's weight, and scales its chance by how well it foresaw that. */
export function follow(
  old: Hypothesis,
  {ha, kg, loadKg, joined, doubtKg2, bounceKg2, driftVariance}: Step,
  {tt: a, tc: b, cc: d, variance, mean}: Roll,
): Hypothesis {
  const t = mean + a * (old.t - mean) + b * old.c;
  const c = d * old.c - b * (old.t - mean);
  // A new level is unknown, and owes nothing to the other states.
  const w = joined ? old.w - ha * old.r : kg - loadKg * t;
  const wr = joined ? old.wr - ha * old.rr : 0;
  const ww = joined ? old.ww - ha * (old.wr + wr) + doubtKg2 : loadKg * loadKg;
  const wt0 = joined ? old.wt - ha * old.rt : 0;
  const wc0 = joined ? old.wc - ha * old.rc : 0;
  const wt = a * wt0 + b * wc0;
  const wc = d * wc0 - b * wt0;
  const rt = a * old.rt + b * old.rc;
  const rc = d * old.rc - b * old.rt;
  // What was known of the tilt fades back to its long-run variance.
  const tt0 = old.tt - variance;
  const cc0 = old.cc - variance;
  const tt = variance + a * a * tt0 + 2 * a * b * old.tc + b * b * cc0;
  const tc = b * d * cc0 + (a * d - b * b) * old.tc - a * b * tt0;
  const cc = variance + b * b * tt0 - 2 * b * d * old.tc + d * d * cc0;

  // The cells read w + loadKg·t. These are each state's covariance with that reading.
  const wy = ww + loadKg * wt;
  const ry = wr + loadKg * rt;
  const ty = wt + loadKg * tt;
  const cy = wc + loadKg * tc;
  const yy = wy + loadKg * ty + bounceKg2;
  const missKg = kg - w - loadKg * t;
  const pull = missKg / yy;
  const likelihood = joined
    ? Math.exp(-Math.min(missKg * pull, MAX_MISS_VARIANCES) / 2) / Math.sqrt(yy)
    : 1;
  return {
    chance: old.chance * likelihood + LEAST_CHANCE,
    age: old.age + 1,
    formerKgPerHa: old.formerKgPerHa,
    w: w + wy * pull,
    r: old.r + ry * pull,
    t: t + ty * pull,
    c: c + cy * pull,
    ww: ww - (wy * wy) / yy,
    wr: wr - (wy * ry) / yy,
    wt: wt - (wy * ty) / yy,
    wc: wc - (wy * cy) / yy,
    rr: old.rr + driftVariance - (ry * ry) / yy,
    rt: rt - (ry * ty) / yy,
    rc: rc - (ry * cy) / yy,
    tt: tt - (ty * ty) / yy,
    tc: tc - (ty * cy) / yy,
    cc: cc - (cy * cy) / yy,
  };
}

/** One hypothesis with the chance, mean and covariance of two. */
export function merge(one: Hypothesis, other: Hypothesis): Hypothesis {
  const chance = one.chance + other.chance;
  const p = one.chance / chance;
  const q = 1 - p;
  const pq = p * q;
  const w = one.w - other.w;
  const r = one.r - other.r;
  const t = one.t - other.t;
  const c = one.c - other.c;
  return {
    chance,
    age: p * one.age + q * other.age,
    formerKgPerHa: p * one.formerKgPerHa + q * other.formerKgPerHa,
    w: other.w + p * w,
    r: other.r + p * r,
    t: other.t + p * t,
    c: other.c + p * c,
    ww: p * one.ww + q * other.ww + pq * w * w,
    wr: p * one.wr + q * other.wr + pq * w * r,
    wt: p * one.wt + q * other.wt + pq * w * t,
    wc: p * one.wc + q * other.wc + pq * w * c,
    rr: p * one.rr + q * other.rr + pq * r * r,
    rt: p * one.rt + q * other.rt + pq * r * t,
    rc: p * one.rc + q * other.rc + pq * r * c,
    tt: p * one.tt + q * other.tt + pq * t * t,
    tc: p * one.tc + q * other.tc + pq * t * c,
    cc: p * one.cc + q * other.cc + pq * c * c,
  };
}

export const likeliest = (hypotheses: Hypothesis[]): Hypothesis =>
  hypotheses.reduce((best, each) => (each.chance > best.chance ? each : best));

/** The chance that the hypothesis holds and the rate is below a limit. A logistic curve stands in for the normal one. */
export const chanceBelow = (
  {chance, r, rr}: Hypothesis,
  kgPerHa: number,
): number => chance / (1 + Math.exp((1.702 * (r - kgPerHa)) / Math.sqrt(rr)));
