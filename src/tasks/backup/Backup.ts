import {createStore} from 'zustand/vanilla';
import {sum} from '../../core/collections';
import {messageOf} from '../../core/forms';
import type {MonotonicMs, Stop} from '../../core/ports/common';
import {TABLE_NAMES} from '../../core/records/tables';
import type {EpochMs} from '../../core/records/types';
import {BULK_TABLES} from '../../core/sync/wire';
import type {Commit} from '../../database/Database';
import {
  countWaiting,
  retryRefused,
  type WaitingCounts,
} from '../../database/outgoing';
import {localStateStatement} from '../../database/statements';
import {recall, remember} from '../account/remembered';
import {oneAtATime} from '../oneAtATime';
import type {Workspace} from '../Workspace';
import {Exchange, RESTORING, type Restoring} from './Exchange';

export interface BackupState {
  /** Every record that is not backed up, samples included. */
  waiting: number;
  waitingSamples: number;
  lastSuccessAt: EpochMs | null;
  online: boolean;
  /** Set while more than a page of records is coming from the server. */
  restoring: Restoring;
  /** Why the last attempt failed. */
  problem: string | null;
}

export const CLOCK_AHEAD = 'backup.clockAheadMs';
const LAST_SUCCESS = 'backup.lastSuccessAt';
/** Samples and other phones' changes wait for this, so that the radio can sleep in between. */
const ROUTINE_MS = 120_000;
const RETRY_MS = [2000, 4000, 8000, ...Array<number>(15).fill(20_000)];
/** Counting more of a table's records than this at every save would slow the taps in the cab. */
const BACKLOG_RECORDS = 5000;
const RECOUNT_BACKLOG_MS = 30_000;

/** Decides when to back up, and tells the screens how it stands. */
export class Backup {
  readonly store = createStore<BackupState>(() => ({
    waiting: 0,
    waitingSamples: 0,
    lastSuccessAt: null,
    online: true,
    restoring: null,
    problem: null,
  }));
  private readonly runs = oneAtATime(() => this.attempt());
  /** A failure leaves the last count on show. */
  private readonly recounts = oneAtATime(() => this.count().catch(() => {}));
  private readonly exchange: Exchange;
  /** The outgoing queue. Its copy in key-value storage spares a launch from counting a backlog. */
  private counts: WaitingCounts = {};
  private stops: Stop[] = [];
  private stopTimer: Stop | null = null;
  private stopped = false;
  private failures = 0;
  private dueAtMs: MonotonicMs = 0;
  private recountAtMs: MonotonicMs = 0;

  /** `onCaughtUp` is called whenever this phone has all that the server has. */
  constructor(
    private readonly workspace: Workspace,
    private readonly onCaughtUp = (): void => {},
  ) {
    this.exchange = new Exchange(workspace, restoring =>
      this.store.setState({restoring}),
    );
  }

  async start(): Promise<void> {
    const {database, devices, userId} = this.workspace;
    this.store.setState({
      lastSuccessAt: await database.localState<EpochMs>(LAST_SUCCESS),
      restoring: await database.localState<Restoring>(RESTORING),
    });
    const kept = recall(devices.keyValue, `outbox.${userId}`);
    this.counts = (await kept.catch(() => null)) ?? {};
    this.recountAtMs = devices.clock.monotonicMs() + RECOUNT_BACKLOG_MS;
    void this.recounts.request();
    this.stops = [
      database.subscribe(commit => this.onCommit(commit)),
      devices.network.watchOnline(online => {
        this.store.setState({online});
        return online ? this.resume() : this.exchange.abandon();
      }),
      devices.phone.watchForeground(front => front && this.resume()),
    ];
  }

  /** Never waits on the server. */
  async stop(): Promise<void> {
    this.stopped = true;
    this.stops.forEach(stop => stop());
    this.exchange.abandon();
    await this.runs.idle();
    this.stopTimer?.();
    await this.recounts.idle();
  }

  /** Tries refused records again too. The outcome is in the store. */
  async backUpNow(): Promise<void> {
    await retryRefused(this.workspace.database);
    await this.runs.request();
  }

  /** Backs up in the background, if there is a signal. */
  resume(): void {
    if (this.store.getState().online) {
      void this.runs.request();
    }
  }

  private onCommit({tables, origin}: Commit): void {
    const edited = origin === 'edit' && tables.includes('syncMeta');
    const urgent = tables.some(
      table => table !== 'syncMeta' && !BULK_TABLES.includes(table),
    );
    // Timers stall behind a locked screen, while samples still arrive.
    const due = this.workspace.devices.clock.monotonicMs() >= this.dueAtMs;
    if (edited || origin === 'sync') {
      void this.recounts.request();
    }
    if (edited && (urgent || due)) {
      this.resume();
    }
  }

  private async attempt(): Promise<void> {
    if (this.stopped) {
      return;
    }
    const {database, devices} = this.workspace;
    this.stopTimer?.();
    this.dueAtMs = Infinity;
    let outcome: Partial<BackupState>;
    try {
      await this.exchange.run();
      const lastSuccessAt = devices.clock.wallMs();
      await database.save(
        [],
        [
          localStateStatement(LAST_SUCCESS, lastSuccessAt),
          localStateStatement(CLOCK_AHEAD, this.exchange.clockAheadMs),
        ],
      );
      this.onCaughtUp();
      this.failures = 0;
      this.recountAtMs = 0;
      outcome = {lastSuccessAt, problem: null};
    } catch (error) {
      this.failures++;
      outcome = {problem: messageOf(error)};
    }
    await this.recounts.request();
    this.store.setState(outcome);
    const delayMs = RETRY_MS[this.failures - 1] ?? ROUTINE_MS;
    this.dueAtMs = devices.clock.monotonicMs() + delayMs;
    this.stopTimer = devices.clock.every(delayMs, () => this.resume());
  }

  /** Rebuilds the outgoing queue from syncMeta. */
  private async count(): Promise<void> {
    const {database, devices, userId} = this.workspace;
    const nowMs = devices.clock.monotonicMs();
    const due = nowMs >= this.recountAtMs;
    if (due) {
      this.recountAtMs = nowMs + RECOUNT_BACKLOG_MS;
    }
    const backlogs = Object.fromEntries(
      Object.entries(this.counts).filter(
        ([, n]) => !due && n >= BACKLOG_RECORDS,
      ),
    );
    const others = TABLE_NAMES.filter(table => !backlogs[table]);
    this.counts = {...backlogs, ...(await countWaiting(database, others))};
    this.store.setState({
      // The log grows whenever the scale is in touch, and goes ahead of the records that rest on it.
      waiting: sum(Object.values({...this.counts, logPages: 0})),
      waitingSamples: this.counts.samples ?? 0,
    });
    await remember(devices.keyValue, `outbox.${userId}`, this.counts);
  }
}
