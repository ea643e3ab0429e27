import {STEP_S, type MachineSpec} from './presets';

const ACCELERATION_MPS2 = 0.8;
const TURN_SPEED_SHARE = 0.6;
const CURVE_LENGTH_M = 260;
const HILL_EAST_M = 70;
const HILL_NORTH_M = 110;

/** Drives passes north and south, one width apart, with a U-turn at each headland. */
export class Tractor {
  eastM = 0;
  northM = 0;
  speedMps = 0;
  wantedMps = 0;
  turning = false;
  passesDone = 0;
  /** Along the present pass or turn. */
  private legM = 0;

  /** Returns the distance covered on a pass, as the implement is lifted for a turn. */
  step({widthM, passM, curveDeg}: MachineSpec): number {
    const wantedMps = this.wantedMps * (this.turning ? TURN_SPEED_SHARE : 1);
    const limit = ACCELERATION_MPS2 * STEP_S;
    this.speedMps += Math.max(
      -limit,
      Math.min(limit, wantedMps - this.speedMps),
    );

    const {turning} = this;
    const lengthM = turning ? (Math.PI * widthM) / 2 : passM;
    const stepM = this.speedMps * STEP_S;
    const alongM = this.legM + stepM / 2;
    const way = this.passesDone % 2 ? -1 : 1;
    // Measured from the south end, so that curved passes run side by side.
    const fromSouthM = way > 0 ? alongM : passM - alongM;
    const bearing = turning
      ? (way * Math.PI * alongM) / lengthM
      : ((curveDeg * Math.PI) / 180) *
        Math.sin((2 * Math.PI * fromSouthM) / CURVE_LENGTH_M);
    this.eastM += way * stepM * Math.sin(bearing);
    this.northM += way * stepM * Math.cos(bearing);

    this.legM += stepM;
    if (this.legM >= lengthM) {
      this.legM -= lengthM;
      this.passesDone += turning ? 1 : 0;
      this.turning = !turning;
    }
    return turning ? 0 : stepM;
  }

  /** How steep the ground is here, from −1 to 1. The starting point is level. */
  get steepness(): number {
    return (
      (Math.sin(this.eastM / HILL_EAST_M) +
        Math.sin(this.northM / HILL_NORTH_M)) /
      2
    );
  }
}
