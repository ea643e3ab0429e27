import {groupBy, remembering, sumOf} from '../collections';
import {nameKey} from '../forms/search';
import {TABLES} from '../records/tables';
import type {EpochMs} from '../records/types';
import {provenWay, readNumber, tidyName, type DecimalMark} from './cells';
import {readDay, readMinute, type DateOrder} from './dates';
import {cellOf, readEntries, type Entry} from './entries';
import {
  bushelKgIn,
  FILE_UNITS,
  statedBushelKg,
  type FileUnit,
} from './fileUnits';
import {findColumns, namesTare, statedUnit, type Columns} from './headings';
import * as questions from './questions';
import type {Sheet} from './sheet';

export interface Load {
  line: number;
  crop: string;
  weightKg: number;
  harvestedAt: EpochMs;
  /** The net weight in the file's own unit. */
  amount: number;
  /** These are empty where the file does not give them. */
  minute: string;
  ticket: string;
}

export interface Harvest {
  /** The loads under each of the file's field names. */
  names: {name: string; loads: Load[]}[];
  leftOut: questions.LeftOutRow[];
  /** The days of the first and last loads. */
  from: EpochMs;
  to: EpochMs;
  /** The weight column's heading, and that of any weight taken from it. */
  weightsFrom: string;
}

const RULES = TABLES.harvestRecords;

/** On saving, a spreadsheet drops a ticket's leading zeros, and turns a long one into 1.23457E+11. */
const readTicket = (cell: string): string =>
  /E\+/.test(cell) ? '' : cell.replace(/^[\W0]+|[\W_]/g, '').slice(-20);

/** Where two farms each have a "North", the names become "North (Hill)" and "North (River)". */
function byName<Each extends {entry: Entry}>(
  loads: Each[],
  farmColumn: number,
): {name: string; loads: Each[]}[] {
  const keyOf = remembering(nameKey);
  const farmOf = ({entry}: Each): string => cellOf(entry.row, farmColumn);
  return [...groupBy(loads, ({entry}) => keyOf(entry.name)).values()].flatMap(
    named => {
      const {name} = named[0].entry;
      const farms = groupBy(named, load => keyOf(farmOf(load)));
      return farms.size - Number(farms.has('')) > 1
        ? [...farms.values()].map(each => ({
            name: `${name} (${farmOf(each[0]) || 'no farm'})`,
            loads: each,
          }))
        : {name, loads: named};
    },
  );
}

/**
 * For a weight such as 12,340 where no other weight settles the matter. The file's other numbers or its
 * separator suggest a mark, which is taken only if it also makes a believable load.
 */
function likelyMark(
  {rows, separator}: Sheet,
  written: string,
  unit: FileUnit,
): DecimalMark | undefined {
  const numbers = rows.slice(0, 200).flatMap(row => row.cells.map(readNumber));
  const byHabit = separator === ',' || (separator === '\t' && unit === 'lb');
  const mark =
    provenWay<DecimalMark>(numbers) ?? (byHabit ? 'point' : undefined);
  const hasDecimals = written.includes(mark === 'point' ? '.' : ',');
  const inTons = unit === 't' || unit === 'short-ton';
  return unit === 'bu' || hasDecimals === inTons ? mark : undefined;
}

/** Makes a function that gives an entry's signed net weight in its unit, and the size of that unit. */
function weigher(
  sheet: Sheet,
  columns: Columns,
  entries: Entry[],
  ask: questions.Ask,
): (entry: Entry) => [amount: number, unitKg: number] {
  const {headings, titles} = sheet;
  const heading = headings[columns.weight];
  const bushelKgOf = remembering((crop: string) =>
    remembering(cell =>
      ask(
        questions.whichBushel(
          tidyName(crop),
          cell
            ? bushelKgIn(cell, headings[columns.bushelWeight])
            : statedBushelKg(`${heading} | ${titles}`),
        ),
      ),
    ),
  );
  let usualUnit: FileUnit, ton: FileUnit, mark: DecimalMark;

  return ({row, weight, empty, unit: own}) => {
    const written =
      own ??
      (usualUnit ??= ask({
        ...questions.whichUnit(heading),
        guess: statedUnit(headings, titles, columns.weight),
      }));
    const unit =
      written === 'ton' ? (ton ??= ask(questions.WHICH_TON)) : written;
    const unsure = weight.point !== weight.comma;
    if (!mark && (unsure || empty?.point !== empty?.comma)) {
      const cell = cellOf(row, unsure ? columns.weight : columns.empty);
      const proven = provenWay<DecimalMark>(
        entries.flatMap(each => [each.weight, each.empty]),
      );
      mark = ask({
        ...questions.whichMark(row.line, cell),
        guess: proven ?? likelyMark(sheet, cell, unit),
      });
    }
    const net = weight[mark ?? 'point'] - (empty?.[mark ?? 'point'] ?? 0);
    return [
      Math.round(net * 1e6) / 1e6,
      FILE_UNITS[unit].kg ??
        bushelKgOf(cellOf(row, columns.crop))(
          cellOf(row, columns.bushelWeight),
        ),
    ];
  };
}

/** Makes a function that gives an entry's day. */
function dater(
  entries: Entry[],
  thisSeason: number,
  ask: questions.Ask,
): (entry: Entry) => EpochMs {
  let season: number, order: DateOrder;
  const dayOf = remembering(
    date =>
      readDay(date) ??
      readDay(date, (season ??= ask(questions.whichSeason(thisSeason)))) ??
      readDay(String(season))!,
  );
  const guess = provenWay(entries.map(({date}) => dayOf(date)));
  return ({row, date}) => {
    const day = dayOf(date);
    return day['day-first'] === day['month-first']
      ? day['day-first']
      : day[
          (order ??= ask({
            ...questions.whichOrder(row.line, date.trim(), day),
            guess,
          }))
        ];
  };
}

/** The file's loads. Everything that could be read another way goes through `ask`. */
export function readHarvest(
  sheet: Sheet,
  thisSeason: number,
  ask: questions.Ask,
): Harvest {
  const {headings} = sheet;
  const columns = findColumns(headings, (name, guess) =>
    ask({...questions.whichColumn(name, headings), guess}),
  );
  const {entries, others, unreadable} = readEntries(sheet, columns);
  const weights = entries.map(weigher(sheet, columns, entries, ask));
  const dayOf = dater(entries, thisSeason, ask);
  const minuteOf = remembering(readMinute);
  const cropOf = remembering(cell =>
    tidyName(cell).slice(0, RULES.crop.maxLength),
  );
  // Some carts write each unload as the fall in their own weight. A tare above its gross weight is a mistake.
  const falls = sumOf(weights, ([amount]) => Math.sign(amount)) < 0;
  const sign = falls && !namesTare(headings[columns.empty]) ? -1 : 1;

  const loads = entries.flatMap((entry, index) => {
    const {row} = entry;
    const amount = weights[index][0] * sign;
    const weightKg = amount * weights[index][1];
    if (weightKg < 0 || weightKg > RULES.weightKg.max) {
      const side = sign < 0 ? 'above zero, unlike the others' : 'below zero';
      const reason =
        weightKg < 0
          ? `has a net weight ${side} (${weights[index][0]})`
          : 'is too heavy to be a load';
      unreadable.push({row, reason});
      return [];
    }
    return {
      entry,
      line: row.line,
      crop: cropOf(cellOf(row, columns.crop)),
      weightKg,
      harvestedAt: dayOf(entry),
      amount,
      minute: minuteOf(entry.time || cellOf(row, columns.time)),
      ticket: readTicket(cellOf(row, columns.ticket)),
    };
  });

  const inOrder = (rows: questions.LeftOutRow[]): questions.LeftOutRow[] =>
    rows.sort((a, b) => a.row.line - b.row.line);
  const leftOut = inOrder([...others, ...unreadable]);
  if (loads.length === 0) {
    const [{row, reason}] = inOrder(unreadable.length ? unreadable : others);
    throw new Error(
      `No row can be read as a load. Line ${row.line} ${reason}.`,
    );
  }
  if (unreadable.length > 0) {
    ask(questions.whetherToSkip(inOrder(unreadable)));
  }
  const days = [...new Set(loads.map(load => load.harvestedAt))];
  return {
    from: Math.min(...days),
    to: Math.max(...days),
    names: byName(loads, columns.farm),
    leftOut,
    weightsFrom: [columns.weight, columns.empty]
      .flatMap(column => (headings[column] ? `"${headings[column]}"` : []))
      .join(' less '),
  };
}
