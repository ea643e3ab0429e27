import {isDeepStrictEqual} from 'util';
import {Machine} from '../../../demo/rig/Machine';
import {Random} from '../../../demo/rig/Random';
import {equipmentFor, taredScaleFor} from '../../../demo/sample/machineRecords';
import {lastSessionOf} from '../../../src/database/sessions';
import {openSessions} from '../../../src/tasks/scale/selection';
import {openTestFarm} from '../../support/farm';
import {openRig} from '../../support/rig';
import {Cab} from './cab';

const SHIFTS = 10;
const FIELDS_EACH = 4;
const LOT_KG = 50_000;
const SKEW_MS = 5 * 60_000;
/** Somebody climbs down and another up. */
const CHANGE_S = 6;

const recordsOn = ({cab}) =>
  Promise.all(
    ['sessions', 'tankAssignments', 'loadEvents'].map(table =>
      cab.farm.database.list(table, '1 ORDER BY id'),
    ),
  );

/** Three phones that come and go on two spreaders, out of signal as often as not. A seed always gives the same day. */
export class Crew {
  /** What really went on each field. */
  appliedKg = {};
  /** What happened, to read when a seed fails. */
  story = [];
  lossy = true;

  constructor(seed) {
    this.random = new Random(seed);
  }

  async open() {
    const options = {preset: 'spreader', frameHz: 2};
    const rig = (this.rig = await openRig(options));
    rig.machines.push(
      new Machine({...options, calm: true, name: 'Other', serial: 'PT-3004'}),
    );
    this.yard = rig.machines.map((machine, n) => ({
      machine,
      id: n ? 'other' : 'equipment',
      field: 0,
      rider: null,
    }));
    const farm = await openTestFarm(rig, {seed: {lot: {purchasedKg: LOT_KG}}});
    const {spec} = rig.machines[1];
    const fields = this.yard.flatMap(site =>
      Array.from({length: FIELDS_EACH}, (_, n) => `${site.id}-${n}`),
    );
    await farm.database.save([
      {table: 'scales', record: taredScaleFor(spec)},
      {table: 'equipment', record: equipmentFor(spec, 'other')},
      ...fields.map(id => ({
        table: 'fields',
        record: {id, name: id, areaHa: 9},
      })),
    ]);
    await rig.settle();
    rig.phone.kill();
    this.hands = [...'ABC'].map((name, n) => {
      const phone = rig.phones[n] ?? rig.addPhone();
      const wallOffsetMs = Math.round(this.random.between(-SKEW_MS, SKEW_MS));
      phone.set({bluetooth: 'off', location: 'denied', wallOffsetMs});
      this.tell(`${name} is ${Math.round(wallOffsetMs / 1000)} s ahead`);
      return {name, phone, cab: null};
    });
    for (const hand of this.hands) {
      await this.launch(hand);
    }
    const {fetch} = rig.server;
    rig.server.fetch = async (...request) => {
      const response = await fetch(...request);
      if (this.lossy && this.random.chance(0.15)) {
        throw new TypeError('The reply is lost.');
      }
      return response;
    };
    return this;
  }

  tell(line) {
    this.story.push(line);
  }

  siteOf(hand) {
    return this.yard.find(({rider}) => rider === hand);
  }

  pick(items) {
    return items[Math.floor(this.random.between(0, items.length))];
  }

  /** A second at a time, which is quicker than the rig's own steps. */
  async pass(seconds) {
    for (let second = 0; second < seconds; second++) {
      for (let step = 0; step < 10; step++) {
        this.rig.step();
      }
      await this.rig.settle();
    }
    await this.rig.settle();
  }

  async launch(hand) {
    hand.cab ??= new Cab(this.rig, await openTestFarm(this.rig, hand));
    await this.rig.settle();
  }

  async setSignal(hand, online) {
    hand.phone.set({online});
    hand.cab?.farm.backup.resume();
    await this.rig.settle();
  }

  async leave(site, dies) {
    const hand = site.rider;
    if (hand) {
      const online = this.random.chance(0.4);
      this.tell(`${hand.name} ${dies ? 'dies' : 'leaves'}, online ${online}`);
      await this.setSignal(hand, online);
      hand.phone.set({bluetooth: 'off', location: 'denied'});
      if (dies) {
        hand.phone.kill();
        hand.cab = null;
      }
      site.rider = null;
      if (this.random.chance(0.3)) {
        this.tell('the scale is restarted');
        site.machine.switchScaleOn();
      }
      await this.pass(CHANGE_S);
    }
  }

  async board(hand, site) {
    if (site.rider !== hand) {
      await this.leave(site, this.random.chance(0.6));
      site.rider = hand;
      this.rig.elsewhere.set(hand.phone, site.machine);
      hand.phone.set({bluetooth: 'ready', location: 'allowed'});
      await this.launch(hand);
    }
  }

  /** Takes each offer's likeliest answer. */
  async answer({name, cab}) {
    for (let turn = 0; turn < 9 && cab.status?.view.offers.length; turn++) {
      const [{id, kg, likely, kind}] = cab.view.offers;
      this.tell(`${name} answers ${kind} ${Math.round(kg)} ${likely}`);
      await (kg > 0
        ? cab.load(kg, id)
        : cab.recorder.declineOffer(0, id, 'applied'));
    }
  }

  async save(hand) {
    const {cab} = hand;
    await cab.recorder.finish();
    await this.pass(4);
    await this.answer(hand);
    for (const tap of ['acceptEstimate', 'stayInField']) {
      if (cab.status?.view.saveBlock) {
        await cab.recorder[tap](0);
      }
    }
    if (cab.status) {
      const {id, fieldId} = cab.view.session;
      this.tell(`${hand.name} saves ${id.slice(0, 4)} on ${fieldId}`);
      await cab.recorder.save();
    }
    await this.rig.settle();
  }

  /** Gets the right field open on this phone, by what the phone shows. */
  async openField(hand, site) {
    const {cab, name} = hand;
    const fieldId = `${site.id}-${site.field}`;
    for (let tries = 0; tries < 9; tries++) {
      const open = (await openSessions(cab.farm.database)).find(
        session => session.equipmentId === site.id,
      );
      if (cab.status) {
        await this.pass(CHANGE_S);
        const {session, finishing} = cab.status?.view ?? {};
        if (session?.fieldId === fieldId && !finishing) {
          return;
        }
        await (session && this.save(hand));
      } else if (open) {
        this.tell(`${name} takes over ${open.id.slice(0, 4)}`);
        await cab.recorder.takeOver(open.id);
      } else {
        const choice = {equipmentId: site.id, fieldId, productIds: ['product']};
        await cab.recorder.begin(choice);
        this.tell(
          `${name} begins ${cab.view.session.id.slice(0, 4)} on ${fieldId}`,
        );
      }
      await this.rig.settle();
    }
    throw new Error(`${name} cannot open a field.`);
  }

  async shift() {
    const {random} = this;
    const hand = this.pick(this.hands);
    const online = random.chance(0.5);
    await this.setSignal(hand, online);
    await this.launch(hand);
    const openOn = hand.cab.status?.view.session.equipmentId;
    const site =
      this.yard.find(({id, rider}) => id === openOn || rider === hand) ??
      this.pick(this.yard);
    const {machine} = site;
    this.tell(`-- ${hand.name} on ${site.id}, online ${online}`);
    await this.board(hand, site);
    await this.openField(hand, site);
    await this.answer(hand);
    if (machine.truth.contentKg[0] < 250 || random.chance(0.4)) {
      const kg = Math.round(random.between(300, 700));
      this.tell(`${kg} kg goes in`);
      await this.pass(machine.fill(0, kg) + 6);
      await (random.chance(0.8) && this.answer(hand));
    }
    // The signal may have brought word that another phone has this field.
    await (hand.cab.status ?? this.openField(hand, site));
    await hand.cab.recorder.apply();
    machine.drive();
    await this.pass(random.between(40, 70));
    const diesUnderWay = random.chance(0.15);
    await (diesUnderWay && this.leave(site, true));
    machine.stop();
    await this.pass(16);
    if (diesUnderWay) {
      await this.board(hand, site);
      await this.pass(CHANGE_S);
    }
    const fieldId = `${site.id}-${site.field}`;
    const [usedKg] = machine.tanks.map(tank => tank.appliedKg);
    machine.tanks[0].appliedKg = 0;
    this.appliedKg[fieldId] = (this.appliedKg[fieldId] ?? 0) + usedKg;
    this.tell(`${Math.round(usedKg)} kg goes on ${fieldId}`);
    if (
      hand.cab.status &&
      site.field < FIELDS_EACH - 1 &&
      random.chance(0.35)
    ) {
      await this.save(hand);
      site.field++;
    } else if (hand.cab.status && random.chance(0.5)) {
      await hand.cab.recorder.pause();
    }
  }

  /** Until no phone has news for another. */
  async agree() {
    for (const hand of Array(3).fill(this.hands).flat()) {
      await hand.cab.farm.backup.backUpNow();
      await this.rig.settle();
    }
  }

  /** In the evening every phone is back in signal, and whatever is still open is saved. */
  async work() {
    for (let shift = 0; shift < SHIFTS; shift++) {
      await this.shift();
    }
    this.lossy = false;
    this.tell('-- evening');
    for (const hand of this.hands) {
      await this.launch(hand);
      await this.setSignal(hand, true);
    }
    for (const hand of [...this.hands, ...this.hands]) {
      await this.agree();
      await (hand.cab.status && this.save(hand));
    }
    await this.agree();
    for (const site of this.yard) {
      await this.weighAgain(site);
    }
  }

  /** What went out after the last phone left a machine was never weighed. Its next start finds it, and gives it back. */
  async weighAgain(site) {
    const hand = site.rider ?? this.hands.find(each => !this.siteOf(each));
    const {recorder, farm} = hand.cab;
    const last = await lastSessionOf(farm.database, site.id);
    if (last?.session.flags.includes('estimatedEnd')) {
      await this.board(hand, site);
      await this.openField(hand, site);
      await this.pass(CHANGE_S);
      for (const {id, kg, likely} of hand.cab.view.offers) {
        this.tell(`${hand.name} answers ${Math.round(kg)} ${likely}`);
        await recorder.declineOffer(0, id, likely);
      }
      await this.save(hand);
      await this.agree();
    }
  }

  /** Where the phones differ from each other, or from the truth by over 1%. */
  async faults() {
    const [held, ...others] = await Promise.all(this.hands.map(recordsOn));
    const faults = others.every(other => isDeepStrictEqual(other, held))
      ? []
      : ['The phones differ.'];
    const compare = (what, kg = 0, trueKg = 0) => {
      if (!(Math.abs(kg - trueKg) <= Math.max(0.5, trueKg / 100))) {
        faults.push(`${what} has ${kg} kg, not ${trueKg}.`);
      }
    };
    const {cab} = this.hands[0];
    const recordedKg = {};
    for (const {id, fieldId, state} of held[0]) {
      const {appliedKg, tanks, loads} = await cab.read(id);
      const [{startKg, endKg}] = tanks;
      const sum = [startKg, ...loads.map(load => load.addedKg), -endKg];
      this.tell(`${id.slice(0, 4)} on ${fieldId}: ${sum.map(Math.round)}`);
      recordedKg[fieldId] = (recordedKg[fieldId] ?? 0) + appliedKg;
      if (state !== 'finished') {
        faults.push(`${id} is ${state}.`);
      }
    }
    for (const id in {...recordedKg, ...this.appliedKg}) {
      compare(id, recordedKg[id], this.appliedKg[id]);
    }
    const [first, second] = this.yard.map(
      site => site.machine.truth.filledKg[0],
    );
    compare(
      'What left the lot',
      LOT_KG - (await cab.lotLeftKg()),
      first + second,
    );
    return faults;
  }
}
