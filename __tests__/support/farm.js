import {Database} from '../../src/database/Database';
import {openFarm} from '../../src/tasks/openFarm';
import {ServerClient} from '../../src/tasks/ServerClient';
import {seedRecords} from './seed';

/**
 * What a task is handed, signed in as the stand-in's user. `seed` is true, or changes for `seedRecords`.
 * `workspace.notices` lists what was notified. After `phone.kill()`, open it again for the same records.
 */
export async function openWorkspace(rig, {phone = rig.phone, seed} = {}) {
  const {devices} = phone;
  const {url, token, user} = rig.server;
  const database = await Database.open(
    await devices.openSql('farm.db'),
    devices.clock.wallMs,
  );
  if (seed) {
    await seedRecords(database, rig.machine, seed);
  }
  const notices = [];
  return {
    database,
    devices,
    notices,
    notifier: {notify: (title, body) => notices.push({title, body})},
    server: new ServerClient(devices.network, () => ({url, token})),
    userId: user.id,
    deviceId: `phone-${rig.phones.indexOf(phone) + 1}`,
  };
}

/** The same with every task running. A seeded farm is linked to its scale, whose weights have settled. */
export async function openTestFarm(rig, options = {}) {
  const farm = await openFarm(await openWorkspace(rig, options));
  if (options.seed) {
    await farm.scale.select('equipment');
    await rig.advance(5);
  }
  return farm;
}
