import {groupBy, remembering, sumOf} from '../collections';
import type {CsvRow} from '../csv/readCsv';
import {nameKey} from '../forms/search';
import {TABLES} from '../records/tables';
import type {EpochMs} from '../records/types';
import {tidyName, wordsOf} from './cells';
import {cellOf, findColumns, TARE} from './columns';
import {dater, readMinute} from './dates';
import {isUnreadable, readEntries} from './entries';
import type {Ask, LeftOutRow} from './questions';
import type {Sheet} from './sheet';
import {weigher} from './weights';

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
  leftOut: LeftOutRow[];
  /** The days of the first and last loads. */
  from: EpochMs;
  to: EpochMs;
  /** The weight column's heading, and that of any weight taken from it. */
  weightsFrom: string;
}

const RULES = TABLES.harvestRecords;

type RowLoad = Load & {name: string; row: CsvRow};

/** On saving, a spreadsheet drops a ticket's leading zeros, and turns a long one into 1.23457E+11. */
const readTicket = (cell: string): string =>
  cell.includes('E+') ? '' : cell.replace(/^[\W0]+|[\W_]/g, '').slice(-20);

/** Where two farms each have a "North", the names become "North (Hill)" and "North (River)". */
function byName(all: RowLoad[], farmColumn: number): Harvest['names'] {
  const keyOf = remembering(nameKey);
  const farmOf = ({row}: RowLoad): string => cellOf(row, farmColumn);
  return [...groupBy(all, load => keyOf(load.name)).values()].flatMap(named => {
    const [{name}] = named;
    const farms = groupBy(named, load => keyOf(farmOf(load)));
    return farms.size - Number(farms.has('')) > 1
      ? [...farms.values()].map(loads => ({
          name: `${name} (${farmOf(loads[0]) || 'no farm'})`,
          loads,
        }))
      : {name, loads: named};
  });
}

/** The file's loads. Everything that could be read another way goes through `ask`. */
export function readHarvest(
  sheet: Sheet,
  thisSeason: number,
  ask: Ask,
): Harvest {
  const columns = findColumns(sheet.headings, ask);
  const [heading, less] = [columns.weight, columns.empty].map(
    column => sheet.headings[column],
  );
  const {entries, leftOut} = readEntries(sheet, columns);
  const weigh = weigher(sheet, columns, entries, ask);
  const dates = entries.map(entry => entry.date);
  const dayOf = dater(dates, thisSeason, ask);
  const minuteOf = remembering(readMinute);
  const cropOf = remembering(cell =>
    tidyName(cell).slice(0, RULES.crop.maxLength),
  );

  const signed = entries.map(entry => {
    const {row, name, date, time} = entry;
    const crop = cropOf(cellOf(row, columns.crop));
    const {amount, unitKg} = weigh(entry, crop);
    return {
      row,
      line: row.line,
      name,
      crop,
      amount,
      weightKg: Math.abs(amount) * unitKg,
      harvestedAt: dayOf(date, row.line),
      minute: minuteOf(time || cellOf(row, columns.time)),
      ticket: readTicket(cellOf(row, columns.ticket)),
    };
  });

  // Some carts write each unload as the fall in their own weight. A tare above its gross weight is a mistake.
  const falls =
    sumOf(signed, load => Math.sign(load.amount)) < 0 &&
    !TARE.test(wordsOf(less ?? ''));
  const loads = signed.filter(load => {
    const {row, amount, weightKg} = load;
    load.amount = Math.abs(amount);
    if (falls ? amount > 0 : amount < 0) {
      const side = falls ? 'above zero, unlike the others' : 'below zero';
      leftOut.push({row, reason: `has a net weight ${side} (${amount})`});
    } else if (weightKg > RULES.weightKg.max) {
      leftOut.push({row, reason: 'is too heavy to be a load'});
    } else {
      return true;
    }
  });

  leftOut.sort((a, b) => a.row.line - b.row.line);
  const rows = leftOut.filter(isUnreadable);
  if (loads.length === 0) {
    const {row, reason} = rows[0] ?? leftOut[0];
    throw new Error(
      `No row can be read as a load. Line ${row.line} ${reason}.`,
    );
  }
  if (rows.length > 0) {
    ask({
      kind: 'skip-unreadable',
      label: 'Unreadable rows',
      text:
        rows.length === 1
          ? 'One row cannot be read. Import without it?'
          : `${rows.length} rows cannot be read. Import without them?`,
      options: [{value: true, label: 'Leave out'}],
      rows,
    });
  }
  const days = [...new Set(loads.map(load => load.harvestedAt))];
  return {
    names: byName(loads, columns.farm),
    leftOut,
    from: Math.min(...days),
    to: Math.max(...days),
    weightsFrom: less ? `"${heading}" less "${less}"` : `"${heading}"`,
  };
}
