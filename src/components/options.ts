interface Choice<Value> {
  value: Value;
  label: string;
}

/** What a segmented control, a set of chips and a picker all take. */
export interface OptionsProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
}

export const capitalised = (word: string): string =>
  word[0].toUpperCase() + word.slice(1);

/** For a column's choices, which are plain words. */
export const optionsOf = <Value extends string>(
  values: readonly Value[],
): Choice<Value>[] => values.map(value => ({value, label: capitalised(value)}));

/** For fields, products or equipment. Each value is an id. */
export const optionsByName = (
  records: readonly {id: string; name: string}[],
): Choice<string>[] => records.map(({id, name}) => ({value: id, label: name}));
