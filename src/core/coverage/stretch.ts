import type {Leg} from '../log/entries';
import type {Place} from './FixFilter';

/** What the log knows about a leg from the entries around it. */
export interface Setting {
  /** Its weight compares with the leg before: no fill or silence lies between. */
  joined: boolean;
  applying: boolean;
}

/** A leg, with what its place on the route says about it. `x` and `y` are its middle. */
export interface Stretch extends Place, Setting {
  leg: Leg;
  /** Counts all the legs before it. */
  index: number;
  /** Of all tanks together, or 0 while the scale was silent. */
  grossKg: number;
  metres: number;
  mps: number;
  /** Its direction, of length 1; or 0 where that is not known. */
  course: Place;
  /** The part of it that lies in a headland turn. */
  turnShare: number;
  /** How long the machine stood before it, or 0. */
  stoodMs: number;
  /** Away from all other stretches, near one, or alongside one as a pass is. */
  ground: 'alone' | 'near' | 'beside';
  workedM: number;
}
