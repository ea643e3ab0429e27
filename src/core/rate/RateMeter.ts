import {sum, sumOf} from '../collections';
import {keepNewest, lastIndexUpTo} from '../coverage/history';
import {loadOf} from '../coverage/noise';
import type {Norms} from '../coverage/Norms';
import type {Stretch} from '../coverage/stretch';
import type {WorkFinder} from '../coverage/WorkFinder';
import {endOf, type LogMs} from '../log/entries';
import {judgeBand, type Band} from './band';
import {noFit, refit, stepNoiseKg, type Fit, type Sample} from './fit';
import {minuteRate, steadyRate, type MinuteRate} from './rates';
import {findUneven, firstShareOf, refitLead, type Uneven} from './uneven';

export interface RateEstimate {
  /** The last 60 s of work. It holds through stops and turns. */
  minute: MinuteRate | null;
  /** Null while measuring, or with no target. */
  band: Band | null;
  /** The rate since it last changed, target or not. Null until it is known well. */
  steadyKgPerHa: number | null;
  /** Set when two tanks drain unevenly beyond doubt. */
  uneven: Uneven | null;
  /** The first of two tanks' part of the drop. */
  firstShare: number;
}

interface Settings {
  /** That the product covers. */
  widthM: number | null;
  targetKgPerHa: number | null;
  /** What each tank's fall is multiplied by. */
  gains: number[];
}

const NOTHING: RateEstimate = {
  minute: null,
  band: null,
  steadyKgPerHa: null,
  uneven: null,
  firstShare: 0.5,
};
/** The grounds run from nearly level to about 8°. Tilt all but cancels in the difference between two tanks, so one kind serves there. */
const UNWEIGHED = {
  total: noFit([0.0001, 0.0005, 0.0018, 0.005]),
  lead: noFit([0.0005]),
};
/** With no location for this long, a colour would vouch for work that was not measured. */
const STALE_MS = 60_000;
/** After this much driving with nothing going out, the colour of the last pass no longer stands. */
const LIFTED_S = 24;
/** However rough the ground, a step of this much across a stop is not taken for noise. */
const HALF_A_BAG_KG = 10;
/** Across a stop or a turn a step is likely; between two legs of work, potholes must not pass for one. */
const STEP_SIGMAS = {acrossBreak: 4, atWork: 6};
/** A meter stuck open puts out no more than this many times the usual rate. */
const MAX_RATE_RATIO = 4;
/** It is not known just where an implement was lifted and lowered: by about this share of the way between. */
const LIFT_DOUBT = 0.2;
/** A leg that proves to have been on a lane is taken back for five minutes. */
const RECALLED_LEGS = 60;
/** A leg with less of a turn in it than this is within the noise of a heading, and a shorter one than this is mostly bounce. */
const TOUCHES_TURN = 0.2;
const SHORTEST_LEG_S = 2;
const M2_PER_HA = 10_000;

/**
 * Driving with nothing going out is a fault where a pass should be, and a trip anywhere else.
 * Until a field has shown, a slow lane cannot be told from a meter that was never engaged.
 */
function isPass(stretch: Stretch, norms: Norms): boolean {
  const {workedM, turnShare, ground, applying} = stretch;
  const inField = ground === 'beside' || !norms.known;
  const due = applying && inField && norms.paceOf(stretch) === 'working';
  return turnShare < TOUCHES_TURN && (workedM > 0 || due);
}

/** The application rate of one product, from its tanks' weights on the passes of the machine's log. */
export class RateMeter {
  private settings: Settings = {widthM: null, targetKgPerHa: null, gains: []};
  /** What was known after each of the latest legs of work. `lead` is of the first tank's weight less the second's. */
  private readonly fits: {stretch: Stretch; total: Fit; lead: Fit}[] = [];
  private readonly excluded: {fromAt: LogMs; toAt: LogMs}[] = [];
  private latest = NOTHING;
  private judged: Fit | undefined;
  /** The last steady rate that was known. */
  private measuredKgPerM = 0;

  constructor(private readonly tankIndexes: number[]) {}

  private get haPerM(): number {
    return (this.settings.widthM ?? 0) / M2_PER_HA;
  }

  set(settings: Settings): void {
    this.settings = settings;
    this.judged = undefined;
  }

  /** The weight rose or jumped in this span of the last few minutes. */
  exclude(fromAt: LogMs, toAt: LogMs): void {
    this.excluded.push({fromAt, toAt});
    keepNewest(this.excluded, RECALLED_LEGS);
    this.fits.splice(
      1 + lastIndexUpTo(this.fits, each => endOf(each.stretch.leg), fromAt),
    );
  }

  /** Takes in the legs that are new, of those since `startAt`. */
  estimate(
    {route, norms}: WorkFinder,
    startAt: LogMs,
    unlocatedMs: number,
  ): RateEstimate {
    const {fits} = this;
    if (!this.haPerM) {
      return NOTHING;
    }
    while (fits.length && !isPass(fits[fits.length - 1].stretch, norms)) {
      fits.pop();
    }
    let way: Stretch[] = [];
    for (const stretch of route.settledAfter(
      fits[fits.length - 1]?.stretch.leg.at ?? startAt,
    )) {
      way.push(stretch);
      if (isPass(stretch, norms) && this.isSound(stretch)) {
        this.add(way, norms);
        way = [];
      }
    }
    this.judge();
    const lifted = way.filter(each => !each.turnShare && !isPass(each, norms));
    const stale =
      unlocatedMs > STALE_MS ||
      sumOf(lifted, ({leg}) => (leg.metres ? leg.seconds : 0)) > LIFTED_S;
    return stale ? {...this.latest, band: null} : this.latest;
  }

  /** The first leg after a stop may hold a jolt, or all the way that was made with no location. */
  private isSound({leg, applying, afterStop}: Stretch): boolean {
    const whole = !!leg.kg && !!leg.metres && leg.seconds > SHORTEST_LEG_S;
    return (
      whole && applying && !afterStop && !this.isExcluded(leg.at, endOf(leg))
    );
  }

  private isExcluded(fromAt: LogMs, toAt: LogMs): boolean {
    return this.excluded.some(
      span => span.fromAt < toAt && span.toAt >= fromAt,
    );
  }

  /** `way` leads from the last leg that was added, and ends with the one to add. */
  private add(way: Stretch[], norms: Norms): void {
    const {fits, tankIndexes} = this;
    const {gains, targetKgPerHa} = this.settings;
    const skipped = way.slice(0, -1);
    const stretch = way[way.length - 1];
    const before = fits[fits.length - 1] ?? {stretch, ...UNWEIGHED};
    const [from, to] = [before.stretch.leg, stretch.leg];
    const fallsKg = tankIndexes.map(
      (tank, index) => gains[index] * (from.kg![tank] - to.kg![tank]),
    );
    // Weights are means, so they lie in the middle of their legs.
    const ownM = (before.stretch.metres + stretch.metres) / 2;
    const skippedM = sumOf(skipped, each => each.metres);
    const sample: Sample = {
      kg: sum(fallsKg),
      metres:
        ownM +
        sumOf(skipped, each =>
          isPass(each, norms) ? each.metres : each.workedM,
        ),
      seconds: to.seconds,
      drivenM: ownM + skippedM,
      errorKg: to.errorKg,
      doubtM: LIFT_DOUBT * skippedM,
      loadKg: loadOf(sumOf(tankIndexes, tank => to.kg![tank])),
      usualKgPerM: Math.max(
        (targetKgPerHa ?? 0) * this.haPerM,
        this.measuredKgPerM,
      ),
      joined: false,
    };
    sample.joined =
      fits.length > 0 &&
      way.every(
        each => each.joined && each.applying && each.leg.metres !== null,
      ) &&
      !this.isExcluded(endOf(from), to.at) &&
      !this.steps(sample, before.total, way);
    const total = refit(before.total, sample);
    const lead =
      fallsKg.length > 1
        ? refitLead(before.lead, sample, fallsKg)
        : before.lead;
    fits.push({stretch, total, lead});
    keepNewest(fits, RECALLED_LEGS);
  }

  /** Whether the weight has moved by more than work and noise explain. */
  private steps(sample: Sample, fit: Fit, way: Stretch[]): boolean {
    const {kg, metres, usualKgPerM} = sample;
    const usualKg = (this.measuredKgPerM || usualKgPerM) * metres;
    const noiseKg = stepNoiseKg(fit, sample);
    const stopped = way.some(each => each.afterStop);
    if (stopped || way.length > 1) {
      const mostKg = stopped ? HALF_A_BAG_KG : Infinity;
      return (
        Math.abs(kg - usualKg) >
        Math.min(mostKg, STEP_SIGMAS.acrossBreak * noiseKg)
      );
    }
    const limitKg = STEP_SIGMAS.atWork * noiseKg;
    return (
      kg < -limitKg || kg > MAX_RATE_RATIO * usualKgPerM * metres + limitKg
    );
  }

  private judge(): void {
    const {latest, haPerM} = this;
    const {targetKgPerHa} = this.settings;
    const {total, lead} = this.fits[this.fits.length - 1] ?? UNWEIGHED;
    if (total === this.judged) {
      return;
    }
    this.judged = total;
    if (!total.seconds) {
      this.latest = {...NOTHING, minute: latest.minute};
      return;
    }
    const steady = steadyRate(total);
    this.measuredKgPerM = steady ?? this.measuredKgPerM;
    this.latest = {
      minute: minuteRate(total, haPerM),
      band: targetKgPerHa
        ? judgeBand(total, targetKgPerHa, haPerM, latest.band?.verdict)
        : null,
      steadyKgPerHa: steady && steady / haPerM,
      firstShare: steady ? firstShareOf(lead.hypotheses, steady) : 0.5,
      uneven: findUneven(lead.hypotheses, this.measuredKgPerM, !!latest.uneven),
    };
  }
}
