import {openApp} from '../support/app';
import {textOf} from '../support/textOf';

test('Check 7: a session finished in airplane mode is saved unsynced, and syncs within 30 s of going online', async () => {
  const app = await openApp({seed: true, weights: [1000, 800]});
  const status = () => app.screen.getByTestId('backup-status');
  await app.set({online: false});
  await app.press('Start a field');
  await app.press('North 160');
  await app.press('Corn 111');
  await app.press('Corn 111');
  await app.advance(5);
  await app.press('Apply');
  await app.weigh(700, 600);
  await app.advance(60);
  await app.press('Finish field');
  await app.advance(10);
  await app.press('Save');
  expect(app.screen.getByText('Saved')).toBeOnTheScreen();
  expect(app.screen.getByText('Not backed up')).toBeOnTheScreen();
  await app.press('Back');
  await app.openTab('Settings');
  expect(status()).toHaveTextContent(/records waiting.*You are offline/);
  const before = textOf(app.screen.getByText(/^Last backup/));

  await app.set({online: true});
  await app.advance(30);
  expect(status()).toHaveTextContent(/Everything is backed up.*Last backup/);
  expect(app.screen.queryByText(before)).toBeNull();

  const office = await openApp({rig: app.rig, switches: {bluetooth: 'off'}});
  await office.openTab('Reports');
  const total = await office.screen.findAllByText(
    /^500/,
    {},
    {timeout: 30_000},
  );
  expect(total).not.toHaveLength(0);
  expect(office.screen.queryByText('Not backed up')).toBeNull();
  expect(await office.database.list('samples')).toEqual(
    await app.database.list('samples'),
  );
});
