import type {MonotonicMs} from '../ports/common';
import type {Fix} from '../ports/location';
import {FixFilter, GAP_MS} from './FixFilter';
import type {Motion} from './DriveJudge';
import {Odometer} from './Odometer';
import {Track} from './Track';
import {TurnFinder} from './TurnFinder';

export type {Motion};

interface CoverageTotals {
  areaHa: number;
  /** Location had gaps, or never came, while applying. */
  partial: boolean;
}

/** What the machine did in a short span of time. */
export interface Passage {
  kind: 'work' | 'turn' | 'stop' | 'gap';
  /** From the first fix to the middle of the span, applying or not. */
  workedHa: number;
  drivenM: number;
  /** Within the span. */
  ha: number;
  metres: number;
}

/** A stretch of `Passage.workedHa`. */
export interface Span {
  fromHa: number;
  toHa: number;
}

interface Spell {
  fromMs: MonotonicMs;
  /** Infinity while it lasts. */
  toMs: MonotonicMs;
}

const M2_PER_HA = 10_000;
/** The slowest receivers report every 5 s. */
const FIX_INTERVAL_MS = 6000;
/** A spell of applying stays open to a backdated end for this long. */
const BACKDATING_MS = 120_000;
/** Spells wait for late fixes, but none waits for half an hour. */
const MAX_WAIT_MS = 30 * 60_000;
/** Less than these is rounding. */
const SLACK = {ms: 1, metres: 0.01};

/** The area worked in one session, from location fixes. */
export class Coverage {
  readonly odometer = new Odometer();
  private readonly filter = new FixFilter();
  private readonly turns: TurnFinder;
  private track: Track | null = null;
  /** The totals of the applying that is no longer in `spells`. */
  private booked: CoverageTotals;
  private readonly spells: Spell[] = [];
  private readonly idleByProduct: Span[][] = [];

  constructor(
    private readonly widthM: number | null,
    saved: CoverageTotals = {areaHa: 0, partial: false},
  ) {
    this.turns = new TurnFinder(widthM ?? 0);
    this.booked = {areaHa: saved.areaHa, partial: saved.partial};
  }

  /** Every fix of the session, applying or not. */
  addFix(fix: Fix): void {
    this.odometer.addFix(fix);
    const position = this.filter.add(fix);
    if (!position) {
      return;
    }
    const stride = this.track?.add(position);
    this.track ??= new Track(position);
    if (stride) {
      this.turns.add(stride, position.wanderM);
    }
    this.book(fix.atMs - MAX_WAIT_MS);
  }

  /** May be dated up to two minutes back. */
  setApplying(atMs: MonotonicMs, applying: boolean): void {
    const last = this.spells[this.spells.length - 1];
    if (last?.toMs !== Infinity) {
      if (applying) {
        const fromMs = Math.max(atMs, last?.toMs ?? atMs);
        this.spells.push({fromMs, toMs: Infinity});
      }
    } else if (!applying) {
      last.toMs = Math.max(atMs, last.fromMs);
    }
    this.book(atMs - MAX_WAIT_MS);
  }

  /** Takes a product's growing list of the spans in which none of it went out. Where that holds for every product, nothing was worked. */
  heedIdle(spans: Span[]): void {
    this.idleByProduct.push(spans);
  }

  /** The best figure so far. The start of a turn counts until the turn shows, and `partial` clears if missing fixes come late. */
  totals(nowMs: MonotonicMs): CoverageTotals {
    const {areaHa, partial} = this.spells.reduce(
      (sum, {fromMs, toMs}) => this.plus(sum, fromMs, Math.min(toMs, nowMs)),
      this.booked,
    );
    return {areaHa: areaHa - this.idleHa, partial};
  }

  motionAt(atMs: MonotonicMs): Motion {
    const mark = this.track?.markAt(atMs);
    return mark && atMs - mark.atMs <= FIX_INTERVAL_MS
      ? mark.motion
      : 'unknown';
  }

  /** The distance driven, applying or not. Null if location does not cover the span. */
  travelledM(fromMs: MonotonicMs, toMs: MonotonicMs): number | null {
    const {track} = this;
    return track &&
      this.reaches(fromMs, toMs, FIX_INTERVAL_MS) &&
      track.sumOver('lostMs', fromMs, toMs) < SLACK.ms
      ? track.sumOver('drivenM', fromMs, toMs)
      : null;
  }

  /** When the last usable fix was measured. */
  get locatedMs(): MonotonicMs {
    return this.track?.newest.atMs ?? -Infinity;
  }

  /** Up to this time it is known what was work. */
  get settledMs(): MonotonicMs {
    return this.track?.timeAt(this.turns.settledM) ?? -Infinity;
  }

  /** For a span that ends by `settledMs`. */
  passage(fromMs: MonotonicMs, toMs: MonotonicMs): Passage {
    const {track, turns} = this;
    if (!track || fromMs < track.oldest.atMs) {
      return {kind: 'gap', workedHa: 0, drivenM: 0, ha: 0, metres: 0};
    }
    const fromM = track.sumAt('drivenM', fromMs);
    const toM = track.sumAt('drivenM', toMs);
    const turnedM = turns.turnedM(toM);
    const drivenM = (fromM + toM) / 2;
    const extent = {
      workedHa: this.hectares(drivenM - turnedM),
      drivenM,
      ha: this.hectares(toM - fromM),
      metres: toM - fromM,
    };
    if (track.sumOver('rollingMs', fromMs, toMs) < toMs - fromMs - SLACK.ms) {
      const inGap = track.sumOver('gapMs', fromMs, toMs) > SLACK.ms;
      return {kind: inGap ? 'gap' : 'stop', ...extent};
    }
    const turning = turnedM - turns.turnedM(fromM) > SLACK.metres;
    return {kind: turning ? 'turn' : 'work', ...extent};
  }

  private get idleHa(): number {
    // Two tanks hold two products at the most.
    const [first = [], second = first] = this.idleByProduct;
    let ha = 0;
    for (const one of first) {
      for (const other of second) {
        const fromHa = Math.max(one.fromHa, other.fromHa);
        ha += Math.max(0, Math.min(one.toHa, other.toHa) - fromHa);
      }
    }
    return ha;
  }

  private hectares(metres: number): number {
    return (metres * (this.widthM ?? 0)) / M2_PER_HA;
  }

  private workedHa(atMs: MonotonicMs): number {
    const drivenM = this.track?.sumAt('drivenM', atMs) ?? 0;
    return this.hectares(drivenM - this.turns.turnedM(drivenM));
  }

  /** Whether fixes reach to within `waitMs` of both ends of a span. */
  private reaches(
    fromMs: MonotonicMs,
    toMs: MonotonicMs,
    waitMs: number,
  ): boolean {
    const firstMs = this.track?.oldest.atMs ?? toMs;
    const lastMs = this.track?.newest.atMs ?? fromMs;
    return firstMs - fromMs <= waitMs && toMs - lastMs <= waitMs;
  }

  private isPartial(fromMs: MonotonicMs, toMs: MonotonicMs): boolean {
    const lostMs = this.track?.sumOver('lostMs', fromMs, toMs) ?? 0;
    return lostMs > FIX_INTERVAL_MS || !this.reaches(fromMs, toMs, GAP_MS);
  }

  private plus(
    sum: CoverageTotals,
    fromMs: MonotonicMs,
    toMs: MonotonicMs,
  ): CoverageTotals {
    return toMs <= fromMs
      ? sum
      : {
          areaHa: sum.areaHa + this.workedHa(toMs) - this.workedHa(fromMs),
          partial: sum.partial || this.isPartial(fromMs, toMs),
        };
  }

  /** Moves the applying that can no longer change, or is older than `overdueMs`, into `booked`. */
  private book(overdueMs: MonotonicMs): void {
    const untilMs = Math.max(overdueMs, this.settledMs - BACKDATING_MS);
    while (this.spells[0]?.toMs <= untilMs) {
      const {fromMs, toMs} = this.spells.shift()!;
      this.booked = this.plus(this.booked, fromMs, toMs);
    }
    const [spell] = this.spells;
    if (spell && untilMs - spell.fromMs > BACKDATING_MS) {
      this.booked = this.plus(this.booked, spell.fromMs, untilMs);
      spell.fromMs = untilMs;
    }
  }
}
