import {GlitchFilter} from './GlitchFilter';
import {LevelFinder} from './LevelFinder';
import {MovingMedian} from './MovingMedian';
import type {Reading, TankReading, TimedFrame} from './readings';
import {StepFinder} from './StepFinder';

const MEDIAN_SPAN_MS = 3000;
/** Longer than any run of lost frames at 1 Hz. */
export const SILENCE_MS = 5000;

class TankReader {
  private readonly filter = new GlitchFilter();
  private readonly median = new MovingMedian(MEDIAN_SPAN_MS);
  private readonly levels = new LevelFinder();

  constructor(private readonly steps: StepFinder) {}

  add({atMs, stable}: TimedFrame, grossKg: number): TankReading {
    this.steps.add(grossKg);
    const {stepKg} = this.steps;
    const points = this.filter.add({atMs, grossKg}, stepKg);
    for (const point of points) {
      this.median.add(point.atMs, point.grossKg);
      this.levels.add(point, stable, stepKg);
    }
    return {
      points,
      medianGrossKg: this.median.median,
      level: this.levels.level,
      noiseKg: this.filter.noiseKg,
      stepKg,
    };
  }
}

/** Turns one scale's frames into what the cards, tare and the session all read. */
export class ScaleReader {
  private tanks: TankReader[] = [];
  private readonly steps: StepFinder[] = [];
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
      zeroed: frame.zeroed,
      upSinceMs: frame.upSinceMs,
      bootId: frame.bootId,
      tanks: frame.raw.map((raw, tank) =>
        (this.tanks[tank] ??= new TankReader(
          (this.steps[tank] ??= new StepFinder()),
        )).add(frame, raw * this.factors[tank]),
      ),
    };
  }
}
