import {shareCodeProblem} from '../../src/core/sync/live';
import {DAY_MS, ENGINES, iso, NOW, openServer} from './harness';

const PLANTER = {deviceName: 'Planter', tanksKg: [510, 495], state: 'applying'};

describe.each(ENGINES)('sharing on %s', engine => {
  let server;
  let owner;
  let viewer;
  const share = async enabled =>
    (await owner.call('PUT', '/sharing', {enabled})).shareCode;
  const publish = (changes = {}) =>
    owner.call('PUT', '/live', {deviceId: 'cab-1', ...PLANTER, ...changes});
  const watch = (code, client = viewer) =>
    client.call('GET', `/live/${encodeURIComponent(code)}`);

  beforeEach(async () => {
    server = await openServer(engine);
    owner = await server.signUp();
    viewer = await server.signUp('driver@example.com');
  });

  test("a code in any case shows the weights, aged by the server's clock", async () => {
    const code = await share(true);
    expect(shareCodeProblem(code)).toBeNull();
    expect(await watch(code)).toMatchObject({status: 200, devices: []});

    await publish({updatedAt: iso(0)});
    server.nowMs += 45_000;
    const device = {...PLANTER, updatedAt: iso(NOW), ageMs: 45_000};
    expect(
      await watch(`${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase()),
    ).toEqual({status: 200, ...device, devices: [device]});
  });

  test('two phones that turn sharing on together get one code', async () => {
    const [first, second] = await Promise.all([share(true), share(true)]);
    expect(second).toBe(first);
    expect((await owner.call('GET', '/sharing')).shareCode).toBe(first);
    expect((await viewer.call('GET', '/sharing')).shareCode).toBeNull();
  });

  test('two cabs on one login do not overwrite each other, and a retired one drops off', async () => {
    const code = await share(true);
    await Promise.all([publish(), publish({deviceId: 'cab-2'})]);
    server.nowMs += 2000;
    await publish({deviceId: 'cab-2', deviceName: 'Tender', tanksKg: [4000]});
    expect(await watch(code)).toMatchObject({
      deviceName: 'Tender',
      devices: [{tanksKg: [4000]}, {tanksKg: [510, 495]}],
    });
    server.nowMs += 2 * DAY_MS;
    await publish();
    expect((await watch(code)).devices).toHaveLength(1);
  });

  test('a revoked code never works again, and its weights are gone', async () => {
    const old = await share(true);
    await publish();
    expect(await share(false)).toBeNull();
    expect((await publish()).status).toBe(403);

    const fresh = await share(true);
    expect((await watch(fresh)).devices).toEqual([]);
    expect(await watch(old)).toEqual(await watch('22222222'));
    expect((await watch(old)).status).toBe(404);
  });

  test('a code is view-only, and bad weights are refused', async () => {
    const shareCode = await share(true);
    const theirs = {deviceId: 'cab-1', shareCode, ...PLANTER};
    expect((await viewer.call('PUT', '/live', theirs)).status).toBe(403);
    expect((await server.client(shareCode).pull()).status).toBe(401);
    for (const bad of [{tanksKg: [1, 2, 3]}, {tanksKg: ['1']}, {state: 4}]) {
      expect((await publish(bad)).status).toBe(400);
    }
    expect((await watch(shareCode)).devices).toEqual([]);
  });

  test('wrong codes are limited for each phone, across processes, and revoked ones are not counted', async () => {
    const twin = await openServer(engine, {location: server.location});
    const revoked = await share(true);
    await share(false);
    const code = await share(true);
    await publish();
    await watch(code);
    for (let guess = 0; guess < 20; guess++) {
      expect((await watch(revoked)).status).toBe(404);
      expect((await watch(`WRONG\0${guess}`)).status).toBe(404);
    }
    expect((await watch(code, twin.client(viewer.token))).status).toBe(429);
    expect((await watch(code)).status).toBe(200);

    const {token} = await viewer.signIn('driver@example.com');
    expect(await watch(code, twin.client(token))).toMatchObject(PLANTER);
  });

  test('a fault is logged without the code or the token', async () => {
    const code = await share(true);
    await server.backend.store.schema.dropTable('liveWeights').execute();
    expect(await watch(code)).toEqual({
      status: 500,
      message: 'The server has a fault. Try again in a while.',
    });
    expect((await publish()).status).toBe(500);
    const log = server.logged.join('\n');
    expect(log).toContain('GET /live/:shareCode');
    expect(log).not.toContain(code);
    expect(log).not.toContain(viewer.token);
  });
});
