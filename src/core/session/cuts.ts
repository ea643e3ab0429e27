import {sumOf} from '../collections';
import {lastOf, median} from '../log/arithmetic';
import type {Leg, LogMs} from '../log/entries';
import {kgOf} from '../log/offers';
import {findMove} from '../log/places';
import type {Books} from '../log/reckon';
import type {EpochMs} from '../records/types';
import type {PlotSample} from './plot';
import type {SessionRecords} from './records';
import {metresOf, workSpanOf} from './recordsOf';
import {appliedKgOf, heldKgOf, ownAreaHa} from './totals';
import {startingAt, Weigher, type Memory} from './Weigher';

/** A saved session as it stood at one moment. */
export interface Cut {
  at: EpochMs;
  /** The fills and unloads up to then. */
  loads: SessionRecords['loads'];
  /** What each tank held. Left out, the amounts are shared as the area is. */
  endsKg?: number[];
  /** The part of the area that was done. Left out, the area is shared as the amounts are. */
  areaShare?: number;
  /** Given by the operator, for a session that has no area to share out. */
  typedAreasHa?: number[];
  /** Where work went on. */
  place?: Pick<Leg, 'lat' | 'lon'>;
}

export interface Cutter {
  cutAt(at: EpochMs): Cut;
  /** When the work most likely left the field. */
  likelyAt: EpochMs;
}

/** A sample is a median of 3 s, and bounces. Those this near to each side of a moment bounce less together. */
const SMOOTHING_MS = 25_000;
/** The log has a session if it began no later than this after it. */
const LOG_SLACK_MS = 60_000;

/** The middle of the longest break in the work, or of the session. */
function longestBreakAt({session}: SessionRecords): EpochMs {
  const {startedAt, finishedAt, pauses} = session;
  const [{fromS, toS} = {fromS: 0, toS: (finishedAt! - startedAt) / 1000}] =
    pauses
      .flatMap(pause => (pause.toS === null ? [] : {...pause, toS: pause.toS}))
      .sort((a, b) => b.toS - b.fromS - (a.toS - a.fromS));
  return Math.round(startedAt + 500 * (fromS + toS));
}

/** For a session that the log does not hold. With no samples either, it takes the work to have gone at one pace. */
export function sampleCutter(
  whole: SessionRecords,
  samples: PlotSample[],
): Cutter {
  const {startedAt, finishedAt} = whole.session;
  const byTank = whole.tanks.map(({tankIndex}) =>
    samples.filter(sample => sample.tankIndex === tankIndex),
  );
  // A fill is dated by its answer, which may have come hours after the weight rose.
  const risesAt = whole.loads.map(({tankIndex, addedKg, at: saidAt}) => {
    const earlier = whole.loads.filter(
      load => load.tankIndex === tankIndex && load.at < saidAt,
    );
    const sinceAt = lastOf(earlier)?.at ?? 0;
    let lowKg = Infinity;
    const rise = byTank[tankIndex].find(({kg, at}) => {
      lowKg = at < sinceAt ? kg : Math.min(lowKg, kg);
      return at < saidAt && kg - lowKg > 0.7 * addedKg;
    });
    return rise && addedKg > 100 ? rise.at : saidAt;
  });
  const cutAt = (at: EpochMs): Cut => {
    const loads = whole.loads.filter((_, index) => risesAt[index] <= at);
    const pace = (at - startedAt) / (finishedAt! - startedAt);
    const endsKg = heldKgOf(whole.tanks, loads).map((heldKg, tank) => {
      const before = lastOf(byTank[tank].filter(sample => sample.at <= at));
      const near = byTank[tank].filter(
        each =>
          each.mode === 'applying' && Math.abs(each.at - at) < SMOOTHING_MS,
      );
      return before && near.includes(before)
        ? median(near.map(sample => sample.kg))
        : (before?.kg ?? heldKg - pace * appliedKgOf(whole)[tank]);
    });
    return {at, loads, endsKg};
  };
  return {cutAt, likelyAt: longestBreakAt(whole)};
}

/** Of a silence that the cut falls in, the product that had gone out by then. */
const unheardKg = ({pasts, ground}: Books, tank: number, at: LogMs): number =>
  sumOf(pasts[tank].changes, change => {
    const {place, fromAt, toAt} = change;
    if (place !== 'silence' || at <= fromAt || at >= toAt) {
      return 0;
    }
    const workedM = ground.workedM(fromAt, toAt);
    const share = workedM
      ? ground.workedM(fromAt, at) / workedM
      : (at - fromAt) / (toAt - fromAt);
    return -kgOf(change, 'product') * share;
  });

/** Reads the machine's log with the session's end moved to the cut. Null if the log does not hold the session. */
export function logCutter(
  whole: SessionRecords,
  {equipment, pages}: Required<Memory>,
  fieldHa = 0,
): Cutter | null {
  const {startedAt, finishedAt, flags} = whole.session;
  const weigher = Weigher.of(whole, {equipment, pages, previous: null});
  const {log, standing} = weigher;
  const {taps} = standing;
  const off = (at: LogMs): number => Math.abs(log.dateOf(at) - startedAt);
  const [nearest] = [...taps.said].sort((a, b) => off(a.at) - off(b.at));
  if (
    !nearest ||
    !pages.some(page => page.fromAt <= startedAt + LOG_SLACK_MS) ||
    !pages.some(page => page.toAt >= finishedAt! - LOG_SLACK_MS)
  ) {
    return null;
  }
  const shiftMs = nearest.at - log.dateOf(nearest.at);
  // Its own start tap, if it has one, is no session before it.
  const start = taps.all('start').find(({at}) => off(at) < 1);
  const course = start
    ? taps.courseOf(start.sessionId)
    : startingAt(startedAt + shiftMs);
  const until = (at: EpochMs): Books =>
    weigher.reckon({...course, ends: [], closeAt: at + shiftMs});
  const all = until(finishedAt!);
  if (all.tanks.some(tank => tank.startKg === null)) {
    return null;
  }
  const {ground} = all;
  const span = workSpanOf(all);
  const wholeM = flags.includes('partialArea') ? 0 : ground.workedM(...span);
  const cutAt = (at: EpochMs): Cut => {
    const logAt = at + shiftMs;
    const endsKg = until(at).tanks.map(({startKg, ending, loads}, tank) => {
      const {startKg: wholeStartKg, loads: wholeLoads} = all.tanks[tank];
      // A fill that the cut falls in goes whole to the second part.
      const laterKg = sumOf(loads, ({id, addedKg}) =>
        wholeLoads.some(load => load.id === id && load.at > logAt)
          ? addedKg
          : 0,
      );
      // Drift or a moved zero after the cut is made good in the session's start weight, and so here too.
      const movedKg = ending ? ending.kg - startKg! - laterKg : 0;
      return wholeStartKg! + movedKg - unheardKg(all, tank, logAt);
    });
    const doneM = ground.workedBeforeM[ground.legAt(logAt)];
    const next = ground.workedBeforeM.findIndex(metres => metres > doneM);
    return {
      at,
      loads: whole.loads.filter(load => load.at <= at),
      endsKg,
      areaShare: wholeM ? ground.workedM(span[0], logAt) / wholeM : undefined,
      place: next > 0 ? ground.legs.get(next - 1) : undefined,
    };
  };
  const fieldM = metresOf(fieldHa, equipment.widthM);
  const move = findMove(ground, span, all.course.startAt, fieldM);
  const likelyAt = move ? Math.round(move.at - shiftMs) : longestBreakAt(whole);
  return {cutAt, likelyAt};
}

/**
 * For fields worked as one: each tank's amount is shared by area. The first field has the fills up to the last that
 * it needed. `firstHa` serves if the session has no area.
 */
export function cutByArea(
  whole: SessionRecords,
  secondHa: number,
  firstHa: number,
): Cut {
  const {startedAt, finishedAt} = whole.session;
  const wholeHa = ownAreaHa(whole.session);
  const areaShare = 1 - secondHa / (wholeHa ?? firstHa + secondHa);
  const neededKg = appliedKgOf(whole).map(kg => areaShare * kg);
  const loads = [...whole.loads];
  const enough = (heldKg: number, tank: number): boolean =>
    heldKg >= neededKg[tank];
  while (
    loads.length &&
    heldKgOf(whole.tanks, loads.slice(0, -1)).every(enough)
  ) {
    loads.pop();
  }
  const pacedAt = Math.round(startedAt + areaShare * (finishedAt! - startedAt));
  const nextAt = whole.loads[loads.length]?.at ?? finishedAt!;
  const at = Math.min(nextAt - 1, Math.max(pacedAt, lastOf(loads)?.at ?? 0));
  const typedAreasHa = wholeHa ? undefined : [firstHa, secondHa];
  return {at: Math.max(startedAt + 1, at), loads, areaShare, typedAreasHa};
}
