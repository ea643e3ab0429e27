import type {Field, HarvestRecord} from '../records/types';
import {nameKey, remembering} from './cells';
import {dayInEitherOrder, noonOf, yearOf, type Day} from './dates';
import type {Load} from './readHarvest';
import type {DatedLoad} from './steps';

/** The loads under one of a file's field names. */
export interface NameTotal {
  name: string;
  key: string;
  loadCount: number;
  weightKg: number;
}

/** The field for each name's key; null skips that name. */
export type FieldMatches = Map<string, string | null>;

export type NewLoad = Pick<
  HarvestRecord,
  'id' | 'fieldId' | 'crop' | 'weightKg' | 'harvestedAt'
>;

export type SavedLoad = Pick<HarvestRecord, 'id' | 'fieldId'>;

export interface PlannedName extends NameTotal {
  fieldId: string | null;
  /** Loads that an earlier import holds. They are in neither the count nor the weight. */
  repeatCount: number;
}

export interface ImportPlan {
  names: PlannedName[];
  loads: NewLoad[];
  seasons: number[];
}

export function totalsByName(loads: Load[]): NameTotal[] {
  const totals = new Map<string, NameTotal>();
  for (const {field, weightKg} of loads) {
    let total = totals.get(field.key);
    if (!total) {
      total = {name: field.name, key: field.key, loadCount: 0, weightKg: 0};
      totals.set(field.key, total);
    }
    total.loadCount++;
    total.weightKg += weightKg;
  }
  return [...totals.values()];
}

/** A name that fits no field, or two, is left for the user. */
export function matchFields(names: NameTotal[], fields: Field[]): FieldMatches {
  const idsByKey = new Map<string, string[]>();
  for (const {id, name} of fields) {
    const key = nameKey(name);
    idsByKey.set(key, [...(idsByKey.get(key) ?? []), id]);
  }
  return new Map(
    names.flatMap(({key}) => {
      const ids = idsByKey.get(key);
      return ids?.length === 1 ? [[key, ids[0]] as const] : [];
    }),
  );
}

const HASH_LENGTH = 8;
/** A prime that keeps every step of the hash within a double's exact integers. */
const HASH_MODULUS = 2 ** 36 - 5;

function hashOf(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 65_599 + text.charCodeAt(index)) % HASH_MODULUS;
  }
  return hash.toString(32).padStart(HASH_LENGTH, '0');
}

/**
 * A load's id is made of what the file says about it, so that every export and every phone gives it the
 * same one: its day, its mark, its place among identical loads, and its field's name in the file.
 */
export function planImport(
  loads: DatedLoad[],
  matches: FieldMatches,
  saved: SavedLoad[],
): ImportPlan {
  // The second key recognises a load whose field was renamed in the cart between two exports.
  const savedIds = new Set<string>();
  for (const {id, fieldId} of saved) {
    savedIds.add(id).add(id.slice(0, -HASH_LENGTH) + fieldId);
  }
  const names = new Map<string, PlannedName>(
    totalsByName(loads).map(total => [
      total.key,
      {
        ...total,
        fieldId: matches.get(total.key) ?? null,
        loadCount: 0,
        weightKg: 0,
        repeatCount: 0,
      },
    ]),
  );
  const hashOfName = remembering(hashOf);
  const idDayOf = remembering(dayInEitherOrder);
  const noons = new Map<Day, number>();
  const timesSeen = new Map<string, number>();
  const newLoads: NewLoad[] = [];

  for (const {field, crop, weightKg, mark, day} of loads) {
    const name = names.get(field.key)!;
    const {fieldId} = name;
    const hash = hashOfName(field.key);
    const load = `${idDayOf(day)}-${mark}-`;
    const alike = load + hash;
    const nth = (timesSeen.get(alike) ?? 0) + 1;
    timesSeen.set(alike, nth);
    const stem = `${load}${nth}-`;
    const id = stem + hash;
    if (
      saved.length > 0 &&
      (savedIds.has(id) || savedIds.has(stem + fieldId))
    ) {
      name.repeatCount++;
      continue;
    }
    name.loadCount++;
    name.weightKg += weightKg;
    if (fieldId !== null) {
      if (!noons.has(day)) {
        noons.set(day, noonOf(day));
      }
      newLoads.push({
        id,
        fieldId,
        crop,
        weightKg,
        harvestedAt: noons.get(day)!,
      });
    }
  }
  const seasons = [...new Set([...noons.keys()].map(yearOf))].sort();
  return {names: [...names.values()], loads: newLoads, seasons};
}
