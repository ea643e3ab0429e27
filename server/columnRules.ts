import {z} from 'zod';
import type {Column} from '../src/core/records/columns';
import {TABLES} from '../src/core/records/tables';

/** Every time is kept as `toISOString` writes it. That call is slow, so a time in that form is left alone. */
const time = z.union(
  [
    z.iso.datetime({precision: 3}),
    z
      .union([z.iso.datetime({offset: true}), z.iso.date()])
      .transform(text => new Date(text).toISOString()),
  ],
  'expected an ISO 8601 time',
);

function required(column: Column): z.ZodType {
  switch (column.kind) {
    case 'text':
      return z.string().min(column.minLength).max(column.maxLength);
    case 'number':
      return (column.integer ? z.int() : z.number())
        .min(column.min)
        .max(column.max);
    case 'choice':
      return z.enum(column.values);
    case 'flag':
      return z.boolean();
    case 'time':
      return time;
    case 'list':
      return boundedList(
        columnRule(column.item),
        column.minLength,
        column.maxLength,
      );
    case 'object':
      return objectRule(column.columns);
  }
}

/** Checks the length first, so that a huge list is refused without reading its items. */
const boundedList = <Item>(
  item: z.ZodType<Item>,
  minLength: number,
  maxLength: number,
): z.ZodType<Item[]> =>
  z.array(z.unknown()).min(minLength).max(maxLength).pipe(z.array(item));

export const columnRule = (column: Column): z.ZodType =>
  column.nullable
    ? required(column).nullable().default(null)
    : required(column);

/** Gives the columns in their declared order, with times in UTC and unknown keys dropped. */
export const objectRule = (
  columns: Record<string, Column>,
  ruleOf = columnRule,
): z.ZodObject =>
  z.object(
    Object.fromEntries(
      Object.entries(columns).map(([name, column]) => [name, ruleOf(column)]),
    ),
  );

/** An id is stored outside JSON, where the two databases would not treat broken text alike. */
export const idRule = (columnRule(TABLES.fields.id) as z.ZodString).regex(
  /^[^\p{Cc}\p{Cs}]*$/u,
  'expected printable text',
);

/** A nullable column that a record leaves out stays out, so that it erases nothing. */
export const recordRule = (columns: Record<string, Column>): z.ZodObject =>
  objectRule(columns, column =>
    column.nullable ? required(column).nullish() : required(column),
  ).extend({id: idRule});
