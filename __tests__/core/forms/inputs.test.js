import fc from 'fast-check';
import {
  dateInput,
  entryOf,
  numberInput,
  serverUrlInput,
  textInput,
} from '../../../src/core/forms';
import {TABLES} from '../../../src/core/records/tables';
import {
  AC,
  formatDate,
  formatNumber,
  FT,
  HA,
  KG,
  LB,
  M,
  perArea,
  rateUnitOf,
} from '../../../src/core/units';

const SEEDED = {seed: 20260420, numRuns: 500};
const ANY_AMOUNT = {min: 0, max: 1e12};
const weight = numberInput(TABLES.lots.purchasedKg, KG);
const bushelRate = rateUnitOf(
  {weightUnit: 'bu', areaUnit: 'ac'},
  {bushelWeightKg: 22.68},
);

describe('numbers', () => {
  test.each([
    ['1250', 1250],
    ['  1250 ', 1250],
    ['12,5', 12.5],
    ['.5', 0.5],
    [',5', 0.5],
    ['12.', 12],
    ['0,125', 0.125],
    ['1250,125', 1250.125],
    ['1 250', 1250],
    ['1\u202f250,5', 1250.5],
    ["1'250.5", 1250.5],
    ['1,250.5', 1250.5],
    ['1.250,5', 1250.5],
    ['1,250,000', 1250000],
    ['1.250.000', 1250000],
    ['+40', 40],
    ['1250kg', 1250],
    ['1250 KGS.', 1250],
    ['2,204.62 lbs', 1000],
    ['2.5 tonnes', 2500],
  ])('%p is %p kg', (text, kg) => {
    expect(weight.read(text).value).toBeCloseTo(kg, 9);
  });

  test.each([
    '',
    'abc',
    '.',
    '1,25,0',
    '12 50',
    '1.2.3',
    '1e5',
    '0x10',
    '5-7',
    '1/2',
    'Infinity',
    '3 bags',
    '5 ac',
    '2 tons',
    '9'.repeat(5000),
  ])('case %# is refused', text => {
    expect(weight.read(text)).toEqual({
      ok: false,
      message: expect.stringMatching(/^Enter /),
    });
  });

  test.each(['1,250', '1.250'])(
    '%p is asked about, and each answer reads one way',
    text => {
      const {ok, meanings} = weight.read(text);
      expect(ok).toBe(false);
      expect(meanings.map(meaning => meaning.label)).toEqual([
        '1250 kg',
        '1.25 kg',
      ]);
      expect(meanings.map(meaning => weight.read(meaning.text).value)).toEqual([
        1250, 1.25,
      ]);
    },
  );

  test('an answer keeps its three decimals and its typed unit', () => {
    const [, small] = weight.read('1,125 lb').meanings;
    expect(weight.read(small.text).value).toBeCloseTo(1.125 / 2.20462, 12);
  });

  test('no way of writing a number is read as another number', () => {
    const styles = [
      [',', '.'],
      ['.', ','],
      [' ', ','],
      ['', '.'],
      ['', ','],
    ];
    fc.assert(
      fc.property(
        fc.nat(99_999_999),
        fc.nat(4),
        fc.constantFrom(...styles),
        (digits, places, [group, mark]) => {
          const value = digits / 10 ** places;
          const text = formatNumber(value, places).replace(/[,.]/g, sign =>
            sign === ',' ? group : mark,
          );
          const checked = weight.read(text);
          const offered = checked.ok
            ? [checked]
            : checked.meanings.map(meaning => weight.read(meaning.text));
          expect(offered.map(each => each.value)).toContain(value);
        },
      ),
      SEEDED,
    );
  });

  test('a number reads back as typed, in every unit', () => {
    const units = [
      KG,
      LB,
      HA,
      AC,
      M,
      FT,
      perArea(LB, AC),
      perArea(KG, AC),
      bushelRate,
    ];
    fc.assert(
      fc.property(
        fc.integer({min: 1, max: 999_999}),
        fc.constantFrom(0, 1, 2, 4),
        fc.constantFrom(...units),
        (digits, places, unit) => {
          const text = String(digits / 10 ** places);
          const input = numberInput(ANY_AMOUNT, unit);
          const checked = input.read(text);
          fc.pre(!checked.meanings);
          expect(input.show(checked.value)).toBe(text);
        },
      ),
      SEEDED,
    );
  });

  test('a typed unit of the same kind is converted', () => {
    expect(numberInput(ANY_AMOUNT, M).read("60'").value).toBeCloseTo(18.288, 9);
    expect(numberInput(ANY_AMOUNT, AC).read('10 hectares').value).toBe(10);
    expect(numberInput(ANY_AMOUNT, bushelRate).read('24 kg per ha').value).toBe(
      24,
    );
    expect(numberInput(ANY_AMOUNT, bushelRate).read('2 bushels/acre')).toEqual(
      numberInput(ANY_AMOUNT, bushelRate).read('2'),
    );
    expect(numberInput(ANY_AMOUNT, bushelRate).read('24 kg').message).toBe(
      'Enter this in bu/ac, not "kg".',
    );
  });

  test("a column's limits are given in the user's unit", () => {
    const width = numberInput(TABLES.equipment.widthM, FT);
    expect(width.read('400').message).toBe('Enter at most 328.1 ft.');
    expect(width.read('0.1').message).toBe('Enter at least 0.3281 ft.');
    expect(width.read('-5').message).toBe('Enter more than 0.');
    expect(width.read(' ')).toEqual({ok: true, value: null});
  });
});

describe('entries', () => {
  const area = numberInput(TABLES.fields.areaHa, AC, 64);

  test('a field left alone keeps its stored value, not the rounded one on show', () => {
    const kept = {
      text: '158.1',
      checked: {ok: true, value: 64},
      changed: false,
    };
    expect(entryOf(area, undefined)).toEqual(kept);
    expect(entryOf(area, {text: '158.1', input: area})).toEqual(kept);
  });

  test('a typed amount stays the same amount when its unit changes', () => {
    const inHectares = numberInput(TABLES.fields.areaHa, HA);
    expect(entryOf(area, {text: '10', input: inHectares})).toEqual({
      text: '24.71',
      checked: {ok: true, value: 10},
      changed: true,
    });
  });
});

test('text is trimmed and held to its column', () => {
  const name = textInput(TABLES.fields.name);
  expect(name.read(' North\0 160\n').value).toBe('North 160');
  expect(name.read('   ').message).toBe('Fill this in.');
  expect(name.read('x'.repeat(81)).message).toBe('Use at most 80 characters.');
});

describe('dates', () => {
  const date = dateInput(new Date(2026, 3, 20).getTime());

  test.each([
    '2026-03-25',
    '25 Mar 2026',
    'March 25th, 2026',
    '3/25/26',
    '25.03.2026',
    '25 march',
    '3/25',
  ])('%p is 25 March', text => {
    expect(formatDate(date.read(text).value)).toBe('25 Mar 2026');
  });

  test.each([
    '',
    'soon',
    '31 Feb 2026',
    '13/13/2026',
    '25 Mar 202',
    '2026',
    '2026-03',
    '25 ma 2026',
  ])('%p is refused', text => {
    expect(date.read(text).message).toBe('Enter a date, such as 20 Apr 2026.');
  });

  test('the order of day and month is asked about only when it matters', () => {
    expect(date.read('3/4/2026').meanings.map(meaning => meaning.text)).toEqual(
      ['4 Mar 2026', '3 Apr 2026'],
    );
    expect(date.read('4/4/2026').ok).toBe(true);
  });

  test('a date on show reads back as the same day', () => {
    fc.assert(
      fc.property(fc.integer({min: 1, max: 40_000}), day => {
        const text = date.show(day * 86_400_000);
        expect(date.show(date.read(text).value)).toBe(text);
      }),
      SEEDED,
    );
  });
});

describe('server addresses', () => {
  test.each([
    [' Farm.Example.com/ ', 'https://farm.example.com'],
    ['HTTPS://farm.example.com/api/?from=mail', 'https://farm.example.com/api'],
    ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
    ['localhost:3000/', 'http://localhost:3000'],
    ['10.example.com', 'https://10.example.com'],
    ['http://farm.example.com', 'http://farm.example.com'],
  ])('%p is %p', (text, url) => {
    expect(serverUrlInput('').read(text).value).toBe(url);
  });

  test.each([
    '',
    'my farm',
    'ftp://farm.example.com',
    'name@example.com',
    'https://',
    'example.com:99999',
  ])('%p is refused', text => {
    expect(serverUrlInput('').read(text).ok).toBe(false);
  });
});
