interface Option<Value> {
  value: Value;
  label: string;
}

export interface OptionsProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
  /** What a list shows until something is chosen. */
  prompt?: string;
}

export const capitalised = (word: string): string =>
  word[0].toUpperCase() + word.slice(1);

/** For a column's choices, which are plain words. */
export const optionsOf = <Value extends string>(
  values: readonly Value[],
): Option<Value>[] => values.map(value => ({value, label: capitalised(value)}));

/** For fields, products or equipment. Each value is an id. */
export const optionsByName = (
  records: readonly {id: string; name: string}[],
): Option<string>[] => records.map(({id, name}) => ({value: id, label: name}));
