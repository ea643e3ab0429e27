import {WorkFinder} from '../coverage/WorkFinder';
import {sumOf} from '../collections';
import {lastOf} from './arithmetic';
import {
  endOf,
  type Calibration,
  type Entry,
  type Leg,
  type LogMs,
  type Rest,
  type Said,
} from './entries';
import {Legs} from './Legs';
import {SIDE_LEGS, Steps} from './Steps';

/** What lies between two weights that cannot simply be joined. */
export interface Break {
  /** The scale was not heard. Otherwise the weight stepped under way, or was read with another calibration. */
  silent: boolean;
  restarted: boolean;
  zeroed: boolean;
}

/** A calibration, and what is added to each tank's readings to make them all that rests on its cells. */
export interface Gauge extends Calibration {
  hiddenKg: number[];
}

/** A rest, with what it was read with and what came before it. */
export interface Still extends Omit<Rest, 'kg'> {
  /** Null for a tank whose weight was not typed with the other's. */
  kg: (number | null)[];
  scale: Gauge | null;
  before: Break | null;
}

export interface Stop {
  kind: 'stop';
  stills: Still[];
  /** Not read from the scale: its weights are net, and no slope is in them. */
  given: 'typed' | 'known' | null;
}

/** Driving whose weights compare with each other: the legs from `from` up to `to`. */
export interface Stretch {
  kind: 'stretch';
  from: number;
  to: number;
  /** The legs on the same line, which reach past any stop at which nothing happened. Its stretches share it. */
  run: {from: number; to: number};
  scale: Gauge | null;
  before: Break | null;
}

export type Piece = Stop | Stretch;

/** Slope acts on the empty tank too. Where the scale leaves that out, as an indicator does, it is taken to weigh this. */
const EMPTY_TANK_KG = {usual: 500, least: 100};
const CHANGED_KG = 10;
/** Bounce, slope and a leg's flow stay within this, and a person does not. */
const SAME_LOAD = {kg: 20, share: 0.005};
/** A scale that is back within this has not been moved meanwhile, even if location cannot say so. */
const BRIEF_MS = 30_000;
const WANDER_M = 6;
const MIN_STOP_MS = 4000;
/** So few legs between a step and a stop or another step weigh too poorly to count, and become part of the step. */
const FEW_LEGS = 4;
const BOOT_SLACK_MS = 1000;
const STEP: Break = {silent: false, restarted: false, zeroed: false};

/** A machine's log as stops and stretches, with what was said beside them. */
export class Timeline {
  readonly pieces: Piece[] = [];
  readonly legs = new Legs();
  /** How many legs had no location, before each and after the last. */
  readonly blindLegs = [0];
  readonly said: Said[] = [];
  readonly work: WorkFinder;
  /** Counts what has been added, so that a reader can tell when to look again. */
  revision = 0;
  scale: Gauge | null = null;
  /** When the scale was last heard. */
  weighedAt: LogMs = -Infinity;
  private waiting: Break | null = null;
  private applying = false;
  private readonly steps = [new Steps(), new Steps()];
  private joined = false;
  private moved = false;
  private madeDo = false;

  constructor(readonly widthM: number | null) {
    this.work = new WorkFinder(widthM);
  }

  add(entry: Entry): void {
    // Every page repeats the calibration, which ends nothing.
    if (entry.kind === 'leg' ? !entry.kg : entry.kind !== 'scale') {
      this.lookAtEnd();
    }
    if (entry.kind === 'rest') {
      this.addRest({...entry, kg: this.whole(entry.kg)});
    } else if (entry.kind === 'leg') {
      this.addLeg(
        entry.kg && this.scale?.hiddenKg.some(kg => kg)
          ? {...entry, kg: this.whole(entry.kg)}
          : entry,
      );
    } else if (entry.kind === 'heard') {
      const {zeroed, upSince} = entry;
      const rebooted = (upSince ?? 0) > this.weighedAt + BOOT_SLACK_MS;
      const restarted = entry.restarted || rebooted;
      this.interrupt({silent: true, restarted, zeroed});
    } else if (entry.kind === 'scale') {
      const {scaleId, taresKg, factors} = entry;
      const hiddenKg = taresKg.map((tareKg, tank) => {
        const emptyKg = tareKg * factors[tank];
        return emptyKg < EMPTY_TANK_KG.least
          ? EMPTY_TANK_KG.usual - emptyKg
          : 0;
      });
      const scale = {scaleId, taresKg, factors, hiddenKg};
      if (JSON.stringify(scale) !== JSON.stringify(this.scale)) {
        const swapped = scaleId !== (this.scale?.scaleId ?? scaleId);
        this.scale = scale;
        this.interrupt({silent: swapped, restarted: swapped, zeroed: false});
      }
    } else {
      this.addSaid(entry);
    }
  }

  private whole(readKg: number[]): number[] {
    return readKg.map((kg, tank) => kg + (this.scale?.hiddenKg[tank] ?? 0));
  }

  private interrupt({silent, restarted, zeroed}: Break): void {
    const was = this.waiting ?? STEP;
    this.waiting = {
      silent: silent || was.silent,
      restarted: restarted || was.restarted,
      zeroed: zeroed || was.zeroed,
    };
    this.joined = false;
  }

  private takeBreak(): Break | null {
    const {waiting} = this;
    this.waiting = null;
    return waiting;
  }

  private addSaid(entry: Said): void {
    // A phone that took a field over before its log arrived has made do with the records.
    if (entry.kind === 'start') {
      this.madeDo = this.said.some(
        said => said.kind === 'start' && said.sessionId === entry.sessionId,
      );
    }
    if (
      this.madeDo &&
      (entry.kind === 'start' || (entry.kind === 'weight' && !entry.typed))
    ) {
      return;
    }
    this.revision++;
    this.said.push(entry);
    if (['apply', 'pause', 'finish', 'close'].includes(entry.kind)) {
      // Work goes on through a pause that the operator did not ask for.
      this.applying =
        entry.kind === 'apply' ||
        (this.applying && entry.kind === 'pause' && !!entry.cause);
    } else if (entry.kind === 'weight') {
      const {at, tank, netKg, typed} = entry;
      const kg = [0, 1].map(index => (index === tank ? netKg : null));
      const before = {...STEP, silent: true};
      this.pieces.push({
        kind: 'stop',
        given: typed ? 'typed' : 'known',
        stills: [
          {kind: 'rest', at, seconds: 0, kg, grainKg: 0, scale: null, before},
        ],
      });
      this.interrupt(before);
    }
  }

  /** The receiver's wander can pass for a few metres of driving. */
  private forgetWander(rest: Rest): void {
    const [stop, stretch] = this.pieces.slice(-2);
    if (
      stretch?.kind === 'stretch' &&
      stop.kind === 'stop' &&
      !stretch.before &&
      !this.waiting &&
      sumOf(this.legs.slice(stretch.from), leg => leg.metres ?? Infinity) <
        WANDER_M
    ) {
      this.pieces.pop();
      stretch.run.to = stretch.from;
      this.moved = false;
      stop.stills = stop.stills.filter(
        (still, index) => !index || still.at < rest.at,
      );
    }
  }

  private addRest(rest: Rest): void {
    this.forgetWander(rest);
    const last = lastOf(this.pieces);
    const stills = last?.kind === 'stop' && !last.given ? last.stills : [];
    const latest = lastOf(stills);
    const silentMs = rest.at - this.weighedAt;
    this.weighedAt = endOf(rest);
    if (latest?.at === rest.at) {
      stills[stills.length - 1] = {...latest, ...rest};
      return;
    }
    this.revision++;
    const still = {...rest, scale: this.scale, before: this.takeBreak()};
    const {moved} = this;
    this.moved = false;
    if (latest && !moved && (!still.before || silentMs < BRIEF_MS)) {
      const changed = rest.kg.some(
        (kg, tank) => Math.abs(kg - latest.kg[tank]!) > CHANGED_KG,
      );
      this.joined &&= !changed;
      stills.push(still);
      return;
    }
    while (
      last?.kind === 'stretch' &&
      last.to > last.from &&
      endOf(this.legs.get(last.to - 1)) > rest.at + 500
    ) {
      last.run.to = --last.to;
    }
    if (
      last?.kind === 'stretch' &&
      last.before === STEP &&
      last.to - last.from <= FEW_LEGS
    ) {
      last.run.to = last.to = last.from;
    }
    this.pieces.push({kind: 'stop', stills: [still], given: null});
  }

  private addLeg(leg: Leg): void {
    const {legs, pieces} = this;
    const {kg, metres} = leg;
    const index = legs.push(leg);
    this.blindLegs.push(this.blindLegs[index] + Number(metres === null));
    this.moved = true;
    this.work.add(leg, {joined: this.joined, applying: this.applying});
    this.joined = kg !== null;
    if (!kg) {
      return;
    }
    this.weighedAt = endOf(leg);
    this.forgetHitch(leg, index);
    const last = lastOf(pieces);
    if (last?.kind === 'stretch' && last.to === index && !this.waiting) {
      last.run.to = ++last.to;
      if (index - 2 >= last.from) {
        legs
          .get(index - 2)
          .kg!.forEach((beforeKg, tank) =>
            this.steps[tank].learn(beforeKg, kg[tank]),
          );
      }
      this.lookForStep(SIDE_LEGS);
      return;
    }
    this.revision++;
    const stills = last?.kind === 'stop' ? last.stills : [];
    while (stills.length > 1 && lastOf(stills)!.at >= leg.at) {
      stills.pop();
    }
    const {scale} = this;
    const before = this.takeBreak();
    const earlier = pieces[pieces.length - 2] as Piece | undefined;
    const runsOn =
      !before &&
      last?.kind === 'stop' &&
      earlier?.kind === 'stretch' &&
      legs.slice(earlier.to - 1, index).every(each => each.kg) &&
      earlier.to > earlier.from &&
      this.isQuiet(last, legs.get(earlier.to - 1), leg);
    const run = runsOn ? earlier.run : {from: index, to: index};
    run.to = index + 1;
    pieces.push({kind: 'stretch', from: index, to: run.to, run, scale, before});
  }

  /** Location can seem to stand for a moment in a tight turn. Such a stop is too short to have been one. */
  private forgetHitch(leg: Leg, index: number): void {
    const [stretch, stop] = this.pieces.slice(-2);
    if (
      stop?.kind === 'stop' &&
      stretch.kind === 'stretch' &&
      !this.waiting &&
      stop.stills.every(still => !still.before) &&
      leg.at - stop.stills[0].at < MIN_STOP_MS &&
      this.legs.slice(stretch.to, index).every(each => each.kg)
    ) {
      this.pieces.pop();
      stretch.to = index;
    }
  }

  /** Whether the weights on the two sides of the stop just ended lie on one line. */
  private isQuiet({stills}: Stop, before: Leg, after: Leg): boolean {
    const [first] = stills;
    return first.kg.every(
      (kg, tank) =>
        kg !== null &&
        stills.every(
          still =>
            !still.before &&
            Math.abs(still.kg[tank]! - kg) <= 2 * still.grainKg + 2,
        ) &&
        [before, after].every(
          leg =>
            Math.abs(leg.kg![tank] - kg) <
            SAME_LOAD.kg + SAME_LOAD.share * Math.abs(kg),
        ),
    );
  }

  /** The last legs of a stretch have none after them, so they are judged on what there is. */
  private lookAtEnd(): void {
    for (let after = SIDE_LEGS - 1; after > 0; after--) {
      this.lookForStep(after);
    }
  }

  /** Ends the open stretch at the leg with so many `after` it, if a tank's weight leaves its course there, and begins another. */
  private lookForStep(after: number): void {
    const stretch = lastOf(this.pieces);
    if (stretch?.kind !== 'stretch' || stretch.to - stretch.from < after + 2) {
      return;
    }
    const {from, to, scale, run} = stretch;
    const middle = to - 1 - after;
    const first = Math.max(from, middle - SIDE_LEGS);
    const latest = this.legs.slice(first, to);
    const stepped = latest[0].kg!.some((_, tank) =>
      this.steps[tank].stepped(
        latest.map(leg => leg.kg![tank]),
        middle - first,
      ),
    );
    if (stepped) {
      this.revision++;
      const few = middle - from <= FEW_LEGS;
      stretch.to = run.to = few ? from : middle;
      const next = {from: middle + 2, to};
      this.pieces.push({
        kind: 'stretch',
        ...next,
        run: next,
        scale,
        before: (few && stretch.before) || STEP,
      });
    }
  }
}
