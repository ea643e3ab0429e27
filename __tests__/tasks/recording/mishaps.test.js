import {openCab} from './cab';

const TOLERANCE_KG = 5;

/** A spreader's day, in which each offer gets its likeliest answer. */
class Day {
  constructor(cab) {
    Object.assign(this, {cab, rig: cab.rig, machine: cab.rig.machine});
  }

  async drive(seconds, options) {
    this.machine.drive(options);
    await this.rig.advance(seconds);
    this.machine.stop();
    await this.rig.advance(20);
  }

  async work(seconds = 40) {
    await this.cab.recorder.apply();
    await this.drive(seconds);
  }

  pour(kg) {
    return this.rig.advance(this.machine.fill(0, kg) + 15);
  }

  async weighOnFrame(kg, seconds) {
    this.machine.stepOn(0, kg);
    await this.rig.advance(seconds);
  }

  async unheard(work) {
    await this.rig.advance(2);
    this.machine.switchScaleOff();
    await this.rig.advance(12);
    await work();
    this.machine.switchScaleOn();
    await this.rig.advance(30);
  }

  async answer() {
    const {cab} = this;
    await cab.recorder.pause();
    for (const {id, likely, kg} of cab.view.offers) {
      await (likely === 'fill'
        ? cab.load(kg, id)
        : cab.recorder.declineOffer(0, id, likely));
    }
  }

  /** Resolves to how far the saved total is from the truth. */
  async save() {
    await this.answer();
    const {appliedKg} = await this.cab.save();
    const [trueKg] = this.machine.truth.appliedKg;
    this.machine.resetTruth();
    return Math.abs(appliedKg - trueKg);
  }
}

const MISHAPS = {
  async 'a ditch that unloads the cells for seconds'(day) {
    await day.cab.recorder.apply();
    day.machine.drive();
    await day.rig.advance(40);
    await day.weighOnFrame(-900, 4);
    day.machine.stepOff();
    await day.drive(60);
  },

  async 'a scale that is off for the work, after road travel'(day) {
    await day.drive(120, {metering: false});
    await day.cab.recorder.apply();
    await day.unheard(() => day.drive(300));
  },

  async 'a scale that is off for a trip to the yard'(day) {
    const road = {metering: false, speedMps: 9};
    await day.work(60);
    await day.answer();
    await day.unheard(async () => {
      await day.drive(100, road);
      await day.pour(1400);
      await day.drive(100, road);
    });
  },

  async 'a scale that restarts during a fill'(day) {
    day.machine.fill(0, 1400, 25);
    await day.rig.advance(20);
    await day.unheard(() => {});
    expect(day.cab.view.offers).toMatchObject([{kind: 'rise'}]);
  },

  async 'a bulk bag that rests on the rim while applying'(day) {
    await day.work();
    await day.weighOnFrame(300, 10);
    await day.pour(600);
    day.machine.stepOff();
    await day.rig.advance(10);
    await day.drive(40);
  },

  async 'somebody who rides along for a pass'(day) {
    await day.work();
    await day.weighOnFrame(90, 10);
    await day.drive(40);
    day.machine.stepOff();
    await day.rig.advance(10);
  },

  async 'a fill typed with no scale, and a real one later'(day) {
    await day.unheard(async () => {
      await day.pour(300);
      await day.cab.load(300);
      await day.work(200);
    });
    await day.answer();
    await day.pour(1000);
  },

  async 'an unseen fill corrected to its ticket, and a real one after'(day) {
    await day.work();
    await day.answer();
    await day.unheard(async () => {
      await day.pour(1000);
      await day.drive(150);
    });
    await day.cab.load(1000, day.cab.view.offers[0].id);
    await day.pour(800);
  },

  async 'a fill typed on the next field before the scale is heard'(day) {
    await day.save();
    await day.unheard(async () => {
      await day.cab.begin({carryOver: true});
      await day.pour(1000);
      await day.cab.load(1000);
    });
    await day.answer();
    await day.work();
  },

  async 'leftovers recorded on one field and poured out on the next'(day) {
    await day.cab.recorder.finish();
    await day.cab.load(-2000);
    await day.save();
    await day.cab.begin({carryOver: true});
    await day.pour(-2000);
    await day.pour(1000);
    await day.answer();
    await day.work();
  },

  async "the last field's estimated end"(day) {
    const {cab, rig} = day;
    await day.work();
    rig.phone.set({bluetooth: 'off'});
    await day.drive(100);
    await cab.recorder.finish();
    await cab.recorder.acceptEstimate(0);
    await day.save();
    rig.phone.set({bluetooth: 'ready'});
    await rig.advance(30);
    await cab.begin({carryOver: true});
    await day.work();
  },
};

test.each(Object.keys(MISHAPS))('the total is right after %s', async name => {
  const day = new Day(await openCab(2000));
  await MISHAPS[name](day);
  expect(await day.save()).toBeLessThan(TOLERANCE_KG);
});
