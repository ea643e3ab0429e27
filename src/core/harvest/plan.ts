import {groupBy, sumOf} from '../collections';
import {nameKey} from '../forms/search';
import type {Field} from '../records/types';
import type {Harvest} from './readHarvest';
import {tally} from './repeats';
import {hashOf, idOf, unpack, type SavedLoad} from './savedLoads';

/** The field that the user chose for a name in the file; null skips that name. */
export type FieldMatches = Map<string, string | null>;

export interface PlannedName {
  name: string;
  /** Undefined until the user has chosen. */
  fieldId?: string | null;
  weightKg: number;
  /** What saving does with its loads, in words, and to how many. */
  counts: [outcome: string, count: number][];
}

export interface ImportPlan {
  /** Those that are not simply a field's name come first. */
  names: PlannedName[];
  /** Every load that has a field, repeats included. */
  loads: SavedLoad[];
  /** How many of them are added, moved or corrected. */
  newsCount: number;
  byWeightCount: number;
  otherCart: boolean;
  besideOthers: boolean;
}

const REPEATED = 'already imported';

/** What importing a file would do. Until the user says otherwise, a name goes where it last went, or else to its one namesake. */
export function planImport(
  harvest: Harvest,
  {fields, saved}: {fields: Field[]; saved: SavedLoad[]},
  {
    importId,
    file,
    matches,
    ...chosen
  }: {
    importId: string;
    file: string;
    matches: FieldMatches;
    otherCart?: boolean;
  },
): ImportPlan {
  const prefix = hashOf(importId);
  const byName = groupBy(fields, field => nameKey(field.name));
  const lastWent = new Map(saved.map(load => [load.name, load.fieldId]));
  const otherCart =
    chosen.otherCart ??
    saved.some(load => load.file === file && load.otherCart);

  const named = harvest.names.map(({name: written, loads}) => {
    const name = hashOf(nameKey(written));
    const [namesake, rival] = byName.get(nameKey(written)) ?? [];
    const usual =
      fields.find(({id}) => id === lastWent.get(name)) ??
      (rival ? undefined : namesake);
    const fieldId = matches.has(written) ? matches.get(written) : usual?.id;
    const drafts = fieldId
      ? loads.map(load =>
          unpack({
            id: idOf(prefix, load, name, file, otherCart),
            updatedAt: Infinity,
            importId,
            fieldId,
            crop: load.crop,
            weightKg: load.weightKg,
            harvestedAt: load.harvestedAt,
          }),
        )
      : [];
    return {
      written,
      fieldId,
      loads,
      drafts,
      plain: !!usual && usual === namesake,
    };
  });
  const loads = named.flatMap(({drafts}) => drafts);
  const [before, after] = [tally(saved), tally([...saved, ...loads])];

  const outcomeOf = ({key: own}: SavedLoad): string => {
    const key = after.repeats.get(own) ?? own;
    const [was, now] = [before.loads.get(key), after.loads.get(key)!];
    if (was?.fieldId !== now.fieldId) {
      return was ? 'moved from another field' : 'to add';
    }
    return was.weightKg === now.weightKg &&
      was.harvestedAt === now.harvestedAt &&
      (key === own || !before.loads.has(own))
      ? REPEATED
      : 'corrected';
  };
  const names = named
    .sort((a, b) => Number(a.plain) - Number(b.plain))
    .map((each): PlannedName => ({
      name: each.written,
      fieldId: each.fieldId,
      weightKg: sumOf(each.loads, load => load.weightKg),
      counts: each.fieldId
        ? [...groupBy(each.drafts, outcomeOf)].map(([outcome, group]) => [
            outcome,
            group.length,
          ])
        : [[each.fieldId === null ? 'skipped' : 'to match', each.loads.length]],
    }));
  return {
    names,
    loads,
    newsCount:
      loads.length -
      sumOf(names, ({counts}) => new Map(counts).get(REPEATED) ?? 0),
    byWeightCount: loads.filter(load => after.byWeight.has(load.key)).length,
    otherCart,
    besideOthers: after.beside.has(file),
  };
}
