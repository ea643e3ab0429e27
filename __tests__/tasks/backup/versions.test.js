import {FIRST_TABLES} from '../../../server/sync/plainClients';
import {columnsOf, TABLES} from '../../../src/core/records/tables';
import {Database} from '../../../src/database/Database';
import RELEASED from '../../fixtures/format-1/records.json';
import {
  clientOf,
  field,
  idsOf,
  iso,
  sample,
  session,
} from '../../server/harness';
import {openDatabase, openDriver} from '../../support/database';
import {openRig} from '../../support/rig';
import {changes, launchBackup, watchCalls} from './phones';

const SESSION_FLAGS = TABLES.sessions.flags.item.values;
const releasedLot = RELEASED.find(({table}) => table === 'lots').record;

let rig;
let plain;

beforeEach(async () => {
  rig = await openRig();
  plain = clientOf(rig.server.fetch, rig.server.url, rig.server.token);
});

describe('records from a newer version', () => {
  const newer = session('s', {
    state: 'archived',
    flags: ['scaleLost', 'hail'],
    weather: {windMps: 4},
  });

  async function receiveNewer() {
    const {fetch} = rig.server;
    rig.server.fetch = async (...request) => {
      rig.server.fetch = fetch;
      const reply = await (await fetch(...request)).json();
      const unknown = {table: 'sprayers', record: field('x').record};
      return Response.json({
        ...reply,
        cursor: (await plain.push([])).cursor,
        records: [unknown, newer, field('f')],
      });
    };
    return launchBackup(rig);
  }

  test('are passed over, and the rest arrives', async () => {
    const {database, state, nameOf} = await receiveNewer();
    expect(state().problem).toBeNull();
    expect(await nameOf('f')).toBe('North 160');
    expect(await database.get('sessions', 's')).toMatchObject({
      state: 'draft',
      flags: ['scaleLost'],
    });
  });

  test('keep their columns, choices and flags through an edit, but for what it changes', async () => {
    const {database} = await receiveNewer();
    const calls = watchCalls(rig);
    for (const change of [{flags: []}, {state: 'finished'}]) {
      const held = await database.get('sessions', 's');
      await database.put('sessions', {...held, ...change});
      await rig.settle();
    }
    const kept = {flags: ['hail'], weather: {windMps: 4}};
    expect(
      calls.to('/sync/push').map(({body}) => body.records[0].record),
    ).toMatchObject([
      {...kept, state: 'archived'},
      {...kept, state: 'finished'},
    ]);
  });

  test('are taken up after an upgrade, with no signal', async () => {
    const driver = await openDriver();
    const older = await openDatabase({driver});
    const keep = (table, id, kept) => [
      'INSERT INTO recordNotes VALUES (?, ?, NULL, ?)',
      [table, id, JSON.stringify(kept)],
    ];
    await older.save(changes(session('s', {state: 'draft'})), [
      keep('fields', 'f', field('f').record),
      keep('sessions', 's', {state: 'paused', flags: ['typedWeight', 'hail']}),
    ]);

    const upgraded = await Database.open(driver, Date.now);
    expect(await upgraded.list('fields')).toMatchObject([{areaHa: 64}]);
    expect(await upgraded.list('sessions')).toMatchObject([
      {state: 'paused', flags: ['typedWeight']},
    ]);
  });
});

describe('beside a phone on the first release', () => {
  const lot = changed => ({
    table: 'lots',
    record: {...releasedLot, updatedAt: iso(rig.wallMs), ...changed},
  });

  test('its records arrive, and its edits erase no newer column', async () => {
    await plain.push([lot()]);
    const {database, backup} = await launchBackup(rig);
    const [held] = await database.list('lots');
    expect(held.lotNumber).toBeNull();
    await rig.advance(1);
    await database.put('lots', {...held, lotNumber: 'B-17'});
    await rig.advance(1);
    await plain.push([lot({notes: 'Damp'})]);
    await backup.backUpNow();
    expect(await database.list('lots')).toMatchObject([
      {lotNumber: 'B-17', notes: 'Damp'},
    ]);
  });

  test('an edit that waited through the upgrade erases none either', async () => {
    await plain.push([lot({lotNumber: 'B-17'})]);
    await rig.advance(1);
    const {database, save} = await launchBackup(rig, {online: false});
    await save(lot({notes: 'Damp'}));
    rig.phones.at(-1).set({online: true});
    await rig.settle();
    expect(await database.list('lots')).toMatchObject([
      {lotNumber: 'B-17', notes: 'Damp'},
    ]);
  });

  test('once upgraded, it is sent everything but samples again', async () => {
    await plain.push([lot(), session('s'), sample('w')]);
    const {cursor} = await plain.pull();
    const again = await plain.pull(cursor, '&all=true');
    expect(idsOf(again)).toEqual([releasedLot.id, 's']);
    expect(idsOf(await plain.pull(again.cursor, '&all=true'))).toEqual([]);
  });

  test('it is sent only the flags that it knows, and removes no other', async () => {
    const all = session('s', {flags: [...SESSION_FLAGS]}, rig.wallMs);
    await plain.call('POST', '/sync/push?all=true', {records: [all]});
    const [{record}] = (await plain.pull()).records;
    expect(record.flags).toHaveLength(9);
    const edited = {...record, typedAreaHa: 3, updatedAt: iso(rig.wallMs + 1)};
    await plain.push([{table: 'sessions', record: edited}]);
    // An edit that waited through the upgrade.
    const waited = {...edited, updatedAt: iso(rig.wallMs + 2)};
    await plain.call('POST', '/sync/push?all=true', {
      records: [{table: 'sessions', record: waited}],
    });
    expect((await plain.pull('', '&all=true')).records).toMatchObject([
      {record: {typedAreaHa: 3, flags: SESSION_FLAGS}},
    ]);
  });

  test('no column that it knows has gained a choice, which the server would have to keep from it', () => {
    const counts = FIRST_TABLES.flatMap(table => {
      const {record} = RELEASED.find(entry => entry.table === table);
      return columnsOf(table)
        .filter(([name, {kind}]) => kind === 'choice' && name in record)
        .map(([name, {values}]) => `${name} ${values.length}`);
    });
    expect(counts.join(', ')).toBe(
      'weightUnit 3, areaUnit 2, theme 3, type 4, kind 2, source 2, state 6, mode 2',
    );
  });
});
