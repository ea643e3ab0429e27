import {z} from 'zod';
import {TABLE_NAMES, TABLES} from '../../src/core/records/tables';
import {OTHER_PARTS} from '../../src/core/sync/parts';
import type {WireEntry, WireRecord} from '../../src/core/sync/wire';
import {idRule, recordRule} from '../columnRules';
import {describeProblem} from '../Refusal';

const MAX_STAMPS = 200;

const envelope = z.object({
  table: z.enum(TABLE_NAMES),
  record: z.unknown(),
  stamps: z
    .record(z.string().max(80), z.int().min(0))
    .refine(
      stamps =>
        OTHER_PARTS in stamps && Object.keys(stamps).length <= MAX_STAMPS,
      `expected "${OTHER_PARTS}" among at most ${MAX_STAMPS} parts`,
    )
    .optional(),
  claim: z
    .object({
      deviceId: idRule,
      finished: z.boolean(),
      takenOver: z.boolean(),
      takeOvers: z.int().nullish(),
    })
    .optional(),
});

const RECORD_RULES = Object.fromEntries(
  TABLE_NAMES.map(table => [table, recordRule(TABLES[table])]),
);

/** The checked entry, or what is wrong with it. */
export function readEntry(input: unknown): WireEntry | string {
  const entry = envelope.safeParse(input);
  if (!entry.success) {
    return describeProblem(entry.error);
  }
  const {table, stamps, claim} = entry.data;
  const record = RECORD_RULES[table].safeParse(entry.data.record);
  return record.success
    ? {table, stamps, claim, record: record.data as WireRecord}
    : describeProblem(record.error);
}
