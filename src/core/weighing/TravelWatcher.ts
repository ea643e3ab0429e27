import type {MonotonicMs} from '../ports/common';
import type {Weighing} from './Gauge';
import type {Point} from './readings';
import {MAX_VISITOR_KG, MIN_CHANGE_KG, MIN_FILL_KG} from './StopWatcher';
import type {TankBalance} from './TankBalance';

/** Cells on a 21° slope read 7% light. */
export const STEEPEST_SLOPE_SHARE = 0.07;
/** The most that slope changes a reading within a few machine lengths. */
export const NEARBY_SLOPE_SHARE = 0.025;
const FILL_ENDED_MS = 12_000;
/** A ditch or a loose cable has left the rolling mean within this. */
const DIP_S = 20;

/** The largest change that noise and a change of slope could account for. */
export const allowanceKg = (
  {grossKg, doubtKg}: Weighing,
  slopeShare: number,
): number => MIN_FILL_KG + doubtKg + slopeShare * Math.abs(grossKg);

/** Follows one tank from one stop to the next. Only a rise that no slope explains is a fill. */
export class TravelWatcher {
  private grown: {atMs: MonotonicMs; grossKg: number} | null = null;
  /** The floor at each of the last seconds, newest first. */
  private floors: Point[] = [];
  private highestFloorKg = 0;

  /** `leftSettled`: a rise that is still open was weighed at rest before the machine moved off. */
  constructor(
    private readonly balance: TankBalance,
    private leftSettled: boolean,
    private readonly closeRise: () => void,
  ) {}

  observe(weighing: Weighing): void {
    const {balance} = this;
    const changeKg = weighing.grossKg - balance.grossKg;
    if (!balance.rising) {
      this.followFloor(weighing);
    } else if (
      this.leftSettled &&
      changeKg <= allowanceKg(weighing, NEARBY_SLOPE_SHARE)
    ) {
      const steppedOff =
        -changeKg <= MAX_VISITOR_KG &&
        -changeKg >
          Math.min(
            allowanceKg(weighing, NEARBY_SLOPE_SHARE),
            Math.max(allowanceKg(weighing, 0), balance.riseKg - MIN_FILL_KG),
          );
      if (steppedOff) {
        balance.moveTop(weighing.grossKg);
      }
      this.closeRise();
    } else {
      this.followFill(weighing);
    }
    this.leftSettled = false;
  }

  private followFloor(weighing: Weighing): void {
    const {balance, floors} = this;
    const {atMs, grossKg} = weighing;
    const roomKg = allowanceKg(weighing, STEEPEST_SLOPE_SHARE);
    if (!floors.length || atMs - floors[0].atMs >= 1000) {
      floors.unshift({atMs, grossKg: balance.grossKg});
      floors.splice(DIP_S);
      this.highestFloorKg = Math.max(...floors.map(floor => floor.grossKg));
    }
    const highKg = this.highestFloorKg;
    if (grossKg - highKg > roomKg) {
      this.floors = [];
      this.followFill(weighing);
    } else if (
      grossKg < balance.grossKg ||
      highKg - balance.grossKg > roomKg / 2
    ) {
      // Out of a deep dip, the floor follows the weight back up.
      balance.moveFloor(Math.min(grossKg, highKg));
    }
  }

  private followFill(weighing: Weighing): void {
    const {atMs, grossKg, doubtKg} = weighing;
    this.balance.moveTop(Math.max(grossKg, this.balance.grossKg));
    if (!this.grown || grossKg > this.grown.grossKg + MIN_CHANGE_KG + doubtKg) {
      this.grown = {atMs, grossKg};
    } else if (atMs - this.grown.atMs > FILL_ENDED_MS) {
      const {balance} = this;
      this.grown = null;
      // Most of a fill is still there.
      if (grossKg - balance.state.floorKg < balance.riseKg / 3) {
        balance.moveTop(null);
      }
      this.closeRise();
    }
  }
}
