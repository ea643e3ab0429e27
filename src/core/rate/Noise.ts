/** Block sizes in slices: from the bounce of a few seconds to hills that take minutes to cross. */
export const BLOCKS = [1, 2, 4, 8, 16, 32, 64];
/** The smallest of them that hills show in. */
const HILL_SIZE = 3;
/** Assumed before anything is measured: a slice scatters by this share of the load. */
const FIRST_GUESS_SHARE = 0.003;
/** A size with little data leans on the size below, as if on this many blocks of its own. */
const GUESS_BLOCKS = 2;
/** The guess carries on most of the growth from size to size, as hills show more in each. */
const GROWTH = {least: 1.2, most: 4, carried: 0.7};
/** One pothole or jump counts for no more than this. */
const CAP_VARIANCES = 14;
/** Twenty minutes, so that another part of the field gets its own figure. */
const MEMORY_SLICES = 400;
/** Steeper ground shows within 90 s. Past what chance explains, every size is raised to match. */
const LATELY = {slices: 30, chanceRatio: 1.7};
/** Waves about twice as long as a block tilt a slope most. */
const BLOCK_PER_SPAN = 0.6;
/** Longer waves tilt it too, less so with each size. The limit is for large blocks that a change of rate has bent. */
const SPILL = {perSize: 0.55, most: 4};
/** Brings a reading of two opposite bows to the mean square of one, on ordinary noise. */
const OPPOSITE_BOWS_GAIN = 1.75;

const ZEROS = BLOCKS.map(() => 0);

/**
 * A change of rate bows the line one way, and hills bow it one way and then
 * the other. So in large blocks only a bow that undoes the one before is noise.
 */
function readingOf(size: number, bow: number, earlierBow?: number): number {
  if (size <= HILL_SIZE) {
    return bow * bow;
  }
  if (earlierBow === undefined) {
    return NaN;
  }
  const smaller = Math.min(bow * bow, earlierBow * earlierBow);
  const opposed = Math.max(0, -bow * earlierBow);
  return OPPOSITE_BOWS_GAIN * Math.min(opposed, 2 * smaller);
}

/**
 * How far the weights stray from a straight line at each block size, given as
 * the variance that white noise would need in a slice to stray as far. It is a
 * share of the load, as bounce and tilt are. An instance never changes, so an
 * earlier one can be gone back to.
 */
export class Noise {
  private readonly variances: number[] = [];
  private readonly worsening: number;

  constructor(
    private readonly means = ZEROS,
    private readonly counts = ZEROS,
    private readonly lately = 0,
  ) {
    const {variances} = this;
    let guess = FIRST_GUESS_SHARE ** 2;
    for (let size = 0; size < BLOCKS.length; size++) {
      const blocks = counts[size] / BLOCKS[size];
      const variance =
        (blocks * means[size] + GUESS_BLOCKS * guess) / (blocks + GUESS_BLOCKS);
      const growth = size
        ? (variance / variances[size - 1]) ** GROWTH.carried
        : 1;
      variances.push(variance);
      guess = variance * Math.min(GROWTH.most, Math.max(GROWTH.least, growth));
    }
    this.worsening = Math.max(
      1,
      lately / variances[HILL_SIZE] / LATELY.chanceRatio,
    );
  }

  /** Takes the line's latest bow at each size that it is long enough for, and the bow one block earlier. */
  with(bows: number[], earlierBows: (number | undefined)[]): Noise {
    const means = this.means.slice();
    const counts = this.counts.slice();
    let {lately} = this;
    for (let size = 0; size < bows.length; size++) {
      const reading = Math.min(
        readingOf(size, bows[size], earlierBows[size]),
        CAP_VARIANCES * this.worsening * this.variances[size],
      );
      if (Number.isNaN(reading)) {
        break;
      }
      counts[size] = Math.min(counts[size] + 1, MEMORY_SLICES);
      means[size] += (reading - means[size]) / counts[size];
      if (size === HILL_SIZE) {
        lately += (reading - lately) / LATELY.slices;
      }
    }
    return new Noise(means, counts, lately);
  }

  /** The variance of one slice, from bounce and slope together. */
  get ofLevel(): number {
    const hills = this.variances[HILL_SIZE] / BLOCKS[HILL_SIZE];
    return this.worsening * (this.variances[0] + hills);
  }

  /** How many times the hills outweigh the bounce, in variance. */
  get hilliness(): number {
    return Math.max(...this.variances.slice(HILL_SIZE, -1)) / this.variances[0];
  }

  /** The variance that bears on a slope over this many slices. */
  over(slices: number): number {
    const {variances} = this;
    let size = 0;
    while (BLOCKS[size + 1] <= slices * BLOCK_PER_SPAN) {
      size++;
    }
    const own = Math.max(variances[size], variances[size - 1] ?? 0);
    const spill =
      SPILL.perSize *
      Math.max(
        variances[size + 1] ?? 0,
        SPILL.perSize * (variances[size + 2] ?? 0),
      );
    return this.worsening * Math.max(own, Math.min(spill, SPILL.most * own));
  }
}
