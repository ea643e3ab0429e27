import {sumOf} from '../collections';
import {lastOf} from '../log/arithmetic';
import type {WeightSample} from '../records/types';
import type {SessionRecords} from './records';
import {SAMPLE_INTERVAL_S} from './Sampler';

export const PLOT_COLUMNS = 72;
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

/** One tank's weight over its saved session, in columns of equal time. */
export function plotColumns(
  {session, loads}: SessionRecords,
  samples: PlotSample[],
  tankIndex: number,
): PlotColumn[] {
  const {startedAt, finishedAt, pauses} = session;
  const columnMs = (finishedAt! + 1 - startedAt) / PLOT_COLUMNS;
  const columnOf = (at: number): number =>
    Math.min(
      PLOT_COLUMNS - 1,
      Math.max(0, Math.floor((at - startedAt) / columnMs)),
    );
  const ownSamples = samples.filter(each => each.tankIndex === tankIndex);
  const ownLoads = loads.filter(each => each.tankIndex === tankIndex);
  return Array.from({length: PLOT_COLUMNS}, (_, column) => {
    const last = lastOf(ownSamples.filter(({at}) => columnOf(at) <= column));
    // Out of applying mode only changes are stored, so the last weight stands until the next.
    const stands =
      last &&
      (last.mode === 'idle' ||
        columnOf(last.at + MAX_SAMPLE_WAIT_MS) >= column);
    return {
      kg: stands ? last.kg : null,
      paused: pauses.some(
        ({fromS, toS}) =>
          columnOf(startedAt + fromS * 1000) <= column &&
          column <= columnOf(startedAt + (toS ?? Infinity) * 1000),
      ),
      loadedKg: sumOf(ownLoads, ({at, addedKg}) =>
        columnOf(at) === column ? addedKg : 0,
      ),
    };
  });
}
