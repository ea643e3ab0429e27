import {NODE_M, type Course} from './Course';

/** A stretch of the distance driven. */
export interface Extent {
  fromM: number;
  toM: number;
}

export interface Bend extends Extent {
  /** From the heading going in to the heading coming out, with its sign. */
  netDeg: number;
  /** Between the two headings furthest apart. A shunt back and forth has 180° or more. */
  sweptDeg: number;
}

/** The distances over which a heading is taken, and over which two are compared. */
export interface Scale {
  chordM: number;
  reachM: number;
}

/** Taking headings over a chord smears a bend by about this share of the chord. */
const BLUR_CHORDS = 0.62;
const BULB_DEG = {least: 205, most: 300};
/** Well clear of the noise in a heading. */
const EDGE_DEG = 30;

/**
 * How many nodes in from one end the steering starts. The start itself is lost
 * in noise, so it is projected back from where the heading is 30° and 60° off.
 */
function nodesToSteering(headingsDeg: number[], maxLeadM: number): number {
  const nodesUntil = (offDeg: number): number => {
    const off = (node: number): number =>
      Math.abs(headingsDeg[node] - headingsDeg[0]);
    const node = headingsDeg.findIndex((_, each) => off(each) >= offDeg);
    return node < 0
      ? headingsDeg.length
      : node - (off(node) - offDeg) / (off(node) - off(node - 1));
  };
  const edge = nodesUntil(EDGE_DEG);
  const lead = Math.min(nodesUntil(2 * EDGE_DEG) - edge, maxLeadM / NODE_M);
  return Math.max(0, edge - lead);
}

/** Measures the bend between two nodes that lie on the straights before and after it. */
export function measureBend(
  course: Course,
  first: number,
  last: number,
  {chordM, reachM}: Scale,
): Bend {
  const headingsDeg: number[] = [];
  for (let node = first; node <= last; node++) {
    headingsDeg.push(course.headingDeg(node));
  }
  const netDeg = course.headingDeg(last) - course.headingDeg(first);
  const sweptDeg = Math.max(...headingsDeg) - Math.min(...headingsDeg);
  const fromM = (first + nodesToSteering(headingsDeg, reachM)) * NODE_M;
  const toM = (last - nodesToSteering(headingsDeg.reverse(), reachM)) * NODE_M;
  const blurredM = Math.max(0, toM - fromM);
  const lengthM = Math.sqrt(
    Math.max(0, blurredM ** 2 - (BLUR_CHORDS * chordM) ** 2),
  );
  // A bulb turn first swings outwards and ends likewise, by half of what it sweeps past 180°.
  const isBulb =
    sweptDeg > BULB_DEG.least &&
    sweptDeg < BULB_DEG.most &&
    Math.abs(netDeg) > BULB_DEG.least;
  const swingsM = isBulb ? (2 * lengthM * (sweptDeg - 180)) / sweptDeg : 0;
  const trimM = (blurredM - lengthM - swingsM) / 2;
  return {
    fromM: Math.max(first * NODE_M, fromM + trimM),
    toM: Math.min(last * NODE_M, toM - trimM),
    netDeg,
    sweptDeg,
  };
}
