import {TABLES} from '../records/tables';
import type {EpochMs} from '../records/types';
import {
  nameKey,
  provenWay,
  readNumber,
  remembering,
  tidyName,
  type DecimalMark,
} from './cells';
import {readMinute, undatedIn} from './dates';
import {cellOf, readEntries, type Entry, type LeftOutRow} from './entries';
import {
  bushelKgIn,
  FILE_UNITS,
  statedBushelKg,
  type FileUnit,
} from './fileUnits';
import {allColumns, statedUnit, type Columns} from './headings';
import {
  ASK_TON,
  askBushelWeight,
  askDateOrder,
  askDecimalMark,
  askSeason,
  askSkipUnreadable,
  askUnit,
  type Answers,
  type Question,
} from './questions';
import type {Sheet} from './sheet';

export interface Load {
  field: Entry['field'];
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
  loads: Load[];
  leftOut: LeftOutRow[];
  /** The weight column's heading, and the tare's if that is taken off. */
  weightsFrom: string;
}

const RULES = TABLES.harvestRecords;

/** On saving, a spreadsheet drops a ticket's leading zeros, and turns a long one into 1.23457E+11. */
const readTicket = (cell: string): string =>
  /E\+/.test(cell) ? '' : cell.replace(/^[\W0]+|[\W_]/g, '').slice(-20);

/** Where two farms each have a "North", the names become "North (Hill)" and "North (River)". */
function tellFarmsApart(entries: Entry[], column: number): void {
  const keyOf = remembering(nameKey);
  const farmsOf = remembering(() => new Set<string>());
  for (const {field, row} of entries) {
    const farm = keyOf(cellOf(row, column));
    if (farm) {
      farmsOf(field.key).add(farm);
    }
  }
  for (const entry of entries.filter(
    ({field}) => farmsOf(field.key).size > 1,
  )) {
    const name = `${entry.field.name} (${cellOf(entry.row, column).trim() || 'no farm'})`;
    entry.field = {name, key: keyOf(name)};
  }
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

/** The file's loads, or the next question that has to be answered to read them. */
export function readHarvest(
  sheet: Sheet,
  chosen: Columns,
  answers: Answers,
  thisSeason: number,
): Harvest | Question {
  const {headings} = sheet;
  const columns = allColumns(headings, chosen);
  const {entries, leftOut} = readEntries(sheet, columns);
  tellFarmsApart(entries, columns.farm);

  const usualUnit = answers.unit ?? statedUnit(sheet, columns.weight);
  const order = answers.dateOrder ?? provenWay(entries.map(({day}) => day));
  let mark =
    answers.decimalMark ??
    provenWay<DecimalMark>(entries.map(({weight}) => weight));
  const minuteOf = remembering(readMinute);
  const cropOf = remembering(cell => ({
    name: tidyName(cell).slice(0, RULES.crop.maxLength),
    key: nameKey(cell),
  }));
  const bushelKgOf = remembering(cell =>
    cell
      ? bushelKgIn(cell, headings[columns.bushelWeight])
      : statedBushelKg(`${headings[columns.weight]} | ${sheet.titles}`),
  );
  const undated = answers.season && undatedIn(answers.season);

  const loads: Load[] = [];
  for (const {row, field, weight, tare, day, time, unit: own} of entries) {
    const written = own ?? usualUnit;
    const unit = written === 'ton' ? answers.ton : written;
    if (!unit) {
      return written ? ASK_TON : askUnit(headings[columns.weight]);
    }
    const unsure = weight.point !== weight.comma;
    if (!mark && (unsure || tare?.point !== tare?.comma)) {
      const cell = cellOf(row, unsure ? columns.weight : columns.tare).trim();
      mark = likelyMark(sheet, cell, unit);
      if (!mark) {
        return askDecimalMark(row.line, cell);
      }
    }
    const crop = cropOf(cellOf(row, columns.crop));
    const kgPerUnit =
      FILE_UNITS[unit].kg ??
      answers.bushelWeightsKg?.get(crop.key) ??
      answers.bushelWeightsKg?.get('') ??
      bushelKgOf(cellOf(row, columns.bushelWeight));
    if (!kgPerUnit) {
      return askBushelWeight(crop.name, crop.key);
    }
    if (!order && day && day['day-first'] !== day['month-first']) {
      return askDateOrder(row.line, cellOf(row, columns.date).trim(), day);
    }
    const harvestedAt = day?.[order ?? 'day-first'] ?? undated;
    if (!harvestedAt) {
      return askSeason(thisSeason);
    }

    const net = weight[mark ?? 'point'] - (tare?.[mark ?? 'point'] ?? 0);
    const amount = Math.round(net * 1e6) / 1e6;
    const weightKg = amount * kgPerUnit;
    if (weightKg >= 0 && weightKg <= RULES.weightKg.max) {
      const minute = minuteOf(time || cellOf(row, columns.time));
      const ticket = readTicket(cellOf(row, columns.ticket));
      loads.push({
        field,
        crop: crop.name,
        weightKg,
        harvestedAt,
        amount,
        minute,
        ticket,
      });
    } else {
      const reason =
        net < 0
          ? 'has a tare above its gross weight'
          : 'is too heavy to be a load';
      leftOut.push({row, reason, unreadable: true});
    }
  }

  leftOut.sort((a, b) => a.row.line - b.row.line);
  const unreadable = leftOut.filter(each => each.unreadable);
  if (unreadable.length > 0 && !answers.skipUnreadable) {
    return askSkipUnreadable(unreadable);
  }
  const tare = headings[columns.tare];
  const weightsFrom = `"${headings[columns.weight]}"${tare ? ` less "${tare}"` : ''}`;
  return {loads, leftOut, weightsFrom};
}
