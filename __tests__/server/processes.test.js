import {execFile} from 'child_process';
import {join} from 'path';
import {promisify} from 'util';
import {spawnServer} from '../../bench/support/serverProcess';
import {afterThisTest} from '../support/cleanups';
import {
  clientOf,
  ENGINES,
  envFor,
  field,
  idsOf,
  many,
  newLocation,
  sample,
} from './harness';

async function start(location) {
  const server = await spawnServer(envFor(location));
  afterThisTest(() => server.stop());
  return {...server, client: token => clientOf(fetch, server.url, token)};
}

describe.each(ENGINES)('server processes on %s', engine => {
  test('a kill in the middle of pushes loses nothing acknowledged, and leaves no half push', async () => {
    const location = await newLocation(engine);
    const first = await start(location);
    const client = await first.client().signUp();
    const acknowledged = [];
    const pushUntilKilled = async phone => {
      for (let page = 0; ; page++) {
        const records = many(200, sample, `${phone}-${page}-`);
        expect((await client.push(records)).status).toBe(200);
        if (acknowledged.push(...idsOf({records})) >= 2000) {
          await first.stop('SIGKILL');
        }
      }
    };
    const ends = await Promise.allSettled(many(4, pushUntilKilled));
    for (const {reason} of ends) {
      expect(reason.message).toMatch(/fetch failed|terminated/);
    }

    const second = await start(location);
    const kept = new Set(idsOf(await second.client(client.token).pullAll()));
    expect(acknowledged.filter(id => !kept.has(id))).toEqual([]);
    expect(kept.size % 200).toBe(0);
  });

  test('pushes through two processes never make a pull skip or repeat a record', async () => {
    const location = await newLocation(engine);
    const servers = [await start(location), await start(location)];
    const {token} = await servers[0].client().signUp();
    const clients = servers.map(server => server.client(token));
    const sent = [];
    let pushing = true;
    // Large and small pushes race, so that an early starter often finishes late.
    const pushes = Promise.all(
      [1, 150, 2, 100, 3, 50].map(async (size, phone) => {
        for (let page = 0; page < 12; page++) {
          const make = page % 2 ? field : sample;
          const records = many(size, make, `${phone}-${page}-`);
          sent.push(...idsOf({records}));
          const reply = await clients[(phone + page) % 2].push(records);
          expect(reply.status).toBe(200);
        }
      }),
    ).finally(() => (pushing = false));

    const received = [];
    for (let turn = 0, cursor = '', last = false; !last; turn++) {
      last = !pushing;
      const pulled = await clients[turn % 2].pullAll(cursor);
      received.push(...idsOf(pulled));
      cursor = pulled.cursor;
    }
    await pushes;
    expect(received.sort()).toEqual(sent.sort());
  });

  test('the host resets a password beside a running server, which prints no secret', async () => {
    const location = await newLocation(engine);
    const server = await start(location);
    const client = await server.client().signUp();
    const reset = (email, where = location) =>
      promisify(execFile)(
        process.execPath,
        [
          ...['--import', 'tsx', join(__dirname, '../../cli/main.ts')],
          ...['reset-password', email],
        ],
        {env: {...process.env, ...envFor(where)}},
      );

    const {stdout} = await reset('Grower@example.com');
    const [, password] = stdout.match(/: (\S+)/);
    expect((await client.pull()).status).toBe(401);
    expect((await client.signIn(client.user.email, password)).status).toBe(200);
    await expect(reset('nobody@example.com')).rejects.toThrow('no account');
    await expect(
      reset(client.user.email, await newLocation('SQLite')),
    ).rejects.toThrow('no database at');
    expect(server.output()).toBe(
      `Planter Tracker server listening on ${server.url}\n`,
    );
  });
});
