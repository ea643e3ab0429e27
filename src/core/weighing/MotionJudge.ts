import type {Motion} from '../coverage/Odometer';
import type {MonotonicMs} from '../ports/common';
import {standingNoiseKg} from './LevelFinder';
import type {TankReading} from './readings';

/** Shorter shaking is a bag being tipped, or somebody on the ladder. */
const MIN_SHAKING_MS = 4000;
/** Positions alone take this long to show that the machine has stopped. */
const LOCATION_LAG_MS = 12_000;
/** Shaking ends at a lower noise than it begins, so that smooth ground does not flicker. */
const CALM_SHARE = 0.6;

const noiseShare = ({noiseKg, medianGrossKg}: TankReading): number =>
  noiseKg / standingNoiseKg(medianGrossKg ?? 0);

/** Tells whether the machine stands: by location where there is one, else by how the tanks shake. */
export class MotionJudge {
  private shaking = false;
  private shakenSinceMs: MonotonicMs | null = null;
  private calmedAtMs = -Infinity;

  isStanding(atMs: MonotonicMs, tanks: TankReading[], ground: Motion): boolean {
    const settled = tanks.some(tank => tank.level?.stable);
    if (this.shaking) {
      if (
        settled ||
        tanks.every(tank => tank.noiseKg > 0 && noiseShare(tank) < CALM_SHARE)
      ) {
        [this.shaking, this.shakenSinceMs, this.calmedAtMs] = [
          false,
          null,
          atMs,
        ];
      }
    } else {
      const shaken = !settled && tanks.some(tank => noiseShare(tank) > 1);
      this.shakenSinceMs = shaken ? (this.shakenSinceMs ?? atMs) : null;
      this.shaking = atMs - (this.shakenSinceMs ?? atMs) >= MIN_SHAKING_MS;
    }
    if (ground === 'moving') {
      // A scale that reads in steps is damped, and may seem calm at any speed.
      return (
        !tanks.some(tank => tank.stepKg) &&
        this.shakenSinceMs === null &&
        atMs - this.calmedAtMs < LOCATION_LAG_MS
      );
    }
    return ground === 'standing' || !this.shaking;
  }
}
