/** Hermes has no Map.groupBy. */
export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Works out each key's value once. */
export function remembering<Value, Key = string>(
  read: (key: Key) => Value,
): (key: Key) => Value {
  const seen = new Map<Key, Value>();
  return key => {
    let value = seen.get(key);
    if (value === undefined) {
      value = read(key);
      seen.set(key, value);
    }
    return value;
  };
}

export const sumOf = <Item>(
  items: readonly Item[],
  valueOf: (item: Item, index: number) => number,
): number => items.reduce((sum, item, index) => sum + valueOf(item, index), 0);

export const sum = (values: readonly number[]): number =>
  sumOf(values, value => value);
