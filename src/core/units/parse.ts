import {AC, FT, HA, KG, LB, M, perArea, type Unit} from './convert';

const MAX_TYPED_LENGTH = 40;

const SPELLINGS: [RegExp, Unit][] = [
  [/^(kgs?|kilos?|kilograms?)$/, KG],
  [/^(lbs?|pounds?|#)$/, LB],
  [/^(tonnes?)$/, {measures: 'weight', symbol: 't', perBase: 0.001}],
  [/^(ha|hectares?)$/, HA],
  [/^(a|ac|acres?)$/, AC],
  [/^(m|meters?|metres?)$/, M],
  [/^(ft|foot|feet|['’′])$/, FT],
];

/** The value of digits whose whole part may be grouped in threes, or null if they are not so. */
function readWith(digits: string, decimalMark: '.' | ','): number | null {
  const [whole, fraction = '', extra] = digits.split(decimalMark);
  const wellFormed =
    extra === undefined &&
    /^\d*$/.test(fraction) &&
    /^(\d*|[1-9]\d{0,2}([.,\s'’])\d{3}(\2\d{3})*)$/.test(whole) &&
    whole + fraction !== '';
  return wellFormed ? Number(`0${whole.replace(/\D/g, '')}.${fraction}`) : null;
}

/**
 * Every value that the text can mean, largest first: none if it is no number, and two for the likes of "1,250",
 * which is a thousand times more in Iowa than in Quebec.
 */
export function numberReadings(text: string): number[] {
  const match = /^([-−+]?)\s*([\d.,][\d.,\s'’]*)$/.exec(text.trim());
  if (!match) {
    return [];
  }
  const sign = match[1] === '' || match[1] === '+' ? 1 : -1;
  const values = [readWith(match[2], '.'), readWith(match[2], ',')];
  return [...new Set(values)]
    .filter(value => value !== null)
    .sort((a, b) => b - a)
    .map(value => sign * value || 0);
}

/** Splits "22,5 lb/ac" into its number and whatever follows. */
export function splitAmount(text: string): {digits: string; suffix: string} {
  const trimmed = text.trim();
  const match =
    trimmed.length <= MAX_TYPED_LENGTH && /^(.*\d[.,]?)(\D*)$/.exec(trimmed);
  return match
    ? {digits: match[1], suffix: match[2].trim()}
    : {digits: '', suffix: ''};
}

function named(word: string): Unit | undefined {
  return SPELLINGS.find(([spelling]) => spelling.test(word))?.[1];
}

/** The unit that a typed suffix names, or null if it cannot stand in for the expected one. */
export function typedUnit(suffix: string, expected: Unit): Unit | null {
  const words = suffix
    .toLowerCase()
    .replace(/\./g, '')
    .replace(/bushels?/, 'bu')
    .split(/\s*\/\s*|\s+per\s+/);
  const symbols = words.map(word => named(word)?.symbol ?? word);
  if (suffix === '' || symbols.join('/') === expected.symbol) {
    return expected;
  }
  const [first, second] = words.map(named);
  const isRate =
    words.length === 2 &&
    first?.measures === 'weight' &&
    second?.measures === 'area';
  const unit = isRate ? perArea(first, second) : words.length === 1 && first;
  return unit && unit.measures === expected.measures ? unit : null;
}
