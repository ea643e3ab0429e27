import {STEP_S, type MachineSpec} from './presets';

const ACCELERATION_MPS2 = 0.8;
const TURN_SPEED_SHARE = 0.6;
const CURVE_LENGTH_M = 260;
const HILL_EAST_M = 70;
const HILL_NORTH_M = 110;
const ROAD_MPS = 8;
const YARD: Place = {eastM: -900, northM: -400};

interface Place {
  eastM: number;
  northM: number;
}

/** Drives passes north and south, one width apart, with a U-turn at each headland, and roads between fields. */
export class Tractor {
  eastM = 0;
  northM = 0;
  speedMps = 0;
  wantedMps = 0;
  turning = false;
  passesDone = 0;
  /** The end of the road that it is on. It stops there. */
  boundFor: Place | null = null;
  /** Where work goes on after a trip to the yard. */
  leftOff: Place | null = null;
  /** Along the present pass or turn. */
  private legM = 0;

  /** These three return the seconds that the road takes, from a standstill. */
  goToField(roadM: number): number {
    const {eastM, northM} = this.leftOff ?? this;
    this.leftOff = null;
    this.turning = false;
    this.passesDone = this.legM = 0;
    return this.takeRoad({eastM: eastM + roadM, northM});
  }

  goToYard(): number {
    this.leftOff ??= this.boundFor ?? {eastM: this.eastM, northM: this.northM};
    return this.takeRoad(YARD);
  }

  goBack(): number {
    const place = this.leftOff ?? this.boundFor;
    this.leftOff = null;
    return place ? this.takeRoad(place) : 0;
  }

  /** Returns the distance covered on a pass, as the implement is lifted for a turn. */
  step({widthM, passM, curveDeg}: MachineSpec): number {
    if (this.boundFor) {
      this.stepAlongRoad(this.boundFor);
      return 0;
    }
    this.approach(this.wantedMps * (this.turning ? TURN_SPEED_SHARE : 1));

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

  private approach(wantedMps: number): void {
    const limit = ACCELERATION_MPS2 * STEP_S;
    this.speedMps += Math.max(
      -limit,
      Math.min(limit, wantedMps - this.speedMps),
    );
  }

  private metresTo({eastM, northM}: Place): number {
    return Math.hypot(eastM - this.eastM, northM - this.northM);
  }

  private takeRoad(to: Place): number {
    this.boundFor = to;
    this.wantedMps = ROAD_MPS;
    return Math.ceil(
      this.metresTo(to) / ROAD_MPS + ROAD_MPS / ACCELERATION_MPS2 + 1,
    );
  }

  private stepAlongRoad(to: Place): void {
    const leftM = this.metresTo(to);
    const brakingMps = Math.sqrt(2 * ACCELERATION_MPS2 * leftM);
    this.approach(this.wantedMps && ROAD_MPS);
    this.speedMps = Math.min(this.speedMps, brakingMps);
    const stepM = this.speedMps * STEP_S;
    const share = stepM < leftM ? stepM / leftM : 1;
    this.eastM += share * (to.eastM - this.eastM);
    this.northM += share * (to.northM - this.northM);
    if (share === 1) {
      this.boundFor = null;
      this.speedMps = this.wantedMps = 0;
    }
  }
}
