export const rounded = (value: number, digits: number): number =>
  Math.round(value * 10 ** digits) / 10 ** digits;

export function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

export const lastOf = <Item>(items: readonly Item[]): Item | undefined =>
  items[items.length - 1];

/** The normal density at `z` over the chance of exceeding it: how far a value cut off below `z` lies above zero on average. */
export function hazard(z: number): number {
  // Abramowitz and Stegun 26.2.17, which loses its relative accuracy far out.
  if (z > 3) {
    return z + 1 / (z + 2 / (z + 3 / z));
  }
  const t = 1 / (1 + 0.2316419 * Math.abs(z));
  const tailOverDensity =
    t *
    (0.31938153 +
      t *
        (-0.356563782 +
          t * (1.781477937 + t * (-1.821255978 + t * 1.330274429))));
  if (z >= 0) {
    return 1 / tailOverDensity;
  }
  const density = Math.exp((-z * z) / 2) / Math.sqrt(2 * Math.PI);
  return density / (1 - density * tailOverDensity);
}
