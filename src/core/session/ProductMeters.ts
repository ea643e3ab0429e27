import type {Odometer} from '../coverage/Odometer';
import type {MonotonicMs} from '../ports/common';
import type {Point} from '../weighing/readings';
import {advise, type Advice, type Progress} from './advice';
import type {Plan} from './plan';
import {ProductMeter} from './ProductMeter';

const REFRESH_MS = 1000;

/** A rate meter for each product of a plan, and the advice that follows from them. */
export class ProductMeters {
  private meters: ProductMeter[] = [];
  private advice: Advice | null = null;
  private refreshedSecond = -Infinity;

  constructor(
    private readonly odometer: Odometer,
    public plan: Plan,
  ) {
    this.replan(plan);
  }

  /** A product that stays in its tanks keeps the rate measured so far, unless the width changes. */
  replan(plan: Plan): void {
    this.plan = plan;
    const productIds = plan.tanks.map(tank => tank.productId);
    this.meters = [...new Set(productIds)].map(productId => {
      const tankIndexes = productIds.flatMap((id, index) =>
        id === productId ? [index] : [],
      );
      const meter =
        this.meters.find(
          old =>
            old.widthM === plan.widthM &&
            old.productId === productId &&
            old.tankIndexes.join() === tankIndexes.join(),
        ) ??
        new ProductMeter(this.odometer, plan.widthM, productId, tankIndexes);
      meter.replan(tankIndexes.map(index => plan.tanks[index]));
      return meter;
    });
  }

  addPoints(tankIndex: number, points: Point[]): void {
    this.meterOf(tankIndex).addPoints(tankIndex, points);
  }

  exclude(tankIndex: number, fromMs: MonotonicMs, toMs: MonotonicMs): void {
    this.meterOf(tankIndex).exclude(fromMs, toMs);
  }

  refresh(nowMs: MonotonicMs): void {
    const second = Math.floor(nowMs / REFRESH_MS);
    if (second > this.refreshedSecond) {
      this.refreshedSecond = second;
      this.meters.forEach(meter => meter.refresh(nowMs));
    }
  }

  advise(progress: Progress): Advice {
    const rates = this.meters.map(meter => meter.rate);
    this.advice = advise(this.plan, rates, progress, this.advice);
    return this.advice;
  }

  private meterOf(tankIndex: number): ProductMeter {
    return this.meters.find(meter => meter.tankIndexes.includes(tankIndex))!;
  }
}
