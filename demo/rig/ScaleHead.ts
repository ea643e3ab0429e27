import type {Frame} from '../../src/core/frames/codec';
import {STEP_MS, type MachineSpec} from './presets';
import type {Random} from './Random';

const STABLE_SPAN_S = 1.5;
const STABLE_SPREAD_KG = 4;
const GLITCH_KG = {low: 80, high: 2000};
/** The frame rocks on its tyres at about this pace; the rest of the bounce is jolts. */
const ROCK_RAD_PER_MS = (2 * Math.PI * 1.7) / 1000;
const ROCK_SHARE = 0.6;
const ROCK_PHASE_SLIP_RAD = 0.9;

/** The load cells and the box that reads them. */
export class ScaleHead {
  on = true;
  bootId = 1;
  zeroShiftKg = 0;
  private seq = 0;
  private uptimeMs = 0;
  private dueMs = 0;
  private rockPhase = 0;
  private recent: number[][] = [];

  switchOn(zeroJumpKg: number): void {
    this.on = true;
    this.bootId++;
    this.zeroShiftKg += zeroJumpKg;
    this.seq = this.uptimeMs = this.dueMs = 0;
    this.recent = [];
  }

  /** `grossKg` is what rests on each tank's cells. Null when no frame is due. */
  step(
    grossKg: number[],
    speedMps: number,
    spec: MachineSpec,
    random: Random,
  ): Frame | null {
    this.uptimeMs += STEP_MS;
    if (!this.on || this.uptimeMs < this.dueMs) {
      return null;
    }
    const intervalMs = 1000 / spec.frameHz;
    this.dueMs = Math.max(this.dueMs, this.uptimeMs - STEP_MS) + intervalMs;
    this.rockPhase +=
      ROCK_RAD_PER_MS * intervalMs + ROCK_PHASE_SLIP_RAD * random.normal();
    const rock = Math.SQRT2 * Math.sin(this.rockPhase);

    const raw = grossKg.map(kg => {
      const jolt = Math.sqrt(1 - ROCK_SHARE ** 2) * random.normal();
      const bounce = spec.bouncePerMps * speedMps * (ROCK_SHARE * rock + jolt);
      return (
        kg * (1 + bounce) * spec.gain +
        spec.engineNoiseKg * random.normal() +
        this.zeroShiftKg
      );
    });
    if (random.chance(spec.glitchChance) && !spec.indicator) {
      raw[Math.floor(random.between(0, raw.length))] +=
        Math.sign(random.normal()) *
        random.between(GLITCH_KG.low, GLITCH_KG.high);
    }
    return {
      bootId: this.bootId,
      seq: this.seq++,
      uptimeMs: this.uptimeMs,
      raw,
      stable: this.isStable(raw, spec.frameHz),
    };
  }

  private isStable(raw: number[], frameHz: number): boolean {
    const needed = Math.max(3, Math.round(STABLE_SPAN_S * frameHz));
    this.recent = [...this.recent, raw].slice(-needed);
    return (
      this.recent.length === needed &&
      raw.every((_, tank) => {
        const values = this.recent.map(frame => frame[tank]);
        return Math.max(...values) - Math.min(...values) <= STABLE_SPREAD_KG;
      })
    );
  }
}
