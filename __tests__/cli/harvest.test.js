import {mkdtempSync, rmSync, writeFileSync} from 'fs';
import {tmpdir} from 'os';
import {join} from 'path';
import {run} from '../../cli/harvest';

const folder = mkdtempSync(join(tmpdir(), 'harvest-'));
afterAll(() => rmSync(folder, {recursive: true}));
afterEach(() => jest.restoreAllMocks());

async function harvest(text, ...options) {
  const path = join(folder, 'cart.csv');
  writeFileSync(path, text);
  const log = jest.spyOn(console, 'log').mockImplementation();
  const error = jest.spyOn(console, 'error').mockImplementation();
  await run([path, ...options]);
  return {
    printed: JSON.parse(log.mock.lastCall[0]),
    notes: error.mock.calls.flat(),
  };
}

test("prints each field's total, and names the rows that it left out", async () => {
  expect(
    await harvest('Field,Net kg\nNorth,100\nnorth,50.5\nTotal,150.5'),
  ).toEqual({
    printed: {fields: [{name: 'North', weightKg: 150.5}]},
    notes: ['Left out: Line 4 is a totals row.'],
  });
});

test('fails with the question, and takes its answer as an option', async () => {
  const text = 'Where,Amount\nNorth,10';
  await expect(harvest(text)).rejects.toThrow(
    /Which column has the fields\?[^]*--field-column/,
  );
  await expect(harvest(text, '--field-column', 'where')).rejects.toThrow(
    'What unit is "Amount" in?',
  );
  const {printed} = await harvest(
    text,
    '--field-column=where',
    '--unit=bu',
    '--bushel-weight=25.4kg',
  );
  expect(printed.fields).toEqual([{name: 'North', weightKg: 254}]);
});

test.each([
  ['--unit=stone', '--unit must be one of'],
  ['--weight-column=Mass', 'There is no column "Mass"'],
  ['--bushel-weight=56', 'is not a bushel weight'],
])('refuses %s', async (option, message) => {
  await expect(harvest('Field,kg\nNorth,1', option)).rejects.toThrow(message);
});
