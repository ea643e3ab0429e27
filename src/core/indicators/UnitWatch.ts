import {stepOf} from './keys';

/** So many changes in a row do not all land on every second step by chance. */
const CHANGES = 24;
const OFF_STEP_CHANGES = 3;

/**
 * Where no unit is sent, the lb/kg key cannot be seen near zero or out of hearing. But a display that
 * steps in 10 lb steps in 5 kg, so a change of step gives it away.
 */
export class UnitWatch {
  doubtful = false;
  private amounts: number[] = [];

  /** `step` is the display's under the unit on record; null until it has been seen. */
  constructor(public step: number | null) {}

  add(amount: number): void {
    if (amount === this.amounts[0]) {
      return;
    }
    const amounts = (this.amounts = [
      amount,
      ...this.amounts.slice(0, CHANGES - 1),
    ]);
    const seen = amounts.length === CHANGES ? stepOf(amounts) : null;
    const step = (this.step ??= seen);
    if (step) {
      const offStep = amounts.filter(each => stepOf([each, step]) < step);
      this.doubtful = offStep.length >= OFF_STEP_CHANGES || (seen ?? 0) > step;
    }
  }
}
