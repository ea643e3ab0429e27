import {BAG} from '../../../demo/rig/Machine';
import {Random} from '../../../demo/rig/Random';
import {sessionTotals, withAddedKg} from '../../../src/core/session/totals';
import {lotBalances} from '../../../src/database/lots';
import {readSamples, readSession} from '../../../src/database/sessions';
import {openTestFarm, openWorkspace} from '../../support/farm';
import {openRig} from '../../support/rig';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 100];
const PRESETS = ['planter', 'drill', 'spreader'];
const EVENTS_A_DAY = 10;
const SETTLE_S = 15;
const LOT_KG = 50_000;

/** Hindsight may weigh a fill again. */
const near = kg => expect.closeTo(kg, -0.6);
const sum = values => values.reduce((total, value) => total + value, 0);

/** An operator who stops for every mishap, and records each fill that is offered. */
class Day {
  /** Apply has been tapped, and nothing has ended it since. */
  mayApply = false;
  unaskedStarts = 0;
  entries = 0;
  fills = [];

  constructor(rig, random) {
    this.rig = rig;
    this.machine = rig.machine;
    this.random = random;
  }

  get recorder() {
    return this.farm.recorder;
  }

  get view() {
    return this.recorder.store.getState().status.view;
  }

  get applying() {
    return this.recorder.store.getState().state === 'applying';
  }

  async launch(options) {
    this.farm = await openTestFarm(this.rig, options);
    const watch = () => {
      this.unaskedStarts += Number(this.applying && !this.mayApply);
      this.mayApply &&= this.applying;
    };
    watch();
    this.recorder.store.subscribe(watch);
  }

  async begin() {
    const {machine} = this;
    machine.setWeights(machine.spec.tanks.map(tank => 0.6 * tank.capacityKg));
    machine.resetTruth();
    await this.launch({seed: {lot: {purchasedKg: LOT_KG}}});
    await this.recorder.begin({
      equipmentId: 'equipment',
      fieldId: 'field',
      productIds: machine.tanks.map(() => 'product'),
    });
    await this.rig.advance(SETTLE_S);
  }

  async drive() {
    if (!this.applying) {
      await this.recordOffers();
      this.mayApply = true;
      expect(await this.recorder.apply()).toBe(true);
    }
    this.machine.drive();
    await this.rig.advance(this.random.between(15, 60));
  }

  async halt() {
    this.machine.stop();
    await this.rig.advance(SETTLE_S);
  }

  async work() {
    await this.drive();
    await this.halt();
  }

  async pause() {
    await this.recorder.pause();
    await this.rig.advance(this.random.between(1, 10));
  }

  /** Pause is not always tapped first, and the app may die before or after the fill is recorded. */
  async fill() {
    const {machine, random} = this;
    const tank = Math.floor(random.between(0, machine.tanks.length));
    if (random.chance(0.7)) {
      await this.pause();
    }
    await this.rig.advance(
      machine.fill(tank, random.between(60, 250)) + SETTLE_S,
    );
    await this.pause();
    if (random.chance(0.3)) {
      await this.relaunch();
    }
    expect(this.view.offers).toMatchObject([{tankIndex: tank}]);
    if (random.chance(0.3)) {
      this.rig.phone.parts.driver.failWrite();
    }
    await this.recordOffers();
    if (random.chance(0.4)) {
      await this.relaunch();
    }
  }

  async dropout() {
    await this.drive();
    this.machine.switchScaleOff();
    await this.rig.advance(this.random.between(1, 20));
    await this.halt();
    await this.rig.advance(this.random.between(0, 60));
    this.machine.switchScaleOn();
    await this.rig.advance(3 * SETTLE_S);
  }

  async fillUnheard() {
    const {machine, random} = this;
    await this.pause();
    machine.switchScaleOff();
    await this.rig.advance(machine.fill(0, random.between(100, 250)) + 40);
    machine.switchScaleOn();
    await this.rig.advance(3 * SETTLE_S);
    await this.recordOffers();
  }

  /** The fill is on screen but not on disk when the app dies, so it must be offered again. */
  async killUnwritten() {
    const {driver} = this.rig.phone.parts;
    await this.pause();
    await this.rig.advance(this.machine.fill(0, 120) + SETTLE_S);
    await this.written();
    driver.failWrite(1, Infinity);
    await this.recordOffers();
    this.fills.pop();
    this.rig.phone.kill();
    driver.failWrite(1, 0);
    await this.launch();
    await this.rig.advance(SETTLE_S);
    expect(this.view.offers).toHaveLength(1);
    await this.recordOffers();
  }

  /** It is recorded before or after the product comes out, and perhaps with the summary open. */
  async unload() {
    const {machine, random} = this;
    const kg = random.between(30, 100);
    await (random.chance(0.5) ? this.pause() : this.recorder.finish());
    const recordedFirst = random.chance(0.5);
    const steps = [
      () => this.record(0, null, -kg, !recordedFirst),
      () => this.rig.advance(machine.unload(0, kg, 15) + SETTLE_S),
    ];
    for (const step of recordedFirst ? steps : steps.reverse()) {
      await step();
    }
    await this.recorder.reopen();
  }

  /** Somebody stands on the frame through a fill, which may be confirmed before they step off. */
  async visit() {
    const {machine, random} = this;
    await this.pause();
    machine.stepOn();
    await this.rig.advance(machine.fillBags(0, 4) + SETTLE_S);
    if (random.chance(0.5)) {
      await this.recordOffers();
      this.fills.at(-1).addedKg = near(4 * BAG.kg);
    }
    machine.stepOff();
    await this.rig.advance(SETTLE_S);
    await this.recordOffers();
  }

  async kill() {
    await this.drive();
    await this.written();
    this.rig.phone.kill();
    // Read before the relaunch, which may write its own sample over the last.
    const {database} = await openWorkspace(this.rig);
    const samples = await readSamples(database, this.view.session);
    this.machine.tanks.forEach((_, tank) => {
      const last = samples.findLast(({tankIndex}) => tankIndex === tank);
      expect(this.rig.wallMs - last.at).toBeLessThanOrEqual(5000);
    });
    this.machine.stop();
    await this.relaunch();
  }

  async failWrite() {
    this.rig.phone.parts.driver.failWrite(Math.ceil(this.random.between(0, 5)));
    await this.work();
  }

  /** A failed write is on screen until it has been made good, which takes a second. */
  async written() {
    const failure = () => this.recorder.store.getState().status.writeFailure;
    if (failure() !== null) {
      await this.rig.advance(1);
    }
    expect(failure()).toBeNull();
  }

  async relaunch() {
    await this.written();
    this.rig.phone.kill();
    this.mayApply = false;
    await this.rig.advance(this.random.between(1, 20));
    await this.launch();
    expect(this.view.loads).toMatchObject(this.fills);
    await this.rig.advance(SETTLE_S);
  }

  async record(tankIndex, offerId, addedKg, alreadyOut) {
    const id = `fill-${100 + this.entries++}`;
    const part = {id, lotId: 'lot', addedKg, viaTender: false};
    this.fills.push({...part, addedKg: near(addedKg)});
    await this.recorder.recordLoad({
      tankIndex,
      offerId,
      parts: [part],
      alreadyOut,
    });
  }

  async recordOffers() {
    for (const {id, tankIndex, kg} of this.view.offers) {
      await this.record(tankIndex, id, kg);
    }
  }

  async save() {
    await this.recorder.finish();
    await this.rig.advance(SETTLE_S);
    this.rig.phone.parts.driver.failWrite();
    await expect(this.recorder.save()).rejects.toThrow('disk is full');
    return readSession(this.farm.database, await this.recorder.save());
  }
}

const EVENTS = [
  'work',
  'pause',
  'fill',
  'fill',
  'fillUnheard',
  'killUnwritten',
  'unload',
  'visit',
  'work',
  'dropout',
  'kill',
  'failWrite',
];

test.each(SEEDS)(
  'a day of fills, dropouts, kills and failed writes adds up (seed %i)',
  async seed => {
    const rig = await openRig({
      preset: PRESETS[seed % PRESETS.length],
      seed,
      calm: false,
    });
    rig.phone.set({online: false});
    const random = new Random(-seed);
    const day = new Day(rig, random);
    await day.begin();
    await day.work();
    for (let count = 0; count < EVENTS_A_DAY; count++) {
      await day[EVENTS[Math.floor(random.between(0, EVENTS.length))]]();
    }
    const {session, tanks, loads} = await day.save();

    expect(session.state).toBe('finished');
    expect(day.unaskedStarts).toBe(0);
    expect(loads).toMatchObject(day.fills);

    const {truth} = rig.machine;
    const totals = sessionTotals(session, withAddedKg(tanks, loads), 64);
    expect(tanks).toHaveLength(truth.appliedKg.length);
    tanks.forEach(({startKg, endKg}, tank) => {
      const {appliedKg} = totals.tanks[tank];
      const filledKg = sum(
        loads.filter(load => load.tankIndex === tank).map(load => load.addedKg),
      );
      const toleranceKg = Math.max(2, 0.01 * truth.appliedKg[tank]);
      expect(appliedKg).toBeCloseTo(startKg + filledKg - endKg, 6);
      expect(Math.abs(appliedKg - truth.appliedKg[tank])).toBeLessThan(
        toleranceKg,
      );
      expect(
        Math.abs(filledKg - truth.filledKg[tank] + truth.unloadedKg[tank]),
      ).toBeLessThan(toleranceKg);
    });

    const loadedKg = sum(loads.map(load => load.addedKg));
    expect(await lotBalances(day.farm.database)).toMatchObject([
      {
        loadedKg: expect.closeTo(loadedKg, 6),
        remainingKg: expect.closeTo(LOT_KG - loadedKg, 2),
      },
    ]);
  },
);
