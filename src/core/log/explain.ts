import {attachFills, attachUnload, loadsOf} from './answers';
import type {History, Weight} from './changes';
import type {Ground} from './Ground';
import {give, isRise, type Explained, type Load} from './labels';
import {labelSilences} from './silences';
import type {Taps} from './Taps';
import {labelVisitors} from './visitors';

/** Sun or dew moves a reading more slowly than this, and any meter or leak more quickly. */
const DRIFT_KG_PER_S = 0.02;

/** One tank's past, with every change of weight labelled. */
export interface Explanation {
  weights: Weight[];
  changes: Explained[];
  loads: Load[];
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
  {ground, taps, delivery}: {ground: Ground; taps: Taps; delivery: boolean},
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
