import {z} from 'zod';
import {TABLE_NAMES, TABLES} from '../../src/core/records/tables';
import type {WireEntry, WireRecord} from '../../src/core/sync/wire';
import {idRule, objectRule} from '../columnRules';
import {describeProblem} from '../Refusal';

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
export function readEntry(input: unknown): WireEntry | string {
  const entry = envelope.safeParse(input);
  if (!entry.success) {
    return describeProblem(entry.error);
  }
  const {table, claim} = entry.data;
  const record = RECORD_RULES[table].safeParse(entry.data.record);
  return record.success
    ? {table, claim, record: record.data as WireRecord}
    : describeProblem(record.error);
}
