import type {MonotonicMs} from '../ports/common';
import type {Weighing} from './Gauge';
import type {TankBalance} from './TankBalance';

export const MIN_FILL_KG = 20;
/** Two people on the platform. */
export const MAX_VISITOR_KG = 200;
/** The least change between two levels that is an event rather than drift. */
export const MIN_CHANGE_KG = 5;
/** A floor taken from a shaking tank can lie this far under its first settled level. A bag weighs more. */
const MAX_ROLLING_ERROR_KG = 10;
const MAX_STEP_MS = 6000;
/** An auger or a bag; meters feed more slowly. */
const MIN_UNLOAD_KG_PER_S = 2.5;
/** Faster than an unloading auger. */
const MIN_STEP_OFF_KG_PER_S = 35;
const SUSTAINED_FALL_MS = 12_000;

export interface Circumstances {
  applying: boolean;
  /** Location bears out the standstill. Without it, a calm machine may still be at work. */
  parked: boolean;
  /** An unload has been recorded and not yet seen, so a fall is product. */
  unloading: boolean;
  /** A tender, which puts its product out while it stands. */
  delivery: boolean;
}

/** Meters put nothing out at a standstill, in whatever mode. */
const keepsProduct = ({parked, unloading, delivery}: Circumstances): boolean =>
  parked && !unloading && !delivery;

export interface StopEvents {
  /** The open rise can no longer shrink or grow: it is to be closed. */
  onRiseEnded(): void;
  /** The floor fell in one step. True if that was taken out of a rise, so that nothing has drained. */
  onStepDown(kg: number): boolean;
}

/**
 * Follows one tank through one stop. Slope is the same throughout, so every rise is real, and all
 * are measured from one floor.
 */
export class StopWatcher {
  /** A fill confirmed part-way through lowers this, so that its last bag is offered too. */
  minRiseKg = MIN_FILL_KG;
  /** The settled level that gave the present weight, and goes on sharpening it. */
  private sourceSinceMs: MonotonicMs | null;
  private lastSettled: Weighing | null = null;
  private belowSinceMs: MonotonicMs | null = null;
  /** The floor before it last stepped down, in case that was somebody lifting on the frame. */
  private beforeDipKg: number | null = null;
  /** The last fall that was taken out of a rise. */
  private shrunkKg = 0;

  constructor(
    private readonly balance: TankBalance,
    first: Weighing,
    private readonly events: StopEvents,
  ) {
    const gaveTheWeight = first.grossKg === balance.grossKg;
    this.sourceSinceMs = gaveTheWeight ? (first.level?.sinceMs ?? null) : null;
  }

  /** The present weight was read from a settled level, not caught on its way up. */
  get settled(): boolean {
    return this.sourceSinceMs !== null;
  }

  observe(weighing: Weighing, circumstances: Circumstances): void {
    const {level} = weighing;
    const {undrainedKg} = this.balance;
    if (level && level.sinceMs === this.sourceSinceMs) {
      this.adopt(weighing);
    } else if (this.balance.rising) {
      this.followRise(weighing, circumstances);
    } else {
      this.followFloor(weighing, circumstances);
    }
    if (undrainedKg - this.balance.undrainedKg > MIN_CHANGE_KG) {
      this.shrunkKg = undrainedKg - this.balance.undrainedKg;
    }
    if (level) {
      this.lastSettled = weighing;
    }
  }

  /** The last fall may have been this unload. If it was taken out of a rise, the rise gets it back. */
  noteUnload(explains: (shrunkKg: number) => boolean): void {
    const {balance, shrunkKg} = this;
    this.beforeDipKg = null;
    this.shrunkKg = 0;
    if (explains(shrunkKg)) {
      balance.moveTop(balance.grossKg);
      balance.moveFloor(balance.state.floorKg - shrunkKg);
    }
  }

  private followFloor(weighing: Weighing, {unloading}: Circumstances): void {
    const {balance} = this;
    const {grossKg, doubtKg} = weighing;
    const changeKg = grossKg - balance.grossKg;
    const stepped = this.transitMs(weighing) <= MAX_STEP_MS;
    if (
      stepped &&
      this.beforeDipKg !== null &&
      Math.abs(grossKg - this.beforeDipKg) < MIN_CHANGE_KG
    ) {
      this.beforeDipKg = null;
      this.adopt(weighing);
    } else if (changeKg > this.minRiseKg + doubtKg) {
      balance.moveTop(grossKg);
      this.adopt(weighing);
    } else if (
      changeKg < -doubtKg ||
      (weighing.level && !this.settled && changeKg < MAX_ROLLING_ERROR_KG)
    ) {
      if (changeKg < -MIN_CHANGE_KG) {
        this.stepDown(
          -changeKg,
          unloading ? Infinity : this.transitMs(weighing),
        );
      }
      this.adopt(weighing);
    }
  }

  private stepDown(kg: number, transitMs: number): void {
    const {balance} = this;
    this.beforeDipKg = null;
    if (
      transitMs > MAX_STEP_MS ||
      kg >= MAX_VISITOR_KG ||
      balance.state.declinedKg > 0
    ) {
      balance.releaseDeclined(kg);
    } else if (
      kg >= (MIN_STEP_OFF_KG_PER_S * transitMs) / 1000 &&
      this.events.onStepDown(kg)
    ) {
      balance.shift(-kg);
    } else {
      this.beforeDipKg = balance.grossKg;
    }
  }

  private followRise(weighing: Weighing, circumstances: Circumstances): void {
    const {balance} = this;
    const {atMs, grossKg, doubtKg, level} = weighing;
    const dropKg = balance.grossKg - grossKg;
    const below = dropKg > MIN_FILL_KG + doubtKg;
    this.belowSinceMs = below ? (this.belowSinceMs ?? atMs) : null;
    if (dropKg < (level ? 0 : -MIN_CHANGE_KG - doubtKg)) {
      this.adopt(weighing);
    } else if (
      level
        ? !this.settled || this.wentAway(weighing, circumstances)
        : dropKg > MIN_CHANGE_KG + doubtKg && keepsProduct(circumstances)
    ) {
      balance.releaseDeclined(dropKg > MIN_CHANGE_KG ? dropKg : 0);
      this.adopt(weighing);
    } else if (below && (level || this.isDraining(weighing, circumstances))) {
      this.events.onRiseEnded();
      this.adopt(weighing);
    }
  }

  /** Whether a fall took back part of the rise (somebody stepped off), rather than being product put out. */
  private wentAway(weighing: Weighing, circumstances: Circumstances): boolean {
    const {applying, unloading, delivery} = circumstances;
    const dropKg =
      (this.lastSettled?.grossKg ?? weighing.grossKg) - weighing.grossKg;
    const transitMs = this.transitMs(weighing);
    if (unloading || keepsProduct(circumstances)) {
      return !unloading;
    }
    if (applying || delivery) {
      return (
        dropKg > MIN_CHANGE_KG &&
        dropKg <= MAX_VISITOR_KG &&
        transitMs <= MAX_STEP_MS
      );
    }
    return (
      dropKg > MIN_CHANGE_KG &&
      dropKg >= (MIN_UNLOAD_KG_PER_S * transitMs) / 1000
    );
  }

  private isDraining(
    {atMs, grossKg}: Weighing,
    {applying, parked, unloading}: Circumstances,
  ): boolean {
    const belowMs = atMs - (this.belowSinceMs ?? atMs);
    const slow =
      this.balance.grossKg - grossKg - MIN_FILL_KG <
      (MIN_UNLOAD_KG_PER_S * belowMs) / 1000;
    return (
      belowMs > SUSTAINED_FALL_MS &&
      (applying || unloading || (!parked && slow))
    );
  }

  /** How long the weight took from the last level to this one. */
  private transitMs({level}: Weighing): number {
    return level && this.lastSettled
      ? level.sinceMs - this.lastSettled.atMs
      : Infinity;
  }

  private adopt({grossKg, level}: Weighing): void {
    const {balance} = this;
    this.sourceSinceMs = level?.sinceMs ?? null;
    if (!balance.rising) {
      balance.moveFloor(grossKg);
    } else if (grossKg - balance.state.floorKg > this.minRiseKg) {
      balance.moveTop(grossKg);
    } else {
      // Withdrawn. What is left of it stays above the floor, for the next bag to add to.
      balance.moveTop(null);
      this.sourceSinceMs = -Infinity;
    }
  }
}
