import fc from 'fast-check';
import {readCsv, splitLines} from '../../../src/core/csv/readCsv';
import {writeCsv} from '../../../src/core/csv/writeCsv';

const SEEDED = {seed: 20260420, numRuns: 500};
const awkwardText = fc.string({
  unit: fc.constantFrom(...'aZ9 ,;\t"\n\'=+-@é🌽'),
  maxLength: 8,
});
const tableOf = cell => fc.array(fc.array(cell, {minLength: 2, maxLength: 5}));
const read = (text, separator = ',') =>
  readCsv(splitLines(text), separator).map(row => row.cells);

test('what is written reads back, with only would-be formulas changed', () => {
  const cell = fc.oneof(awkwardText, fc.integer(), fc.constant(null));
  const expected = value =>
    typeof value === 'string'
      ? value.replace(/^(?=[=+\-@\t])/, "'")
      : String(value ?? '');
  fc.assert(
    fc.property(tableOf(cell), table => {
      expect(read(writeCsv(table))).toEqual(
        table.map(row => row.map(expected)),
      );
    }),
    SEEDED,
  );
});

test('a fully quoted table reads back under any separator and line end', () => {
  fc.assert(
    fc.property(
      tableOf(awkwardText),
      fc.constantFrom(',', ';', '\t', '|'),
      fc.constantFrom('\n', '\r\n', '\r'),
      (table, separator, lineEnd) => {
        const text = table
          .map(row =>
            row.map(cell => `"${cell.replace(/"/g, '""')}"`).join(separator),
          )
          .join(lineEnd);
        expect(read(text, separator)).toEqual(table);
      },
    ),
    SEEDED,
  );
});

test('is written as Excel wants it, with names kept as text and numbers as numbers', () => {
  expect(writeCsv([['Côte', '=1+1', '+x', '-x', '@x', -5]])).toBe(
    "\uFEFFCôte,'=1+1,'+x,'-x,'@x,-5\r\n",
  );
});

test('rows keep their line numbers past empty lines and line breaks in cells', () => {
  const rows = readCsv(splitLines('a,"b\nc"\n\nd,e'), ',');
  expect(rows.map(row => row.line)).toEqual([1, 4]);
});

test('a quote inside a cell is part of its text', () => {
  expect(read('30" rows,"Big" field, "a, b" ')).toEqual([
    ['30" rows', '"Big" field', 'a, b'],
  ]);
});

test.each(['a,1\n"b,2\nc,3', 'a,1\n"b,2\nc,3\n"d",4'])(
  'a quote that is never closed swallows no rows: %j',
  text => {
    expect(() => read(text)).toThrow('Line 2 opens a quote');
  },
);
