import type {Travel} from './Odometer';

/** A few seconds under way. A stop shows as a gap in time between two legs. */
export interface Leg {
  /** Its end. */
  atS: number;
  seconds: number;
  travel: Travel | null;
  /** The mean gross reading of all tanks together. Null while the scale was silent. */
  grossKg: number | null;
  /** The standard error of that mean, from bounce alone. */
  errorKg: number;
  /** Its weight compares with the leg before: no fill, silence or sudden step lies between. */
  joined: boolean;
  applying: boolean;
}

const ROAD_MPS = 5.5;
/** A leg that steers this much in each width driven is all turn. */
const TURN_DEG_PER_WIDTH = 100;
const STRAIGHT_DEG = 25;
const USUAL_WIDTH_M = 12;

/** Finds the driving in which product went out. */
export class WorkFinder {
  /** For each leg added, the metres of it that were worked. Later legs may revise earlier entries. */
  readonly workedM: number[] = [];
  private sumM = 0;

  constructor(private readonly widthM: number | null) {}

  get totalM(): number {
    return this.sumM;
  }

  add({travel, seconds}: Leg): void {
    let metres = 0;
    if (travel && travel.metres < ROAD_MPS * seconds) {
      const deg = Math.abs(travel.turnedDeg);
      const turnM = (deg / TURN_DEG_PER_WIDTH) * (this.widthM ?? USUAL_WIDTH_M);
      metres = Math.max(0, travel.metres - (deg > STRAIGHT_DEG ? turnM : 0));
    }
    this.workedM.push(metres);
    this.sumM += metres;
  }
}
