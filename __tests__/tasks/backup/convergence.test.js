import {Random} from '../../../demo/rig/Random';
import {countWaiting} from '../../../src/database/outgoing';
import {Exchange} from '../../../src/tasks/backup/Exchange';
import {ServerClient, ServerError} from '../../../src/tasks/ServerClient';
import {
  DAY_MS,
  ENGINES,
  field,
  many,
  openServer,
  sample,
} from '../../server/harness';
import {afterThisTest} from '../../support/cleanups';
import {openDatabase} from '../../support/database';
import {changes} from './phones';

const SEEDS = many(Number(process.env.SYNC_SEEDS ?? 8), Number, '');
const STEPS = 120;
const SHARED_FIELDS = many(4, id => id, 'field');

/** Three phones, two with their date a day out, edit the same fields over a bad network. */
async function simulate(engine, seed) {
  const random = new Random(seed);
  const chance = odds => random.between(0, 1) < odds;
  const pick = items => items[Math.floor(random.between(0, items.length))];
  const server = await openServer(engine);
  const {token} = await server.signUp();
  const versions = [];
  const sampleIds = [];
  const delayed = [];
  let copy = await server.backUp();
  let faulty = true;

  async function edit({database}) {
    const id = pick(SHARED_FIELDS);
    const samples = many(pick([0, 1, 15]), sample, `${versions.length}-`);
    const name = `edit ${versions.length}`;
    await database.save(
      changes(field(id, {name, deleted: chance(0.2)}), samples),
    );
    versions.push(await database.get('fields', id));
    sampleIds.push(...samples.map(({record}) => record.id));
  }

  async function openPhone(offsetMs) {
    const wallMs = () => server.nowMs + offsetMs;
    const phone = {database: await openDatabase({now: wallMs})};
    afterThisTest(() => phone.database.close());
    const fetch = async (...request) => {
      if (faulty && chance(0.15)) {
        delayed.push(request);
        throw new TypeError('The request is lost, or comes late.');
      }
      const response = await server.fetch(...request);
      if (faulty && chance(0.2)) {
        await edit(phone);
      }
      if (faulty && chance(0.15)) {
        throw new TypeError('The reply is lost.');
      }
      return response;
    };
    const workspace = {
      database: phone.database,
      devices: {clock: {wallMs, monotonicMs: wallMs}},
      server: new ServerClient({fetch}, () => ({
        url: 'http://x.invalid',
        token,
      })),
    };
    // Small pages, so that faults fall between the pages of one run.
    phone.exchange = new Exchange(workspace, () => {}, 25);
    return phone;
  }

  const phones = await Promise.all([-DAY_MS, 0, DAY_MS].map(openPhone));
  for (let step = 0; step < STEPS; step++) {
    server.nowMs += pick([0, 0, 1, 60_000, DAY_MS]);
    if (chance(0.45)) {
      await edit(pick(phones));
    } else if (chance(0.8)) {
      await pick(phones)
        .exchange.run()
        .catch(error => {
          if (!(error instanceof ServerError) || error.status !== null) {
            throw error;
          }
        });
    } else if (delayed.length && chance(0.6)) {
      await server.fetch(...pick(delayed));
    } else {
      await pick([
        () => server.restart(),
        () => server.restore(copy),
        async () => (copy = await server.backUp()),
      ])();
    }
  }

  faulty = false;
  for (const phone of [...phones, ...phones]) {
    await phone.exchange.run();
  }
  const fresh = await openPhone(0);
  await fresh.exchange.run();
  return {phones: [...phones, fresh], versions, sampleIds};
}

describe.each(ENGINES)('three phones on %s', engine => {
  test.each(SEEDS)(
    'converge on the latest edits with nothing lost or doubled (seed %i)',
    async seed => {
      const {phones, versions, sampleIds} = await simulate(engine, seed);
      for (const id of SHARED_FIELDS) {
        const edits = versions.filter(version => version.id === id);
        const latest = Math.max(...edits.map(each => each.updatedAt));
        const held = await Promise.all(
          phones.map(({database}) => database.get('fields', id)),
        );
        expect(edits).toContainEqual(
          expect.objectContaining({name: held[0].name, updatedAt: latest}),
        );
        expect(held).toEqual(phones.map(() => held[0]));
      }
      for (const {database} of phones) {
        const samples = await database.list('samples');
        expect(samples.map(({id}) => id).sort()).toEqual(sampleIds.sort());
        expect(await countWaiting(database)).toEqual({});
      }
    },
  );
});
