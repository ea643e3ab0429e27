import {Account} from '../../../src/tasks/account/Account';
import {recall} from '../../../src/tasks/account/remembered';
import {openRig} from '../../support/rig';

const FIELD = {
  id: 'field',
  name: 'North 160',
  areaHa: 64,
  lat: null,
  lon: null,
};

let rig;
let credentials;

beforeEach(async () => {
  rig = await openRig();
  credentials = {
    serverUrl: rig.server.url,
    email: rig.server.user.email,
    password: rig.server.password,
  };
});

async function launch(devices = rig.phone.devices) {
  const account = new Account(devices, rig.server.url);
  await account.start();
  return account;
}

async function signedIn(devices) {
  const account = await launch(devices);
  await account.signIn('login', credentials);
  await rig.settle();
  return account;
}

const stateOf = account => account.store.getState();
const fieldsOf = account => stateOf(account).farm.database.list('fields');
const callWith = (token, method, path) =>
  rig.server.fetch(rig.server.url + path, {
    method,
    headers: {Authorization: `Bearer ${token}`},
  });
const cachedToken = async () =>
  (await recall(rig.phone.devices.keyValue, 'signIn')).token;

test("a refusal carries the server's words and opens nothing", async () => {
  const account = await launch();
  await expect(
    account.signIn('login', {...credentials, password: 'not the password'}),
  ).rejects.toThrow(/password/);
  expect(stateOf(account)).toMatchObject({phase: 'signedOut', farm: null});
});

test.each([
  {},
  null,
  {token: 'x', user: {id: '../farm', email: 'a@example.com'}},
])('the reply %j is no sign-in', async reply => {
  const account = await launch();
  rig.server.fetch = async () => Response.json(reply);
  await expect(account.signIn('login', credentials)).rejects.toThrow(
    'is not a Planter Tracker server',
  );
});

test('a cached sign-in opens the same records, settings and device id with no server', async () => {
  const first = await signedIn();
  const {database, deviceId} = stateOf(first).farm;
  await database.put('fields', FIELD);
  await Promise.all([
    first.changeSettings({theme: 'dark'}),
    first.changeSettings({weightUnit: 'bu'}),
  ]);
  await rig.settle();
  rig.phone.kill();
  rig.server.failure = 'unreachable';

  const second = new Account(rig.phone.devices, rig.server.url);
  const themesBeforeOpen = [];
  second.store.subscribe(
    state =>
      state.phase === 'starting' && themesBeforeOpen.push(state.settings.theme),
  );
  await second.start();
  expect(stateOf(second)).toMatchObject({
    phase: 'open',
    settings: {theme: 'dark', weightUnit: 'bu'},
    farm: {deviceId},
  });
  expect(themesBeforeOpen[0]).toBe('dark');
  expect(await fieldsOf(second)).toMatchObject([FIELD]);
});

test("a new phone takes the account's settings, and has a device id of its own", async () => {
  const first = await signedIn();
  await first.changeSettings({weightUnit: 'kg'});
  await rig.advance(5);
  const second = await signedIn(rig.addPhone().devices);
  await rig.advance(5);
  expect(stateOf(second).settings.weightUnit).toBe('kg');
  expect(stateOf(second).farm.deviceId).not.toBe(stateOf(first).farm.deviceId);
});

test('signing out offline deletes nothing, and shows none of it to the next account', async () => {
  const account = await signedIn();
  rig.server.failure = 'unreachable';
  await stateOf(account).farm.database.put('fields', FIELD);
  await account.signOut();
  expect(stateOf(await launch()).phase).toBe('signedOut');

  rig.server.failure = null;
  await account.signIn('signup', {
    ...credentials,
    email: 'neighbour@example.com',
  });
  expect(await fieldsOf(account)).toEqual([]);
  await account.signOut();
  await account.signIn('login', credentials);
  expect(await fieldsOf(account)).toMatchObject([FIELD]);
});

test('signing out revokes the token', async () => {
  const account = await signedIn();
  const token = await cachedToken();
  await account.signOut();
  await rig.settle();
  expect((await callWith(token, 'GET', '/sync/pull?since=')).status).toBe(401);
});

test('a token goes only to the address that issued it', async () => {
  const calls = [];
  const {fetch} = rig.server;
  rig.server.fetch = (url, init) => {
    calls.push({
      origin: new URL(url).origin,
      authorization: init.headers.Authorization,
    });
    return fetch(url, init);
  };
  const account = await signedIn();
  const firstToken = await cachedToken();
  await account.signOut();
  await account.signIn('login', {
    ...credentials,
    serverUrl: 'http://second.invalid',
  });
  await rig.advance(5);
  const originsOf = token =>
    new Set(
      calls
        .filter(call => call.authorization === `Bearer ${token}`)
        .map(call => call.origin),
    );
  expect(originsOf(firstToken)).toEqual(new Set([rig.server.url]));
  expect(originsOf(await cachedToken())).toEqual(
    new Set(['http://second.invalid']),
  );
});

test('an expired token is renewed without closing the farm, and backup works again', async () => {
  const account = await signedIn();
  const {farm} = stateOf(account);
  await callWith(await cachedToken(), 'POST', '/auth/logout');
  await farm.database.put('fields', FIELD);
  await rig.advance(10);
  expect(stateOf(account).expired).toBe(true);
  expect(rig.phone.requests).toEqual(['buzz']);

  await expect(account.signInAgain('not the password')).rejects.toThrow(
    /password/,
  );
  await account.signInAgain(credentials.password);
  await farm.backup.backUpNow();
  expect(stateOf(account).expired).toBe(false);
  expect(stateOf(account).farm).toBe(farm);
  expect(farm.backup.store.getState().waiting).toBe(0);
});

test('a database that will not open says why, and can be tried again', async () => {
  const {devices} = rig.phone;
  const openSql = jest
    .fn(devices.openSql)
    .mockRejectedValueOnce({message: 'The disk is full'});
  const account = await signedIn({...devices, openSql});
  expect(stateOf(account)).toMatchObject({
    phase: 'failed',
    problem: 'The disk is full',
  });
  await account.start();
  expect(stateOf(account).phase).toBe('open');
});

test('an account whose deletion went through unanswered is still erased here', async () => {
  const account = await signedIn();
  const {fetch} = rig.server;
  let lost = false;
  rig.server.fetch = async (url, init) => {
    const reply = await fetch(url, init);
    if (init.method === 'DELETE' && !lost) {
      lost = true;
      throw new TypeError('Network request failed');
    }
    return reply;
  };
  await account.deleteAccount(credentials.password);
  expect(lost).toBe(true);
  expect(stateOf(account).phase).toBe('signedOut');
  expect(rig.phone.parts.engines.size).toBe(0);
});

test('a deletion that the server never hears of leaves everything', async () => {
  const account = await signedIn();
  await stateOf(account).farm.database.put('fields', FIELD);
  rig.server.failure = 'unreachable';
  await expect(account.deleteAccount(credentials.password)).rejects.toThrow(
    'No answer',
  );
  expect(await fieldsOf(account)).toMatchObject([FIELD]);
});
