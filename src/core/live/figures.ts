import {sumOf} from '../collections';
import {formatNumber, toUnit, type Unit} from '../units';
import type {LinkState} from './link';

interface Weight {
  kg: number;
  resolutionKg: number;
}

/** A weight on a card, and where it came from. */
export type Figure = Weight & {source: 'live' | 'old' | 'typed'};

export const NO_FIGURE = '–';

const STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500];
/** The widths of bold digits and marks in the widest of the phones' system fonts. */
const DIGIT_EM = 0.63;
const MARK_EM = 0.3;

/** A typed weight stands in only where there is no live one. */
export function tankFigure(
  live: {link: LinkState; tanksKg: (number | null)[]; resolutionsKg: number[]},
  tankIndex: number,
  typedKg: number | null,
): Figure | null {
  const kg = live.tanksKg[tankIndex] ?? null;
  const source = kg !== null && live.link === 'connected' ? 'live' : 'old';
  if (source === 'old' && typedKg !== null) {
    return {kg: typedKg, resolutionKg: 0, source: 'typed'};
  }
  const resolutionKg = live.resolutionsKg[tankIndex];
  return kg === null ? null : {kg, resolutionKg, source};
}

/** In the unit, at the finest round step that the noise allows: from 1 lb, 1 kg or 0.1 bu up. */
export function steppedAmount({kg, resolutionKg}: Weight, unit: Unit): number {
  const finest = unit.symbol === 'bu' ? 0.1 : 1;
  const wanted = toUnit(resolutionKg, unit) / finest;
  const step = finest * (STEPS.find(each => each >= wanted) ?? 1000);
  return Math.round(toUnit(kg, unit) / step) * step;
}

export const digitsOf = (figure: Weight | null, unit: Unit): string =>
  figure ? formatNumber(steppedAmount(figure, unit), 1) : NO_FIGURE;

/** Where the cards share the total's unit, it is the sum of their digits, so that it adds up by eye. */
export function totalDigits(
  figures: Figure[],
  tankUnits: Unit[],
  unit: Unit,
): string {
  const kg = sumOf(figures, figure => figure.kg);
  const resolutionKg = sumOf(figures, figure => figure.resolutionKg);
  const amount = tankUnits.every(each => each.perBase === unit.perBase)
    ? sumOf(figures, figure => steppedAmount(figure, unit))
    : steppedAmount({kg, resolutionKg}, unit);
  return formatNumber(amount, 1);
}

const LEAST_SPLIT_KG = 5;

/** The first tank's share of the two, or null while both are as good as empty. */
export function splitPercent([first, second]: Figure[]): number | null {
  const firstKg = Math.max(0, first.kg);
  const totalKg = firstKg + Math.max(0, second.kg);
  return totalKg < LEAST_SPLIT_KG
    ? null
    : Math.round((100 * firstKg) / totalKg);
}

export const fullPercent = (kg: number, capacityKg: number): number =>
  Math.max(0, Math.round((100 * kg) / capacityKg));

/** The room that a weight needs, in font sizes. It is the same for all weights of as many digits. */
export function widthEm(kg: number, unit: Unit): number {
  const whole = formatNumber(toUnit(kg, unit));
  const digits = unit.symbol === 'bu' ? `${whole}.0` : whole;
  const marks = digits.replace(/[^.,]/g, '').length;
  return (digits.length - marks) * DIGIT_EM + marks * MARK_EM;
}
