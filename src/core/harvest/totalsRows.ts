import {nameKey, remembering, type WrittenNumber} from './cells';
import {TOTAL_WORD, TOTALS_ROW, type Entry, type LeftOutRow} from './entries';

type Sum = Record<'point' | 'comma', number>;

/** A total of unrounded loads differs a little from the sum of the rounded ones. */
const ROUNDING_SHARE = 0.001;

const emptySum = (): Sum => ({point: 0, comma: 0});

function add(sum: Sum, {point, comma}: WrittenNumber): void {
  sum.point += point ?? comma!;
  sum.comma += comma ?? point!;
}

const isSum = (weight: WrittenNumber, sum: Sum | undefined): boolean =>
  sum !== undefined &&
  (['point', 'comma'] as const).some(
    mark =>
      weight[mark] !== null &&
      Math.abs(weight[mark] - sum[mark]) < sum[mark] * ROUNDING_SHARE,
  );

/**
 * Finds the totals that a plain label does not give away: "North total", a sum with no name, or a field's
 * undated sum under its dated loads. A field that is called "Total Acres" stays a field.
 */
export function withoutTotals(
  entries: Entry[],
  leftOut: LeftOutRow[],
): Entry[] {
  const subjectOf = remembering(name =>
    TOTAL_WORD.test(name) ? nameKey(name.replace(TOTAL_WORD, '')) : null,
  );
  const dated = entries.some(entry => entry.day);
  const whole = emptySum();
  const byField = new Map<string, Sum>();
  let stretch = emptySum();

  const isTotal = ({field, weight, day, row}: Entry): boolean => {
    const subject = subjectOf(field.name);
    const lacksDate = dated && !day;
    if (subject === null && field.key) {
      return lacksDate && isSum(weight, byField.get(field.key));
    }
    const labelled = row.cells.some(cell => TOTAL_WORD.test(cell));
    return (
      (labelled && (lacksDate || !field.key || byField.has(subject!))) ||
      (!day && (isSum(weight, stretch) || isSum(weight, whole)))
    );
  };

  return entries.filter(entry => {
    const {row, field, weight} = entry;
    if (isTotal(entry)) {
      leftOut.push({row, reason: TOTALS_ROW, unreadable: false});
      stretch = emptySum();
      return false;
    }
    if (!byField.has(field.key)) {
      byField.set(field.key, emptySum());
    }
    add(byField.get(field.key)!, weight);
    add(stretch, weight);
    add(whole, weight);
    if (!field.key) {
      leftOut.push({row, reason: 'has no field name', unreadable: true});
    }
    return field.key !== '';
  });
}
