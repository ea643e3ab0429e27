import {Odometer} from '../coverage/Odometer';
import {lastOf} from '../log/arithmetic';
import {Edges} from '../log/Edges';
import type {Calibration, LogMs, PauseCause, Words} from '../log/entries';
import {MachineLog, type Anchor, type Owner} from '../log/MachineLog';
import type {Page} from '../log/pages';
import {reckon, type Books} from '../log/reckon';
import {Segment} from '../log/Segment';
import {Taps, type Course, type Spell} from '../log/Taps';
import type {MonotonicMs} from '../ports/common';
import type {EpochMs, Equipment, OpenState} from '../records/types';
import type {Reading} from '../weighing/readings';
import {cache} from './cache';
import type {SessionRecords} from './records';

/** Hindsight about the end of a session needs this much of the log before it. */
export const LOOK_BACK_MS = 35 * 60_000;
/** No field stays open and untouched for this long, so the phone's date is wrong. */
const MAX_BREAK_MS = 60 * 86_400_000;
/** With nothing new but more of the same, the books wait: the longer it has gone on, the longer. */
const WAIT = {leastMs: 5000, idleMs: 15_000, workingMs: 60_000, ageShare: 0.2};

/** What is stored of a machine. */
export interface Memory {
  equipment: Pick<Equipment, 'type' | 'tankCount' | 'widthM'>;
  previous: SessionRecords | null;
  /** Left out, the log stays as it is. */
  pages?: Page[];
}

/** What the taps alone say of a session. */
export interface Standing extends Pick<Books, 'taps' | 'course'> {
  state: OpenState;
  /** Why it paused by itself; null once the operator has applied again. */
  pausedBy: PauseCause | null;
  /** Finish field has been tapped, and the summary is open. */
  finishing: boolean;
  spells: Spell[];
}

export function standingOf(taps: Taps, course: Course): Standing {
  const {startAt, closeAt, finishAt, overtaken, start} = course;
  const spells = taps.spells.filter(
    spell => spell.toAt > startAt && spell.fromAt < closeAt,
  );
  const last = lastOf(spells);
  const resting = last || start.carried?.applyingS ? 'paused' : 'loading';
  return {
    taps,
    course,
    state: last?.toAt === Infinity && !overtaken ? 'applying' : resting,
    pausedBy: last?.endedBy ?? null,
    finishing: finishAt < Infinity || overtaken,
    spells,
  };
}

export const anchorOf = (previous: SessionRecords | null): Anchor | null =>
  previous && {
    sessionId: previous.session.id,
    at: previous.session.finishedAt ?? previous.session.startedAt,
    endsKg: previous.tanks.map(tank => tank.endKg),
  };

/** With no field open, the log is accounted for as if one began now. */
export const startingAt = (at: LogMs): Course => ({
  start: {kind: 'start', at, sessionId: '', carryOver: false},
  startAt: at,
  finishAt: Infinity,
  ends: [],
  closeAt: Infinity,
  overtaken: false,
});

/** Keeps one machine's log on this phone, with or without an open field, and says what it comes to. */
export class Weigher {
  readonly log: MachineLog;
  readonly segment: Segment;
  readonly odometer = new Odometer();
  nowMs: MonotonicMs;
  equipment!: Memory['equipment'];
  previous: SessionRecords | null = null;
  /** The session that the books are of, as it was opened. */
  open: SessionRecords | null = null;
  private clockMs: number;
  private saidAt = -Infinity;
  private calibration = '';
  private readonly edges = cache<Edges>();
  private readonly stood = cache<Standing>();
  private readonly reckoned = cache<{
    sinceMs: MonotonicMs;
    dueMs: MonotonicMs;
    books?: Books;
  }>();

  /** `openSince` is when the field began that this phone had open, if it had one. */
  constructor(
    owner: Owner,
    memory: Memory & {lastSeq?: number; openSince?: EpochMs | null},
    now: {wallMs: EpochMs; monotonicMs: MonotonicMs},
  ) {
    this.nowMs = now.monotonicMs;
    this.log = new MachineLog(owner, memory.lastSeq ?? 0);
    this.recall(memory);
    const lastAt = memory.openSince && (this.log.ownLastAt ?? memory.openSince);
    const breakMs = now.wallMs - (lastAt ?? now.wallMs);
    const misdated = breakMs < 0 || breakMs > MAX_BREAK_MS;
    this.clockMs = (misdated ? lastAt! + 2000 : now.wallMs) - now.monotonicMs;
    this.segment = new Segment(
      this.odometer,
      atMs => this.dateAt(atMs),
      entry => this.log.append(entry),
    );
  }

  /** One that only reads a saved session's log. */
  static of(saved: SessionRecords, memory: Memory): Weigher {
    const nobody = {equipmentId: '', deviceId: '', newId: () => ''};
    const weigher = new Weigher(nobody, memory, {wallMs: 0, monotonicMs: 0});
    weigher.open = saved;
    return weigher;
  }

  get scaleLive(): boolean {
    return this.segment.hears(this.nowMs);
  }

  /** The machine's clock, which the books go by. */
  get now(): LogMs {
    return this.log.timeOf(Math.max(this.dateAt(this.nowMs), this.saidAt));
  }

  /** It costs next to nothing to read, as the books do not. */
  get standing(): Standing {
    const {said} = this.log.timeline;
    return this.stood([said, said.length, this.open], () => {
      const taps = new Taps(said);
      return standingOf(taps, this.courseIn(taps));
    });
  }

  /** It runs on the monotonic clock, so a change of the phone's date moves nothing. */
  dateAt(atMs: MonotonicMs): EpochMs {
    return Math.round(this.clockMs + atMs);
  }

  /** Takes up the phone's date. Only between fields. */
  setDate(wallMs: EpochMs): void {
    if (Math.abs(wallMs - this.dateAt(this.nowMs)) > 60_000) {
      this.segment.close(this.nowMs);
      this.log.turnPage();
      this.clockMs = wallMs - this.nowMs;
      this.saidAt = -Infinity;
    }
  }

  /** Takes up what is stored, which another phone or a correction may have changed. */
  recall({equipment, previous, pages}: Memory): void {
    this.equipment = equipment;
    this.previous = previous;
    if (pages) {
      this.log.read(pages, anchorOf(previous), equipment.widthM);
    }
  }

  /** This phone has saved its open session. */
  passed(closed: SessionRecords): void {
    this.log.pass(anchorOf(closed)!);
    [this.previous, this.open] = [closed, null];
  }

  calibrate(calibration: Calibration): void {
    const text = JSON.stringify(calibration);
    if (text !== this.calibration) {
      this.calibration = text;
      this.segment.close(this.nowMs);
      const at = this.dateAt(this.nowMs);
      this.log.append({kind: 'scale', at, ...calibration});
    }
  }

  addReading(reading: Reading): void {
    this.nowMs = Math.max(this.nowMs, reading.atMs);
    this.segment.add(reading);
  }

  /** Two taps in one millisecond still keep their order. */
  say(
    words: Words,
    at = Math.max(this.dateAt(this.nowMs), this.saidAt + 0.01),
  ): void {
    this.saidAt = at;
    this.segment.close(this.nowMs);
    this.log.append({...words, at});
  }

  /** The books as they stand. For a tap, `fresh` takes in the last seconds too. */
  books(fresh = false): Books {
    const {nowMs, previous, equipment, open} = this;
    const {timeline} = this.log;
    if (fresh) {
      this.segment.close(nowMs);
    }
    const kept = this.reckoned(
      [timeline, timeline.revision, previous, equipment, open],
      () => ({sinceMs: nowMs, dueMs: nowMs}),
    );
    if (!kept.books || fresh || nowMs >= kept.dueMs) {
      kept.books = this.reckon();
      // While a measured area grows, the amounts can be carried forward by it.
      const carried =
        this.standing.state === 'applying' && timeline.work.totalM > 0;
      const waitMs = Math.min(
        carried ? WAIT.workingMs : WAIT.idleMs,
        WAIT.ageShare * (nowMs - kept.sinceMs),
      );
      kept.dueMs = nowMs + Math.max(WAIT.leastMs, waitMs);
    }
    return kept.books;
  }

  /** The books of the open session, with any of its `cuts` moved. */
  reckon(cuts?: Partial<Course>): Books {
    const {previous, equipment, log, open} = this;
    const {timeline} = log;
    const edges = this.edges([timeline], () => new Edges(timeline));
    return reckon(timeline, edges, {
      courseIn: taps => ({...this.courseIn(taps), ...cuts}),
      tankCount: open?.tanks.length ?? equipment.tankCount,
      delivery: open?.session.delivery ?? equipment.type === 'tender',
      previous: previous && {
        ...anchorOf(previous)!,
        fixed:
          !log.anchored &&
          (previous.session.state !== 'finished' ||
            previous.session.measured !== null),
      },
    });
  }

  /** A Save that was never stored, or was another phone's, has not closed a session that is open here. */
  private courseIn(taps: Taps): Course {
    const course = this.open && taps.courseOf(this.open.session.id);
    return course
      ? {...course, closeAt: course.overtaken ? course.closeAt : Infinity}
      : startingAt(this.now);
  }
}
