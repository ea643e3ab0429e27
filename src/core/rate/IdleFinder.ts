import type {Span} from '../coverage/Coverage';
import type {Sample} from './fit';

/** In errors: how near to nothing the fall must be, and how far below half of the working rate. */
const SIGMAS = {flat: 2, sure: 3};
/** A pass of over a quarter of an hour is judged in pieces. */
const LONGEST_PASS_SLICES = 300;

/** Finds the stretches in which the weight surely did not fall, such as a trip with the implement lifted. */
export class IdleFinder {
  readonly spans: Span[] = [];
  private pass: Sample[] = [];
  /** The ends of the stretch that gave the last span. */
  private stretch: {first: Sample; last: Sample} | null = null;

  /** A turn or a stop has come. */
  endPass(): void {
    this.pass = [];
  }

  /** `noiseKg2` is that of one slice. */
  add(sample: Sample, workingKgPerHa: number, noiseKg2: number): void {
    if (!sample.joined || this.pass.length >= LONGEST_PASS_SLICES) {
      this.endPass();
    }
    this.pass.push(sample);
    let first = flatSince(this.pass, workingKgPerHa, noiseKg2);
    if (!first) {
      return;
    }
    if (this.stretch && this.stretch.last.toMs >= first.toMs) {
      first = this.stretch.first;
      this.spans.pop();
    }
    this.stretch = {first, last: sample};
    // A stretch that looks flat takes in some work at its ends, and what did fall says how much.
    const endHa = Math.max(0, first.kg - sample.kg) / workingKgPerHa / 2;
    this.spans.push({
      fromHa: first.workedHa + endHa,
      toHa: sample.workedHa - endHa,
    });
  }
}

/** Fits a line over ever more of the pass, back from its newest sample, and gives the start of the longest that is flat. */
function flatSince(
  pass: Sample[],
  workingKgPerHa: number,
  noiseKg2: number,
): Sample | null {
  const newest = pass[pass.length - 1];
  let [x, y, xx, xy] = [0, 0, 0, 0];
  let since: Sample | null = null;
  for (let count = 2; count <= pass.length; count++) {
    const sample = pass[pass.length - count];
    const backHa = newest.workedHa - sample.workedHa;
    x += backHa;
    y += sample.kg - newest.kg;
    xx += backHa * backHa;
    xy += backHa * (sample.kg - newest.kg);
    const spread = xx - (x * x) / count;
    const kgPerHa = Math.abs(xy - (x * y) / count) / spread;
    const error = Math.sqrt(noiseKg2 / spread);
    const belowHalf = (workingKgPerHa / 2 - kgPerHa) / error;
    if (belowHalf < -SIGMAS.sure) {
      break;
    }
    if (belowHalf > SIGMAS.sure && kgPerHa < SIGMAS.flat * error) {
      since = sample;
    }
  }
  return since;
}
