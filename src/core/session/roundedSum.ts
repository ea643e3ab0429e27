/**
 * Rounds each term to a whole step so that they still add up to the rounded total, as a sum that
 * someone checks by hand must. The odd step goes to the term that rounding moved furthest.
 */
export function roundTerms(terms: number[], step: number): number[] {
  const exact = terms.map(term => term / step);
  const rounded = exact.map(Math.round);
  const total = (values: number[]): number =>
    values.reduce((sum, value) => sum + value, 0);
  let shortfall = Math.round(total(exact)) - total(rounded);
  while (shortfall !== 0) {
    const direction = Math.sign(shortfall);
    const errors = exact.map(
      (value, index) => direction * (value - rounded[index]),
    );
    rounded[errors.indexOf(Math.max(...errors))] += direction;
    shortfall -= direction;
  }
  return rounded.map(steps => steps * step);
}
