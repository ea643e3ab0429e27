import {sumOf} from '../collections';
import {lotsInStock, type LotBalance} from '../inventory/lots';
import {lastOf} from '../log/arithmetic';
import {MAX_NOTES} from '../records/tables';
import type {LoadEvent, MeasuredValues, Product} from '../records/types';
import type {SessionRecords} from './records';

/** Marks a part that was corrected in the knowledge of its split, where the values first saved cannot show that. */
export const AS_PART = 'asPart';

function measuredValues({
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

export const firstSaved = (records: SessionRecords): MeasuredValues =>
  records.session.measured ?? measuredValues(records);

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
  const {partOf, measured} = opened.session;
  const marks =
    partOf && measured ? [{on: 'applied', cause: AS_PART, kg: 0}] : [];
  const tanks = edited.tanks.map((tank, index) => {
    const standing = (tank.notes ?? []).filter(
      ({on, cause}) =>
        cause !== AS_PART &&
        figureOf(opened, index, on) === figureOf(edited, index, on),
    );
    return {...tank, notes: [...marks, ...standing].slice(0, MAX_NOTES)};
  });
  const session = {...edited.session, measured: firstSaved(opened)};
  return {session, tanks, loads: edited.loads};
}

/** The tank's loads move to the likeliest lot of its new product. Spills stay, and so do unloads of a product that it held before. */
export function withProduct(
  records: SessionRecords,
  tankIndex: number,
  {id: productId}: Product,
  balances: LotBalance[],
): SessionRecords {
  const lotsOf = (id: string): LotBalance[] =>
    balances.filter(({lot}) => lot.productId === id);
  const oldLots = lotsOf(records.tanks[tankIndex].productId);
  const moved = records.loads.filter(
    load =>
      load.tankIndex === tankIndex &&
      (load.addedKg >= 0 || oldLots.some(({lot}) => lot.id === load.lotId)),
  );
  const movedKg = sumOf(moved, load => load.addedKg);
  const lotId = lotsInStock(lotsOf(productId), movedKg)[0]?.lot.id ?? null;
  return {
    ...records,
    tanks: records.tanks.map(tank =>
      tank.tankIndex === tankIndex ? {...tank, productId, lotId} : tank,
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
