import {TABLES} from '../records/tables';
import {nameKey, remembering, tidyName, type DecimalMark} from './cells';
import {likelyMark, pickReading, provenWay} from './conventions';
import type {Day} from './dates';
import {
  readEntries,
  tellFarmsApart,
  type ChosenColumns,
  type Entry,
  type LeftOutRow,
} from './entries';
import {KG_PER_UNIT, type FileUnit} from './fileUnits';
import {guessColumns, sideColumns} from './headings';
import {
  askBushelWeight,
  askColumn,
  askDateOrder,
  askDecimalMark,
  askSkipUnreadable,
  askTon,
  askUnit,
  type Answers,
  type Question,
} from './questions';
import {exampleCells, type Sheet} from './sheet';
import {
  bushelWeightKgIn,
  statedBushelWeightKg,
  statedUnit,
} from './statedUnits';
import {withoutTotals} from './totalsRows';

export interface Load {
  field: {name: string; key: string};
  crop: string;
  weightKg: number;
  day: Day | null;
  /** The weight as the file has it, with the load's time or ticket: what tells it from the day's others. */
  mark: string;
}

export interface Harvest {
  loads: Load[];
  leftOut: LeftOutRow[];
  /** The weight column's heading, and the tare's if that is taken off. */
  weightsFrom: string;
}

const {crop: CROP, weightKg: WEIGHT} = TABLES.harvestRecords;

/** A spreadsheet drops a ticket's leading zeros on saving. */
const ticketMark = (cell: string): string =>
  cell
    .replace(/[^a-z\d]/gi, '')
    .replace(/^0+/, '')
    .slice(-20);

/** The same for 12.34 and 12,340, so that a file read with the other decimal mark is still the same file. */
const weightMark = (amount: number): number =>
  Math.round(amount < 1000 ? amount * 1e6 : amount * 1e3) / 1e3;

function toLoads(
  sheet: Sheet,
  columns: ChosenColumns,
  answers: Answers,
): Harvest | Question {
  const {entries: all, leftOut} = readEntries(sheet, columns);
  const entries = withoutTotals(all, leftOut);
  tellFarmsApart(entries, columns.farm);
  const usualUnit = answers.unit ?? statedUnit(sheet, columns.weight);
  const cropOf = remembering(cell => ({
    name: tidyName(cell).slice(0, CROP.maxLength),
    key: nameKey(cell),
  }));
  const usualBushelKg = statedBushelWeightKg(sheet, columns.weight);
  const bushelKgOf = remembering(cell =>
    cell
      ? bushelWeightKgIn(cell, sheet.headings[columns.bushelWeight!])
      : usualBushelKg,
  );
  const weights = entries.map(entry => entry.weight);
  const days = entries.map(entry => entry.day);
  const order =
    answers.dateOrder ?? provenWay(days, 'day-first', 'month-first');
  let decimalMark = answers.decimalMark ?? provenWay(weights, 'point', 'comma');

  const cellOf = ({row}: Entry, column: number | null): string =>
    column === null ? '' : (row.cells[column] ?? '');

  const amountOf = (
    entry: Entry,
    part: 'weight' | 'tare',
    unit: FileUnit,
  ): number | Question => {
    const number = entry[part];
    const pick = (mark: DecimalMark | undefined): number | undefined =>
      number ? pickReading(number, 'point', 'comma', mark) : 0;
    const amount = pick(decimalMark);
    if (amount !== undefined) {
      return amount;
    }
    const written = cellOf(entry, columns[part]).trim();
    decimalMark = likelyMark(sheet, written, unit);
    return pick(decimalMark) ?? askDecimalMark(entry.row.line, written);
  };

  const loads: Load[] = [];
  for (const entry of entries) {
    const {row, field, minute} = entry;
    const written = entry.unit ?? usualUnit;
    const unit = written === 'ton' ? answers.ton : written;
    if (!unit) {
      return written ? askTon() : askUnit(sheet.headings[columns.weight]);
    }
    const gross = amountOf(entry, 'weight', unit);
    if (typeof gross !== 'number') {
      return gross;
    }
    const tare = entry.tare ? amountOf(entry, 'tare', unit) : 0;
    if (typeof tare !== 'number') {
      return tare;
    }
    const crop = cropOf(cellOf(entry, columns.crop));
    const kgPerUnit =
      unit === 'bu'
        ? (answers.bushelWeightsKg?.get(crop.key) ??
          answers.bushelWeightsKg?.get('') ??
          bushelKgOf(cellOf(entry, columns.bushelWeight)))
        : KG_PER_UNIT[unit];
    if (typeof kgPerUnit !== 'number') {
      return askBushelWeight(crop.name, crop.key);
    }
    const day =
      entry.day && pickReading(entry.day, 'day-first', 'month-first', order);
    if (day === undefined) {
      return askDateOrder(row.line, cellOf(entry, columns.date).trim());
    }
    const net = gross - tare;
    const weightKg = net * kgPerUnit;
    if (weightKg < 0 || weightKg > WEIGHT.max) {
      const reason =
        net < 0
          ? 'has a tare above its gross weight'
          : 'is too heavy to be a load';
      leftOut.push({row, reason, unreadable: true});
      continue;
    }
    const when =
      minute ??
      (columns.ticket === null
        ? ''
        : ticketMark(cellOf(entry, columns.ticket)));
    const mark = `${when}-${weightMark(net)}`;
    loads.push({field, crop: crop.name, weightKg, day, mark});
  }
  leftOut.sort((a, b) => a.row.line - b.row.line);
  const weightsFrom = [columns.weight, columns.tare]
    .flatMap(column => (column === null ? [] : `"${sheet.headings[column]}"`))
    .join(' less ');
  return {loads, leftOut, weightsFrom};
}

/** The file's loads, or the next question that has to be answered to read them. */
export function readHarvest(
  sheet: Sheet,
  answers: Answers,
): Harvest | Question {
  const guess = guessColumns(sheet.headings);
  const {
    fieldColumn: field = guess.fieldColumn,
    weightColumn: weight = guess.weightColumn,
    dateColumn: date = guess.dateColumn,
  } = answers;
  if (field === undefined || weight === undefined) {
    const kind = field === undefined ? 'fieldColumn' : 'weightColumn';
    return askColumn(kind, sheet.headings, exampleCells(sheet));
  }
  const columns = {...sideColumns(sheet.headings, weight), field, weight, date};
  const harvest = toLoads(sheet, columns, answers);
  if ('kind' in harvest) {
    return harvest;
  }
  const unreadable = harvest.leftOut.filter(each => each.unreadable);
  return unreadable.length > 0 && !answers.skipUnreadable
    ? askSkipUnreadable(unreadable)
    : harvest;
}
