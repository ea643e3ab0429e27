import {groupBy} from '../collections';
import type {PauseCause} from '../log/entries';
import type {Books} from '../log/reckon';
import type {MonotonicMs} from '../ports/common';
import type {Reading} from '../weighing/readings';
import {cache} from './cache';
import {MoveWatcher} from './MoveWatcher';
import {plannedColumns, storedPlan, type Plan} from './plan';
import {ProductMeter} from './ProductMeter';
import {newRecords, type NewSession, type SessionRecords} from './records';
import {recordsOf, type Closing} from './recordsOf';
import type {Standing, Weigher} from './Weigher';

export const SCALE_LOST_MS = 10_000;
/** A scale that never calls its weight stable has settled once that has held for this long. */
const UNFLAGGED_SETTLE_MS = 5000;

/** An open session: its taps, which go into the machine's log, and its records, which come out of it. Only `apply` enters applying. */
export class LiveSession {
  readonly meters: ProductMeter[];
  plan!: Plan;
  readonly moves = new MoveWatcher();
  private readonly shown = cache<SessionRecords>();
  private appliedAtMs: MonotonicMs = 0;

  /** `base` has what the log does not decide: the field, the products and a typed area. */
  constructor(
    readonly weigher: Weigher,
    public base: SessionRecords,
  ) {
    weigher.open = base;
    this.meters = [...groupBy(base.tanks, tank => tank.productId).values()].map(
      tanks => new ProductMeter(tanks.map(tank => tank.tankIndex)),
    );
    this.replan(storedPlan(base, weigher.equipment.widthM));
  }

  /** Picking the field and the equipment takes a session from draft to loading. */
  static begin(
    weigher: Weigher,
    opening: Omit<NewSession, 'startedAt' | 'delivery'>,
    carryOver: boolean,
  ): LiveSession {
    const {equipment, previous, nowMs} = weigher;
    const startedAt = weigher.dateAt(nowMs);
    const delivery = equipment.type === 'tender';
    weigher.say({kind: 'start', sessionId: opening.id, carryOver});
    const records = newRecords({...opening, startedAt, delivery}, previous);
    return new LiveSession(weigher, records);
  }

  /** Carries on a session that was not being recorded for a while, or not by this phone. It never comes back applying. */
  static resume(
    weigher: Weigher,
    records: SessionRecords,
    cause: Exclude<PauseCause, 'scaleLost'>,
  ): LiveSession {
    const live = new LiveSession(weigher, records);
    const now = weigher.dateAt(weigher.nowMs);
    // Once the machine has moved on, taps would be about a later session.
    if (live.standing.course.overtaken) {
      return live;
    }
    if (cause === 'appClosed') {
      const closedAt = Math.min(now, (weigher.log.ownLastAt ?? now) + 1000);
      weigher.say({kind: 'pause', cause}, closedAt);
    } else {
      weigher.say({kind: 'pause', cause}, now);
      live.reopen();
    }
    return live;
  }

  get books(): Books {
    return this.weigher.books();
  }

  get standing(): Standing {
    return this.weigher.standing;
  }

  get applying(): boolean {
    return this.standing.state === 'applying';
  }

  get records(): SessionRecords {
    const {books, base, plan} = this;
    return this.shown([books, base, plan], () => this.recordsFrom(books, null));
  }

  edit(changes: Partial<SessionRecords['session']>): void {
    this.base = {...this.base, session: {...this.base.session, ...changes}};
  }

  replan(plan: Plan): void {
    this.plan = plan;
    this.meters.forEach(meter => meter.replan(plan));
  }

  addReading(reading: Reading): void {
    this.pauseIfScaleLost(reading.atMs);
    this.weigher.addReading(reading);
    if (this.standing.finishing) {
      this.takeSettledEnds();
    }
  }

  /** Moves the books and the rates on. Call it each second. */
  advance(): void {
    if (this.applying) {
      this.meters.forEach(meter => meter.refresh(this.weigher));
    }
  }

  /** The caller vouches that no frame from before `atMs` is still on its way. A scale that was lost before Apply pauses nothing. */
  pauseIfScaleLost(atMs: MonotonicMs): void {
    const {weigher, appliedAtMs} = this;
    const lostAtMs = (weigher.segment.reading?.atMs ?? atMs) + SCALE_LOST_MS;
    if (atMs > lostAtMs && lostAtMs >= appliedAtMs && this.applying) {
      const at = weigher.dateAt(lostAtMs);
      weigher.say({kind: 'pause', cause: 'scaleLost'}, at);
    }
  }

  /** False while a tank has no start weight. */
  apply(): boolean {
    const {tanks, course} = this.weigher.books(true);
    const weighed = tanks.every(tank => tank.startKg !== null);
    if (weighed && !this.applying && !course.overtaken) {
      this.weigher.say({kind: 'apply'});
      this.appliedAtMs = this.weigher.nowMs;
    }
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
    const {finishing, course} = this.standing;
    if (finishing && !course.overtaken) {
      this.weigher.say({kind: 'reopen'});
    }
  }

  /** Returns this field as it stood when the work left it, and goes on from that moment as another session, `id`. */
  split(id: string, fieldId: string): SessionRecords {
    const {weigher, base} = this;
    const at = this.moves.find(this)?.at;
    if (at === undefined) {
      throw new Error('The work no longer seems to have left this field.');
    }
    const books = weigher.reckon({ends: [], closeAt: at});
    const closed = this.recordsFrom(books, 'finished');
    const {id: splits, deviceId, equipmentId, delivery} = base.session;
    const partOf = base.session.partOf ?? splits;
    closed.session = {...closed.session, typedAreaHa: null, partOf};
    const start = {sessionId: id, carryOver: true, splits};
    weigher.say({kind: 'start', ...start, span: [at, at]});
    weigher.passed(closed);
    const productIds = base.tanks.map(tank => tank.productId);
    const same = {deviceId, equipmentId, delivery, partOf, productIds};
    const startedAt = weigher.log.dateOf(at);
    this.base = newRecords({...same, id, fieldId, startedAt}, closed);
    weigher.open = this.base;
    return closed;
  }

  /** Says in the log that the session is saved. Tell the weigher that it has `passed` once these records are stored. */
  close(state: Closing): SessionRecords {
    const records = this.recordsFrom(this.weigher.books(true), state);
    const late = this.standing.course.overtaken || undefined;
    this.weigher.say({kind: 'close', sessionId: records.session.id, late});
    return records;
  }

  private takeSettledEnds(): void {
    const {weigher} = this;
    const {reading, standing} = weigher.segment;
    const {ends, overtaken} = this.standing.course;
    if (!reading || !standing || !weigher.scaleLive || overtaken) {
      return;
    }
    this.base.tanks.forEach((_, tank) => {
      const {level, stepKg} = reading.tanks[tank] ?? {};
      const held = level && reading.atMs - level.sinceMs > UNFLAGGED_SETTLE_MS;
      if (level && !ends[tank] && (level.stable || stepKg || held)) {
        weigher.say({kind: 'end', tank, source: 'settled'});
      }
    });
  }

  private recordsFrom(books: Books, closing: Closing | null): SessionRecords {
    const records = recordsOf(this.base, this.weigher, books, closing);
    const tanks = records.tanks.map((tank, index) => ({
      ...tank,
      ...plannedColumns(this.plan.tanks[index], books.tanks[index].usedKg),
    }));
    return {...records, tanks};
  }
}
