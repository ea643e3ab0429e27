import {
  DAY_MS,
  ENGINES,
  field,
  fill,
  idsOf,
  iso,
  many,
  NOW,
  openServer,
  sample,
  session,
  tank,
} from './harness';

const YEARS_AHEAD = NOW + 3000 * DAY_MS;

describe.each(ENGINES)('sync on %s', engine => {
  let server;
  let client;
  const stored = async () => (await client.pullAll()).records;

  beforeEach(async () => {
    server = await openServer(engine);
    client = await server.signUp();
  });

  test('a record comes back with missing nullables as null, times in UTC and unknown keys dropped', async () => {
    const record = {
      id: 'f',
      name: 'North 160',
      areaHa: 64,
      updatedAt: '2026-04-20T07:00:00-05:00',
      deleted: false,
      userId: 'someone else',
    };
    await client.push([{table: 'fields', record}]);
    expect(await client.pull()).toEqual({
      status: 200,
      records: [field('f')],
      cursor: expect.any(String),
      more: false,
    });
  });

  test('the later edit wins in either order, and the loser is told', async () => {
    const later = field('f', {name: 'Later', deleted: true}, NOW + 1);
    await client.push([field('f')]);
    expect((await client.push([later])).winners).toEqual([]);
    expect((await client.push([field('f')])).winners).toEqual([later]);
    expect(await stored()).toEqual([later]);
  });

  test('a tie goes the same way in either order, whatever the collation', async () => {
    await client.push([field('a', {name: 'ash'}), field('b', {name: 'Birch'})]);
    await client.push([field('a', {name: 'Birch'}), field('b', {name: 'ash'})]);
    expect((await stored()).map(({record}) => record.name)).toEqual([
      'ash',
      'ash',
    ]);
  });

  test('a repeated push changes nothing, nor does a record sent twice in one', async () => {
    const records = [field('f', {}, NOW + 1), field('f'), sample('f')];
    await client.push(records);
    const {cursor, records: first} = await client.pull();
    expect(first).toEqual([records[0], records[2]]);
    await client.push(records);
    expect(await client.pull(cursor)).toMatchObject({records: [], cursor});
  });

  test("Monday's work, pushed on Wednesday, reaches a phone that pulled on Tuesday", async () => {
    await client.push([field('tuesday', {}, NOW - DAY_MS)]);
    const {cursor} = await client.pull();
    await client.push([field('monday', {}, NOW - 2 * DAY_MS)]);
    expect(idsOf(await client.pull(cursor))).toEqual(['monday']);
  });

  test('a clock years ahead is backed up, and locks nobody out', async () => {
    const ahead = field('f', {name: 'Ahead'}, YEARS_AHEAD);
    expect((await client.push([ahead])).winners).toEqual([
      field('f', {name: 'Ahead'}, NOW),
    ]);
    server.nowMs += 60_000;
    const honest = field('f', {name: 'Honest'}, server.nowMs);
    await client.push([honest]);
    server.nowMs += 60_000;
    expect((await client.push([ahead])).winners).toEqual([honest]);
    expect(await stored()).toEqual([honest]);
  });

  test('each bad record is refused with its reason, and blocks no other', async () => {
    const {refused} = await client.push([
      field('a', {areaHa: 0}),
      field('good'),
      field('b', {updatedAt: '2026-02-30T00:00:00Z'}),
      field('c\0'),
      field('d\ud800'),
      session('e', {pauses: Array(100_000).fill(0)}),
      {table: 'users', record: {id: 'x'}},
      {table: 'fields'},
      null,
    ]);
    expect(refused.map(({index}) => index)).toEqual([0, 2, 3, 4, 5, 6, 7, 8]);
    expect(refused.slice(0, 6).map(each => each.message.split(':')[0])).toEqual(
      ['areaHa', 'updatedAt', 'id', 'id', 'pauses', 'table'],
    );
    expect(await stored()).toEqual([field('good')]);
  });

  test('text stays text', async () => {
    const names = ["O'Brien'); --", 'a\0b', 'half \ud83c', '🌽 Été', '\\u0000'];
    const records = names.map((name, n) => field(`🌽'${n}`, {name}));
    await client.push(records);
    expect(await stored()).toEqual(records);
  });

  test('requests that are too large or malformed are refused whole', async () => {
    const replies = [
      await client.push(many(1001, field)),
      await client.push([field('f', {name: 'x'.repeat(5e6)})]),
      await client.push('records'),
      await client.pull('2026-04-20T12:00:00Z'),
      await client.pull('', '&limit=0'),
      await server.client().push([field('f')]),
    ];
    expect(replies.map(reply => reply.status)).toEqual([
      413, 413, 400, 400, 400, 401,
    ]);
    expect(await stored()).toEqual([]);
  });

  describe('large records', () => {
    const loads = many(
      1000,
      lotId => ({tankIndex: 0, lotId, addedKg: 1}),
      'l'.repeat(90),
    );
    const large = id =>
      session(id, {measured: {fieldId: 'f', tanks: [], loads}});
    const stale = id => session(id, {}, NOW - 1);

    test('come in pages of about 1 MiB, and none is skipped', async () => {
      await client.push([...many(20, large), field('f'), sample('w')]);
      const page = await client.pull();
      expect(JSON.stringify(page).length).toBeLessThan(1.3e6);
      expect(idsOf(await client.pullAll())).toEqual([
        'f',
        ...many(20, id => id),
        'w',
      ]);
    });

    test('cannot be had back by the hundred for small stale copies', async () => {
      await client.push(many(25, large, 'a'));
      await client.push(many(25, large, 'b'));
      const all = [...many(25, stale, 'a'), ...many(25, stale, 'b')];
      for (const page of [all, Array(1000).fill(stale('a0'))]) {
        expect(await client.push(page)).toMatchObject({
          status: 413,
          message: expect.stringContaining('Send fewer'),
        });
      }
      expect((await client.push(all.slice(0, 10))).winners).toHaveLength(10);
    });
  });

  test('a full account is refused each record and can still pull, and others are not', async () => {
    server.backend.quotaMb = 0.1;
    await client.push(many(100, sample));
    await client.push(many(100, id => sample(id, {kg: 800}, NOW + 1)));
    // As the first release left it.
    await server.backend.store
      .updateTable('pushes')
      .set({storedBytes: null})
      .execute();
    expect((await client.push(many(100, sample, 'b'))).refused).toEqual([]);
    expect((await client.push(many(200, sample, 'c'))).refused).toEqual([]);

    expect((await client.push([field('f')])).refused).toEqual([
      {index: 0, message: expect.stringContaining('full at 0.1 MB')},
    ]);
    expect(await stored()).toHaveLength(400);
    const other = await server.signUp('neighbour@example.com');
    expect((await other.push([field('f')])).refused).toEqual([]);
  });

  test('edits to different parts both survive in either order, and sending one again undoes neither', async () => {
    const edit = (id, part, value, atMs) => ({
      ...field(id, {[part]: value}, atMs),
      stamps: {'*': NOW, [part]: atMs},
    });
    const rename = id => edit(id, 'name', 'Home', NOW + 1);
    const resize = id => edit(id, 'areaHa', 70, NOW + 2);
    for (const entry of [
      rename('a'),
      resize('a'),
      resize('b'),
      rename('b'),
      resize('a'),
    ]) {
      await client.push([entry]);
    }
    expect(await stored()).toEqual(
      ['a', 'b'].map(id => field(id, {name: 'Home', areaHa: 70}, NOW + 2)),
    );
  });

  test('a column that a push leaves out is kept, and null clears it', async () => {
    const pinned = {lat: 41, lon: -93};
    await client.push([field('f', pinned)]);
    await client.push([field('f', {lat: undefined, lon: undefined}, NOW + 1)]);
    expect(await stored()).toEqual([field('f', pinned, NOW + 1)]);
    await client.push([field('f', {}, NOW + 2)]);
    expect(await stored()).toEqual([field('f', {}, NOW + 2)]);
  });

  test("no account reads or overwrites another's records, even with the same ids and cursor", async () => {
    const other = await server.signUp('neighbour@example.com');
    const {cursor} = await client.push([field('f'), field('mine')]);
    const theirs = field('f', {name: 'Theirs'}, NOW - 1);
    const {winners} = await other.push([
      {...theirs, record: {...theirs.record, userId: client.user.id}},
    ]);
    expect(winners).toEqual([]);
    await other.push([field('mine', {deleted: true}, NOW + 1)]);

    expect(await stored()).toEqual([field('f'), field('mine')]);
    expect((await other.pull()).records[0]).toEqual(theirs);
    expect((await other.pull(cursor)).status).toBe(409);
  });

  test('pages give fills and weights, then sessions, then samples', async () => {
    await client.push([...many(3, sample), session('session')]);
    await client.push([fill('fill'), tank('tank')]);
    expect(idsOf(await client.pullAll('', '&limit=1')).join(' ')).toBe(
      'fill tank session r0 r1 r2',
    );
    expect((await client.pull('', '&limit=2&count=true')).remaining).toBe(4);
  });

  test("a phone that is up to date does not download its own push, and none misses another's", async () => {
    const first = await client.push([sample('own')]);
    await client.push([sample('theirs')]);
    const {cursor} = await client.push([sample('later')], first.cursor);
    expect(idsOf(await client.pullAll(cursor))).toEqual(['theirs', 'later']);
  });

  test('a push says whether there is anything to pull', async () => {
    const first = await client.push([field('a')]);
    await client.push([field('theirs')]);
    const second = await client.push([field('b')], first.cursor);
    const {cursor} = await client.pull(second.cursor);
    const third = await client.push([sample('c')], cursor);
    expect([first, second, third].map(({more}) => more)).toEqual([
      false,
      true,
      false,
    ]);
  });

  test('after a restore a newer cursor is refused, even once the server has counted past it', async () => {
    const early = await client.push([field('kept')]);
    const copy = await server.backUp();
    const late = await client.push([field('lost')], early.cursor);
    await server.restore(copy);
    expect((await client.pull(late.cursor)).status).toBe(409);

    await client.push([field('new')]);
    await client.push([field('newer')]);
    expect((await client.push([], late.cursor)).status).toBe(409);
    expect(idsOf(await client.pull(early.cursor))).toEqual(['new', 'newer']);
  });

  describe('a session that was taken over', () => {
    const version = (deviceId, state, flags, endKg, atMs) => [
      {
        ...tank('tank', {endKg}, atMs),
        claim: {
          deviceId,
          finished: state === 'finished',
          takenOver: flags.length > 0,
        },
      },
      session('session', {deviceId, state, flags}, atMs),
    ];
    const TAKEN = ['takenOver'];

    test.each([
      ['finished', TAKEN, 'applying', []],
      ['finished', TAKEN, 'finished', []],
      ['finished', TAKEN, 'discarded', []],
      ['finished', TAKEN, 'paused', TAKEN],
      ['paused', TAKEN, 'applying', []],
      ['finished', [], 'paused', TAKEN],
    ])(
      '%s %j is kept over a later %s %j from another phone',
      async (state, flags, staleState, staleFlags) => {
        const kept = version('phone-2', state, flags, 300, NOW);
        const stale = version('phone-1', staleState, staleFlags, 0, NOW + 1);
        const expected = kept.map(({table, record}) => ({table, record}));
        await client.push(kept);
        expect((await client.push(stale)).winners).toEqual(expected);

        const other = await server.signUp('neighbour@example.com');
        await other.push(stale);
        await other.push(kept);
        expect((await other.pull()).records).toEqual(expected);
      },
    );

    test('a later take-over beats a finish, where both phones count them', async () => {
      const held = (deviceId, state, takeOvers, atMs) =>
        session('session', {deviceId, state, takeOvers}, atMs);
      const later = held('phone-2', 'applying', 1, NOW);
      await client.push([later]);
      await client.push([held('phone-1', 'finished', 0, NOW + 1)]);
      expect(await stored()).toEqual([later]);
    });

    test('can still be corrected and discarded', async () => {
      await client.push(version('phone-2', 'finished', TAKEN, 300, NOW));
      await client.push(version('phone-2', 'discarded', TAKEN, 280, NOW + 1));
      expect((await stored()).map(({record}) => record)).toMatchObject([
        {endKg: 280},
        {state: 'discarded', updatedAt: iso(NOW + 1)},
      ]);
    });
  });
});
