export const capitalised = (word: string): string =>
  word[0].toUpperCase() + word.slice(1);

/** Chips or segments for a column's choices, which are plain words. */
export const optionsOf = <Value extends string>(
  values: readonly Value[],
): {value: Value; label: string}[] =>
  values.map(value => ({value, label: capitalised(value)}));
