import {sessionTotals, withAddedKg} from '../../../src/core/session/totals';
import {lotBalances} from '../../../src/database/lots';
import {readSession} from '../../../src/database/sessions';
import {openTestFarm} from '../../support/farm';
import {openRig} from '../../support/rig';

/** An operator's taps on one farm, whose machine has a single tank. */
export class Cab {
  constructor(rig, farm) {
    Object.assign(this, {rig, farm});
  }

  get recorder() {
    return this.farm.recorder;
  }

  get status() {
    return this.recorder.store.getState().status;
  }

  get view() {
    return this.status.view;
  }

  async begin(choice) {
    await this.recorder.begin({
      equipmentId: 'equipment',
      fieldId: 'field',
      productIds: ['product'],
      ...choice,
    });
    await this.rig.advance(10);
  }

  async weigh(kg) {
    this.rig.machine.setWeights([kg]);
    await this.rig.advance(20);
  }

  async applyDownTo(kg) {
    await this.recorder.apply();
    await this.weigh(kg);
  }

  entry(addedKg, offerId = null, lotId = 'lot') {
    const id = this.farm.devices.newId();
    const parts = [{id, lotId, addedKg, viaTender: false}];
    return {tankIndex: 0, offerId, parts};
  }

  load(...entry) {
    return this.recorder.recordLoad(this.entry(...entry));
  }

  acceptOffer() {
    const [{kg, id}] = this.view.offers;
    return this.load(kg, id);
  }

  async relaunch() {
    this.rig.phone.kill();
    this.farm = await openTestFarm(this.rig);
    await this.rig.advance(15);
  }

  async save() {
    await this.recorder.finish();
    return this.read(await this.recorder.save());
  }

  /** A stored session with its totals. */
  async read(id) {
    const {database} = this.farm;
    const records = await readSession(database, id);
    const {session, tanks, loads} = records;
    const {areaHa} = await database.get('fields', session.fieldId);
    const {products, area} = sessionTotals(
      session,
      withAddedKg(tanks, loads),
      areaHa,
    );
    return {...records, ...products[0], area};
  }

  async lotLeftKg(id = 'lot') {
    const balances = await lotBalances(this.farm.database);
    return balances.find(({lot}) => lot.id === id).remainingKg;
  }
}

/** A spreader that holds `startKg`, with a field open and loading. */
export async function openCab(startKg, seed = true) {
  const rig = await openRig({preset: 'spreader'});
  rig.machine.setWeights([startKg]);
  const cab = new Cab(rig, await openTestFarm(rig, {seed}));
  await cab.begin();
  return cab;
}

/** Matches within half a kilogram. */
export const about = kg => expect.closeTo(kg, 0);
