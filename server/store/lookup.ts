import type {Compilable, CompiledQuery} from 'kysely';
import type {Store} from './schema';

/** A query whose only parameter is its key, built once. Building it costs more than running it. */
export function lookup<Row>(
  build: (store: Store, key: string) => Compilable<Row>,
): (store: Store, key: string) => Promise<Row[]> {
  const built = new WeakMap<Store, CompiledQuery<Row>>();
  return async (store, key) => {
    const query = built.get(store) ?? build(store, '').compile();
    built.set(store, query);
    return (await store.executeQuery<Row>({...query, parameters: [key]})).rows;
  };
}
