import {remembering} from '../collections';
import {formatNumber, LB_PER_KG} from '../units';
import {MARKS, provenWay, readNumber, wordsOf, type DecimalMark} from './cells';
import {cellOf, emptyOf, type Columns} from './columns';
import type {Entry} from './entries';
import * as units from './fileUnits';
import type {Ask, Question} from './questions';
import type {Sheet} from './sheet';

const UNIT_OPTIONS = units.UNIT_KEYS.map(value => ({
  value,
  label: units.FILE_UNITS[value].name,
}));

const WHICH_TON: Question<units.FileUnit> = {
  kind: 'ton',
  label: 'Tons',
  text: 'Which tons are these weights in?',
  options: UNIT_OPTIONS.filter(
    ({value}) => value === 't' || value === 'short-ton',
  ),
};

/** The unit is in the weights' heading, else in the titles, else that of the gross weight. */
const whichUnit = (
  {headings, titles}: Sheet,
  column: number,
): Question<units.FileUnit> => ({
  kind: 'unit',
  label: 'Unit',
  text: `What unit is "${headings[column]}" in?`,
  options: UNIT_OPTIONS,
  guess:
    units.unitIn(wordsOf(headings[column])) ??
    units.unitOfWeights(titles) ??
    units.unitIn(headings.map(wordsOf).find(emptyOf) ?? ''),
});

/** The answer is in kg. Every trade bushel is a whole number of pounds, from grass seed's 14 up. */
function whichBushel(crop: string, guess?: number): Question<number> {
  const trade = Array.from({length: 57}, (_, step) => (14 + step) / LB_PER_KG);
  return {
    kind: 'bushel-weight',
    label: `Bushel of ${crop || 'this crop'}`,
    text: `What does a bushel of ${crop || 'this crop'} weigh?`,
    options: [...new Set([guess ?? trade[0], ...trade])].map(value => ({
      value,
      label: `${formatNumber(value * LB_PER_KG, 1)} lb (${formatNumber(value, 1)} kg)`,
    })),
    crop,
    guess,
  };
}

/**
 * For a weight such as 12,340, unless another weight proves the matter. The file's other numbers or its
 * separator suggest a mark, which is taken only if it also makes a believable load.
 */
function whichMark(
  {rows, separator}: Sheet,
  entries: Entry[],
  {line, written, unit}: {line: number; written: string; unit: units.FileUnit},
): Question<DecimalMark> {
  const weights = entries.map(each => each.weight);
  const empties = entries.map(each => each.empty);
  const numbers = rows
    .slice(0, 200)
    .flatMap(({cells}) => cells.map(readNumber));
  const byHabit = separator === ',' || (separator === '\t' && unit === 'lb');
  const likely =
    provenWay<DecimalMark>(numbers) ?? (byHabit ? 'point' : undefined);
  const own = written.includes('.') ? 'point' : 'comma';
  const inTons = unit === 't' || unit === 'short-ton';
  const believable = unit === 'bu' || (likely === own) === inTons;
  return {
    kind: 'decimal-mark',
    label: 'Numbers',
    text: `Line ${line} has "${written}". Which number is that?`,
    options: MARKS.map(value => ({
      value,
      label: written.replace(
        /[.,](\d+)/,
        value === own ? ' and $1/1000' : '$1',
      ),
    })),
    guess:
      provenWay<DecimalMark>(empties.concat(weights)) ??
      (believable ? likely : undefined),
  };
}

/** Makes a function that gives an entry's signed net weight in its own unit, and the size of that unit. */
export function weigher(
  sheet: Sheet,
  columns: Columns,
  entries: Entry[],
  ask: Ask,
): (entry: Entry, crop: string) => {amount: number; unitKg: number} {
  const {headings, titles} = sheet;
  const stated = units.statedBushelKg(
    `${headings[columns.weight]} | ${titles}`,
  );
  const bushelKgOf = remembering(crop =>
    remembering(cell => {
      const own = units.bushelKgIn(cell, headings[columns.bushelWeight]);
      return ask(whichBushel(crop, cell ? own : stated));
    }),
  );
  let usualUnit: units.FileUnit, ton: units.FileUnit, mark: DecimalMark;

  return ({row, weight, empty, unit: own}, crop) => {
    const named = own ?? (usualUnit ??= ask(whichUnit(sheet, columns.weight)));
    const unit = named === 'ton' ? (ton ??= ask(WHICH_TON)) : named;
    const unsure = weight.point !== weight.comma;
    if (!mark && (unsure || empty?.point !== empty?.comma)) {
      const written = cellOf(row, unsure ? columns.weight : columns.empty);
      mark = ask(whichMark(sheet, entries, {line: row.line, written, unit}));
    }
    const net = weight[mark ?? 'point'] - (empty?.[mark ?? 'point'] ?? 0);
    return {
      amount: Math.round(net * 1e6) / 1e6,
      unitKg:
        units.FILE_UNITS[unit].kg ??
        bushelKgOf(crop)(cellOf(row, columns.bushelWeight)),
    };
  };
}
