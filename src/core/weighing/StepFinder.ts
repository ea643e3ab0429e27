/** 50 lb, or 25 kg. */
export const MAX_STEP_KG = 25;
/** Anything finer is lost in the noise of the cells. */
const MIN_STEP_KG = 0.4;
const KEPT_TREADS = 32;
/** The first few may all be the start of a fill, so until then the step is no more than any change so far. */
const SURE_TREADS = 8;

const isNil = (kg: number): boolean => Math.abs(kg) < 1e-6;

/** Finds the step of a display from its treads: the changes that follow a rest, or undo the one before. */
export class StepFinder {
  private lastKg = NaN;
  private lastChangeKg = NaN;
  private treadsKg: number[] = [];
  /** The second smallest, since a change of units moves the weight by part of a step. */
  private treadKg = 0;
  private treadCount = 0;
  private fineCount = 0;
  private leastKg = Infinity;

  /** Gives the step: 0 for a fine scale, and until the weight has crossed two steps. */
  add(kg: number): number {
    const changeKg = kg - this.lastKg;
    const sizeKg = Math.abs(changeKg);
    const tread =
      isNil(this.lastChangeKg) || isNil(changeKg + this.lastChangeKg);
    this.lastKg = kg;
    this.lastChangeKg = changeKg;
    if (sizeKg > 0 && !isNil(sizeKg)) {
      this.leastKg = Math.min(this.leastKg, Math.max(MIN_STEP_KG, sizeKg));
      if (sizeKg < MIN_STEP_KG) {
        this.fineCount++;
      } else if (tread && sizeKg <= 1.1 * MAX_STEP_KG) {
        this.treadCount++;
        this.treadsKg = this.treadsKg.slice(1 - KEPT_TREADS).concat(sizeKg);
        this.treadKg = new Float64Array(this.treadsKg).sort()[1] ?? 0;
      }
    }
    const mostKg = this.treadCount < SURE_TREADS ? this.leastKg : Infinity;
    return this.treadCount > this.fineCount
      ? Math.min(this.treadKg, mostKg)
      : 0;
  }
}
