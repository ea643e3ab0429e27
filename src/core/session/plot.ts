import type {WeightSample} from '../records/types';
import {SAMPLE_INTERVAL_S} from './Sampler';
import type {SessionRecords} from './records';

/** Samples come every 5 s while applying, so a longer wait than this is a gap in the record. */
const MAX_SAMPLE_WAIT_MS = 3 * SAMPLE_INTERVAL_S * 1000;

export type PlotSample = Pick<WeightSample, 'tankIndex' | 'kg' | 'at' | 'mode'>;

interface PlotColumn {
  /** Null where the scale gave nothing. */
  kg: number | null;
  paused: boolean;
  /** The sum of the fills and unloads recorded in this column's time. */
  loadedKg: number;
}

/** One tank's weight over its session, in columns of equal time. */
export function plotColumns(
  {session, loads}: SessionRecords,
  samples: PlotSample[],
  tankIndex: number,
  count: number,
): PlotColumn[] {
  const own = samples.filter(sample => sample.tankIndex === tankIndex);
  const {startedAt, pauses} = session;
  const endAt = Math.max(
    session.finishedAt ?? 0,
    own[own.length - 1]?.at ?? 0,
    startedAt + 1,
  );
  const columnMs = (endAt - startedAt) / count;
  const columnOf = (at: number): number =>
    Math.min(count - 1, Math.max(0, Math.floor((at - startedAt) / columnMs)));
  let next = 0;
  return Array.from({length: count}, (_, column): PlotColumn => {
    const fromAt = startedAt + column * columnMs;
    const first = next;
    while (next < own.length && columnOf(own[next].at) <= column) {
      next++;
    }
    const inside = own.slice(first, next);
    // Out of applying mode only changes are stored, so the last weight stands until the next.
    const before = own[first - 1];
    const stands =
      before &&
      (before.mode === 'idle' || fromAt - before.at <= MAX_SAMPLE_WAIT_MS);
    return {
      kg: inside.length
        ? inside.reduce((sum, {kg}) => sum + kg, 0) / inside.length
        : stands
          ? before.kg
          : null,
      paused: pauses.some(
        ({fromS, toS}) =>
          columnOf(startedAt + fromS * 1000) <= column &&
          column <= columnOf(startedAt + (toS ?? Infinity) * 1000),
      ),
      loadedKg: loads.reduce(
        (sum, load) =>
          sum +
          (load.tankIndex === tankIndex && columnOf(load.at) === column
            ? load.addedKg
            : 0),
        0,
      ),
    };
  });
}
