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
