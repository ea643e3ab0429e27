import {openApp} from '../support/app';
import {startSeededField, weightsShown} from '../support/tanks';

test('Check 3: after a fall of 50 kg the state stays loading until Apply is tapped', async () => {
  const app = await openApp({seed: true, weights: [1000, 800]});
  const stateBar = () => app.screen.getByTestId('state-bar');
  await startSeededField(app);
  expect(stateBar()).toHaveTextContent(/^LOADING/);

  await app.weigh(950, 800);
  await app.advance(60);
  expect(weightsShown(app)).toEqual(['950', '800']);
  expect(stateBar()).toHaveTextContent(/^LOADING/);
  app.see('50 kg gone, counted as applied.');
  expect(await app.database.list('sessions')).toMatchObject([
    {state: 'loading'},
  ]);

  await app.press('Apply');
  expect(stateBar()).toHaveTextContent(/^APPLYING/);
  expect(await app.database.list('sessions')).toMatchObject([
    {state: 'applying'},
  ]);
});
