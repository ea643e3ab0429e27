import {openApp} from '../support/app';
import {startSeededField, weightsShown} from '../support/tanks';

test('Check 10: equipment with one tank shows one card and no split row', async () => {
  const app = await openApp({
    seed: true,
    machine: {preset: 'spreader'},
    weights: [1855],
  });
  const expectOneCard = () => {
    expect(weightsShown(app)).toEqual(['1,855']);
    expect(app.screen.getByLabelText('Total: 1,855 kg')).toBeTruthy();
    expect(app.screen.queryByTestId('total-row')).toBeNull();
  };
  expectOneCard();
  await startSeededField(app);
  app.see('Finish field');
  expectOneCard();
});

test('two tanks show two cards, their total and their split', async () => {
  const app = await openApp({seed: true, weights: [750, 250]});
  expect(weightsShown(app)).toEqual(['750', '250']);
  app.see('Total 1,000 kg');
  app.see(/75% · .*25%/);
  expect(app.screen.getByLabelText('60% full')).toBeTruthy();
});
