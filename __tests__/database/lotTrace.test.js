import {suggestLoad} from '../../src/core/loads/suggestion';
import {NO_FIELD} from '../../src/core/records/types';
import {NO_FILTER} from '../../src/core/reports/report';
import {loadSources} from '../../src/database/loadSources';
import {lotHistory, tracedLots} from '../../src/database/lots';
import {fieldTotals} from '../../src/database/reports';
import {sessionTable} from '../../src/database/sessionTable';
import {openDatabase, openDriver} from '../support/database';
import {APRIL_20, saveBasics, saveRecord, saveSession} from './savedRecords';

const HOUR_MS = 3_600_000;
const hour = n => APRIL_20 + n * HOUR_MS;

let database, driver;
beforeEach(async () => {
  driver = await openDriver();
  database = await openDatabase({driver});
  await saveBasics(database);
  await saveRecord(database, 'fields', {id: 'west', name: 'West'});
  await saveRecord(database, 'lots', {id: 'new', purchasedAt: APRIL_20});
  await saveRecord(database, 'equipment', {id: 'tender', type: 'tender'});
});

/** A two-hour session of one tank, which begins at the given hour. */
const planter = (at, tank, session) =>
  saveSession(database, {
    id: `planter ${at}`,
    startedAt: hour(at),
    tanks: [tank],
    ...session,
  });
const tender = (at, tank, session) =>
  planter(at, tank, {
    id: `tender ${at}`,
    equipmentId: 'tender',
    delivery: true,
    fieldId: NO_FIELD,
    ...session,
  });
const OPEN = {state: 'loading', finishedAt: null};
const said = (addedKg, more) => ({addedKg, viaTender: true, ...more});
const byDefault = (addedKg, more) => ({addedKg, guessed: 'both', ...more});

/** [in stock, on tenders, in machines, applied, spilt] */
async function where(lotId = 'lot') {
  const {balance, places} = await lotHistory(database, lotId);
  return [balance.remainingKg, ...Object.values(places)];
}
const onFields = async () =>
  Object.fromEntries(
    (await fieldTotals(database, NO_FILTER)).items.map(field => [
      field.fieldId,
      field.inputs[0].totalKg,
    ]),
  );
async function suggestion(at, kg, equipmentId = 'equipment') {
  const delivery = equipmentId === 'tender';
  const tank = {equipmentId, delivery, tankIndex: 0, productIds: ['product']};
  const sources = await loadSources(database, tank, hour(at));
  const load = {kg: Math.abs(kg), unloading: kg < 0};
  const {lotId, viaTender} = suggestLoad(sources, load).rest;
  return [lotId, viaTender];
}

test('a purchase is in stock, on tenders, in machines, applied or spilt', async () => {
  await tender(0, {fills: [2000], endKg: null}, OPEN);
  await planter(1, {
    fills: [said(800), {addedKg: -50, lotId: null}],
    endKg: 150,
  });
  expect(await where()).toEqual([3000, 1200, 150, 600, 50]);
});

test('a fill is suggested from the tender while that holds most of it, and then from stock', async () => {
  await tender(0, {fills: [{addedKg: 900, lotId: 'new'}], endKg: null}, OPEN);
  expect(await suggestion(5, 800)).toEqual(['new', true]);
  await planter(5, {fills: [said(800, {lotId: 'new'})]});
  expect(await suggestion(5.1, 100)).toEqual(['new', true]);
  expect(await suggestion(5.1, 800)).toEqual(['new', false]);
  expect(await suggestion(24 * 15, 100)).toEqual(['new', false]);
});

test('what the tender cannot have held is drawn from stock, even if it is loaded later', async () => {
  await tender(0, {fills: [300], endKg: 300});
  await planter(3, {fills: [said(800)]});
  expect(await where()).toEqual([4200, 0, 0, 800, 0]);
  await tender(6, {fills: [1000], endKg: 1000});
  expect(await where()).toEqual([3200, 1000, 0, 800, 0]);
});

describe("a fill made with no word from the tender's phone", () => {
  test.each([
    [
      'left at its defaults takes the lot that the tender had',
      byDefault(800),
      1200,
      5000,
    ],
    ['said to be from stock stays so', {addedKg: 800}, 2000, 4200],
    [
      'of a lot that the operator chose stays of that lot',
      byDefault(800, {guessed: 'source'}),
      2000,
      4200,
    ],
  ])('%s', async (_, fill, onTenderKg, stockKg) => {
    await planter(5, {fills: [fill]});
    expect((await where())[0]).toBe(4200);
    await tender(0, {fills: [{addedKg: 2000, lotId: 'new'}], endKg: 2000});
    expect((await where('new')).slice(0, 2)).toEqual([3000, onTenderKg]);
    expect((await where())[0]).toBe(stockKg);
  });

  test("is listed on its session under the tender's lot", async () => {
    await tender(0, {fills: [{addedKg: 2000, lotId: 'new'}], endKg: 2000});
    await planter(5, {fills: [byDefault(800)], endKg: 100});
    expect(await tracedLots(database, 'planter 5')).toMatchObject([
      {tankIndex: 0, lotId: 'new', drawnKg: 0, handedKg: 800, appliedKg: 700},
    ]);
  });

  test('comes from stock after all when the tender is next weighed as full', async () => {
    await tender(0, {fills: [2000], endKg: 2000});
    await planter(5, {fills: [byDefault(800)]});
    await tender(72, {startKg: 2000, endKg: 2000});
    expect(await where()).toEqual([2200, 2000, 0, 800, 0]);
  });

  test("is told from a fill in the yard by the tender's fall", async () => {
    await tender(
      0,
      {fills: [{addedKg: 2000, lotId: 'new'}], endKg: 1195},
      {finishedAt: hour(9)},
    );
    await planter(1, {fills: [byDefault(500)]});
    await planter(4, {fills: [byDefault(800)]});
    expect(await where()).toEqual([4500, 0, 0, 500, 0]);
    expect(await where('new')).toEqual([3000, 1195, 0, 800, 5]);
  });
});

test('a planter filled after its Finish, and opened next morning, has what left the tender meanwhile', async () => {
  await planter(0, {});
  await tender(3, {fills: [2000], endKg: 1200});
  await planter(20, {fills: [byDefault(800)]});
  expect(await where()).toEqual([3000, 1200, 0, 800, 0]);
});

test("what left the tender before the planter's last Finish is no part of its next fill", async () => {
  await tender(0, {fills: [800]}, {fieldId: 'west'});
  await planter(3, {});
  await planter(20, {fills: [byDefault(800)]});
  expect(await onFields()).toEqual({field: 800, west: 800});
});

test('two scales that differ by 1% draw no stock, and put nothing on a second field', async () => {
  await tender(0, {fills: [1000]}, {fieldId: 'west'});
  await planter(1, {fills: [said(1010)]});
  await tender(24, {fills: [1000]}, {fieldId: 'west'});
  await planter(25, {fills: [said(990)]});
  expect(await where()).toEqual([3000, 0, 0, 1990, 10]);
  expect(await onFields()).toEqual({field: 2000});
});

describe("a planter's leftovers that go to the tender", () => {
  beforeEach(() => planter(0, {fills: [800, said(-300, {at: hour(1)})]}));

  test('are suggested as such when the tender weighs them', async () => {
    expect(await where()).toEqual([4200, 300, 0, 500, 0]);
    expect(await suggestion(1.1, 300, 'tender')).toEqual(['lot', true]);
    expect(await suggestion(1.1, 2000, 'tender')).toEqual(['lot', false]);
  });

  test("are not taken for the tender's fill in the yard just before", async () => {
    await tender(0.5, {
      fills: [byDefault(500, {lotId: 'new'}), byDefault(300, {at: hour(1.1)})],
      endKg: 800,
    });
    expect(await where()).toEqual([4200, 300, 0, 500, 0]);
    expect(await where('new')).toEqual([4500, 500, 0, 0, 0]);
  });

  test.each([
    ['as suggested', 1.1, {fills: [said(300)]}],
    [
      'by default, out of signal',
      1.1,
      {fills: [byDefault(300, {lotId: 'new'})]},
    ],
    ['before the planter records them', 0.9, {fills: [byDefault(300)]}],
    ['in its next start weight', 30, {startKg: 300}],
  ])('leave stock once when it takes them %s', async (_, at, tank) => {
    await tender(at, {...tank, endKg: 300});
    expect(await where()).toEqual([4200, 300, 0, 500, 0]);
    expect((await where('new'))[0]).toBe(5000);
  });
});

test('leftovers left at "To stock" are on the tender if its driver says so', async () => {
  await planter(0, {fills: [800, byDefault(-300)]});
  await tender(0.1, {fills: [said(300)], endKg: 300});
  expect(await where()).toEqual([4200, 300, 0, 500, 0]);
});

test('a delivery counts on its field only as far as no machine recorded taking it', async () => {
  await tender(0, {fills: [1200]}, {fieldId: 'west'});
  expect(await onFields()).toEqual({west: 1200});
  await planter(1, {fills: [said(700)], endKg: 41});
  expect(await onFields()).toEqual({field: 659, west: 500});
  await planter(1, {fills: [said(1200)], endKg: 541});
  expect(await onFields()).toEqual({field: 659});
  expect(await where()).toEqual([3800, 0, 541, 659, 0]);
});

test('what leaves a tender for no field and no machine is on no field', async () => {
  await tender(0, {fills: [1200]});
  expect(await onFields()).toEqual({});
  expect(await where()).toEqual([3800, 0, 0, 0, 1200]);
});

test('an unload is suggested to the lot on top of the tank, and to none if no lot filled it', async () => {
  await planter(0, {startKg: 600, endKg: 300});
  expect(await suggestion(3, -300)).toEqual([null, false]);
  await planter(4, {
    startKg: 300,
    fills: [100, {addedKg: 400, lotId: 'new'}],
    endKg: 450,
  });
  expect(await suggestion(7, -450)).toEqual(['new', false]);
  await planter(7, {startKg: 450, fills: [byDefault(-450, {lotId: 'new'})]});
  expect(await where()).toEqual([4950, 0, 0, 50, 0]);
  expect(await where('new')).toEqual([5000, 0, 0, 0, 0]);
});

test('a tank keeps its lots over the winter, also when the year before is corrected', async () => {
  await planter(0, {fills: [900], endKg: 400});
  await planter(24 * 365, {startKg: 400, endKg: 100}, {fieldId: 'west'});
  expect(await where()).toEqual([4100, 0, 100, 800, 0]);
  await planter(0, {fills: [{addedKg: 900, lotId: 'new'}], endKg: 400});
  expect(await where()).toEqual([5000, 0, 0, 0, 0]);
  expect([...(await lotHistory(database, 'new')).appliedKgByField]).toEqual([
    ['west', 300],
    ['field', 500],
  ]);
});

test('a session saved while the lots are being traced is not missed, nor one whose trace failed', async () => {
  await planter(0, {fills: [900]});
  await Promise.all([where(), planter(3, {fills: [100]}), where()]);
  expect(await where()).toEqual([4000, 0, 0, 1000, 0]);

  await planter(6, {fills: [500]});
  driver.failWrite(1);
  expect((await where())[0]).toBe(3500);
  expect(await where()).toEqual([3500, 0, 0, 1500, 0]);
});

test('only the sessions that ran past the end of a lot are marked, until it is mended', async () => {
  const marked = async () =>
    (await sessionTable(database, NO_FILTER)).items
      .filter(row => row.flags.includes('overdrawn'))
      .map(row => row.session.id);
  await planter(0, {fills: [4000]});
  await planter(3, {fills: [1100]}, {flags: ['overdrawn']});
  await planter(6, {fills: [40]});
  expect(await marked()).toEqual(['planter 6', 'planter 3']);
  await saveRecord(database, 'lots', {id: 'lot', purchasedKg: 5140});
  expect(await marked()).toEqual([]);
});
