import type {Fix} from '../../src/core/ports/location';
import type {MachineSpec} from './presets';
import type {Random} from './Random';
import type {Tractor} from './Tractor';

export const ORIGIN = {lat: 42.25, lon: -93.85};

const M_PER_DEGREE = 111_195;
const WANDER_MEMORY = 0.97;
const SPEED_NOISE_PER_WANDER_M = 0.05;
const JUMP_M = {low: 25, high: 150};
const MAX_JUMP_FIXES = 4;

/** A phone's receiver: its error drifts slowly, and now and then leaps while still claiming to be accurate. */
export class Gps {
  private wander = {east: 0, north: 0};
  private jump = {eastM: 0, northM: 0, fixesLeft: 0};

  fix(atMs: number, tractor: Tractor, spec: MachineSpec, random: Random): Fix {
    const {wander} = this;
    wander.east = random.drift(wander.east, WANDER_MEMORY);
    wander.north = random.drift(wander.north, WANDER_MEMORY);
    if (--this.jump.fixesLeft <= 0) {
      const sizeM = random.chance(spec.gpsJumpChance)
        ? random.between(JUMP_M.low, JUMP_M.high)
        : 0;
      const bearing = random.between(0, 2 * Math.PI);
      this.jump = {
        eastM: sizeM * Math.sin(bearing),
        northM: sizeM * Math.cos(bearing),
        fixesLeft: sizeM && random.between(0, MAX_JUMP_FIXES),
      };
    }
    const {gpsWanderM} = spec;
    const eastM = tractor.eastM + wander.east * gpsWanderM + this.jump.eastM;
    const northM =
      tractor.northM + wander.north * gpsWanderM + this.jump.northM;
    const speedErrorMps =
      random.normal() * gpsWanderM * SPEED_NOISE_PER_WANDER_M;
    return {
      atMs,
      lat: ORIGIN.lat + northM / M_PER_DEGREE,
      lon:
        ORIGIN.lon +
        eastM / (M_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180)),
      accuracyM: 2 + 1.5 * gpsWanderM,
      speedMps: spec.gpsGivesSpeed
        ? Math.abs(tractor.speedMps + speedErrorMps)
        : null,
    };
  }
}
