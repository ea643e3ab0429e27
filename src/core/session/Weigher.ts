import {Odometer} from '../coverage/Odometer';
import {Edges} from '../log/Edges';
import type {Calibration, LogMs, Words} from '../log/entries';
import {MachineLog, type Anchor, type Owner} from '../log/MachineLog';
import type {Page} from '../log/pages';
import {reckon, type Books, type Subject} from '../log/reckon';
import {Segment} from '../log/Segment';
import {Taps, type Course} from '../log/Taps';
import type {Timeline} from '../log/Timeline';
import type {MonotonicMs} from '../ports/common';
import type {EpochMs, Equipment} from '../records/types';
import type {Reading} from '../weighing/readings';
import type {SessionRecords} from './records';

/** Hindsight about the end of a session needs this much of the log before it. */
export const LOOK_BACK_MS = 35 * 60_000;
/** No field stays open and untouched for this long, so the phone's date is wrong. */
const MAX_BREAK_MS = 60 * 86_400_000;
/** With nothing new but more of the same, the books wait: the longer it has gone on, the longer. */
const RECKON = {
  leastMs: 5000,
  idleMs: 15_000,
  workingMs: 60_000,
  ageShare: 0.2,
};

/** What is stored of a machine. */
export interface Memory {
  equipment: Pick<Equipment, 'type' | 'tankCount' | 'widthM'>;
  pages: Page[];
  previous: SessionRecords | null;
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
  /** The session that this phone records. */
  open: {sessionId: string; tankCount: number} | null = null;
  private clockMs: number;
  private saidAt = -Infinity;
  private calibration = '';
  private readFor = '';
  private edges: {of: Timeline; edges: Edges} | null = null;
  private reckoned: {
    books: Books;
    timeline: Timeline;
    revision: number;
    sinceMs: MonotonicMs;
    dueMs: MonotonicMs;
  } | null = null;
  private read: {
    taps: Taps;
    course: Course;
    count: number;
    open: Weigher['open'];
  } | null = null;

  /** `openSince` is when the field began that this phone had open, if it had one. */
  constructor(
    owner: Owner,
    memory: Memory & {lastSeq: number; openSince: EpochMs | null},
    now: {wallMs: EpochMs; monotonicMs: MonotonicMs},
  ) {
    this.nowMs = now.monotonicMs;
    this.log = new MachineLog(owner, memory.lastSeq);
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

  get scaleLive(): boolean {
    return this.segment.hears(this.nowMs);
  }

  /** The machine's clock, which the books go by. */
  get now(): LogMs {
    return this.log.timeOf(Math.max(this.dateAt(this.nowMs), this.saidAt));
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

  /** Takes up what is stored, which another phone or a correction may have changed. With no pages, the log stays as it is. */
  recall({
    equipment,
    pages,
    previous,
  }: Omit<Memory, 'pages'> & Partial<Memory>): void {
    this.equipment = equipment;
    this.previous = previous;
    this.reckoned = null;
    if (pages) {
      this.log.read(pages, anchorOf(previous), equipment.widthM);
      this.readFor = this.bearingOf({equipment, previous});
    }
  }

  /** Whether the log would read otherwise with these, so that its pages are needed. */
  needsPages(memory: Omit<Memory, 'pages'>): boolean {
    return this.bearingOf(memory) !== this.readFor;
  }

  /** This phone has saved the machine's last session. */
  passed(previous: SessionRecords): void {
    this.log.pass(anchorOf(previous)!);
    this.recall({equipment: this.equipment, previous});
  }

  calibrate(calibration: Calibration): void {
    const text = JSON.stringify(calibration);
    if (text !== this.calibration) {
      this.calibration = text;
      this.segment.close(this.nowMs);
      this.log.append({
        kind: 'scale',
        at: this.dateAt(this.nowMs),
        ...calibration,
      });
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

  /** The taps alone, which cost next to nothing to read. */
  get tapped(): Pick<Books, 'taps' | 'course'> {
    const {said} = this.log.timeline;
    if (
      this.read?.taps.said !== said ||
      this.read.count !== said.length ||
      this.read.open !== this.open
    ) {
      const taps = new Taps(said);
      this.read = {
        taps,
        course: this.courseIn(taps),
        count: said.length,
        open: this.open,
      };
    }
    return this.read;
  }

  /** The books as they stand. For a tap, `fresh` takes in the last seconds too. */
  books(fresh = false): Books {
    const {timeline} = this.log;
    const {reckoned, nowMs} = this;
    const same =
      reckoned?.timeline === timeline &&
      reckoned.revision === timeline.revision;
    if (fresh) {
      this.segment.close(this.nowMs);
    } else if (same && nowMs < reckoned.dueMs) {
      return reckoned.books;
    }
    const books = this.reckon(taps => this.courseIn(taps));
    const sinceMs = same ? reckoned.sinceMs : nowMs;
    // While a measured area grows, the amounts can be carried forward by it.
    const carried =
      books.taps.applyingIn([Infinity, Infinity]) && timeline.work.totalM > 0;
    const waitMs = Math.min(
      carried ? RECKON.workingMs : RECKON.idleMs,
      RECKON.ageShare * (nowMs - sinceMs),
    );
    const dueMs = nowMs + Math.max(RECKON.leastMs, waitMs);
    this.reckoned = {
      books,
      timeline,
      revision: timeline.revision,
      sinceMs,
      dueMs,
    };
    return books;
  }

  /** The books of the open session, had it ended at that moment. */
  booksUntil(closeAt: LogMs): Books {
    return this.reckon(taps => ({...this.courseIn(taps), ends: [], closeAt}));
  }

  private bearingOf({equipment, previous}: Omit<Memory, 'pages'>): string {
    return JSON.stringify([
      equipment.widthM,
      this.log.anchored ? anchorOf(previous) : previous?.session.id,
    ]);
  }

  /** A Save that was never stored, or was another phone's, has not closed a session that is open here. */
  private courseIn(taps: Taps): Course {
    const course = this.open && taps.courseOf(this.open.sessionId);
    return course
      ? {...course, closeAt: course.overtaken ? course.closeAt : Infinity}
      : startingAt(this.now);
  }

  private reckon(courseIn: Subject['courseIn']): Books {
    const {previous, equipment, log} = this;
    const {timeline} = log;
    if (this.edges?.of !== timeline) {
      this.edges = {of: timeline, edges: new Edges(timeline)};
    }
    return reckon(timeline, this.edges.edges, {
      courseIn,
      tankCount: this.open?.tankCount ?? equipment.tankCount,
      delivery: equipment.type === 'tender',
      previous: previous && {
        ...anchorOf(previous)!,
        fixed:
          !log.anchored &&
          (previous.session.state !== 'finished' ||
            previous.session.measured !== null),
      },
    });
  }
}
