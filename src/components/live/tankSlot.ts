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
