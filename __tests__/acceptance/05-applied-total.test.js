import {openApp} from '../support/app';
import {startSeededField} from '../support/tanks';

test('Check 5: a start of 1000 kg, a 500 kg load and an end of 300 kg show 1200 kg applied', async () => {
  const app = await openApp({seed: true, weights: [1000, 0]});
  await startSeededField(app);
  await app.press('Apply');
  await app.weigh(600, 0);
  await app.press('Load');
  await app.advance(10);
  await app.advance(app.machine.fill(0, 500) + 15);
  await app.press('Confirm');
  await app.press('Apply');
  await app.weigh(300, 0);
  await app.press('Finish field');
  await app.advance(10);

  expect(app.screen.getByTestId('applied')).toHaveTextContent(/^1,200 kg/);
  expect(app.screen.getByTestId('tank-sum-0')).toHaveTextContent(
    /Start.*1,000 kg.*Fill.*500 kg.*End.*300 kg.*Applied1,200 kg/,
  );
});
