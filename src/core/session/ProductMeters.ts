import {sum, sumOf} from '../collections';
import type {LogMs} from '../log/entries';
import {RateMeter} from '../rate/RateMeter';
import {advise, type Advice, type ProductRate, type Progress} from './advice';
import type {Plan} from './plan';
import type {Weigher} from './Weigher';

interface Product {
  meter: RateMeter;
  rate: ProductRate;
  firstSeedsPerKg: number | null;
}

const mean = (values: number[]): number => sum(values) / values.length;

/**
 * A product that stays in its tanks keeps its meter. A planter meters seeds, not weight, so each tank is weighed
 * as if it still held the seed that the session began with: a lighter lot is then no change of rate.
 */
function productIn(plan: Plan, productId: string, before: Product[]): Product {
  const tankIndexes = plan.tanks.flatMap((tank, index) =>
    tank.productId === productId ? [index] : [],
  );
  const old = before.find(
    ({rate}) =>
      rate.productId === productId &&
      rate.tankIndexes.join() === tankIndexes.join(),
  );
  const plans = tankIndexes.map(index => plan.tanks[index]);
  const counts = plans.map(({seed}) => seed?.seedsPerKg ?? NaN);
  const firstSeedsPerKg = old?.firstSeedsPerKg ?? (mean(counts) || null);
  const gains = counts.map(count => count / (firstSeedsPerKg ?? NaN) || 1);
  const rowShare = Math.min(
    1,
    sumOf(plans, tank => tank.rowShare),
  );
  const targetKgPerHa =
    mean(plans.map(tank => tank.targetKgPerHa ?? NaN)) || null;
  const meter = old?.meter ?? new RateMeter(tankIndexes);
  meter.set({
    widthM:
      plan.widthM &&
      (plan.widthM * rowShare) / mean(gains.map(gain => 1 / gain)),
    targetKgPerHa,
    gains,
  });
  const rate = {
    productId,
    tankIndexes,
    rowShare,
    targetKgPerHa,
    seedsPerKg: 1 / mean(counts.map(count => 1 / count)) || null,
    targetSeedsPerHa: plans[0].targetSeedsPerHa,
    estimate: old?.rate.estimate ?? null,
  };
  return {meter, rate, firstSeedsPerKg};
}

/** A rate meter for each product of a plan, and the advice that follows from them. */
export class ProductMeters {
  private products: Product[] = [];
  private advice: Advice | null = null;

  constructor(public plan: Plan) {
    this.replan(plan);
  }

  replan(plan: Plan): void {
    this.plan = plan;
    const productIds = new Set(plan.tanks.map(tank => tank.productId));
    this.products = [...productIds].map(id =>
      productIn(plan, id, this.products),
    );
  }

  exclude(tankIndex: number, fromAt: LogMs, toAt: LogMs): void {
    this.products
      .find(({rate}) => rate.tankIndexes.includes(tankIndex))
      ?.meter.exclude(fromAt, toAt);
  }

  refresh({log, standing, odometer, nowMs}: Weigher): void {
    for (const {meter, rate} of this.products) {
      rate.estimate = meter.estimate(
        log.timeline.work,
        standing.course.startAt,
        nowMs - odometer.locatedMs,
      );
    }
  }

  advise(progress: Progress): Advice {
    const rates = this.products.map(({rate}) => rate);
    this.advice = advise(this.plan, rates, progress, this.advice);
    return this.advice;
  }
}
