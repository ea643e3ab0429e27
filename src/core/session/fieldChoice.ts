import {stepBetween, type LatLon} from '../coverage/FixFilter';
import type {EpochMs, Field, ProductKind} from '../records/types';

/** Waterways and point rows keep a finished field's measured area under its own. */
const FINISHED_SHARE = 0.9;

/** A field's latest job of one kind. */
export interface FieldJob {
  kind: ProductKind;
  lastAt: EpochMs;
  /** Null where some of it was not measured. */
  doneHa: number | null;
}

export interface FieldChoice {
  field: Field;
  job: FieldJob | undefined;
  /** The job has begun, and has yet to cover the field. */
  unfinished: boolean;
  /** To its pin or to where it was last worked; Infinity where either end is unknown. */
  awayM: number;
}

function metresTo(
  here: LatLon | null,
  place?: Partial<Pick<Field, 'lat' | 'lon'>>,
): number {
  const {lat = null, lon = null} = place ?? {};
  if (!here || lat === null || lon === null) {
    return Infinity;
  }
  const {x, y} = stepBetween(here, {lat, lon});
  return Math.hypot(x, y);
}

export function fieldChoices(
  fields: Field[],
  jobs: Map<string, FieldJob>,
  workedAt: Map<string, LatLon>,
  here: LatLon | null,
): FieldChoice[] {
  return fields.map(field => {
    const job = jobs.get(field.id);
    return {
      field,
      job,
      unfinished: (job?.doneHa ?? Infinity) < FINISHED_SHARE * field.areaHa,
      awayM: Math.min(
        metresTo(here, field),
        metresTo(here, workedAt.get(field.id)),
      ),
    };
  });
}

/** The machine still stands in the field that it has just finished, which is no likelier for that. */
export const nearestOf = (
  choices: FieldChoice[],
  savedId: string | undefined,
): FieldChoice | undefined =>
  choices
    .filter(
      each =>
        each.awayM < Infinity && (each.field.id !== savedId || each.unfinished),
    )
    .sort((a, b) => a.awayM - b.awayM)[0];

/** `first`, then the unfinished, the untouched and the finished, each in the order given. */
export function likeliestFirst(
  choices: FieldChoice[],
  first: FieldChoice | undefined,
): FieldChoice[] {
  const rank = (choice: FieldChoice): number =>
    choice === first ? 0 : choice.unfinished ? 1 : choice.job ? 3 : 2;
  return [0, 1, 2, 3].flatMap(place =>
    choices.filter(choice => rank(choice) === place),
  );
}
