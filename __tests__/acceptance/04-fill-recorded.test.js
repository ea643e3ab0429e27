import {openApp} from '../support/app';
import {startSeededField} from '../support/tanks';

test('Check 4: 500 kg added while paused is recorded, and comes off its lot', async () => {
  const app = await openApp({seed: true, weights: [400, 400]});
  await app.openTab('Inventory');
  expect(app.screen.queryByText(/4,500/)).toBeNull();
  await app.openTab('Apply');
  await startSeededField(app);
  await app.press('Apply');
  await app.advance(5);
  await app.press('Pause');
  expect(app.screen.getByTestId('state-bar')).toHaveTextContent(/^PAUSED/);

  await app.advance(app.machine.fill(0, 500) + 15);
  expect(app.screen.getByText('Left filled')).toBeOnTheScreen();
  expect(app.screen.getByTestId('offer-amount')).toHaveTextContent('+500 kg');
  expect(await app.database.list('loadEvents')).toEqual([]);

  await app.press(app.screen.getByRole('radio', {name: /Co-op/}));
  await app.press('Confirm');
  expect(await app.database.list('loadEvents')).toMatchObject([
    {tankIndex: 0, lotId: 'lot', addedKg: expect.closeTo(500, 0)},
  ]);
  await app.openTab('Inventory');
  expect(app.screen.getAllByText(/4,500/)[0]).toBeOnTheScreen();
});
