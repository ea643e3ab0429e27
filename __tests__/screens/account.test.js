import {Linking} from 'react-native';
import {memoryEngine} from '../../demo/sql/memoryEngine';
import {recall} from '../../src/tasks/account/remembered';
import {openApp} from '../support/app';

const isHome = app => app.screen.queryByRole('tab', {name: 'Apply'}) !== null;

async function fillIn(app, email, password) {
  await app.type('Email', email);
  await app.type('Password', password);
}

test('signing up checks the entries, then opens Home', async () => {
  const app = await openApp({signedIn: false});
  await app.press('New here? Sign up');
  await fillIn(app, 'not an address', 'short');
  await app.press('Create account');
  expect(app.screen.getByText(/^Enter your email address/)).toBeOnTheScreen();
  expect(app.screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();

  await fillIn(app, ' New@Example.com ', 'long enough');
  await app.press('Create account');
  expect(isHome(app)).toBe(true);
});

test('a refusal and a silent server are shown inline, and what was typed stays', async () => {
  const app = await openApp({signedIn: false});
  await fillIn(app, app.server.user.email, 'not the password');
  await app.press('Sign in');
  expect(app.screen.getByText(/email.*password/i)).toBeOnTheScreen();

  app.server.failure = 'unreachable';
  await app.press('Sign in');
  expect(app.screen.getByText(/^No answer from the server/)).toBeOnTheScreen();
  expect(app.screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    true,
  );
  await app.press('Show password');
  expect(app.screen.getByDisplayValue('not the password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('a changed server address is tidied, used, and offered again after signing out', async () => {
  const app = await openApp({signedIn: false});
  const fetch = jest.spyOn(app.server, 'fetch');
  await app.press('Change server');
  await app.type('Server address', ' Farm.invalid/ ');
  await fillIn(app, app.server.user.email, app.server.password);
  await app.press('Sign in');
  expect(fetch.mock.calls[0][0]).toBe('https://farm.invalid/auth/login');

  await app.openTab('Settings');
  await app.press('Sign out');
  expect(app.screen.getByText(/^Everything is backed up\./)).toBeOnTheScreen();
  await app.press('Sign out');
  expect(app.screen.getByText(/Server: farm\.invalid/)).toBeOnTheScreen();
});

test('a cached sign-in opens Home offline, and signing out says what is not backed up', async () => {
  const app = await openApp({seed: true, switches: {online: false}});
  expect(isHome(app)).toBe(true);
  await app.openTab('Settings');
  await app.press('Sign out');
  expect(app.screen.getByText('6 records not backed up')).toBeOnTheScreen();
});

test('an expired sign-in leaves the scale running, and is mended in Settings', async () => {
  const app = await openApp({seed: true});
  const {token} = await recall(app.phone.devices.keyValue, 'signIn');
  await app.server.fetch(`${app.server.url}/auth/logout`, {
    method: 'POST',
    headers: {Authorization: `Bearer ${token}`},
  });
  await app.openTab('Settings');
  await app.press('Acres');
  expect(app.screen.getByTestId('notice')).toHaveTextContent(
    /Your sign-in has expired/,
  );
  await app.weigh(300, 200);
  expect(app.farm.scale.store.getState().tanksKg[0]).toBeCloseTo(300, -1);

  await app.press('Sign in again');
  await app.type('Password', app.server.password);
  await app.press('Sign in');
  expect(app.screen.getByText('Everything is backed up')).toBeOnTheScreen();
});

test('records that will not open say why', async () => {
  const app = await openApp({
    prepare: database => database.save([], [['PRAGMA user_version = 999', []]]),
  });
  expect(app.screen.getByText(/newer version of the app/)).toBeOnTheScreen();
  await app.press('Sign out');
  expect(app.screen.getByLabelText('Email')).toBeOnTheScreen();
});

test('a notice buzzes, shows once, and can be dismissed', async () => {
  const app = await openApp();
  await app.act(() => {
    app.farm.notifier.notify('Scale lost', 'Paused');
    app.farm.notifier.notify('Low stock', 'Corn 111');
    app.farm.notifier.notify('Low stock', 'Corn 111');
  });
  expect(app.phone.requests).toContain('buzz');
  for (const title of [/Low stock/, /Scale lost/]) {
    expect(app.screen.getByTestId('notice')).toHaveTextContent(title);
    await app.press('Dismiss');
  }
  expect(app.screen.queryByTestId('notice')).toBeNull();
});

test('the theme changes at once, and lasts', async () => {
  const app = await openApp();
  const title = () => app.screen.getByRole('heading', {name: 'Settings'});
  await app.openTab('Settings');
  expect(title()).toHaveStyle({color: '#111111'});
  await app.press('Dark');
  expect(title()).toHaveStyle({color: '#FFFFFF'});
  await app.relaunch();
  await app.openTab('Settings');
  expect(title()).toHaveStyle({color: '#FFFFFF'});
});

test('the farm keeps weighing while the system has destroyed the screen', async () => {
  const app = await openApp({seed: true});
  const {farm} = app;
  await app.act(() => app.screen.unmount());
  await app.weigh(300, 200);
  expect(farm.scale.store.getState().tanksKg[0]).toBeCloseTo(300, -1);
  await app.launch();
  expect(app.farm).toBe(farm);
  expect(isHome(app)).toBe(true);
});

test('signing out warns of an open field, which is still open at the next sign-in', async () => {
  const app = await openApp({seed: true, weights: [500, 500]});
  await app.act(() =>
    app.farm.recorder.begin({
      equipmentId: 'equipment',
      fieldId: 'field',
      productIds: ['product', 'product'],
    }),
  );
  await app.advance(10);
  await app.openTab('Settings');
  await app.press('Sign out');
  expect(app.screen.getByText('A field is still open')).toBeOnTheScreen();
  await app.press('Sign out');

  await fillIn(app, app.server.user.email, app.server.password);
  await app.press('Sign in');
  expect(app.farm.recorder.store.getState().state).toBe('loading');
});

test('deleting the account offers an export, needs the password, and leaves nothing on the phone', async () => {
  const app = await openApp({seed: true});
  const {user, password} = app.server;
  await app.openTab('Settings');
  await app.press('Delete account');
  await app.press('Export CSV');
  expect(app.files.saved).toHaveLength(1);
  await app.type('Password', 'not the password');
  await app.press('Delete');
  app.see(/do not match/);

  await app.type('Password', password);
  await app.press('Delete');
  app.see('Your account and its records have been deleted.');
  const {engines, keyValue} = app.phone.parts;
  expect(engines.size).toBe(0);
  expect([...keyValue.values.keys()]).toEqual(['deviceId']);
  await fillIn(app, user.email, password);
  await app.press('Sign in');
  app.see(/do not match/);
});

test('a changed password keeps this phone signed in, and is the one for next time', async () => {
  const app = await openApp();
  await app.openTab('Settings');
  await app.press('Change password');
  await app.type('Current password', 'not the password');
  await app.type('New password', 'oats and barley');
  await app.press('Change');
  app.see("That is not this account's password.");
  await app.type('Current password', app.server.password);
  await app.press('Change');
  await app.press('Acres');
  app.see('Your password has been changed.');
  expect(app.account.store.getState().expired).toBe(false);

  await app.press('Sign out');
  await app.press('Sign out');
  await app.press('Forgot your password?');
  app.see(/^Ask whoever runs your server/);
  await fillIn(app, app.server.user.email, 'oats and barley');
  await app.press('Sign in');
  expect(isHome(app)).toBe(true);
});

test("a release build takes only https addresses, and links the build's privacy policy", async () => {
  const app = await openApp({signedIn: false});
  app.phone.devices.network.httpsOnly = true;
  app.account.privacyPolicyUrl = 'https://farm.example/privacy';
  await app.press('New here? Sign up');
  await app.press('Privacy policy');
  expect(Linking.openURL).toHaveBeenCalledWith('https://farm.example/privacy');
  await app.press('Change server');
  await app.type('Server address', '192.168.1.20:3000');
  app.see('https://192.168.1.20:3000');
  await app.type('Server address', 'http://192.168.1.20');
  await app.press('Create account');
  app.see(/must begin with https/);
});

test('a damaged database is kept, and the farm can start again from its backup', async () => {
  const app = await openApp({seed: true});
  const {engines} = app.phone.parts;
  const [fileName] = engines.keys();
  await app.kill();
  const damaged = await memoryEngine(new Uint8Array(4096).fill(7));
  engines.get(fileName).close();
  engines.set(fileName, damaged);
  await app.launch();
  await app.press('Start from the backup');
  await app.press('Start');
  await app.advance(5);
  await app.relaunch();
  expect(await app.database.list('fields')).toMatchObject([
    {name: 'North 160'},
  ]);
  expect(engines.get(fileName)).toBe(damaged);

  await app.act(() => app.account.deleteAccount(app.server.password));
  expect(engines.size).toBe(0);
});
