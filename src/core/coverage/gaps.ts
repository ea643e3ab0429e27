import {metresBetween, type Position} from './FixFilter';

const MAX_BRIDGE_S = 31;
/** A gap crossed at this share of the earlier pace, or more, had no room for a turn. */
const STRAIGHT_PACE_SHARE = 0.8;
/** Past these, the line across a gap is a trip on the road rather than part of the field. */
const MAX_FIELD_MPS = 9;
const MAX_CROSSING_M = 2000;
/** In wanders: the ends of a gap this close are one place. */
const SAME_PLACE_WANDERS = 2;

interface Gap {
  /** The straight line across it counts, as the least that was driven. */
  crossed: boolean;
  /** It was short, and the machine either stood or held its pace, so nothing is missing. */
  bridged: boolean;
}

/** `paceMps` is the machine's just before the gap. */
export function judgeGap(from: Position, to: Position, paceMps: number): Gap {
  const seconds = (to.atMs - from.atMs) / 1000;
  const lineM = metresBetween(from, to);
  const stayed = lineM < SAME_PLACE_WANDERS * to.wanderM;
  const crossed =
    !stayed && lineM <= Math.min(MAX_CROSSING_M, MAX_FIELD_MPS * seconds);
  const keptOn = lineM >= STRAIGHT_PACE_SHARE * paceMps * seconds;
  return {
    crossed,
    bridged: seconds <= MAX_BRIDGE_S && keptOn && (stayed || crossed),
  };
}
