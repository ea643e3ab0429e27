import {stepOf} from './keys';

/** So many changes in a row do not all land on every second step by chance. */
const CHANGES = 24;
/** More than damage would account for. */
const OFF_STEP_LINES = 4;

/**
 * Where no unit is sent, the lb/kg key cannot be seen near zero or out of hearing. But a display that
 * steps in 10 lb steps in 5 kg, so a change of step gives it away.
 */
export class UnitWatch {
  private amounts: number[] = [];
  private offStepLines = 0;
  private coarser = false;

  /** `step` is the display's under the unit on record; null until it has been seen. */
  constructor(public step: number | null) {}

  get doubtful(): boolean {
    return this.coarser || this.offStepLines >= OFF_STEP_LINES;
  }

  add(amount: number): void {
    if (amount !== this.amounts[0]) {
      this.amounts = [amount, ...this.amounts.slice(0, CHANGES - 1)];
      const seen =
        this.amounts.length === CHANGES ? stepOf(this.amounts) : null;
      this.step ??= seen;
      this.coarser = seen !== null && seen > this.step!;
      const {step} = this;
      if (step && stepOf([...this.amounts, step]) === step) {
        this.offStepLines = 0;
      }
    }
    if (this.step && stepOf([amount, this.step]) < this.step) {
      this.offStepLines++;
    }
  }
}
