import type {
  Draft,
  LoadEvent,
  Session,
  TankAssignment,
} from '../../core/records/types';
import {sum} from '../../core/collections';
import {rowShareOf, type Plan} from '../../core/session/plan';
import {mixSeed, type SeedFill, type SeedMix} from '../../core/session/seedMix';
import type {Database} from '../../database/Database';
import {coveredHa} from '../../database/fieldWork';
import {lowestSampleKg, lotSeedCounts} from '../../database/seedCounts';

/** The tables that a plan is read from. Read it again after a commit to any of them. */
export const PLAN_TABLES = [
  'equipment',
  'fields',
  'products',
  'lots',
  'loadEvents',
];

/** Lots whose counts are this close are as good as one. */
const ALIKE = 1.04;

interface Planned {
  session: Pick<
    Session,
    'id' | 'equipmentId' | 'fieldId' | 'previousId' | 'startedAt'
  >;
  tanks: Pick<TankAssignment, 'productId' | 'startKg'>[];
  loads: Pick<
    Draft<LoadEvent>,
    'tankIndex' | 'lotId' | 'addedKg' | 'at' | 'deleted'
  >[];
}

async function readSeedMix(
  database: Database,
  {session, tanks, loads}: Planned,
  tankIndex: number,
  byLot: Map<string, number | null>,
): Promise<SeedMix | null> {
  const {productId, startKg} = tanks[tankIndex];
  const counts = [...byLot.values()].filter(count => count !== null);
  if (!counts.length) {
    return null;
  }
  // Seed from no known lot can be counted only if it makes no odds which lot it was.
  const anyLot =
    counts.length === byLot.size &&
    Math.max(...counts) < ALIKE * Math.min(...counts)
      ? counts[0]
      : null;
  const countOf = (lotId?: string | null): number | null =>
    byLot.get(lotId ?? '') ?? anyLot;

  const fills: SeedFill[] = [];
  let since = 0;
  for (const {lotId, addedKg, at} of loads
    .filter(load => load.tankIndex === tankIndex && !load.deleted)
    .sort((a, b) => a.at - b.at)) {
    fills.push({
      addedKg,
      seedsPerKg: countOf(lotId),
      lowestKg: await lowestSampleKg(
        database,
        session.id,
        tankIndex,
        since,
        at,
      ),
    });
    since = at;
  }
  const [before] = await database.list(
    'tankAssignments',
    'sessionId = ? AND tankIndex = ? AND productId = ?',
    [session.previousId ?? '', tankIndex, productId],
  );
  const startSeedsPerKg = before?.endSeedsPerKg ?? countOf(before?.lotId);
  return mixSeed(startKg ?? 0, startSeedsPerKg, fills);
}

/** What an open session's equipment, field, products and lots now ask of it. */
export async function readPlan(
  database: Database,
  records: Planned,
): Promise<Plan> {
  const {session, tanks} = records;
  const equipment = await database.get('equipment', session.equipmentId);
  const fieldHa = (await database.get('fields', session.fieldId))?.areaHa ?? 0;
  const products = await Promise.all(
    tanks.map(tank => database.get('products', tank.productId)),
  );
  const kinds = products.map(product => product?.kind);
  return {
    widthM: equipment?.widthM ?? null,
    fieldHa,
    tanks: await Promise.all(
      products.map(async (product, tankIndex) => {
        const isSeed = product?.kind === 'seed';
        const byLot = await lotSeedCounts(database, tanks[tankIndex].productId);
        const counts = [...byLot.values()].filter(count => count !== null);
        const seed = isSeed
          ? await readSeedMix(database, records, tankIndex, byLot)
          : null;
        const targetSeedsPerHa = (isSeed && product.targetSeedsPerHa) || null;
        const doneHa = product
          ? await coveredHa(
              database,
              session.fieldId,
              product,
              session.startedAt,
            )
          : 0;
        return {
          productId: tanks[tankIndex].productId,
          rowShare: equipment ? rowShareOf(equipment, kinds) : 1,
          targetKgPerHa:
            targetSeedsPerHa && seed
              ? targetSeedsPerHa / seed.seedsPerKg
              : (product?.targetRateKgPerHa ?? null),
          targetSeedsPerHa,
          seed,
          roughKgPerHa:
            ((targetSeedsPerHa ?? 0) * counts.length) / sum(counts) ||
            undefined,
          toCoverHa: fieldHa - doneHa,
        };
      }),
    ),
  };
}
