import {openApp} from '../support/app';
import {addDevice, shareFrom, swipe} from '../screens/sharing';

test("Check 9: device B sees A's weights within 5 s of each change, and a swipe removes the favourite", async () => {
  const a = await openApp({seed: true, weights: [800, 600]});
  const code = await shareFrom(a);

  const b = await openApp({rig: a.rig, signedIn: false});
  await b.act(() =>
    b.account.signIn('signup', {
      serverUrl: b.server.url,
      email: 'driver@example.com',
      password: 'tender driver',
    }),
  );
  await b.act(() => b.account.changeSettings({weightUnit: 'kg'}));
  await addDevice(b, code.toLowerCase());
  await b.advance(5);
  expect(b.screen.getByText('Live')).toBeOnTheScreen();
  expect(b.screen.getByLabelText('Left: 800 kg')).toBeOnTheScreen();
  expect(b.screen.getByLabelText('Right: 600 kg')).toBeOnTheScreen();

  a.machine.setWeights([500, 600]);
  for (
    let s = 0;
    Math.round(a.farm.scale.store.getState().tanksKg[0]) > 500;
    s++
  ) {
    expect(s).toBeLessThan(10);
    await b.advance(1);
  }
  await b.advance(4);
  expect(b.screen.getByLabelText('Left: 500 kg')).toBeOnTheScreen();

  await swipe(b, code, -200);
  expect(b.screen.getByText('No devices yet')).toBeOnTheScreen();
  expect(await b.database.list('favourites')).toEqual([]);
});
