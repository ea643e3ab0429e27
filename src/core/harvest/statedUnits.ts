import {TABLES} from '../records/tables';
import {readNumber} from './cells';
import {
  KG_PER_UNIT,
  unitIn,
  unitNamed,
  unitStated,
  type WrittenUnit,
} from './fileUnits';
import {namesGross, wordsOf} from './headings';
import type {Sheet} from './sheet';

const BUSHEL_WEIGHT = TABLES.products.bushelWeightKg;
/** No grain weighs this many kilograms a bushel, so a bare figure from here up is pounds. */
const SURELY_POUNDS = 40;
const AMOUNT = '(\\d+(?:[.,]\\d+)? ?(?:lbs?|kg))\\b';
const BUSHEL_STATED = new RegExp(
  `\\bbu(?:shels?)?(?: weight| at| of)?[\\s:=@(]*${AMOUNT}|${AMOUNT} ?(?:/|per) ?bu`,
  'i',
);

/** The unit of a weight column: in its heading, else in the titles, else that of the gross weight. */
export function statedUnit(
  {headings, titles}: Sheet,
  column: number,
): WrittenUnit | null {
  const words = [headings[column], headings.find(namesGross) ?? ''].map(
    wordsOf,
  );
  return unitIn(words[0]) ?? unitStated(wordsOf(titles)) ?? unitIn(words[1]);
}

/** Reads "56 lb", or "56" under "Bushel weight (lb)". */
export function bushelWeightKgIn(cell: string, heading = ''): number | null {
  const number = readNumber(cell);
  const amount = number?.point ?? number?.comma ?? 0;
  const unit =
    unitNamed(number?.suffix ?? '') ??
    unitIn(wordsOf(heading.replace('/', ' ')));
  const kg =
    unit === 'kg'
      ? amount
      : unit === 'lb' || amount >= SURELY_POUNDS
        ? amount * KG_PER_UNIT.lb
        : 0;
  return kg >= BUSHEL_WEIGHT.min && kg <= BUSHEL_WEIGHT.max ? kg : null;
}

/** From a heading such as "Bushels (56 lb)", or a title that gives the one bushel weight. */
export function statedBushelWeightKg(
  {headings, titles}: Sheet,
  column: number,
): number | null {
  const text = `${headings[column]} | ${titles}`;
  const match = BUSHEL_STATED.exec(text);
  const alone = text.match(new RegExp(AMOUNT, 'gi'))?.length === 1;
  return match && alone ? bushelWeightKgIn(match[1] ?? match[2]) : null;
}
