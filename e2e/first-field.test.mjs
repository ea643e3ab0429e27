import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {startDemo} from './support/demo.mjs';
import {setUpNewFarm} from './support/newcomer.mjs';

const LB_PER_KG = 2.20462;

let demo;
before(async () => {
  demo = await startDemo();
});
after(() => demo.close());

test('a newcomer signs up, pairs a scale and saves the right amount for a first field', async () => {
  const phone = await demo.openPhone();
  await setUpNewFarm(phone, {
    email: 'first@example.com',
    targetRate: '21.4',
    width: '60',
  });
  await phone.press(/Planter scale/);
  await phone.press('Pair');
  await phone.advance(10);
  for (let tank = 0; tank < 2; tank++) {
    await phone.press('Yes, tare it');
    await phone.advance(8);
    await phone.press('Next');
  }
  await phone.see('The scale is ready');
  await phone.press('Done');

  await phone.press('Start a field');
  await phone.press(/North 160/);
  await phone.press('Next');
  await phone.press('Start');
  await phone.see('LOADING');
  await phone.advance(5);
  await phone.weigh(500, 0);
  await phone.press('Confirm');
  await phone.weigh(500, 500);
  await phone.press('Confirm');

  await phone.press('Apply');
  await phone.machine('drive');
  await phone.advance(900);
  await phone.see('ON TARGET');
  await phone.machine('stop');
  await phone.advance(20);
  await phone.press('Finish field');
  await phone.press('Save');
  await phone.see('Saved');

  const {appliedKg} = await phone.truth();
  const shown = await phone.screen.getByTestId('applied').last().innerText();
  const trueLb = (appliedKg[0] + appliedKg[1]) * LB_PER_KG;
  assert.ok(Math.abs(parseFloat(shown) - trueLb) < 3, `${shown}, ${trueLb}`);
  await phone.close();
});
