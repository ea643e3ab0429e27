import {spawnSync} from 'child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'fs';
import {tmpdir} from 'os';
import {join} from 'path';
import {sampleCartCsv} from '../../demo/sample/sampleFarm';
import {afterThisTest} from '../support/cleanups';

const ROOT = join(__dirname, '../..');

const cli = (...args) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'cli/main.ts', ...args], {
    cwd: ROOT,
    encoding: 'utf8',
  });

test('with no command it lists them all', () => {
  const {status, stdout} = cli();
  expect(status).toBe(0);
  expect(stdout).toMatch(/demo.*server.*reset-password.*replay.*harvest/s);
});

test('an unknown command fails and is named', () => {
  const {status, stdout, stderr} = cli('constructor');
  expect([status, stdout]).toEqual([1, '']);
  expect(stderr).toMatch('There is no command "constructor".');
});

test.each([
  [['server', '--port', '9000'], /does not take "--port".*PORT/s],
  [['replay', 'none.trace'], /none\.trace does not exist/],
  [['harvest', 'docs'], /That is a folder/],
])('%j fails and says why', (args, reason) => {
  const {status, stderr} = cli(...args);
  expect([status, stderr]).toEqual([1, expect.stringMatching(reason)]);
});

test('a path given to `npm run` is read from the folder that it was typed in', () => {
  const cwd = mkdtempSync(join(tmpdir(), 'planter-cli-'));
  afterThisTest(() => rmSync(cwd, {recursive: true}));
  writeFileSync(join(cwd, 'cart.csv'), sampleCartCsv(Date.UTC(2026, 9, 20)));
  const {stdout, stderr} = spawnSync(
    'npm',
    ['--prefix', ROOT, 'run', '-s', 'harvest', '--', 'cart.csv'],
    {cwd, encoding: 'utf8'},
  );
  expect(stderr).toBe('');
  expect(stdout).toMatch('River flat');
});
