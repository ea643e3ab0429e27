import {sumOf} from '../collections';
import {lotsInStock, type LotBalance} from '../inventory/lots';
import {lastOf} from '../log/arithmetic';
import type {LoadEvent, MeasuredValues, Product} from '../records/types';
import type {SessionRecords} from './records';

export function measuredValues({
  session,
  tanks,
  loads,
}: SessionRecords): MeasuredValues {
  return {
    fieldId: session.fieldId,
    tanks: tanks.map(({tankIndex, productId, lotId, startKg, endKg}) => ({
      tankIndex,
      productId,
      lotId,
      startKg,
      endKg,
    })),
    loads: loads
      .filter(load => !load.deleted)
      .map(({tankIndex, lotId, addedKg}) => ({tankIndex, lotId, addedKg})),
  };
}

const fingerprint = (records: SessionRecords): string =>
  JSON.stringify([
    measuredValues(records),
    records.session.typedAreaHa,
    records.loads.map(load => [load.viaTender, load.guessed ?? null]),
  ]);

/** What a note is about, in one version of a session. */
function figureOf(
  {tanks, loads}: SessionRecords,
  tankIndex: number,
  on: string,
): number | null | undefined {
  return on === 'start' || on === 'end'
    ? tanks[tankIndex][`${on}Kg`]
    : loads.find(load => load.id === on)?.addedKg;
}

/**
 * The edited records, with the values from before their first correction, and without what hindsight said of a figure
 * that has been replaced. Null when nothing differs.
 */
export function corrected(
  opened: SessionRecords,
  edited: SessionRecords,
): SessionRecords | null {
  if (fingerprint(opened) === fingerprint(edited)) {
    return null;
  }
  const measured = opened.session.measured ?? measuredValues(opened);
  return {
    session: {...edited.session, measured},
    tanks: edited.tanks.map((tank, index) => ({
      ...tank,
      notes:
        tank.notes &&
        tank.notes.filter(
          ({on}) => figureOf(opened, index, on) === figureOf(edited, index, on),
        ),
    })),
    loads: edited.loads,
  };
}

/**
 * Another product brings its own target, and the tank's loads move to the likeliest of its lots. Spills stay, and so
 * do unloads of a product that the tank held before.
 */
export function withProduct(
  records: SessionRecords,
  tankIndex: number,
  {id, targetRateKgPerHa}: Product,
  balances: LotBalance[],
): SessionRecords {
  const lotsOf = (productId: string): LotBalance[] =>
    balances.filter(({lot}) => lot.productId === productId);
  const oldLots = lotsOf(records.tanks[tankIndex].productId);
  const moved = records.loads.filter(
    load =>
      load.tankIndex === tankIndex &&
      (load.addedKg >= 0 || oldLots.some(({lot}) => lot.id === load.lotId)),
  );
  const [likely] = lotsInStock(
    lotsOf(id),
    sumOf(moved, load => load.addedKg),
  );
  const lotId = likely?.lot.id ?? null;
  const seeds = {
    seedsPerKg: likely?.lot.seedsPerKg ?? null,
    endSeedsPerKg: null,
  };
  return {
    ...records,
    tanks: records.tanks.map(tank =>
      tank.tankIndex === tankIndex
        ? {...tank, productId: id, lotId, targetRateKgPerHa, ...seeds}
        : tank,
    ),
    loads: records.loads.map(load =>
      moved.includes(load) ? {...load, lotId} : load,
    ),
  };
}

export const withTankLot = (
  records: SessionRecords,
  tankIndex: number,
  lotId: string | null,
): SessionRecords => ({
  ...records,
  tanks: records.tanks.map(tank =>
    tank.tankIndex === tankIndex ? {...tank, lotId} : tank,
  ),
});

/** Changes a fill or an unload, or adds one that was missed. 0 kg removes it. A tank holds the lot of its last fill. */
export function withLoad(
  records: SessionRecords,
  change: Pick<LoadEvent, 'id' | 'tankIndex' | 'addedKg'> & Partial<LoadEvent>,
): SessionRecords {
  const {session, tanks} = records;
  const {id, tankIndex, addedKg} = change;
  const {lotId} = tanks[tankIndex];
  const missed = {
    ...change,
    sessionId: session.id,
    lotId,
    viaTender: false,
    at: session.finishedAt!,
  };
  const loads = (
    records.loads.some(load => load.id === id)
      ? records.loads
      : [...records.loads, missed]
  ).map(load =>
    load.id === id ? {...load, ...change, deleted: addedKg === 0} : load,
  );
  const last = lastOf(
    loads.filter(load => load.tankIndex === tankIndex && load.addedKg > 0),
  );
  return withTankLot({...records, loads}, tankIndex, last ? last.lotId : lotId);
}
