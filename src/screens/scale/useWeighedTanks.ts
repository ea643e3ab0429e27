import {useLive} from '../../components/live/useLive';
import type {Equipment} from '../../core/records/types';

/** The labels of the tanks that the scale has load cells for; all of them until it has been heard. */
export function useWeighedTanks({tankLabels, tankCount}: Equipment): string[] {
  const scaleTankCount = useLive(state => state.scaleTankCount);
  return tankLabels.slice(0, Math.min(tankCount, scaleTankCount ?? tankCount));
}
