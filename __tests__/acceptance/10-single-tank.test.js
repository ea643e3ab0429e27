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
  expect(app.screen.getByText('Finish field')).toBeTruthy();
  expectOneCard();
});

test('two tanks show two cards, their total and their split', async () => {
  const app = await openApp({seed: true, weights: [750, 250]});
  expect(weightsShown(app)).toEqual(['750', '250']);
  expect(app.screen.getByText('Total 1,000 kg')).toBeTruthy();
  expect(app.screen.getByText(/75% · .*25%/)).toBeTruthy();
  expect(app.screen.getByLabelText('60% full')).toBeTruthy();
});
