import {readFile, stat} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {numberInput} from '../src/core/forms';
import {nameKey} from '../src/core/harvest/cells';
import type {LeftOutRow} from '../src/core/harvest/entries';
import {FILE_UNITS} from '../src/core/harvest/fileUnits';
import {
  guessColumns,
  NO_COLUMN,
  type Columns,
} from '../src/core/harvest/headings';
import {totalsByName} from '../src/core/harvest/plan';
import type {Answers, Question} from '../src/core/harvest/questions';
import {readHarvest} from '../src/core/harvest/readHarvest';
import {openSheet} from '../src/core/harvest/sheet';
import {TABLES} from '../src/core/records/tables';
import {KG} from '../src/core/units';

/** The option that answers each question, and what it takes. */
const OPTIONS = {
  field: ['field-column', 'HEADING'],
  weight: ['weight-column', 'HEADING'],
  date: ['date-column', 'HEADING|none'],
  unit: ['unit', Object.keys(FILE_UNITS).join('|')],
  ton: ['ton', 't|short-ton'],
  decimalMark: ['decimal-mark', 'point|comma'],
  dateOrder: ['date-order', 'day-first|month-first'],
  bushelWeightsKg: ['bushel-weight', '[CROP=]56lb'],
  skipUnreadable: ['skip-unreadable'],
};
type Kind = keyof typeof OPTIONS;
type Given = (kind: Kind) => string[];

const MAX_ROWS_LISTED = 20;
/** The totals are the same whatever season the undated loads are from. */
const ANY_SEASON = 2000;

const usageOf = (kind: string): string =>
  `--${OPTIONS[kind as Kind].join(' ')}`;

const describeRow = ({row, reason}: LeftOutRow): string =>
  `Line ${row.line} ${reason}.`;

function columnsFrom(given: Given, headings: string[]): Columns {
  const columns = guessColumns(headings);
  for (const kind of ['field', 'weight', 'date'] as const) {
    const [heading] = given(kind);
    if (heading) {
      columns[kind] = headings.map(nameKey).indexOf(nameKey(heading));
    }
    const mayLack = kind === 'date' && (heading ?? 'none') === 'none';
    if (columns[kind] === NO_COLUMN && !mayLack) {
      const fault = heading
        ? `There is no column "${heading}".`
        : `Which column has the ${kind}s?`;
      throw new Error(
        `${fault} The columns are: ${headings.join(', ')}.\nAnswer with ${usageOf(kind)}`,
      );
    }
  }
  return columns;
}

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

function answersFrom(given: Given): Answers {
  const chosen = (['unit', 'ton', 'decimalMark', 'dateOrder'] as const).map(
    kind => {
      const [name, choices] = OPTIONS[kind];
      const [value] = given(kind);
      if (value !== undefined && !choices.split('|').includes(value)) {
        throw new Error(`--${name} must be one of ${choices}.`);
      }
      return [kind, value];
    },
  );
  return {
    ...Object.fromEntries(chosen),
    bushelWeightsKg: new Map(given('bushelWeightsKg').map(bushelWeight)),
    skipUnreadable: given('skipUnreadable').length > 0,
    season: ANY_SEASON,
  };
}

function describeQuestion(question: Question): string {
  const rows =
    'rows' in question ? question.rows.slice(0, MAX_ROWS_LISTED) : [];
  const choices = 'choices' in question ? question.choices : [];
  return [
    question.text,
    ...rows.map(row => `  ${describeRow(row)}`),
    ...choices.map(({value, label}) => `  ${value}: ${label}`),
    `Answer with ${usageOf(question.kind)}`,
  ].join('\n');
}

/** Prints each field's total on stdout, and each row that was left out on stderr. */
export async function run(args: string[]): Promise<void> {
  const {values, positionals} = parseArgs({
    args,
    allowPositionals: true,
    options: Object.fromEntries(
      Object.values(OPTIONS).map(([name, takes]) => [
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
  const given: Given = kind => values[OPTIONS[kind][0]]?.map(String) ?? [];
  const [path] = positionals;
  const sheet = await openSheet({
    name: path,
    sizeBytes: (await stat(path)).size,
    readText: () => readFile(path, 'utf8'),
  });
  const columns = columnsFrom(given, sheet.headings);
  const harvest = readHarvest(sheet, columns, answersFrom(given), ANY_SEASON);
  if ('kind' in harvest) {
    throw new Error(describeQuestion(harvest));
  }
  for (const row of harvest.leftOut) {
    console.error(`Left out: ${describeRow(row)}`);
  }
  const fields = totalsByName(harvest.loads).map(({name, weightKg}) => ({
    name,
    weightKg: Number(weightKg.toFixed(3)),
  }));
  console.log(JSON.stringify({fields}));
}
