import {lastOf} from './arithmetic';
import {LONG_REST_S, type LogMs} from './entries';
import type {Break, Gauge, Still, Stop} from './Timeline';

/** One tank's weight while it held at a stop. */
export interface Plateau {
  fromAt: LogMs;
  toAt: LogMs;
  kg: number;
  grainKg: number;
  scale: Gauge | null;
  before: Break | null;
  /** The most that the weight moved within two seconds on its way here. */
  suddenKg: number;
  unsure: boolean;
}

const MIN_PLATEAU_MS = 1800;
const LAG_MS = 5500;
const SUDDEN_MS = 1500;
/** Braking and pulling away rock the load by up to this much, for this many runs, none of which lasts this long. */
const ROCKING = {kg: 35, runs: 4, ms: 4000};

const lengthOf = (run: Plateau): number => run.toAt - run.fromAt;
const holds = (run: Plateau): boolean => lengthOf(run) >= MIN_PLATEAU_MS;

/** A rest also ends at a tap, or when the other tank changes. */
function runsOf(stills: Still[], tank: number): Plateau[] {
  const runs: Plateau[] = [];
  for (const {at, seconds, kg: all, grainKg, scale, before, unsure} of stills) {
    const [kg, last, toAt] = [all[tank]!, lastOf(runs), at + seconds * 1000];
    const sharp = last && lengthOf(last) > 1000 * LONG_REST_S && seconds > 10;
    if (
      last &&
      !before &&
      Math.abs(kg - last.kg) <=
        Math.min(grainKg, last.grainKg) * (sharp ? 0.5 : 1)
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
  return runs;
}

/** How many of these first runs are only the load rocking, before it comes to rest. */
function rocking(runs: Plateau[]): number {
  const lengthsMs = runs
    .slice(0, ROCKING.runs + 1)
    .map(run => Math.min(ROCKING.ms, lengthOf(run)));
  const calm = lengthsMs.indexOf(Math.max(...lengthsMs));
  const near = (run: Plateau): boolean =>
    Math.abs(run.kg - runs[calm].kg) < ROCKING.kg;
  return calm > 0 &&
    holds(runs[calm]) &&
    runs.slice(0, calm).every(near) &&
    !runs.slice(0, calm + 1).some(run => run.before)
    ? calm
    : 0;
}

/** The weights that held, and where none did, those at a cut or at the ends of what was heard. */
function findPlateaus(
  all: Plateau[],
  cuts: LogMs[],
  leaves: boolean,
): Plateau[] {
  const runs = all.slice(
    rocking(all),
    all.length - (leaves ? rocking([...all].reverse()) : 0),
  );
  const isCut = (run: Plateau, next: Plateau): boolean =>
    cuts.some(
      cut => cut > run.fromAt && cut < next.fromAt + 1000 && cut <= next.toAt,
    );
  const plateaus: Plateau[] = [];
  let suddenKg = 0;
  runs.forEach((run, index) => {
    const next = runs[index + 1] as Plateau | undefined;
    for (let back = index - 1; back >= 0; back--) {
      suddenKg = Math.max(suddenKg, Math.abs(run.kg - runs[back].kg));
      if (run.fromAt - runs[back].fromAt >= SUDDEN_MS) {
        break;
      }
    }
    if (
      holds(run) ||
      !index ||
      run.before ||
      !next ||
      next.before ||
      isCut(run, next)
    ) {
      const [from, via] = plateaus.slice(-2);
      const rest = via && (run.kg - via.kg) / (via.kg - from.kg);
      // A damped scale reaches the end of a step slowly, and may seem to hold on the way.
      if (
        rest > 0 &&
        lengthOf(via) < (rest < 0.5 ? LAG_MS : LAG_MS / 2) &&
        !via.before &&
        !run.before &&
        !isCut(via, run)
      ) {
        suddenKg = Math.max(suddenKg, plateaus.pop()!.suddenKg);
      }
      run.suddenKg = suddenKg;
      plateaus.push(run);
      suddenKg = 0;
    }
  });
  return plateaus;
}

const found = new WeakMap<Still, {key: string; byTank: Plateau[][]}>();

/** They are kept with the stop's last rest, so a stop that is over is gone through once. `leaves` says that driving follows. */
export function plateausOf(
  {stills}: Stop,
  tank: number,
  allCuts: LogMs[],
  leaves: boolean,
): Plateau[] {
  const last = lastOf(stills)!;
  const cuts = allCuts.filter(
    cut => cut > stills[0].at && cut < last.at + 1000,
  );
  const key = `${leaves} ${cuts.join()}`;
  if (found.get(last)?.key !== key) {
    found.set(last, {key, byTank: []});
  }
  return (found.get(last)!.byTank[tank] ??= findPlateaus(
    runsOf(stills, tank),
    cuts,
    leaves,
  ));
}
