import {setImmediate as nextTurn} from 'node:timers/promises';

const STRETCH_MS = 8;
const IDLE_TURN_MS = 0.1;
const MAX_WAIT_MS = 50;

/** Waits until nobody else has work, or for 50 ms. One turn is not enough, as Node accepts one connection in each. */
export async function giveWay(): Promise<void> {
  const untilMs = performance.now() + MAX_WAIT_MS;
  let turnMs = Infinity;
  while (turnMs > IDLE_TURN_MS && performance.now() < untilMs) {
    const fromMs = performance.now();
    await nextTurn();
    turnMs = performance.now() - fromMs;
  }
}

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
      await giveWay();
      untilMs = performance.now() + STRETCH_MS;
    }
  }
  return results;
}
