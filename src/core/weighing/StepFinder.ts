/** 50 lb, or 25 kg. */
export const MAX_STEP_KG = 25;
/** Anything finer is lost in the noise of the cells. */
const MIN_STEP_KG = 0.4;
const KEPT_TREADS = 32;

/** Finds the step of a display from its treads: the changes that follow a rest, or undo the one before. */
export class StepFinder {
  /** 0 for a fine scale, and until the weight has crossed two steps. */
  stepKg = 0;
  private lastKg: number | null = null;
  private lastChangeKg = Infinity;
  private treadsKg: number[] = [];
  private treadCount = 0;
  private fineCount = 0;

  get isKnown(): boolean {
    return this.treadCount > 1 || this.fineCount > 1;
  }

  add(kg: number): void {
    const changeKg = kg - (this.lastKg ?? kg);
    const sizeKg = Math.abs(changeKg);
    const tread =
      Math.abs(this.lastChangeKg) < 1e-6 ||
      Math.abs(changeKg + this.lastChangeKg) < 1e-6;
    this.lastChangeKg = this.lastKg === null ? Infinity : changeKg;
    this.lastKg = kg;
    if (sizeKg < 1e-6) {
      return;
    }
    if (sizeKg < MIN_STEP_KG) {
      this.fineCount++;
    } else if (tread && sizeKg <= 1.1 * MAX_STEP_KG) {
      this.treadCount++;
      this.treadsKg = [sizeKg, ...this.treadsKg.slice(0, KEPT_TREADS - 1)];
    } else {
      return;
    }
    // Not the very smallest, since a change of units moves the weight by part of a step.
    this.stepKg =
      this.treadCount > this.fineCount
        ? ([...this.treadsKg].sort((a, b) => a - b)[1] ?? 0)
        : 0;
  }
}
