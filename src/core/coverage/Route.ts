import {sum, sumOf} from '../collections';
import {endOf, type Leg, type LogMs} from '../log/entries';
import {stepBetween, type LatLon, type Place} from './FixFilter';
import {keepNewest, lastIndexUpTo} from './history';
import {Neighbours} from './Neighbours';
import type {Setting, Stretch} from './stretch';
import {Turns} from './Turns';

/** Over an hour. */
const KEPT_STRETCHES = 1000;
/** A speed over less than this is mostly noise, and is made up from the stretch before. */
const PACE_M = 10;
/** Legs are timed to about a second. */
const STOP_MS = 2000;

/** The shape of the driving: its turns, and which stretches lie side by side. */
export class Route {
  readonly stretches: Stretch[] = [];
  private readonly turns: Turns;
  private readonly neighbours: Neighbours;
  private end: (Place & {at: LatLon; index: number}) | null = null;

  constructor(widthM: number) {
    this.turns = new Turns(this.stretches, widthM);
    this.neighbours = new Neighbours(widthM);
  }

  /** Returns the index of the earliest stretch whose length or part in a turn it changed. */
  add(leg: Leg, {joined, applying}: Setting): number {
    const {stretches} = this;
    if (keepNewest(stretches, KEPT_STRETCHES)) {
      this.neighbours.forgetBefore(stretches[0].index);
    }
    const before: Stretch | undefined = stretches[stretches.length - 1];
    const gapMs = before ? leg.at - endOf(before.leg) : Infinity;
    const stretch: Stretch = {
      leg,
      joined: joined && !!leg.kg && !!before?.leg.kg,
      applying,
      index: before ? before.index + 1 : 0,
      grossKg: sum(leg.kg ?? []),
      x: 0,
      y: 0,
      metres: 0,
      mps: 0,
      course: {x: 0, y: 0},
      turnShare: 0,
      stoodMs: gapMs > STOP_MS ? gapMs : 0,
      ground: 'near',
      workedM: 0,
    };
    stretches.push(stretch);
    const {metres, lat, lon} = leg;
    const sharedFrom = metres === null ? stretch.index : this.share(metres);
    if (lat !== null && lon !== null) {
      this.place(stretch, {lat, lon});
    }
    return Math.min(sharedFrom, this.turns.follow(stretch));
  }

  /** The stretches that began after this time, up to any that may yet prove to be in a turn. */
  settledAfter(at: LogMs): Stretch[] {
    const {stretches, turns} = this;
    return stretches
      .slice(1 + lastIndexUpTo(stretches, ({leg}) => leg.at, at))
      .filter(({index}) => index < turns.unsettledFrom);
  }

  /** The way made across a gap in location comes with the leg that ends it, and belongs to all the legs in it. Returns the first of them. */
  private share(metres: number): number {
    let first = this.stretches.length - 1;
    while (this.end && this.stretches[first - 1]?.leg.metres === null) {
      first--;
    }
    const sharing = this.stretches.slice(first);
    const seconds = sumOf(sharing, ({leg}) => leg.seconds);
    const beforeMps = this.stretches[first - 1]?.mps ?? 0;
    const borrowedS = beforeMps && Math.max(0, PACE_M - metres) / beforeMps;
    const mps = (metres + borrowedS * beforeMps) / (seconds + borrowedS) || 0;
    for (const stretch of sharing) {
      stretch.metres = seconds && (metres * stretch.leg.seconds) / seconds;
      stretch.mps = mps;
    }
    return sharing[0].index;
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
      this.neighbours.add(stretch);
    }
  }
}
