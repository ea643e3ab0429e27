import {resetPassword} from '../../server/accounts/accounts';
import {serverOptions} from '../../server/environment';
import {openStandIn} from '../../server/standIn';
import {
  clientOf,
  DAY_MS,
  ENGINES,
  iso,
  NOW,
  openServer,
  PASSWORD,
} from './harness';

const EMAIL = 'grower@example.com';

describe.each(ENGINES)('accounts on %s', engine => {
  test('an email signs in however it is typed, and signs up only once', async () => {
    const server = await openServer(engine);
    const {user} = await server.signUp(' Grower@Example.com ');
    expect(user).toEqual({
      id: expect.any(String),
      email: EMAIL,
      createdAt: iso(NOW),
    });
    expect(await server.client().signIn('GROWER@example.com\n')).toEqual({
      status: 200,
      token: expect.any(String),
      user,
    });
    expect(
      await server
        .client()
        .call('POST', '/auth/signup', {email: EMAIL, password: PASSWORD}),
    ).toEqual({status: 409, message: expect.stringMatching(/already/)});
  });

  test('a bad form is refused in plain words', async () => {
    const client = (await openServer(engine)).client();
    for (const [form, words] of [
      [{}, /Enter your email/],
      [{email: 'grower', password: PASSWORD}, /such as/],
      [{email: 'a\0@example.com', password: PASSWORD}, /such as/],
      [{email: 'a\ud800@example.com', password: PASSWORD}, /such as/],
      [{email: EMAIL, password: 'seven77'}, /at least 8/],
      [{email: EMAIL, password: 'x'.repeat(201)}, /at most 200/],
      [{email: EMAIL, password: 12345678}, /Enter your password/],
    ]) {
      expect(await client.call('POST', '/auth/signup', form)).toEqual({
        status: 400,
        message: expect.stringMatching(words),
      });
    }
    const huge = await client.signIn(EMAIL, 'x'.repeat(20_000));
    expect(huge.status).toBe(413);
  });

  test('a wrong password and an unknown email get the same answer', async () => {
    const server = await openServer(engine);
    await server.signUp();
    const wrong = await server.client().signIn(EMAIL, 'not the one');
    expect(wrong.status).toBe(401);
    expect(await server.client().signIn('other@example.com')).toEqual(wrong);
  });

  test('the database holds neither password nor token', async () => {
    const server = await openServer(engine);
    const {token} = await server.signUp();
    const rows = await server.backend.store
      .selectFrom(['users', 'tokens'])
      .selectAll()
      .execute();
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(PASSWORD);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  test('signing out revokes one token, and a password reset revokes all', async () => {
    const server = await openServer(engine);
    const first = await server.signUp();
    const second = server.client((await first.signIn(EMAIL)).token);
    await first.call('POST', '/auth/logout');
    expect((await first.pull()).status).toBe(401);
    expect((await second.pull()).status).toBe(200);

    await resetPassword(server.backend, {email: EMAIL, password: 'a new one'});
    expect((await second.pull()).status).toBe(401);
    expect((await first.signIn(EMAIL)).status).toBe(401);
    expect((await first.signIn(EMAIL, 'a new one')).status).toBe(200);
  });

  test('a token lasts while it is used once a season', async () => {
    const server = await openServer(engine);
    const client = await server.signUp();
    for (const [days, status] of [
      [365, 200],
      [365, 200],
      [401, 401],
    ]) {
      server.nowMs += days * DAY_MS;
      expect((await client.pull()).status).toBe(status);
    }
  });

  test('wrong passwords are limited without locking out the crew', async () => {
    const server = await openServer(engine);
    const from = address => server.client(null, {'x-forwarded-for': address});
    const signedIn = await server.signUp();
    await server.signUp('neighbour@example.com');
    const yard = from('192.0.2.1');
    for (let guess = 0; guess < 10; guess++) {
      expect((await yard.signIn(EMAIL, 'not the one')).status).toBe(401);
    }
    await server.restart();

    expect(await yard.signIn(EMAIL)).toEqual({
      status: 429,
      message: 'Too many wrong passwords. Try again in 10 min.',
    });
    expect((await yard.signIn('neighbour@example.com')).status).toBe(200);
    expect((await from('192.0.2.2').signIn(EMAIL)).status).toBe(200);
    expect((await signedIn.pull()).status).toBe(200);
    server.nowMs += 10 * 60_000;
    expect((await yard.signIn(EMAIL)).status).toBe(200);
  });

  test.each([
    ['when no proxy is trusted', 'none', n => `192.0.2.${n}`],
    ['within one IPv6 line', undefined, n => `2001:db8::${n}:1`],
    [
      "when they are the caller's own words",
      undefined,
      n => `192.0.2.${n}, 198.51.100.1`,
    ],
  ])(
    'forwarded addresses count as one %s',
    async (_, trustProxy, forwarded) => {
      const server = await openServer(engine, {trustProxy});
      const statuses = [];
      for (let guess = 0; guess <= 10; guess++) {
        const client = server.client(null, {
          'x-forwarded-for': forwarded(guess),
        });
        statuses.push((await client.signIn(EMAIL)).status);
      }
      expect(statuses.slice(-2)).toEqual([401, 429]);
    },
  );

  test('changing the password needs the old one, and signs out the other phones', async () => {
    const server = await openServer(engine);
    const office = await server.signUp();
    const cab = server.client((await office.signIn(EMAIL)).token);
    const change = (password, newPassword) =>
      office.call('PUT', '/account/password', {password, newPassword});
    expect((await change('not the one', 'a new one')).status).toBe(403);
    expect((await change(PASSWORD, 'short')).status).toBe(400);
    expect((await cab.pull()).status).toBe(200);

    expect((await change(PASSWORD, 'a new one')).status).toBe(200);
    expect((await office.pull()).status).toBe(200);
    expect((await cab.pull()).status).toBe(401);
    expect((await cab.signIn(EMAIL)).status).toBe(401);
    expect((await cab.signIn(EMAIL, 'a new one')).status).toBe(200);
  });
});

test('the stand-in has a fixed user, and can be set to fail', async () => {
  const standIn = await openStandIn();
  const client = clientOf(standIn.fetch, standIn.url, standIn.token);
  const {user} = await client.signIn(standIn.user.email, standIn.password);
  expect(user).toEqual(standIn.user);
  expect((await client.pull()).status).toBe(200);
  standIn.failure = 'error';
  expect((await client.pull()).status).toBe(503);
  standIn.failure = 'unreachable';
  await expect(client.pull()).rejects.toThrow('Network request failed');
  await standIn.close();
});

test('a bad PORT is named', () => {
  expect(() => serverOptions({PORT: 'eighty'})).toThrow('not "eighty"');
});
