import type {LatLon, Place} from './FixFilter';
import type {Travel} from './Odometer';

/** Where a stretch lies: away from all others, near one, alongside one as a pass does, or across ground already worked. */
export type Ground = 'alone' | 'near' | 'beside' | 'covered';

/** A few seconds under way. A stop shows as a gap in time between two legs. */
export interface Leg {
  /** Its end. */
  atS: number;
  seconds: number;
  /** Null while location was missing. Its position is null where none is kept. */
  travel:
    (Omit<Travel, keyof LatLon> & Record<keyof LatLon, number | null>) | null;
  /** The mean gross reading of all tanks together. Null while the scale was silent. */
  grossKg: number | null;
  /** The standard error of that mean, from bounce alone. */
  errorKg: number;
  /** Its weight compares with the leg before: no fill, silence or sudden step lies between. */
  joined: boolean;
  applying: boolean;
}

/** A leg, with what its place on the route says about it. `x` and `y` are its middle. */
export interface Stretch extends Place {
  leg: Leg;
  /** Counts all the legs before it. */
  index: number;
  metres: number;
  mps: number;
  turnedDeg: number;
  /** Its direction, of length 1; or 0 where that is not known. */
  course: Place;
  /** The part of it that lies in a headland turn. */
  turnShare: number;
  /** In a turn or close to one. */
  inHeadland: boolean;
  /** At a corner, a stop or a change of speed. */
  atBreak: boolean;
  ground: Ground;
  workedM: number;
}
