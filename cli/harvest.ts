import {readFile, stat} from 'node:fs/promises';
import {basename} from 'node:path';
import {parseArgs} from 'node:util';
import {numberInput} from '../src/core/forms';
import {nameKey} from '../src/core/harvest/cells';
import {FILE_UNITS} from '../src/core/harvest/fileUnits';
import {totalsByName} from '../src/core/harvest/plan';
import {
  describeLeftOut,
  type Answers,
  type Question,
} from '../src/core/harvest/questions';
import {readHarvest} from '../src/core/harvest/readHarvest';
import {openSheet, type Sheet} from '../src/core/harvest/sheet';
import {TABLES} from '../src/core/records/tables';
import {KG} from '../src/core/units';

const CHOICES = {
  unit: FILE_UNITS,
  ton: ['t', 'short-ton'],
  'decimal-mark': ['point', 'comma'],
  'date-order': ['day-first', 'month-first'],
} as const;

/** The option that answers each question. */
const OPTION_FOR: Partial<Record<Question['kind'], string>> = {
  fieldColumn: '--field-column HEADING',
  weightColumn: '--weight-column HEADING',
  dateColumn: '--date-column HEADING|none',
  unit: `--unit ${CHOICES.unit.join('|')}`,
  ton: `--ton ${CHOICES.ton.join('|')}`,
  decimalMark: `--decimal-mark ${CHOICES['decimal-mark'].join('|')}`,
  dateOrder: `--date-order ${CHOICES['date-order'].join('|')}`,
  bushelWeightsKg: '--bushel-weight [CROP=]56lb',
  skipUnreadable: '--skip-unreadable',
};

const USAGE = `Usage: harvest FILE [OPTION]...\n  ${Object.values(OPTION_FOR).join('\n  ')}`;
const MAX_ROWS_LISTED = 20;

const parse = (args: string[]) =>
  parseArgs({
    args,
    allowPositionals: true,
    options: {
      'field-column': {type: 'string'},
      'weight-column': {type: 'string'},
      'date-column': {type: 'string'},
      unit: {type: 'string'},
      ton: {type: 'string'},
      'decimal-mark': {type: 'string'},
      'date-order': {type: 'string'},
      'bushel-weight': {type: 'string', multiple: true, default: []},
      'skip-unreadable': {type: 'boolean'},
    },
  });

type Options = ReturnType<typeof parse>['values'];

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

function answersFrom(options: Options, {headings}: Sheet): Answers {
  const column = (heading: string | undefined): number | undefined => {
    if (heading === undefined) {
      return undefined;
    }
    const index = headings.map(nameKey).indexOf(nameKey(heading));
    if (index < 0) {
      throw new Error(
        `There is no column "${heading}". The columns are: ${headings.join(', ')}.`,
      );
    }
    return index;
  };
  const choice = <Name extends keyof typeof CHOICES>(
    name: Name,
  ): (typeof CHOICES)[Name][number] | undefined => {
    const chosen = [...CHOICES[name]].find(each => each === options[name]);
    if (options[name] !== undefined && !chosen) {
      throw new Error(`--${name} must be one of: ${CHOICES[name].join(', ')}.`);
    }
    return chosen;
  };
  const date = options['date-column'];
  return {
    fieldColumn: column(options['field-column']),
    weightColumn: column(options['weight-column']),
    dateColumn: date === 'none' ? null : column(date),
    unit: choice('unit'),
    ton: choice('ton'),
    decimalMark: choice('decimal-mark'),
    dateOrder: choice('date-order'),
    bushelWeightsKg: new Map(options['bushel-weight'].map(bushelWeight)),
    skipUnreadable: options['skip-unreadable'],
  };
}

function describeQuestion(question: Question): string {
  const details =
    'rows' in question
      ? question.rows.slice(0, MAX_ROWS_LISTED).map(describeLeftOut)
      : 'choices' in question
        ? question.choices.map(({label, detail}) =>
            detail ? `${label} (${detail})` : label,
          )
        : [];
  return [
    question.text,
    ...details.map(line => `  ${line}`),
    `Answer with ${OPTION_FOR[question.kind]}`,
  ].join('\n');
}

/** Prints each field's total on stdout, and each row that was left out on stderr. */
export async function run(args: string[]): Promise<void> {
  const {values, positionals} = parse(args);
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const [path] = positionals;
  const sheet = await openSheet({
    name: basename(path),
    sizeBytes: (await stat(path)).size,
    readText: () => readFile(path, 'utf8'),
  });
  const harvest = readHarvest(sheet, answersFrom(values, sheet));
  if ('kind' in harvest) {
    throw new Error(describeQuestion(harvest));
  }
  for (const row of harvest.leftOut) {
    console.error(`Left out: ${describeLeftOut(row)}`);
  }
  const fields = totalsByName(harvest.loads).map(({name, weightKg}) => ({
    name,
    weightKg: Number(weightKg.toFixed(3)),
  }));
  console.log(JSON.stringify({fields}));
}
