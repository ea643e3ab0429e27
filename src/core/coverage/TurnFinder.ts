import {measureBend, type Bend, type Extent, type Scale} from './bends';
import {Course, NODE_M} from './Course';
import {keepNewest, lastIndexUpTo} from './history';
import type {Stride} from './Track';

interface Turn extends Extent {
  /** The length of all the turns before it. */
  earlierM: number;
}

/** A heading is taken over this many wanders, which keeps its noise to about 5°. */
const CHORD_WANDERS = 2.5;
/** Steering by this much within the reach is tighter than an implement can work: a radius under 1.7 widths. */
const BENDING_DEG = 25;
const REACH_WIDTHS = 0.75;
/** Half way between a field's corner, which is worked, and a U-turn. */
const REVERSAL_DEG = 135;
/** A bend still under way has not shown its last metres, so less is asked of it. */
const UNFINISHED_REVERSAL_DEG = 115;
const CORNER_DEG = 55;
/** Two corners the same way this close are one turn that skips rows. */
const SKIP_WIDTHS = 3.2;
/** Two reversals this close are one manoeuvre, such as backing into a corner. */
const SHUNT_M = 30;
/** No turn is longer; a bend that goes on is judged in pieces. */
const LONGEST_TURN = {widths: 6, plusM: 80};
const KEPT_TURNS = 500;

/** Finds the headland turns in the distance driven. Curves and single corners are work. */
export class TurnFinder {
  private readonly course = new Course();
  private readonly turns: Turn[] = [];
  private scale: Scale = {chordM: 0, reachM: 0};
  /** The nodes of the bend under way. */
  private bending: {first: number; last: number} | null = null;
  /** A corner that a second one may yet make into a turn. */
  private corner: Bend | null = null;
  private readonly skipM: number;

  constructor(private readonly widthM: number) {
    this.skipM = Math.max(SHUNT_M, SKIP_WIDTHS * widthM);
  }

  add(stride: Stride, wanderM: number): void {
    const chordM = CHORD_WANDERS * wanderM;
    const reachM = Math.max(chordM, REACH_WIDTHS * this.widthM);
    this.scale = {chordM, reachM};
    this.course.extend(stride);
    while (this.course.headNext(chordM)) {
      this.follow(this.course.headed);
    }
  }

  /** Up to here the turns are known, but for the first few metres of one that has yet to show. */
  get settledM(): number {
    const straightM = this.straightUntilM();
    const turn = this.turns[this.turns.length - 1];
    const mayGoOn = turn && straightM - turn.toM < SHUNT_M;
    return Math.min(
      this.corner?.fromM ?? straightM,
      mayGoOn ? turn.toM : straightM,
    );
  }

  /** How much of the first `drivenM` metres was spent in turns, as far as is known. */
  turnedM(drivenM: number): number {
    const index = lastIndexUpTo(this.turns, turn => turn.fromM, drivenM);
    const turn = this.turns[Math.max(0, index)];
    const knownM = turn ? turn.earlierM + overlapM(turn, drivenM) : 0;
    if (!this.bending || drivenM <= this.settledM) {
      return knownM;
    }
    const bend = this.measure(this.bending.first, this.course.headed);
    const fromM = this.turnStartM(bend, UNFINISHED_REVERSAL_DEG);
    const stillSteering = this.isSteering(this.course.headed);
    const toM = stillSteering ? this.course.drivenM : bend.toM;
    return knownM + (fromM === null ? 0 : overlapM({fromM, toM}, drivenM));
  }

  private get reachNodes(): number {
    return Math.round(this.scale.reachM / NODE_M);
  }

  private straightUntilM(): number {
    const node = this.bending?.first ?? this.course.headed;
    return node * NODE_M;
  }

  private isSteering(node: number): boolean {
    const {course} = this;
    const half = Math.ceil(this.reachNodes / 2);
    const changeDeg = course.headingDeg(node) - course.headingDeg(node - half);
    return Math.abs(changeDeg) > BENDING_DEG;
  }

  private follow(node: number): void {
    const first = Math.max(0, node - this.reachNodes);
    const changeDeg =
      this.course.headingDeg(node) - this.course.headingDeg(first);
    if (Math.abs(changeDeg) > BENDING_DEG) {
      this.bending = {first: this.bending?.first ?? first, last: node};
    }
    if (this.bending) {
      const longestM = LONGEST_TURN.widths * this.widthM + LONGEST_TURN.plusM;
      const straightAgain = node - this.bending.last >= this.reachNodes / 2;
      if (straightAgain || (node - this.bending.first) * NODE_M > longestM) {
        this.judge(this.measure(this.bending.first, this.bending.last));
        this.bending = null;
      }
    }
    if (
      this.corner &&
      this.straightUntilM() - this.scale.reachM - this.corner.toM > this.skipM
    ) {
      this.corner = null;
    }
  }

  private measure(first: number, last: number): Bend {
    return measureBend(this.course, first, last, this.scale);
  }

  private judge(bend: Bend): void {
    const fromM = this.turnStartM(bend, REVERSAL_DEG);
    if (fromM !== null) {
      const last = this.turns[this.turns.length - 1];
      const earlierM = last ? last.earlierM + last.toM - last.fromM : 0;
      this.turns.push({fromM, toM: Math.max(fromM, bend.toM), earlierM});
      keepNewest(this.turns, KEPT_TURNS);
      this.corner = null;
    } else if (Math.abs(bend.netDeg) >= CORNER_DEG) {
      this.corner = bend;
    }
  }

  /** Where the turn that this bend completes began; null if it completes none. */
  private turnStartM(bend: Bend, reversalDeg: number): number | null {
    const {corner} = this;
    const skipsRows =
      corner &&
      bend.fromM - corner.toM <= this.skipM &&
      Math.abs(bend.netDeg) >= CORNER_DEG &&
      Math.abs(bend.netDeg + corner.netDeg) >= reversalDeg;
    if (bend.sweptDeg < reversalDeg && !skipsRows) {
      return null;
    }
    const fromM =
      skipsRows && bend.sweptDeg < reversalDeg ? corner.fromM : bend.fromM;
    const last = this.turns[this.turns.length - 1];
    return last && fromM - last.toM < SHUNT_M ? last.toM : fromM;
  }
}

function overlapM({fromM, toM}: Extent, drivenM: number): number {
  return Math.max(0, Math.min(toM, drivenM) - fromM);
}
