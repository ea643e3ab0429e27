import {GlitchFilter} from './GlitchFilter';
import {LevelFinder} from './LevelFinder';
import {MovingMedian} from './MovingMedian';
import type {Reading, TankReading, TimedFrame} from './readings';
import {StepFinder} from './StepFinder';

const MEDIAN_SPAN_MS = 3000;
/** Longer than any run of lost frames at 1 Hz. */
export const SILENCE_MS = 5000;

/** Turns one scale's frames into what the cards, tare and the session all read. */
export class ScaleReader {
  private tanks: {
    filter: GlitchFilter;
    median: MovingMedian;
    levels: LevelFinder;
  }[] = [];
  private readonly steps: StepFinder[] = [];
  private lastAtMs = -Infinity;

  constructor(private readonly factors: number[]) {}

  add(frame: TimedFrame): Reading {
    // Nothing from before a silence may pass for the weight after it.
    if (frame.restarted || frame.atMs - this.lastAtMs > SILENCE_MS) {
      this.tanks = [];
    }
    this.lastAtMs = frame.atMs;
    const tanks = frame.raw.map((_, tank) => this.read(frame, tank));
    return Object.assign({tanks}, frame);
  }

  private read({atMs, raw, stable}: TimedFrame, tank: number): TankReading {
    const {filter, median, levels} = (this.tanks[tank] ??= {
      filter: new GlitchFilter(),
      median: new MovingMedian(MEDIAN_SPAN_MS),
      levels: new LevelFinder(),
    });
    const grossKg = raw[tank] * this.factors[tank];
    const stepKg = (this.steps[tank] ??= new StepFinder()).add(grossKg);
    const points = filter.add({atMs, grossKg}, stepKg);
    for (const point of points) {
      median.add(point.atMs, point.grossKg);
      levels.add(point, stable, stepKg);
    }
    return {
      points,
      medianGrossKg: median.median,
      medianCount: median.sorted.length,
      level: levels.level,
      noiseKg: filter.noiseKg,
      stepKg,
    };
  }
}
