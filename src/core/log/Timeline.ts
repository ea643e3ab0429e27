import {WorkFinder} from '../coverage/WorkFinder';
import {lastOf, median, sum} from './arithmetic';
import {
  endOf,
  type Calibration,
  type Entry,
  type Leg,
  type LogMs,
  type Rest,
  type Said,
} from './entries';

/** What lies between two weights that cannot simply be joined. */
export interface Break {
  /** The scale was not heard. Otherwise the weight stepped under way, or was read with another calibration. */
  silent: boolean;
  restarted: boolean;
  zeroed: boolean;
}

/** A rest, with what it was read with and what came before it. */
export interface Still extends Omit<Rest, 'kg'> {
  /** Null for a tank whose weight was not typed with the other's. */
  kg: (number | null)[];
  scale: Calibration | null;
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
  scale: Calibration | null;
  before: Break | null;
}

export type Piece = Stop | Stretch;

/** A step under way is judged on this many legs to each side. */
const SIDE_LEGS = 4;
const NOISE_LEGS = 30;
const MIN_STEP_KG = 30;
/** A scale that is back within this has not been moved meanwhile, even if location cannot say so. */
const BRIEF_MS = 30_000;
const BOOT_SLACK_MS = 1000;
const STEP: Break = {silent: false, restarted: false, zeroed: false};

/** A machine's log as stops and stretches, with what was said beside them. */
export class Timeline {
  readonly pieces: Piece[] = [];
  readonly legs: Leg[] = [];
  readonly said: Said[] = [];
  readonly work: WorkFinder;
  /** Counts what has been added, so that a reader can tell when to look again. */
  revision = 0;
  scale: Calibration | null = null;
  /** When the scale was last heard. */
  weighedAt: LogMs = -Infinity;
  private waiting: Break | null = null;
  private applying = false;
  private joined = false;
  private madeDo = false;

  constructor(readonly widthM: number | null) {
    this.work = new WorkFinder(widthM);
  }

  add(entry: Entry): void {
    if (entry.kind === 'rest') {
      this.addRest(entry);
    } else if (entry.kind === 'leg') {
      this.addLeg(entry);
    } else if (entry.kind === 'heard') {
      const {zeroed, upSince} = entry;
      const rebooted = (upSince ?? 0) > this.weighedAt + BOOT_SLACK_MS;
      const restarted = entry.restarted || rebooted;
      this.interrupt({silent: true, restarted, zeroed});
    } else if (entry.kind === 'scale') {
      const {scaleId, taresKg, factors} = entry;
      const scale = {scaleId, taresKg, factors};
      if (JSON.stringify(scale) !== JSON.stringify(this.scale)) {
        const swapped = scaleId !== (this.scale?.scaleId ?? scaleId);
        this.scale = scale;
        this.interrupt({silent: swapped, restarted: swapped, zeroed: false});
      }
    } else {
      this.addSaid(entry);
    }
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

  private addRest(rest: Rest): void {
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
    const moved = latest && (lastOf(this.legs)?.at ?? 0) >= latest.at;
    if (latest && !moved && (!still.before || silentMs < BRIEF_MS)) {
      const changed = rest.kg.some(
        (kg, tank) => Math.abs(kg - latest.kg[tank]!) > MIN_STEP_KG / 3,
      );
      this.joined &&= !changed;
      stills.push(still);
      return;
    }
    while (
      last?.kind === 'stretch' &&
      last.to > last.from &&
      endOf(this.legs[last.to - 1]) > rest.at + 500
    ) {
      last.to--;
    }
    this.pieces.push({kind: 'stop', stills: [still], given: null});
  }

  private addLeg(leg: Leg): void {
    const {legs, pieces} = this;
    const {seconds, kg, errorKg, metres, turnedDeg, lat, lon} = leg;
    const index = legs.push(leg) - 1;
    this.work.add({
      atS: endOf(leg) / 1000,
      seconds,
      travel: metres === null ? null : {metres, turnedDeg, lat, lon},
      grossKg: kg && sum(kg, each => each),
      errorKg,
      joined: this.joined,
      applying: this.applying,
    });
    this.joined = kg !== null;
    if (!kg) {
      return;
    }
    this.weighedAt = endOf(leg);
    const last = lastOf(pieces);
    if (last?.kind === 'stretch' && last.to === index && !this.waiting) {
      last.to++;
      this.lookForStep(last);
      return;
    }
    this.revision++;
    const stills = last?.kind === 'stop' ? last.stills : [];
    while (stills.length > 1 && lastOf(stills)!.at >= leg.at) {
      stills.pop();
    }
    const {scale} = this;
    const before = this.takeBreak();
    pieces.push({kind: 'stretch', from: index, to: index + 1, scale, before});
  }

  /** Ends a stretch where a tank's weight leaves its course, and begins another after it. */
  private lookForStep(stretch: Stretch): void {
    const {legs} = this;
    const {from, to, scale} = stretch;
    const middle = to - 1 - SIDE_LEGS;
    if (middle - from < 2) {
      return;
    }
    const stepped = legs[middle].kg!.some((_, tank) => {
      const kgAt = (index: number): number => legs[index].kg![tank];
      const acrossKg = kgAt(middle + 1) - kgAt(middle - 1);
      if (Math.abs(acrossKg) < MIN_STEP_KG / 2) {
        return false;
      }
      const series = (first: number, end: number): number[] =>
        legs.slice(Math.max(from, first), end).map(leg => leg.kg![tank]);
      const recent = series(to - NOISE_LEGS, to);
      const steps = recent.slice(1).map((kg, index) => kg - recent[index]);
      const trendKg = Math.min(0, median(steps));
      const scatterKg = 1.5 * median(steps.map(kg => Math.abs(kg - trendKg)));
      const stepKg =
        median(series(middle + 1, to)) -
        median(series(middle - SIDE_LEGS, middle)) -
        trendKg * (SIDE_LEGS + 1);
      return (
        Math.abs(stepKg) > MIN_STEP_KG + 3 * scatterKg - 3 * trendKg &&
        (acrossKg - 2 * trendKg) / stepKg > (stepKg > 0 ? 0.3 : 0.7)
      );
    });
    if (stepped) {
      this.revision++;
      stretch.to = middle;
      const next = {from: middle + 2, to, scale, before: STEP};
      this.pieces.push({kind: 'stretch', ...next});
    }
  }
}
