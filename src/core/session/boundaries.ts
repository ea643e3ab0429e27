import {sumOf} from '../collections';
import {MIN_FILL_KG} from '../log/labels';
import type {SessionRecords} from './records';

/** The machine's sessions on each side of one, nearest first. Each list runs on past those that were discarded. */
export type Neighbours = Record<Side, SessionRecords[]>;
export type Side = 'before' | 'after';
type Weighed = Pick<
  SessionRecords['tanks'][number],
  'startKg' | 'endKg' | 'notes'
>;

/** What a start weight allows for. It differs from the end before it by this much, and is still the same weighing. */
const ALLOWANCES = ['drift', 'zero', 'declined', 'typedFill'];

const allowanceKg = ({notes}: Weighed): number =>
  sumOf(notes ?? [], ({on, cause, kg}) =>
    on === 'start' && ALLOWANCES.includes(cause) ? kg : 0,
  );

/** One field's end is the next one's start. Returns those of the neighbours on one side whose weights follow an edit. */
export function followers(
  opened: {tanks: Weighed[]},
  edited: SessionRecords,
  [next, ...further]: SessionRecords[],
  side: Side,
): SessionRecords[] {
  const [own, its] =
    side === 'after'
      ? (['endKg', 'startKg'] as const)
      : (['startKg', 'endKg'] as const);
  const tanks = next?.tanks.map((tank, index) => {
    const was = opened.tanks[index];
    const [wasKg, nowKg, itsKg] = [
      was?.[own],
      edited.tanks[index]?.[own],
      tank[its],
    ];
    if (!was || wasKg === null || nowKg === null || itsKg === null) {
      return tank;
    }
    const sharedKg =
      itsKg + (side === 'after' ? -allowanceKg(tank) : allowanceKg(was));
    const byKg = nowKg - sharedKg;
    // One that was weighed anew stays.
    if (wasKg === nowKg || !byKg || Math.abs(sharedKg - wasKg) > MIN_FILL_KG) {
      return tank;
    }
    // A discarded session counts for nothing, so it hands the correction on.
    const handsOn = next.session.state === 'discarded' && tank[own] !== null;
    return {
      ...tank,
      [its]: nowKg + (itsKg - sharedKg),
      ...(handsOn && {[own]: tank[own]! + byKg}),
    };
  });
  if (!next || tanks.every((tank, index) => tank === next.tanks[index])) {
    return [];
  }
  const moved = {...next, tanks};
  return [moved, ...followers(next, moved, further, side)];
}
