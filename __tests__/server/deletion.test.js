import {readdirSync, readFileSync} from 'fs';
import {join} from 'path';
import {closeAccount} from '../../server/accounts/deletion';
import {
  ENGINES,
  field,
  many,
  openServer,
  PASSWORD,
  sample,
  session,
} from './harness';

const EMAIL = 'grower@example.com';
const CAB = {
  deviceId: 'cab',
  deviceName: 'Hidden Valley',
  tanksKg: [5],
  state: 'idle',
};

async function everyRow({store}) {
  const rows = [];
  for (const {name} of await store.introspection.getTables()) {
    rows.push(...(await store.selectFrom(name).selectAll().execute()));
  }
  return JSON.stringify(rows);
}

describe.each(ENGINES)('deleting an account on %s', engine => {
  let server;
  let owner;
  const remove = password => owner.call('DELETE', '/account', {password});

  beforeEach(async () => {
    server = await openServer(engine);
    owner = await server.signUp();
    await owner.push([field('f', {name: 'Hidden Valley'}), session('s')]);
  });

  test("leaves nothing of it in any table, and all of a neighbour's", async () => {
    const neighbour = await server.signUp('neighbour@example.com');
    await neighbour.push([field('f')]);
    await owner.push(many(700, sample));
    const {store} = server.backend;
    // A table of a later version.
    await store
      .updateTable('records')
      .set({tableName: 'positions', lane: 7})
      .where('id', '=', 'r1')
      .execute();
    const {shareCode} = await owner.call('PUT', '/sharing', {enabled: true});
    await owner.call('PUT', '/live', CAB);

    const [reply] = await Promise.all([
      remove(PASSWORD),
      ...many(20, id => owner.push([field(id)])),
      ...many(20, () => owner.call('PUT', '/live', CAB)),
    ]);
    expect(reply).toEqual({status: 200});
    const traces = new RegExp(`${owner.user.id}|${EMAIL}|Hidden Valley`);
    expect(await everyRow(server.backend)).not.toMatch(traces);
    expect((await owner.pull()).status).toBe(401);
    expect((await owner.signIn(EMAIL)).status).toBe(401);
    expect((await neighbour.call('GET', `/live/${shareCode}`)).status).toBe(
      404,
    );
    expect((await neighbour.pull()).records).toEqual([field('f')]);
    expect(server.logged).toEqual([]);

    await server.restart();
    const {dataDir} = server.location;
    const files = dataDir ? readdirSync(dataDir) : [];
    expect(
      files.filter(name =>
        traces.test(readFileSync(join(dataDir, name), 'latin1')),
      ),
    ).toEqual([]);
    expect((await (await server.signUp()).pull()).records).toEqual([]);
  });

  test('needs the password, whose guesses are limited', async () => {
    expect((await remove(undefined)).status).toBe(400);
    for (let guess = 0; guess < 10; guess++) {
      expect((await remove('not the one')).status).toBe(403);
    }
    expect((await remove(PASSWORD)).status).toBe(429);
    expect((await owner.pull()).records).toHaveLength(2);
  });

  test('is finished at the next start if the server stops half way', async () => {
    await closeAccount(server.backend.store, owner.user.id);
    await server.restart();
    await server.app.ready();
    while ((await everyRow(server.backend)).includes(owner.user.id)) {
      await new Promise(setImmediate);
    }
    expect(await everyRow(server.backend)).not.toContain('Hidden Valley');
  });
});
