import {sumOf} from '../collections';
import {formatNumber, toUnit, type Unit} from '../units';
import type {LinkState} from './link';

/** The part of the live state that the cards read. */
interface LiveTanks {
  link: LinkState;
  tanksKg: (number | null)[];
  resolutionsKg: number[];
}

/** A weight on a card, and where it came from. */
export interface Figure {
  kg: number;
  resolutionKg: number;
  source: 'live' | 'old' | 'typed';
}

export const NO_FIGURE = '–';

const STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500];
/** The widths of bold digits and marks in the widest of the phones' system fonts. */
const DIGIT_EM = 0.63;
const MARK_EM = 0.3;

/** A typed weight stands in only where there is no live one. */
export function tankFigure(
  {link, tanksKg, resolutionsKg}: LiveTanks,
  tankIndex: number,
  typedKg: number | null,
): Figure | null {
  const kg = tanksKg[tankIndex] ?? null;
  const live = kg !== null && link === 'connected';
  if (!live && typedKg !== null) {
    return {kg: typedKg, resolutionKg: 0, source: 'typed'};
  }
  return kg === null
    ? null
    : {
        kg,
        resolutionKg: resolutionsKg[tankIndex],
        source: live ? 'live' : 'old',
      };
}

/** In the unit, at the finest round step that the noise allows: from 1 lb, 1 kg or 0.1 bu up. */
export function steppedAmount(
  {kg, resolutionKg}: Omit<Figure, 'source'>,
  unit: Unit,
): number {
  const finest = unit.symbol === 'bu' ? 0.1 : 1;
  const wanted = toUnit(resolutionKg, unit) / finest;
  const step = finest * (STEPS.find(each => each >= wanted) ?? 1000);
  return Math.round(toUnit(kg, unit) / step) * step;
}

export const digitsOf = (
  figure: Omit<Figure, 'source'> | null,
  unit: Unit,
): string =>
  figure ? formatNumber(steppedAmount(figure, unit), 1) : NO_FIGURE;

/** Where the cards share the total's unit, it is the sum of their digits, so that it adds up by eye. */
export function totalDigits(
  figures: Figure[],
  tankUnits: Unit[],
  unit: Unit,
): string {
  return tankUnits.every(each => each.perBase === unit.perBase)
    ? formatNumber(
        sumOf(figures, figure => steppedAmount(figure, unit)),
        1,
      )
    : digitsOf(
        {
          kg: sumOf(figures, ({kg}) => kg),
          resolutionKg: sumOf(figures, each => each.resolutionKg),
        },
        unit,
      );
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
