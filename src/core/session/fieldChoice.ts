import {stepBetween, type LatLon} from '../coverage/FixFilter';
import type {EpochMs, Field, ProductKind} from '../records/types';

/** Waterways and point rows keep a finished field's measured area under its own. */
const FINISHED_SHARE = 0.9;

export interface FieldWork {
  fields: Field[];
  /** Each field's latest job of each kind. `doneHa` is null where some of it was not measured. */
  jobs: Record<
    ProductKind,
    Map<string, {lastAt: EpochMs; doneHa: number | null}>
  >;
  /** Where work on each field last began. */
  workedAt: Map<string, LatLon>;
}

export interface FieldChoice {
  field: Field;
  lastAt?: EpochMs;
  /** Set while the job has begun, and has yet to cover the field. */
  doneHa?: number;
  /** To its pin or to where it was last worked; Infinity where either end is unknown. */
  awayM: number;
}

function metresTo(
  here: LatLon | null,
  place?: Pick<Field, 'lat' | 'lon'>,
): number {
  if (!here || !place || place.lat === null) {
    return Infinity;
  }
  const {x, y} = stepBetween(here, place as LatLon);
  return Math.hypot(x, y);
}

/** The unfinished, the untouched and then the finished, each in the order given. */
export function fieldChoices(
  {fields, jobs, workedAt}: FieldWork,
  kind: ProductKind,
  here: LatLon | null,
): FieldChoice[] {
  const choices = fields.map(field => {
    const {lastAt, doneHa} = jobs[kind].get(field.id) ?? {};
    const unfinished = doneHa && doneHa < FINISHED_SHARE * field.areaHa;
    const awayM = Math.min(
      metresTo(here, field),
      metresTo(here, workedAt.get(field.id)),
    );
    return {field, lastAt, doneHa: unfinished ? doneHa : undefined, awayM};
  });
  return [
    ...choices.filter(({doneHa}) => doneHa),
    ...choices.filter(({lastAt}) => !lastAt),
    ...choices.filter(({lastAt, doneHa}) => lastAt && !doneHa),
  ];
}

/** The machine still stands in the field that it has just finished, which is no likelier for that. */
export const nearestOf = (
  choices: FieldChoice[],
  savedId?: string,
): FieldChoice | undefined =>
  choices
    .filter(
      ({field, awayM, doneHa}) =>
        awayM < Infinity && (field.id !== savedId || doneHa),
    )
    .sort((a, b) => a.awayM - b.awayM)[0];
