const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A seeded Lehmer generator. Its whole state is one number, so a saved rig carries on where it stopped. */
export class Random {
  private state: number;

  constructor(seed: number) {
    // Neighbouring seeds would otherwise give related streams.
    this.state =
      1 +
      Math.floor(((Math.abs(Math.sin(seed + 1)) * 1e4) % 1) * (MODULUS - 1));
  }

  /** Above 0 and below 1. */
  uniform(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  between(low: number, high: number): number {
    return low + (high - low) * this.uniform();
  }

  chance(probability: number): boolean {
    return this.uniform() < probability;
  }

  /** Mean 0, standard deviation 1. */
  normal(): number {
    return (
      Math.sqrt(-2 * Math.log(this.uniform())) *
      Math.cos(2 * Math.PI * this.uniform())
    );
  }

  /** The next value of a slow drift with standard deviation 1, which keeps `memory` of the last. */
  drift(last: number, memory: number): number {
    return last * memory + this.normal() * Math.sqrt(1 - memory ** 2);
  }
}
