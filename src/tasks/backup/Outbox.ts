import {countWaiting, type WaitingCounts} from '../../database/syncReads';
import type {Workspace} from '../Workspace';
import {oneAtATime} from '../oneAtATime';

/**
 * The outgoing queue: how many records of each table wait. The copy in key-value storage spares a launch
 * from counting a season's backlog. SyncMeta is the truth, and rebuilds it.
 */
export class Outbox {
  private counts: WaitingCounts = {};
  private readonly key: string;

  readonly rebuilding = oneAtATime(async () => {
    this.show(await countWaiting(this.workspace.database));
    await this.workspace.devices.keyValue.set(
      this.key,
      JSON.stringify(this.counts),
    );
  });

  constructor(
    private readonly workspace: Workspace,
    private readonly onChange: (totals: {
      waiting: number;
      waitingSamples: number;
    }) => void,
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

  /** A failure leaves the last count on show until the next. */
  rebuild(): Promise<void> {
    return this.rebuilding.request().catch(() => {});
  }

  takeSamples(count: number): void {
    const samples = Math.max(0, (this.counts.samples ?? 0) - count);
    this.show({...this.counts, samples});
  }

  private show(counts: WaitingCounts): void {
    this.counts = counts;
    this.onChange({
      waiting: Object.values(counts).reduce((sum, count) => sum + count, 0),
      waitingSamples: counts.samples ?? 0,
    });
  }
}
