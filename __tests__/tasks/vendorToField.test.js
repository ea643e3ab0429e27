import {NO_FILTER} from '../../src/core/reports/report';
import {lotBalances, lotHistory} from '../../src/database/lots';
import {fieldTotals} from '../../src/database/reports';
import {saveRecord} from '../database/savedRecords';
import {openTestFarm} from '../support/farm';
import {openRig} from '../support/rig';

const PURCHASED_KG = 5000;

test('a purchase goes from vendor to tender to planter to two fields, and every kilogram is accounted for', async () => {
  const rig = await openRig({preset: 'spreader'});
  const farm = await openTestFarm(rig, {
    seed: {equipment: {type: 'planter'}, lot: {purchasedKg: PURCHASED_KG}},
  });
  const {database, recorder} = farm;
  await saveRecord(database, 'fields', {id: 'south', name: 'South 80'});
  await saveRecord(database, 'equipment', {
    id: 'tender',
    type: 'tender',
    tankCount: 1,
    tankLabels: ['Box'],
    capacitiesKg: [null],
  });

  const begin = async (equipmentId, fieldId, carryOver) => {
    await recorder.begin({
      equipmentId,
      fieldId,
      productIds: ['product'],
      carryOver,
    });
    await rig.advance(10);
  };
  const load = (addedKg, viaTender, offerId = null) =>
    recorder.recordLoad({
      tankIndex: 0,
      offerId,
      parts: [{id: farm.devices.newId(), lotId: 'lot', addedKg, viaTender}],
    });
  const weigh = async kg => {
    rig.machine.setWeights([kg]);
    await rig.advance(30);
  };
  const fillFromTender = async toKg => {
    await weigh(toKg);
    const [offer] = recorder.store.getState().status.view.offers;
    await load(offer.kg, true, offer.id);
  };
  const plantDownTo = async kg => {
    await recorder.apply();
    await weigh(kg);
    await recorder.pause();
  };
  const save = async () => {
    await recorder.finish();
    await rig.advance(10);
    await recorder.save();
  };

  // The tender has no scale. It takes 3,000 kg, hands out 1,800, and returns 1,000 of the 1,200 left.
  await begin('tender', 'field');
  await recorder.typeWeight(0, 0);
  await load(3000, false);
  await load(-1000, false);
  await recorder.finish();
  await recorder.typeWeight(0, 200);
  await recorder.save();

  await begin('equipment', 'field');
  await fillFromTender(1200);
  await plantDownTo(300);
  await save();

  await begin('equipment', 'south', true);
  await fillFromTender(900);
  await plantDownTo(350);
  await weigh(100);
  await load(-250, false);
  await save();

  const [north, south] = (await fieldTotals(database, NO_FILTER)).items.map(
    field => field.inputs[0],
  );
  const [{remainingKg}] = await lotBalances(database);
  const onBoardKg = 200 + rig.machine.truth.contentKg[0];
  expect(north.totalKg).toBeCloseTo(900, 0);
  expect(north.deliveredKg).toBe(0);
  expect(south.totalKg).toBeCloseTo(550, 0);
  expect(remainingKg).toBe(3250);
  expect(north.totalKg + south.totalKg + onBoardKg + remainingKg).toBeCloseTo(
    PURCHASED_KG,
    0,
  );
  expect((await lotHistory(database, 'lot')).places).toEqual({
    onTendersKg: 200,
    inMachinesKg: expect.closeTo(100, 0),
    appliedKg: expect.closeTo(1450, 0),
    spiltKg: expect.closeTo(0, 0),
  });
});
