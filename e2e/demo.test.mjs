import assert from 'node:assert/strict';
import {once} from 'node:events';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {after, before, test} from 'node:test';
import {spawnDemo, startDemo} from './support/demo.mjs';

let demo;
before(async () => {
  demo = await startDemo();
});
after(() => demo.close());

async function openPhone(t, options) {
  const phone = await demo.openPhone(options);
  t.after(() => phone.close());
  return phone;
}

const button = (phone, name) =>
  phone.panel.getByRole('button', {name, exact: true}).first();

async function openFields(phone) {
  await phone.openTab('Settings');
  await phone.press(/^Fields/);
}

test('one click loads the sample farm, and the panel fills its tanks', async t => {
  const phone = await openPhone(t, {panel: true});
  await phone.see('Know what went on every field.');
  await button(phone, 'Load sample farm').click();
  await phone.see('Corn planter');
  await button(phone, 'Fill').click();
  await phone.advance(30);
  await phone.panel.getByText('1,102 lb (500 kg)').waitFor();
  await phone.see('1,102');
  await phone.screenshot('demo');

  await phone.openTab('Reports');
  await phone.see('Creek 20');
  const download = phone.page.waitForEvent('download');
  await phone.press('Export CSV');
  assert.match(
    readFileSync(await (await download).path(), 'utf8'),
    /River flat.*Corn 111/,
  );
});

test('on a narrow page the guide comes before the phone, and nothing runs off the side', async t => {
  const phone = await openPhone(t, {panel: true});
  await phone.page.setViewportSize({width: 360, height: 640});
  const load = await button(phone, 'Load sample farm').boundingBox();
  assert.ok(load.y + load.height < 640);
  assert.equal(
    await phone.page.evaluate(() => document.documentElement.scrollWidth),
    360,
  );
});

test('the panel drives the machine and works the phone', async t => {
  const phone = await openPhone(t, {panel: true});
  const {panel} = phone;
  await button(phone, 'Spreader').click();
  await button(phone, 'Fill').click();
  await phone.advance(45);
  await panel.getByLabel('Meter').fill('120');
  await button(phone, 'Drive').click();
  await button(phone, 'Time 60×').click();
  await phone.page.waitForFunction(() => window.demo.machine.truth.areaHa > 1);
  await button(phone, 'Stop').click();
  const {appliedKg, areaHa} = await phone.truth();
  assert.equal(Math.round(appliedKg[0] / areaHa), 240);

  for (const label of [
    'Scale on',
    'Bluetooth on',
    'Online',
    'Location allowed',
  ]) {
    await panel.getByLabel(label).uncheck();
  }
  await panel.getByLabel('Step on the frame').check();
  await panel.getByLabel('Screen locked').check();
  const state = await phone.rig(({machine, phone: {switches}}) => {
    const {bluetooth, online, location, locked} = switches.getState();
    return [
      machine.scale.on,
      machine.rider.kg,
      bluetooth,
      online,
      location,
      locked,
    ];
  });
  assert.deepEqual(state, [false, 88, 'off', false, 'denied', true]);
});

test('a reload straight after a tap loses neither the save nor the rig', async t => {
  const phone = await openPhone(t, {sample: true});
  await phone.set({online: false});
  await phone.machine('setWeights', [321, 0]);
  await openFields(phone);
  await phone.press('Add field');
  await phone.type('Name', 'Saved in haste');
  await phone.type('Area', '12');
  await phone.press('Save');
  await phone.page.reload();

  await openFields(phone);
  await phone.see('Saved in haste');
  await phone.see('Home quarter');
  assert.deepEqual((await phone.truth()).contentKg, [321, 0]);
});

test('a list draws its later rows in a browser that is never idle', async t => {
  const phone = await openPhone(t, {sample: true});
  await phone.rig(async ({phone: simulated}) => {
    simulated.kill();
    const {keyValue, openSql} = simulated.devices;
    const {user} = JSON.parse(await keyValue.get('signIn'));
    const driver = await openSql(`farm-${user.id}.db`);
    await driver.batch(
      Array.from({length: 12}, (_, n) => [
        'INSERT INTO fields VALUES (?1, 1, 0, ?1, 5, NULL, NULL)',
        [`West ${n + 10}`],
      ]),
    );
  });
  await phone.page.addInitScript('window.requestIdleCallback = () => 0');
  await phone.page.reload();
  await openFields(phone);
  await phone.see('West 21');
});

test('writes on both sides of a snapshot come back once each', async t => {
  const phone = await openPhone(t);
  // Sizes that stay in the journal, set off a snapshot, and are too large for the journal.
  const sizes = [10, 200_000, 200_000, 10, 1_500_000, 10, 10];
  await phone.rig(async ({phone: {devices}}, lengths) => {
    const driver = await devices.openSql('test.db');
    await driver.batch([['CREATE TABLE notes (text TEXT)', []]]);
    await Promise.all(
      lengths.map(length =>
        driver.batch([['INSERT INTO notes VALUES (?)', ['x'.repeat(length)]]]),
      ),
    );
  }, sizes);
  await phone.page.reload();
  const rows = await phone.rig(async ({phone: {devices}}) =>
    (await devices.openSql('test.db')).select(
      'SELECT LENGTH(text) AS size FROM notes',
      [],
    ),
  );
  assert.deepEqual(
    rows.map(row => row.size),
    sizes,
  );
});

test('a second window is a second phone, or takes over the same one', async t => {
  const phone = await openPhone(t, {panel: true, sample: true});
  const opened = phone.page.waitForEvent('popup');
  await button(phone, 'Open phone B').click();
  const other = await opened;
  const screen = other.frameLocator('#phone');
  await screen.getByText('Know what went on every field.').waitFor();

  await other.goto(demo.url);
  await screen.getByRole('tab', {name: 'Apply'}).waitFor();
  await phone.screen.locator('[data-cover*="another window"]').waitFor();
});

test('Start over erases the phone and empties the machines', async t => {
  const phone = await openPhone(t, {panel: true, sample: true});
  await phone.weigh(400, 400);
  phone.page.once('dialog', dialog => dialog.accept());
  await button(phone, 'Start over').click();
  await phone.see('Know what went on every field.');
  assert.deepEqual((await phone.truth()).contentKg, [0, 0]);
});

test('the text size setting scales the text', async t => {
  const sizes = [];
  for (const textScale of [1, 1.3]) {
    const {screen} = await openPhone(t, {textScale});
    sizes.push(
      await screen
        .getByText('Know what went on every field.')
        .evaluate(line => parseFloat(window.getComputedStyle(line).fontSize)),
    );
  }
  assert.equal((sizes[1] / sizes[0]).toFixed(2), '1.30');
});

test('a port that is taken is named, with what to do', async t => {
  const {port} = new URL(demo.url);
  const folder = mkdtempSync(join(tmpdir(), 'planter-e2e-'));
  t.after(() => rmSync(folder, {recursive: true}));
  const second = spawnDemo({PORT: port, DATA_DIR: folder, DEMO_SITE: ''});
  const [message, [code]] = await Promise.all([
    text(second.stderr),
    once(second, 'exit'),
  ]);
  assert.equal(code, 1);
  assert.match(message, new RegExp(`${port}.*PORT`));
});
