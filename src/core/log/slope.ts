import {groupBy, sumOf} from '../collections';
import {lastOf} from './arithmetic';
import {sagShareAt, type Side} from './edge';
import type {Edges} from './Edges';
import type {LogMs, Span} from './entries';
import type {Ground} from './Ground';
import {plateausOf, type Plateau} from './plateaus';
import {BANK_LEGS} from './Steps';
import type {Piece, Stop, Stretch} from './Timeline';

/** A whole field can lie on a slope of 7°, and a machine can be parked on a bank of 15°. */
export const FIELD_SAG = 0.008;
const BANK_SAG = 0.035;
const MIN_JUMP_KG = 30;
/** A shorter drive is too short to show that nothing went out. */
const ROAD = {leastLegs: 12, mostWorkedM: 30};

export interface Context {
  ground: Ground;
  edges: Edges;
  /** The moments at which a weight is wanted. */
  cuts: LogMs[];
  /** A stop that reads lighter than the driving beside it by more than this holds another weight. */
  mostSagKg: number;
}

/** A stop as one tank weighed it. */
export interface Stay {
  stop: Stop;
  plateaus: Plateau[];
  /** The weights under way that lead into it and out of it, where they can be its own read on a slope. */
  into: Side | null;
  outOf: Side | null;
}

/** Null unless the plateau can be the weight at this end of the stretch, read on a slope that takes up to `mostSag` off it. */
function sideOf(
  stretch: Stretch,
  end: 'from' | 'to',
  {kg, grainKg}: Plateau,
  {edges, ground, tank, mostSagKg}: Context & {tank: number},
  mostSag = BANK_SAG,
): Side | null {
  const {from, to} = stretch;
  const edge = edges.at(stretch, stretch[end], tank);
  const clear =
    end === 'from'
      ? Math.min(from + BANK_LEGS, to) - 1
      : Math.max(to - BANK_LEGS, from);
  const bankKg = Math.max(0, ground.legs.get(clear).kg![tank] - kg);
  const sagKg = Math.min(
    mostSag * Math.abs(kg),
    FIELD_SAG * Math.abs(kg) + bankKg,
  );
  const roomKg = Math.max(MIN_JUMP_KG / 2, 3 * edge.errorKg + grainKg);
  return kg - edge.kg < roomKg &&
    edge.kg - kg < Math.min(mostSagKg, 2 * roomKg + sagKg)
    ? {edge, readKg: kg}
    : null;
}

export function stayAt(
  [before, stop, after]: [Piece | undefined, Stop, Piece | undefined],
  context: Context & {tank: number},
): Stay {
  const {tank, cuts} = context;
  const plateaus = plateausOf(stop, tank, cuts, after?.kind === 'stretch');
  const into =
    before?.kind === 'stretch' && !stop.stills[0].before
      ? sideOf(before, 'to', plateaus[0], context)
      : null;
  // The way in may have shown the slope here, and then the way out has less room.
  const sag = into ? sagShareAt([into]) : 0;
  const errorKg = into?.edge.errorKg ?? 0;
  const mostSag = into
    ? Math.min(BANK_SAG, sag + (3 * errorKg) / Math.abs(into.edge.kg))
    : BANK_SAG;
  const outOf =
    after?.kind === 'stretch' && !after.before
      ? sideOf(after, 'from', lastOf(plateaus)!, context, mostSag)
      : null;
  const fell =
    outOf &&
    outOf.readKg / (1 - sag) - outOf.edge.kg >=
      MIN_JUMP_KG + 3 * Math.hypot(outOf.edge.errorKg, errorKg);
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
