import {openApp} from '../support/app';
import {pressOnEquipment, weightsShown} from '../support/tanks';

test('Check 2: after pairing and taring, both tanks read 0 ±1 kg', async () => {
  const app = await openApp({
    machine: {calm: false, glitchChance: 0.02},
    seed: {equipment: {scaleId: null}, scale: {id: 'another scale'}},
  });
  await pressOnEquipment(app, 'Pair scale');
  await app.advance(2);
  app.see('PT-1001 · Strong signal');
  await app.press('Planter scale');
  await app.press('Pair');
  await app.advance(10);
  expect(weightsShown(app)).toEqual(['212', '207']);

  for (const label of ['Left', 'Right']) {
    app.see(`Is ${label} empty?`);
    await app.press('Yes, tare it');
    await app.advance(8);
    await app.press('Next');
  }
  app.see('The scale is ready');

  for (let second = 0; second < 30; second++) {
    await app.advance(1);
    const nearZero = expect.stringMatching(/^-?[01]$/);
    expect(weightsShown(app)).toEqual([nearZero, nearZero]);
  }
  expect(await app.database.get('equipment', 'equipment')).toMatchObject({
    scaleId: 'PT-1001',
  });
});
