import {sql} from 'kysely';
import {setTimeout as sleep} from 'node:timers/promises';
import type {LiveDevice, LiveWeights} from '../../src/core/sync/live';
import type {Backend} from '../Backend';
import {Refusal} from '../Refusal';
import {lookup} from '../store/lookup';
import type {Schema} from '../store/schema';
import {Turns} from '../Turns';

const MAX_DEVICES = 100;
const MAX_LISTED = 20;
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
    .limit(sql.lit(MAX_LISTED)),
);

const devicesByUser = lookup((store, userId) =>
  store
    .selectFrom('shareCodes')
    .leftJoin('liveWeights', 'liveWeights.code', 'shareCodes.code')
    .select(['shareCodes.code', 'deviceId', 'updatedAt'])
    .where('userId', '=', userId),
);

interface Batch {
  rows: Map<string, Schema['liveWeights']>;
  written: Promise<unknown>;
}

/** The latest weights of each device. They are in the database, so that any process can serve them. */
export class LiveBoard {
  private filling: Batch | null = null;
  private writing: Promise<unknown> = Promise.resolve();
  private readonly turns = new Turns(MAX_DEVICES, 'live weights');

  constructor(private readonly backend: Backend) {}

  /** Gives the account's share code. */
  async publish(
    userId: string,
    deviceId: string,
    weights: LiveWeights,
  ): Promise<string> {
    // One at a time, or new devices that come together would all find room.
    const {code, written} = await this.turns.take(userId, () =>
      this.admit(userId, deviceId, weights),
    );
    await written;
    return code;
  }

  private async admit(
    userId: string,
    deviceId: string,
    weights: LiveWeights,
  ): Promise<{code: string; written?: Promise<void>}> {
    const {store, now} = this.backend;
    const rows = await devicesByUser(store, userId);
    if (!rows.length) {
      throw new Refusal(403, 'Sharing is off. Turn it on in Settings.');
    }
    const [{code}] = rows;
    const sinceMs = now() - RETIRED_AFTER_MS;
    const crew = rows.filter(({updatedAt}) => (updatedAt ?? 0) >= sinceMs);
    if (crew.some(row => row.deviceId === deviceId)) {
      return {code, written: this.post(code, deviceId, weights)};
    }
    if (crew.length >= MAX_DEVICES) {
      throw new Refusal(
        429,
        `An account can share from at most ${MAX_DEVICES} devices in a day. Turning sharing off and on starts afresh.`,
      );
    }
    await store
      .deleteFrom('liveWeights')
      .where('code', '=', code)
      .where('updatedAt', '<', sinceMs)
      .execute();
    await this.post(code, deviceId, weights);
    return {code};
  }

  /** Weights that arrive together share one commit, as a disk cannot be synced for each. */
  private async post(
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
    const {store} = this.backend;
    await store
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
    // A code may have been revoked while its weights waited.
    const revoked = store
      .selectFrom('shareCodes')
      .select('code')
      .where(
        'code',
        'in',
        [...rows.values()].map(row => row.code),
      )
      .where('userId', 'is', null);
    await store
      .deleteFrom('liveWeights')
      .where('code', 'in', revoked)
      .execute();
  }
}
