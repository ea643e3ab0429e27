import {sum, sumOf} from '../collections';
import {keepNewest} from '../coverage/history';
import {loadOf} from '../coverage/noise';
import type {Stretch} from '../coverage/stretch';
import type {WorkFinder} from '../coverage/WorkFinder';
import {type LogMs} from '../log/entries';
import {judgeBand, type Band} from './band';
import {hills, noFit, refit, type Fit, type Sample} from './fit';
import {minuteRate, steadyRate, type MinuteRate} from './rates';
import {groundOver, isMeasured, isPass, joins, legsDisturbed} from './samples';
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
/** A leg that proves to have been on a lane is taken back for five minutes. */
const RECALLED_LEGS = 60;
const M2_PER_HA = 10_000;

/** The application rate of one product, from its tanks' weights on the passes of the machine's log. */
export class RateMeter {
  private settings: Settings = {widthM: null, targetKgPerHa: null, gains: []};
  /** What was known after each of the latest legs of work. `lead` is of the first tank's weight less the second's. */
  private readonly fits: {stretch: Stretch; total: Fit; lead: Fit}[] = [];
  /** When the weight last moved under way as no work moves it. */
  private disturbedAt: LogMs = -Infinity;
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
    const reachedAt = fits[fits.length - 1]?.stretch.leg.at ?? machine.startAt;
    let way: Stretch[] = [];
    for (const stretch of route.settledAfter(reachedAt)) {
      way.push(stretch);
      if (
        isMeasured(stretch) &&
        isPass(stretch, norms) &&
        stretch.leg.at > this.disturbedAt
      ) {
        this.add(fits.length ? way : [stretch], machine);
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

  /** `way` leads on from the last stretch that was added, and ends with the one to add. */
  private add(way: Stretch[], {work, stepKg}: Machine): void {
    const {fits, tankIndexes, measuredKgPerM} = this;
    const {gains, targetKgPerHa, widthM} = this.settings;
    const stretch = way[way.length - 1];
    const before = fits[fits.length - 1] ?? {stretch, ...UNWEIGHED};
    const {stretch: from, total, lead} = before;
    const {at, kg, seconds, errorKg} = stretch.leg;
    const fallsKg = tankIndexes.map(
      (tank, index) => gains[index] * (from.leg.kg![tank] - kg![tank]),
    );
    const targetKgPerM = (targetKgPerHa ?? 0) * this.haPerM;
    const sample: Sample = {
      kg: sum(fallsKg),
      seconds,
      errorKg,
      roundingKg2: (tankIndexes.length * stepKg ** 2) / 12,
      loadKg: loadOf(sumOf(tankIndexes, tank => kg![tank])),
      usualKgPerM: Math.max(targetKgPerM, measuredKgPerM) || work.norms.kgPerM,
      mendedKgPerM: targetKgPerM || measuredKgPerM,
      joined: from !== stretch && from.leg.at > this.disturbedAt,
      ...groundOver([from, ...way], work.norms, widthM!),
    };
    sample.joined &&= joins(total, way, sample);
    fits.push({
      stretch,
      total: refit(total, sample),
      lead: fallsKg.length > 1 ? refitLead(lead, sample, fallsKg) : lead,
    });
    const disturbed = legsDisturbed(fits, sample, at - this.disturbedAt);
    if (disturbed) {
      fits.splice(-disturbed);
      this.disturbedAt = at;
    }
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
