/** 50 lb, or 25 kg. */
export const MAX_STEP_KG = 25;
/** Anything finer is lost in the noise of the cells. */
const MIN_STEP_KG = 0.4;
const KEPT_TREADS = 32;
/** The first few may all be the start of a fill, so until then the step is no more than any change so far. */
const SURE_TREADS = 8;

/** Finds the step of a display from its treads: the changes that follow a rest, or undo the one before. */
export class StepFinder {
  /** 0 for a fine scale, and until the weight has crossed two steps. */
  stepKg = 0;
  private lastKg: number | null = null;
  private lastChangeKg = Infinity;
  private treadsKg: number[] = [];
  private treadCount = 0;
  private fineCount = 0;
  private leastKg = Infinity;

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
    }
    this.leastKg = Math.min(this.leastKg, Math.max(MIN_STEP_KG, sizeKg));
    if (!tread && sizeKg >= MIN_STEP_KG && this.treadCount >= SURE_TREADS) {
      return;
    }
    // Not the very smallest, since a change of units moves the weight by part of a step.
    const stepped = this.treadCount > this.fineCount;
    const treadKg = stepped
      ? ([...this.treadsKg].sort((a, b) => a - b)[1] ?? 0)
      : 0;
    const mostKg = this.treadCount < SURE_TREADS ? this.leastKg : Infinity;
    this.stepKg = Math.min(treadKg, mostKg);
  }
}
