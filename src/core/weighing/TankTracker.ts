import type {MonotonicMs} from '../ports/common';
import {Gauge, type Weighing} from './Gauge';
import type {TankReading} from './readings';
import {
  MIN_HANDLING_S,
  restartJump,
  type Jump,
  type Silence,
} from './restartJump';
import {
  MIN_CHANGE_KG,
  StopWatcher,
  type Circumstances,
  type StopEvents,
} from './StopWatcher';
import {TankBalance} from './TankBalance';
import {
  allowanceKg,
  NEARBY_SLOPE_SHARE,
  STEEPEST_SLOPE_SHARE,
  TravelWatcher,
} from './TravelWatcher';

/** A level that began this soon after stopping left no time for a fill before it. */
const PROMPT_LEVEL_MS = 3000;
const WAIT_FOR_LEVEL_MS = 10_000;
const ARRIVAL_SLOPE_SHARE = 0.01;
const SAME_PLACE_M = 15;
const MIN_FLOW_SAMPLE_S = 30;

interface TrackerEvents extends StopEvents {
  onLeftStop(): void;
  onJump(jump: Jump): void;
}

/** Hands one tank's weighings to the watcher of the present stop or drive, and bridges silences. */
export class TankTracker {
  readonly gauge = new Gauge();
  latest: Weighing | null = null;
  /** What had drained when the present drive began. */
  drainedAtStopKg = 0;
  private stop: StopWatcher | null = null;
  private travel: TravelWatcher | null = null;
  private arrival: {atMs: MonotonicMs; lowKg: number} | null = null;
  private silence: Silence | null = null;
  /** The session's mode at the latest weighing. */
  private applying = false;
  /** What this ground and these meters have shown while under way. */
  private readonly seen = {seconds: 0, drainedKg: 0, swingShare: 0};

  /** `balance` is null until the tank has a weight. */
  constructor(
    public balance: TankBalance | null,
    private readonly events: TrackerEvents,
  ) {}

  get underWay(): boolean {
    return this.travel !== null;
  }

  /** The weight is not known to be on the move. */
  get steady(): boolean {
    return !this.latest || this.gauge.level !== null;
  }

  /** The next weighing follows a stretch of which the scale saw nothing. */
  bridge(silence: Silence): void {
    const earlier = this.silence;
    this.silence = earlier
      ? {
          durationS: earlier.durationS + silence.durationS,
          restarted: earlier.restarted || silence.restarted,
          travelledM:
            earlier.travelledM === null || silence.travelledM === null
              ? null
              : earlier.travelledM + silence.travelledM,
        }
      : silence;
    this.gauge.forget();
  }

  /** After a fill at this stop, whatever more goes in belongs to it, however little. */
  expectTopUp(): void {
    if (this.stop) {
      this.stop.minRiseKg = MIN_CHANGE_KG;
    }
  }

  noteUnload(explains: (shrunkKg: number) => boolean): void {
    this.stop?.noteUnload(explains);
  }

  /** Brings an open rise up to this moment, for a tap that comes before the weight has settled. */
  catchUp(): void {
    const {balance, gauge} = this;
    const {bestKg} = gauge;
    if (!balance || !this.stop || this.silence || bestKg === null) {
      return;
    }
    const roomKg = balance.rising ? 0 : STEEPEST_SLOPE_SHARE * Math.abs(bestKg);
    if (
      bestKg - balance.grossKg > MIN_CHANGE_KG + roomKg &&
      bestKg - balance.state.floorKg > this.stop.minRiseKg
    ) {
      balance.moveTop(bestKg);
      gauge.forget();
    }
  }

  observe(
    atMs: MonotonicMs,
    reading: TankReading,
    standing: boolean,
    circumstances: Circumstances,
  ): Weighing | null {
    const weighing = this.gauge.weigh(atMs, reading, standing);
    if (!standing) {
      this.arrival = null;
    } else if (!this.stop && !this.silence && reading.medianGrossKg !== null) {
      this.arrival ??= {atMs, lowKg: this.gauge.recentLowKg};
    }
    if (!weighing) {
      return null;
    }
    const balance = (this.balance ??= TankBalance.at(this.firstKg(weighing)));
    if (this.silence) {
      this.resume(balance, this.silence, weighing, standing);
    }
    if (standing) {
      this.stop ??= this.arrive(balance, weighing);
      this.stop?.observe(weighing, circumstances);
    } else {
      this.drive(balance, weighing);
    }
    this.latest = weighing;
    this.applying = circumstances.applying;
    return weighing;
  }

  private firstKg(weighing: Weighing): number {
    const lowKg = this.arrival?.lowKg ?? weighing.grossKg;
    return weighing.grossKg - lowKg > allowanceKg(weighing, NEARBY_SLOPE_SHARE)
      ? lowKg
      : weighing.grossKg;
  }

  /** Sets the floor anew for this stop's slope, unless a fill began before the weight could settle. */
  private arrive(balance: TankBalance, weighing: Weighing): StopWatcher | null {
    const {atMs, lowKg} = this.arrival ?? {
      atMs: weighing.atMs,
      lowKg: weighing.grossKg,
    };
    const {level, grossKg} = weighing;
    if (!level && weighing.atMs - atMs < WAIT_FOR_LEVEL_MS) {
      return null;
    }
    if (
      !balance.rising &&
      grossKg - balance.grossKg <= allowanceKg(weighing, STEEPEST_SLOPE_SHARE)
    ) {
      const prompt = level && level.sinceMs - atMs <= PROMPT_LEVEL_MS;
      const filling =
        !prompt && grossKg - lowKg > allowanceKg(weighing, ARRIVAL_SLOPE_SHARE);
      balance.moveFloor(filling ? lowKg : grossKg);
    }
    this.travel = null;
    this.arrival = null;
    return this.watchStop(balance, weighing);
  }

  private drive(balance: TankBalance, weighing: Weighing): void {
    const {seen, latest} = this;
    const drainedBeforeKg = balance.state.drainedKg;
    const left = this.stop !== null;
    if (!this.travel) {
      this.drainedAtStopKg = drainedBeforeKg;
    }
    this.travel ??= new TravelWatcher(
      balance,
      this.stop?.settled ?? false,
      this.events.onRiseEnded,
    );
    this.stop = null;
    this.travel.observe(weighing);
    if (left) {
      this.events.onLeftStop();
    }
    if (!balance.rising && latest) {
      if (this.applying) {
        seen.seconds += (weighing.atMs - latest.atMs) / 1000;
        seen.drainedKg += balance.state.drainedKg - drainedBeforeKg;
      }
      seen.swingShare = Math.max(
        seen.swingShare,
        (weighing.grossKg - balance.grossKg) / Math.abs(weighing.grossKg),
      );
    }
  }

  private resume(
    balance: TankBalance,
    silence: Silence,
    weighing: Weighing,
    standing: boolean,
  ): void {
    const {seen} = this;
    const {travelledM} = silence;
    const stood =
      travelledM === null
        ? standing && !this.travel
        : travelledM < SAME_PLACE_M;
    const slopeShare = Math.min(
      STEEPEST_SLOPE_SHARE,
      Math.max(NEARBY_SLOPE_SHARE, 2 * seen.swingShare),
    );
    const flowKgPerS =
      seen.seconds < MIN_FLOW_SAMPLE_S ? null : seen.drainedKg / seen.seconds;
    const grossKg = this.latest?.grossKg ?? balance.grossKg;
    const jump =
      silence.restarted &&
      restartJump(
        {
          grossKg,
          stood,
          flowKgPerS,
          slopeShare,
          applying: this.applying,
          filling: balance.rising && !this.stop?.settled,
        },
        silence,
        weighing,
      );
    this.silence = null;
    // Nothing was seen to go away, so a fall across the silence takes nothing from an open rise.
    if (
      balance.rising &&
      (!stood || weighing.grossKg < balance.grossKg - allowanceKg(weighing, 0))
    ) {
      this.events.onRiseEnded();
    }
    if (jump) {
      balance.shift(jump.kg);
      this.events.onJump(jump);
    }
    const afterKg = grossKg + (jump ? jump.kg : 0);
    const roomKg = allowanceKg(
      weighing,
      silence.durationS < MIN_HANDLING_S ? STEEPEST_SLOPE_SHARE : slopeShare,
    );
    if (!stood && weighing.grossKg - afterKg > roomKg) {
      balance.moveTop(weighing.grossKg);
    } else if (!stood) {
      balance.moveFloor(weighing.grossKg);
    }
    this.stop = standing ? this.watchStop(balance, weighing) : this.stop;
    this.travel = standing ? null : this.travel;
  }

  private watchStop(balance: TankBalance, first: Weighing): StopWatcher {
    return new StopWatcher(balance, first, this.events);
  }
}
