import {readFile, stat} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {sumOf} from '../src/core/collections';
import {numberInput} from '../src/core/forms';
import {nameKey} from '../src/core/forms/search';
import type {Ask, Question} from '../src/core/harvest/questions';
import {readHarvest} from '../src/core/harvest/readHarvest';
import {checkSize, readSheet} from '../src/core/harvest/sheet';
import {TABLES} from '../src/core/records/tables';
import {KG} from '../src/core/units';

/** The option for each kind of question, and what it takes. */
const OPTIONS: Record<string, string> = {
  'field-column': 'HEADING',
  'weight-column': 'HEADING',
  'date-column': 'HEADING|none',
  unit: 'lb|kg|t|short-ton|bu',
  ton: 't|short-ton',
  'decimal-mark': 'point|comma',
  'date-order': 'day-first|month-first',
  'bushel-weight': '[CROP=]56lb',
  'skip-unreadable': '',
};
const MAX_ROWS_LISTED = 20;
/** The totals are the same whatever season the undated loads are from. */
const ANY_SEASON = 2000;

const usageOf = (kind: string): string => `--${kind} ${OPTIONS[kind]}`.trim();

function bushelWeight(option: string): [cropKey: string, kg: number] {
  const [weight, crop = ''] = option.split('=').reverse();
  const kg = numberInput(TABLES.products.bushelWeightKg, KG).read(weight);
  if (!/[a-z]/i.test(weight) || !kg.ok || kg.value === null) {
    throw new Error(
      `"${option}" is not a bushel weight. Write it as 56lb, 25.4kg or corn=56lb.`,
    );
  }
  return [nameKey(crop), kg.value];
}

function unanswered(
  {kind, text, options, rows = []}: Question,
  fault = text,
): never {
  const choices = options.map(({value, label}) =>
    typeof value === 'string' ? `${value}: ${label}` : label,
  );
  const details = rows
    .slice(0, MAX_ROWS_LISTED)
    .map(({row, reason}) => `Line ${row.line} ${reason}.`);
  const listed = /bushel|skip/.test(kind) ? details : choices;
  throw new Error(
    `${[fault, ...listed].join('\n  ')}\nAnswer with ${usageOf(kind)}`,
  );
}

function answering(given: Record<string, unknown[] | undefined>): Ask {
  const bushelsKg = new Map(
    given['bushel-weight']?.map(String).map(bushelWeight),
  );
  for (const kind of ['unit', 'ton', 'decimal-mark', 'date-order']) {
    if (
      given[kind] &&
      !OPTIONS[kind].split('|').includes(`${given[kind][0]}`)
    ) {
      throw new Error(`--${kind} must be one of ${OPTIONS[kind]}.`);
    }
  }
  const answerTo = (question: Question): unknown => {
    const {kind, options, crop} = question;
    const [value] = given[kind] ?? [];
    if (crop !== undefined) {
      return bushelsKg.get(nameKey(crop)) ?? bushelsKg.get('');
    }
    return value && kind.endsWith('column')
      ? (
          options.find(({label}) => nameKey(label) === nameKey(`${value}`)) ??
          unanswered(question, `There is no column "${value}".`)
        ).value
      : kind === 'season'
        ? ANY_SEASON
        : value;
  };
  return question =>
    (answerTo(question) ?? question.guess ?? unanswered(question)) as never;
}

/** Prints each field's total on stdout, and each row that was left out on stderr. */
export async function run(args: string[]): Promise<void> {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries(
      Object.entries(OPTIONS).map(([name, takes]) => [
        name,
        {type: takes ? 'string' : 'boolean', multiple: true} as const,
      ]),
    ),
  });
  if (positionals.length !== 1) {
    const options = Object.keys(OPTIONS).map(usageOf);
    throw new Error(
      ['Usage: harvest FILE [OPTION]...', ...options].join('\n  '),
    );
  }
  const [path] = positionals;
  checkSize((await stat(path)).size);
  const sheet = readSheet(await readFile(path, 'utf8'));
  const {names, leftOut} = readHarvest(sheet, ANY_SEASON, answering(values));
  for (const {row, reason} of leftOut) {
    console.error(`Left out: Line ${row.line} ${reason}.`);
  }
  const fields = names.map(({name, loads}) => ({
    name,
    weightKg: Number(sumOf(loads, load => load.weightKg).toFixed(3)),
  }));
  console.log(JSON.stringify({fields}));
}
