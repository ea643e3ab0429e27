import {sum} from '../core/collections';
import type {Product} from '../core/records/types';
import {
  plannedColumns,
  rowShareOf,
  type Plan,
  type TankPlan,
} from '../core/session/plan';
import type {SessionRecords} from '../core/session/records';
import {mixSeed, type SeedFill} from '../core/session/seedMix';
import {appliedKgOf} from '../core/session/totals';
import type {Database} from './Database';
import {coveredHa} from './fieldWork';

/** Lots whose counts are this close are as good as one. */
const ALIKE = 1.04;

/** What a tank's lots make of its product's target. */
async function readTarget(
  database: Database,
  {session, tanks, loads}: SessionRecords,
  tankIndex: number,
  product: Product | null,
): Promise<Omit<TankPlan, 'productId' | 'rowShare' | 'toCoverHa'>> {
  const {productId, startKg} = tanks[tankIndex];
  const isSeed = product?.kind === 'seed';
  const targetSeedsPerHa = (isSeed && product.targetSeedsPerHa) || null;
  const targetKgPerHa = product?.targetRateKgPerHa ?? null;
  const lots = await database.list('lots', 'productId = ?', [productId]);
  const counts = lots.flatMap(lot => lot.seedsPerKg ?? []);
  if (!isSeed || !counts.length) {
    return {targetKgPerHa, targetSeedsPerHa, seed: null};
  }
  // Seed from no known lot can be counted only if it makes no odds which lot it was.
  const alike =
    counts.length === lots.length &&
    Math.max(...counts) < ALIKE * Math.min(...counts);
  const countOf = (lotId?: string | null): number | null =>
    lots.find(({id}) => id === lotId)?.seedsPerKg ?? (alike ? counts[0] : null);

  const own = loads
    .filter(load => load.tankIndex === tankIndex && !load.deleted)
    .sort((a, b) => a.at - b.at);
  const fills: SeedFill[] = [];
  for (const [index, {lotId, addedKg, at}] of own.entries()) {
    const [{lowestKg}] = await database.select<Pick<SeedFill, 'lowestKg'>>(
      `SELECT MIN(kg) AS lowestKg FROM samples
       WHERE sessionId = ? AND at > ? AND at <= ? AND tankIndex = ? AND mode = 'applying' AND deleted = 0`,
      [session.id, own[index - 1]?.at ?? 0, at, tankIndex],
    );
    fills.push({addedKg, seedsPerKg: countOf(lotId), lowestKg});
  }
  const [before] = await database.list(
    'tankAssignments',
    'sessionId = ? AND tankIndex = ? AND productId = ?',
    [session.previousId ?? '', tankIndex, productId],
  );
  const startSeedsPerKg = before?.endSeedsPerKg ?? countOf(before?.lotId);
  const seed = mixSeed(startKg ?? 0, startSeedsPerKg, fills);
  return {
    targetKgPerHa:
      targetSeedsPerHa && seed
        ? targetSeedsPerHa / seed.seedsPerKg
        : targetKgPerHa,
    targetSeedsPerHa,
    seed,
    roughKgPerHa:
      targetSeedsPerHa && (targetSeedsPerHa * counts.length) / sum(counts),
  };
}

/** What a session's equipment, field, products and lots now ask of it. */
export async function readPlan(
  database: Database,
  records: SessionRecords,
): Promise<Plan> {
  const {session, tanks} = records;
  const equipment = await database.get('equipment', session.equipmentId);
  const fieldHa = (await database.get('fields', session.fieldId))?.areaHa ?? 0;
  const products = await Promise.all(
    tanks.map(tank => database.get('products', tank.productId)),
  );
  const kinds = products.map(product => product?.kind);
  const plans = products.map(async (product, index) => ({
    productId: tanks[index].productId,
    rowShare: equipment ? rowShareOf(equipment, kinds) : 1,
    toCoverHa:
      fieldHa - (product ? await coveredHa(database, session, product) : 0),
    ...(await readTarget(database, records, index, product)),
  }));
  const widthM = equipment?.widthM ?? null;
  return {widthM, fieldHa, tanks: await Promise.all(plans)};
}

const lotsIn = ({loads}: SessionRecords, tankIndex: number): string =>
  loads
    .filter(load => load.tankIndex === tankIndex && !load.deleted)
    .map(load => load.lotId)
    .join();

/**
 * A corrected session, with what follows from the correction: other products may share the rows in another way,
 * and another lot has another seed size. All else keeps the plan that it was worked with.
 */
export async function replanned(
  database: Database,
  saved: SessionRecords,
  edited: SessionRecords,
): Promise<SessionRecords> {
  const plans = (await readPlan(database, edited)).tanks;
  const swapped = edited.tanks.map(
    (tank, index) => tank.productId !== saved.tanks[index].productId,
  );
  const tanks = edited.tanks.map((tank, index) => {
    const planned = plannedColumns(plans[index], appliedKgOf(edited)[index]);
    const {rowShare, targetRateKgPerHa, ...sizes} = planned;
    const relotted = lotsIn(edited, index) !== lotsIn(saved, index);
    return {
      ...tank,
      ...(relotted && sizes),
      ...(relotted && plans[index].targetSeedsPerHa && {targetRateKgPerHa}),
      ...(swapped.includes(true) && {rowShare}),
      ...(swapped[index] && planned),
    };
  });
  return {...edited, tanks};
}
