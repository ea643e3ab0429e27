import {z} from 'zod';
import {TABLE_NAMES, TABLES} from '../../src/core/records/tables';
import type {Synced, TableName} from '../../src/core/records/types';
import type {Claim} from '../../src/core/sync/claim';
import {idRule, objectRule} from '../columnRules';
import {describeProblem} from '../Refusal';

export interface Entry {
  table: TableName;
  record: Synced;
  claim?: Claim;
}

const envelope = z.object({
  table: z.enum(TABLE_NAMES),
  record: z.unknown(),
  claim: z
    .object({deviceId: idRule, finished: z.boolean(), takenOver: z.boolean()})
    .optional(),
});

const RECORD_RULES = Object.fromEntries(
  TABLE_NAMES.map(table => [
    table,
    objectRule(TABLES[table]).extend({id: idRule}),
  ]),
);

/** The checked entry, or what is wrong with it. */
export function readEntry(input: unknown): Entry | string {
  const entry = envelope.safeParse(input);
  if (!entry.success) {
    return describeProblem(entry.error);
  }
  const record = RECORD_RULES[entry.data.table].safeParse(entry.data.record);
  return record.success
    ? {...entry.data, record: record.data as unknown as Synced}
    : describeProblem(record.error);
}
