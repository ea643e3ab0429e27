import {Random} from '../../demo/rig/Random';
import {suggestLoad} from '../../src/core/loads/suggestion';
import {NO_FIELD} from '../../src/core/records/types';
import {NO_FILTER} from '../../src/core/reports/report';
import {loadSources} from '../../src/database/loadSources';
import {lotHistory} from '../../src/database/lots';
import {fieldTotals} from '../../src/database/reports';
import {
  APRIL_20,
  saveBasics,
  saveRecord,
  saveSession,
} from '../database/savedRecords';
import {openRig} from '../support/rig';
import {launchBackup} from './backup/phones';

const WEEKS = Number(process.env.STOCK_WEEKS ?? 6);
/** In these, a tender goes unweighed over a dozen fills, and several of those are from the yard. */
const CROWDED_WEEKS = [246, 249];
const STEPS = 70;
const HOUR_MS = 3_600_000;
const FIELDS = ['field', 'west'];
const LOT_KG = 4000;

const weight = layers => layers.reduce((kg, layer) => kg + layer.kg, 0);

/** Runs `kg` out of the bottom of a real hopper. */
function drain(layers, kg) {
  const out = [];
  while (kg > 0) {
    const part = {lotId: layers[0].lotId, kg: Math.min(kg, layers[0].kg)};
    out.push(part);
    kg -= part.kg;
    layers[0] = {...part, kg: layers[0].kg - part.kg};
    if (layers[0].kg === 0) {
      layers.shift();
    }
  }
  return out;
}

/** A machine with its own phone, whose driver takes whatever the fill dialog suggests. */
class Cab {
  /** What it really holds, from the bottom up. */
  layers = [];
  session = null;
  count = 0;

  constructor(week, phone, equipmentId) {
    Object.assign(this, {week, phone, equipmentId});
    this.delivery = equipmentId === 'tender';
  }

  save(changes) {
    Object.assign(this.session, changes);
    return saveSession(this.phone.database, this.session);
  }

  async open(fieldId) {
    const {equipmentId, delivery} = this;
    this.session ??= {
      id: `${equipmentId} ${this.count++}`,
      equipmentId,
      delivery,
      fieldId,
      state: 'loading',
      startedAt: this.week.tick(),
      finishedAt: null,
      tanks: [{startKg: weight(this.layers), endKg: null, fills: []}],
    };
    await this.save();
  }

  async finish() {
    if (this.session) {
      this.session.tanks[0].endKg = weight(this.layers);
      await this.save({state: 'finished', finishedAt: this.week.tick()});
      this.session = null;
    }
  }

  async suggestion(kg, picks) {
    const tank = {...this, tankIndex: 0, productIds: ['product']};
    const sources = await loadSources(this.phone.database, tank, this.week.now);
    const load = {kg: Math.abs(kg), unloading: kg < 0};
    const {lotId, viaTender, guessed} = suggestLoad(sources, load, picks).rest;
    return {lotId, viaTender, guessed};
  }

  async record(addedKg, source) {
    source ??= await this.suggestion(addedKg);
    this.session.tanks[0].fills.push({
      ...source,
      addedKg,
      at: this.week.tick(),
    });
    await this.save();
  }
}

async function workWeek(seed) {
  const random = new Random(seed);
  const whole = (min, max) => Math.round(random.between(min, max));
  const pick = items => items[Math.floor(random.between(0, items.length))];
  const week = {now: APRIL_20, tick: () => (week.now += 60_000)};
  const rig = await openRig();
  const phones = [];
  for (let n = 0; n < 3; n++) {
    phones.push(await launchBackup(rig, {online: false}));
  }
  const sync = async ({phone, backup}) => {
    phone.set({online: true});
    await backup.backUpNow();
    await rig.settle();
    phone.set({online: false});
  };
  const syncAll = async () => {
    for (const phone of [...phones, ...phones]) {
      await sync(phone);
    }
  };
  const [yard] = phones;
  const tender = new Cab(week, phones[1], 'tender');
  const planter = new Cab(week, phones[2], 'equipment');
  const stock = {};
  const applied = [];
  const spilt = [];

  const buy = () => {
    const id = `lot ${Object.keys(stock).length}`;
    stock[id] = LOT_KG;
    const lot = {id, purchasedKg: LOT_KG, purchasedAt: week.tick()};
    return saveRecord(yard.database, 'lots', lot);
  };
  /** The loader fetches the lot that the phone names. */
  const fillInYard = async (cab, kg) => {
    const source = await cab.suggestion(kg);
    if (stock[source.lotId] >= kg) {
      stock[source.lotId] -= kg;
      cab.layers.push({lotId: source.lotId, kg});
      await cab.record(kg, source);
    }
  };
  const unload = async (cab, picks, receive) => {
    const kg = weight(cab.layers);
    if (kg > 50) {
      await cab.record(-kg, await cab.suggestion(-kg, picks));
      await receive(drain(cab.layers, kg));
    }
  };
  const toStock = layers =>
    layers.forEach(({lotId, kg}) => (stock[lotId] += kg));
  const openTender = () => tender.open(pick([NO_FIELD, ...FIELDS]));
  const openPlanter = () => planter.open(pick(FIELDS));

  const loadTender = async () => {
    if (weight(tender.layers) < 1000) {
      await openTender();
      await fillInYard(tender, whole(1200, 2200));
    }
  };
  const fillFromTender = async () => {
    const kg = Math.min(whole(300, 800), weight(tender.layers));
    if (kg > 100 && weight(planter.layers) < 600) {
      await openPlanter();
      planter.layers.push(...drain(tender.layers, kg));
      await planter.record(kg);
    }
  };
  const plant = async () => {
    await openPlanter();
    const kg = Math.min(whole(200, 900), weight(planter.layers));
    const {fieldId} = planter.session;
    applied.push(...drain(planter.layers, kg).map(out => ({...out, fieldId})));
  };
  const steps = [
    ...[loadTender, fillFromTender, plant].flatMap(step => [step, step, step]),
    () => tender.finish(),
    () => planter.finish(),
    () => sync(pick(phones)),
    () => sync(pick(phones)),
    () => weight(Object.values(stock).map(kg => ({kg}))) < 6000 && buy(),
    async () => {
      await openPlanter();
      await fillInYard(planter, whole(300, 800));
    },
    pick([
      async () => {
        await openPlanter();
        await unload(planter, {}, toStock);
      },
      async () => {
        await openPlanter();
        await openTender();
        await unload(planter, {viaTender: true}, layers => {
          tender.layers.push(...layers);
          return tender.record(weight(layers));
        });
      },
      async () => {
        await openTender();
        await unload(tender, {}, toStock);
      },
      async () => {
        await openPlanter();
        await unload(planter, {lotId: null}, layers => spilt.push(...layers));
      },
    ]),
  ];

  await saveBasics(yard.database);
  await saveRecord(yard.database, 'lots', {id: 'lot', deleted: true});
  await saveRecord(yard.database, 'fields', {id: 'west', name: 'West'});
  await saveRecord(yard.database, 'equipment', {id: 'tender', type: 'tender'});
  await buy();
  await buy();
  await syncAll();
  for (let n = 0; n < STEPS; n++) {
    week.now += whole(0.3 * HOUR_MS, 4 * HOUR_MS);
    await pick(steps)();
  }
  // The week ends with both machines weighed.
  await openTender();
  await tender.finish();
  await planter.finish();
  await syncAll();
  return {phones, stock, applied, spilt, tender, planter};
}

const seeds = Array.from({length: WEEKS}, (_, seed) => seed + 1);

test.each([...seeds, ...CROWDED_WEEKS])(
  'week %i on three phones, out of signal and accepting every default, leaves each lot where it really is',
  async seed => {
    const truth = await workWeek(seed);
    for (const {database} of truth.phones) {
      const found = {};
      const expected = {};
      for (const [lotId, stockKg] of Object.entries(truth.stock)) {
        const kgIn = layers =>
          weight(layers.filter(layer => layer.lotId === lotId));
        const {balance, places} = await lotHistory(database, lotId);
        found[lotId] = {stockKg: LOT_KG - balance.loadedKg, ...places};
        expected[lotId] = {
          stockKg,
          onTendersKg: kgIn(truth.tender.layers),
          inMachinesKg: kgIn(truth.planter.layers),
          appliedKg: kgIn(truth.applied),
          spiltKg: kgIn(truth.spilt),
        };
      }
      expect(found).toEqual(expected);

      const {items} = await fieldTotals(database, NO_FILTER);
      for (const fieldId of FIELDS) {
        const field = items.find(item => item.fieldId === fieldId);
        expect(field?.inputs[0].totalKg ?? 0).toBe(
          weight(truth.applied.filter(out => out.fieldId === fieldId)),
        );
      }
    }
  },
);
