import type {Coverage} from '../coverage/Coverage';
import type {MonotonicMs} from '../ports/common';
import {RateMeter, type RateEstimate} from '../rate/RateMeter';
import type {Point} from '../weighing/readings';
import {SILENCE_MS} from '../weighing/ScaleReader';
import type {TankState} from './state';

const REFRESH_MS = 1000;
/** A fill on the go is noticed only once it has outgrown what slope could do. */
const FILL_UNNOTICED_MS = 45_000;

export interface ProductMeter {
  productId: string;
  tankIndexes: number[];
  targetKgPerHa: number | null;
  meter: RateMeter;
  estimate: RateEstimate | null;
}

/** One rate meter for each product: its tanks are added up before the rate is held against the target. */
export class ProductMeters {
  readonly products: ProductMeter[];
  private refreshedSecond = -Infinity;

  constructor(coverage: Coverage, tanks: TankState[]) {
    const assignments = tanks.map(tank => tank.assignment);
    this.products = [...new Set(assignments.map(tank => tank.productId))].map(
      productId => {
        const own = assignments.filter(tank => tank.productId === productId);
        const targetKgPerHa = own[0].targetRateKgPerHa;
        const meter = new RateMeter(coverage, targetKgPerHa, own.length);
        return {
          productId,
          tankIndexes: own.map(tank => tank.tankIndex),
          targetKgPerHa,
          meter,
          estimate: null,
        };
      },
    );
  }

  addPoints(tankIndex: number, points: Point[]): void {
    const {meter, tankIndexes} = this.productIn(tankIndex);
    points.forEach(point =>
      meter.addPoint(tankIndexes.indexOf(tankIndex), point),
    );
  }

  exclude(tankIndex: number, fromMs: MonotonicMs, toMs: MonotonicMs): void {
    this.productIn(tankIndex).meter.exclude(fromMs, toMs);
  }

  excludeFill(
    tankIndex: number,
    atMs: MonotonicMs,
    noticedBefore: boolean,
  ): void {
    this.exclude(
      tankIndex,
      atMs - (noticedBefore ? SILENCE_MS : FILL_UNNOTICED_MS),
      atMs,
    );
  }

  refresh(nowMs: MonotonicMs): void {
    const second = Math.floor(nowMs / REFRESH_MS);
    if (second > this.refreshedSecond) {
      this.refreshedSecond = second;
      this.products.forEach(
        product => (product.estimate = product.meter.estimate(nowMs)),
      );
    }
  }

  private productIn(tankIndex: number): ProductMeter {
    return this.products[
      this.products.findIndex(product =>
        product.tankIndexes.includes(tankIndex),
      )
    ];
  }
}
