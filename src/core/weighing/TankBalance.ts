export interface BalanceState {
  /** The gross weight without the open rise. It follows every fall. */
  floorKg: number;
  /** The gross weight with the open rise; null when there is none. */
  topKg: number | null;
  /** All that the floor has moved down by, less what slope gave back. */
  drainedKg: number;
  /** A rise at this stop that the operator said was no fill, and that is still on the scale. */
  declinedKg: number;
}

/** Splits a tank's change of weight into what drained from it and what was added to it. */
export class TankBalance {
  constructor(readonly state: BalanceState) {}

  static at(grossKg: number): TankBalance {
    return new TankBalance({
      floorKg: grossKg,
      topKg: null,
      drainedKg: 0,
      declinedKg: 0,
    });
  }

  get grossKg(): number {
    return this.state.topKg ?? this.state.floorKg;
  }

  get rising(): boolean {
    return this.state.topKg !== null;
  }

  get riseKg(): number {
    return this.grossKg - this.state.floorKg;
  }

  /** What the tank would weigh had nothing drained: only rises change it. */
  get undrainedKg(): number {
    return this.grossKg + this.state.drainedKg;
  }

  moveFloor(grossKg: number): void {
    this.state.drainedKg += this.state.floorKg - grossKg;
    this.state.floorKg = grossKg;
  }

  moveTop(grossKg: number | null): void {
    this.state.topKg = grossKg;
  }

  /** Makes the open rise part of the floor, and returns its size. */
  closeRise(): number {
    const {riseKg} = this;
    this.state.floorKg = this.grossKg;
    this.state.topKg = null;
    return riseKg;
  }

  /** Weight that leaves in one step is first of all whatever was declined. */
  releaseDeclined(dropKg: number): void {
    const releasedKg = Math.min(this.state.declinedKg, dropKg);
    this.state.declinedKg -= releasedKg;
    this.state.floorKg -= releasedKg;
  }

  /** Follows a change in the readings that is not a change in what drained or rose. */
  shift(byKg: number): void {
    const {state} = this;
    state.floorKg += byKg;
    state.topKg = state.topKg === null ? null : state.topKg + byKg;
  }
}
