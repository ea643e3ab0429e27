import {useLive} from '../../components/live/useLive';
import {hasZero} from '../../core/live/calibration';
import type {Equipment} from '../../core/records/types';
import type {TankRef} from '../../tasks/scale/adjusting';

export interface WeighedTank extends TankRef {
  label: string;
  zeroed: boolean;
}

/** The tanks that the scale has load cells for; all of them until it has been heard. */
export const useWeighedTanks = (equipment: Equipment): WeighedTank[] =>
  useLive(({scale, scaleTankCount}) =>
    equipment.tankLabels
      .slice(0, Math.min(scaleTankCount ?? Infinity, equipment.tankCount))
      .map((label, tankIndex) => ({
        equipmentId: equipment.id,
        tankIndex,
        label,
        zeroed: !!scale && hasZero(scale, tankIndex),
      })),
  );
