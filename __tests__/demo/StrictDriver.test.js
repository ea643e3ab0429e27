import {fileEngine} from '../../demo/sql/fileEngine';
import {memoryEngine} from '../../demo/sql/memoryEngine';
import {StrictDriver} from '../../demo/sql/StrictDriver';
import {openDatabase} from '../support/database';

const insert = (id, kg) => ['INSERT INTO loads VALUES (?, ?)', [id, kg]];
const failure = promise =>
  promise.then(
    () => 'no failure',
    error => error.message,
  );

describe.each([
  ['sql.js', memoryEngine],
  ['better-sqlite3', () => fileEngine(':memory:')],
])('on %s', (_, openEngine) => {
  let driver;
  const ids = async () =>
    (await driver.select('SELECT id FROM loads', [])).map(row => row.id);

  beforeEach(async () => {
    driver = new StrictDriver(await openEngine());
    await driver.batch([
      ['CREATE TABLE loads (id TEXT PRIMARY KEY, kg REAL)', []],
      insert('a', 500),
    ]);
  });
  afterEach(() => driver.close());

  test.each([
    "INSERT INTO loads VALUES ('a', 1) ON CONFLICT (id) DO UPDATE SET kg = 1",
    'DELETE FROM loads RETURNING id',
    'SELECT SUM(kg) OVER (ORDER BY id) FROM loads',
    'SELECT SUM(kg) FILTER (WHERE kg > 0) FROM loads',
    "SELECT id FROM loads WHERE (id, kg) > ('a', 1)",
    "SELECT id FROM loads WHERE (id, kg) IN (VALUES ('a', 1))",
    "SELECT json_extract('{}', '$.a')",
    "SELECT '{}' ->> 'a'",
    'SELECT id FROM loads WHERE TRUE',
    'SELECT IIF(kg > 0, 1, 0) FROM loads',
    'SELECT FLOOR(kg) FROM loads',
    'SELECT id FROM loads ORDER BY kg NULLS LAST',
    'SELECT * FROM loads a FULL JOIN loads b ON a.id = b.id',
    'UPDATE loads SET kg = b.kg FROM (SELECT 1 AS kg) b',
    'ALTER TABLE loads DROP COLUMN kg',
    'DELETE FROM loads; DELETE FROM loads',
    `SELECT 1 WHERE 1 IN (${Array(1000).fill('?')})`,
  ])('refuses what SQLite 3.9 lacks: %#', async sql => {
    expect(await failure(driver.select(sql, []))).toMatch(/^Android 7/);
  });

  test.each([
    "SELECT 'TRUE -> (a, b) = ?; RETURNING' AS text",
    'SELECT id FROM loads WHERE MAX(kg, 1) > 0 AND IFNULL(kg, 0) IN (1, 2)',
    'UPDATE loads SET kg = (SELECT MAX(kg) FROM loads)',
    'WITH sums (id, kg) AS (SELECT id, kg FROM loads) SELECT * FROM sums',
    'CREATE TABLE IF NOT EXISTS other (id)',
    'ALTER TABLE loads RENAME TO fills',
  ])('takes what SQLite 3.9 has: %#', async sql => {
    expect(await failure(driver.batch([[sql, []]]))).toBe('no failure');
  });

  test("binds a SELECT's parameters as text, and null as empty text", async () => {
    const over = limit =>
      driver.select(`SELECT SUM(kg) > ${limit} AS heavy FROM loads`, [100]);
    expect(await over('?')).toEqual([{heavy: 0}]);
    expect(await over('CAST(? AS REAL)')).toEqual([{heavy: 1}]);
    expect(await driver.select('SELECT ?2 AS b, ?1 AS a', [null, 2])).toEqual([
      {a: '', b: '2'},
    ]);
  });

  test("binds a write's parameters by type", async () => {
    await driver.batch([
      ['INSERT INTO loads VALUES (typeof(?) || typeof(?), ?)', [1, 1.5, null]],
    ]);
    expect(
      await driver.select('SELECT id FROM loads WHERE kg IS NULL', []),
    ).toEqual([{id: 'integerreal'}]);
  });

  test('refuses a wrong number of parameters', async () => {
    expect(await failure(driver.select('SELECT ?, ?', [1]))).toMatch(
      'Got 1 parameters for 2 variables',
    );
  });

  test('a batch is all or nothing', async () => {
    expect(
      await failure(driver.batch([insert('b', 1), insert('a', 1)])),
    ).toMatch('UNIQUE');
    await driver.batch([insert('c', 1)]);
    expect(await ids()).toEqual(['a', 'c']);
  });

  test('fails the nth write and no other', async () => {
    driver.failWrite(2);
    await driver.batch([insert('b', 1)]);
    expect(await failure(driver.batch([insert('c', 1)]))).toMatch('full');
    await driver.batch([insert('d', 1)]);
    expect(await ids()).toEqual(['a', 'b', 'd']);
  });

  test('goes on working past the size of its statement cache', async () => {
    await driver.batch(
      Array.from({length: 700}, (__, i) => [
        `INSERT INTO loads VALUES ('${i}', ?)`,
        [i],
      ]),
    );
    expect(await ids()).toHaveLength(701);
  });

  test("runs the app's migrations", async () => {
    const database = await openDatabase({driver});
    expect(await database.list('fields')).toEqual([]);
  });
});
