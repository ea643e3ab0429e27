/** Block sizes in slices: from the bounce of a few seconds to hills that take minutes to cross. */
export const BLOCKS = [1, 2, 4, 8, 16, 32, 64];
/** Assumed before anything is measured: a slice scatters by this share of the load. */
const FIRST_GUESS_SHARE = 0.003;
/** A block size with little data leans on the size below it, and on the growth up to that one. */
const GUESS_WEIGHT = 2;
const GROWTH = {least: 1.2, most: 4};
/** A change of rate bends the line too. Capping each reading keeps it from passing for rough ground. */
const CAP_VARIANCES = 9;
/** Twenty minutes, so that another part of the field gets its own figure. */
const MEMORY_SLICES = 400;
/** Small blocks show within a minute or two that the ground has become steeper, and the large ones are raised to match. */
const LATELY = {size: 2, slices: 30, chanceRatio: 1.7};

export class Noise {
  private readonly variances: number[] = [];
  private readonly worsening: number;

  constructor(
    private readonly means: number[] = BLOCKS.map(() => 0),
    private readonly counts: number[] = BLOCKS.map(() => 0),
    private readonly lately = 0,
  ) {
    let guess = FIRST_GUESS_SHARE ** 2;
    for (let size = 0; size < BLOCKS.length; size++) {
      // Blocks overlap, so only one reading in a block's length is new.
      const weight = counts[size] / BLOCKS[size];
      const variance =
        (weight * means[size] + GUESS_WEIGHT * guess) / (weight + GUESS_WEIGHT);
      const growth = size ? (variance / this.variances[size - 1]) ** 0.7 : 1;
      this.variances.push(variance);
      guess = variance * Math.min(GROWTH.most, Math.max(GROWTH.least, growth));
    }
    this.worsening =
      Math.max(1, lately / this.variances[LATELY.size] / LATELY.chanceRatio) **
      1;
  }

  /** Takes a reading for each block size, as far as the line is unbroken. */
  with(readings: number[]): Noise {
    const [means, counts] = [this.means.slice(), this.counts.slice()];
    for (let size = 0; size < readings.length; size++) {
      const reading = Math.min(
        readings[size],
        CAP_VARIANCES * this.worsening * this.variances[size],
      );
      counts[size] = Math.min(counts[size] + 1, MEMORY_SLICES);
      means[size] += (reading - means[size]) / counts[size];
    }
    const lately =
      this.lately +
      (Math.min(
        readings[LATELY.size] ?? this.lately,
        CAP_VARIANCES * Math.max(this.lately, this.variances[LATELY.size]),
      ) -
        this.lately) /
        LATELY.slices;
    return new Noise(means, counts, lately);
  }

  get ofLevel(): number {
    return this.worsening * (this.variances[0] + this.variances[3] / BLOCKS[3]);
  }

  /** The variance that bears on a slope over this many slices. Waves as long as the span tilt it most. */
  over(slices: number): number {
    let size = 0;
    while (BLOCKS[size + 1] <= slices * 0.6) {
      size++;
    }
    return (
      this.worsening *
      Math.max(this.variances[size], this.variances[Math.max(0, size - 1)])
    );
  }
}
