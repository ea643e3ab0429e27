import {pagesOf} from '../../src/core/log/pages';
import type {MonotonicMs} from '../../src/core/ports/common';
import type {Draft, LogPage} from '../../src/core/records/types';
import {
  acceptEstimate,
  declineOffer,
  recordLoad,
} from '../../src/core/session/entries';
import {LiveSession} from '../../src/core/session/LiveSession';
import type {SessionRecords} from '../../src/core/session/records';
import {Reviser} from '../../src/core/session/revision';
import {offersOf} from '../../src/core/session/view';
import {
  LOOK_BACK_MS,
  type Weigher,
  type Memory,
} from '../../src/core/session/Weigher';
import {PacedWeigher} from './PacedWeigher';
import type {TraceSetup, TraceTap} from './readTrace';
import {checkCount} from './TraceLimits';

/** The phone in a replay, and somebody who takes every answer that it has chosen for them. */
export class Operator {
  weigher!: Weigher;
  live: LiveSession | null = null;
  readonly saved: SessionRecords[] = [];
  private reviser = new Reviser();
  /** All that outlives a relaunch, besides the records. */
  private readonly stored = new Map<string, Draft<LogPage>>();
  private fieldHa = 0;
  private ids = 0;

  constructor(
    private readonly setup: TraceSetup,
    nowMs: MonotonicMs,
  ) {
    this.launch(nowMs, null);
  }

  get listener(): LiveSession | Weigher {
    return this.live ?? this.weigher;
  }

  tap({button, fieldHa}: TraceTap): void {
    const {live, weigher} = this;
    if (button === 'relaunch') {
      this.store();
      this.launch(weigher.nowMs, live?.records ?? null);
    } else if (button === 'start') {
      if (live) {
        throw new Error('"start" comes before the last field\'s "finish"');
      }
      this.revise();
      const productIds = this.setup.tanks.map(tank => tank.product);
      const names = {
        id: this.newId(),
        deviceId: 'replay',
        equipmentId: 'replay',
        fieldId: 'replay',
      };
      this.take(
        LiveSession.begin(
          weigher,
          {...names, productIds},
          this.saved.length > 0,
        ),
        fieldHa ?? 0,
      );
    } else if (!live) {
      throw new Error(`"${button}" comes before "start"`);
    } else if (button === 'pause') {
      live.pause();
    } else if (button === 'finish') {
      this.finish(live);
    } else if (!live.applying) {
      this.answerOffers(live);
      if (!live.apply()) {
        throw new Error('"apply" comes before the scale has given a weight');
      }
    }
  }

  reviseIfDue(): void {
    if (this.reviser.isDue(this.weigher)) {
      this.revise();
    }
  }

  revise(): void {
    const records = this.reviser.revise(this.weigher)?.records;
    if (records) {
      this.saved[this.saved.length - 1] = records;
    }
  }

  private readonly newId = (): string => `${++this.ids}`;

  private store(): void {
    const {records, done} = this.weigher.log.toWrite();
    records.forEach(page => this.stored.set(page.id, page));
    done();
  }

  private recall(): Memory {
    const {widthM, tanks} = this.setup;
    const previous = this.saved[this.saved.length - 1] ?? null;
    const sinceAt = (previous?.session.finishedAt ?? -Infinity) - LOOK_BACK_MS;
    // Nothing reads these again.
    this.stored.forEach(
      page => page.toAt < sinceAt && this.stored.delete(page.id),
    );
    return {
      equipment: {type: 'planter', tankCount: tanks.length, widthM},
      pages: pagesOf([...this.stored.values()]),
      previous,
    };
  }

  private launch(nowMs: MonotonicMs, open: SessionRecords | null): void {
    const {tanks} = this.setup;
    this.weigher = new PacedWeigher(
      {equipmentId: 'replay', deviceId: 'replay', newId: this.newId},
      {
        ...this.recall(),
        lastSeq: this.ids,
        openSince: open?.session.startedAt ?? null,
      },
      {wallMs: nowMs, monotonicMs: nowMs},
    );
    this.weigher.calibrate({
      scaleId: 'replay',
      taresKg: tanks.map(tank => tank.tareKg),
      factors: tanks.map(tank => tank.factor),
    });
    this.reviser = new Reviser();
    if (open) {
      this.take(
        LiveSession.resume(this.weigher, open, 'appClosed'),
        this.fieldHa,
      );
    }
  }

  private take(live: LiveSession, fieldHa: number): void {
    const {widthM, halves, tanks} = this.setup;
    const rowShare = halves && tanks.length === 2 ? 0.5 : 1;
    this.live = live;
    this.fieldHa = fieldHa;
    live.replan({
      widthM,
      fieldHa,
      tanks: tanks.map(({targetKgPerHa}, tank) => ({
        ...live.plan.tanks[tank],
        rowShare,
        targetKgPerHa,
        toCoverHa: fieldHa,
      })),
    });
  }

  private finish(live: LiveSession): void {
    live.finish();
    live.base.tanks.forEach((_, tank) => acceptEstimate(live, tank));
    this.answerOffers(live);
    this.revise();
    while (live.moves.find(live)) {
      this.saved.push(live.split(this.newId(), 'replay'));
      this.take(live, 0);
    }
    const closed = live.close('finished');
    this.saved.push(closed);
    this.store();
    this.weigher.passed(closed);
    this.weigher.recall(this.recall());
    this.live = null;
  }

  private answerOffers(live: LiveSession): void {
    const {weigher} = this;
    const offers = offersOf(weigher, weigher.books(true));
    checkCount(offers.length, 'unanswered questions');
    for (const {id, tankIndex, kg, likely} of offers) {
      if (likely === 'fill' || likely === 'unload') {
        const parts = [
          {id: this.newId(), lotId: null, addedKg: kg, viaTender: false},
        ];
        recordLoad(live, {
          tankIndex,
          offerId: likely === 'fill' ? id : null,
          parts,
          alreadyOut: true,
        });
      } else {
        declineOffer(weigher, tankIndex, id, likely);
      }
    }
    this.revise();
  }
}
