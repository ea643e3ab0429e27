import type {MonotonicMs} from '../ports/common';
import type {Point, TankReading} from '../weighing/readings';
import {sumOf} from '../collections';
import {lastOf} from './arithmetic';

export const BEAT_MS = 1000;
const GAP_MS = 1500;

/** About a second of every tank's readings. */
export interface Beat {
  fromMs: MonotonicMs;
  toMs: MonotonicMs;
  kg: number[];
  count: number;
}

/** Gathers points into beats by their own times, since the glitch filter hands a sudden change over late. */
export class Beats {
  private waiting: Point[][] = [];
  private fromMs: MonotonicMs | null = null;

  add(tanks: TankReading[]): Beat[] {
    tanks.forEach(({points}, tank) =>
      (this.waiting[tank] ??= []).push(...points),
    );
    const beats: Beat[] = [];
    for (;;) {
      const [first = []] = this.waiting;
      this.fromMs ??= first[0]?.atMs ?? null;
      const dueMs = this.fromMs ?? Infinity;
      const due = first.findIndex(point => point.atMs >= dueMs + 0.9 * BEAT_MS);
      // Points on the two sides of a gap are not averaged.
      const gapped = due > 0 && first[due].atMs - first[due - 1].atMs > GAP_MS;
      const toMs = first[gapped ? due - 1 : due]?.atMs;
      if (
        toMs === undefined ||
        this.waiting.some(points => (lastOf(points)?.atMs ?? -Infinity) < toMs)
      ) {
        return beats;
      }
      beats.push(this.take(toMs));
    }
  }

  /** What there is so far. The next beat begins after this moment. */
  end(atMs: MonotonicMs): Beat[] {
    const whole =
      this.waiting.length > 0 && this.waiting.every(points => points.length);
    const beats = whole
      ? [
          this.take(
            Math.max(...this.waiting.map(points => lastOf(points)!.atMs)),
          ),
        ]
      : [];
    this.waiting = [];
    this.fromMs = atMs + 1;
    return beats;
  }

  private take(toMs: MonotonicMs): Beat {
    // A tank whose points in this second were all glitches is given its next.
    const taken = this.waiting.map(points => {
      const count = points.filter(point => point.atMs <= toMs).length;
      return count ? points.splice(0, count) : [points[0]];
    });
    const fromMs = Math.max(this.fromMs ?? toMs, taken[0][0].atMs - GAP_MS);
    this.fromMs = Math.max(fromMs, toMs);
    const kg = taken.map(
      points => sumOf(points, point => point.grossKg) / points.length,
    );
    return {fromMs, toMs: this.fromMs, kg, count: taken[0].length};
  }
}
