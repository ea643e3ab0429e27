import {openApp} from '../../support/app';
import {startSeededField} from '../../support/tanks';

const see = (app, text) => expect(app.screen.getByText(text)).toBeOnTheScreen();
const applied = app => app.screen.getByTestId('applied');

/** North 160 in applying mode, with 500 kg gone from the tanks. */
async function applyField(options) {
  const app = await openApp({seed: true, weights: [1000, 800], ...options});
  await startSeededField(app);
  await app.press('Apply');
  await app.weigh(700, 600);
  return app;
}

async function finish(app) {
  await app.press('Finish field');
  await app.advance(10);
}

test('four taps go from one field to applying on the next, which starts where the first ended', async () => {
  const app = await applyField({
    prepare: database =>
      database.put('fields', {
        id: 'river',
        name: 'River flat',
        areaHa: 30,
        lat: null,
        lon: null,
      }),
  });
  await finish(app);
  await app.press('Next field');
  await app.press('River flat');
  await app.advance(1);
  await app.press('Apply');
  see(app, 'River flat');
  expect(app.screen.getByTestId('state-bar')).toHaveTextContent(/^APPLYING/);
  expect(
    await app.database.list('sessions', "state = 'finished'"),
  ).toMatchObject([{fieldId: 'field'}]);

  await app.weigh(600, 550);
  await finish(app);
  expect(applied(app)).toHaveTextContent(/^150 kg/);
});

test('a discarded session comes back with Undo', async () => {
  const app = await applyField();
  await finish(app);
  await app.press('Discard');
  see(app, 'Discard this session on North 160?');
  await app.press('Discard');
  see(app, 'Discarded');
  expect(await app.database.list('sessions')).toMatchObject([
    {state: 'discarded'},
  ]);

  await app.press('Undo');
  see(app, 'Saved');
  expect(app.screen.queryByText('Discarded')).toBeNull();
  expect(applied(app)).toHaveTextContent(/^500 kg/);
  expect(await app.database.list('sessions')).toMatchObject([
    {state: 'finished'},
  ]);
});

test('a correction changes the amount, and keeps what was measured', async () => {
  const app = await applyField();
  await finish(app);
  await app.press('Save');
  await app.press('Correct');
  await app.type('Left end', '650');
  await app.press('Save');
  expect(applied(app)).toHaveTextContent(/^550 kg/);
  see(app, 'Corrected');
  expect(app.screen.getByTestId('measured')).toHaveTextContent(
    /Start 1,000 \+ fills 0 − end 700/,
  );
});

test('a fill of more than its lot has left is recorded only after a question', async () => {
  const app = await applyField({seed: {lot: {purchasedKg: 300}}});
  await finish(app);
  await app.press('Fill or unload');
  await app.advance(app.machine.fill(0, 500) + 15);
  await app.press('Confirm');
  see(app, /^200 kg more than .*Co-op.* has left\.$/);
  expect(await app.database.list('loadEvents')).toEqual([]);

  await app.press('Record anyway');
  expect(await app.database.list('loadEvents')).toMatchObject([
    {lotId: 'lot', addedKg: expect.closeTo(500, 0)},
  ]);
  await app.advance(10);
  expect(applied(app)).toHaveTextContent(/^500 kg/);
});

test('a tank that ends heavier than it began counts as 0, and says "Check the scale"', async () => {
  const app = await applyField();
  await finish(app);
  expect(app.screen.queryByText('Check the scale')).toBeNull();
  await app.press(/^Change Left end weight/);
  await app.type('End weight', '1100');
  await app.press('Set');
  see(app, 'Check the scale');
  expect(app.screen.getByTestId('tank-sum-0')).toHaveTextContent(/Applied0 kg/);
  expect(applied(app)).toHaveTextContent(/^200 kg/);

  await app.press('Save');
  see(app, 'Saved');
  see(app, 'Check the scale');
});

test('with Bluetooth denied, a field is recorded from typed weights', async () => {
  const app = await openApp({seed: true, switches: {bluetooth: 'denied'}});
  await startSeededField(app);
  await app.press('Apply');
  see(app, 'What is in the tanks?');
  await app.type('Left weight now', '1000');
  await app.type('Right weight now', '800');
  // The dialog's Apply comes before the one in the page's footer.
  await app.press(app.screen.getAllByRole('button', {name: 'Apply'})[0]);
  await app.advance(30);
  expect(app.screen.getByTestId('state-bar')).toHaveTextContent(/^APPLYING/);

  await finish(app);
  for (const kg of ['700', '600']) {
    expect(app.control('Save')).toBeDisabled();
    await app.press(app.screen.getAllByRole('button', {name: 'Type it'})[0]);
    await app.type('End weight', kg);
    await app.press('Set');
  }
  await app.press('Save');
  see(app, 'Saved');
  see(app, 'Typed weight');
  expect(applied(app)).toHaveTextContent(/^500 kg/);
});
