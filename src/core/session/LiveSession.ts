import type {PauseCause} from '../log/entries';
import type {Books} from '../log/reckon';
import type {MonotonicMs} from '../ports/common';
import type {Draft, LoadEvent} from '../records/types';
import type {Reading} from '../weighing/readings';
import {MoveWatcher} from './MoveWatcher';
import type {Plan} from './plan';
import type {SessionRecords} from './records';
import {recordsOf, standingOf, type Standing} from './recordsOf';
import {Sampler} from './Sampler';
import type {ProductMeters} from './ProductMeters';
import type {Weigher} from './Weigher';

export const SCALE_LOST_MS = 10_000;
/** A scale that never calls its weight stable has settled once that has held for this long. */
const UNFLAGGED_SETTLE_MS = 5000;
/** The rate meter can forget what lies no further back. */
const EXCLUDE_WITHIN_MS = 120_000;

/** An open session: its taps, which go into the machine's log, and its records, which come out of it. Only `apply` enters applying. */
export class LiveSession {
  readonly sampler = new Sampler();
  readonly moves = new MoveWatcher();
  /** Every load that has been in the records, so that one which hindsight takes away is deleted. */
  private readonly known = new Map<string, Draft<LoadEvent>>();
  private shown: {books: Books; records: SessionRecords} | null = null;
  private stood: {tapped: Weigher['tapped']; standing: Standing} | null = null;
  private applyingSinceMs: MonotonicMs = 0;
  /** Applying began with the scale in touch, or it has been since. */
  private expectsFrames = false;
  private excludedUntil = -Infinity;

  /** `base` has what the log does not decide: the field, the products and a typed area. */
  constructor(
    readonly weigher: Weigher,
    public base: SessionRecords,
    readonly meters: ProductMeters,
  ) {
    weigher.open = {sessionId: base.session.id, tankCount: base.tanks.length};
    base.loads.forEach(load => this.known.set(load.id, load));
  }

  get plan(): Plan {
    return this.meters.plan;
  }

  get books(): Books {
    return this.weigher.books();
  }

  get standing(): Standing {
    const {tapped} = this.weigher;
    if (this.stood?.tapped !== tapped) {
      this.stood = {tapped, standing: standingOf(tapped)};
    }
    return this.stood.standing;
  }

  get applying(): boolean {
    return this.standing.state === 'applying';
  }

  /** As the summary would show them, with the loads that are gone marked deleted. */
  get records(): SessionRecords {
    return this.current().records;
  }

  /** The session as it would be saved now. A discarded one keeps its weights too, so that it can be brought back. */
  closedRecords(
    state: 'finished' | 'discarded',
    books = this.weigher.books(true),
  ): SessionRecords {
    return this.recordsFrom(books, state);
  }

  edit(changes: Partial<SessionRecords['session']>): void {
    this.base = {...this.base, session: {...this.base.session, ...changes}};
    this.shown = null;
  }

  replan(plan: Plan): void {
    this.meters.replan(plan);
    this.shown = null;
  }

  addReading(reading: Reading): void {
    const {weigher, meters} = this;
    this.pauseIfScaleLost(reading.atMs);
    weigher.addReading(reading);
    this.expectsFrames = true;
    const {state, finishing} = this.standing;
    const {scale} = weigher.log.timeline;
    const at = weigher.dateAt(reading.atMs);
    this.base.tanks.forEach((_, index) => {
      const {
        points = [],
        medianGrossKg = null,
        noiseKg = 0,
      } = reading.tanks[index] ?? {};
      if (state === 'applying') {
        meters.addPoints(index, points);
      }
      if (medianGrossKg !== null && scale) {
        const netKg =
          medianGrossKg - scale.taresKg[index] * scale.factors[index];
        this.sampler.offer(
          this.base.session,
          index,
          {at, netKg, noiseKg},
          state === 'applying',
        );
      }
    });
    if (finishing) {
      this.takeSettledEnds();
    }
  }

  /** Moves the books and the rates on. Call it each second. */
  advance(): void {
    if (this.applying) {
      if (!this.weigher.segment.standing) {
        this.excludeJumps();
      }
      this.meters.refresh(this.weigher.nowMs);
    }
  }

  /** The caller vouches that no frame from before `atMs` is still on its way. */
  pauseIfScaleLost(atMs: MonotonicMs): void {
    const lostAtMs =
      (this.weigher.segment.reading?.atMs ?? Infinity) + SCALE_LOST_MS;
    if (this.expectsFrames && atMs > lostAtMs && this.applying) {
      this.interrupt('scaleLost', Math.max(lostAtMs, this.applyingSinceMs));
    }
  }

  /** A pause that the operator did not ask for. */
  interrupt(cause: PauseCause, atMs: MonotonicMs): void {
    this.weigher.say({kind: 'pause', cause}, this.weigher.dateAt(atMs));
    this.shown = null;
  }

  /** False while a tank has no start weight. */
  apply(): boolean {
    const {weigher} = this;
    const {nowMs, segment} = weigher;
    const {tanks, course} = weigher.books(true);
    if (
      this.applying ||
      course.overtaken ||
      tanks.some(tank => tank.startKg === null)
    ) {
      return this.applying;
    }
    weigher.say({kind: 'apply'});
    this.applyingSinceMs = nowMs;
    this.expectsFrames =
      nowMs - (segment.reading?.atMs ?? -Infinity) <= SCALE_LOST_MS;
    return this.applying;
  }

  pause(): void {
    if (this.applying) {
      this.weigher.say({kind: 'pause'});
    }
    this.weigher.books(true);
  }

  /** Opens the summary. Each tank's end weight is taken as soon as it has settled. */
  finish(): void {
    const {weigher} = this;
    if (this.standing.finishing) {
      return;
    }
    const {course, tanks} = weigher.books(true);
    weigher.say({kind: 'finish'});
    // A typed end weight is kept on going back, less whatever has gone out since.
    course.ends.forEach((end, tank) => {
      if (end?.netKg !== undefined && tanks[tank].fallenKg) {
        weigher.say({...end, netKg: end.netKg - tanks[tank].fallenKg});
      }
    });
    this.takeSettledEnds();
  }

  /** Goes back from the summary to the session. */
  reopen(): void {
    if (this.standing.finishing && !this.weigher.tapped.course.overtaken) {
      this.weigher.say({kind: 'reopen'});
    }
  }

  private takeSettledEnds(): void {
    const {weigher} = this;
    const {reading, standing} = weigher.segment;
    const {ends, overtaken} = weigher.tapped.course;
    if (!reading || !standing || !weigher.scaleLive || overtaken) {
      return;
    }
    this.base.tanks.forEach((_, tank) => {
      const {level, stepKg} = reading.tanks[tank] ?? {};
      if (
        level &&
        !ends[tank] &&
        (level.stable ||
          stepKg ||
          reading.atMs - level.sinceMs > UNFLAGGED_SETTLE_MS)
      ) {
        weigher.say({kind: 'end', tank, source: 'settled'});
      }
    });
  }

  /** Keeps a fill on the go, a rider or a moved zero out of the live rate. */
  private excludeJumps(): void {
    const {now, nowMs} = this.weigher;
    const sinceAt = Math.max(this.excludedUntil, now - EXCLUDE_WITHIN_MS);
    this.books.pasts.forEach(({changes}, tank) => {
      for (
        let index = changes.length - 1;
        changes[index]?.toAt > sinceAt;
        index--
      ) {
        const {place, restarted, fromAt, toAt, kg, doubtKg} = changes[index];
        if (restarted || (place === 'jump' && Math.abs(kg) > doubtKg)) {
          this.meters.exclude(
            tank,
            nowMs - (now - fromAt),
            nowMs - (now - toAt),
          );
          this.excludedUntil = Math.max(this.excludedUntil, toAt);
        }
      }
    });
  }

  private current(): NonNullable<LiveSession['shown']> {
    const books = this.weigher.books();
    if (this.shown?.books !== books) {
      const records = this.recordsFrom(books, null);
      this.shown = {books, records};
      const {lat, lon} = records.session;
      this.base.session = {...this.base.session, lat, lon};
    }
    return this.shown;
  }

  private recordsFrom(
    books: Books,
    closing: 'finished' | 'discarded' | null,
  ): SessionRecords {
    const {weigher, plan, known} = this;
    const dateOf = (at: number): number => weigher.log.dateOf(at);
    const records = recordsOf(
      this.base,
      books,
      {plan, now: weigher.now, dateOf},
      closing,
    );
    const gone = [...known.values()].filter(
      ({id}) => !records.loads.some(load => load.id === id),
    );
    if (!closing) {
      records.loads.forEach(load => known.set(load.id, load));
    }
    return {
      ...records,
      loads: [
        ...records.loads,
        ...gone.map(load => ({...load, deleted: true})),
      ],
    };
  }
}
