import {loadOf, weighs, type Norms} from './Norms';
import type {Stretch} from './stretch';

/**
 * The likeliest account of the route so far that ends in a given way. It carries
 * a Kalman filter of the true weight (w, kg), the rate as a share of the usual (r)
 * and what tilt takes off the reading (t, kg). Two letters name a covariance.
 */
export interface Story {
  working: boolean;
  /** Product goes on going out in the turns. */
  throughTurns: boolean;
  /** The negative log of its chance. */
  cost: number;
  /** Its place among the stories of the stretch before. */
  from: number;
  workedM: number;
  w: number;
  r: number;
  t: number;
  ww: number;
  wr: number;
  wt: number;
  rr: number;
  rt: number;
  tt: number;
}

/** The costs of starting or ending work, and of taking up the other habit in turns. */
const SWITCH = {atBreak: 2.4, elsewhere: 13, habit: 5};
/** The cost of product going out in turns: once, and for each stretch of turn. Planters and drills are lifted, and a spreader that is shut off mostly slows. */
const THROUGH_TURNS = {first: 1.5, spreading: -0.1, otherwise: 0.25};
const SPREADING = {mps: 2.8, kgPerM: 0.1};
/** What 100 m of work costs more than 100 m of mere driving, by what the route shows. */
const LEAN = {
  alone: 0.6,
  near: 0,
  beside: -1.1,
  covered: 4,
  applying: -0.2,
  paused: 0.6,
  fast: 4,
  slow: 3,
};
/** The rate strays from the usual by about this share, for about this far. */
const RATE = {share: 0.18, lengthM: 250};
/** A miss of more than this many variances is a step in the weight, and the line takes a new level. */
const STEP_VARIANCES = 25;
/** Tilt changes much over this distance. */
const TILT_LENGTH_M = 80;
/** What the weight may wander by in a stretch: of itself, and as a share of what goes out. */
const CREEP_KG2 = 0.01;
const TIMING_SHARE = 0.1;

const blank = (working: boolean, throughTurns: boolean): Story => ({
  working,
  throughTurns,
  cost: throughTurns ? THROUGH_TURNS.first : 0,
  from: 0,
  workedM: 0,
  w: 0,
  r: 1,
  t: 0,
  ww: 0,
  wr: 0,
  wt: 0,
  rr: RATE.share ** 2,
  rt: 0,
  tt: 0,
});

export const FIRST_STORIES = [
  blank(false, false),
  blank(true, false),
  blank(false, true),
  blank(true, true),
];

function leanOf({leg, ground, mps}: Stretch, norms: Norms): number {
  const pace =
    mps > norms.fastMps ? LEAN.fast : mps < norms.slowMps ? LEAN.slow : 0;
  // A first pass is alone too.
  const place = ground === 'alone' && !norms.known ? 0 : LEAN[ground];
  return pace + place + (leg.applying ? LEAN.applying : LEAN.paused);
}

/** Carries the stories over one more stretch. Each ending keeps the better of going on as before and of starting or ending work. */
export function tell(
  stories: Story[],
  before: Stretch | undefined,
  stretch: Stretch,
  norms: Norms,
): Story[] {
  const {leg, metres, turnShare} = stretch;
  const {kgPerM} = norms;
  const joined = before !== undefined && weighs(before, stretch) && metres > 0;
  const kg = leg.grossKg ?? 0;
  const load2 = loadOf(kg) ** 2;
  const tiltKg2 = norms.tiltVariance * load2;
  const bounceKg2 = Math.max(
    norms.bounceVariance * load2,
    (leg.errorKg / 2) ** 2,
  );
  const stepM = (metres + (before?.metres ?? 0)) / 2;
  const a = Math.exp(-stepM / TILT_LENGTH_M);
  const b = Math.exp(-stepM / RATE.lengthM);
  const straightM = metres * (1 - turnShare);
  const workCost = (leanOf(stretch, norms) * straightM) / 100;
  const spreads =
    kgPerM > SPREADING.kgPerM &&
    stretch.mps > Math.max(SPREADING.mps, norms.slowMps);
  const throughCost =
    turnShare * THROUGH_TURNS[spreads ? 'spreading' : 'otherwise'];
  const switchCost =
    stretch.atBreak || stretch.inHeadland ? SWITCH.atBreak : SWITCH.elsewhere;

  return FIRST_STORIES.map(({working, throughTurns}, ending) => {
    const workedM = working ? (throughTurns ? metres : straightM) : 0;
    const ownCost = (working ? workCost : 0) + (throughTurns ? throughCost : 0);
    let best = stories[ending];
    let bestCost = Infinity;
    for (let from = 0; from < stories.length; from++) {
      const old = stories[from];
      let cost =
        old.cost +
        ownCost +
        (old.working === working ? 0 : switchCost) +
        (old.throughTurns === throughTurns ? 0 : SWITCH.habit);
      if (cost >= bestCost) {
        continue;
      }
      // Weights are means, so they lie half a stretch back.
      const usualKg = (kgPerM * (old.workedM + workedM)) / 2;
      const w = old.w - usualKg * old.r;
      const r = 1 + b * (old.r - 1);
      const t = a * old.t;
      const wr = b * (old.wr - usualKg * old.rr);
      const ww =
        old.ww -
        usualKg * (2 * old.wr - usualKg * old.rr) +
        CREEP_KG2 +
        (TIMING_SHARE * usualKg) ** 2;
      const wt = a * (old.wt - usualKg * old.rt);
      const rr = b * b * old.rr + (1 - b * b) * RATE.share ** 2;
      const rt = a * b * old.rt;
      const tt = a * a * old.tt + (1 - a * a) * tiltKg2;
      const wy = ww + wt;
      const ry = wr + rt;
      const ty = wt + tt;
      const yy = wy + ty + bounceKg2;
      const pull = (kg - w - t) / yy;
      const miss = pull * pull * yy;
      if (joined) {
        cost += (Math.min(miss, STEP_VARIANCES) + Math.log(yy / bounceKg2)) / 2;
      }
      if (cost >= bestCost) {
        continue;
      }
      bestCost = cost;
      const level = joined && miss < STEP_VARIANCES;
      best = {
        working,
        throughTurns,
        cost,
        from,
        workedM,
        w: level ? w + wy * pull : kg,
        r: level ? r + ry * pull : r,
        t: level ? t + ty * pull : 0,
        ww: level ? ww - (wy * wy) / yy : tiltKg2 + bounceKg2,
        wr: level ? wr - (wy * ry) / yy : 0,
        wt: level ? wt - (wy * ty) / yy : -tiltKg2,
        rr: level ? rr - (ry * ry) / yy : rr,
        rt: level ? rt - (ry * ty) / yy : 0,
        tt: level ? tt - (ty * ty) / yy : tiltKg2,
      };
    }
    return best;
  });
}
