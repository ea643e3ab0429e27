import {sum} from '../collections';
import {RateMeter} from '../rate/RateMeter';
import {
  suppliesOf,
  type ProductAdvice,
  type ProductRate,
  type Progress,
} from './advice';
import type {Plan} from './plan';
import type {Weigher} from './Weigher';

const mean = (values: number[]): number => sum(values) / values.length;

/** One product's rate, and how far its tanks will go at that. */
export class ProductMeter {
  private readonly meter: RateMeter;
  private rate!: ProductRate;
  private supplies: ProductAdvice['supplies'] = [];
  private firstSeedsPerKg: number | null = null;

  constructor(private readonly tankIndexes: number[]) {
    this.meter = new RateMeter(tankIndexes);
  }

  /** A planter meters seeds, so each tank is weighed as if it still held the seed that the session began with: a lighter lot is then no change of rate. */
  replan({tanks, widthM}: Plan): void {
    const {tankIndexes} = this;
    const plans = tankIndexes.map(index => tanks[index]);
    const counts = plans.map(({seed}) => seed?.seedsPerKg ?? NaN);
    this.firstSeedsPerKg ??= mean(counts) || null;
    const gains = counts.map(
      count => count / (this.firstSeedsPerKg ?? NaN) || 1,
    );
    const rowShare = Math.min(1, sum(plans.map(plan => plan.rowShare)));
    const targetKgPerHa =
      mean(plans.map(plan => plan.targetKgPerHa ?? NaN)) || null;
    const widthShare = rowShare / mean(gains.map(gain => 1 / gain));
    this.meter.set({
      widthM: widthM && widthM * widthShare,
      targetKgPerHa,
      gains,
    });
    this.rate = {
      productId: plans[0].productId,
      tankIndexes,
      rowShare,
      targetKgPerHa,
      seedsPerKg: 1 / mean(counts.map(count => 1 / count)) || null,
      targetSeedsPerHa: plans[0].targetSeedsPerHa,
      estimate: this.rate?.estimate ?? null,
    };
  }

  refresh({log, standing, odometer, nowMs, segment}: Weigher): void {
    this.rate.estimate = this.meter.estimate({
      work: log.timeline.work,
      startAt: standing.course.startAt,
      unlocatedMs: nowMs - odometer.locatedMs,
      stepKg: segment.reading?.tanks[0].stepKg ?? 0,
    });
  }

  advise(plan: Plan, progress: Progress): ProductAdvice {
    this.supplies = suppliesOf(this.rate, plan, progress, this.supplies);
    const usedKg = sum(
      this.tankIndexes.map(tank => progress.tanks[tank].usedKg),
    );
    return {...this.rate, usedKg, supplies: this.supplies};
  }
}
