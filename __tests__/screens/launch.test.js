import {openApp} from '../support/app';

test('a new account is still signed in after the app is killed offline', async () => {
  const app = await openApp({signedIn: false});
  await app.press('New here? Sign up');
  await app.type('Email', 'new@example.com');
  await app.type('Password', 'long enough to pass');
  await app.press('Create account');
  await app.set({online: false});
  await app.relaunch(30);
  await app.openTab('Settings');
  expect(app.screen.getByText(/new@example.com/)).toBeOnTheScreen();
});

test('records and the link to the scale come back after a kill', async () => {
  const app = await openApp({seed: true, weights: [500, 300]});
  await app.weigh(700);
  await app.relaunch();
  await app.advance(5);
  const {tanksKg} = app.farm.scale.store.getState();
  expect(tanksKg.map(Math.round)).toEqual([700, 300]);
});

test('a second phone on the account gets what the first has saved', async () => {
  const first = await openApp({seed: true});
  await first.advance(30);
  const second = await openApp({rig: first.rig});
  await second.advance(30);
  expect(await second.database.list('fields')).toMatchObject([
    {name: 'North 160'},
  ]);
});
