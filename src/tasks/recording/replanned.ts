import {plannedColumns} from '../../core/session/plan';
import type {SessionRecords as Records} from '../../core/session/records';
import {tankTotal, withAddedKg} from '../../core/session/totals';
import type {Database} from '../../database/Database';
import {readPlan} from './readPlan';

const liveLoads = ({loads}: Records): Records['loads'] =>
  loads.filter(load => !load.deleted);

const lotsIn = (records: Records, tankIndex: number): string =>
  liveLoads(records)
    .filter(load => load.tankIndex === tankIndex)
    .map(load => load.lotId)
    .join();

/**
 * A corrected session, with what follows from the correction: other products may share the rows in another way,
 * and another lot has another seed size. All else keeps the plan that it was worked with.
 */
export async function replanned(
  database: Database,
  saved: Records,
  edited: Records,
): Promise<Records> {
  const plan = await readPlan(database, edited);
  const swapped = edited.tanks.map(
    (tank, index) => tank.productId !== saved.tanks[index].productId,
  );
  const weights = withAddedKg(edited.tanks, liveLoads(edited));
  const tanks = edited.tanks.map((tank, index) => {
    const planned = plan.tanks[index];
    const {rowShare, targetRateKgPerHa, ...sizes} = plannedColumns(
      planned,
      tankTotal(weights[index]).appliedKg,
    );
    const resized =
      swapped[index] || lotsIn(edited, index) !== lotsIn(saved, index);
    return {
      ...tank,
      ...(swapped.includes(true) && {rowShare}),
      ...(resized && sizes),
      ...((swapped[index] || (resized && planned.targetSeedsPerHa)) && {
        targetRateKgPerHa,
      }),
    };
  });
  return {...edited, tanks};
}
