import {memoryEngine} from '../../demo/sql/memoryEngine';
import {StrictDriver} from '../../demo/sql/StrictDriver';
import {Database} from '../../src/database/Database';

/** An empty SQLite that is as strict as Android 7's. `driver.failWrite(n)` fails the nth write from now. */
export async function openDriver() {
  return new StrictDriver(await memoryEngine());
}

export async function openDatabase({now = Date.now, driver} = {}) {
  return Database.open(driver ?? (await openDriver()), now);
}
