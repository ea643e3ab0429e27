import type {MonotonicMs} from '../ports/common';
import type {Point} from './readings';

/** The latest points with their running mean and scatter. */
export class PointWindow {
  readonly points: Point[] = [];
  /** Sums are taken about the first weight, or their squares would lose the small digits. */
  private originKg = 0;
  private sumKg = 0;
  private sumSquares = 0;

  add(point: Point): void {
    if (!this.points.length) {
      [this.originKg, this.sumKg, this.sumSquares] = [point.grossKg, 0, 0];
    }
    this.points.push(point);
    this.count(point, 1);
  }

  /** Drops the oldest points while the rest still cover `spanMs` and number `minPoints`. */
  trim(spanMs: number, minPoints: number): void {
    const {points} = this;
    while (
      points.length > minPoints &&
      this.newestMs - points[1].atMs >= spanMs
    ) {
      this.count(points[0], -1);
      points.shift();
    }
  }

  covers(spanMs: number, minPoints: number): boolean {
    return (
      this.points.length >= minPoints &&
      this.newestMs - this.points[0].atMs >= spanMs
    );
  }

  clear(): void {
    this.points.length = 0;
  }

  get newestMs(): MonotonicMs {
    return this.points[this.points.length - 1].atMs;
  }

  get meanKg(): number {
    return this.originKg + this.sumKg / this.points.length;
  }

  get scatterKg(): number {
    const {length} = this.points;
    return Math.sqrt(
      Math.max(0, this.sumSquares - this.sumKg ** 2 / length) /
        Math.max(1, length - 1),
    );
  }

  /** The sum of the points from index `from` up to `to`. */
  sumOfKg(from: number, to: number): number {
    let sumKg = 0;
    for (let index = from; index < to; index++) {
      sumKg += this.points[index].grossKg;
    }
    return sumKg;
  }

  private count({grossKg}: Point, sign: 1 | -1): void {
    const offsetKg = grossKg - this.originKg;
    this.sumKg += sign * offsetKg;
    this.sumSquares += sign * offsetKg * offsetKg;
  }
}
