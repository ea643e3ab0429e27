import {openTestFarm} from '../../support/farm';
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
