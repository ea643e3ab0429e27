import type {Column} from '../records/columns';
import {columnsOf, MAX_TANKS} from '../records/tables';
import type {EpochMs, TableName} from '../records/types';

export type Values = Record<string, unknown>;

/** When each part of a record was last edited. `OTHER_PARTS` stands for those that it does not name. */
export type Stamps = Record<string, EpochMs>;
export const OTHER_PARTS = '*';

/** Given what each version holds for a part, undefined where it has no such part, says what to keep. */
type Choose = (part: string, values: unknown[]) => unknown;

/** Columns that mean nothing apart from another, and so count as its part. */
const GOES_WITH: Record<string, string> = {
  lon: 'lat',
  finishedAt: 'state',
  lotId: 'productId',
  shareCode: 'shareEnabled',
};

export const same = (a: unknown, b: unknown): boolean =>
  a === b || JSON.stringify(a) === JSON.stringify(b);

function combineColumn(
  part: string,
  column: Column,
  values: unknown[],
  choose: Choose,
): unknown {
  const lists = values as (unknown[] | null | undefined)[];
  if (column.kind === 'list' && column.maxLength === MAX_TANKS) {
    const length = choose(
      part,
      lists.map(list => list && list.length),
    );
    return typeof length === 'number'
      ? Array.from({length}, (_, tank) =>
          choose(
            `${part}.${tank}`,
            lists.map(list => list && list[tank]),
          ),
        )
      : length;
  }
  if (
    column.kind === 'list' &&
    column.item.kind === 'choice' &&
    !column.nullable
  ) {
    const flags = new Set([...lists.flat(), ...column.item.values]);
    return [...flags].filter(
      flag =>
        flag &&
        choose(
          `${part}.${flag}`,
          lists.map(list => list?.includes(flag)),
        ),
    );
  }
  return choose(part, values);
}

/** Builds a record from versions of it, part by part. A part is a column, a tank's entry in a list, or one flag. */
export function combine(
  table: TableName,
  versions: object[],
  choose: Choose,
): Values {
  const combined: Values = {};
  for (const [name, column] of columnsOf(table)) {
    const values = versions.map(version => (version as Values)[name]);
    combined[name] =
      name === 'id' || name === 'updatedAt'
        ? values[0]
        : combineColumn(GOES_WITH[name] ?? name, column, values, choose);
  }
  return combined;
}

/** `held`, with only what was changed on the way from `from` to `edited`, and the parts in which that differs. */
export function applyEdit(
  table: TableName,
  held: object,
  from: object,
  edited: object,
): {record: Values; changed: string[]} {
  const changed: string[] = [];
  const record = combine(
    table,
    [held, from, edited],
    (part, [now, before, after]) => {
      const untouched = now !== undefined && same(before, after);
      if (after === undefined || untouched || same(now, after)) {
        return now;
      }
      changed.push(part);
      return after;
    },
  );
  return {record, changed};
}
