import {groupBy, sumOf} from '../collections';
import {nameKey} from '../forms/search';
import type {Field} from '../records/types';
import type {Harvest} from './readHarvest';
import {fieldOf, tally} from './repeats';
import {hashOf, withOrigin, type SavedLoad} from './savedLoads';

export interface ImportChoices {
  importId: string;
  /** The hash of its text. */
  file: string;
  /** The field that the user chose for a name in the file; null skips that name. */
  matches: Map<string, string | null>;
  otherCart?: boolean;
}

export interface PlannedName {
  name: string;
  /** Undefined until the user has chosen. */
  fieldId?: string | null;
  weightKg: number;
  loads: SavedLoad[];
}

export interface ImportPlan {
  /** Those that are not simply a field's name come first. */
  names: PlannedName[];
  /** Every load that has a field, repeats included. */
  loads: SavedLoad[];
  /** How many of them are added, moved or corrected. */
  newsCount: number;
}

const REPEATED = 'already imported';

function outcomeOf(load: SavedLoad): string {
  const earlier = load.copies.filter(copy => copy !== load);
  if (earlier.length === 0) {
    return 'to add';
  }
  if (fieldOf(earlier) !== load.fieldId) {
    return 'moved from another field';
  }
  const before = earlier.find(copy => copy.file === load.file);
  const same = before
    ? before.weightKg === load.weightKg &&
      before.day === load.day &&
      before.otherCart === load.otherCart
    : load.copies[0] !== load;
  return same ? REPEATED : 'corrected';
}

/** What importing a file would do. Until the user says otherwise, a name goes where it last went, or else to its one namesake. */
export function planImport(
  harvest: Harvest,
  {fields, saved}: {fields: Field[]; saved: SavedLoad[]},
  {importId, file, matches, otherCart}: ImportChoices,
): ImportPlan {
  const byName = groupBy(fields, field => nameKey(field.name));
  const lastWent = new Map(saved.map(load => [load.name, load.fieldId]));
  otherCart ??= saved.some(load => load.file === file && load.otherCart);

  const names = harvest.names.map(({name, loads}) => {
    const hash = hashOf(nameKey(name));
    const [namesake, rival] = byName.get(nameKey(name)) ?? [];
    const usual =
      fields.find(({id}) => id === lastWent.get(hash)) ??
      (rival ? undefined : namesake);
    const fieldId = matches.has(name) ? matches.get(name) : usual?.id;
    const origin = {
      importId,
      file,
      otherCart,
      name: hash,
      fieldId: fieldId ?? '',
      updatedAt: Infinity,
    };
    const drafts = loads.map(load => withOrigin(load, origin));
    const weightKg = sumOf(loads, load => load.weightKg);
    const plain = !!usual && usual === namesake;
    return {name, fieldId, weightKg, loads: drafts, plain};
  });
  const loads = names.flatMap(each => (each.fieldId ? each.loads : []));
  tally(saved.concat(loads));
  const newsCount = loads.filter(load => outcomeOf(load) !== REPEATED).length;
  names.sort((a, b) => Number(a.plain) - Number(b.plain));
  return {names, loads, newsCount};
}

/** What saving does with a name's loads, in words, and to how many. */
export function outcomesOf({fieldId, loads}: PlannedName): [string, number][] {
  return fieldId
    ? [...groupBy(loads, outcomeOf)].map(([words, own]) => [words, own.length])
    : [[fieldId === null ? 'skipped' : 'to match', loads.length]];
}
