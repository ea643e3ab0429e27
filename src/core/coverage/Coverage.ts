import type {MonotonicMs} from '../ports/common';
import type {Fix} from '../ports/location';

export interface CoverageTotals {
  areaHa: number;
  /** Location had gaps, or never came, while applying. */
  partial: boolean;
}

export type Motion = 'moving' | 'standing' | 'unknown';

const GAP_MS = 10_000;
const MAX_MARKS = 4000;

export class Coverage {
  private marks: {fix: Fix; drivenM: number; moving: boolean}[] = [];
  private applyingSinceMs: MonotonicMs | null = null;
  private sums: CoverageTotals;

  constructor(
    private readonly widthM: number | null,
    saved: CoverageTotals = {areaHa: 0, partial: false},
  ) {
    this.sums = {...saved};
  }

  addFix(fix: Fix): void {
    const last = this.marks[this.marks.length - 1];
    const spanMs = last ? fix.atMs - last.fix.atMs : Infinity;
    let metres = 0;
    if (spanMs > 0 && spanMs <= GAP_MS) {
      const east =
        (fix.lon - last.fix.lon) * Math.cos((fix.lat * Math.PI) / 180);
      const stepM = 111_195 * Math.hypot(fix.lat - last.fix.lat, east);
      const speedMps = fix.speedMps ?? (stepM * 1000) / spanMs;
      const least = fix.speedMps === null ? 1.5 : 0.3;
      metres = speedMps > least ? (speedMps * spanMs) / 1000 : 0;
    }
    this.sums.partial = this.totals(fix.atMs).partial;
    if (this.applyingSinceMs !== null) {
      this.sums.areaHa += (metres * (this.widthM ?? 0)) / 10_000;
    }
    this.marks.push({
      fix,
      drivenM: (last?.drivenM ?? 0) + metres,
      moving: metres > 0,
    });
    if (this.marks.length > MAX_MARKS) {
      this.marks.splice(0, MAX_MARKS / 2);
    }
  }

  setApplying(atMs: MonotonicMs, applying: boolean): void {
    this.sums = this.totals(atMs);
    this.applyingSinceMs = applying ? atMs : null;
  }

  totals(nowMs: MonotonicMs): CoverageTotals {
    const lastMs = this.marks[this.marks.length - 1]?.fix.atMs ?? -Infinity;
    const blind =
      nowMs - Math.max(lastMs, this.applyingSinceMs ?? nowMs) > GAP_MS;
    return {areaHa: this.sums.areaHa, partial: this.sums.partial || blind};
  }

  motionAt(atMs: MonotonicMs): Motion {
    const mark = this.markAt(atMs);
    return !mark ? 'unknown' : mark.moving ? 'moving' : 'standing';
  }

  travelledM(fromMs: MonotonicMs, toMs: MonotonicMs): number | null {
    const [from, to] = [this.markAt(fromMs), this.markAt(toMs)];
    return from && to ? to.drivenM - from.drivenM : null;
  }

  private markAt(atMs: MonotonicMs): Coverage['marks'][number] | null {
    let index = this.marks.length - 1;
    while (index >= 0 && this.marks[index].fix.atMs > atMs) {
      index--;
    }
    const mark = this.marks[index];
    return mark && atMs - mark.fix.atMs <= GAP_MS ? mark : null;
  }
}
