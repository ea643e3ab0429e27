import {ORIGIN} from '../../../demo/rig/Gps';
import {saveSession} from '../../database/savedRecords';
import {openApp} from '../../support/app';
import {START_MS} from '../../support/rig';
import {weightsShown} from '../../support/tanks';
import {
  adding,
  applyField,
  choice,
  finish,
  openField,
  RIVER,
  UREA,
} from '../session/work';

const DAY_MS = 86_400_000;
const north = deg => ({lat: ORIGIN.lat + deg, lon: ORIGIN.lon});
const field = (id, name, areaHa, place) => ({
  table: 'fields',
  record: {id, name, areaHa, lat: null, lon: null, ...place},
});

async function openFieldList(switches) {
  const app = await openApp({
    seed: {field: north(0.1)},
    switches,
    prepare: async database => {
      await database.save([
        field('a', 'Airstrip', 10),
        field('c', 'Creek', 20),
        field('h', 'Hill', 120),
        field('y', 'Yonder', 30),
      ]);
      const worked = (id, fieldId, daysAgo, measuredAreaHa, rest) =>
        saveSession(database, {
          id,
          fieldId,
          startedAt: START_MS - daysAgo * DAY_MS,
          measuredAreaHa,
          tanks: [{startKg: 500, endKg: 100}],
          ...rest,
        });
      await worked('planted', 'a', 2, 9.6);
      await worked('first', 'h', 3, 30);
      await worked('second', 'h', 1, 21);
      await worked('last year', 'y', 365, 30, north(0.002));
      await worked('empty', 'c', 1, null, {
        tanks: [{startKg: 500, endKg: 500}],
      });
    },
  });
  await app.press('Start a field');
  return app;
}

const expectList = (app, lines) => {
  const cards = app.screen.getAllByRole('radio');
  expect(cards).toHaveLength(lines.length);
  lines.forEach((line, place) => expect(cards[place]).toHaveTextContent(line));
};

test('the nearest field comes first, then the unfinished, and each says how it stands', async () => {
  const app = await openFieldList();
  await app.advance(2);
  expectList(app, [
    /^YonderNearest · 30 ha/,
    /^Hill51 of 120 ha/,
    /^Creek20 ha/,
    /^North 16064 ha/,
    /^AirstripPlanted 18 Apr · 10 ha/,
  ]);
});

test('a position that comes late marks the nearest field, and moves nothing', async () => {
  const app = await openFieldList({location: 'unavailable'});
  await app.advance(5);
  await app.set({location: 'allowed'});
  await app.advance(5);
  expectList(app, [/^Hill/, /^Creek/, /^North/, /^YonderNearest/, /^Airstrip/]);
});

test('Next field changes the products with no session in between', async () => {
  const app = await applyField({prepare: adding(RIVER, UREA)});
  await finish(app);
  await app.press('Next field');
  await app.press('Other products');
  for (const name of [/River flat/, /Corn 111/, /Urea/]) {
    await app.press(choice(app, name));
  }
  const sessions = await app.database.list('sessions', '1 ORDER BY startedAt');
  expect(sessions).toMatchObject([{fieldId: 'field'}, {fieldId: 'river'}]);
  expect(
    await app.database.list(
      'tankAssignments',
      'sessionId = ? ORDER BY tankIndex',
      [sessions[1].id],
    ),
  ).toMatchObject([{productId: 'product'}, {productId: 'urea'}]);
});

test('a session in which nothing went out has no rate', async () => {
  const app = await openField({weights: [500, 500], machine: {calm: false}});
  await finish(app);
  await app.press('Save');
  expect(app.screen.queryByText(/kg\/ha/)).toBeNull();
});

test("with no field open, a new account's only product gives the tanks their bushels", async () => {
  const app = await openApp({
    seed: {settings: {weightUnit: 'bu', areaUnit: 'ac'}},
    weights: [254, 508],
  });
  expect(weightsShown(app)).toEqual(['10', '20']);
  await app.act(() => app.database.save([UREA]));
  app.see('Total 1,680 lb');
  expect(app.screen.queryByText(/No bushel weight/)).toBeNull();
});
