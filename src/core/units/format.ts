import type {Product} from '../records/types';
import {
  areaUnitOf,
  productWeightUnit,
  rateUnitOf,
  seedsPer,
  toUnit,
  type Bushelled,
  type Unit,
  type Units,
} from './convert';

/** An amount ready for the screen: "1,180", "lb" and "1,180 lb". */
export interface Quantity {
  number: string;
  unit: string;
  text: string;
  note?: string;
}

const MAX_DECIMALS = 10;
const TYPED_DIGITS = 6;

/** "1,234.5": at most `decimals` places, with no trailing zeros and never "-0". */
export function formatNumber(value: number, decimals = 0): string {
  const [whole, places = ''] = Math.abs(value).toFixed(decimals).split('.');
  const fraction = places.replace(/0+$/, '');
  const sign = value < 0 && (whole !== '0' || fraction) ? '-' : '';
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return sign + grouped + (fraction && `.${fraction}`);
}

/** The decimal places that show this many significant digits. */
function placesFor(value: number, digits: number): number {
  const wholeDigits = Math.floor(Math.log10(Math.abs(value) || 1)) + 1;
  return Math.min(Math.max(digits - wholeDigits, 0), MAX_DECIMALS);
}

function usualPlaces(amount: number, unit: Unit): number {
  switch (unit.measures) {
    case 'weight':
      return unit.symbol === 'bu' ? 1 : 0;
    case 'rate':
      return Math.min(placesFor(amount, 3), 5);
    default:
      return Math.abs(amount) < 10 ? 2 : 1;
  }
}

function quantity(number: string, {symbol, note}: Unit): Quantity {
  return {number, unit: symbol, text: `${number} ${symbol}`, note};
}

/** A measured amount, given in base units, with the digits that are worth reading. */
export function formatIn(base: number, unit: Unit): Quantity {
  const amount = toUnit(base, unit);
  return quantity(
    unit.measures === 'seeds'
      ? formatNumber(Number(amount.toPrecision(3)))
      : formatNumber(amount, usualPlaces(amount, unit)),
    unit,
  );
}

/** An amount that someone typed: all its digits in the unit it was typed in, and a few in any other. */
export function formatTyped(base: number, unit: Unit): Quantity {
  const amount = toUnit(base, unit);
  const exact = formatNumber(
    amount,
    Math.max(placesFor(amount, TYPED_DIGITS), 2),
  );
  const isRound = exact === formatNumber(amount, placesFor(amount, 13));
  return quantity(
    isRound ? exact : formatNumber(amount, placesFor(amount, 4)),
    unit,
  );
}

export const formatWeight = (
  kg: number,
  units: Units,
  product: Bushelled,
): Quantity => formatIn(kg, productWeightUnit(units, product));

export const formatArea = (ha: number, units: Units): Quantity =>
  formatIn(ha, areaUnitOf(units));

/** An area that is a forecast or a running figure, so a tenth is given only while it is small. */
export function roughArea(ha: number, units: Units): Quantity {
  const unit = areaUnitOf(units);
  const amount = toUnit(ha, unit);
  return quantity(formatNumber(amount, amount < 10 ? 1 : 0), unit);
}

/** "31 of 41 ac" */
export const progressWords = (
  doneHa: number,
  areaHa: number,
  units: Units,
): string =>
  `${roughArea(doneHa, units).number} of ${roughArea(areaHa, units).text}`;

export const formatRate = (
  kgPerHa: number,
  units: Units,
  product: Bushelled,
): Quantity => formatIn(kgPerHa, rateUnitOf(units, product));

/** "Target 34,000 seeds/ac", or null for a product with none. */
export function targetWords(product: Product, units: Units): string | null {
  const {targetSeedsPerHa, targetRateKgPerHa} = product;
  const target = targetSeedsPerHa
    ? formatTyped(targetSeedsPerHa, seedsPer(areaUnitOf(units)))
    : targetRateKgPerHa &&
      formatTyped(targetRateKgPerHa, rateUnitOf(units, product));
  return target ? `Target ${target.text}` : null;
}

/** "1 tank", "1,200 records". */
export const formatCount = (count: number, noun: string): string =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
