import {loadOf} from '../coverage/Norms';
import type {Odometer} from '../coverage/Odometer';
import type {MonotonicMs} from '../ports/common';
import type {Point} from '../weighing/readings';
import {judgeBand, type Band, type Verdict} from './band';
import {Drawdown} from './Drawdown';
import type {Sample} from './sample';
import {GROUNDS, LEAD_GROUND} from './grounds';
import {likeliest} from './hypothesis';
import {minuteRate, type MinuteRate} from './minute';
import {Passes, type Gap, type PassSlice} from './Passes';
import {Slicer} from './Slicer';
import {addLead, findUneven, firstShareOf, type Uneven} from './uneven';

export type {Verdict};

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

const NOTHING: RateEstimate = {
  minute: null,
  band: null,
  steadyKgPerHa: null,
  uneven: null,
  firstShare: 0.5,
};
/** A refill cannot be planned by a rate that is less certain than this, or rests on less work. */
const STEADY = {errorShare: 0.1, slices: 10};
/** With no location for this long, a colour would vouch for work that was not measured. */
const STALE_MS = 60_000;
/** After this much driving with nothing going out, the colour of the last pass no longer stands. */
const LIFTED_SLICES = 8;
/** However rough the ground, a step of this much across a stop is not taken for noise. */
const HALF_A_BAG_KG = 10;
/** Across a stop or a turn a step is likely; between two slices of work, potholes must not pass for one. */
const STEP_SIGMAS = {acrossBreak: 4, atWork: 6};
/** A meter stuck open puts out no more than this many times the usual rate. */
const MAX_RATE_RATIO = 4;
/** It is not known just where an implement was lifted and lowered: by a share of a plain turn, by more of any way beyond that, and at a corner. */
const LIFT_DOUBT = {
  share: 0.18,
  plainWidths: 3,
  beyond: 0.7,
  mostM: 60,
  cornerM: 15,
};
const M2_PER_HA = 10_000;

/** The application rate of one product, from its tanks' weights and the area worked. */
export class RateMeter {
  targetKgPerHa: number | null = null;
  private readonly slicer: Slicer;
  private readonly passes: Passes;
  private readonly total = new Drawdown(GROUNDS);
  /** The first tank's weight less the second's. */
  private readonly lead: Drawdown | null;
  private latest = NOTHING;
  /** The last `steadyKgPerHa` that was known. */
  private measuredKgPerHa = 0;

  constructor(
    private readonly odometer: Odometer,
    private readonly widthM: number | null,
    tankCount: number,
  ) {
    this.slicer = new Slicer(tankCount);
    this.passes = new Passes(odometer, widthM);
    this.lead = tankCount === 2 ? new Drawdown([LEAD_GROUND]) : null;
  }

  /** A glitch-filtered gross weight, given only while applying. */
  addPoint(tank: number, point: Point): void {
    this.slicer.add(tank, point);
  }

  /** The weight rose or jumped in this span, which may lie up to two minutes back. */
  exclude(fromMs: MonotonicMs, toMs: MonotonicMs): void {
    this.passes.exclude(fromMs, toMs);
    this.forget(fromMs, toMs);
  }

  estimate(nowMs: MonotonicMs): RateEstimate {
    const {odometer, slicer, passes, widthM} = this;
    if (!widthM) {
      return NOTHING;
    }
    for (const slice of slicer.take(Math.min(nowMs, odometer.settledMs))) {
      passes.add(slice).forEach(each => this.add(each, widthM));
      const recalled = passes.recall();
      if (recalled) {
        this.forget(recalled.fromMs, Infinity);
      }
    }
    const stale =
      slicer.newestMs - odometer.locatedMs > STALE_MS ||
      passes.liftedSlices >= LIFTED_SLICES;
    return stale ? {...this.latest, band: null} : this.latest;
  }

  private forget(fromMs: MonotonicMs, toMs: MonotonicMs): void {
    const {fit} = this.total;
    this.total.remove(fromMs, toMs);
    this.lead?.remove(fromMs, toMs);
    if (this.total.fit !== fit) {
      this.judge();
    }
  }

  private add(
    {slice, metres, drivenM, workedM, gap, atCorner}: PassSlice,
    widthM: number,
  ): void {
    const {total, lead} = this;
    const haPerM = widthM / M2_PER_HA;
    const usualKgPerHa = Math.max(
      this.targetKgPerHa ?? 0,
      this.measuredKgPerHa,
    );
    const before = total.newest;
    const skippedM =
      before && gap !== 'none' ? drivenM - before.drivenM - metres : 0;
    const {share, plainWidths, beyond, mostM, cornerM} = LIFT_DOUBT;
    const plainM = Math.min(skippedM, plainWidths * widthM);
    const doubtM =
      Math.min(mostM, share * plainM + beyond * (skippedM - plainM)) +
      (atCorner ? cornerM : 0);
    const sample = {
      toMs: slice.toMs,
      ha: metres * haPerM,
      metres,
      workedHa: workedM * haPerM,
      drivenM,
      doubtHa: doubtM * haPerM,
      kg: slice.totalKg,
      scatterKg2: slice.varianceKg2,
      roundingKg2: slice.roundingKg2,
      loadKg: loadOf(slice.totalKg),
      usualKgPerHa,
      mendedKgPerHa: this.targetKgPerHa ?? this.measuredKgPerHa,
      joined: false,
    };
    sample.joined =
      before !== undefined &&
      gap !== 'break' &&
      !this.steps(before, sample, gap);
    total.add(sample);
    if (lead) {
      addLead(lead, sample, slice.tanksKg[0] - slice.tanksKg[1]);
    }
    this.judge();
  }

  /** Whether the weight has moved by more than work and noise explain. */
  private steps(before: Sample, sample: Sample, gap: Gap): boolean {
    const dropKg = before.kg - sample.kg;
    const usualKg =
      (this.latest.steadyKgPerHa ?? sample.usualKgPerHa) *
      (sample.workedHa - before.workedHa);
    const noiseKg = this.total.fit.stepNoiseKg;
    if (gap === 'none') {
      const limitKg = STEP_SIGMAS.atWork * noiseKg;
      return dropKg < -limitKg || dropKg > MAX_RATE_RATIO * usualKg + limitKg;
    }
    const mostKg = gap === 'stop' ? HALF_A_BAG_KG : Infinity;
    return (
      Math.abs(dropKg - usualKg) >
      Math.min(mostKg, STEP_SIGMAS.acrossBreak * noiseKg)
    );
  }

  private judge(): void {
    const {lead, latest, targetKgPerHa} = this;
    const {fit} = this.total;
    if (!fit.slices) {
      this.latest = {...NOTHING, minute: latest.minute};
      return;
    }
    const {rr} = likeliest(fit.hypotheses);
    const r = fit.hypotheses.reduce(
      (sum, each) => sum + each.chance * each.r,
      0,
    );
    const steadyKgPerHa =
      fit.slices >= STEADY.slices && Math.sqrt(rr) < STEADY.errorShare * r
        ? r
        : null;
    this.measuredKgPerHa = steadyKgPerHa ?? this.measuredKgPerHa;
    this.latest = {
      minute: minuteRate(fit.hypotheses),
      band: targetKgPerHa
        ? judgeBand(fit, targetKgPerHa, latest.band?.verdict)
        : null,
      steadyKgPerHa,
      firstShare:
        lead && steadyKgPerHa
          ? firstShareOf(lead.fit.hypotheses, steadyKgPerHa)
          : 0.5,
      uneven:
        lead && this.measuredKgPerHa
          ? findUneven(
              lead.fit.hypotheses,
              this.measuredKgPerHa,
              latest.uneven !== null,
            )
          : null,
    };
  }
}
