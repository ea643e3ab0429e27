import {openApp} from '../support/app';
import {startSeededField} from '../support/tanks';

test('Check 8: with the scale off for 15 s the session pauses by itself and shows a banner', async () => {
  const app = await openApp({seed: true, weights: [1000, 800]});
  const stateBar = () => app.screen.getByTestId('state-bar');
  await startSeededField(app);
  await app.press('Apply');
  await app.advance(5);

  await app.act(() => app.machine.switchScaleOff());
  await app.advance(5);
  expect(stateBar()).toHaveTextContent(/^APPLYING/);
  await app.advance(10);
  expect(stateBar()).toHaveTextContent(/^PAUSED: scale lost/);
  app.see('The scale is not answering');
  expect(await app.database.list('sessions')).toMatchObject([
    {state: 'paused', flags: expect.arrayContaining(['scaleLost'])},
  ]);

  await app.act(() => app.machine.switchScaleOn());
  await app.advance(15);
  expect(stateBar()).toHaveTextContent(/^PAUSED/);
  app.see('The scale is back. Tap Apply');
});
