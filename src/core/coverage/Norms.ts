import type {Stretch} from './Route';

/** Keeps the noise's yardstick above zero on a scale that reads nothing for an empty tank. */
export const loadOf = (grossKg: number): number => Math.abs(grossKg) + 300;

/** Tilt changes much over this distance. */
export const TILT_LENGTH_M = 100;
/** The work that the usual rate and speed are taken over. */
const MEMORY_M = 5000;
/** How much a stretch counts towards them if it is not surely a pass. */
const WEIGHT = {worked: 0.1, idle: 0.02};
/** Light corn, and the lightest canola. The first holds until this many metres of passes have been seen. */
const LEAST_KG_PER_M = {first: 0.025, ever: 0.003, afterM: 500};
/** Work keeps within these shares of its usual speed, which is known after so many metres. */
const PACE = {fast: 1.4, slow: 0.7, afterM: 200, firstFastMps: 5.5};
/** Bows over so many stretches each way show a part of the tilt's variance. Some is assumed on any ground. */
const TILT = {stretches: 4, perBow: 2.5, leastBounces: 0.05};
/** Noise is measured over so many stretches, and one pothole counts for no more than so many variances. */
const NOISE = {memory: 150, cap: 12};

/** The mean of a noisy variance, in which no single reading counts for much. */
class Variance {
  private count = 3;

  constructor(public value: number) {}

  add(reading: number): void {
    this.count = Math.min(this.count + 1, NOISE.memory);
    this.value +=
      (Math.min(reading, NOISE.cap * this.value) - this.value) / this.count;
  }
}

/** How far a stretch's weight lies off the line between its neighbours `reach` away, as a variance of one weight. Null across a turn or a break in the weights. */
function bowAt(stretches: Stretch[], at: number, reach: number): number | null {
  if (at < 2 * reach) {
    return null;
  }
  const middle = at - reach;
  let [beforeM, afterM] = [0, 0];
  for (let each = middle - reach + 1; each <= at; each++) {
    const {leg, metres, turnShare} = stretches[each];
    const before = stretches[each - 1];
    if (!weighs(before, stretches[each]) || turnShare || before.turnShare) {
      return null;
    }
    const stepM = (metres + before.metres) / 2 || leg.seconds;
    beforeM += each <= middle ? stepM : 0;
    afterM += each <= middle ? 0 : stepM;
  }
  const kg = (each: number): number => stretches[each].leg.grossKg!;
  const share = beforeM / (beforeM + afterM);
  const offKg = kg(middle) - (1 - share) * kg(middle - reach) - share * kg(at);
  return (offKg / loadOf(kg(at))) ** 2 / (1 + share ** 2 + (1 - share) ** 2);
}

/** Whether the weights of two stretches in a row compare. */
export const weighs = (before: Stretch, {leg}: Stretch): boolean =>
  leg.joined && leg.grossKg !== null && before.leg.grossKg !== null;

/** What is usual for this machine on this ground. Variances are shares of the load, squared. */
export class Norms {
  kgPerM = LEAST_KG_PER_M.first;
  fastMps = PACE.firstFastMps;
  slowMps = 0;
  tiltVariance = 0.002 ** 2;
  private readonly shortBow = new Variance(0.002 ** 2);
  private readonly longBow = new Variance(0.003 ** 2);
  private work = {kg: 0, metres: 0, seconds: 0};

  get bounceVariance(): number {
    return this.shortBow.value;
  }

  /** Learns from a stretch that is old enough for its turns to be known. */
  learn(stretches: Stretch[], at: number): void {
    const [before, stretch] = [stretches[at - 1], stretches[at]];
    if (!before || !weighs(before, stretch)) {
      return;
    }
    const {shortBow, longBow} = this;
    const [short, long] = [
      bowAt(stretches, at, 1),
      bowAt(stretches, at, TILT.stretches),
    ];
    if (short !== null) {
      shortBow.add(short);
    }
    if (long !== null) {
      longBow.add(long);
    }
    this.tiltVariance =
      TILT.perBow *
      Math.max(
        TILT.leastBounces * shortBow.value,
        longBow.value - shortBow.value,
      );
    if (!stretch.turnShare && !before.turnShare && stretch.metres) {
      this.learnWork(before, stretch);
    }
  }

  private learnWork(before: Stretch, stretch: Stretch): void {
    const {leg, beside, workedM, mps} = stretch;
    const isPass = beside && (workedM > 0 || mps < this.fastMps);
    const weight = isPass ? 1 : workedM ? WEIGHT.worked : WEIGHT.idle;
    const metres = (weight * (before.metres + stretch.metres)) / 2;
    const kept = Math.exp(-metres / MEMORY_M);
    const {work} = this;
    work.kg = kept * work.kg + weight * (before.leg.grossKg! - leg.grossKg!);
    work.metres = kept * work.metres + metres;
    work.seconds =
      kept * work.seconds + (weight * (before.leg.seconds + leg.seconds)) / 2;
    if (work.metres > PACE.afterM) {
      this.fastMps = (PACE.fast * work.metres) / work.seconds;
      this.slowMps = (PACE.slow * work.metres) / work.seconds;
    }
    const {first, ever, afterM} = LEAST_KG_PER_M;
    this.kgPerM = Math.max(
      work.kg / work.metres,
      work.metres < afterM ? first : ever,
    );
  }
}
