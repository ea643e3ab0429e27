import {lastOf} from './arithmetic';
import {LONG_REST_S, type Calibration, type LogMs} from './entries';
import type {Break, Still} from './Timeline';

/** One tank's weight while it held at a stop. */
export interface Plateau {
  fromAt: LogMs;
  toAt: LogMs;
  kg: number;
  grainKg: number;
  scale: Calibration | null;
  before: Break | null;
  /** The most that the weight moved within two seconds on its way here. */
  suddenKg: number;
  unsure: boolean;
}

const MIN_PLATEAU_MS = 1800;
const LAG_MS = 5500;
const SUDDEN_MS = 2200;

/** The weights that held, and where none did, those at a cut or at the ends of what was heard. */
function findPlateaus(stills: Still[], tank: number, cuts: LogMs[]): Plateau[] {
  const runs: Plateau[] = [];
  for (const {at, seconds, kg: all, grainKg, scale, before, unsure} of stills) {
    const kg = all[tank] ?? null;
    const last = lastOf(runs);
    const toAt = at + seconds * 1000;
    if (kg === null) {
      continue;
    }
    // A rest ends when the other tank changes, or at a tap.
    if (
      last &&
      !before &&
      Math.abs(kg - last.kg) <=
        Math.min(grainKg, last.grainKg) *
          (last.toAt - last.fromAt > 1000 * LONG_REST_S && seconds > 10
            ? 0.5
            : 1)
    ) {
      last.kg += ((kg - last.kg) * (toAt - at)) / (toAt - last.fromAt || 1);
      last.toAt = toAt;
      last.grainKg = Math.min(grainKg, last.grainKg);
    } else {
      runs.push({
        fromAt: at,
        toAt,
        kg,
        grainKg,
        scale,
        before,
        suddenKg: 0,
        unsure: !!unsure,
      });
    }
  }

  const holds = (run?: Plateau): boolean =>
    !!run && run.toAt - run.fromAt >= MIN_PLATEAU_MS;
  const plateaus: Plateau[] = [];
  let suddenKg = 0;
  runs.forEach((run, index) => {
    const next = runs[index + 1] as Plateau | undefined;
    for (let back = index - 1; back >= 0; back--) {
      suddenKg = Math.max(suddenKg, Math.abs(run.kg - runs[back].kg));
      if (run.fromAt - runs[back].fromAt >= SUDDEN_MS * 0.7) {
        break;
      }
    }
    // The first moments of a stop still rock, and count only if no calm follows.
    const first =
      index === 0 &&
      !runs
        .slice(1, 4)
        .some(later => holds(later) && Math.abs(later.kg - run.kg) < 35);
    if (
      holds(run) ||
      first ||
      run.before ||
      !next ||
      next.before ||
      cuts.some(
        cut => cut > run.fromAt && cut < next.fromAt + 1000 && cut <= next.toAt,
      )
    ) {
      const [from, via] = plateaus.slice(-2);
      // A damped scale reaches the end of a step slowly, and may seem to hold on the way.
      if (
        via &&
        !via.before &&
        !run.before &&
        via.toAt - via.fromAt < LAG_MS &&
        Math.abs((run.kg - via.kg) / (via.kg - from.kg) - 0.25) < 0.25 &&
        !cuts.some(cut => cut > via.fromAt && cut < run.fromAt + 1000)
      ) {
        suddenKg = Math.max(suddenKg, plateaus.pop()!.suddenKg);
      }
      plateaus.push({...run, suddenKg});
      suddenKg = 0;
    }
  });
  return plateaus;
}

const found = new WeakMap<Still, {cuts: string; byTank: Plateau[][]}>();

/** They are kept with the stop's last rest, so a stop that is over is gone through once. */
export function plateausOf(
  stills: Still[],
  tank: number,
  allCuts: LogMs[],
): Plateau[] {
  const last = lastOf(stills)!;
  const cuts = allCuts.filter(
    cut => cut > stills[0].at && cut < last.at + 1000,
  );
  if (found.get(last)?.cuts !== cuts.join()) {
    found.set(last, {cuts: cuts.join(), byTank: []});
  }
  return (found.get(last)!.byTank[tank] ??= findPlateaus(stills, tank, cuts));
}
