import {useLive} from '../../components/live/useLive';
import {sum} from '../../core/collections';
import {tankFigure} from '../../core/live/figures';
import {formatIn} from '../../core/units';
import {useRecording} from '../apply/useRecording';
import type {TankNames} from '../session/useSessionNames';

interface FillWords {
  holds: string | null;
  /** Null with no capacity to go by. */
  room: string | null;
  /** Null with no rate to go by, or no field left. */
  toFinish: string | null;
  /** `toFinish` is for both tanks together. */
  shared: boolean;
}

/** Each tank's figures for a fill. They go by the live weight, so that they count down with the auger. */
export function useFillFigures(tanks: TankNames[]): FillWords[] {
  const typedKg = useRecording(({view}) =>
    view.tanks.map(tank => tank.typedKg),
  );
  const needs = useRecording(({view}) =>
    view.products.flatMap(product =>
      product.supplies.map(({tankIndexes, needKg}) => ({tankIndexes, needKg})),
    ),
  );
  return useLive(state => {
    const heldKg =
      typedKg?.map((kg, index) => tankFigure(state, index, kg)?.kg) ?? [];
    return tanks.map(({unit}, index) => {
      const kg = heldKg[index];
      const show = (amountKg: number | null | undefined): string | null =>
        kg === undefined || typeof amountKg !== 'number'
          ? null
          : formatIn(Math.max(0, amountKg), unit).text;
      const capacityKg = state.equipment?.capacitiesKg[index];
      const {tankIndexes = [], needKg} =
        needs?.find(need => need.tankIndexes.includes(index)) ?? {};
      const suppliedKg = sum(tankIndexes.map(each => heldKg[each] ?? 0));
      return {
        holds: show(kg),
        room: show(capacityKg && capacityKg - (kg ?? 0)),
        toFinish: show(needKg && needKg - suppliedKg),
        shared: tankIndexes.length > 1,
      };
    });
  });
}
