import {sum, sumOf} from '../collections';
import {keepNewest, lastIndexUpTo} from '../coverage/history';
import {loadOf} from '../coverage/noise';
import type {Norms} from '../coverage/Norms';
import type {Stretch} from '../coverage/stretch';
import type {WorkFinder} from '../coverage/WorkFinder';
import {endOf, type LogMs} from '../log/entries';
import {judgeBand, type Band} from './band';
import {hills, noFit, refit, stepNoiseKg, type Fit, type Sample} from './fit';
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

interface Machine {
  work: WorkFinder;
  /** When the field was begun. */
  startAt: LogMs;
  /** The time since the last fix. */
  unlocatedMs: number;
  /** That the scale reads in, or 0. */
  stepKg: number;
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
  total: noFit([
    hills(0.0001, 100),
    hills(0.0004, 200),
    hills(0.0012, 200),
    hills(0.003, 160),
    hills(0.006, 160),
  ]),
  lead: noFit([hills(0.0005, 200)]),
};
/** With no location for this long, a colour would vouch for work that was not measured. */
const STALE_MS = 60_000;
/** After this much driving with nothing going out, the colour of the last pass no longer stands. */
const LIFTED_S = 24;
/** However rough the ground, a step of this much across a stop is not taken for noise. */
const HALF_A_BAG_KG = 10;
/** Across a stop a step is likely; between two legs of work, potholes must not pass for one. */
const STEP_SIGMAS = {acrossStop: 4, atWork: 6};
/** A meter stuck open puts out no more than this many times the usual rate. */
const MAX_RATE_RATIO = 4;
/** It is not known just where an implement was lifted and lowered: by a share of a plain turn, and by more of any way beyond that. */
const LIFT_DOUBT = {share: 0.14, plainWidths: 3, beyond: 0.6};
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

/** Whether the weight has moved by more than work and noise explain. */
function steps(sample: Sample, fit: Fit, stopped: boolean): boolean {
  const {kg, metres, usualKgPerM} = sample;
  const noiseKg = stepNoiseKg(fit, sample);
  const limitKg = stopped
    ? Math.min(HALF_A_BAG_KG, STEP_SIGMAS.acrossStop * noiseKg)
    : STEP_SIGMAS.atWork * noiseKg;
  const mostKg = (stopped ? 1 : MAX_RATE_RATIO) * usualKgPerM * metres;
  return kg < -limitKg || kg > mostKg + limitKg;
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

  /** Takes in the legs that are new. */
  estimate(machine: Machine): RateEstimate {
    const {route, norms} = machine.work;
    const {fits} = this;
    if (!this.haPerM) {
      return NOTHING;
    }
    while (fits.length && !isPass(fits[fits.length - 1].stretch, norms)) {
      fits.pop();
    }
    let way: Stretch[] = [];
    for (const stretch of route.settledAfter(
      fits[fits.length - 1]?.stretch.leg.at ?? machine.startAt,
    )) {
      way.push(stretch);
      if (isPass(stretch, norms) && this.isSound(stretch)) {
        this.add(way, machine);
        way = [];
      }
    }
    this.judge();
    const lifted = way.filter(each => !each.turnShare && !isPass(each, norms));
    const stale =
      machine.unlocatedMs > STALE_MS ||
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
  private add(way: Stretch[], {work, stepKg}: Machine): void {
    const {fits, tankIndexes} = this;
    const {gains, targetKgPerHa, widthM} = this.settings;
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
    const plainM = LIFT_DOUBT.plainWidths * widthM!;
    const targetKgPerM = (targetKgPerHa ?? 0) * this.haPerM;
    const sample: Sample = {
      kg: sum(fallsKg),
      metres:
        ownM +
        sumOf(skipped, each =>
          isPass(each, work.norms) ? each.metres : each.workedM,
        ),
      seconds: to.seconds,
      drivenM: ownM + skippedM,
      errorKg: to.errorKg,
      roundingKg2: (tankIndexes.length * stepKg ** 2) / 12,
      doubtM:
        LIFT_DOUBT.share * skippedM +
        LIFT_DOUBT.beyond * Math.max(0, skippedM - plainM),
      loadKg: loadOf(sumOf(tankIndexes, tank => to.kg![tank])),
      usualKgPerM: Math.max(targetKgPerM, this.measuredKgPerM),
      mendedKgPerM: targetKgPerM || this.measuredKgPerM,
      joined: false,
    };
    sample.joined =
      fits.length > 0 &&
      way.every(
        each => each.joined && each.applying && each.leg.metres !== null,
      ) &&
      !this.isExcluded(endOf(from), to.at) &&
      !steps(
        sample,
        before.total,
        way.some(each => each.afterStop),
      );
    const total = refit(before.total, sample);
    const lead =
      fallsKg.length > 1
        ? refitLead(before.lead, sample, fallsKg)
        : before.lead;
    fits.push({stretch, total, lead});
    keepNewest(fits, RECALLED_LEGS);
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
