import {groupBy} from '../collections';
import {
  NO_FIELD,
  type EpochMs,
  type Session,
  type TankAssignment,
} from '../records/types';
import {
  scalesDifferKg,
  SWEEPINGS_KG,
  takeFrom,
  totalKg,
  withProduct,
  type Layer,
} from './layers';
import {
  claim,
  lotGuessed,
  SAME_DAY_MS,
  SAME_STOP_MS,
  shareOut,
  sourceGuessed,
  type Load,
  type Parcel,
} from './parcels';

const FOUND_WITHIN_MS = 5 * 60_000;
/** A tender takes on leftovers before it is known which lots they are, so a wrong guess takes another round. */
const MAX_ROUNDS = 5;

/** What became of one lot in one tank and session. */
export interface LotMove extends Pick<
  Tank,
  'sessionId' | 'tankIndex' | 'startedAt' | 'lotId'
> {
  /** Out of stock, less what went back. */
  drawnKg: number;
  /** The same as its fills and unloads have it, before they are held against the tenders' weights. */
  recordedKg: number;
  /** From a tender or, for a tender, from a machine; less what went back. */
  handedKg: number;
  /** On the session's field. For a tender, that is what no machine recorded taking. */
  appliedKg: number;
}

/** One tank in one session. The trace fills in its `moves`. */
export interface Tank extends Session, TankAssignment {
  loads: Load[];
  moves: LotMove[];
}

/** What is in every machine's tank, by `tankKey` and from the bottom up, and on the tenders. */
export interface Holdings {
  tanks: Record<string, Layer[]>;
  parcels: Parcel[];
}

/** Machines' unloads that a tender may have taken on. Those left at "To stock" have been credited to it. */
type Leftovers = Record<'toTender' | 'toStock', Parcel[]>;

export const tankKey = (
  tank: Pick<Tank, 'equipmentId' | 'tankIndex'>,
): string => `${tank.equipmentId} ${tank.tankIndex}`;

type Amount = Extract<keyof LotMove, `${string}Kg`>;

function note(tank: Tank, amount: Amount, layers: Layer[], sign = 1): void {
  const {sessionId, tankIndex, startedAt, moves} = tank;
  for (const {lotId, kg} of withProduct(layers)) {
    let move = moves.find(each => each.lotId === lotId);
    if (!move) {
      move = {
        sessionId,
        tankIndex,
        startedAt,
        lotId,
        drawnKg: 0,
        recordedKg: 0,
        handedKg: 0,
        appliedKg: 0,
      };
      moves.push(move);
    }
    move[amount] += sign * kg;
  }
}

/** What a fill brought: its parcels, and the rest from stock. */
function fillLayers(tank: Tank, {lotId, taken, restKg}: Load): Layer[] {
  const drawn = {lotId, kg: restKg};
  note(tank, 'handedKg', taken);
  note(tank, 'drawnKg', [drawn]);
  return withProduct([...taken, drawn]);
}

/** Takes an unload off the top of a tank. A lot that the operator chose comes out first, and gets it all. */
function unload(tank: Tank, layers: Layer[], load: Load): void {
  const guessed = lotGuessed(load);
  const fromTop = [...layers].reverse();
  const named = fromTop.filter(({lotId}) => !guessed && lotId === load.lotId);
  const out = takeFrom([...named, ...fromTop], -load.addedKg);
  const own = out.filter(({lotId}) => guessed && lotId && load.lotId);
  const rest = {lotId: load.lotId, kg: -load.addedKg - totalKg(own)};
  load.taken = withProduct([...own, rest]).reverse();
  note(tank, load.viaTender ? 'handedKg' : 'drawnKg', load.taken, -1);
}

/** Follows a planter's, drill's or spreader's tank through a session. It empties from the bottom. */
function workMachine(tank: Tank, layers: Layer[]): Layer[] {
  const {startKg, endKg, loads} = tank;
  const riseKg = startKg === null ? 0 : startKg - totalKg(layers);
  takeFrom(layers, -riseKg);
  // A start weight that no fill explains has a lot only where the tank is given one by hand.
  const byHand = riseKg > SWEEPINGS_KG && loads.every(load => load.addedKg < 0);
  layers.push({lotId: byHand ? tank.lotId : null, kg: Math.max(0, riseKg)});
  for (const load of loads) {
    if (load.addedKg > 0) {
      layers.push(...fillLayers(tank, load));
    } else {
      unload(tank, layers, load);
    }
  }
  if (endKg !== null && tank.finishedAt !== null) {
    const out = takeFrom(layers, totalKg(layers) - endKg);
    note(tank, 'appliedKg', tank.state === 'finished' ? out : []);
  }
  return withProduct(layers).map(({lotId, kg}) => ({lotId, kg}));
}

const unloadedBy = (parcels: Parcel[], tank: Tank, at: EpochMs): Parcel[] =>
  parcels.filter(
    each =>
      each.kg > 0 && each.productId === tank.productId && each.fromAt <= at,
  );

function loadTender(tank: Tank, fill: Load, leftovers: Leftovers): Layer[] {
  claim(fill, unloadedBy(leftovers.toTender, tank, fill.at));
  // The tender's driver may have recorded them first.
  const soon = fill.at + SAME_STOP_MS;
  const early = unloadedBy(leftovers.toTender, tank, soon);
  const missKg = Math.abs(totalKg(early) - fill.restKg);
  if (fill.viaTender || missKg < scalesDifferKg(fill.restKg)) {
    claim(fill, early);
  }
  if (fill.viaTender) {
    const credited = unloadedBy(leftovers.toStock, tank, soon).filter(
      ({fromAt}) => fromAt > fill.at - SAME_DAY_MS,
    );
    note(tank, 'drawnKg', claim(fill, credited));
    // The rest is from a machine with no app, and has left stock once already.
    fill.taken.push({lotId: null, kg: fill.restKg});
    fill.restKg = 0;
  }
  return fillLayers(tank, fill);
}

const parcelsOf = (
  layers: Layer[],
  productId: string,
  tank: string | null,
  fromAt: EpochMs,
): Parcel[] =>
  layers.map(({lotId, kg}) => ({
    lotId,
    kg,
    productId,
    tank,
    fromAt,
    goneAt: null,
  }));

/** Follows a tender's tank through a session, in `board`. Gives what had left it by the start, and by the end. */
function workTender(
  tank: Tank,
  board: Parcel[],
  leftovers: Leftovers,
): Parcel[][] {
  const {productId} = tank;
  const stow = (layers: Layer[], at: EpochMs): number =>
    board.push(...parcelsOf(layers, productId, tankKey(tank), at));
  const weigh = (kg: number | null, at: EpochMs | null): Parcel[] => {
    if (kg === null || at === null) {
      return [];
    }
    const riseKg = kg - totalKg(board);
    const gone = takeFrom(board, -riseKg);
    gone.forEach(parcel => (parcel.goneAt = at));
    board.forEach(parcel => Object.assign(parcel, {fromAt: at, productId}));
    const back = takeFrom(unloadedBy(leftovers.toTender, tank, at), riseKg);
    stow(withProduct([...back, {lotId: null, kg: riseKg - totalKg(back)}]), at);
    return gone;
  };

  const early = weigh(tank.startKg, tank.startedAt);
  for (const load of tank.loads) {
    if (load.addedKg > 0) {
      stow(loadTender(tank, load, leftovers), load.at);
    } else {
      unload(tank, board, load);
    }
  }
  return [early, weigh(tank.endKg, tank.finishedAt)];
}

/** The tenders go first, since what left them decides where the machines' fills came from. */
function follow(all: Tank[], before: Holdings): Holdings {
  const {tanks, parcels: carried}: Holdings = JSON.parse(
    JSON.stringify(before),
  );
  const machines = all.filter(tank => !tank.delivery);
  const loads = machines.flatMap(tank => tank.loads);
  const unloaded = (counts: (load: Load) => boolean): Parcel[] =>
    loads
      .filter(load => load.addedKg < 0 && counts(load))
      .flatMap(load => parcelsOf(load.taken, load.productId, null, load.at));
  const onBoard = [
    ...unloaded(load => load.viaTender),
    ...carried.filter(parcel => parcel.goneAt === null),
  ];
  const boards = groupBy(onBoard, parcel => parcel.tank);
  const leftovers = {
    toTender: boards.get(null) ?? [],
    toStock: unloaded(load => !load.viaTender && sourceGuessed(load)),
  };

  const runs = all
    .filter(tank => tank.delivery)
    .map(tank => {
      const board = withProduct(boards.get(tankKey(tank)) ?? []);
      boards.set(tankKey(tank), board);
      const [early, delivered] = workTender(tank, board, leftovers);
      return {tank, early, delivered, kg: totalKg(delivered)};
    });
  const gone = runs.flatMap(run => [...run.early, ...run.delivered]);
  const parcels = withProduct(gone.concat(...boards.values()));
  const fills = loads.filter(load => load.addedKg > 0);
  const fillsOf = groupBy(fills, fill => fill.productId);
  groupBy(parcels, parcel => parcel.productId).forEach((own, id) =>
    shareOut(fillsOf.get(id) ?? [], own),
  );
  for (const {tank, delivered, kg} of runs) {
    const untakenKg = totalKg(delivered);
    const isError = untakenKg < kg && untakenKg <= scalesDifferKg(kg);
    if (tank.state === 'finished' && tank.fieldId !== NO_FIELD && !isError) {
      note(tank, 'appliedKg', delivered);
    }
  }
  for (const tank of machines) {
    tanks[tankKey(tank)] = workMachine(tank, tanks[tankKey(tank)] ?? []);
  }
  return {tanks, parcels: withProduct(parcels)};
}

/** Forgets all that was worked out, but what the unloads took. At first that is the lot that they name. */
function begin(tanks: Tank[]): void {
  const weighedAt = new Map<string, EpochMs | null>();
  for (const tank of tanks) {
    tank.moves = [];
    for (const load of tank.loads) {
      const own = [{lotId: load.lotId, kg: Math.abs(load.addedKg)}];
      load.taken = load.addedKg > 0 ? [] : (load.taken ?? own);
      load.restKg = load.addedKg;
      note(
        tank,
        'recordedKg',
        load.viaTender ? [] : own,
        Math.sign(load.addedKg),
      );
    }
    // A fill at the start of a session may have gone in at any time since the last.
    if (tank.loads[0]?.at < tank.startedAt + FOUND_WITHIN_MS) {
      tank.loads[0].sinceAt =
        weighedAt.get(tankKey(tank)) ?? tank.startedAt - 2 * SAME_DAY_MS;
    }
    weighedAt.set(tankKey(tank), tank.finishedAt);
  }
}

/** Follows every lot through the tanks, which come in the order that their sessions began. */
export function traceLots(tanks: Tank[], before: Holdings): Holdings {
  const toTenders = tanks
    .flatMap(tank => tank.loads)
    .filter(load => load.viaTender && load.addedKg < 0);
  const leftovers = (): string =>
    toTenders
      .flatMap(load => load.taken.map(({lotId, kg}) => [lotId, kg]))
      .join();
  for (let round = 1; ; round++) {
    begin(tanks);
    const assumed = leftovers();
    const holdings = follow(tanks, before);
    if (assumed === leftovers() || round === MAX_ROUNDS) {
      return holdings;
    }
  }
}
