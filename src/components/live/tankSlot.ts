import {tankFigure, type Figure} from '../../core/live/figures';
import type {Unit} from '../../core/units';
import type {LiveState} from '../../tasks/scale/liveState';

/** What a card knows of its tank, none of which changes with a frame. */
export interface TankSlot {
  index: number;
  label: string;
  productName: string | null;
  capacityKg: number | null;
  typedKg: number | null;
  /** It will not last another round. */
  low: boolean;
  unit: Unit;
}

export const figureOf = (state: LiveState, slot: TankSlot): Figure | null =>
  tankFigure(state, slot.index, slot.typedKg);

/** Null while either tank's weight is unknown. */
export function allFigures(
  state: LiveState,
  slots: TankSlot[],
): Figure[] | null {
  const figures = slots.map(slot => figureOf(state, slot));
  return figures.every(figure => figure !== null) ? figures : null;
}

export interface FaceProps {
  slot: TankSlot;
  fontSize: number;
  /** The room to keep for the weight, in font sizes. */
  digitsEm: number;
}
