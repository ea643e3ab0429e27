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

test("a newcomer pairs an indicator, presses its keys all day, and saves the field's right amount", async () => {
  const phone = await demo.openPhone({panel: true, preset: 'indicator'});
  const pressKey = async name => {
    await phone.panel.getByRole('button', {name, exact: true}).click();
    await phone.advance(5);
  };
  const plant = async seconds => {
    await phone.machine('drive');
    await phone.advance(seconds);
    await phone.machine('stop');
    await phone.advance(20);
  };
  await setUpNewFarm(phone, {
    email: 'indicator@example.com',
    targetRate: '62',
    width: '40',
  });
  await phone.press(/HMSoft/);
  await phone.press('Pair');
  await phone.advance(3);
  await phone.press(/Scale A/);
  await phone.see('Which scale weighs Right?');
  await phone.press(/Scale B/);
  await phone.see(/Does the indicator show 0\slb and 0\slb\?/);
  await phone.press('Yes, pair it');
  await phone.advance(10);
  await phone.press('Skip');
  await phone.see('Is Right empty?');
  await phone.press('Skip');
  await phone.press('Done');

  await phone.press('Start a field');
  await phone.press(/North 160/);
  await phone.press('Next');
  await phone.press('Start');
  await phone.advance(10);
  for (const tank of [0, 1]) {
    await phone.advance((await phone.machine('fill', tank, 700)) + 20);
    await phone.press('Confirm');
  }
  await pressKey('ZERO');
  await phone.press('Apply');
  await plant(400);
  await pressKey('LB/KG');
  await pressKey('TARE');
  await plant(400);
  await pressKey('NET/GROSS');
  await phone.screenshot('indicator');
  await phone.press('Finish field');
  await phone.press('Save');
  await phone.see('Saved');

  const {appliedKg} = await phone.truth();
  const shown = await phone.screen.getByTestId('applied').last().innerText();
  const trueLb = (appliedKg[0] + appliedKg[1]) * LB_PER_KG;
  assert.ok(Math.abs(parseFloat(shown) - trueLb) < 10, `${shown}, ${trueLb}`);
  await phone.close();
});

test('"Yes, tare it" needs no scroll on the smallest phones', async () => {
  for (const screen of [
    {width: 320, height: 568},
    {width: 360, height: 640, textScale: 1.3},
  ]) {
    const phone = await demo.openPhone({...screen, sample: true});
    await phone.openTab('Settings');
    for (const name of [/^Equipment/, /^Corn planter/, 'Tare']) {
      await phone.press(name);
    }
    const button = await phone.control('Yes, tare it').boundingBox();
    const footer = await phone.control('Skip').boundingBox();
    assert.ok(button.y + button.height < footer.y, JSON.stringify(screen));
    await phone.close();
  }
});
