import {timeoutManager} from '@tanstack/react-query';
import {fromWire} from '../../../src/core/sync/wire';
import {Backup} from '../../../src/tasks/backup/Backup';
import {openWorkspace} from '../../support/farm';

/** A retry waits on a real timer of 0 ms, during which the rig's clock could run on by seconds. */
export const retryWithoutTimers = () =>
  timeoutManager.setTimeoutProvider({
    setTimeout: run => Promise.resolve().then(run),
    clearTimeout() {},
  });

/** The wire entries of the server's tests, as changes to save on a phone. */
export const changes = (...entries) =>
  entries
    .flat()
    .map(({table, record}) => ({table, record: fromWire(table, record)}));

/** Lists the calls that reach the rig's server. `before` and `after` run around the next one to a path. */
export function watchCalls(rig) {
  const {fetch} = rig.server;
  const hooks = [];
  const calls = [];
  const runHook = async (when, path) => {
    const at = hooks.findIndex(
      hook => hook.when === when && hook.path === path,
    );
    await (at >= 0 && hooks.splice(at, 1)[0].run());
  };
  rig.server.fetch = async (url, init) => {
    const path = new URL(url).pathname;
    const body = init.body && JSON.parse(init.body);
    const call = {path, body, atMs: rig.wallMs};
    calls.push(call);
    await runHook('before', path);
    const response = await fetch(url, init);
    call.reply = await response.clone().json();
    await runHook('after', path);
    return response;
  };
  return {
    to: path => calls.filter(call => call.path === path),
    before: (path, run) => hooks.push({when: 'before', path, run}),
    after: (path, run) => hooks.push({when: 'after', path, run}),
  };
}

/** A phone on which only the backup runs. */
export async function launchBackup(rig, {phone = rig.addPhone(), online} = {}) {
  if (online !== undefined) {
    phone.set({online});
  }
  const workspace = await openWorkspace(rig, {phone});
  const backup = new Backup(workspace);
  const states = [];
  backup.store.subscribe(state => states.push(state));
  await backup.start();
  await rig.settle();
  const {database} = workspace;
  return {
    phone,
    backup,
    database,
    states,
    state: backup.store.getState,
    save: (...entries) => database.save(changes(...entries)),
    nameOf: async id => (await database.get('fields', id))?.name,
  };
}
