/**
 * A weight that falls along a line as ground is worked, as a Kalman filter. Its state is the
 * true weight (w), the rate (r), and the share of the load by which the ground's tilt makes
 * the cells misread (t). Two letters name a covariance.
 */
export type Line = typeof BLANK_LINE;

export const BLANK_LINE = {
  w: 0,
  r: 0,
  t: 0,
  ww: 0,
  wr: 0,
  wt: 0,
  rr: 0,
  rt: 0,
  tt: 0,
};

/** Over one step, it keeps `fade` of its distance from `usual`, and its variance gains `drift`. */
interface WanderStep {
  usual: number;
  fade: number;
  drift: number;
}

/** One more weight, and what happened since the one before. */
export interface Step {
  /** The weight falls by this times the rate. */
  work: number;
  kg: number;
  loadKg: number;
  /** If not, the line takes a new level and keeps its slope. */
  joined: boolean;
  /** The variances of what went out unseen, and of the reading. */
  doubtKg2: number;
  bounceKg2: number;
  rate: WanderStep;
}

/** Something that strays from `usual` by about `spread`, and changes much over `lengthM`. */
export interface Wander {
  usual: number;
  spread: number;
  lengthM: number;
}

export function wanderOver(
  metres: number,
  {usual, spread, lengthM}: Wander,
): WanderStep {
  const fade = Math.exp(-metres / lengthM);
  return {usual, fade, drift: (1 - fade ** 2) * spread ** 2};
}

/** Moves a line on by a step and corrects it by the step's weight, which it missed by `miss` times its `variance`. */
export function follow(
  old: Line,
  {work, kg, loadKg, joined, doubtKg2, bounceKg2, rate}: Step,
  tilt: WanderStep,
): {line: Line; miss: number; variance: number} {
  const r = rate.usual + rate.fade * (old.r - rate.usual);
  const t = tilt.usual + tilt.fade * (old.t - tilt.usual);
  const rr = rate.fade ** 2 * old.rr + rate.drift;
  const rt = rate.fade * tilt.fade * old.rt;
  const tt = tilt.fade ** 2 * old.tt + tilt.drift;
  // A new level is unknown, and owes nothing to the other states.
  const w = joined ? old.w - work * old.r : kg - loadKg * t;
  const wr = joined ? rate.fade * (old.wr - work * old.rr) : 0;
  const wt = joined ? tilt.fade * (old.wt - work * old.rt) : 0;
  const ww = joined
    ? old.ww - work * (2 * old.wr - work * old.rr) + doubtKg2
    : loadKg ** 2;

  // The cells read w + loadKg·t. These are each state's covariance with that reading.
  const wy = ww + loadKg * wt;
  const ry = wr + loadKg * rt;
  const ty = wt + loadKg * tt;
  const variance = wy + loadKg * ty + bounceKg2;
  const pull = (kg - w - loadKg * t) / variance;
  const line = {
    w: w + wy * pull,
    r: r + ry * pull,
    t: t + ty * pull,
    ww: ww - (wy * wy) / variance,
    wr: wr - (wy * ry) / variance,
    wt: wt - (wy * ty) / variance,
    rr: rr - (ry * ry) / variance,
    rt: rt - (ry * ty) / variance,
    tt: tt - (ty * ty) / variance,
  };
  return {line, miss: pull * pull * variance, variance};
}

/** The mean and covariance of two lines, of which the first has the chance `p`. */
export function blend(one: Line, other: Line, p: number): Line {
  const q = 1 - p;
  const [w, r, t] = [one.w - other.w, one.r - other.r, one.t - other.t];
  return {
    w: other.w + p * w,
    r: other.r + p * r,
    t: other.t + p * t,
    ww: p * one.ww + q * (other.ww + p * w * w),
    wr: p * one.wr + q * (other.wr + p * w * r),
    wt: p * one.wt + q * (other.wt + p * w * t),
    rr: p * one.rr + q * (other.rr + p * r * r),
    rt: p * one.rt + q * (other.rt + p * r * t),
    tt: p * one.tt + q * (other.tt + p * t * t),
  };
}
