import {sum} from '../collections';
import type {Odometer} from '../coverage/Odometer';
import type {MonotonicMs} from '../ports/common';
import {RateMeter, type RateEstimate} from '../rate/RateMeter';
import type {Point} from '../weighing/readings';
import type {ProductRate} from './advice';
import type {TankPlan} from './plan';

const mean = (values: number[]): number => sum(values) / values.length;

const scaled = (estimate: RateEstimate, by: number): RateEstimate => {
  const {minute, band, steadyKgPerHa} = estimate;
  return {
    ...estimate,
    minute: minute && {
      kgPerHa: by * minute.kgPerHa,
      plusMinusKgPerHa: by * minute.plusMinusKgPerHa,
    },
    band: band && {...band, kgPerHa: by * band.kgPerHa},
    steadyKgPerHa: steadyKgPerHa && by * steadyKgPerHa,
  };
};

/**
 * One product's rate. A planter meters seeds, not weight, so each tank is weighed as if it still held the seed
 * that the session began with: a lighter lot is then no change of rate, and the band carries straight on.
 */
export class ProductMeter {
  private readonly meter: RateMeter;
  /** The meter is given `gain` × the weight + `offsetKg`. */
  private readonly tanks: {gain: number; offsetKg: number; lastKg: number}[];
  private firstSeedsPerKg: number | null = null;
  private planned!: Omit<ProductRate, 'estimate'>;
  /** From the meter's rate, over the whole width, to the product's over its own rows. */
  private toRows = 1;
  private estimate: RateEstimate | null = null;

  constructor(
    odometer: Odometer,
    readonly widthM: number | null,
    readonly productId: string,
    readonly tankIndexes: number[],
  ) {
    this.meter = new RateMeter(odometer, widthM, tankIndexes.length);
    this.tanks = tankIndexes.map(() => ({gain: 1, offsetKg: 0, lastKg: 0}));
  }

  get rate(): ProductRate {
    const {estimate} = this;
    return {
      ...this.planned,
      estimate: estimate && scaled(estimate, this.toRows),
    };
  }

  replan(plans: TankPlan[]): void {
    const {productId, tankIndexes, tanks} = this;
    const counts = plans.flatMap(({seed}) => (seed ? [seed.seedsPerKg] : []));
    const counted = counts.length === plans.length;
    if (counted) {
      const first = (this.firstSeedsPerKg ??= mean(counts));
      tanks.forEach((tank, index) => {
        const gain = counts[index] / first;
        tank.offsetKg += (tank.gain - gain) * tank.lastKg;
        tank.gain = gain;
      });
    }
    const rowShare = Math.min(1, sum(plans.map(plan => plan.rowShare)));
    const targets = plans.map(plan => plan.targetKgPerHa ?? NaN);
    const targetKgPerHa = mean(targets) || null;
    this.toRows = mean(tanks.map(tank => 1 / tank.gain)) / rowShare;
    this.meter.targetKgPerHa = targetKgPerHa && targetKgPerHa / this.toRows;
    this.planned = {
      productId,
      tankIndexes,
      rowShare,
      targetKgPerHa,
      seedsPerKg: counted ? 1 / mean(counts.map(count => 1 / count)) : null,
      targetSeedsPerHa: plans[0].targetSeedsPerHa,
    };
  }

  addPoints(tankIndex: number, points: Point[]): void {
    const index = this.tankIndexes.indexOf(tankIndex);
    const tank = this.tanks[index];
    for (const {atMs, grossKg} of points) {
      tank.lastKg = grossKg;
      this.meter.addPoint(index, {
        atMs,
        grossKg: tank.gain * grossKg + tank.offsetKg,
      });
    }
  }

  exclude(fromMs: MonotonicMs, toMs: MonotonicMs): void {
    this.meter.exclude(fromMs, toMs);
  }

  refresh(nowMs: MonotonicMs): void {
    this.estimate = this.meter.estimate(nowMs);
  }
}
