import type {EpochMs, Field, HarvestRecord} from '../records/types';
import {nameKey, remembering} from './cells';
import {isUndated} from './dates';
import type {Load} from './readHarvest';
import {findRepeats, groupBy, type Repeats} from './repeats';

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

export type SavedLoad = Pick<
  HarvestRecord,
  'id' | 'fieldId' | 'weightKg' | 'importId'
>;

/** Loads that an earlier import holds are in `repeatCount` alone. */
export type PlannedName = NameTotal & {repeatCount: number};

export interface ImportPlan extends Omit<Repeats<Load>, 'repeats'> {
  names: PlannedName[];
  loads: NewLoad[];
}

export const totalsByName = (loads: Load[]): NameTotal[] =>
  [...groupBy(loads, load => load.field.key)].map(([key, group]) => ({
    name: group[0].field.name,
    key,
    loadCount: group.length,
    weightKg: group.reduce((sum, load) => sum + load.weightKg, 0),
  }));

/** A name that fits no field, or two, is left for the user. */
export function matchFields(names: NameTotal[], fields: Field[]): FieldMatches {
  const byKey = groupBy(fields, field => nameKey(field.name));
  return new Map(
    names
      .filter(({key}) => byKey.get(key)?.length === 1)
      .map(({key}) => [key, byKey.get(key)![0].id]),
  );
}

/** A prime that keeps every step of the hash within a double's exact integers. */
const HASH_MODULUS = 2 ** 36 - 5;

const hashOf = (text: string): string =>
  [...text]
    .reduce(
      (hash, char) => (hash * 65_599 + char.charCodeAt(0)) % HASH_MODULUS,
      0,
    )
    .toString(32);

/** The same for 3 April and 4 March, so that a file read in the other order is still the same file. */
function dayKey(at: EpochMs): string {
  const date = new Date(at);
  const [month, day] = [date.getMonth() + 1, date.getDate()];
  const rest = isUndated(at)
    ? 0
    : Math.min(month * 100 + day, day * 100 + month);
  return String(date.getFullYear() * 10000 + rest);
}

/**
 * A load's id is what the file says about it: day_minute_ticket_amount_name_nth. Two phones that import one file
 * thus write the same records, and a later file can be held against them.
 */
function idMaker(saved: SavedLoad[]): (load: Load) => string {
  const [dayOf, nameOf] = [remembering(dayKey), remembering(hashOf)];
  const taken = new Set(saved.map(({id}) => id));
  const lastNths = new Map<string, number>();
  return ({harvestedAt, minute, ticket, amount, field}) => {
    const stem = `${dayOf(harvestedAt)}_${minute}_${ticket}_${amount}_${nameOf(field.key)}_`;
    let nth = (lastNths.get(stem) ?? 0) + 1;
    while (taken.size > 0 && taken.has(stem + nth)) {
      nth++;
    }
    lastNths.set(stem, nth);
    return stem + nth;
  };
}

/** An earlier load is looked for wherever its name goes now, or else in its field: the cart may have renamed that. */
function repeatsByField(
  loads: Load[],
  matches: FieldMatches,
  saved: SavedLoad[],
  lookalikesAreNew: boolean,
): Repeats<{load: Load}>[] {
  const dayOf = remembering(dayKey);
  const placeOf = (key: string): string => matches.get(key) ?? key;
  const places = new Map(
    [...matches.keys()].map(key => [hashOf(key), placeOf(key)]),
  );
  const earlier = saved.map(({id, fieldId, weightKg, importId}) => {
    const parts = id.split('_');
    const place = places.get(parts[4]) ?? fieldId;
    return {
      day: parts[0],
      minute: parts[1],
      ticket: parts[2],
      amount: +parts[3],
      weightKg,
      place,
      importId,
    };
  });
  const held = groupBy(earlier, load => load.place);
  const inFile = [...groupBy(loads, load => placeOf(load.field.key))];
  return inFile
    .filter(([place]) => held.has(place))
    .map(([place, group]) => {
      const known = group.map(load => {
        const {harvestedAt, minute, ticket, amount, weightKg} = load;
        return {
          day: dayOf(harvestedAt),
          minute,
          ticket,
          amount,
          weightKg,
          load,
        };
      });
      return findRepeats(known, held.get(place)!, lookalikesAreNew);
    });
}

/** What importing the loads would add to those that are saved. */
export function planImport(
  loads: Load[],
  matches: FieldMatches,
  saved: SavedLoad[],
  lookalikesAreNew: boolean,
): ImportPlan {
  const found = repeatsByField(loads, matches, saved, lookalikesAreNew);
  const repeats = new Set(
    found.flatMap(each => each.repeats.map(({load}) => load)),
  );
  const fresh = loads.filter(load => !repeats.has(load));
  const added = new Map(totalsByName(fresh).map(total => [total.key, total]));
  const idOf = idMaker(saved);
  return {
    names: totalsByName(loads).map(total => {
      const {loadCount = 0, weightKg = 0} = added.get(total.key) ?? {};
      return {
        ...total,
        loadCount,
        weightKg,
        repeatCount: total.loadCount - loadCount,
      };
    }),
    loads: fresh
      .filter(load => matches.get(load.field.key))
      .map(load => ({
        id: idOf(load),
        fieldId: matches.get(load.field.key)!,
        crop: load.crop,
        weightKg: load.weightKg,
        harvestedAt: load.harvestedAt,
      })),
    lookalikeCount: found.reduce((sum, each) => sum + each.lookalikeCount, 0),
    besideCount: found.reduce((sum, each) => sum + each.besideCount, 0),
  };
}
