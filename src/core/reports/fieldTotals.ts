import type {EpochMs} from '../records/types';
import {tankTotal, type TankWeights} from '../session/totals';
import {seasonOf, seasonStart} from './report';

/** One tank of a finished session. */
export interface TankUse extends Omit<TankWeights, 'tankIndex'> {
  fieldId: string;
  startedAt: EpochMs;
  delivery: 0 | 1;
  /** Whether its equipment passes the filter. One that does not still keeps a tender from counting. */
  wanted: 0 | 1;
}

export interface FieldInput {
  productId: string;
  /** What counts towards the field. */
  totalKg: number;
  /** What tenders brought, whether or not it counts. */
  deliveredKg: number;
  /** Nothing else recorded this product here, so the total is what tenders brought. */
  byDelivery: boolean;
  /** That of the latest session. */
  targetRateKgPerHa: number | null;
}

export interface DayHarvest {
  fieldId: string;
  crop: string;
  harvestedAt: EpochMs;
  weightKg: number;
}

export interface FieldSeason {
  fieldId: string;
  season: number;
  inputs: FieldInput[];
  crops: {crop: string; weightKg: number}[];
}

interface Tally {
  /** Whether a planter, drill or spreader had the product on the field. */
  applied: boolean;
  wanted: boolean;
  appliedKg: number;
  deliveredKg: number;
  targetRateKgPerHa: number | null;
}

function inputOf(productId: string, tally: Tally): FieldInput {
  const {applied, appliedKg, deliveredKg, targetRateKgPerHa} = tally;
  return {
    productId,
    totalKg: applied ? appliedKg : deliveredKg,
    deliveredKg,
    byDelivery: !applied,
    targetRateKgPerHa,
  };
}

/**
 * Adds up each field's seasons, product by product and crop by crop. `uses` come oldest first.
 * The result has the newest season first, and each season's fields in the order of `fieldIds`.
 */
export function fieldSeasons(
  uses: TankUse[],
  harvests: DayHarvest[],
  fieldIds: string[],
): FieldSeason[] {
  const groups = new Map<string, [FieldSeason, Map<string, Tally>]>();
  // Records come in order of time, so the season seldom has to be worked out again.
  let [season, from, until] = [0, 0, 0];
  const groupOf = (
    fieldId: string,
    at: EpochMs,
  ): [FieldSeason, Map<string, Tally>] => {
    if (at < from || at >= until) {
      season = seasonOf(at);
      [from, until] = [seasonStart(season), seasonStart(season + 1)];
    }
    const key = season + fieldId;
    let group = groups.get(key);
    if (!group) {
      group = [{fieldId, season, inputs: [], crops: []}, new Map()];
      groups.set(key, group);
    }
    return group;
  };

  for (const use of uses) {
    const tallies = groupOf(use.fieldId, use.startedAt)[1];
    let tally = tallies.get(use.productId);
    if (!tally) {
      tally = {
        applied: false,
        wanted: false,
        appliedKg: 0,
        deliveredKg: 0,
        targetRateKgPerHa: null,
      };
      tallies.set(use.productId, tally);
    }
    tally.applied ||= !use.delivery;
    if (use.wanted) {
      tally.wanted = true;
      tally[use.delivery ? 'deliveredKg' : 'appliedKg'] +=
        tankTotal(use).appliedKg;
      tally.targetRateKgPerHa = use.targetRateKgPerHa;
    }
  }

  for (const {fieldId, harvestedAt, crop, weightKg} of harvests) {
    const {crops} = groupOf(fieldId, harvestedAt)[0];
    const same = crops.find(
      other => other.crop.toLowerCase() === crop.toLowerCase(),
    );
    if (same) {
      same.weightKg += weightKg;
    } else {
      crops.push({crop, weightKg});
    }
  }

  const seasons: FieldSeason[] = [];
  groups.forEach(([group, tallies]) => {
    tallies.forEach((tally, productId) => {
      if (tally.wanted) {
        group.inputs.push(inputOf(productId, tally));
      }
    });
    if (group.inputs.length > 0 || group.crops.length > 0) {
      seasons.push(group);
    }
  });
  const places = new Map(fieldIds.map((id, index) => [id, index]));
  const place = ({fieldId}: FieldSeason): number =>
    places.get(fieldId) ?? fieldIds.length;
  return seasons.sort((a, b) => b.season - a.season || place(a) - place(b));
}
