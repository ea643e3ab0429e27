import {remembering} from '../collections';
import {columnsOf} from '../records/tables';
import type {Records, Synced, TableName} from '../records/types';
import type {Claim} from './claim';
import type {Stamps} from './parts';

export const MAX_PAGE_RECORDS = 1000;
/** A page ends with the record that takes it past this. */
export const PAGE_BYTES = 1024 * 1024;

/** Written all day, so they start no backup of their own. */
export const BULK_TABLES: TableName[] = ['logPages', 'samples'];
/** Their records are never edited in parts, so the later version replaces the whole. */
export const WHOLE_TABLES: TableName[] = [...BULK_TABLES, 'harvestRecords'];

/** A record as it travels: the same columns, with times in ISO 8601. */
export type WireRecord = {id: string} & Record<string, unknown>;

export interface WireEntry {
  table: TableName;
  record: WireRecord;
  /** Without them, every part counts as edited at `updatedAt`. */
  stamps?: Stamps;
  /** On a pushed tank assignment: its session as the sender has it. */
  claim?: Claim;
}

export interface PushReply {
  cursor: string;
  /** `index` counts from 0 in the pushed list. */
  refused: {index: number; message: string}[];
  /** What the server holds, wherever that is not what was pushed. */
  winners: WireEntry[];
  /** False when a pull with this cursor would bring nothing. */
  more: boolean;
  now?: string;
}

export interface PullReply {
  records: WireEntry[];
  cursor: string;
  more: boolean;
  /** How many records follow this page, when asked for. */
  remaining?: number;
  /** The server's time, for a client that takes all. */
  now?: string;
}

const MAX_DATE_MS = 8.64e15;

const timeColumnsOf = remembering((table: TableName) =>
  columnsOf(table).filter(([, {kind}]) => kind === 'time'),
);

function convertTimes<From>(
  table: TableName,
  record: object,
  convert: (time: From) => unknown,
): unknown {
  const converted: Record<string, unknown> = {...record};
  for (const [name] of timeColumnsOf(table)) {
    if (converted[name] !== null && converted[name] !== undefined) {
      converted[name] = convert(converted[name] as From);
    }
  }
  return converted;
}

/** An impossible time becomes null, so that the server refuses that one record. */
export const toWire = (table: TableName, record: Synced): WireRecord =>
  convertTimes(table, record, (ms: number) =>
    Math.abs(ms) <= MAX_DATE_MS ? new Date(ms).toISOString() : null,
  ) as WireRecord;

export const fromWire = <T extends TableName>(
  table: T,
  record: object,
): Records[T] => convertTimes(table, record, Date.parse) as Records[T];
