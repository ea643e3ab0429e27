import type {Devices, Notifier} from '../core/ports/devices';
import type {Database} from '../database/Database';
import type {ServerClient} from './ServerClient';

/** What each of a signed-in account's tasks is handed. */
export interface Workspace {
  database: Database;
  devices: Devices;
  notifier: Notifier;
  server: ServerClient;
  userId: string;
  /** Names this phone among those that share a login. */
  deviceId: string;
}
