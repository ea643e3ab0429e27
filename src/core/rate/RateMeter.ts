import type {Coverage} from '../coverage/Coverage';
import type {MonotonicMs} from '../ports/common';
import type {Point} from '../weighing/readings';
import {judgeBand, type Band, type Verdict} from './band';
import {Drawdown} from './Drawdown';
import {GROUNDS, LEAD_GROUND} from './grounds';
import {likeliest} from './hypothesis';
import {IdleFinder} from './IdleFinder';
import {Joiner} from './Joiner';
import {minuteRate, type MinuteRate} from './minute';
import {Slicer, type Slice} from './Slicer';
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
/** Keeps the noise's yardstick above zero on a scale that reads nothing for an empty tank. */
const LEAST_LOAD_KG = 300;
/** A refill cannot be planned by a rate that is less certain than this, or rests on less work. */
const STEADY = {errorShare: 0.1, slices: 10};
/** With no location for this long, a colour would vouch for work that was not measured. */
const STALE_MS = 60_000;

/** The application rate of one product, from its tanks' weights and the area worked. */
export class RateMeter {
  private readonly slicer: Slicer;
  private readonly total = new Drawdown(GROUNDS);
  /** The first tank's weight less the second's. */
  private readonly lead: Drawdown | null;
  private readonly joiner = new Joiner(this.total);
  private readonly idle = new IdleFinder();
  private latest = NOTHING;
  /** The last `steadyKgPerHa` that was known, and the highest. */
  private measuredKgPerHa = 0;
  private highestKgPerHa = 0;

  constructor(
    private readonly coverage: Coverage,
    public targetKgPerHa: number | null,
    tankCount: number,
  ) {
    this.slicer = new Slicer(tankCount);
    this.lead = tankCount === 2 ? new Drawdown([LEAD_GROUND]) : null;
    coverage.heedIdle(this.idle.spans);
  }

  /** A glitch-filtered gross weight, given only while applying. */
  addPoint(tank: number, point: Point): void {
    this.slicer.add(tank, point);
  }

  /** The weight rose or jumped in this span, which may lie up to two minutes back. */
  exclude(fromMs: MonotonicMs, toMs: MonotonicMs): void {
    const {fit} = this.total;
    this.total.remove(fromMs, toMs);
    this.lead?.remove(fromMs, toMs);
    this.joiner.exclude(fromMs, toMs);
    if (this.total.fit !== fit) {
      this.judge();
    }
  }

  estimate(nowMs: MonotonicMs): RateEstimate {
    const {coverage, slicer} = this;
    slicer
      .take(Math.min(nowMs, coverage.settledMs))
      .forEach(slice => this.add(slice));
    return slicer.newestMs - coverage.locatedMs > STALE_MS
      ? {...this.latest, band: null}
      : this.latest;
  }

  private add(slice: Slice): void {
    const {total, lead, idle, measuredKgPerHa} = this;
    const usualKgPerHa = Math.max(this.targetKgPerHa ?? 0, measuredKgPerHa);
    const passage = this.coverage.passage(slice.fromMs, slice.toMs);
    const work = this.joiner.judge(
      slice,
      passage,
      this.latest.steadyKgPerHa ?? usualKgPerHa,
    );
    if (!work || !passage.ha) {
      idle.endPass();
      return;
    }
    const {toMs, totalKg, tanksKg, varianceKg2} = slice;
    // Written out, as a spread here slows every slice.
    const {ha, metres, workedHa, drivenM} = passage;
    const sample = {
      ha,
      metres,
      workedHa,
      drivenM,
      toMs,
      kg: totalKg,
      scatterKg2: varianceKg2,
      loadKg: Math.abs(totalKg) + LEAST_LOAD_KG,
      usualKgPerHa,
      joined: work.joined,
    };
    total.add(sample);
    if (lead) {
      addLead(lead, sample, tanksKg[0] - tanksKg[1]);
    }
    // The lower of the two, as a target may be mistyped and a hill may pass for a high rate.
    const workingKgPerHa = Math.min(
      this.highestKgPerHa,
      this.targetKgPerHa ?? Infinity,
    );
    idle.add(sample, workingKgPerHa, total.fit.lineNoiseKg2);
    this.judge();
  }

  private judge(): void {
    const {lead, latest, targetKgPerHa} = this;
    const {fit} = this.total;
    if (!fit.slices) {
      this.latest = {...NOTHING, minute: latest.minute};
      return;
    }
    const {r, rr} = likeliest(fit.hypotheses);
    const steadyKgPerHa =
      fit.slices >= STEADY.slices && Math.sqrt(rr) < STEADY.errorShare * r
        ? r
        : null;
    this.measuredKgPerHa = steadyKgPerHa ?? this.measuredKgPerHa;
    this.highestKgPerHa = Math.max(this.highestKgPerHa, this.measuredKgPerHa);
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
