import type {OfferView} from '../../core/session/view';
import {formatIn, type Unit} from '../../core/units';

export const offerAmount = (kg: number, unit: Unit): string =>
  `${kg < 0 ? '−' : '+'}${formatIn(Math.abs(kg), unit).text}`;

export const offerKey = ({tankIndex, id}: OfferView): string =>
  `${tankIndex}.${id}`;

/** Where the amount comes from, when that is not plain. */
export function offerHint({
  kind,
  settled,
  unseen,
  steppedOff,
}: OfferView): string | null {
  if (!settled) {
    return 'Still filling';
  }
  if (steppedOff) {
    return 'Weight came off. Confirm this in place of the last fill.';
  }
  if (kind === 'yard') {
    return 'Heavier than at the last Finish';
  }
  return unseen ? 'The scale was out of touch. Check the amount.' : null;
}
