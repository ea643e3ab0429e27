import {TABLES} from '../records/tables';
import type {ProductKind} from '../records/types';
import type {Unit} from '../units';
import {numberInput, withCheck, type Input} from './inputs';

const RULE = TABLES.products.targetRateKgPerHa;
/** Above seed potatoes, the heaviest planting, and far below any seed count taken for a weight. */
const MAX_SEED_KG_PER_HA = 6000;

/** Row crops are planted by population, so "34000" is an easy slip. */
export const targetRateInput = (
  kind: ProductKind,
  unit: Unit,
  stored?: number | null,
): Input<number | null> =>
  kind === 'fertilizer'
    ? numberInput(RULE, unit, stored)
    : withCheck(numberInput({...RULE, max: Infinity}, unit, stored), kgPerHa =>
        (kgPerHa ?? 0) > MAX_SEED_KG_PER_HA
          ? `That looks like a seed count. Enter a weight in ${unit.symbol}, or put it under Target population.`
          : null,
      );
