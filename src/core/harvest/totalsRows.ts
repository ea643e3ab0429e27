import type {CsvRow} from '../csv/readCsv';
import {nameKey, remembering, type DecimalMark} from './cells';
import type {Entry} from './entries';

export const SUMMARY_LABEL =
  /^\s*(?:(?:grand|sub|field)[ -]?)?(?:total[es]?|totaal|sum|summe|gesamt|all fields|average|avg|mean|count|number of loads)[\s:.]*$/i;
const TOTAL_WORD = /\b(?:grand |sub-?)?totals?\b(?: for\b)?:?/i;

/** A total of unrounded loads differs a little from the sum of the rounded ones. */
const ROUNDING_SHARE = 0.001;

type Sum = Record<DecimalMark, number>;
const NOTHING: Sum = {point: 0, comma: 0};

const plus = (a: Sum, b: Sum): Sum => ({
  point: a.point + b.point,
  comma: a.comma + b.comma,
});

const isSum = (weight: Sum, sum = NOTHING): boolean =>
  Math.abs(weight.point - sum.point) < sum.point * ROUNDING_SHARE ||
  Math.abs(weight.comma - sum.comma) < sum.comma * ROUNDING_SHARE;

export const isSummary = ({cells}: CsvRow): boolean =>
  cells.some(cell => SUMMARY_LABEL.test(cell));

/**
 * Fed a file's entries in order, tells the totals that a plain label does not give away: "North total", a sum
 * with no name, or a field's undated sum under its dated loads. A field that is called "Total Acres" stays a field.
 */
export function totalsFinder(fileIsDated: boolean): (entry: Entry) => boolean {
  const subjectOf = remembering(name =>
    TOTAL_WORD.test(name) ? nameKey(name.replace(TOTAL_WORD, '')) : null,
  );
  const byField = new Map<string, Sum>();
  let [whole, stretch] = [NOTHING, NOTHING];

  return ({field, weight, day, row}) => {
    const subject = subjectOf(field.name);
    const lacksDate = fileIsDated && !day;
    const isTotal =
      subject === null && field.key
        ? lacksDate && isSum(weight, byField.get(field.key))
        : (row.cells.some(cell => TOTAL_WORD.test(cell)) &&
            (lacksDate || !field.key || byField.has(subject!))) ||
          (!day && (isSum(weight, stretch) || isSum(weight, whole)));
    stretch = isTotal ? NOTHING : plus(stretch, weight);
    if (!isTotal) {
      whole = plus(whole, weight);
      byField.set(field.key, plus(byField.get(field.key) ?? NOTHING, weight));
    }
    return isTotal;
  };
}
