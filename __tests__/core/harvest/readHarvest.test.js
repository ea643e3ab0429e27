// Every file here is invented: no grain cart maker's export was available.
import {describeDays} from '../../../src/core/harvest/dates';
import {checkSize, readSheet} from '../../../src/core/harvest/sheet';
import {read} from './cartFiles';

const describeLeftOut = ({row, reason}) => `Line ${row.line} ${reason}.`;

function totals(text, answers) {
  const harvest = read(text, answers);
  expect(harvest.text).toBeUndefined();
  return Object.fromEntries(
    harvest.names.map(({name, loads}) => [
      name,
      Number(loads.reduce((sum, load) => sum + load.weightKg, 0).toFixed(1)),
    ]),
  );
}

describe('the same loads, however they are saved', () => {
  test.each(
    Object.entries({
      plain: 'Field,Net kg\nNorth,12000.5\nNorth,13500\nSouth,900',
      'a BOM and CRLF':
        '\uFEFFField,Net kg\r\nNorth,12000.5\r\nNorth,13500\r\nSouth,900\r\n',
      'old Mac line ends':
        'Field,Net kg\rNorth,12000.5\rNorth,13500\rSouth,900',
      'semicolons and decimal commas':
        'Field;Net, kg\nNorth;12.000,5\nNorth;13.500\nSouth;900',
      'tabs and spaced thousands':
        'Field\tNet kg\nNorth\t12\u202F000,5\nNorth\t13 500\nSouth\t900',
      'quoted thousands':
        'Field,Net kg\nNorth,"12,000.5"\nNorth,"13,500"\nSouth,900',
      'a sep line':
        'sep=;\nField;Net kg\nNorth;12000,5\nNorth;13500\nSouth;900',
      'titles and empty rows':
        'Field weight report, autumn\nFarm:,Hill\nCart:,2\n\nField,Net kg\n,\nNorth,12000.5\n\nNorth,13500\n---,---\nSouth,900',
      'a unit in a title':
        'All weights in kg\nField,Weight\nNorth,12000.5\nNorth,13500\nSouth,900',
      'a row of units':
        'Field,Net\n,(kg)\nNorth,12000.5\nNorth,13500\nSouth,900',
      'headings on two rows':
        'Field,Weight,,\n,Gross kg,Tare kg,Net kg\nNorth,12001.5,1,12000.5\nNorth,13501,1,13500\nSouth,901,1,900',
      'units in cells':
        'Field,Weight\nNorth,12000.5 kg\nNorth,13.5t\nSouth,1984.16 lbs',
      'a column of units':
        'Field,Weight,Unit\nNorth,12000.5,KG\nNorth,13.5,tonnes\nSouth,1984.16,lb',
      'gross, tare and net':
        'Gross_kg,Tare_kg,NetWeight_kg,Field ID,Field Name\n13000.5,1000,12000.5,7,North\n14500,1000,13500,7,North\n1900,1000,900,8,South',
      'gross and tare alone':
        'Field,Gross (kg),Tare (kg)\nNorth,13000.5,1000\nNorth,14500,1000\nSouth,1900,1000',
      'other weights beside the load':
        'Field,Test weight,Yield (kg/ha),Bushels,Weight (kg)\nNorth,56,9,472,12000.5\nNorth,56,9,531,13500\nSouth,56,9,35,900',
      'names in any case or spacing':
        'FIELD,NET KG\nNorth,12000.5\n nOr th ,13500\nSouth,9.0E+02',
      'every unload below zero':
        'Field,Net kg\nNorth,-12000.5\nNorth,"-13,500"\nSouth,−900\nTotal,26400.5',
      "a ledger's minus signs":
        'Field,Net kg\nNorth,(12000.5)\nNorth,13500-\nSouth,-900 kg\n,-26400.5',
      'start and end weights':
        'Field,Start time,End time,Start weight (kg),End weight (kg)\nNorth,9:00,9:02,12300.5,300\nNorth,9:30,9:33,13500,0\nSouth,11:00,11:01,1000,100',
      'weights before and after a fill':
        'Field,kg after,kg before\nNorth,12300.5,300\nNorth,13500,0\nSouth,1000,100',
      'start, end and net':
        'Field,Start kg,End kg,Final net kg\nNorth,5,1,12000.5\nNorth,5,1,13500\nSouth,5,1,900',
      German: 'Schlag;Netto (t)\nNorth;12,0005\nNorth;13,500\nSouth;0,9',
    }),
  )('%s', (_, text) => {
    expect(totals(text)).toEqual({North: 25500.5, South: 900});
  });
});

describe('rows that are not loads', () => {
  test.each([
    ['Total,300,', 'is a totals row'],
    ['Grand total:,999,', 'is a totals row'],
    ['North total,300,', 'is a totals row'],
    ['Total (2 loads),300,', 'is a totals row'],
    ['All fields,300,', 'is a totals row'],
    [',300,', 'is a totals row'],
    ['North,300,', 'is a totals row'],
    [',300,Total', 'is a totals row'],
    ['Field,Net kg,Date', 'repeats the headings'],
    ['Printed by the cart', 'is a note with no weight'],
  ])('%j is left out, and listed', (row, reason) => {
    const text = `Field,Net kg,Date\nNorth,100,2026-10-03\nNorth,200,2026-10-03\n${row}`;
    expect(totals(text)).toEqual({North: 300});
    expect(read(text).leftOut.map(describeLeftOut)).toEqual([
      `Line 4 ${reason}.`,
    ]);
  });

  test('a field whose name has "total" in it is a field', () => {
    expect(totals('Field,Net kg\nNorth,100\nTotal Acres,250')).toEqual({
      North: 100,
      'Total Acres': 250,
    });
  });

  test.each([
    ['South,N/A,', 'has "N/A" where a weight should be'],
    ['South,,2026-10-03', 'has no weight'],
    ['South,-40,', 'has a net weight below zero (-40)'],
    [',75,2026-10-03', 'has no field name'],
    ['South,12,340,2026-10-03', 'has more cells than there are headings'],
    ['South,12 sacks,', 'is in "sacks", which is not lb, kg, t or bu'],
    ['South,5,31/02/2026', 'has "31/02/2026" where a date should be'],
    ['South,99999999999,', 'is too heavy to be a load'],
  ])('%j is left out only if the user agrees', (row, reason) => {
    const text = `Field,Net kg,Date\nNorth,100,2026-10-03\n${row}`;
    expect(read(text).rows.map(describeLeftOut)).toEqual([`Line 3 ${reason}.`]);
    expect(totals(text, {'skip-unreadable': true})).toEqual({North: 100});
  });

  test("a second table is not read under the first one's headings", () => {
    const text =
      'Field,Net kg\nNorth,100\nTruck,Net lb\nRed,220\nField,Net kg\nNorth,5';
    expect(read(text).rows.map(({row}) => row.line)).toEqual([3, 4]);
    expect(totals(text, {'skip-unreadable': true})).toEqual({North: 105});
  });

  test('a fill among unloads below zero is not added to them, nor taken from them', () => {
    const text = 'Field,Net kg\nNorth,-100\nNorth,300\nNorth,-200';
    expect(read(text).rows.map(describeLeftOut)).toEqual([
      'Line 3 has a net weight above zero, unlike the others (300).',
    ]);
    expect(totals(text, {'skip-unreadable': true})).toEqual({North: 300});
  });

  test('a tare above its gross weight is no load', () => {
    expect(() => read('Field,Gross kg,Tare kg\nNorth,100,900')).toThrow(
      'Line 2 has a net weight below zero (-800)',
    );
  });

  test("two farms' fields of one name stay apart", () => {
    expect(
      totals('Farm,Field,kg\nHill,North,1\nRiver,North,2\nRiver,South,3'),
    ).toEqual({
      'North (Hill)': 1,
      'North (River)': 2,
      South: 3,
    });
  });

  test.each([
    'Field,Net kg,Notes\nNorth,12,340,',
    'Field,Net kg\nNorth,12,340\nSouth,11,020',
  ])('unquoted thousands on every row are not read as small loads', text => {
    expect(() => read(text)).toThrow(
      'No row can be read as a load. Line 2 has more cells than there are headings.',
    );
  });
});

describe('questions', () => {
  test.each([
    ['unit', 'Field,Net\nNorth,2204.62', 'lb', 1000],
    ['unit', 'Field,Weight (1000 kg)\nNorth,2', 't', 2000],
    ['ton', 'Field,Tons\nNorth,10', 'short-ton', 9071.9],
    ['decimal-mark', 'Field;Net kg\nNorth;12,340', 'point', 12340],
    ['decimal-mark', 'Field,Net kg\nNorth,12.340', 'comma', 12340],
    ['decimal-mark', 'Field,kg\nNorth,12.340\nAverage,17.5', 'comma', 12340],
    ['decimal-mark', 'Field,Net t\nNorth,"12,340"', 'comma', 12340],
    ['bushel-weight', 'Field,Bushels\nNorth,10', 25.4, 254],
    ['date-order', 'Field,kg,Date\nNorth,100,03/10/2026', 'day-first', 100],
  ])('asks for %s in %j', (kind, text, answer, kg) => {
    expect(read(text).kind).toBe(kind);
    expect(totals(text, {[kind]: answer})).toEqual({North: kg});
  });

  test.each([
    ['weight', 'Field,Wet kg,Dry kg\nNorth,100,90', 2, 90],
    ['weight', 'Field,Gross kg\nNorth,100', 1, 100],
    ['weight', 'Field,Start kg,End time\nNorth,100,9:05', 1, 100],
    ['field', 'Where,Net kg\nNorth,100', 0, 100],
  ])('does not guess the %s column of %j', (name, text, column, kg) => {
    expect(read(text).kind).toBe(`${name}-column`);
    expect(totals(text, {[`${name}-column`]: column})).toEqual({North: kg});
  });

  test.each([
    ['Field,Net lb\nNorth,"22,046"', 9999.9],
    ['Field,Net t\nNorth,12.340', 12340],
    ['Field;Net kg;Moisture\nNorth;12.340;15,5', 12340],
    ['Field,Net bu,Bushel weight (lb)\nNorth,100,56', 2540.1],
    ['Field,bu,Bushel weight\nNorth,100,56', 2540.1],
    ['Field,Weight (bu @ 56 lb)\nNorth,100', 2540.1],
    ['Field,Net bu (56 lb/bu)\nNorth,100', 2540.1],
    ['Bushel weight: 25.4 kg\nField,Bushels\nNorth,100', 2540],
    ['Field,Gross (t),Tare (t),Net\nNorth,3,1,2', 2000],
    ['Field:,All,Weight:,Net\nPrinted,2026\nField,Net kg\nNorth,100', 100],
    ['Field,Bushels （56 lb）,Year\nNorth,100,2026.0', 2540.1],
    ['Field,Net lb,Net kg\nNorth,2204.62,1000', 1000],
  ])('does not ask what %j settles', (text, kg) => {
    expect(totals(text)).toEqual({North: kg});
  });

  test('asks for the bushel weight of each crop', () => {
    const text = 'Field,Crop,bu\nNorth,Corn,10\nSouth,Beans,10';
    expect(read(text, {Corn: 25.4}).text).toBe(
      'What does a bushel of Beans weigh?',
    );
    expect(totals(text, {Corn: 25.4, Beans: 27.2})).toEqual({
      North: 254,
      South: 272,
    });
  });

  test('a file with no headings loses no load', () => {
    const answers = {'field-column': 0, 'weight-column': 1, unit: 'kg'};
    expect(totals('North,100\nSouth,50', answers)).toEqual({
      North: 100,
      South: 50,
    });
  });
});

describe('dates', () => {
  const days = (...dates) =>
    read(
      `Field;kg;Date\n${dates.map(date => `North;1;${date}`).join('\n')}`,
    ).names[0].loads.map(({harvestedAt}) =>
      describeDays(harvestedAt, harvestedAt),
    );

  test.each([
    '2026-10-03',
    '2026/10/3 9:05',
    '2026-10-03T14:22:10+02:00',
    '03.10.26',
    '3 Oct 2026',
    '03-OCT-26',
    'Saturday, October 3rd, 2026 2:22 PM',
    '03OC26',
    '3oc26 3:41P',
    '20261003',
    '46298',
    '46298.5868',
    String(new Date(2026, 9, 3, 9).getTime()),
    String(new Date(2026, 9, 3, 9).getTime() / 1000),
  ])('%s', date => {
    expect(days(date)).toEqual(['3 Oct 2026']);
  });

  test('one date that can be read only one way settles the others', () => {
    expect(days('10/03/2026', '10/14/2026')).toEqual([
      '3 Oct 2026',
      '14 Oct 2026',
    ]);
    expect(days('10/03/2026', '14/10/2026')).toEqual([
      '10 Mar 2026',
      '14 Oct 2026',
    ]);
  });

  test("Digi-Star's two-letter months", () => {
    expect(
      days('27OC26', '03JL03', '27JA00', '13MR02', '01MY26', '30JN26'),
    ).toEqual([
      '27 Oct 2026',
      '3 Jul 2003',
      '27 Jan 2000',
      '13 Mar 2002',
      '1 May 2026',
      '30 Jun 2026',
    ]);
  });

  test('dates with no year keep their days, in the season that the user names', () => {
    expect(days('3 Oct', 'Oct 4', '10/5', '10/14 2:22 PM', '06.10.')).toEqual(
      [3, 4, 5, 14, 6].map(day => `${day} Oct 2026`),
    );
    expect(read('Field,kg,Date\nNorth,1,3 Oct', {season: undefined}).kind).toBe(
      'season',
    );
  });

  test('a year alone, or no date, gives the season', () => {
    expect(days('2025')).toEqual(['2025']);
    expect(read('Field,kg\nNorth,1', {season: undefined}).kind).toBe('season');
  });
});

describe('files that cannot be read', () => {
  test.each([
    ['PK\x03\x04\x14\0', 'spreadsheet'],
    ['\uFFFD\uFFFD\x11\uFFFD\x1A\uFFFD\0', 'spreadsheet'],
    ['<html><table>', 'spreadsheet'],
    ['Field,kg\nC\uFFFDte,1', 'not UTF-8'],
    ['F\0i\0e\0l\0d\0', 'not UTF-8'],
    ['', 'no table of loads'],
    ['Field,Net kg\n', 'no loads under them'],
  ])('%j', (text, cause) => {
    expect(() => readSheet(text)).toThrow(cause);
  });

  test('too many lines, or too long a one', () => {
    expect(() => readSheet('a,1\n'.repeat(100_001))).toThrow(
      'over 100,000 lines',
    );
    expect(() => readSheet(`a,1\n${'"'.repeat(5001)}`)).toThrow(
      'Line 2 has over',
    );
  });

  test('a file over 10 MB', () => {
    expect(() => checkSize(10_000_001)).toThrow('over 10 MB');
  });
});
