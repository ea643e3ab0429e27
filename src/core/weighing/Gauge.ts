import type {MonotonicMs} from '../ports/common';
import {standingNoiseKg} from './LevelFinder';
import {PointWindow} from './PointWindow';
import type {Level, TankReading} from './readings';

export const ROLLING_SPAN_MS = 8000;
/** Enough for the noise figure to have caught up with a machine that has just moved off. */
const ROLLING_POINTS = 12;
const DOUBT_SIGMAS = 4;
const RECENT_MS = 15_000;

/** A tank's weight, as well as it can be told at one moment. */
export interface Weighing {
  atMs: MonotonicMs;
  grossKg: number;
  /** How far off noise alone could put it. */
  doubtKg: number;
  /** The settled level that it was read from; null for a rolling mean. */
  level: Level | null;
}

/** Weighs a tank by its settled level at a standstill, and by a rolling mean otherwise. */
export class Gauge {
  private readonly rolling = new PointWindow();
  private recent: Weighing[] = [];
  private reading: TankReading | null = null;

  /** Null for the first seconds after the weight was unsettled. */
  weigh(
    atMs: MonotonicMs,
    reading: TankReading,
    standing: boolean,
  ): Weighing | null {
    const {rolling} = this;
    const {level, noiseKg, points} = reading;
    this.reading = reading;
    if (level && standing) {
      rolling.clear();
      return this.remember({atMs, grossKg: level.grossKg, doubtKg: 0, level});
    }
    if (!points.length) {
      return null;
    }
    points.forEach(point => rolling.add(point));
    rolling.trim(ROLLING_SPAN_MS, ROLLING_POINTS);
    if (!rolling.covers(ROLLING_SPAN_MS, ROLLING_POINTS)) {
      return null;
    }
    const doubtKg = (DOUBT_SIGMAS * noiseKg) / Math.sqrt(rolling.points.length);
    return this.remember({atMs, grossKg: rolling.meanKg, doubtKg, level: null});
  }

  forget(): void {
    this.rolling.clear();
    this.recent = [];
  }

  /** Where the weight stood before a fill that began the moment the machine stopped. */
  get recentLowKg(): number {
    return Math.min(
      ...this.recent.map(weighing => weighing.grossKg),
      this.reading?.medianGrossKg ?? Infinity,
    );
  }

  /** What has drained that the rolling mean does not show yet, since it stands for the middle of its span. */
  get lagKg(): number {
    const {rolling} = this;
    const {length} = rolling.points;
    const half = Math.floor(length / 2);
    return length < ROLLING_POINTS
      ? 0
      : Math.max(
          0,
          rolling.sumOfKg(0, half) - rolling.sumOfKg(length - half, length),
        ) / half;
  }

  get level(): Level | null {
    return this.reading?.level ?? null;
  }

  /** The best figure for this very moment, settled or not. */
  get bestKg(): number | null {
    if (!this.reading || this.reading.medianGrossKg === null) {
      return null;
    }
    const {level, medianGrossKg, noiseKg} = this.reading;
    const {points} = this.rolling;
    if (level || points.length < 3) {
      return level?.grossKg ?? medianGrossKg;
    }
    // A calm tank that has not settled is filling or draining, and a mean would lag behind it.
    return noiseKg <= standingNoiseKg(medianGrossKg)
      ? this.rolling.sumOfKg(points.length - 2, points.length) / 2
      : this.rolling.meanKg;
  }

  private remember(weighing: Weighing): Weighing {
    const {recent} = this;
    if (
      !recent.length ||
      weighing.atMs - recent[recent.length - 1].atMs >= 1000
    ) {
      this.recent = [
        ...recent.filter(old => weighing.atMs - old.atMs < RECENT_MS),
        weighing,
      ];
    }
    return weighing;
  }
}
