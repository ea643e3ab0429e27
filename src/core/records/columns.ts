/** What a column may hold. Forms, the phone database and the server all read these rules. */
export type Column = {nullable?: boolean; added?: boolean} & (
  | {kind: 'text'; minLength: number; maxLength: number}
  | {kind: 'number'; min: number; max: number; integer?: boolean}
  | {kind: 'choice'; values: readonly string[]}
  | {kind: 'flag'}
  | {kind: 'time'}
  | {kind: 'list'; item: Column; minLength: number; maxLength: number}
  | {kind: 'object'; columns: Record<string, Column>}
);

interface Kinds<C> {
  text: string;
  number: number;
  flag: boolean;
  time: number;
  choice: C extends {values: readonly (infer Choice)[]} ? Choice : never;
  list: C extends {item: infer Item} ? ValueOf<Item>[] : never;
  object: C extends {columns: infer Columns} ? RecordOf<Columns> : never;
}

type ValueOf<C> = C extends {kind: keyof Kinds<C>}
  ? Kinds<C>[C['kind']] | (C extends {nullable: true} ? null : never)
  : never;

type Added<T> = {
  [N in keyof T]: T[N] extends {added: true} ? N : never;
}[keyof T];

/** The type of a record that has these columns. */
export type RecordOf<T> = {[N in keyof Omit<T, Added<T>>]: ValueOf<T[N]>} & {
  [N in keyof Pick<T, Added<T>>]?: ValueOf<T[N]>;
};

export const flag = {kind: 'flag'} as const;
export const time = {kind: 'time'} as const;

export const text = (minLength: number, maxLength: number) =>
  ({kind: 'text', minLength, maxLength}) as const;

export const number = (min: number, max: number) =>
  ({kind: 'number', min, max}) as const;

export const integer = (min: number, max: number) =>
  ({...number(min, max), integer: true}) as const;

export const choice = <const Choice extends string>(...values: Choice[]) =>
  ({kind: 'choice', values}) as const;

export const list = <Item extends Column>(
  item: Item,
  minLength: number,
  maxLength: number,
) => ({kind: 'list', item, minLength, maxLength}) as const;

export const object = <T extends Record<string, Column>>(columns: T) =>
  ({kind: 'object', columns}) as const;

export const nullable = <C extends Column>(column: C) =>
  ({...column, nullable: true}) as const;

/** A column that the first release lacked. A record may leave it out. */
export const added = <C extends Column>(column: C) =>
  ({...nullable(column), added: true}) as const;
