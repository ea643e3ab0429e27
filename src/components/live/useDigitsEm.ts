import {useRef} from 'react';
import {widthEm} from '../../core/live/figures';
import {KG} from '../../core/units';
import type {LiveState} from '../../tasks/scale/liveState';
import {figureOf, type TankSlot} from './tankSlot';
import {useLive} from './useLive';

const FOUR_DIGITS_EM = widthEm(9999, KG);
/** A weight must fall this far below a digit's edge before the cards take the room back. */
const SHRINK_MARGIN = 1.25;

const widest = (state: LiveState, slots: TankSlot[], margin: number): number =>
  Math.max(
    FOUR_DIGITS_EM,
    ...slots.flatMap(slot => [
      widthEm(slot.capacityKg ?? 0, slot.unit),
      widthEm(margin * (figureOf(state, slot)?.kg ?? 0), slot.unit),
    ]),
  );

/** The room to keep for the weights, in font sizes: enough for full tanks, so that the cards hold still. */
export function useDigitsEm(slots: TankSlot[]): number {
  const heldEm = useRef(0);
  return useLive(state => {
    const ampleEm = Math.min(
      heldEm.current,
      widest(state, slots, SHRINK_MARGIN),
    );
    heldEm.current = Math.max(widest(state, slots, 1), ampleEm);
    return heldEm.current;
  });
}
