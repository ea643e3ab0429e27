import {
  NO_FIELD,
  type EpochMs,
  type Records,
  type Session,
  type TankAssignment,
} from '../records/types';
import type {ShownFlag} from '../session/flags';
import type {SessionTotals} from '../session/totals';

export type SavedState = 'finished' | 'discarded';

/** What is null or left out lets everything through. */
export interface ReportFilter {
  season?: number | null;
  fieldId?: string | null;
  productId?: string | null;
  equipmentId?: string | null;
}

export const NO_FILTER: ReportFilter = {};

/** What sessions refer to, by id, deleted or not. A restore may bring a session before its field. */
export type Catalog = {
  [T in 'fields' | 'products' | 'equipment' | 'lots']: Map<string, Records[T]>;
};

export interface ReportRow {
  session: Omit<Session, 'pauses'> & {fieldAreaHa: number | null};
  /** `untakenKg` left a tender for its field, and no machine recorded taking it. */
  tanks: (TankAssignment & {addedKg: number; untakenKg: number})[];
  totals: SessionTotals;
}

export type FlaggedRow = ReportRow & {flags: ShownFlag[]};

type Named = {name: string} | null | undefined;

export const nameOf = (record: Named): string =>
  record?.name ?? 'Not restored yet';

export const NO_FIELD_NAME = 'No field';

export const fieldName = (fieldId: string, field: Named): string =>
  fieldId === NO_FIELD ? NO_FIELD_NAME : nameOf(field);

/** A season is a calendar year in the phone's time zone. A session belongs to the one it began in. */
export const seasonOf = (at: EpochMs): number => new Date(at).getFullYear();

export const seasonStart = (season: number): EpochMs =>
  new Date(season, 0, 1).getTime();

/** The first and last moments of a season, or of all. */
export const seasonSpan = (season?: number | null): [EpochMs, EpochMs] =>
  season ? [seasonStart(season), seasonStart(season + 1) - 1] : [0, 9e15];
