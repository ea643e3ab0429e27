import type {MonotonicMs} from '../../core/ports/common';
import {TABLE_NAMES} from '../../core/records/tables';
import {
  ALL_BUT_SAMPLES,
  countWaiting,
  type WaitingCounts,
} from '../../database/syncReads';
import {oneAtATime} from '../oneAtATime';
import type {Workspace} from '../Workspace';

/** Counting more samples than this at every save would slow the taps in the cab. */
const BACKLOG_SAMPLES = 5000;
const RECOUNT_BACKLOG_MS = 120_000;

export interface Waiting {
  /** Every record that is not backed up, samples included. */
  waiting: number;
  waitingSamples: number;
}

/**
 * The outgoing queue: how many records of each table wait. The copy in key-value storage spares a launch
 * from counting a season's backlog. SyncMeta is the truth, and rebuilds it.
 */
export class Outbox {
  private counts: WaitingCounts = {};
  private recountAtMs: MonotonicMs = -Infinity;
  private readonly key: string;
  private readonly rebuilds = oneAtATime(() => this.count());

  constructor(
    private readonly workspace: Workspace,
    private readonly onChange: (totals: Waiting) => void,
  ) {
    this.key = `outbox.${workspace.userId}`;
  }

  async load(): Promise<void> {
    try {
      const kept = await this.workspace.devices.keyValue.get(this.key);
      this.show(JSON.parse(kept ?? '{}'));
    } catch {
      // The rebuild replaces a copy that cannot be read.
    }
    void this.rebuild();
  }

  /** Counts everything afresh. */
  rebuild(): Promise<void> {
    this.recountAtMs = -Infinity;
    return this.refresh();
  }

  /** May leave a backlog of samples a little behind. A failure leaves the last count on show. */
  refresh(): Promise<void> {
    return this.rebuilds.request().catch(() => {});
  }

  idle(): Promise<void> {
    return this.rebuilds.idle();
  }

  takeSamples(count: number): void {
    const samples = Math.max(0, (this.counts.samples ?? 0) - count);
    this.show({...this.counts, samples});
  }

  private async count(): Promise<void> {
    const {database, devices} = this.workspace;
    const nowMs = devices.clock.monotonicMs();
    const whole =
      (this.counts.samples ?? 0) < BACKLOG_SAMPLES || nowMs >= this.recountAtMs;
    if (whole) {
      this.recountAtMs = nowMs + RECOUNT_BACKLOG_MS;
    }
    const counts = await countWaiting(
      database,
      whole ? TABLE_NAMES : ALL_BUT_SAMPLES,
    );
    this.show(whole ? counts : {...counts, samples: this.counts.samples});
    await devices.keyValue.set(this.key, JSON.stringify(this.counts));
  }

  private show(counts: WaitingCounts): void {
    this.counts = counts;
    // The log grows whenever the scale is in touch, and goes ahead of the records that rest on it.
    const shown = Object.values({...counts, logPages: 0});
    this.onChange({
      waiting: shown.reduce((sum, count) => sum + count, 0),
      waitingSamples: counts.samples ?? 0,
    });
  }
}
