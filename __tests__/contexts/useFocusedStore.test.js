import {openApp} from '../support/app';
import {startSeededField, weightsShown} from '../support/tanks';

test('nothing is drawn behind a locked screen, and unlocking shows what is there now', async () => {
  const app = await openApp({seed: true, weights: [500, 500]});
  await startSeededField(app);
  await app.set({locked: true});
  await app.weigh(300, 200);
  expect(app.farm.scale.store.getState().tanksKg[0]).toBeCloseTo(300, 0);
  expect(weightsShown(app)).toEqual(['500', '500']);

  await app.set({locked: false});
  expect(weightsShown(app)).toEqual(['300', '200']);
  await app.weigh(100, 200);
  expect(weightsShown(app)).toEqual(['100', '200']);
});
