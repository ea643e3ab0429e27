import {stepBetween, type LatLon, type Place} from './FixFilter';
import {keepNewest} from './history';
import {Neighbours} from './Neighbours';
import type {Leg, Stretch} from './stretch';
import {Turns} from './Turns';

/** Over an hour. */
const KEPT_STRETCHES = 1000;
/** A speed over less than this is mostly noise, and is made up from the stretch before. */
const PACE_M = 10;
const CORNER_DEG = 40;
const SPEED_CHANGE = 1.5;
/** Legs are timed to about a second. */
const STOP_S = 2;

/** The shape of the driving: its turns, and which stretches lie side by side. */
export class Route {
  readonly stretches: Stretch[] = [];
  /** The earliest stretch whose length or part in a turn the last leg changed. */
  changedFrom = 0;
  /** The earliest that it gave a neighbour. */
  passFrom = Infinity;
  readonly turns: Turns;
  private readonly neighbours: Neighbours;
  private end: (Place & {at: LatLon; index: number}) | null = null;

  constructor(widthM: number) {
    this.turns = new Turns(this.stretches, widthM);
    this.neighbours = new Neighbours(widthM);
  }

  add(leg: Leg): Stretch {
    const {stretches} = this;
    if (keepNewest(stretches, KEPT_STRETCHES)) {
      this.neighbours.forgetBefore(stretches[0].index);
    }
    const before: Stretch | undefined = stretches[stretches.length - 1];
    const stretch: Stretch = {
      leg,
      index: before ? before.index + 1 : 0,
      x: 0,
      y: 0,
      metres: 0,
      mps: 0,
      turnedDeg: leg.travel?.turnedDeg ?? 0,
      course: {x: 0, y: 0},
      turnShare: 0,
      inHeadland: false,
      atBreak: false,
      ground: 'near',
      workedM: 0,
    };
    stretches.push(stretch);
    this.changedFrom = stretch.index;
    this.passFrom = Infinity;
    if (leg.travel) {
      this.share(leg.travel.metres);
      this.changedFrom = Math.min(this.changedFrom, this.turns.follow(stretch));
      const {lat, lon} = leg.travel;
      if (lat !== null && lon !== null) {
        this.place(stretch, {lat, lon});
      }
    }
    stretch.atBreak = !before || breaks(before, stretch);
    return stretch;
  }

  /** The way made across a gap in location comes with the leg that ends it, and belongs to all the legs in it. */
  private share(metres: number): void {
    let first = this.stretches.length - 1;
    while (this.end && this.stretches[first - 1]?.leg.travel === null) {
      first--;
    }
    const sharing = this.stretches.slice(first);
    const seconds = sharing.reduce((sum, {leg}) => sum + leg.seconds, 0);
    const beforeMps = this.stretches[first - 1]?.mps ?? 0;
    const borrowedS = beforeMps && Math.max(0, PACE_M - metres) / beforeMps;
    const mps = (metres + borrowedS * beforeMps) / (seconds + borrowedS) || 0;
    for (const stretch of sharing) {
      stretch.metres = seconds && (metres * stretch.leg.seconds) / seconds;
      stretch.mps = mps;
    }
    this.changedFrom = sharing[0].index;
  }

  private place(stretch: Stretch, at: LatLon): void {
    const from = this.end ?? {x: 0, y: 0, at, index: NaN};
    const {x, y} = stepBetween(from.at, at);
    const chordM = Math.hypot(x, y);
    this.end = {x: from.x + x, y: from.y + y, at, index: stretch.index};
    if (chordM && from.index === stretch.index - 1) {
      stretch.x = from.x + x / 2;
      stretch.y = from.y + y / 2;
      stretch.course = {x: x / chordM, y: y / chordM};
      this.passFrom = this.neighbours.add(stretch);
    }
  }
}

const breaks = (before: Stretch, {leg, mps, turnedDeg}: Stretch): boolean =>
  !leg.joined ||
  leg.applying !== before.leg.applying ||
  leg.atS - leg.seconds - before.leg.atS > STOP_S ||
  Math.abs(turnedDeg + before.turnedDeg) > CORNER_DEG ||
  Math.max(mps / before.mps, before.mps / mps) > SPEED_CHANGE;
