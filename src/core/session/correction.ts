import {sumOf} from '../collections';
import {lotsInStock, type LotBalance} from '../inventory/lots';
import type {MeasuredValues, Product} from '../records/types';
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

/** Gives a tank of the edited records its saved product and lots again. */
export const withSavedProduct = (
  edited: SessionRecords,
  tankIndex: number,
  saved: SessionRecords,
): SessionRecords => ({
  ...edited,
  tanks: edited.tanks.map((tank, index) =>
    index === tankIndex ? saved.tanks[index] : tank,
  ),
  loads: edited.loads.map(load =>
    load.tankIndex === tankIndex
      ? {
          ...load,
          lotId: (
            saved.loads.find(({id}) => id === load.id) ?? saved.tanks[tankIndex]
          ).lotId,
        }
      : load,
  ),
});

/** Adds an empty fill, for one that was missed. */
export function withLoad(
  records: SessionRecords,
  tankIndex: number,
  id: string,
): SessionRecords {
  const {session, tanks, loads} = records;
  const at = session.finishedAt ?? session.startedAt;
  const {lotId} = tanks[tankIndex];
  return {
    ...records,
    loads: [
      ...loads,
      {
        id,
        sessionId: session.id,
        tankIndex,
        lotId,
        addedKg: 0,
        viaTender: false,
        at,
      },
    ],
  };
}
