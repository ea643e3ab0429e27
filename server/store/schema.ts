import type {Kysely} from 'kysely';
import type {EpochMs, TableName} from '../../src/core/records/types';

/** The `passwordHash` of a deleted account whose records are still being removed. */
export const CLOSED = '';

export interface Schema {
  users: {id: string; email: string; passwordHash: string; createdAt: EpochMs};
  tokens: {hash: string; userId: string; usedAt: EpochMs};
  failures: {key: string; count: number; expiresAt: EpochMs};
  records: {
    userId: string;
    tableName: TableName;
    id: string;
    lane: number;
    /** Counts an account's writes in the order that they were committed. */
    seq: number;
    updatedAt: EpochMs;
    /** The record as it travels. JSON escapes NUL and lone surrogates, which PostgreSQL cannot store. */
    json: string;
    /** The record's `Stamps` as JSON; null when every part is as old as `updatedAt`. */
    stamps: string | null;
    /** A digest of the last version that came with an impossible time, to know it when it is sent again. */
    restamped: string | null;
  };
  /** One row for each push that wrote. A cursor that names a missing one has outlived a restore. */
  pushes: {
    userId: string;
    seq: number;
    nonce: string;
    /** What the account held after it. The first release did not count. */
    storedBytes: number | null;
  };
  /** A revoked code stays, with no user, so that it is never issued again. */
  shareCodes: {code: string; userId: string | null};
  liveWeights: {
    code: string;
    deviceId: string;
    json: string;
    updatedAt: EpochMs;
  };
}

export type Store = Kysely<Schema>;
