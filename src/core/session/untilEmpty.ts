import type {LiveWeights} from '../sync/live';
import {shortest, standsOut} from './advice';
import type {SessionView} from './view';

/** A pace needs a turn or two in it. */
const PACE_KNOWN_S = 120;

/** What a tender's driver needs to time a refill. */
export function untilEmpty({
  session,
  applyingS,
  products,
}: SessionView): LiveWeights['untilEmpty'] {
  const supplies = products.flatMap(product => product.supplies);
  const first = shortest(supplies);
  const {state, measuredAreaHa, flags} = session;
  const paced =
    state === 'applying' &&
    applyingS >= PACE_KNOWN_S &&
    !flags.includes('partialArea');
  const minutesPerHa =
    paced && measuredAreaHa && applyingS / 60 / measuredAreaHa;
  return (
    first && {
      tankIndex: standsOut(first, supplies) ? first.tankIndexes[0] : null,
      areaHa: first.rangeHa,
      minutes: minutesPerHa ? first.rangeHa * minutesPerHa : null,
      enough: supplies.every(supply => supply.toLoadKg === 0),
    }
  );
}
