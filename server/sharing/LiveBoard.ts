import {sql} from 'kysely';
import {setTimeout as sleep} from 'node:timers/promises';
import type {LiveDevice, LiveWeights} from '../../src/core/sync/live';
import type {Backend} from '../Backend';
import {lookup} from '../store/lookup';
import type {Schema} from '../store/schema';

const MAX_DEVICES = 20;
const MAX_BATCH_ROWS = 1000;
const REST_BETWEEN_COMMITS_MS = 15;
/** A device this far behind its account's newest is no longer part of the crew. */
const RETIRED_AFTER_MS = 86_400_000;

const weightsByCode = lookup((store, code) =>
  store
    .selectFrom('shareCodes')
    .leftJoin('liveWeights', 'liveWeights.code', 'shareCodes.code')
    .select(['userId', 'json', 'updatedAt'])
    .where('shareCodes.code', '=', code)
    .orderBy('updatedAt', 'desc')
    .limit(sql.lit(MAX_DEVICES)),
);

interface Batch {
  rows: Map<string, Schema['liveWeights']>;
  written: Promise<unknown>;
}

/** The latest weights of each device. They are in the database, so that any process can serve them. */
export class LiveBoard {
  private filling: Batch | null = null;
  private writing: Promise<unknown> = Promise.resolve();

  constructor(private readonly backend: Backend) {}

  /** Weights that arrive together share one commit, as a disk cannot be synced for each. */
  async publish(
    code: string,
    deviceId: string,
    weights: LiveWeights,
  ): Promise<void> {
    if (!this.filling || this.filling.rows.size >= MAX_BATCH_ROWS) {
      this.filling = this.startBatch();
    }
    this.filling.rows.set(code + deviceId, {
      code,
      deviceId,
      json: JSON.stringify(weights),
      updatedAt: this.backend.now(),
    });
    await this.filling.written;
  }

  /** Newest first. Tells a revoked code from one that was never issued. */
  async read(code: string): Promise<LiveDevice[] | 'revoked' | 'unknown'> {
    const rows = await weightsByCode(this.backend.store, code);
    const [newest] = rows;
    if (!newest?.userId) {
      return newest ? 'revoked' : 'unknown';
    }
    const now = this.backend.now();
    return rows.flatMap(({json, updatedAt}) =>
      json && updatedAt! >= newest.updatedAt! - RETIRED_AFTER_MS
        ? {
            ...JSON.parse(json),
            updatedAt: new Date(updatedAt!).toISOString(),
            ageMs: Math.max(0, now - updatedAt!),
          }
        : [],
    );
  }

  private startBatch(): Batch {
    const rows: Batch['rows'] = new Map();
    const written = this.writing.then(() => this.write(rows));
    // The batch's own publishers hear of a failure.
    this.writing = written
      .catch(() => {})
      .then(() => sleep(REST_BETWEEN_COMMITS_MS));
    return {rows, written};
  }

  private async write(rows: Batch['rows']): Promise<void> {
    if (this.filling?.rows === rows) {
      this.filling = null;
    }
    await this.backend.store
      .insertInto('liveWeights')
      // In one order, so that two processes cannot deadlock.
      .values([...rows.keys()].sort().map(key => rows.get(key)!))
      .onConflict(conflict =>
        conflict.columns(['code', 'deviceId']).doUpdateSet(({ref}) => ({
          json: ref('excluded.json'),
          updatedAt: ref('excluded.updatedAt'),
        })),
      )
      .execute();
  }
}
