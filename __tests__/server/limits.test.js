import {once} from 'events';
import {sql} from 'kysely';
import {connect} from 'net';
import {spawnServer} from '../../bench/support/serverProcess';
import {afterThisTest} from '../support/cleanups';
import {
  clientOf,
  DAY_MS,
  ENGINES,
  envFor,
  many,
  newLocation,
  openServer,
  PASSWORD,
  sample,
} from './harness';

const tally = replies =>
  replies.reduce(
    (counts, {status}) => ({...counts, [status]: (counts[status] ?? 0) + 1}),
    {},
  );

/** Sends a push's headers and its first byte. */
function beginUpload(url, {token}, bytes) {
  const upload = connect(new URL(url).port, '127.0.0.1');
  upload.write(
    `POST /sync/push HTTP/1.1\r\nHost: farm\r\nAuthorization: Bearer ${token}\r\n` +
      `Content-Type: application/json\r\nContent-Length: ${bytes}\r\n\r\n{`,
  );
  afterThisTest(() => upload.destroy());
  return upload.setEncoding('utf8').on('error', () => {});
}

/** Each makes the database answer a write as it does when its disk is full, or stop doing so. */
const DISKS = {
  SQLite: full => `PRAGMA max_page_count = ${full ? 1 : 1e6}`,
  PostgreSQL: full =>
    full
      ? `CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS
           'BEGIN RAISE disk_full USING MESSAGE = ''disk is full''; END';
         CREATE TRIGGER fail BEFORE INSERT ON records EXECUTE FUNCTION fail()`
      : 'DROP TRIGGER fail ON records',
};

describe.each(ENGINES)('limits on %s', engine => {
  test('a flood of sign-ups is cut short, and a sign-in goes ahead of it', async () => {
    const server = await openServer(engine);
    const {user} = await server.signUp();
    const answered = [];
    const signUp = async name => {
      const reply = await server.client().call('POST', '/auth/signup', {
        email: `${name}@example.com`,
        password: PASSWORD,
      });
      answered.push(reply);
      return reply;
    };
    const flood = Promise.all(many(150, signUp));
    expect((await server.client().signIn(user.email)).status).toBe(200);
    expect(tally(answered)[200] ?? 0).toBeLessThan(50);
    expect(await flood).toContainEqual({
      status: 429,
      message: expect.stringMatching(
        /^Too many sign-ins from your address at once/,
      ),
    });

    while ((await signUp(`late${answered.length}`)).status === 200) {}
    expect(tally(answered)[200]).toBe(99);
    expect(answered.at(-1).message).toBe(
      'Too many sign-ups from your address. Try again in 10 min.',
    );
  });

  test('wrong codes sent together, even to two processes, get no more answers than the limit', async () => {
    const server = await openServer(engine);
    const twin = await openServer(engine, {location: server.location});
    const replies = await Promise.all(
      [server, twin].flatMap(each =>
        many(40, () => each.client().call('GET', '/live/22222222')),
      ),
    );
    expect(tally(replies)).toEqual({404: 20, 429: 60});
  });

  test('an account shares from 100 devices in a day, and those carry on', async () => {
    const server = await openServer(engine);
    const owner = await server.signUp();
    await owner.call('PUT', '/sharing', {enabled: true});
    const publish = deviceId =>
      owner.call('PUT', '/live', {
        deviceId,
        deviceName: 'Drill',
        tanksKg: [5],
        state: 'idle',
      });
    await Promise.all(many(70, publish, 'cab'));
    const late = await Promise.all(many(70, publish));
    expect(tally(late)).toEqual({200: 30, 429: 40});
    expect((await publish('new')).message).toMatch(/at most 100 devices/);
    expect((await publish('cab0')).status).toBe(200);

    server.nowMs += 2 * DAY_MS;
    expect((await publish('new')).status).toBe(200);
    expect(
      await server.backend.store
        .selectFrom('liveWeights')
        .selectAll()
        .execute(),
    ).toHaveLength(1);
  });

  test('a full disk is named to the phone, in the log and by /health', async () => {
    const server = await openServer(engine);
    const client = await server.signUp();
    const setFull = full =>
      sql.raw(DISKS[engine](full)).execute(server.backend.store);
    const message = expect.stringMatching(/disk is full/);
    await setFull(true);
    expect(await client.push(many(500, sample))).toEqual({
      status: 507,
      message,
    });
    expect(server.logged).toEqual([message]);
    expect(await client.call('GET', '/health')).toEqual({status: 503, message});
    expect((await client.pull()).records).toEqual([]);

    await setFull(false);
    expect((await client.push(many(500, sample))).status).toBe(200);
    server.nowMs += 5 * 60_000;
    expect((await client.call('GET', '/health')).status).toBe(200);
  });

  test('a body that is not sent as JSON gets a 415', async () => {
    const {app} = await openServer(engine);
    const reply = await app.inject({
      method: 'POST',
      url: '/auth/login',
      headers: {'content-type': 'text/plain'},
      payload: '{}',
    });
    expect(reply.statusCode).toBe(415);
  });

  test('uploads past 24 MiB for an account, or 96 for an address, are refused before their bodies come', async () => {
    const MIB = 1024 * 1024;
    const server = await openServer(engine);
    const url = await server.app.listen({port: 0, host: '127.0.0.1'});
    const [first, ...others] = await Promise.all(
      many(5, name => server.signUp(`${name}@example.com`)),
    );
    const refusedOf = async (client, count) => {
      const uploads = many(count, () => beginUpload(url, client, 4 * MIB));
      const [upload, text] = await Promise.race(
        uploads.map(async each => [each, ...(await once(each, 'data'))]),
      );
      return {uploads, upload, text};
    };

    const {uploads, upload, text} = await refusedOf(first, 7);
    expect(text).toMatch(/^HTTP\/1.1 429.*from this account at once/s);
    expect((await others[0].push([sample('s')])).status).toBe(200);

    // The sender is not cut off: it can finish, and use the connection again.
    upload.write(' '.repeat(4 * MIB - 1));
    upload.write('GET /health HTTP/1.1\r\nHost: farm\r\n\r\n');
    expect((await once(upload, 'data'))[0]).toMatch(/^HTTP\/1.1 200/);

    for (const client of others.slice(0, 3)) {
      await refusedOf(client, 7);
    }
    expect((await refusedOf(others[3], 1)).text).toMatch(
      /^HTTP\/1.1 429.*from your address at once/s,
    );

    uploads.forEach(each => each.destroy());
    const phone = clientOf(fetch, url, first.token);
    while ((await phone.push([sample('s')])).status !== 200) {}
  });

  test('an account holds 50 uploads open at most, and SIGTERM does not wait for them', async () => {
    const server = await spawnServer(envFor(await newLocation(engine)));
    afterThisTest(() => server.stop('SIGKILL'));
    const client = await clientOf(fetch, server.url).signUp();
    const uploads = many(60, () => beginUpload(server.url, client, 100));
    const pullUntil = async status => {
      while ((await client.pull()).status !== status) {}
    };
    await pullUntil(429);
    uploads.splice(0, 20).forEach(upload => upload.destroy());
    await pullUntil(200);

    await server.stop();
    expect(server.output()).toMatch(/^Planter Tracker server listening.*\n$/);
  });
});
