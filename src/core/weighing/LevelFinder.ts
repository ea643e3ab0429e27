import type {Level, Point} from './readings';

/** How long the weight must hold still. Without the scale's word for it, the proof takes longer. */
const FLAGGED = {spanMs: 2000, minPoints: 4};
const UNFLAGGED = {spanMs: 3000, minPoints: 8};
/** A display in steps is damped, so each of its readings already stands for a second or so. */
const STEPPED = {spanMs: 3000, minPoints: 4};
const DAMPED_SHARE = 0.35;
/** What is kept of a level, for its mean. */
const AVERAGED = {spanMs: 30_000, minPoints: 8};
/** A glitch clears the scale's flag for a moment. */
const FLAG_MEMORY_MS = 3000;
const TAIL_POINTS = 3;
const MIN_DRIFT_KG = 0.5;
const MIN_JUMP_KG = 1.5;

/** The most that readings scatter on a machine that stands with its engine running. */
export const standingNoiseKg = (grossKg: number): number =>
  1.5 + 0.0015 * Math.abs(grossKg);

const sumOfKg = (points: Point[]): number =>
  points.reduce((sumKg, point) => sumKg + point.grossKg, 0);

function mostScatterKg(grossKg: number, stepKg: number): number {
  const noiseKg = standingNoiseKg(grossKg);
  return stepKg ? Math.max(DAMPED_SHARE * noiseKg, 0.7 * stepKg) : noiseKg;
}

/** Finds the stretches in which a tank's weight holds still, and averages each. */
export class LevelFinder {
  level: Level | null = null;
  private points: Point[] = [];
  private sumKg = 0;
  private sumKg2 = 0;
  private flaggedAtMs = -Infinity;
  /** The first of the latest run of equal readings. */
  private changed: Point | undefined;

  add(point: Point, flagged: boolean, stepKg: number): void {
    const {atMs, grossKg} = point;
    this.flaggedAtMs = flagged ? atMs : this.flaggedAtMs;
    this.changed = this.changed?.grossKg === grossKg ? this.changed : point;
    if (this.level && this.leavesLevel(grossKg, stepKg)) {
      [this.level, this.points, this.sumKg, this.sumKg2] = [null, [], 0, 0];
    }
    const {level, points} = this;
    const stable = atMs - this.flaggedAtMs <= FLAG_MEMORY_MS;
    const stepped = stepKg || atMs - this.changed.atMs >= STEPPED.spanMs;
    const unflagged = stepped ? STEPPED : UNFLAGGED;
    const proof = stable ? FLAGGED : unflagged;
    const {spanMs, minPoints} = level ? AVERAGED : proof;
    points.push(point);
    this.count(point, 1);
    while (points.length > minPoints && atMs - points[1].atMs >= spanMs) {
      this.count(points.shift()!, -1);
    }
    const full = points.length >= minPoints && atMs - points[0].atMs >= spanMs;
    if (level || (full && this.holdsStill(stepKg))) {
      const sinceMs = level?.sinceMs ?? points[0].atMs;
      const count = level ? level.count + 1 : points.length;
      this.level = {grossKg: this.innerMeanKg, sinceMs, count, stable};
    }
  }

  private count({grossKg}: Point, sign: 1 | -1): void {
    this.sumKg += sign * grossKg;
    this.sumKg2 += sign * grossKg * grossKg;
  }

  /** The two ends may belong to the change that came before, or to the one that is beginning. */
  private get innerMeanKg(): number {
    const {points} = this;
    const edge = Math.min(TAIL_POINTS, Math.floor(points.length / 5));
    const ends = points
      .slice(0, edge)
      .concat(points.slice(points.length - edge));
    return (this.sumKg - sumOfKg(ends)) / (points.length - ends.length);
  }

  private get scatterKg(): number {
    const {length} = this.points;
    const squaresKg2 = this.sumKg2 - this.sumKg ** 2 / length;
    return Math.sqrt(Math.max(0, squaresKg2) / (length - 1));
  }

  private holdsStill(stepKg: number): boolean {
    const {points, scatterKg} = this;
    if (scatterKg > mostScatterKg(this.sumKg / points.length, stepKg)) {
      return false;
    }
    const half = Math.floor(points.length / 2);
    const driftKg =
      sumOfKg(points.slice(-half)) - sumOfKg(points.slice(0, half));
    // On a steady ramp the halves differ by over 1.5 times the scatter.
    return Math.abs(driftKg) / half <= Math.max(MIN_DRIFT_KG, scatterKg);
  }

  private leavesLevel(grossKg: number, stepKg: number): boolean {
    const {points, scatterKg} = this;
    const meanKg = this.sumKg / points.length;
    const tailKg =
      (sumOfKg(points.slice(-TAIL_POINTS)) + grossKg) / (TAIL_POINTS + 1);
    return (
      Math.abs(grossKg - meanKg) >
        Math.max(MIN_JUMP_KG + 4 * scatterKg, 1.6 * stepKg) ||
      Math.abs(tailKg - meanKg) >
        Math.max(MIN_DRIFT_KG + 1.7 * scatterKg, 1.2 * stepKg) ||
      scatterKg > 1.5 * mostScatterKg(meanKg, stepKg)
    );
  }
}
