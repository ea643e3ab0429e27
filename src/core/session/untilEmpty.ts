import type {LiveWeights} from '../sync/live';
import {standsOut} from './advice';
import type {SessionView} from './view';

/** A pace needs a turn or two in it. */
const PACE_KNOWN_S = 120;

/** What a tender's driver needs to time a refill. */
export function untilEmpty({
  session,
  applyingS,
  products,
  firstEmpty,
}: SessionView): LiveWeights['untilEmpty'] {
  if (!firstEmpty) {
    return null;
  }
  const supplies = products.flatMap(product => product.supplies);
  const {state, measuredAreaHa, flags} = session;
  const paced =
    state === 'applying' &&
    applyingS >= PACE_KNOWN_S &&
    !flags.includes('partialArea');
  return {
    tankIndex: standsOut(firstEmpty, supplies)
      ? firstEmpty.tankIndexes[0]
      : null,
    areaHa: firstEmpty.rangeHa,
    minutes:
      paced && measuredAreaHa
        ? (firstEmpty.rangeHa / measuredAreaHa) * (applyingS / 60)
        : null,
    enough: supplies.every(supply => supply.toLoadKg === 0),
  };
}
