import {openApp} from '../../support/app';
import {startSeededField, weightsShown} from '../../support/tanks';

const FALLING = 'Weight is falling. Tap Apply';

const stateBar = app => app.screen.getByTestId('state-bar');

async function openField(options) {
  const app = await openApp({seed: true, weights: [1000, 800], ...options});
  await startSeededField(app);
  return app;
}

test('a falling weight is told once, with a buzz', async () => {
  const app = await openField();
  await app.weigh(950, 800);
  await app.advance(5);
  expect(app.screen.getAllByText(FALLING)).toHaveLength(1);
  expect(app.phone.requests).toEqual(['buzz']);
});

test('on another tab it comes as a notice', async () => {
  const app = await openField();
  await app.openTab('Inventory');
  await app.weigh(950, 800);
  await app.advance(5);
  expect(app.screen.getByTestId('notice')).toHaveTextContent(/Weight is fall/);
});

test('a tender that gets lighter has delivered, and is not asked about it', async () => {
  const app = await openField({machine: {preset: 'tender'}});
  await app.weigh(600, 800);
  await app.advance(5);
  expect(app.screen.getByLabelText(/^Delivered.*400 kg/)).toBeOnTheScreen();
  expect(app.screen.queryByText(FALLING)).toBeNull();
  expect(app.screen.queryByTestId('rate-band')).toBeNull();
});

test('a lost scale raises one banner, and takes the rate away', async () => {
  const app = await openField();
  await app.press('Apply');
  await app.set({silent: true});
  await app.advance(15);
  app.see('The scale is not answering');
  expect(app.screen.queryByText(/Tap Apply/)).toBeNull();
  expect(app.screen.getByTestId('rate-band')).toHaveTextContent(
    /^–.*Target 24No scale reading$/,
  );
});

test('after a kill the field is back, paused, and says why', async () => {
  const app = await openField();
  await app.press('Apply');
  await app.advance(10);
  await app.relaunch(30);
  await app.advance(5);
  expect(stateBar(app)).toHaveTextContent(/^PAUSED: app closed/);
  app.see('Tap Apply to go on');
  await app.press('Apply');
  expect(app.screen.queryByText('Tap Apply to go on')).toBeNull();
});

test("another phone's field is taken over only after a question", async () => {
  const first = await openField();
  await first.press('Apply');
  await first.act(() => first.farm.backup.backUpNow());
  await first.kill();

  const second = await openApp({rig: first.rig});
  await second.advance(10);
  const {screen} = second;
  expect(screen.getByText('North 160 is open on another phone')).toBeTruthy();
  await second.press('Take over');
  await second.press('Cancel');
  expect(screen.queryByTestId('state-bar')).toBeNull();

  await second.press('Take over');
  expect(screen.getByText('Take over North 160?')).toBeOnTheScreen();
  await second.press('Take over');
  await second.advance(5);
  expect(stateBar(second)).toHaveTextContent(/^PAUSED: taken over/);
  expect(weightsShown(second)).toEqual(['1,000', '800']);
  expect(await second.database.list('sessions')).toMatchObject([
    {deviceId: second.farm.deviceId},
  ]);
});
