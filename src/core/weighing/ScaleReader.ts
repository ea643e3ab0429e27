import {GlitchFilter} from './GlitchFilter';
import {LevelFinder} from './LevelFinder';
import {MovingMedian} from './MovingMedian';
import type {Reading, TankReading, TimedFrame} from './readings';

const MEDIAN_SPAN_MS = 3000;
/** Longer than any run of lost frames at 1 Hz. */
export const SILENCE_MS = 5000;

class TankReader {
  private readonly filter = new GlitchFilter();
  private readonly median = new MovingMedian(MEDIAN_SPAN_MS);
  private readonly levels = new LevelFinder();

  add({atMs, stable}: TimedFrame, grossKg: number): TankReading {
    const points = this.filter.add({atMs, grossKg});
    for (const point of points) {
      this.median.add(point.atMs, point.grossKg);
      this.levels.add(point, stable);
    }
    return {
      points,
      medianGrossKg: this.median.median,
      level: this.levels.level,
      noiseKg: this.filter.noiseKg,
    };
  }
}

/** Turns one scale's frames into what the cards, tare and the session all read. */
export class ScaleReader {
  private tanks: TankReader[] = [];
  private lastAtMs = -Infinity;

  constructor(private readonly factors: number[]) {}

  add(frame: TimedFrame): Reading {
    // Nothing from before a silence may pass for the weight after it.
    if (frame.restarted || frame.atMs - this.lastAtMs > SILENCE_MS) {
      this.tanks = [];
    }
    this.lastAtMs = frame.atMs;
    return {
      atMs: frame.atMs,
      restarted: frame.restarted,
      upSinceMs: frame.upSinceMs,
      tanks: frame.raw.map((raw, tank) =>
        (this.tanks[tank] ??= new TankReader()).add(
          frame,
          raw * this.factors[tank],
        ),
      ),
    };
  }
}
