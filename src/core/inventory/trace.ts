import {groupBy} from '../collections';
import {
  NO_FIELD,
  type EpochMs,
  type LoadEvent,
  type Session,
  type TankAssignment,
} from '../records/types';
import {
  DUST_KG,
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
  TENDER_HOLDS_MS,
  shareOut,
  sourceGuessed,
  type Fill,
  type Parcel,
} from './parcels';

const FOUND_WITHIN_MS = 5 * 60_000;

export type TracedLoad = Omit<Fill, 'taken' | 'restKg'> &
  Pick<LoadEvent, 'addedKg'>;

/** One tank in one session. */
export interface TankRecord
  extends
    Pick<Session, 'equipmentId' | 'fieldId' | 'state' | 'delivery'>,
    Pick<Session, 'startedAt' | 'finishedAt'>,
    Pick<TankAssignment, 'sessionId' | 'tankIndex' | 'productId' | 'lotId'>,
    Pick<TankAssignment, 'startKg' | 'endKg'> {
  loads: TracedLoad[];
}

/** What became of one lot in one tank and session. */
export interface LotMove extends Pick<
  TankRecord,
  'sessionId' | 'tankIndex' | 'startedAt'
> {
  lotId: string | null;
  /** Out of stock, less what went back. */
  drawnKg: number;
  /** The same as its fills and unloads have it, before they are held against the tenders' weights. */
  recordedKg: number;
  /** From a tender or, for a tender, from a machine; less what went back. */
  handedKg: number;
  /** On the session's field. For a tender, that is what no machine recorded taking. */
  appliedKg: number;
}

/** What is in every tank, by `tankKey` and from the bottom up, and on the tenders. */
export interface Holdings {
  tanks: Record<string, Layer[]>;
  parcels: Parcel[];
}

type Amount = 'drawnKg' | 'handedKg' | 'appliedKg';
type Load = TracedLoad & Fill;
type Tank = {record: TankRecord; loads: Load[]; moves: LotMove[]};

export const tankKey = ({
  equipmentId,
  tankIndex,
}: Pick<TankRecord, 'equipmentId' | 'tankIndex'>): string =>
  `${equipmentId} ${tankIndex}`;

function moveOf({record, moves}: Tank, lotId: string | null): LotMove {
  let move = moves.find(each => each.lotId === lotId);
  if (!move) {
    move = {
      sessionId: record.sessionId,
      tankIndex: record.tankIndex,
      startedAt: record.startedAt,
      lotId,
      drawnKg: 0,
      recordedKg: 0,
      handedKg: 0,
      appliedKg: 0,
    };
    moves.push(move);
  }
  return move;
}

function note(tank: Tank, amount: Amount, layers: Layer[], sign = 1): void {
  for (const {lotId, kg} of layers) {
    if (kg > DUST_KG) {
      moveOf(tank, lotId)[amount] += sign * kg;
    }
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
function unload(tank: Tank, layers: Layer[], load: Load): Layer[] {
  const kg = -load.addedKg;
  const guessed = lotGuessed(load);
  const fromTop = [...layers].reverse();
  const named = fromTop.filter(({lotId}) => !guessed && lotId === load.lotId);
  const out = takeFrom([...named, ...fromTop], kg);
  const own = out.filter(({lotId}) => guessed && lotId && load.lotId);
  const back = withProduct([
    ...own,
    {lotId: load.lotId, kg: kg - totalKg(own)},
  ]);
  note(tank, load.viaTender ? 'handedKg' : 'drawnKg', back, -1);
  return back.reverse().map(({lotId, kg: backKg}) => ({lotId, kg: backKg}));
}

/** A start weight that no fill explains has a lot only where the tank is given one by hand. */
const startLotId = ({record, loads}: Tank, kg: number): string | null =>
  kg > SWEEPINGS_KG && loads.every(load => load.addedKg < 0)
    ? record.lotId
    : null;

/** Follows a planter's, drill's or spreader's tank through a session. It empties from the bottom. */
function workMachine(tank: Tank, layers: Layer[]): Layer[] {
  const {startKg, endKg, state} = tank.record;
  const riseKg = startKg === null ? 0 : startKg - totalKg(layers);
  takeFrom(layers, -riseKg);
  layers.push({lotId: startLotId(tank, riseKg), kg: Math.max(0, riseKg)});
  for (const load of tank.loads) {
    if (load.addedKg > 0) {
      layers.push(...fillLayers(tank, load));
    } else {
      load.taken = unload(tank, layers, load);
    }
  }
  if (endKg !== null && tank.record.finishedAt !== null) {
    const out = takeFrom(layers, totalKg(layers) - endKg);
    note(tank, 'appliedKg', state === 'finished' ? out : []);
  }
  return withProduct(layers).map(({lotId, kg}) => ({lotId, kg}));
}

/** Machines' unloads that a tender may have taken on. */
interface Leftovers {
  toTender: Parcel[];
  /** Left at "To stock", and credited to it. */
  toStock: Parcel[];
}

function loadTender(tank: Tank, fill: Load, leftovers: Leftovers): Layer[] {
  const until = (at: EpochMs, parcels = leftovers.toTender): Parcel[] =>
    parcels.filter(({kg, fromAt}) => kg > 0 && fromAt <= at);
  const soon = fill.at + SAME_STOP_MS;
  claim(fill, until(fill.at), true);
  // The tender's driver may have recorded them first.
  const early = until(soon).filter(each => each.productId === fill.productId);
  if (
    fill.viaTender ||
    Math.abs(totalKg(early) - fill.restKg) < scalesDifferKg(fill.restKg)
  ) {
    claim(fill, early, true);
  }
  if (fill.viaTender) {
    const credited = until(soon, leftovers.toStock).filter(
      ({fromAt}) => fromAt > fill.at - SAME_DAY_MS,
    );
    note(tank, 'drawnKg', claim(fill, credited, true));
    // The rest is from a machine with no app, and has left stock once already.
    fill.taken.push({lotId: null, kg: fill.restKg});
    fill.restKg = 0;
  }
  return fillLayers(tank, fill);
}

/** Follows a tender's tank through a session, in `board`. Gives what had left it by the start, and by the end. */
function workTender(
  tank: Tank,
  board: Parcel[],
  leftovers: Leftovers,
): Parcel[][] {
  const {productId, startKg, endKg, startedAt, finishedAt} = tank.record;
  const stow = (layers: Layer[], fromAt: EpochMs): void => {
    for (const {lotId, kg} of layers) {
      const key = tankKey(tank.record);
      board.push({lotId, kg, productId, tank: key, fromAt, goneAt: null});
    }
  };
  const weigh = (kg: number | null, at: EpochMs | null): Parcel[] => {
    if (kg === null || at === null) {
      return [];
    }
    const riseKg = kg - totalKg(board);
    const gone = takeFrom(board, -riseKg);
    gone.forEach(parcel => (parcel.goneAt = at));
    board.forEach(parcel => Object.assign(parcel, {fromAt: at, productId}));
    const returned = takeFrom(
      leftovers.toTender.filter(
        each => each.productId === productId && each.fromAt <= at,
      ),
      riseKg,
    );
    const rest = {lotId: null, kg: riseKg - totalKg(returned)};
    stow(withProduct([...returned, rest]), at);
    return gone;
  };

  const goneBefore = weigh(startKg, startedAt);
  for (const load of tank.loads) {
    if (load.addedKg > 0) {
      stow(loadTender(tank, load, leftovers), load.at);
    } else {
      unload(tank, board, load);
    }
  }
  return [goneBefore, weigh(endKg, finishedAt)];
}

function leftoversOf(loads: Load[]): Leftovers {
  const parcelsOf = ({taken, productId, at}: Load): Parcel[] =>
    taken.map(layer => ({
      ...layer,
      productId,
      tank: null,
      fromAt: at,
      goneAt: null,
    }));
  const unloads = loads.filter(load => load.addedKg < 0);
  return {
    toTender: unloads.filter(load => load.viaTender).flatMap(parcelsOf),
    toStock: unloads
      .filter(load => !load.viaTender && sourceGuessed(load))
      .flatMap(parcelsOf),
  };
}

/** The tenders go first, since what left them decides where the machines' fills came from. */
function follow(all: Tank[], before: Holdings): Holdings {
  const machines = all.filter(tank => !tank.record.delivery);
  const loads = machines.flatMap(tank => tank.loads);
  const leftovers = leftoversOf(loads);
  const {tanks, parcels: carried}: Holdings = JSON.parse(
    JSON.stringify(before),
  );
  const boards = new Map([[null as string | null, leftovers.toTender]]);
  const boardOf = (key: string | null): Parcel[] =>
    boards.get(key) ?? boards.set(key, []).get(key)!;
  carried.forEach(each => each.goneAt ?? boardOf(each.tank).push(each));

  const runs = all
    .filter(tank => tank.record.delivery)
    .map(tank => {
      const key = tankKey(tank.record);
      const [early, delivered] = workTender(tank, boardOf(key), leftovers);
      boards.set(key, withProduct(boardOf(key)));
      return {tank, early, delivered, kg: totalKg(delivered)};
    });
  const parcels = [
    ...runs.flatMap(run => [...run.early, ...run.delivered]),
    ...[...boards.values()].flat(),
  ];
  const fillsOf = groupBy(
    loads.filter(load => load.addedKg > 0),
    fill => fill.productId,
  );
  groupBy(parcels, parcel => parcel.productId).forEach((own, productId) =>
    shareOut(fillsOf.get(productId) ?? [], own),
  );

  for (const {tank, delivered, kg} of runs) {
    const {state, fieldId} = tank.record;
    const taken = kg - totalKg(delivered);
    const rest = totalKg(delivered) > (taken > 0 ? scalesDifferKg(kg) : 0);
    if (state === 'finished' && fieldId !== NO_FIELD && rest) {
      note(tank, 'appliedKg', delivered);
    }
  }
  for (const tank of machines) {
    const key = tankKey(tank.record);
    tanks[key] = workMachine(tank, tanks[key] ?? []);
  }
  return {tanks, parcels: withProduct(parcels)};
}

/** Forgets all that was worked out for a tank, but what its unloads took. */
function begin(tank: Tank): void {
  tank.moves = [];
  for (const load of tank.loads) {
    const {lotId, addedKg, viaTender} = load;
    if (addedKg > 0) {
      load.taken = [];
      load.restKg = addedKg;
    }
    if (!viaTender) {
      moveOf(tank, lotId).recordedKg += addedKg;
    }
  }
}

/** A fill at the start of a session may have gone in at any time since the last. */
function dateFirstFills(tanks: Tank[]): void {
  const weighedAt = new Map<string, EpochMs | null>();
  for (const {
    record,
    loads: [first],
  } of tanks) {
    const {startedAt, finishedAt} = record;
    if (first && first.at < startedAt + FOUND_WITHIN_MS) {
      first.sinceAt =
        weighedAt.get(tankKey(record)) ?? startedAt - 2 * SAME_DAY_MS;
    }
    weighedAt.set(tankKey(record), finishedAt);
  }
}

/** A tender takes on leftovers before it is known which lots they are, so a wrong guess takes another round. */
const MAX_ROUNDS = 5;

/** Follows every lot through the records, which come in the order that their sessions began. */
export function traceLots(
  records: TankRecord[],
  before: Holdings,
): {moves: LotMove[]; holdings: Holdings} {
  const tanks = records.map((record): Tank => ({
    record,
    moves: [],
    loads: record.loads.map(load =>
      Object.assign(load, {
        taken: [{lotId: load.lotId, kg: -load.addedKg}],
        restKg: 0,
      }),
    ),
  }));
  dateFirstFills(tanks);
  const loads = tanks.flatMap(tank => tank.loads);
  const toTenders = loads.filter(load => load.viaTender && load.addedKg < 0);
  const leftovers = (): string =>
    JSON.stringify(toTenders.map(load => load.taken));

  let holdings = before;
  for (
    let round = 0, assumed = '';
    round < MAX_ROUNDS && assumed !== leftovers();
    round++
  ) {
    assumed = leftovers();
    tanks.forEach(begin);
    holdings = follow(tanks, before);
  }
  return {moves: tanks.flatMap(tank => tank.moves), holdings};
}

/** Splits the records where the farm stood idle for two weeks. What was worked out before then stands. */
export function spellsOf(
  records: TankRecord[],
): {records: TankRecord[]; closedAt: EpochMs}[] {
  const spells: ReturnType<typeof spellsOf> = [];
  for (const record of records) {
    const {startedAt, finishedAt, loads} = record;
    if (startedAt >= (spells[spells.length - 1]?.closedAt ?? -Infinity)) {
      spells.push({records: [], closedAt: startedAt});
    }
    const spell = spells[spells.length - 1];
    const lastAt = finishedAt ?? loads[loads.length - 1]?.at ?? startedAt;
    spell.records.push(record);
    spell.closedAt = Math.max(
      spell.closedAt,
      Math.max(startedAt, lastAt) + TENDER_HOLDS_MS,
    );
  }
  return spells;
}
