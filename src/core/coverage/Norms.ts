import type {Stretch} from './stretch';

/** Noise grows with the load. The allowances are for a scale that leaves out the empty tank's own weight. */
export const loadOf = (grossKg: number): number =>
  Math.max(1200, Math.abs(grossKg) + 300);

/** Whether the weights of two stretches in a row compare. */
export const weighs = (before: Stretch, {leg}: Stretch): boolean =>
  leg.joined && leg.grossKg !== null && before.leg.grossKg !== null;

/** The work that the usual rate and speed are taken over. */
const MEMORY_M = 5000;
/** The metres of passes that show the working speed, and the rate. */
const KNOWN_M = {pace: 150, rate: 1200};
/** What a stretch counts for in the rate if it is not surely a pass. */
const WEIGHT = {worked: 0.1, idle: 0.02};
/** No less is assumed before the rate is known, or after: canola at a light rate. */
const LEAST_KG_PER_M = {first: 0.008, ever: 0.003};
/** Work keeps within these shares of its usual speed. */
const PACE = {fast: 1.4, slow: 0.7};
/** Only spreaders work faster than this, and they put out more than this. */
const PLANTING = {mps: 5.5, kgPerM: 0.1};
/** Bows over so many stretches each way show a part of the tilt's variance. Some is assumed on any ground. */
const TILT = {stretches: 4, perBow: 2, leastBounces: 0.05};
/** Noise is measured over so many stretches, and one pothole counts for no more than so many variances. */
const NOISE = {memory: 80, cap: 12};

/** How far the weights bow away from a straight line, as a variance in shares of the load. */
class Bow {
  variance = 0.0025 ** 2;
  private count = 3;

  constructor(private readonly reach: number) {}

  /** Holds the middle of the stretches that end at `last` against both ends, unless a turn or a break lies among them. */
  add(stretches: Stretch[], last: number): void {
    const middle = last - this.reach;
    const first = middle - this.reach;
    let [beforeM, allM] = [0, 0];
    for (let at = first + 1; at <= last; at++) {
      const before = stretches[at - 1];
      const stretch = stretches[at];
      if (
        !before ||
        !weighs(before, stretch) ||
        stretch.turnShare ||
        before.turnShare
      ) {
        return;
      }
      allM += before.metres + stretch.metres;
      beforeM = at <= middle ? allM : beforeM;
    }
    const kgAt = (at: number): number => stretches[at].leg.grossKg!;
    const share = allM ? beforeM / allM : 0.5;
    const offKg = kgAt(middle) - (1 - share) * kgAt(first) - share * kgAt(last);
    const reading =
      (offKg / loadOf(kgAt(last))) ** 2 / (1 + share ** 2 + (1 - share) ** 2);
    this.count = Math.min(this.count + 1, NOISE.memory);
    this.variance +=
      (Math.min(reading + 1e-10, NOISE.cap * this.variance) - this.variance) /
      this.count;
  }
}

/** An amount for each metre, over the last few kilometres. */
class PerMetre {
  metres = 0;
  private amount = 0;

  get value(): number {
    return this.metres && this.amount / this.metres;
  }

  add(amount: number, metres: number): void {
    const kept = Math.exp(-metres / MEMORY_M);
    this.amount = kept * this.amount + amount;
    this.metres = kept * this.metres + metres;
  }
}

/** What is usual for this machine on this ground. Variances are in shares of the load. */
export class Norms {
  kgPerM = LEAST_KG_PER_M.first;
  /** Enough passes have been seen to know the rate. */
  known = false;
  fastMps = PLANTING.mps;
  slowMps = 0;
  private readonly shortBow = new Bow(1);
  private readonly longBow = new Bow(TILT.stretches);
  private readonly fall = new PerMetre();
  private readonly time = new PerMetre();

  get bounceVariance(): number {
    return this.shortBow.variance;
  }

  get tiltVariance(): number {
    const bounce = this.bounceVariance;
    return (
      TILT.perBow *
      Math.max(TILT.leastBounces * bounce, this.longBow.variance - bounce)
    );
  }

  /** Learns from a stretch that is old enough for its turns to be known. */
  learn(stretches: Stretch[], at: number): void {
    const before = stretches[at - 1];
    if (!before) {
      return;
    }
    this.shortBow.add(stretches, at);
    this.longBow.add(stretches, at);
    const {fall, time} = this;
    const {leg, ground, turnShare, workedM, metres, mps} = stretches[at];
    if (turnShare || before.turnShare || !metres) {
      return;
    }
    const isPass = ground === 'beside' && (workedM > 0 || mps < this.fastMps);
    if (isPass) {
      time.add(leg.seconds, metres);
    }
    if (weighs(before, stretches[at])) {
      const weight = isPass ? 1 : workedM ? WEIGHT.worked : WEIGHT.idle;
      fall.add(
        weight * (before.leg.grossKg! - leg.grossKg!),
        (weight * (before.metres + metres)) / 2,
      );
    }
    this.known = time.metres > KNOWN_M.rate;
    this.kgPerM = Math.max(
      fall.value,
      this.known ? LEAST_KG_PER_M.ever : LEAST_KG_PER_M.first,
    );
    if (time.metres > KNOWN_M.pace) {
      this.fastMps = PACE.fast / time.value;
      this.slowMps = PACE.slow / time.value;
    } else {
      this.fastMps = this.kgPerM > PLANTING.kgPerM ? Infinity : PLANTING.mps;
    }
  }
}
