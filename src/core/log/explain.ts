import {sumOf} from '../collections';
import {attachFills, attachUnload, loadsOf} from './answers';
import {historiesOf, type History, type Weight} from './changes';
import type {Ground} from './Ground';
import {give, isRise, type Explained, type Load} from './labels';
import {kgOf} from './offers';
import {labelSilences} from './silences';
import type {Context} from './slope';
import type {Taps} from './Taps';
import type {Timeline} from './Timeline';
import {labelVisitors, looksLikePerson, PERSON_KG} from './visitors';

/** Sun or dew moves a reading more slowly than this, and any meter or leak more quickly. */
const DRIFT_KG_PER_S = 0.02;

/** One tank's past, with every change of weight labelled. */
export interface Explanation {
  weights: Weight[];
  changes: Explained[];
  loads: Load[];
}

interface Setting {
  ground: Ground;
  taps: Taps;
  delivery: boolean;
}

const isSlow = ({kg, heldS}: Explained): boolean =>
  Math.abs(kg) < DRIFT_KG_PER_S * heldS;

const isSmall = ({kg, grainKg}: Explained): boolean =>
  Math.abs(kg) <= 2 + 1.3 * grainKg;

/** The first step of a slow flow also follows a long rest, but the second comes quickly. */
const isDrift = (change: Explained, next: Explained | undefined): boolean =>
  change.place === 'stop' &&
  !change.doubtKg &&
  isSmall(change) &&
  isSlow(change) &&
  (next?.place !== 'stop' || !isSmall(next) || isSlow(next));

/** Says what each change of a tank's weight was, by all that came before and after it. */
export function explain(
  {weights, changes: raw}: History,
  tank: number,
  {ground, taps, delivery}: Setting,
): Explanation {
  const changes = raw.map((change): Explained =>
    Object.assign({shares: [], leftKg: change.kg}, change),
  );
  const hearing = {tank, changes, weights, taps};
  const loads = loadsOf(hearing);
  changes.forEach((change, index) => {
    if (change.place === 'tare' || isDrift(change, changes[index + 1])) {
      give(change, change.place === 'tare' ? 'zero' : 'drift');
    }
  });
  labelSilences(changes, ground, taps);
  for (const load of loads.filter(each => each.saidKg < 0)) {
    attachUnload(hearing, load, delivery);
  }
  labelVisitors(changes, taps, delivery);
  attachFills(
    hearing,
    loads.filter(load => load.saidKg > 0),
  );
  for (const change of changes) {
    const open =
      isRise(change) ||
      (change.suspect && Math.abs(change.leftKg) > change.doubtKg);
    give(change, open ? 'unknown' : 'product');
  }
  return {weights, changes, loads};
}

interface Telling {
  history: History;
  past: Explanation;
}

/** How often a person's weight came or went unpaired, or had to be put down to slope. */
const odditiesIn = (tanks: Telling[]): number =>
  sumOf(tanks, ({past: {changes, weights}}) => {
    const lone = changes.filter(
      change =>
        looksLikePerson({...change, leftKg: change.kg}) &&
        !kgOf(change, 'visitor'),
    );
    const banked = changes.filter(
      (_, index) => weights[index + 1].sagKg > PERSON_KG.min,
    );
    return lone.length + new Set(banked.map(change => change.stopAt)).size;
  });

/**
 * Each tank's history, explained. Somebody who gets on as the machine moves off, or off as it stops, weighs the
 * same as a slope there. So the stops are tried as level too, and the less odd story stands.
 */
export function likeliestHistories(
  timeline: Timeline,
  context: Setting & Pick<Context, 'edges' | 'cuts'>,
  tankCount: number,
): Telling[] {
  const explained = (mostSagKg: number): Telling[] =>
    historiesOf(timeline, {...context, mostSagKg}, tankCount).map(
      (history, tank) => ({history, past: explain(history, tank, context)}),
    );
  const sloped = explained(Infinity);
  const level = odditiesIn(sloped) ? explained(PERSON_KG.min) : sloped;
  return odditiesIn(level) < odditiesIn(sloped) ? level : sloped;
}
