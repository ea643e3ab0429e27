import {field, many, sample} from '../server/harness';
import {openApp} from '../support/app';
import {changes, watchCalls} from '../tasks/backup/phones';
import {shareFrom} from './sharing';

let app;

const save = entry => app.act(() => app.database.save(changes(entry)));
const status = () => app.screen.getByTestId('backup-status');

beforeEach(async () => {
  app = await openApp();
  await app.openTab('Settings');
});

test('a failure is shown with what waits, and "Back up now" sends it', async () => {
  app.server.failure = 'unreachable';
  await save(field('f'));
  expect(status()).toHaveTextContent(/1 record waiting.*No answer from/);
  app.server.failure = null;
  await app.press('Back up now');
  expect(status()).toHaveTextContent(/Everything is backed up.*Last backup/);
  expect(status()).not.toHaveTextContent(/No answer/);
});

test('a refused record is named with the reason', async () => {
  await save(field('f', {name: 'Slough', areaHa: -1}));
  expect(
    await app.screen.findByText(
      'The server refused a field, Slough',
      {},
      {timeout: 30_000},
    ),
  ).toBeOnTheScreen();
  expect(status()).toHaveTextContent(/1 record waiting.*areaHa/);
});

test('an expired sign-in says so, and backup resumes after signing in again', async () => {
  await app.act(() => app.farm.server.call('POST', '/auth/logout'));
  await save(field('f'));
  expect(status()).toHaveTextContent(/sign-in has expired/);
  await app.press('Sign in again');
  await app.type('Password', app.server.password);
  await app.press('Sign in');
  expect(status()).toHaveTextContent(/Everything is backed up/);
});

test('a new phone says that it is looking for its records, then how far the restore has got', async () => {
  await save(many(1500, sample));
  await app.press('Back up now');
  const calls = watchCalls(app.rig);
  const held = [];
  const hold = () => new Promise(answer => held.push(answer));
  calls.before('/sync/pull', hold);
  calls.before('/sync/pull', hold);
  app = await openApp({rig: app.rig});
  await app.openTab('Settings');
  expect(status()).toHaveTextContent(/Looking for your records/);
  await app.act(() => held[0]());
  expect(status()).toHaveTextContent(/Restoring your records1,000 of 1,500/);
  await app.act(() => held[1]());
  expect(status()).toHaveTextContent(/Everything is backed up/);
});

test('sharing cannot be turned on offline, and says why', async () => {
  await app.set({online: false});
  await app.press('Share live weights');
  expect(app.screen.getByText(/No answer from the server/)).toBeOnTheScreen();
  expect(
    app.screen.getByRole('switch', {name: 'Share live weights'}),
  ).not.toBeChecked();
});

test('turning sharing off asks first, and offline says that the code is yet to be cancelled', async () => {
  const code = await shareFrom(app);
  await app.set({online: false});
  await app.press('Share live weights');
  await app.press('Stop sharing');
  expect(app.screen.queryByText(code)).toBeNull();
  expect(app.screen.getByText(/old code is cancelled/)).toBeOnTheScreen();
  await app.set({online: true});
  expect(app.screen.queryByText(/old code is cancelled/)).toBeNull();
});
