import {setImmediate as nextTurn} from 'node:timers/promises';

const STRETCH_MS = 8;

/** `items.map(work)`, letting other accounts' calls in every few milliseconds. */
export async function pacedMap<Item, Result>(
  items: Item[],
  work: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  let untilMs = performance.now() + STRETCH_MS;
  for (const item of items) {
    results.push(work(item));
    if (performance.now() > untilMs) {
      await nextTurn();
      untilMs = performance.now() + STRETCH_MS;
    }
  }
  return results;
}
