import {followers} from '../../../src/core/session/boundaries';
import {split} from '../../../src/core/session/split';
import {appliedKgOf} from '../../../src/core/session/totals';
import {
  readNeighbours,
  readSession,
  saveCorrections,
} from '../../../src/database/sessions';
import {readCutter, saveSplit} from '../../../src/database/splits';
import {APRIL_20, saveSession} from '../../database/savedRecords';
import {openTestFarm} from '../../support/farm';
import {openRig} from '../../support/rig';

const HOUR_MS = 3_600_000;

let rig, office, cab;

/** 200 kg went on the first field, and 800 on the second. Two phones hold both. */
beforeEach(async () => {
  rig = await openRig({preset: 'spreader'});
  office = await openTestFarm(rig, {seed: true});
  await saveSession(office.database, {
    id: 'before',
    startedAt: APRIL_20 - 24 * HOUR_MS,
    tanks: [{startKg: 1100, endKg: 900}],
  });
  await saveSession(office.database, {
    id: 'whole',
    previousId: 'before',
    startedAt: APRIL_20 - 20 * HOUR_MS,
    tanks: [{startKg: 900, endKg: 100}],
  });
  cab = await openTestFarm(rig, {phone: rig.addPhone()});
  await agree();
});

function setSignal(online) {
  rig.phones.forEach(phone => phone.set({online}));
  return rig.advance(2);
}

/** Both are out of signal again afterwards. */
async function agree() {
  await setSignal(true);
  for (const farm of [office, cab, office, cab, office, cab]) {
    await farm.backup.backUpNow();
    await rig.settle();
  }
  await setSignal(false);
}

async function halve({database}) {
  const whole = await readSession(database, 'whole');
  const cutter = await readCutter(database, whole);
  const cut = cutter.cutAt(cutter.likelyAt);
  const parts = split(whole, cut, ['field', 'field'], null);
  await saveSplit(database, whole, parts);
  await rig.advance(2);
}

async function correct({database}, weights, {follows = true} = {}) {
  const opened = await readSession(database, 'whole');
  const edited = {...opened, tanks: [{...opened.tanks[0], ...weights}]};
  const {before} = await readNeighbours(database, opened.session);
  const moved = follows ? followers(opened, edited, before, 'before') : [];
  await saveCorrections(database, [edited, ...moved], [opened, ...before]);
  await rig.advance(2);
}

async function expectAmounts(amountsKg) {
  await agree();
  for (const {database} of [office, cab]) {
    const sessions = await database.list('sessions', '1 ORDER BY startedAt');
    const saved = await Promise.all(
      sessions.map(({id}) => readSession(database, id)),
    );
    expect(saved.flatMap(appliedKgOf)).toEqual(amountsKg);
  }
}

describe('one phone splits a session while another corrects its start', () => {
  test('after the split', async () => {
    await halve(office);
    await correct(cab, {startKg: 830});
    await expectAmounts([270, 330, 400]);
  });

  test('before the split', async () => {
    await correct(cab, {startKg: 830});
    await halve(office);
    await expectAmounts([270, 330, 400]);
  });

  test('and leaves the end of the field before', async () => {
    await halve(office);
    await correct(cab, {startKg: 830}, {follows: false});
    await expectAmounts([200, 330, 400]);
  });

  test('and it had been corrected once already', async () => {
    await correct(cab, {endKg: 200});
    await agree();
    await halve(office);
    await correct(cab, {startKg: 830});
    await expectAmounts([270, 280, 350]);
  });
});

test.each([
  ['never', {}, [200, 400, 320]],
  ['once', {endKg: 200}, [200, 350, 220]],
])(
  "a second part's own start stands, where the whole was corrected %s",
  async (_, earlier, amountsKg) => {
    await correct(office, earlier);
    await halve(office);
    await correct(office, {startKg: 420}, {follows: false});
    await expectAmounts(amountsKg);
  },
);
