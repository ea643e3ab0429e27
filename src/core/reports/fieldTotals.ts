import type {Product} from '../records/types';
import {STANDARD_BUSHELS} from '../units';

/** What a field was given of one product in one season. */
export interface FieldInput {
  fieldId: string;
  productId: string;
  /** By planters, drills and spreaders. */
  appliedKg: number;
  /** What tenders brought. */
  deliveredKg: number;
  /** Only tenders recorded this product here. */
  byDelivery: 0 | 1;
  /** That of the latest session. */
  targetRateKgPerHa: number | null;
}

export interface CropHarvest {
  fieldId: string;
  crop: string;
  weightKg: number;
}

export interface FieldSeason {
  fieldId: string;
  season: number;
  /** `totalKg` is what counts towards the field. */
  inputs: (FieldInput & {totalKg: number})[];
  crops: CropHarvest[];
}

/** The fields that have inputs or crops, in the order of `fieldIds`. Any that a restore has yet to bring come last. */
export function fieldsOfSeason(
  season: number,
  fieldIds: string[],
  inputs: FieldInput[],
  crops: CropHarvest[],
): FieldSeason[] {
  const fields = new Map<string, FieldSeason | null>(
    fieldIds.map(id => [id, null]),
  );
  const fieldOf = (fieldId: string): FieldSeason => {
    const field = fields.get(fieldId) ?? {
      fieldId,
      season,
      inputs: [],
      crops: [],
    };
    fields.set(fieldId, field);
    return field;
  };
  for (const input of inputs) {
    const totalKg = input.byDelivery ? input.deliveredKg : input.appliedKg;
    fieldOf(input.fieldId).inputs.push(Object.assign(input, {totalKg}));
  }
  crops.forEach(crop => fieldOf(crop.fieldId).crops.push(crop));
  return [...fields.values()].filter(field => field !== null);
}

/**
 * A harvest's bushel: the standard one of its crop, or else that of the seed. Another crop may have been sown
 * in the same season, so the seed has to bear the crop's name, unless the file gave none.
 */
export function bushelOfCrop(
  crop: string,
  sown: Product[],
): Pick<Product, 'bushelWeightKg'> {
  const name = crop
    .toLowerCase()
    .replace(/\bsoy.*|^beans?$/, 'soybeans')
    .replace('maize', 'corn');
  const words = name.split(/\W+/);
  const standard = STANDARD_BUSHELS.find(each =>
    words.includes(each.crop.toLowerCase()),
  );
  const ofSeed = new Set(
    sown
      .filter(
        seed => seed.kind === 'seed' && seed.name.toLowerCase().includes(name),
      )
      .map(seed => seed.bushelWeightKg),
  );
  return {
    bushelWeightKg: standard?.kg ?? (ofSeed.size === 1 ? [...ofSeed][0] : null),
  };
}
