/** The index of the last item whose key is at most `limit`, or −1. Keys must not fall. */
export function lastIndexUpTo<T>(
  items: readonly T[],
  keyOf: (item: T) => number,
  limit: number,
): number {
  let low = -1;
  let high = items.length - 1;
  if (high >= 0 && keyOf(items[high]) <= limit) {
    return high;
  }
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (keyOf(items[middle]) <= limit) {
      low = middle;
    } else {
      high = middle - 1;
    }
  }
  return low;
}

/** Keeps at least the newest `count` items, dropping in batches so that a push stays cheap. Returns how many went. */
export function keepNewest(items: unknown[], count: number): number {
  return items.length > count * 1.25
    ? items.splice(0, items.length - count).length
    : 0;
}
