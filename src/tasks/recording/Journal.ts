import type {Statement} from '../../core/ports/storage';
import type {Change} from '../../core/records/types';
import {changesOf, openRecords} from '../../core/session/closing';
import type {LiveSession} from '../../core/session/LiveSession';
import type {SessionRecords} from '../../core/session/opening';
import {handoverOf} from '../../core/session/takeOver';
import type {Database} from '../../database/Database';
import {localStateStatement} from '../../database/statements';
import {keepHandover} from './handovers';

export const CHECKPOINT = 'openSession';

/** Twelve hours of two tanks, should the phone's storage stay full. Amounts do not depend on samples. */
const MAX_WAITING = 17_280;
/** The area grows all the time. Its record, which is backed up at each change, follows it this often. */
const AREA_STEP_S = 60;

/**
 * Writes a session's records, samples and checkpoint in one transaction. Each write holds whatever
 * differs from the last that succeeded, so the next one makes good a failure.
 */
export class Journal {
  private readonly written = new Map<string, string>();
  private waiting: Change[] = [];
  private turn: Promise<unknown> = Promise.resolve();
  private queued: Promise<void> | null = null;
  private ended = false;

  constructor(
    private readonly database: Database,
    private readonly live: LiveSession,
  ) {}

  get behind(): boolean {
    return (
      this.waiting.length > 0 ||
      this.live.sampler.count > 0 ||
      this.unwritten(openRecords(this.live)).length > 0
    );
  }

  /** Joins the next write. */
  add(change: Change): void {
    this.waiting.push(change);
  }

  /** Calls made while a write waits its turn share it. */
  write(): Promise<void> {
    this.queued ??= this.inTurn(() => {
      this.queued = null;
      return this.commit(openRecords(this.live), [
        localStateStatement(CHECKPOINT, this.live.checkpoint),
      ]);
    });
    return this.queued;
  }

  /** The last write. The checkpoint goes in the same transaction. */
  close(records: SessionRecords): Promise<void> {
    return this.inTurn(async () => {
      await this.commit(records, [
        localStateStatement(CHECKPOINT, null),
        ...keepHandover(handoverOf(this.live.checkpoint)),
      ]);
      this.ended = true;
    });
  }

  /** Writes nothing more. */
  abandon(): Promise<unknown> {
    this.ended = true;
    return this.turn;
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.turn.then(() => (this.ended ? undefined : work()));
    // The caller hears of the failure; the next write must still run.
    this.turn = done.catch(() => {});
    return done;
  }

  private async commit(
    records: SessionRecords,
    alongside: Statement[],
  ): Promise<void> {
    const samples = this.live.sampler
      .take()
      .map((record): Change => ({table: 'samples', record}));
    const others = [...samples, ...this.waiting];
    const changed = this.unwritten(records);
    this.waiting = [];
    try {
      await this.database.save(
        [...changed.map(({change}) => change), ...others],
        alongside,
      );
    } catch (error) {
      this.waiting = [...others, ...this.waiting].slice(-MAX_WAITING);
      throw error;
    }
    changed.forEach(({key, text}) => this.written.set(key, text));
  }

  private unwritten(
    records: SessionRecords,
  ): {change: Change; key: string; text: string}[] {
    const areaStep = Math.floor(this.live.checkpoint.applyingS / AREA_STEP_S);
    return changesOf(records)
      .map(change => ({
        change,
        key: `${change.table} ${change.record.id}`,
        text: JSON.stringify(
          change.table === 'sessions'
            ? {...change.record, measuredAreaHa: areaStep}
            : change.record,
        ),
      }))
      .filter(({key, text}) => this.written.get(key) !== text);
  }
}
