/** What a column may hold. Forms, the phone database and the server all read these rules. */
export type Column = {nullable?: boolean} & (
  | {kind: 'text'; minLength: number; maxLength: number}
  | {kind: 'number'; min: number; max: number; integer?: boolean}
  | {kind: 'choice'; values: readonly string[]}
  | {kind: 'flag'}
  | {kind: 'time'}
  | {kind: 'list'; item: Column; minLength: number; maxLength: number}
  | {kind: 'object'; columns: Record<string, Column>}
);

export const flag = {kind: 'flag'} as const;
export const time = {kind: 'time'} as const;

export const text = (minLength: number, maxLength: number) =>
  ({kind: 'text', minLength, maxLength}) as const;

export const number = (min: number, max: number) =>
  ({kind: 'number', min, max}) as const;

export const integer = (min: number, max: number) =>
  ({...number(min, max), integer: true}) as const;

export const choice = (values: readonly string[]) =>
  ({kind: 'choice', values}) as const;

export const list = <Item extends Column>(
  item: Item,
  minLength: number,
  maxLength: number,
) => ({kind: 'list', item, minLength, maxLength}) as const;

export const object = (columns: Record<string, Column>) =>
  ({kind: 'object', columns}) as const;

export const nullable = <C extends Column>(column: C) => ({
  ...column,
  nullable: true,
});
