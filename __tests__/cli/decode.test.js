import {mkdtempSync, rmSync, writeFileSync} from 'fs';
import {tmpdir} from 'os';
import {join} from 'path';
import {run} from '../../cli/decode';

const folder = mkdtempSync(join(tmpdir(), 'decode-'));
const path = join(folder, 'capture.bin');
beforeAll(() => writeFileSync(path, `50\r${'\x02   250\r'.repeat(3)}\x02  2`));
afterAll(() => rmSync(folder, {recursive: true}));

test('prints each whole line of a capture in kg', async () => {
  const log = jest.spyOn(console, 'log').mockImplementation();
  await run([path, '--unit', 'kg']);
  expect(JSON.parse(log.mock.lastCall[0])).toEqual({
    format: 'Digi-Star scoreboard',
    readings: Array(3).fill({kg: [250], stable: true}),
    dropped: 1,
  });
  log.mockRestore();
});

test.each([
  [[path], 'sends no unit'],
  [[path, '--unit', 'stone'], 'Usage: decode FILE'],
  [[], 'Usage: decode FILE'],
])('says what is wrong with its arguments: %#', (args, cause) =>
  expect(run(args)).rejects.toThrow(cause),
);
