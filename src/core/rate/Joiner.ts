import type {Passage} from '../coverage/Coverage';
import {keepNewest} from '../coverage/history';
import type {MonotonicMs} from '../ports/common';
import type {Drawdown} from './Drawdown';
import type {Slice} from './Slicer';

/** More than a machine settles by at a stop; less than a bag or a person. */
const STANDING_CHANGE_KG = 4;
/** However rough the ground, a step of this much across a stop is not taken for noise. */
const HALF_A_BAG_KG = 10;
const SCATTER_SIGMAS = 3;
/** Across a stop or a turn a step is likely; between two slices of work, potholes must not pass for one. */
const STEP_SIGMAS = {acrossBreak: 4, atWork: 6};
/** A meter stuck open puts out no more than this many times the usual rate. */
const MAX_RATE_RATIO = 4;
const KEPT_EXCLUSIONS = 100;

/** Decides whether a slice of work carries on the line of the one before, or starts at a level of its own. */
export class Joiner {
  private readonly exclusions: {fromMs: MonotonicMs; toMs: MonotonicMs}[] = [];
  private reachedMs = -Infinity;
  private broken = true;
  /** What has come between, since the last slice of work. */
  private interruption: Passage['kind'] | null = null;
  /** The most and the least that the tanks surely weighed during this stop. */
  private stop = {highKg: -Infinity, lowKg: Infinity};

  constructor(private readonly drawdown: Drawdown) {}

  exclude(fromMs: MonotonicMs, toMs: MonotonicMs): void {
    const last = this.exclusions[this.exclusions.length - 1];
    if (last && fromMs <= last.toMs && toMs >= last.fromMs) {
      last.fromMs = Math.min(last.fromMs, fromMs);
      last.toMs = Math.max(last.toMs, toMs);
    } else {
      this.exclusions.push({fromMs, toMs});
      keepNewest(this.exclusions, KEPT_EXCLUSIONS);
    }
    const workedUntilMs = this.drawdown.newest?.toMs ?? -Infinity;
    this.broken ||= fromMs < this.reachedMs && toMs >= workedUntilMs;
  }

  /** Null for a slice that is not work. */
  judge(
    slice: Slice,
    {kind, workedHa}: Passage,
    usualKgPerHa: number,
  ): {joined: boolean} | null {
    const excluded = this.exclusions.some(
      ({fromMs, toMs}) => fromMs < slice.toMs && toMs >= slice.fromMs,
    );
    this.broken ||= excluded || kind === 'gap' || slice.fromMs > this.reachedMs;
    this.reachedMs = slice.toMs;
    this.watchStop(kind === 'stop' ? slice : null);
    if (excluded || kind !== 'work') {
      this.interruption = this.interruption === 'stop' ? 'stop' : kind;
      return null;
    }
    const joined = !this.broken && !this.steps(slice, workedHa, usualKgPerHa);
    [this.broken, this.interruption] = [false, null];
    return {joined};
  }

  private watchStop(slice: Slice | null): void {
    if (!slice) {
      this.stop = {highKg: -Infinity, lowKg: Infinity};
      return;
    }
    const {stop} = this;
    const doubtKg = SCATTER_SIGMAS * Math.sqrt(slice.varianceKg2);
    stop.highKg = Math.max(stop.highKg, slice.totalKg - doubtKg);
    stop.lowKg = Math.min(stop.lowKg, slice.totalKg + doubtKg);
    this.broken ||= stop.highKg - stop.lowKg > STANDING_CHANGE_KG;
  }

  private steps(slice: Slice, workedHa: number, usualKgPerHa: number): boolean {
    const before = this.drawdown.newest;
    if (!before) {
      return true;
    }
    const dropKg = before.kg - slice.totalKg;
    const usualKg = usualKgPerHa * (workedHa - before.workedHa);
    const noiseKg = this.drawdown.fit.stepNoiseKg;
    if (this.interruption) {
      const mostKg = this.interruption === 'stop' ? HALF_A_BAG_KG : Infinity;
      const allowedKg = Math.min(mostKg, STEP_SIGMAS.acrossBreak * noiseKg);
      return Math.abs(dropKg - usualKg) > allowedKg;
    }
    const limitKg = STEP_SIGMAS.atWork * noiseKg;
    return dropKg < -limitKg || dropKg > MAX_RATE_RATIO * usualKg + limitKg;
  }
}
