import {keepNewest} from '../coverage/history';
import type {Odometer} from '../coverage/Odometer';
import {WorkFinder, type Stretch} from '../coverage/WorkFinder';
import type {MonotonicMs} from '../ports/common';
import {SLICE_MS, type Slice} from './Slicer';

/** What came between two slices, from least to most. Across a `break` their weights do not compare. */
const GAPS = ['none', 'driving', 'stop', 'break'] as const;
export type Gap = (typeof GAPS)[number];

const wider = (one: Gap, other: Gap): Gap =>
  GAPS.indexOf(one) > GAPS.indexOf(other) ? one : other;

/** A slice in which product ought to have gone out. */
export interface PassSlice {
  slice: Slice;
  metres: number;
  /** From the start to its middle. */
  drivenM: number;
  workedM: number;
  gap: Gap;
  atCorner: boolean;
}

interface Driven {
  slice: Slice;
  stretch: Stretch;
  gap: Gap;
  /** The way made in a stop or in lost slices before it. */
  creptM: number;
}

/** A slice that proves to have been on a lane is taken back for five minutes. */
export const RECALLED_SLICES = 100;
/** More than a machine settles by at a stop; less than a bag or a person. */
const STANDING_CHANGE_KG = 4;
/** A slice with less of a turn in it than this is within the noise of a heading. */
const TOUCHES_TURN = 0.2;
/** Weights still compare across a few lost slices under way. */
const BRIDGED_MS = 3 * SLICE_MS;
const CORNER_DEG = 30;
const SCATTER_SIGMAS = 3;
const KEPT_EXCLUSIONS = 100;

/** What has happened since the last slice under way. The weights are the most and least that the tanks surely held. */
const noStop = () => ({
  gap: 'none' as Gap,
  metres: 0,
  highKg: -Infinity,
  lowKg: Infinity,
});

/** Picks the slices that the rate is measured on: no stops, turns or roads. */
export class Passes {
  /** The slices driven since the last one on a pass, turns aside. */
  liftedSlices = 0;
  private readonly finder: WorkFinder;
  private readonly exclusions: {fromMs: MonotonicMs; toMs: MonotonicMs}[] = [];
  /** These may yet prove to be in a turn. */
  private readonly waiting: Driven[] = [];
  private readonly given: Driven[] = [];
  private stop = noStop();
  private sinceGiven: Gap = 'break';
  private reachedMs = -Infinity;
  private drivenM = 0;
  private workedM = 0;

  constructor(
    private readonly odometer: Odometer,
    widthM: number | null,
  ) {
    this.finder = new WorkFinder(widthM);
  }

  exclude(fromMs: MonotonicMs, toMs: MonotonicMs): void {
    const last = this.exclusions[this.exclusions.length - 1];
    if (last && fromMs <= last.toMs && toMs >= last.fromMs) {
      last.fromMs = Math.min(last.fromMs, fromMs);
      last.toMs = Math.max(last.toMs, toMs);
    } else {
      this.exclusions.push({fromMs, toMs});
      keepNewest(this.exclusions, KEPT_EXCLUSIONS);
    }
  }

  /** Returns the slices that are now known to lie on a pass. */
  add(slice: Slice): PassSlice[] {
    const {finder, waiting, stop} = this;
    const travel = this.odometer.between(slice.fromMs, slice.toMs);
    if (!travel) {
      stop.gap = 'break';
    } else if (slice.fromMs > this.reachedMs) {
      const brief = slice.fromMs - this.reachedMs <= BRIDGED_MS;
      const missed = brief
        ? this.odometer.between(this.reachedMs, slice.fromMs)
        : null;
      stop.gap = wider(stop.gap, missed?.rolling ? 'driving' : 'break');
      stop.metres += missed?.metres ?? 0;
      travel.turnedDeg += missed?.turnedDeg ?? 0;
    }
    this.reachedMs = slice.toMs;
    if (!travel?.rolling) {
      const doubtKg = SCATTER_SIGMAS * Math.sqrt(slice.varianceKg2);
      stop.highKg = Math.max(stop.highKg, slice.totalKg - doubtKg);
      stop.lowKg = Math.min(stop.lowKg, slice.totalKg + doubtKg);
      stop.metres += travel?.metres ?? 0;
      const changed = stop.highKg - stop.lowKg > STANDING_CHANGE_KG;
      stop.gap = wider(stop.gap, changed ? 'break' : 'stop');
      return [];
    }
    const stretch = finder.add({
      atS: slice.toMs / 1000,
      seconds: SLICE_MS / 1000,
      travel,
      grossKg: slice.totalKg,
      errorKg: Math.sqrt(slice.varianceKg2),
      joined: stop.gap === 'none' && !this.excludes(slice.fromMs, slice.toMs),
      applying: true,
    });
    waiting.push({slice, stretch, gap: stop.gap, creptM: stop.metres});
    this.stop = noStop();
    return waiting
      .splice(0, finder.unsettledFrom - waiting[0].stretch.index)
      .flatMap(each => this.settle(each) ?? []);
  }

  /** Takes back the latest slices given, if they have proved to lie on no pass. Returns the first of them. */
  recall(): Slice | null {
    const {given} = this;
    let first: Slice | null = null;
    while (given.length && !this.isPass(given[given.length - 1].stretch)) {
      const {slice, stretch, gap} = given.pop()!;
      first = slice;
      this.liftedSlices++;
      this.workedM -= stretch.metres;
      this.sinceGiven = wider(wider(this.sinceGiven, gap), 'driving');
    }
    return first;
  }

  private excludes(fromMs: MonotonicMs, toMs: MonotonicMs): boolean {
    return this.exclusions.some(
      span => span.fromMs < toMs && span.toMs >= fromMs,
    );
  }

  /**
   * Driving with nothing going out is a fault where a pass should be, and a trip anywhere else.
   * Until a field has shown, a slow lane cannot be told from a meter that was never engaged.
   */
  private isPass({
    workedM,
    turnShare,
    ground,
    inHeadland,
    mps,
  }: Stretch): boolean {
    const {fastMps, slowMps, known} = this.finder.norms;
    const inField =
      ground === 'beside' || (ground !== 'covered' && (inHeadland || !known));
    const atPace = mps > slowMps && mps < fastMps;
    return turnShare < TOUCHES_TURN && (workedM > 0 || (inField && atPace));
  }

  private settle(driven: Driven): PassSlice | null {
    const {slice, stretch, creptM} = driven;
    const {metres} = stretch;
    const onPass = this.isPass(stretch);
    this.drivenM += creptM + metres;
    this.workedM += onPass ? creptM + metres : stretch.workedM;
    this.sinceGiven = wider(this.sinceGiven, driven.gap);
    if (!onPass || !metres || this.excludes(slice.fromMs, slice.toMs)) {
      this.sinceGiven = wider(this.sinceGiven, 'driving');
      this.liftedSlices += onPass || stretch.turnShare ? 0 : 1;
      return null;
    }
    const givenMs =
      this.given[this.given.length - 1]?.slice.toMs ?? slice.fromMs;
    const gap = this.excludes(givenMs, slice.fromMs)
      ? 'break'
      : this.sinceGiven;
    this.given.push({...driven, gap});
    keepNewest(this.given, RECALLED_SLICES);
    this.sinceGiven = 'none';
    this.liftedSlices = 0;
    return {
      slice,
      metres,
      drivenM: this.drivenM - metres / 2,
      workedM: this.workedM - metres / 2,
      gap,
      atCorner: Math.abs(stretch.turnedDeg) > CORNER_DEG,
    };
  }
}
