import type {EpochMs} from '../src/core/records/types';
import type {Store} from './store/schema';

/** What every part of the server is handed. */
export interface Backend {
  store: Store;
  now(): EpochMs;
  /** Hears of each fault of the server's own. */
  log?(line: string): void;
  /** How much one account may store. */
  quotaMb?: number;
  /** scrypt's N for new passwords, where the default is too slow to test with. */
  passwordCost?: number;
}
