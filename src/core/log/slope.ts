import {groupBy, sumOf} from '../collections';
import {lastOf} from './arithmetic';
import {sagShareAt, type Edge, type Side} from './edge';
import type {Edges} from './Edges';
import type {LogMs, Span} from './entries';
import type {Ground} from './Ground';
import {plateausOf, type Plateau} from './plateaus';
import type {Piece, Stop} from './Timeline';

/** A machine can be parked on a bank of 15°. */
const BANK_SAG = 0.035;
const MIN_JUMP_KG = 30;
/** A shorter drive is too short to show that nothing went out. */
const ROAD = {leastLegs: 12, mostWorkedM: 30};

/** A stop as one tank weighed it. */
export interface Stay {
  stop: Stop;
  plateaus: Plateau[];
  /** The weights under way that lead into it and out of it, where they can be its own read on a slope. */
  into: Side | null;
  outOf: Side | null;
}

/** Null unless the reading can be the edge's weight, read on a slope that takes up to `sag` off it. */
function sideOf(
  edge: Edge | null,
  {kg, grainKg}: Plateau,
  sag: number,
): Side | null {
  const roomKg = Math.max(MIN_JUMP_KG / 2, 3 * (edge?.errorKg ?? 0) + grainKg);
  return edge &&
    kg - edge.kg < roomKg &&
    edge.kg - kg < 2 * roomKg + sag * Math.abs(kg)
    ? {edge, readKg: kg}
    : null;
}

export function stayAt(
  [before, stop, after]: [Piece | undefined, Stop, Piece | undefined],
  {edges, cuts}: {edges: Edges; cuts: LogMs[]},
  tank: number,
): Stay {
  const plateaus = plateausOf(stop, tank, cuts, after?.kind === 'stretch');
  const edgeIn =
    before?.kind === 'stretch' && !stop.stills[0].before
      ? edges.at(before, before.to, tank)
      : null;
  const edgeOut =
    after?.kind === 'stretch' && !after.before
      ? edges.at(after, after.from, tank)
      : null;
  const into = sideOf(edgeIn, plateaus[0], BANK_SAG);
  // The way in may have shown the slope here, and then the way out has less room.
  const sag = into ? sagShareAt([into]) : 0;
  const mostSag = into
    ? sag + (3 * into.edge.errorKg) / Math.abs(into.edge.kg)
    : BANK_SAG;
  const outOf = sideOf(edgeOut, lastOf(plateaus)!, Math.min(BANK_SAG, mostSag));
  const fell =
    outOf &&
    outOf.readKg / (1 - sag) - outOf.edge.kg >=
      MIN_JUMP_KG + 3 * Math.hypot(outOf.edge.errorKg, edgeIn?.errorKg ?? 0);
  return {stop, plateaus, into, outOf: fell ? null : outOf};
}

const sidesOf = (stays: Stay[], ...ways: ('into' | 'outOf')[]): Side[] =>
  stays.flatMap(stay => ways.flatMap(way => stay[way] ?? []));

/** How the later stop's reading compares with the earlier's, if only a road lies between them. Slope alone makes that differ. */
function ratioAcross(from: Stay[], to: Stay[], ground: Ground): number | null {
  const way: Span = [lastOf(from[0].plateaus)!.toAt, to[0].plateaus[0].fromAt];
  const [before, after] = [sidesOf(from, 'outOf'), sidesOf(to, 'into')];
  const edgeKg = (sides: Side[]): number => sumOf(sides, ({edge}) => edge.kg);
  const readKg = (sides: Side[]): number => sumOf(sides, side => side.readKg);
  const errorKg = sumOf([...before, ...after], ({edge}) => edge.errorKg);
  const isRoad =
    before.length === from.length &&
    after.length === from.length &&
    ground.legAt(way[1]) - ground.legAt(way[0]) >= ROAD.leastLegs &&
    ground.workedM(...way) < ROAD.mostWorkedM &&
    ground.blindShare(...way) < 0.5 &&
    Math.abs(edgeKg(after) - edgeKg(before)) < 2 * errorKg;
  return isRoad && readKg(before) > 0 ? readKg(after) / readKg(before) : null;
}

/**
 * The share of the true weight that the cells read at each stop. All tanks stand on the same slope, and stops
 * with only a road between them hold the same weight, so each such group is judged as one.
 */
export function tiltsOf(all: Stay[], ground: Ground): Map<Stop, number> {
  const groups: {stop: Stop; stays: Stay[]; tilt: number}[][] = [];
  for (const [stop, stays] of groupBy(all, stay => stay.stop)) {
    const last = lastOf(lastOf(groups) ?? []);
    const ratio = last && ratioAcross(last.stays, stays, ground);
    if (!ratio) {
      groups.push([]);
    }
    lastOf(groups)!.push({stop, stays, tilt: ratio ? last.tilt * ratio : 1});
  }
  return new Map(
    groups.flatMap(group => {
      const flattest = Math.max(...group.map(({tilt}) => tilt));
      const sides = group.flatMap(({stays, tilt}) =>
        sidesOf(stays, 'into', 'outOf').map(({edge, readKg}) => ({
          edge,
          readKg: (readKg * flattest) / tilt,
        })),
      );
      const level = (1 - sagShareAt(sides, group.length)) / flattest;
      return group.map(({stop, tilt}) => [stop, tilt * level]);
    }),
  );
}
