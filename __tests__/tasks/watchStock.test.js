import {saveStatements} from '../../src/database/statements';
import {watchStock} from '../../src/tasks/watchStock';
import {saveRecord} from '../database/savedRecords';
import {openWorkspace} from '../support/farm';
import {openRig} from '../support/rig';

let rig, workspace, fills;

async function launch(options) {
  workspace = await openWorkspace(rig, options);
  watchStock(workspace);
}

async function fill(addedKg) {
  await saveRecord(workspace.database, 'loadEvents', {
    id: `fill-${fills++}`,
    addedKg,
  });
  await rig.settle();
}

/** Pulls emptied lots that were last changed some time ago. */
async function pullEmptyLots(ids, ageMs) {
  const lot = await workspace.database.get('lots', 'lot');
  const changes = ids.flatMap(id => [
    {table: 'lots', record: {...lot, id}},
    {
      table: 'loadEvents',
      record: {
        id,
        sessionId: id,
        tankIndex: 0,
        lotId: id,
        addedKg: 5000,
        at: 0,
      },
    },
  ]);
  await workspace.database.commit(
    changes.flatMap(change => saveStatements(change, rig.wallMs - ageMs)),
    {tables: ['lots', 'loadEvents'], origin: 'sync'},
  );
  await rig.settle();
}

beforeEach(async () => {
  fills = 0;
  rig = await openRig();
  await launch({seed: true});
});

test('warns once when a lot falls under 10%, and again only after it has recovered', async () => {
  await fill(4500);
  expect(workspace.notices).toEqual([]);
  await fill(20);
  await fill(100);
  expect(workspace.notices).toEqual([
    {
      title: expect.stringMatching(/^Lot running low: Co-op, 1\d March$/),
      body: 'Corn 111: 480 kg left.',
    },
  ]);
  await fill(-1000);
  await fill(1000);
  expect(workspace.notices).toHaveLength(2);
});

test('names the one lot of several that runs out, and calls no crumb an overdraw', async () => {
  for (const lotNumber of ['A1', 'B2', 'C3']) {
    await saveRecord(workspace.database, 'lots', {id: lotNumber, lotNumber});
  }
  await saveRecord(workspace.database, 'loadEvents', {
    id: 'last',
    lotId: 'B2',
    addedKg: 5000.1,
  });
  await rig.settle();
  expect(workspace.notices).toEqual([
    {title: 'Lot used up: Co-op, 12 March · B2', body: 'Corn 111: 0 kg left.'},
  ]);
});

test('does not warn again after a relaunch', async () => {
  await fill(4600);
  rig.phone.kill();
  await launch();
  await fill(10);
  expect(workspace.notices).toEqual([]);
});

test('a restore of lots emptied long ago says nothing, then or at the next fill', async () => {
  await pullEmptyLots(['a', 'b', 'c'], 30 * 86_400_000);
  await fill(10);
  expect(workspace.notices).toEqual([]);
});

test('lots that another phone has just emptied make one notice', async () => {
  await pullEmptyLots(['a', 'b', 'c'], 60_000);
  expect(workspace.notices).toMatchObject([{title: '3 lots are running low'}]);
});
