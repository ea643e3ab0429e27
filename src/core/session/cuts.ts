import {sumOf} from '../collections';
import {lastOf, median} from '../log/arithmetic';
import {Edges} from '../log/Edges';
import type {Leg, LogMs} from '../log/entries';
import {MachineLog} from '../log/MachineLog';
import {kgOf} from '../log/offers';
import type {Page} from '../log/pages';
import {findMove} from '../log/places';
import {reckon, type Books} from '../log/reckon';
import type {EpochMs} from '../records/types';
import type {PlotSample} from './plot';
import type {SessionRecords} from './records';
import {hectares, workSpanOf} from './recordsOf';
import {appliedKgOf, ownAreaHa} from './totals';
import {startingAt} from './Weigher';

/** A saved session as it stood at one moment. */
export interface Cut {
  at: EpochMs;
  /** What each tank held. */
  endsKg: number[];
  /** The fills and unloads up to then. */
  loadIds: string[];
  /** The part of the area that was done. */
  areaShare: number;
  /** The weights follow from the area, and were never on the scale. */
  byArea?: true;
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

const idsUntil = ({loads}: SessionRecords, at: EpochMs): string[] =>
  loads.filter(load => load.at <= at).map(load => load.id);

/** Each tank's start weight, with these of its loads. */
const heldKgOf = (
  {tanks, loads}: SessionRecords,
  loadIds: string[],
): number[] =>
  tanks.map(
    ({tankIndex, startKg}) =>
      (startKg ?? 0) +
      sumOf(loads, load =>
        load.tankIndex === tankIndex && loadIds.includes(load.id)
          ? load.addedKg
          : 0,
      ),
  );

/** Stands in for the share of the area where the driving is not known. */
function productShare(
  whole: SessionRecords,
  {endsKg, loadIds}: Pick<Cut, 'endsKg' | 'loadIds'>,
): number {
  const usedKg = sumOf(
    heldKgOf(whole, loadIds),
    (kg, tank) => kg - endsKg[tank],
  );
  const share = usedKg / sumOf(appliedKgOf(whole), kg => kg);
  return Math.max(0, Math.min(1, share || 0));
}

/** The middle of the longest break in the work, or of the session. */
function longestBreakAt({session}: SessionRecords): EpochMs {
  const {startedAt, finishedAt, pauses} = session;
  const [longest] = pauses
    .flatMap(({fromS, toS}) => (toS === null ? [] : {fromS, toS}))
    .sort((a, b) => b.toS - b.fromS - (a.toS - a.fromS));
  return Math.round(
    longest
      ? startedAt + 500 * (longest.fromS + longest.toS)
      : (startedAt + finishedAt!) / 2,
  );
}

/** For a session that the log does not hold. With no samples either, it takes the work to have gone at one pace. */
export function sampleCutter(
  whole: SessionRecords,
  samples: PlotSample[],
): Cutter {
  const {session, tanks, loads} = whole;
  const byTank = tanks.map(({tankIndex}) =>
    samples.filter(sample => sample.tankIndex === tankIndex),
  );
  // A fill is dated by its answer, which may have come hours after the weight rose.
  const dated = loads.map(load => {
    const lastAt = lastOf(
      loads.filter(
        ({tankIndex, at}) => tankIndex === load.tankIndex && at < load.at,
      ),
    )?.at;
    let lowKg = Infinity;
    const rise = byTank[load.tankIndex].find(({kg, at}) => {
      lowKg = at < (lastAt ?? 0) ? kg : Math.min(lowKg, kg);
      return at < load.at && kg - lowKg > 0.7 * load.addedKg;
    });
    return rise && load.addedKg > 100 ? {...load, at: rise.at} : load;
  });
  const cutAt = (at: EpochMs): Cut => {
    const loadIds = idsUntil({...whole, loads: dated}, at);
    const pace =
      (at - session.startedAt) / (session.finishedAt! - session.startedAt);
    const endsKg = heldKgOf(whole, loadIds).map((heldKg, tank) => {
      const before = lastOf(byTank[tank].filter(sample => sample.at <= at));
      if (!before) {
        return heldKg - pace * appliedKgOf(whole)[tank];
      }
      const near = byTank[tank].filter(
        sample =>
          sample.mode === 'applying' && Math.abs(sample.at - at) < SMOOTHING_MS,
      );
      return near.includes(before)
        ? median(near.map(sample => sample.kg))
        : before.kg;
    });
    const areaShare = productShare(whole, {endsKg, loadIds});
    return {at, endsKg, loadIds, areaShare};
  };
  return {cutAt, likelyAt: longestBreakAt(whole)};
}

/** Of a silence that the cut falls in, the product that had gone out by then. */
function unheardKg({pasts, ground}: Books, tank: number, at: LogMs): number {
  return sumOf(pasts[tank].changes, change => {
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
}

/** Reads the machine's log with the session's end moved to the cut. Null if the log does not hold the session. */
export function logCutter(
  whole: SessionRecords,
  pages: Page[],
  {widthM, fieldHa}: {widthM: number | null; fieldHa: number | undefined},
): Cutter | null {
  const {session, tanks} = whole;
  const {startedAt, equipmentId, delivery} = session;
  const log = new MachineLog({equipmentId, deviceId: '', newId: () => ''}, 0);
  log.read(pages, null, widthM);
  const {timeline} = log;
  const off = (at: LogMs): number => Math.abs(log.dateOf(at) - startedAt);
  const [nearest] = [...timeline.said].sort((a, b) => off(a.at) - off(b.at));
  if (
    !nearest ||
    !pages.some(page => page.fromAt <= startedAt + LOG_SLACK_MS) ||
    !pages.some(page => page.toAt >= session.finishedAt! - LOG_SLACK_MS)
  ) {
    return null;
  }
  const shiftMs = nearest.at - log.dateOf(nearest.at);
  const edges = new Edges(timeline);
  const until = (at: EpochMs): Books =>
    reckon(timeline, edges, {
      courseIn: taps => ({
        ...startingAt(startedAt + shiftMs),
        // Its own start tap, if it has one, is no session before it.
        ...taps.courseOf(
          taps.all('start').find(start => off(start.at) < 1)?.sessionId ?? '',
        ),
        ends: [],
        closeAt: at + shiftMs,
      }),
      tankCount: tanks.length,
      delivery,
      previous: null,
    });
  const all = until(session.finishedAt!);
  const {ground} = all;
  const span = workSpanOf(all);
  if (all.tanks.some(tank => tank.startKg === null)) {
    return null;
  }
  const cutAt = (at: EpochMs): Cut => {
    const books = until(at);
    const logAt = at + shiftMs;
    const endsKg = books.tanks.map(({startKg, ending, loads}, tank) => {
      const wholeStartKg = all.tanks[tank].startKg!;
      // A fill that the cut falls in goes whole to the second part.
      const later = loads.filter(({id}) =>
        all.tanks[tank].loads.some(load => load.id === id && load.at > logAt),
      );
      // Drift or a moved zero after the cut is made good in the session's start weight, and so here too.
      return startKg === null || !ending
        ? wholeStartKg
        : ending.kg +
            (wholeStartKg - startKg) -
            sumOf(later, load => load.addedKg) -
            unheardKg(all, tank, logAt);
    });
    const loadIds = idsUntil(whole, at);
    const measured =
      ground.workedM(...span) > 0 && !session.flags.includes('partialArea');
    const next = ground.workedBeforeM.findIndex(
      metres => metres > ground.workedBeforeM[ground.legAt(logAt)],
    );
    return {
      at,
      endsKg,
      loadIds,
      areaShare: measured
        ? ground.workedM(span[0], logAt) / ground.workedM(...span)
        : productShare(whole, {endsKg, loadIds}),
      place: next > 0 ? ground.legs.get(next - 1) : undefined,
    };
  };
  const fieldM = fieldHa && widthM ? fieldHa / hectares(1, widthM) : null;
  const move = findMove(ground, span, all.course.startAt, fieldM);
  return {
    cutAt,
    likelyAt: move ? Math.round(move.at - shiftMs) : longestBreakAt(whole),
  };
}

/** The moment only deals out the fills, so a hundredth of the session is near enough. */
const HALVINGS = 7;

/**
 * For fields worked as one: each tank's amount is shared by area. The first field ends when its share had gone out, so
 * that the fills up to then can have supplied it. `firstHa` serves if the session has no area.
 */
export function cutByArea(
  whole: SessionRecords,
  {cutAt}: Cutter,
  secondHa: number,
  firstHa: number,
): Cut {
  const wholeHa = ownAreaHa(whole.session);
  const share = 1 - secondHa / (wholeHa ?? firstHa + secondHa);
  let [at, lastAt] = [whole.session.startedAt + 1, whole.session.finishedAt!];
  for (let round = 0; round < HALVINGS; round++) {
    const middle = Math.floor((at + lastAt) / 2);
    [at, lastAt] =
      productShare(whole, cutAt(middle)) < share
        ? [middle, lastAt]
        : [at, middle];
  }
  const appliedKg = appliedKgOf(whole);
  const loadIds = idsUntil(whole, at);
  const leftKg = (): number[] =>
    heldKgOf(whole, loadIds).map((kg, tank) => kg - share * appliedKg[tank]);
  // One tank may have run ahead of the other.
  for (const {id, tankIndex} of whole.loads) {
    if (leftKg()[tankIndex] < 0 && !loadIds.includes(id)) {
      loadIds.push(id);
    }
  }
  return {
    at,
    endsKg: leftKg(),
    loadIds,
    areaShare: share,
    byArea: true,
    typedAreasHa: wholeHa ? undefined : [firstHa, secondHa],
  };
}
