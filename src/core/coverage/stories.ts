import {BLANK_LINE, follow, wanderOver, type Line} from './line';
import {loadOf} from './noise';
import type {Norms} from './Norms';
import type {Stretch} from './stretch';

/** The likeliest account of the route so far that ends in a given way. */
export interface Story {
  working: boolean;
  /** Product goes on going out in the turns. */
  throughTurns: boolean;
  /** The negative log of its chance. */
  cost: number;
  /** Its place among the stories of the stretch before. */
  from: number;
  workedM: number;
  /** Its rate is a share of the usual one. */
  line: Line;
}

/** The costs of starting or ending work, and of taking up the other habit in turns. */
const SWITCH = {atBreak: 2.4, elsewhere: 13, habit: 5};
/** The steering and the change of speed that make a break. */
const BREAK = {deg: 40, speedRatio: 1.3};
/** The cost of product going out in turns: once, and for each stretch of turn. Planters and drills are lifted, and a spreader that is shut off mostly slows. */
const THROUGH_TURNS = {first: 1.5, spreading: -0.1, otherwise: 0.25};
const SPREADING = {mps: 2.8, kgPerM: 0.1};
/** What 100 m of work costs more than 100 m of mere driving, by what the route shows. */
const LEAN = {
  ground: {alone: 0.6, near: 0, beside: -1.1},
  pace: {slow: 4, working: 0, fast: 4},
  applying: -0.2,
  paused: 0.6,
};
const RATE = {usual: 1, spread: 0.18, lengthM: 250};
const TILT_LENGTH_M = 80;
/** A miss of more than this many variances is a step in the weight, and the line takes a new level. */
const STEP_VARIANCES = 25;
/** What the weight may wander by in a stretch: of itself, and as a share of what goes out. */
const CREEP_KG2 = 0.01;
const TIMING_SHARE = 0.1;

export const FIRST_STORIES: Story[] = [false, true].flatMap(throughTurns =>
  [false, true].map(working => ({
    working,
    throughTurns,
    cost: throughTurns ? THROUGH_TURNS.first : 0,
    from: 0,
    workedM: 0,
    line: {...BLANK_LINE, r: RATE.usual, rr: RATE.spread ** 2},
  })),
);

const NO_STORY: Story = {...FIRST_STORIES[0], cost: Infinity};

const breaks = (before: Stretch, stretch: Stretch): boolean =>
  !stretch.joined ||
  stretch.stoodMs > 0 ||
  stretch.applying !== before.applying ||
  Math.abs(stretch.leg.turnedDeg + before.leg.turnedDeg) > BREAK.deg ||
  Math.max(stretch.mps / before.mps, before.mps / stretch.mps) >
    BREAK.speedRatio;

/** What the route alone, without the weights, says against each way of taking a stretch. */
function costsOf(
  before: Stretch,
  stretch: Stretch,
  norms: Norms,
): {work: number; throughTurns: number; change: number} {
  const {ground, metres, mps, turnShare, applying} = stretch;
  const pace = norms.paceOf(stretch);
  const lean =
    // A first pass is alone too.
    (ground === 'alone' && !norms.known ? 0 : LEAN.ground[ground]) +
    LEAN.pace[pace] +
    (applying ? LEAN.applying : LEAN.paused);
  const spreads =
    norms.kgPerM > SPREADING.kgPerM && mps > SPREADING.mps && pace !== 'slow';
  return {
    work: (lean * metres * (1 - turnShare)) / 100,
    throughTurns:
      turnShare * THROUGH_TURNS[spreads ? 'spreading' : 'otherwise'],
    change: breaks(before, stretch) ? SWITCH.atBreak : SWITCH.elsewhere,
  };
}

/** Carries the stories over one more stretch. Each ending keeps the better of going on as before and of starting or ending work. */
export function tell(
  stories: Story[],
  before: Stretch,
  stretch: Stretch,
  norms: Norms,
): Story[] {
  const {leg, metres, turnShare, grossKg: kg} = stretch;
  const {kgPerM, bounce, tiltShare: spread} = norms;
  const costs = costsOf(before, stretch, norms);
  const joined = stretch.joined && metres > 0;
  const loadKg = loadOf(kg);
  const bounceKg2 = Math.max(
    bounce.variance * loadKg ** 2,
    leg.errorKg ** 2 / 4,
  );
  const stepM = (before.metres + metres) / 2;
  const tilt = wanderOver(stepM, {usual: 0, spread, lengthM: TILT_LENGTH_M});
  const rate = wanderOver(stepM, RATE);

  return FIRST_STORIES.map(({working, throughTurns}, ending) => {
    const share = throughTurns ? 1 : 1 - turnShare;
    const workedM = working ? share * metres : 0;
    let best = NO_STORY;
    // Going on as before is tried first, as it mostly wins and spares the rest.
    for (let offset = 0; offset < stories.length; offset++) {
      const from = (ending + offset) % stories.length;
      const old = stories[from];
      let cost =
        old.cost +
        (working ? costs.work : 0) +
        (throughTurns ? costs.throughTurns : 0) +
        (old.working === working ? 0 : costs.change) +
        (old.throughTurns === throughTurns ? 0 : SWITCH.habit);
      if (cost >= best.cost) {
        continue;
      }
      // Weights are means, so they lie half a stretch back.
      const work = (kgPerM * (old.workedM + workedM)) / 2;
      const doubtKg2 = CREEP_KG2 + (TIMING_SHARE * work) ** 2;
      const step = {work, kg, loadKg, joined, doubtKg2, bounceKg2, rate};
      const {line, miss, variance} = follow(old.line, step, tilt);
      if (joined) {
        cost +=
          (Math.min(miss, STEP_VARIANCES) + Math.log(variance / bounceKg2)) / 2;
      }
      if (cost < best.cost) {
        best = {working, throughTurns, cost, from, workedM, line};
        if (miss > STEP_VARIANCES) {
          best.line = follow(old.line, {...step, joined: false}, tilt).line;
        }
      }
    }
    return best;
  });
}
