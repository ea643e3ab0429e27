import type {Coverage} from '../coverage/Coverage';
import type {MonotonicMs} from '../ports/common';
import type {Point} from '../weighing/readings';
import {judgeBand, type Band, type Verdict} from './band';
import {cautionFor} from './caution';
import {ChangeFinder} from './ChangeFinder';
import {Drawdown} from './Drawdown';
import {Joiner} from './Joiner';
import {bestMinute, type MinuteRate} from './minute';
import {Slicer, type Slice} from './Slicer';
import {addLead, findUneven, type Uneven} from './uneven';
import {disagrees, longRunRate, ratesByWindow} from './windows';

export type {Verdict};

export interface RateEstimate {
  /** The last 60 s of work. It holds through stops and turns. */
  minute: MinuteRate | null;
  /** Null while measuring, or with no target. */
  band: Band | null;
  /** The best long-run figure, target or not. Null until it is known well. */
  steadyKgPerHa: number | null;
  /** Set when two tanks drain unevenly beyond doubt. */
  uneven: Uneven | null;
}

const NOTHING: RateEstimate = {
  minute: null,
  band: null,
  steadyKgPerHa: null,
  uneven: null,
};
/** Keeps the noise's yardstick above zero on a scale that reads nothing for an empty tank. */
const LEAST_LOAD_KG = 300;
/** A refill cannot be planned by a rate that is less certain than this. */
const STEADY_ERROR_SHARE = 0.1;
/** With no location for this long, a colour would vouch for work that was not measured. */
const STALE_MS = 60_000;

/** The application rate of one product, from its tanks' weights and the area worked. */
export class RateMeter {
  private readonly slicer: Slicer;
  private readonly total = new Drawdown();
  /** The first tank's weight less the second's. */
  private readonly lead: Drawdown | null;
  private readonly joiner = new Joiner(this.total);
  private readonly changes = new ChangeFinder();
  private latest = NOTHING;
  private outdated = false;
  private surveyedM = 0;

  constructor(
    private readonly coverage: Coverage,
    private readonly targetKgPerHa: number | null,
    tankCount: number,
  ) {
    this.slicer = new Slicer(tankCount);
    this.lead = tankCount === 2 ? new Drawdown() : null;
  }

  /** A glitch-filtered gross weight, given only while applying. */
  addPoint(tank: number, point: Point): void {
    this.slicer.add(tank, point);
  }

  /** The weight rose or jumped in this span, which may lie in the past. */
  exclude(fromMs: MonotonicMs, toMs: MonotonicMs): void {
    const {length} = this.total;
    this.total.remove(fromMs, toMs);
    this.lead?.remove(fromMs, toMs);
    this.joiner.exclude(fromMs, toMs);
    this.outdated ||= this.total.length !== length;
  }

  estimate(nowMs: MonotonicMs): RateEstimate {
    const {coverage, slicer} = this;
    slicer
      .take(Math.min(nowMs, coverage.settledMs))
      .forEach(slice => this.add(slice));
    if (this.outdated) {
      this.latest = this.judge();
      this.outdated = false;
    }
    return slicer.newestMs - coverage.locatedMs > STALE_MS
      ? {...this.latest, band: null}
      : this.latest;
  }

  private add(slice: Slice): void {
    const passage = this.coverage.passage(slice.fromMs, slice.toMs);
    const usualKgPerHa = this.latest.steadyKgPerHa ?? this.targetKgPerHa ?? 0;
    const work = this.joiner.judge(slice, passage, usualKgPerHa);
    if (!work) {
      return;
    }
    const {toMs, totalKg, tanksKg} = slice;
    const sample = {
      toMs,
      ha: passage.workedHa,
      kg: totalKg,
      loadKg: Math.abs(totalKg) + LEAST_LOAD_KG,
      joined: work.joined,
    };
    this.surveyedM += passage.lengthM;
    this.changes.countSlice();
    this.total.add(sample);
    if (this.lead) {
      addLead(this.lead, sample, tanksKg[0] - tanksKg[1], usualKgPerHa);
    }
    this.outdated = true;
  }

  private judge(): RateEstimate {
    const {total, lead, latest, targetKgPerHa} = this;
    const rates = ratesByWindow(total);
    if (!rates.length) {
      return {...NOTHING, minute: latest.minute};
    }
    const caution = cautionFor(this.surveyedM, total.noise);
    const longRun = longRunRate(rates);
    const change = this.changes.find(
      total,
      rates,
      targetKgPerHa ?? longRun.kgPerHa,
      caution,
    );
    const steady = change && disagrees(change, longRun) ? change : longRun;
    const plannable = steady.errorKgPerHa < STEADY_ERROR_SHARE * steady.kgPerHa;
    return {
      minute: bestMinute(rates[0], change ?? longRun),
      band: targetKgPerHa
        ? judgeBand(
            {rates, change, caution},
            targetKgPerHa,
            latest.band?.verdict,
          )
        : null,
      steadyKgPerHa: plannable ? steady.kgPerHa : null,
      uneven: lead && findUneven(rates, lead, latest.uneven !== null),
    };
  }
}
