import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {startDemo} from './support/demo.mjs';

/** Slope and engine noise are on. They move a weighing by up to about 2 kg. */
const TOLERANCE_KG = 4;
const CORN_LOT = 'sample-corn-6000';
const UREA_LOT = 'sample-urea-20000';

let demo, phone;
before(async () => {
  demo = await startDemo();
  phone = await demo.openPhone({sample: true, calm: false});
  await phone.set({online: false});
  await phone.openTab('Settings');
  await phone.press('kg');
});
after(async () => {
  await phone.close();
  await demo.close();
});

const sum = values => values.reduce((total, value) => total + value);
const kgIn = text => Number(text.match(/([\d,]+) kg/)[1].replaceAll(',', ''));

function assertClose(shownKg, trueKg, weighings = 1) {
  assert.equal(shownKg.length, trueKg.length);
  shownKg.forEach((kg, index) =>
    assert.ok(
      Math.abs(kg - trueKg[index]) <= weighings * TOLERANCE_KG,
      `shown ${shownKg}, true ${trueKg}`,
    ),
  );
}

async function pressAll(...names) {
  for (const name of names) {
    await phone.press(name);
  }
}

async function startField(...names) {
  await phone.openTab('Apply');
  await pressAll('Start a field', ...names.map(name => new RegExp(name)));
  await phone.see('LOADING');
  await phone.advance(15);
}

/** A negative amount comes out. */
const pour = async (tank, kg) =>
  phone.advance((await phone.machine('fill', tank, kg)) + 15);

async function confirm(tankLabel) {
  await phone.see(`${tankLabel} filled`);
  await phone.press('Confirm');
}

async function drive(seconds) {
  await phone.machine('drive');
  await phone.advance(seconds);
}

async function stop() {
  await phone.machine('stop');
  await phone.advance(20);
}

/** What the meters have put out since the last call. */
async function takeAppliedKg() {
  const {appliedKg} = await phone.truth();
  await phone.machine('resetTruth');
  return appliedKg;
}

/** The three taps that follow Finish field. */
async function applyNextField(name) {
  await pressAll('Next field', new RegExp(name));
  await phone.see('LOADING');
  await phone.press('Apply');
  await phone.see('APPLYING');
}

async function save() {
  await phone.press('Save');
  await phone.see('Not backed up');
  const tiles = phone.screen.getByTestId('applied').filter({visible: true});
  const amountsKg = (await tiles.allInnerTexts()).map(kgIn);
  await phone.press('Done');
  return amountsKg;
}

/** The amounts of these products on a field's latest card in Reports. */
async function reportedKg(fieldId, ...products) {
  await phone.openTab('Reports');
  await phone.press('Fields');
  const card = phone.screen.getByTestId(new RegExp(`^field-${fieldId}-`));
  await card.first().getByText(products[0]).waitFor();
  const text = await card.first().innerText();
  return products.map(name =>
    kgIn(text.slice(text.indexOf(name) + name.length)),
  );
}

async function leftKg(lotId) {
  await phone.openTab('Inventory');
  await phone.advance(2);
  return kgIn(await phone.screen.getByTestId(`lot-${lotId}`).innerText());
}

test('a tender and a planter count each kilogram of corn once', async () => {
  const lotKg = await leftKg(CORN_LOT);
  await startField('Seed tender', 'Home quarter', 'Corn 111', 'Corn 111');
  await pour(0, 1500);
  await confirm('Front');
  await pour(0, -1500);
  await phone.press('Finish field');
  assertClose(await save(), [1500]);

  // The planter was filled before the app was opened, and Apply is tapped late.
  await phone.rig(({rig}) => rig.machines[0].setWeights([500, 500]));
  await startField('Corn planter', 'Home quarter', 'Corn 111', 'Corn 111');
  await phone.see('kg on the tender');
  await confirm('Left');
  await confirm('Right');
  await drive(120);
  await phone.press('Apply');
  await drive(600);
  await stop();
  await pour(0, 500);
  await drive(600);
  await stop();
  await phone.press('Finish field');
  await confirm('Left');
  const homeKg = sum(await takeAppliedKg());

  await applyNextField('Creek 20');
  await drive(900);
  await stop();
  await phone.press('Finish field');
  const [returnedKg] = (await phone.truth()).contentKg;
  await pour(0, -returnedKg);
  await pressAll('It was unloaded', 'Record');
  const creekKg = sum(await takeAppliedKg());
  assertClose(await save(), [creekKg]);
  assertClose(await reportedKg('sample-home', 'Corn 111'), [homeKg]);
  assertClose([await leftKg(CORN_LOT)], [lotKg - 1500 + returnedKg]);
});

test('a drill keeps its seed and fertilizer apart across a moved zero', async () => {
  await startField('Air drill', 'North 40', 'Spring wheat', 'MAP');
  await pour(0, 1500);
  await confirm('Seed');
  await pour(1, 1000);
  await confirm('Fertilizer');
  await phone.press('Apply');
  await drive(300);
  await stop();
  await phone.machine('switchScaleOff');
  await phone.advance(15);
  await phone.machine('switchScaleOn', -70);
  await phone.advance(15);
  await phone.see('Both tanks jumped');
  await phone.press('The zero moved');
  await phone.press('Apply');
  await drive(300);
  await phone.press('Finish field');
  await phone.see('Use estimate');
  await stop();
  const northKg = await takeAppliedKg();

  await applyNextField('Home quarter');
  await drive(300);
  await stop();
  await phone.press('Finish field');
  assertClose(await save(), await takeAppliedKg());
  assertClose(
    await reportedKg('sample-north', 'Spring wheat', 'MAP 11-52-0'),
    northKg,
  );
});

test('a spreader comes through a closed app and a dead scale', async () => {
  const lotKg = await leftKg(UREA_LOT);
  await startField('Spreader', 'Creek 20', 'Urea');
  await pour(0, 3000);
  await confirm('Hopper');
  await phone.press('Apply');
  await drive(200);
  await stop();
  await phone.page.reload();
  await phone.see('Finish field');
  await phone.advance(15);
  await phone.press('Finish field');
  const creekKg = await takeAppliedKg();

  await applyNextField('Home quarter');
  await drive(100);
  await phone.machine('switchScaleOff');
  await drive(100);
  await stop();
  await pressAll('Finish field', 'Type it');
  const [endKg] = (await phone.truth()).contentKg;
  await phone.type('Hopper end', endKg.toFixed(1).replace('.', ','));
  await phone.press('Set');
  assertClose(await save(), await takeAppliedKg());
  assertClose(await reportedKg('sample-creek', 'Urea 46-0-0'), creekKg);
  assertClose([await leftKg(UREA_LOT)], [lotKg - 3000]);
});
