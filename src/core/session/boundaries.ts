import {sumOf} from '../collections';
import {MIN_FILL_KG} from '../log/labels';
import type {Draft, TankAssignment} from '../records/types';
import type {SessionRecords} from './records';

/** The machine's sessions on each side of one, nearest first. Each list runs on past those that were discarded. */
export interface Neighbours {
  before: SessionRecords[];
  after: SessionRecords[];
}

export type Side = keyof Neighbours;
type Tank = Draft<TankAssignment>;

/** What a start weight allows for. It differs from the end before it by this much, and is still the same weighing. */
const ALLOWANCES = ['drift', 'zero', 'declined', 'typedFill'];

const allowanceKg = ({notes}: Tank): number =>
  sumOf(notes ?? [], ({on, cause, kg}) =>
    on === 'start' && ALLOWANCES.includes(cause) ? kg : 0,
  );

/** A neighbour's tank once the weight that it shares with `opened` is corrected. One that was weighed anew stays. */
function follow(tank: Tank, side: Side, opened: Tank, edited: Tank): Tank {
  const [own, other] =
    side === 'after'
      ? (['endKg', 'startKg'] as const)
      : (['startKg', 'endKg'] as const);
  const [wasKg, nowKg, itsKg] = [opened[own], edited[own], tank[other]];
  if (wasKg === null || nowKg === null || itsKg === null || wasKg === nowKg) {
    return tank;
  }
  const apartKg = side === 'after' ? allowanceKg(tank) : -allowanceKg(opened);
  const offKg = (kg: number): number => Math.abs(itsKg - apartKg - kg);
  return offKg(wasKg) > MIN_FILL_KG || offKg(nowKg) === 0
    ? tank
    : {...tank, [other]: nowKg + apartKg};
}

/** One field's end is the next one's start. Returns the neighbours on one side whose weights follow an edit. */
export function followers(
  opened: SessionRecords,
  edited: SessionRecords,
  neighbours: Neighbours,
  side: Side,
): SessionRecords[] {
  const [next, ...further] = neighbours[side];
  const tanks = next?.tanks.map((tank, index) => {
    const moved = opened.tanks[index]
      ? follow(tank, side, opened.tanks[index], edited.tanks[index])
      : tank;
    const {startKg, endKg} = tank;
    if (
      moved === tank ||
      next.session.state !== 'discarded' ||
      startKg === null ||
      endKg === null
    ) {
      return moved;
    }
    // A discarded session counts for nothing, so it hands the correction on.
    const byKg = moved.startKg! - startKg + (moved.endKg! - endKg);
    return {...tank, startKg: startKg + byKg, endKg: endKg + byKg};
  });
  if (!next || tanks.every((tank, index) => tank === next.tanks[index])) {
    return [];
  }
  const moved = {...next, tanks};
  return [
    moved,
    ...followers(next, moved, {...neighbours, [side]: further}, side),
  ];
}

export interface Follower {
  side: Side;
  stored: SessionRecords;
  moved: SessionRecords;
}

/** Of the `followers` on a side, the one whose amount counts. */
export function followerOf(
  moves: SessionRecords[],
  neighbours: Neighbours,
  side: Side,
): Follower | undefined {
  const index = moves.findIndex(({session}) => session.state !== 'discarded');
  return (
    moves[index] && {side, stored: neighbours[side][index], moved: moves[index]}
  );
}
