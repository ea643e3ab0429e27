import {createStore} from 'zustand/vanilla';
import {messageOf} from '../../core/forms';
import type {MonotonicMs, Stop} from '../../core/ports/common';
import type {EpochMs} from '../../core/records/types';
import {BULK_TABLES} from '../../core/sync/wire';
import type {Commit} from '../../database/Database';
import {localStateStatement} from '../../database/statements';
import {RETRY_REFUSED} from '../../database/syncWrites';
import type {Workspace} from '../Workspace';
import {Exchange, RESTORING, type Restoring} from './Exchange';
import {oneAtATime} from '../oneAtATime';
import {Outbox, type Waiting} from './Outbox';

export interface BackupState extends Waiting {
  lastSuccessAt: EpochMs | null;
  online: boolean;
  /** Set while more than a page of records is coming from the server. */
  restoring: Restoring | null;
  /** Why the last attempt failed. */
  problem: string | null;
}

export const CLOCK_AHEAD = 'backup.clockAheadMs';
const LAST_SUCCESS = 'backup.lastSuccessAt';
/** Samples and other phones' changes wait for this, so that the radio can sleep in between. */
const ROUTINE_MS = 120_000;
const RETRY_MS = [2000, 4000, 8000, ...Array<number>(15).fill(20_000)];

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
  private readonly outbox: Outbox;
  private readonly exchange: Exchange;
  private stops: Stop[] = [];
  private stopTimer: Stop | null = null;
  private stopped = false;
  private failures = 0;
  private dueAtMs: MonotonicMs = 0;

  /** `onCaughtUp` is called whenever this phone has all that the server has. */
  constructor(
    private readonly workspace: Workspace,
    private readonly onCaughtUp = (): void => {},
  ) {
    this.outbox = new Outbox(workspace, this.store.setState);
    this.exchange = new Exchange(workspace, {
      onSamplesSent: count => this.outbox.takeSamples(count),
      onReceived: restoring => this.store.setState({restoring}),
    });
  }

  async start(): Promise<void> {
    const {database, devices} = this.workspace;
    this.store.setState({
      lastSuccessAt: await database.localState<EpochMs>(LAST_SUCCESS),
      restoring: await database.localState<Restoring>(RESTORING),
    });
    await this.outbox.load();
    this.stops = [
      database.subscribe(commit => this.onCommit(commit)),
      devices.network.watchOnline(online => {
        this.store.setState({online});
        if (online) {
          this.resume();
        } else {
          this.exchange.abandon();
        }
      }),
      devices.phone.watchForeground(front => front && this.resume()),
    ];
  }

  /** Never waits on the server. */
  async stop(): Promise<void> {
    this.stopped = true;
    this.stops.forEach(stop => stop());
    this.stopTimer?.();
    this.exchange.abandon();
    await this.runs.idle();
    await this.outbox.idle();
  }

  /** Tries refused records again too. The outcome is in the store. */
  async backUpNow(): Promise<void> {
    await this.workspace.database.commit([RETRY_REFUSED], {
      tables: ['syncMeta'],
      origin: 'sync',
    });
    await this.runs.request();
  }

  /** Backs up in the background, if there is a signal. */
  resume(): void {
    if (this.store.getState().online) {
      void this.runs.request();
    }
  }

  private onCommit({tables, origin}: Commit): void {
    if (!tables.includes('syncMeta')) {
      return;
    }
    void this.outbox.refresh();
    const urgent = tables.some(
      table => table !== 'syncMeta' && !BULK_TABLES.includes(table),
    );
    // Timers stall behind a locked screen, while samples still arrive.
    const due = this.workspace.devices.clock.monotonicMs() >= this.dueAtMs;
    if (origin === 'edit' && (urgent || due)) {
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
      await database.commit(
        [
          localStateStatement(LAST_SUCCESS, lastSuccessAt),
          localStateStatement(CLOCK_AHEAD, this.exchange.clockAheadMs),
        ],
        {tables: [], origin: 'sync'},
      );
      this.onCaughtUp();
      this.failures = 0;
      outcome = {lastSuccessAt, problem: null};
    } catch (error) {
      this.failures++;
      outcome = {problem: messageOf(error)};
    }
    await this.outbox.rebuild();
    this.store.setState(outcome);
    if (!this.stopped) {
      const delayMs = RETRY_MS[this.failures - 1] ?? ROUTINE_MS;
      this.dueAtMs = devices.clock.monotonicMs() + delayMs;
      this.stopTimer = devices.clock.every(delayMs, () => this.resume());
    }
  }
}
