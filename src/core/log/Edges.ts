import {sumOf} from '../collections';
import {joinEdges, misfitKg, upperEdge, type Edge, type Point} from './edge';
import type {Ground} from './Ground';
import type {Stretch, Timeline} from './Timeline';

/** Real meters vary, so a weight is fitted to the last or the next twelve minutes and no more. */
const FITTED_LEGS = 150;
/** Where much goes out, a change of rate bends the line by more than any slope could, and fewer legs serve better. */
const HEAVY = {grossShare: 0.15, leastLegs: 30};
const MIN_SIDE_LEGS = 15;

/** The true weights along stretches. A fit is kept for as long as it is asked for and its legs stay the same. */
export class Edges {
  private kept = new Map<string, Edge>();
  private used = new Map<string, Edge>();
  private workedBeforeM: Ground['workedBeforeM'] = new Float64Array();

  constructor(private readonly timeline: Timeline) {}

  renew({workedBeforeM}: Ground): void {
    this.workedBeforeM = workedBeforeM;
    [this.kept, this.used] = [this.used, new Map()];
  }

  /** The weight as the leg `index` began, by the legs before it and by those after, each on a line of their own. */
  at({run: {from, to}}: Stretch, index: number, tank: number): Edge {
    // Braking and pulling away tip the load, and a damped scale lags there.
    const trim = to - from >= 8 ? 1 : 0;
    const [least, most] = [from + 2 * trim, to - trim];
    const first = Math.max(
      least,
      index - this.reach(index, Math.max(least, index - FITTED_LEGS), tank),
    );
    const end = Math.min(
      most,
      index + this.reach(index, Math.min(most, index + FITTED_LEGS), tank),
    );
    const workedM = this.workedBeforeM[end] - this.workedBeforeM[first];
    const key = `${tank} ${first} ${index} ${end} ${Math.round(workedM)}`;
    const edge =
      this.used.get(key) ??
      this.kept.get(key) ??
      (Math.min(index - first, end - index) < MIN_SIDE_LEGS
        ? this.fit(first, index, end, tank)
        : joinEdges(
            this.fit(first, index, index, tank),
            this.fit(index, index, end, tank),
          ));
    this.used.set(key, edge);
    return edge;
  }

  /** How many legs to fit, from one boundary between legs towards another. */
  private reach(near: number, far: number, tank: number): number {
    const count = Math.abs(far - near);
    if (count <= HEAVY.leastLegs) {
      return HEAVY.leastLegs;
    }
    const [nearKg, farKg] = (
      far < near ? [near - 1, far] : [near, far - 1]
    ).map(leg => this.timeline.legs.get(leg).kg![tank]);
    const share = Math.abs((HEAVY.grossShare * nearKg) / (farKg - nearKg));
    return share < 1
      ? Math.max(HEAVY.leastLegs, Math.round(share * count))
      : count;
  }

  private fit(first: number, index: number, end: number, tank: number): Edge {
    const {workedBeforeM, timeline} = this;
    const legs = timeline.legs.slice(first, end);
    const byWork = legs.map(({kg}, offset): Point => ({
      x:
        (workedBeforeM[first + offset] + workedBeforeM[first + offset + 1]) /
          2 -
        workedBeforeM[index],
      kg: kg![tank],
    }));
    // With no location, or where the work was misjudged, the weight follows time better.
    const byTime = byWork.map(({kg}, offset) => ({
      x: first + offset + 0.5 - index,
      kg,
    }));
    const bounceKg =
      sumOf(legs, leg => leg.errorKg / leg.kg!.length) / legs.length;
    // At a steady speed both fit, and only the ground knows when the machine really moved off.
    const legKg =
      Math.abs(byWork[0].kg - byWork[legs.length - 1].kg) / legs.length;
    const timed = misfitKg(byTime) < 0.8 * misfitKg(byWork) - 0.1 * legKg;
    return upperEdge(timed ? byTime : byWork, bounceKg);
  }
}
