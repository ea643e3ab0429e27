import type {KeyValueStore, Statement} from '../../core/ports/storage';
import {DEFAULT_SETTINGS} from '../../core/records/settings';
import type {Settings} from '../../core/records/types';
import type {Database} from '../../database/Database';
import {remember} from './remembered';

const readSettings = async (database: Database): Promise<Settings> =>
  (await database.get('settings', DEFAULT_SETTINGS.id)) ?? DEFAULT_SETTINGS;

/** Saves only the change, so that a new phone's defaults never replace the backed-up settings. */
export async function saveSettings(
  database: Database,
  change: Partial<Settings>,
  alongside: Statement[] = [],
): Promise<void> {
  const from = await readSettings(database);
  await database.save(
    [{table: 'settings', record: {...from, ...change}, from}],
    alongside,
  );
}

/** Reports the settings now, and at each change on this phone or another, while the database is open. */
export async function followSettings(
  database: Database,
  keyValue: KeyValueStore,
  listener: (settings: Settings) => void,
): Promise<void> {
  const report = async (): Promise<void> => {
    const settings = await readSettings(database);
    listener(settings);
    // The copy only spares the next launch a flash of the wrong theme.
    remember(keyValue, 'settings', settings).catch(() => {});
  };
  database.subscribe(({tables}) => {
    if (tables.includes('settings')) {
      // The read can lose a race with signing out.
      report().catch(() => {});
    }
  });
  await report();
}
