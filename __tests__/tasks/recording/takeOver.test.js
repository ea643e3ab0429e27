import {withLoad} from '../../../src/core/session/correction';
import {cutByArea} from '../../../src/core/session/cuts';
import {split} from '../../../src/core/session/split';
import {readSession, saveCorrections} from '../../../src/database/sessions';
import {readCutter, saveSplit} from '../../../src/database/splits';
import {saveSession} from '../../database/savedRecords';
import {openTestFarm} from '../../support/farm';
import {openRig} from '../../support/rig';
import {about, Cab, openCab} from './cab';

/** The first phone has applied 700 kg and backed that up. It is now out of signal, and paused. */
async function twoPhones() {
  const first = await openCab(1000);
  const {rig} = first;
  await first.applyDownTo(300);
  await first.recorder.pause();
  await rig.advance(90);
  const second = new Cab(rig, await openTestFarm(rig, {phone: rig.addPhone()}));
  await rig.advance(10);
  rig.phone.set({online: false});
  return {first, second, rig, id: first.view.session.id};
}

describe.each(['before', 'after'])(
  'with the old phone back in signal %s the new one saves',
  when => {
    test.each([
      ['the same rise counts once', 800, 800, [500]],
      ['a fill that was partly applied counts whole', 800, 600, [500]],
      [
        'a further rise that only the new phone saw is kept',
        800,
        1100,
        [500, 300],
      ],
    ])('%s', async (_, confirmedAtKg, takenOverAtKg, fillsKg) => {
      const {first, second, rig, id} = await twoPhones();
      await first.weigh(confirmedAtKg);
      await first.acceptOffer();
      await first.applyDownTo(takenOverAtKg);
      rig.phone.set({bluetooth: 'off'});
      await second.recorder.takeOver(id);
      await rig.advance(20);
      await second.acceptOffer();
      await second.applyDownTo(100);
      const steps = [
        () => second.save(),
        () => {
          rig.phone.set({online: true});
          return rig.advance(150);
        },
      ];
      for (const step of when === 'after' ? steps : steps.reverse()) {
        await step();
      }
      await rig.advance(150);

      const filledKg = fillsKg.reduce((sum, kg) => sum + kg);
      for (const cab of [first, second]) {
        expect(await cab.read(id)).toMatchObject({
          session: {state: 'finished'},
          loads: fillsKg.map(kg => ({addedKg: about(kg)})),
          appliedKg: about(900 + filledKg),
        });
        expect(await cab.lotLeftKg()).toEqual(about(5000 - filledKg));
      }
    });
  },
);

test.each([
  ['at a time', [1100, 300]],
  ['by area', [700, 700]],
])(
  'a session that was split %s takes in a late log once, and stays split',
  async (how, partsKg) => {
    const {first, second, rig, id} = await twoPhones();
    await first.weigh(800);
    await first.acceptOffer();
    await first.applyDownTo(600);
    rig.phone.set({bluetooth: 'off'});
    await second.recorder.takeOver(id);
    await rig.advance(20);
    await second.acceptOffer();
    await second.applyDownTo(400);
    const at = rig.wallMs - 3000;
    await second.applyDownTo(100);
    await second.save();

    const {database} = second.farm;
    const whole = await readSession(database, id);
    const cutter = await readCutter(database, whole);
    const cut = how === 'by area' ? cutByArea(whole, 5, 5) : cutter.cutAt(at);
    const parts = split(whole, cut, ['field', 'field'], null);
    await saveSplit(database, whole, parts);
    rig.phone.set({online: true});
    await rig.advance(300);

    for (const cab of [first, second]) {
      expect(
        await Promise.all(parts.map(part => cab.read(part.session.id))),
      ).toMatchObject(partsKg.map(kg => ({appliedKg: about(kg)})));
      expect(await cab.lotLeftKg()).toEqual(about(4500));
    }
  },
);

test("a fill that the new phone watched go in never gives way to the old phone's", async () => {
  const {first, second, rig, id} = await twoPhones();
  await first.weigh(800);
  await first.acceptOffer();
  await first.applyDownTo(200);
  rig.phone.set({bluetooth: 'off'});
  await second.recorder.takeOver(id);
  await rig.advance(20);
  await second.weigh(700);
  await second.acceptOffer();
  await second.applyDownTo(100);
  await second.save();
  rig.phone.set({online: true});
  await rig.advance(300);
  expect((await second.read(id)).appliedKg).toEqual(about(1900));
});

test('a late log still counts after the crew has saved sixty more fields', async () => {
  const {first, second, rig, id} = await twoPhones();
  await first.weigh(800);
  await first.acceptOffer();
  rig.phone.set({bluetooth: 'off'});
  await second.recorder.takeOver(id);
  await rig.advance(20);
  await second.acceptOffer();
  await second.applyDownTo(100);
  await second.save();
  for (let field = 0; field < 60; field++) {
    await saveSession(second.farm.database, {
      id: `later-${field}`,
      equipmentId: 'other',
      startedAt: rig.wallMs,
      tanks: [{}],
    });
  }
  rig.phone.set({online: true});
  await rig.advance(300);
  expect((await second.read(id)).appliedKg).toEqual(about(1400));
});

describe('a field that changes hands', () => {
  let rig;
  let first;

  const open = async phone => new Cab(rig, await openTestFarm(rig, {phone}));

  async function start(startKg) {
    first = await openCab(startKg);
    ({rig} = first);
    return first.view.session.id;
  }

  async function spread({recorder}, downToKg) {
    const {machine} = rig;
    await recorder.apply();
    const kg = machine.truth.contentKg[0] - downToKg;
    await rig.advance(machine.unload(0, kg, 12) + 10);
  }

  async function die({farm}) {
    await rig.advance(20);
    const phone = rig.phones.find(({devices}) => devices === farm.devices);
    phone.kill();
    await rig.advance(10);
  }

  async function takeOver(id) {
    const cab = await open(rig.addPhone());
    await rig.advance(1);
    await cab.recorder.takeOver(id);
    await rig.advance(20);
    return cab;
  }

  async function acceptOffers(cab) {
    await cab.recorder.pause();
    for (const {kg, id} of cab.view.offers) {
      await cab.load(kg, id);
    }
  }

  /** The first phone comes back into signal, far from the machine. */
  async function reconnect({relaunch = true} = {}) {
    rig.phone.set({online: true, bluetooth: 'off'});
    first = relaunch ? await open(rig.phone) : first;
    await rig.advance(130);
  }

  async function expectField(cabs, appliedKg, filledKg) {
    await rig.advance(130);
    for (const cab of cabs) {
      const sessions = await cab.farm.database.list('sessions');
      const saved = await Promise.all(sessions.map(({id}) => cab.read(id)));
      expect(sessions.filter(({state}) => state !== 'finished')).toEqual([]);
      expect(saved.reduce((kg, each) => kg + each.appliedKg, 0)).toEqual(
        about(appliedKg),
      );
      expect(await cab.lotLeftKg()).toEqual(about(5000 - filledKg));
    }
  }

  test('refills that the first phone never confirmed are offered to the second', async () => {
    const id = await start(300);
    await spread(first, 200);
    for (const downToKg of [210, 189]) {
      await rig.advance(rig.machine.fill(0, 80, 8) + 20);
      await spread(first, downToKg);
    }
    await rig.advance(20);
    await first.farm.backup.backUpNow();
    await die(first);
    const second = await takeOver(id);
    await acceptOffers(second);
    await second.save();
    await expectField([second], 271, 160);
  });

  test("the first phone, starting up offline beside the machine, confirms the second's fill again", async () => {
    const id = await start(500);
    await spread(first, 200);
    await die(first);
    const second = await takeOver(id);
    await second.weigh(715);
    await second.acceptOffer();
    await spread(second, 585);
    await second.save();
    rig.phones[1].set({bluetooth: 'off'});
    rig.phone.set({online: false});
    await first.relaunch();
    expect(first.view.offers).toMatchObject([{kg: about(385)}]);
    await first.acceptOffer();
    await reconnect({relaunch: false});
    await expectField([first, second], 430, 515);
  });

  test('a fill confirmed offline is also added by a correction', async () => {
    const id = await start(600);
    await spread(first, 400);
    await first.recorder.pause();
    await rig.advance(5);
    rig.phone.set({online: false});
    await first.weigh(800);
    await first.acceptOffer();
    await spread(first, 300);
    await die(first);
    const second = await takeOver(id);
    await spread(second, 100);
    const saved = await second.save();
    const fill = {id: 'by-hand', tankIndex: 0, addedKg: 400, lotId: 'lot'};
    const edited = withLoad(saved, fill);
    await saveCorrections(second.farm.database, [edited], [saved]);
    await reconnect();
    await expectField([first, second], 900, 400);
  });

  test('a fill confirmed and used offline leaves a later fill whole', async () => {
    const id = await start(500);
    await spread(first, 200);
    await first.recorder.pause();
    await rig.advance(5);
    rig.phone.set({online: false});
    await first.weigh(600);
    await first.acceptOffer();
    await spread(first, 200);
    await die(first);
    rig.machine.setWeights([700]);
    const second = await takeOver(id);
    await second.acceptOffer();
    await spread(second, 100);
    await second.save();
    await reconnect();
    await expectField([first, second], 1300, 900);
  });

  test.each(['the first', 'a third'])(
    'one rise is confirmed on both phones, and %s phone then takes over',
    async which => {
      const id = await start(1000);
      await spread(first, 300);
      await first.recorder.pause();
      await rig.advance(5);
      rig.phone.set({online: false});
      await first.weigh(800);
      await first.acceptOffer();
      rig.phone.set({bluetooth: 'off'});
      const second = await takeOver(id);
      await second.acceptOffer();
      await spread(second, 500);
      await second.recorder.pause();
      await reconnect({relaunch: false});
      const last = which === 'a third' ? await open(rig.addPhone()) : first;
      await rig.advance(1);
      await last.recorder.takeOver(id);
      rig.phone.set({bluetooth: 'ready'});
      // The second phone holds the scale until it hears of this.
      await rig.advance(130);
      await spread(last, 100);
      await last.save();
      await expectField([first, second, last], 1400, 500);
    },
  );

  test('the first phone finishes offline, and the second takes over and works on', async () => {
    const id = await start(1000);
    rig.phone.set({online: false});
    await spread(first, 600);
    await first.save();
    rig.phone.set({bluetooth: 'off'});
    const second = await takeOver(id);
    await spread(second, 200);
    await reconnect({relaunch: false});
    await spread(second, 100);
    await second.save();
    expect(second.farm.notices.map(({title}) => title)).not.toContain(
      'Field taken over',
    );
    await expectField([first, second], 900, 0);
  });

  test('the first phone starts offline and dies, and the second starts the same field afresh', async () => {
    rig = await openRig({preset: 'spreader'});
    rig.machine.setWeights([1000]);
    first = new Cab(rig, await openTestFarm(rig, {seed: true}));
    rig.phone.set({online: false});
    await first.begin();
    await spread(first, 600);
    await die(first);
    const second = await open(rig.addPhone());
    await rig.advance(1);
    await second.begin();
    await second.weigh(900);
    await second.acceptOffer();
    await spread(second, 200);
    await second.save();
    await reconnect();
    expect(first.view.finishing).toBe(true);
    expect(first.farm.notices).toMatchObject([{title: 'Save this field'}]);
    await first.save();
    await expectField([first, second], 1100, 300);
  });
});
