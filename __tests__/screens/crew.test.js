import {recall} from '../../src/tasks/account/remembered';
import {clientOf, fill, iso, session, tank} from '../server/harness';
import {openApp} from '../support/app';
import {toWire} from '../../src/core/sync/wire';
import {openTestFarm} from '../support/farm';
import {shareFrom} from './sharing';

let app;
let other;

/** Another phone edits a record. This one has yet to hear of it. */
async function editElsewhere(table, id, change) {
  await app.advance(1);
  const record = toWire(table, await app.database.get(table, id));
  const updatedAt = iso(app.rig.wallMs);
  await other.push([{table, record: {...record, ...change, updatedAt}}]);
}

const hearOthers = () => app.act(() => app.farm.backup.backUpNow());

async function pressEach(...names) {
  for (const name of names) {
    await app.press(name);
  }
}

beforeEach(async () => {
  app = await openApp({seed: true});
  other = clientOf(app.server.fetch, app.server.url, app.server.token);
});

describe('an editor that was left open', () => {
  test('does not bring a deleted machine back', async () => {
    await app.openTab('Settings');
    await pressEach('Equipment', 'Corn planter');
    await app.type('Working width', '9');
    await editElsewhere('equipment', 'equipment', {deleted: true});
    await hearOthers();
    await app.press('Save');
    expect(await app.database.list('equipment')).toEqual([]);
  });

  test('saves only what was typed into it', async () => {
    await app.openTab('Inventory');
    await pressEach(/Co-op/, 'Edit lot');
    await app.type('Notes', 'Damp');
    await editElsewhere('lots', 'lot', {source: 'yard', purchasedKg: 6000});
    await hearOthers();
    await app.press('Save');
    expect(await app.database.list('lots')).toMatchObject([
      {notes: 'Damp', source: 'yard', purchasedKg: 6000},
    ]);
  });
});

test.each(['Inventory', 'Reports'])(
  "opening %s fetches another phone's work",
  async tab => {
    await other.push([fill('fill', {lotId: 'lot'})]);
    await app.openTab(tab);
    expect(await app.database.list('loadEvents')).toHaveLength(1);
  },
);

test('a field that is open on another machine shows too', async () => {
  const record = toWire(
    'equipment',
    await app.database.get('equipment', 'equipment'),
  );
  await other.push([
    {table: 'equipment', record: {...record, id: 'drill', name: 'Air drill'}},
    tank('tank'),
    session('session', {equipmentId: 'drill', deviceId: 'elsewhere'}),
  ]);
  await app.act(() => app.farm.scale.select('equipment'));
  await hearOthers();
  app.see('North 160 is open on another phone', 'Air drill');
});

test("a field that another phone's has followed goes to its summary, and back there", async () => {
  const choice = {
    equipmentId: 'equipment',
    fieldId: 'field',
    productIds: ['product', 'product'],
  };
  await app.set({online: false});
  await app.act(() => app.farm.recorder.begin(choice));
  await app.advance(20);
  await app.set({bluetooth: 'off'});
  const second = await openTestFarm(app.rig, {phone: app.rig.addPhone()});
  await app.advance(1);
  await second.recorder.begin(choice);
  await app.advance(20);
  await app.set({online: true});
  app.see('Save this field');
  await app.press('Back');
  await app.press('Finish field');
  await app.press('Save');
  expect(app.farm.recorder.store.getState().state).toBeNull();
});

describe('signing out with no signal', () => {
  test('warns that there is no way back in', async () => {
    await app.openTab('Settings');
    await app.set({online: false});
    await app.press('Sign out');
    app.see('You cannot sign in again, or weigh, until it can.');
  });

  test('still cancels a code that was turned off, after a relaunch too, and then the token', async () => {
    const code = (await shareFrom(app)).replace(' ', '');
    await app.set({online: false});
    await pressEach('Share live weights', 'Stop sharing', 'Sign out');
    app.see('The old share code still works');
    await app.press('Sign out');
    await app.relaunch();
    await app.set({online: true});
    await app.advance(21);
    expect((await other.call('GET', `/live/${code}`)).status).toBe(404);
    expect((await other.pull()).status).toBe(401);
    expect(await recall(app.phone.parts.keyValue, 'farewells')).toBeNull();
  });
});
