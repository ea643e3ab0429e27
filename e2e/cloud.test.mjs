import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {startDemo} from './support/demo.mjs';
import {startSampleField} from './support/sampleField.mjs';

let demo;
before(async () => {
  demo = await startDemo();
});
after(() => demo.close());

test('Check 7: a session finished offline syncs on reconnecting, and a second phone restores it', async () => {
  const cab = await demo.openPhone({sample: true});
  await cab.openTab('Settings');
  await cab.press('kg');
  await cab.see('Everything is backed up');
  await cab.set({online: false});
  await cab.openTab('Apply');
  await startSampleField(cab, ['Corn', 'Corn'], [1000, 800]);
  await cab.press('Apply');
  await cab.weigh(700, 563);
  await cab.press('Finish field');
  await cab.advance(10);
  await cab.press('Save');
  await cab.see('Not backed up');

  await cab.set({online: true});
  await cab.see(/^Backed up$/);
  await cab.press('Back');
  await cab.openTab('Settings');
  await cab.see('Everything is backed up');

  const office = await demo.openPhone();
  await office.type('Email', 'demo@example.com');
  await office.type('Password', 'sample-farm-demo');
  await office.press('Sign in');
  await office.openTab('Reports');
  await office.press('Sessions');
  await office.see(/^537 kg/);
  await cab.close();
  await office.close();
});

test("Check 9: a second account watches a cab's weights, and swipes the card away", async () => {
  const cab = await demo.openPhone({sample: true});
  await cab.weigh(500, 400);
  await cab.openTab('Settings');
  await cab.press('kg');
  await cab.press('Share live weights');
  const code = await cab.screen.getByTestId('share-code').textContent();

  const driver = await demo.openPhone({width: 360, height: 640});
  await driver.press('New here? Sign up');
  await driver.type('Email', 'driver@example.com');
  await driver.type('Password', 'tender driver');
  await driver.press('Create account');
  await driver.openTab('Settings');
  await driver.press('kg');
  await driver.openTab('Display');
  await driver.press('Add device');
  await driver.type('Share code', code.toLowerCase());
  await driver.press('Save');
  await driver.screen.getByLabel('Left: 500 kg').waitFor();
  await cab.weigh(320, 400);
  await driver.screen.getByLabel('Left: 320 kg').waitFor();

  const card = await driver.screen.getByTestId(/^favourite-/).boundingBox();
  const {mouse} = driver.page;
  const y = card.y + card.height / 2;
  await mouse.move(card.x + card.width - 30, y);
  await mouse.down();
  await mouse.move(card.x + 30, y, {steps: 12});
  await mouse.up();
  await driver.see('No devices yet');
  assert.equal(await driver.screen.getByTestId(/^favourite-/).count(), 0);
  await cab.close();
  await driver.close();
});
