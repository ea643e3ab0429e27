import {memoryEngine} from '../../demo/sql/memoryEngine';
import {setUpPhone} from './doubles/phone';

/** The library's own JavaScript on a double of its native half: one connection a file, and plain errors. */
async function setUp() {
  const [engine, empty] = [await memoryEngine(), await memoryEngine()];
  let deleted = false;
  const {NativeModules} = setUpPhone('android');
  const execute = ({sql, params}) => {
    try {
      return {
        type: 'success',
        result: {rows: (deleted ? empty : engine).prepare(sql).run(params)},
      };
    } catch (error) {
      return {type: 'error', result: {message: error.message}};
    }
  };
  NativeModules.SQLite = {
    open: ({name}, done, fail) =>
      setImmediate(name === 'locked.db' ? fail : done),
    delete: ({path}, done, fail) => {
      deleted = path === 'farm.db';
      setImmediate(() => (deleted ? done() : fail("couldn't delete database")));
    },
    backgroundExecuteSqlBatch: ({executes}, done) =>
      setImmediate(() => done(executes.map(execute))),
  };
  const {openSql, deleteSql} = require('../../src/devices/sql');
  const driver = await openSql('farm.db');
  await driver.batch([
    ['CREATE TABLE fills (id TEXT PRIMARY KEY, kg REAL)', []],
  ]);
  return {openSql, deleteSql, driver};
}

const insert = (id, kg) => ['INSERT INTO fills VALUES (?, ?)', [id, kg]];
const ALL = ['SELECT * FROM fills ORDER BY id', []];

test('a read sees every write made before it, and writes are synchronous', async () => {
  const {driver} = await setUp();
  void driver.batch([insert('a', 1.5), insert('b', null)]);
  expect(await driver.select(...ALL)).toEqual([
    {id: 'a', kg: 1.5},
    {id: 'b', kg: null},
  ]);
  expect(await driver.select('PRAGMA synchronous', [])).toEqual([
    {synchronous: 2},
  ]);
});

test('a batch that fails saves nothing, throws an Error with the cause, and blocks no other', async () => {
  const {driver} = await setUp();
  const failed = driver
    .batch([insert('a', 1), insert('a', 2), insert('b', 3)])
    .catch(error => error);
  await driver.batch([insert('c', 4)]);
  expect(await failed).toBeInstanceOf(Error);
  expect((await failed).message).toMatch(/UNIQUE/);
  expect(await driver.select(...ALL)).toEqual([{id: 'c', kg: 4}]);
});

test('a bad query and a file that will not open both reject', async () => {
  const {driver, openSql} = await setUp();
  await expect(driver.select('SELECT * FROM absent', [])).rejects.toThrow(
    'no such table',
  );
  await expect(openSql('locked.db')).rejects.toThrow('Could not open database');
});

test('closing waits for writes, refuses later calls, and spares a driver opened meanwhile', async () => {
  const {driver, openSql} = await setUp();
  const saved = jest.fn();
  const reopened = openSql('farm.db');
  void driver.batch([insert('a', 1)]).then(saved);
  await driver.close();
  expect(saved).toHaveBeenCalled();
  await expect(driver.select(...ALL)).rejects.toThrow('closed');
  expect(await (await reopened).select(...ALL)).toHaveLength(1);
});

test('a deleted database opens again empty, and a failure to delete says why', async () => {
  const {driver, openSql, deleteSql} = await setUp();
  await expect(deleteSql('other.db')).rejects.toThrow("couldn't delete");
  await driver.close();
  await deleteSql('farm.db');
  await expect((await openSql('farm.db')).select(...ALL)).rejects.toThrow(
    'no such table',
  );
});
