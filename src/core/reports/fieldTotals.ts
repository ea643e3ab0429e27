import {groupBy, sumOf} from '../collections';
import {SWEEPINGS_KG} from '../inventory/layers';
import type {EpochMs, Field, Product} from '../records/types';
import type {ProductTotal} from '../session/totals';
import {STANDARD_BUSHELS} from '../units';
import type {ReportFilter, ReportRow} from './report';

type Rate = Pick<ProductTotal, 'areaHa' | 'rateKgPerHa'>;

/** What a field was given of one product in one season. */
export interface FieldInput extends Rate {
  productId: string;
  targetRateKgPerHa?: number | null;
  /** What counts towards the field. */
  totalKg: number;
  /** What tenders brought that no machine recorded taking. */
  deliveredKg?: number;
  /** Only tenders recorded this product here. */
  byDelivery?: boolean;
  firstAt: EpochMs;
  lastAt: EpochMs;
}

export interface CropHarvest {
  fieldId: string;
  crop: string;
  weightKg: number;
  /** It adds up imports of the same days whose loads differ: two carts', or wet and dry weights. */
  overlaps: boolean;
}

export interface FieldSeason {
  fieldId: string;
  season: number;
  inputs: FieldInput[];
  crops: CropHarvest[];
}

/** One session's part in a field's input. */
interface Pass {
  row: ReportRow;
  total: ProductTotal;
  kg: number;
}

/** A tender's part is what no machine recorded taking from it. */
const passesOf = (row: ReportRow): Pass[] =>
  row.totals.products.flatMap(total => {
    const own = row.tanks.filter(tank => tank.productId === total.productId);
    const kg = row.session.delivery
      ? sumOf(own, tank => tank.untakenKg)
      : total.appliedKg;
    return kg > 0 && total.areaHa !== 0 ? {row, total, kg} : [];
  });

/** The rate over several areas together. */
const overAll = (parts: Rate[]): Rate => {
  const areaHa = sumOf(parts, part => part.areaHa);
  const kg = sumOf(parts, part => part.areaHa * part.rateKgPerHa);
  return {areaHa, rateKgPerHa: kg / areaHa};
};

/**
 * Adds up a product's passes over a field, newest first. The rate is over the area that they covered, up to the
 * field's own. Equipment that is not `wanted` adds nothing, but still keeps a tender from counting.
 */
function inputOf(
  passes: Pass[],
  fieldAreaHa: number,
  wanted: (pass: Pass) => boolean,
): FieldInput {
  const byDelivery = passes.every(({row}) => row.session.delivery);
  const own = passes.filter(wanted);
  const counted = own.filter(({row}) => row.session.delivery === byDelivery);
  // A few kilograms with no area are a calibration or a false start, and did not cover the field.
  const worked = counted.filter(
    ({row, kg}) => kg > SWEEPINGS_KG || row.totals.area.basis !== 'field',
  );
  const dated = [worked, counted, own].find(some => some.length > 0)!;
  const totalKg = sumOf(counted, pass => pass.kg);
  const covered = overAll(dated.map(pass => pass.total));
  const [{total, row}] = dated;
  return {
    productId: total.productId,
    targetRateKgPerHa: total.targetRateKgPerHa,
    totalKg,
    byDelivery,
    deliveredKg: sumOf(own, pass => (pass.row.session.delivery ? pass.kg : 0)),
    ...(row.session.delivery || covered.areaHa >= fieldAreaHa
      ? {areaHa: fieldAreaHa, rateKgPerHa: totalKg / fieldAreaHa}
      : covered),
    firstAt: dated[dated.length - 1].row.session.startedAt,
    lastAt: row.session.finishedAt ?? row.session.startedAt,
  };
}

/** The fields that have inputs or crops, in the order given. Any that a restore has yet to bring come last. */
export function fieldsOfSeason(
  {season, productId, equipmentId}: ReportFilter & {season: number},
  fields: Field[],
  rows: ReportRow[],
  crops: CropHarvest[],
): FieldSeason[] {
  const wanted = ({row, total}: Pass): boolean =>
    (!equipmentId || row.session.equipmentId === equipmentId) &&
    (!productId || total.productId === productId);
  const areasHa = new Map(fields.map(field => [field.id, field.areaHa]));
  const rowsOn = groupBy(rows, row => row.session.fieldId);
  const cropsOn = groupBy(crops, crop => crop.fieldId);
  const ids = [...areasHa.keys(), ...rowsOn.keys(), ...cropsOn.keys()];
  return [...new Set(ids)].flatMap(fieldId => {
    const own = rowsOn.get(fieldId)?.flatMap(passesOf) ?? [];
    const inputs = [...groupBy(own, pass => pass.total.productId).values()]
      .filter(some => some.some(wanted))
      .map(some => inputOf(some, areasHa.get(fieldId) ?? NaN, wanted));
    const field = {fieldId, season, inputs, crops: cropsOn.get(fieldId) ?? []};
    return inputs.length + field.crops.length > 0 ? field : [];
  });
}

/** Puts before each season's fields each product's total over them, as a field with no id. */
export const withSeasonTotals = (all: FieldSeason[]): FieldSeason[] =>
  [...groupBy(all, field => field.season)].flatMap(([season, fields]) => {
    const used = fields
      .flatMap(field => field.inputs)
      .filter(input => input.totalKg > 0);
    const inputs = [...groupBy(used, input => input.productId)].map(
      ([productId, own]) => ({
        ...overAll(own),
        productId,
        totalKg: sumOf(own, input => input.totalKg),
        firstAt: Math.min(...own.map(input => input.firstAt)),
        lastAt: Math.max(...own.map(input => input.lastAt)),
      }),
    );
    return [{fieldId: '', season, inputs, crops: []}, ...fields];
  });

/**
 * A harvest's bushel: the standard one of its crop, or else that of the seed. Another crop may have been sown
 * in the same season, so the seed has to bear the crop's name, unless the file gave none.
 */
export function bushelKgOfCrop(crop: string, sown: Product[]): number | null {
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
  return standard?.kg ?? (ofSeed.size === 1 ? [...ofSeed][0] : null);
}
