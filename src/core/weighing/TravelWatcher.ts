import type {MonotonicMs} from '../ports/common';
import type {Weighing} from './Gauge';
import {MAX_VISITOR_KG, MIN_CHANGE_KG, MIN_FILL_KG} from './StopWatcher';
import type {TankBalance} from './TankBalance';

/** Cells on a 21° slope read 7% light. */
export const STEEPEST_SLOPE_SHARE = 0.07;
/** The most that slope changes a reading within a few machine lengths. */
export const NEARBY_SLOPE_SHARE = 0.025;
const FILL_ENDED_MS = 12_000;

/** The largest change that noise and a change of slope could account for. */
export const allowanceKg = (
  {grossKg, doubtKg}: Weighing,
  slopeShare: number,
): number => MIN_FILL_KG + doubtKg + slopeShare * Math.abs(grossKg);

/** Follows one tank from one stop to the next. Only a rise that no slope explains is a fill. */
export class TravelWatcher {
  private grown: {atMs: MonotonicMs; grossKg: number} | null = null;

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
      if (changeKg > allowanceKg(weighing, STEEPEST_SLOPE_SHARE)) {
        this.followFill(weighing);
      } else if (changeKg < 0) {
        balance.moveFloor(weighing.grossKg);
      }
    } else if (
      this.leftSettled &&
      changeKg <= allowanceKg(weighing, NEARBY_SLOPE_SHARE)
    ) {
      const steppedOff =
        -changeKg > allowanceKg(weighing, NEARBY_SLOPE_SHARE) &&
        -changeKg <= MAX_VISITOR_KG;
      if (steppedOff) {
        balance.moveTop(weighing.grossKg);
      }
      this.closeRise();
    } else {
      this.followFill(weighing);
    }
    this.leftSettled = false;
  }

  private followFill({atMs, grossKg, doubtKg}: Weighing): void {
    this.balance.moveTop(Math.max(grossKg, this.balance.grossKg));
    if (!this.grown || grossKg > this.grown.grossKg + MIN_CHANGE_KG + doubtKg) {
      this.grown = {atMs, grossKg};
    } else if (atMs - this.grown.atMs > FILL_ENDED_MS) {
      this.grown = null;
      this.closeRise();
    }
  }
}
