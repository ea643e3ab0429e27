import {lotBalances} from '../../../src/database/lots';
import {openApp} from '../../support/app';
import {START_MS} from '../../support/rig';

export const applied = app => app.screen.getByTestId('applied');
export const choice = (app, name) => app.screen.getByRole('radio', {name});
export const about = kg => expect.closeTo(kg, 0);

/** Records to add to the seeded farm, as `prepare: adding(RIVER, SHED_LOT)`. */
export const adding =
  (...changes) =>
  database =>
    database.save(changes);

const lot = (id, productId, sourceName, purchasedKg) => ({
  table: 'lots',
  record: {
    id,
    productId,
    source: 'yard',
    sourceName,
    purchasedKg,
    purchasedAt: START_MS,
    notes: '',
  },
});

/** A second lot of the seeded product. */
export const SHED_LOT = lot('shed', 'product', 'Shed', 300);
export const UREA_LOT = lot('bin', 'urea', 'Bin', 4000);
export const UREA = {
  table: 'products',
  record: {
    id: 'urea',
    name: 'Urea',
    kind: 'fertilizer',
    bushelWeightKg: null,
    targetRateKgPerHa: 200,
  },
};
export const RIVER = {
  table: 'fields',
  record: {id: 'river', name: 'River flat', areaHa: 30, lat: null, lon: null},
};
export const TENDER = {
  table: 'equipment',
  record: {
    id: 'tender',
    name: 'Tender',
    type: 'tender',
    tankCount: 1,
    tankLabels: ['Box'],
    capacitiesKg: [null],
    widthM: null,
    scaleId: null,
  },
};

/** Opens North 160 on the seeded machine, whatever other equipment there is. */
export async function openField(options, productNames) {
  const app = await openApp({seed: true, ...options});
  const equipment = await app.database.list('equipment');
  await app.act(() => app.farm.scale.select('equipment'));
  await app.press('Start a field');
  for (const name of [
    ...(equipment.length > 1 ? [app.machine.spec.name] : []),
    'North 160',
    ...(productNames ?? app.machine.tanks.map(() => 'Corn 111')),
  ]) {
    await app.press(choice(app, new RegExp(name)));
  }
  await app.advance(10);
  return app;
}

/** North 160 in applying mode, with 500 kg gone from the tanks. */
export async function applyField(options) {
  const app = await openField({weights: [1000, 800], ...options});
  await app.press('Apply');
  await app.weigh(700, 600);
  return app;
}

/** Runs the auger until the weight has settled. A negative amount comes out. */
export const pour = (app, tankIndex, kg) =>
  app.advance(app.machine.fill(tankIndex, kg) + 15);

export async function finish(app) {
  await app.press('Finish field');
  await app.advance(10);
}

/** Opens the dialog for a line of the session's sheet, such as 'Left end weight'. */
export const change = (app, line) => app.press(new RegExp(`^Change ${line}`));

export async function pick(app, label, name) {
  await app.press(new RegExp(`^${label}:`));
  await app.press(choice(app, name));
}

export const loads = app =>
  app.database.list('loadEvents', '1 ORDER BY at, id');

/** What each lot has left, to the kilogram, by its id. */
export const stock = async app =>
  Object.fromEntries(
    (await lotBalances(app.database)).map(balance => [
      balance.lot.id,
      Math.round(balance.remainingKg - balance.overdrawnKg),
    ]),
  );
