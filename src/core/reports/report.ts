import {
  NO_FIELD,
  type EpochMs,
  type Equipment,
  type Field,
  type InventoryLot,
  type Product,
  type Session,
} from '../records/types';
import type {ShownFlag} from '../session/flags';
import type {SessionTotals, TankWeights} from '../session/totals';

export type SavedState = 'finished' | 'discarded';

/** Null lets everything through. */
export interface ReportFilter {
  season: number | null;
  fieldId: string | null;
  productId: string | null;
  equipmentId: string | null;
}

export const NO_FILTER: ReportFilter = {
  season: null,
  fieldId: null,
  productId: null,
  equipmentId: null,
};

export interface Seasons {
  /** Newest first. */
  all: number[];
  lastWorked: number | null;
  lastHarvested: number | null;
}

export interface FilterChoices {
  seasons: Seasons;
  fields: Field[];
  products: Product[];
  equipment: Equipment[];
}

/** What sessions refer to, by id, deleted or not. A restore may bring a session before its field. */
export interface Catalog {
  fields: Map<string, Field>;
  products: Map<string, Product>;
  equipment: Map<string, Equipment>;
  lots: Map<string, InventoryLot>;
}

export interface ReportTank extends TankWeights {
  lotId: string | null;
}

export interface ReportRow {
  session: Pick<
    Session,
    | 'id'
    | 'fieldId'
    | 'equipmentId'
    | 'delivery'
    | 'startedAt'
    | 'finishedAt'
    | 'flags'
    | 'measured'
  >;
  tanks: ReportTank[];
  totals: SessionTotals;
}

export type FlaggedRow = ReportRow & {flags: ShownFlag[]};

const NOT_RESTORED = 'Not restored yet';

export const nameOf = (record: {name: string} | null | undefined): string =>
  record?.name ?? NOT_RESTORED;

export const NO_FIELD_NAME = 'No field';

export const fieldName = (
  fieldId: string,
  field: {name: string} | null | undefined,
): string => (fieldId === NO_FIELD ? NO_FIELD_NAME : nameOf(field));

/** A season is a calendar year in the phone's time zone. A session belongs to the one it began in. */
export const seasonOf = (at: EpochMs): number => new Date(at).getFullYear();

export const seasonStart = (season: number): EpochMs =>
  new Date(season, 0, 1).getTime();
