import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {startDemo} from './support/demo.mjs';
import {startSampleField} from './support/sampleField.mjs';

const LB_PER_KG = 2.20462;

let demo;
before(async () => {
  demo = await startDemo();
});
after(() => demo.close());

test('a helper on the frame, a propped tank and a single bag leave the total right, and the summary says how', async () => {
  const phone = await demo.openPhone({sample: true, preset: 'spreader'});
  const happen = async (seconds, ...call) =>
    phone.advance(seconds + ((await phone.machine(...call)) ?? 0));
  await startSampleField(phone, ['Urea'], [2500]);

  await happen(10, 'stepOn');
  await happen(15, 'fill', 0, 1000);
  await phone.press('Confirm');
  await phone.press('Apply');
  await happen(6, 'drive');
  await happen(150, 'stepOff');

  await happen(20, 'stop');
  await happen(10, 'stepOn', 0, -1000);
  await happen(15, 'stepOff');
  await happen(15, 'fillBags', 0, 1);
  await happen(100, 'drive');
  await happen(20, 'stop');

  await phone.press('Finish field');
  await phone.advance(10);
  await phone.see(/with somebody on the frame/);
  await phone.see('A small rise that stayed');
  await phone.screenshot('hindsight');
  await phone.press('Save');
  await phone.see('Saved');
  const trueLb = (await phone.truth()).appliedKg[0] * LB_PER_KG;
  const shown = await phone.screen.getByTestId('applied').last().innerText();
  const shownLb = parseFloat(shown.replace(',', ''));
  assert.ok(Math.abs(shownLb / trueLb - 1) < 0.01, `${shown}, ${trueLb}`);
  await phone.close();
});
