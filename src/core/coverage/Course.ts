import type {Place} from './FixFilter';
import {keepNewest} from './history';
import type {Stride} from './Track';

/** Node n of the course lies n × NODE_M along the distance driven. */
export const NODE_M = 2;
/** More than the longest bend, with the straights on both sides of it. */
const KEPT_NODES = 1500;

interface Node extends Place {
  headingDeg: number;
}

/** The path as evenly spaced nodes. Headings run on past ±180°, so they can be subtracted. */
export class Course {
  /** The last node that has its heading. */
  headed = 0;
  drivenM = 0;
  private readonly nodes: Node[] = [{x: 0, y: 0, headingDeg: 0}];
  private dropped = 0;
  private end: Place = {x: 0, y: 0};

  extend({x, y, metres}: Stride): void {
    this.dropped += keepNewest(this.nodes, KEPT_NODES);
    const count = this.dropped + this.nodes.length;
    for (
      let atM = count * NODE_M;
      atM <= this.drivenM + metres;
      atM += NODE_M
    ) {
      const share = (atM - this.drivenM) / metres;
      this.nodes.push({
        x: this.end.x + share * x,
        y: this.end.y + share * y,
        headingDeg: 0,
      });
    }
    this.end = {x: this.end.x + x, y: this.end.y + y};
    this.drivenM += metres;
  }

  /** Gives the next node the heading of the chord around it. False until the path has gone far enough. */
  headNext(chordM: number): boolean {
    const half = Math.round(chordM / 2 / NODE_M);
    const index = this.headed + 1 - this.dropped;
    const to = this.nodes[index + half];
    if (!to) {
      return false;
    }
    const from = this.nodes[Math.max(0, index - half)];
    const bearingDeg =
      (Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI;
    const before = this.nodes[index - 1];
    if (this.headed === 0) {
      before.headingDeg = bearingDeg;
    }
    this.nodes[index].headingDeg =
      bearingDeg + 360 * Math.round((before.headingDeg - bearingDeg) / 360);
    this.headed++;
    return true;
  }

  headingDeg(node: number): number {
    return this.nodes[Math.max(0, node - this.dropped)].headingDeg;
  }
}
