import {sumOf} from '../collections';
import {csvLines, writeCsv, type CsvValue} from '../csv/writeCsv';
import {lotOrigin} from '../inventory/lots';
import type {EpochMs, InventoryLot} from '../records/types';
import {FLAG_WORDS} from '../session/flags';
import type {AreaUsed} from '../session/totals';
import {AC, LB, perArea, toUnit} from '../units';
import {
  fieldName,
  nameOf,
  seasonOf,
  type Catalog,
  type FlaggedRow,
  type ReportRow,
  type ReportTank,
} from './report';

const LB_PER_AC = perArea(LB, AC);

const PRODUCT_HEADINGS = [
  'name',
  'kg',
  'lb',
  'rate kg/ha',
  'target kg/ha',
  'rate lb/ac',
  'target lb/ac',
];
const TANK_HEADINGS = [
  'product',
  'lots',
  'start kg',
  'fills kg',
  'end kg',
  'used kg',
];

const forBoth = (noun: string, headings: string[]): string[] =>
  [1, 2].flatMap(nth => headings.map(heading => `${noun} ${nth} ${heading}`));

const HEADINGS = [
  'Field',
  'Products',
  'Applied kg',
  'Applied lb',
  'Delivered kg',
  'Delivered lb',
  'Started',
  'Finished',
  'Equipment',
  'Area ha',
  'Area ac',
  'Area from',
  'Flags',
  ...forBoth('Product', PRODUCT_HEADINGS),
  ...forBoth('Tank', TANK_HEADINGS),
  ...forBoth('Tank', ['lot numbers']),
];

interface Export {
  catalog: Catalog;
  /** The product filter. */
  productId: string | null;
  lotIdsOf(sessionId: string, tank: ReportTank): string[];
}

const AREA_BASES: Record<AreaUsed['basis'], string> = {
  measured: 'Measured',
  typed: 'Typed',
  field: 'Field',
};

const rounded = (value: number | null, scale = 100): number | null =>
  value === null || isNaN(value) ? null : Math.round(value * scale) / scale;

/** "2027-04-28 07:15" in the phone's time zone, which a spreadsheet reads as a date in any country. */
function localDateTime(at: EpochMs): string {
  const offsetMs = new Date(at).getTimezoneOffset() * 60_000;
  return new Date(at - offsetMs).toISOString().slice(0, 16).replace('T', ' ');
}

const kgAndLb = (kg: number): CsvValue[] => [
  rounded(kg),
  rounded(toUnit(kg, LB)),
];

const blanks = (headings: string[]): null[] => headings.map(() => null);

function productCells(
  {session, totals}: ReportRow,
  index: number,
  catalog: Catalog,
): CsvValue[] {
  const product = totals.products[index];
  if (!product) {
    return blanks(PRODUCT_HEADINGS);
  }
  const name = nameOf(catalog.products.get(product.productId));
  if (session.delivery) {
    return [name, ...blanks(PRODUCT_HEADINGS.slice(1))];
  }
  const rates = [product.rateKgPerHa, product.targetRateKgPerHa];
  return [
    name,
    ...kgAndLb(product.appliedKg),
    ...rates.map(rate => rounded(rate, 1000)),
    ...rates.map(rate => rounded(rate && toUnit(rate, LB_PER_AC), 1000)),
  ];
}

function tankCells(
  {tanks, totals}: ReportRow,
  tankIndex: number,
  lots: InventoryLot[],
  catalog: Catalog,
): CsvValue[] {
  const index = tanks.findIndex(tank => tank.tankIndex === tankIndex);
  if (index < 0) {
    return blanks(TANK_HEADINGS);
  }
  const {productId, startKg, addedKg, endKg} = tanks[index];
  return [
    nameOf(catalog.products.get(productId)),
    lots
      .map(lot => `${lotOrigin(lot)} ${seasonOf(lot.purchasedAt)}`)
      .join(' + '),
    rounded(startKg),
    rounded(addedKg),
    rounded(endKg),
    rounded(totals.tanks[index].appliedKg),
  ];
}

function sessionCells(
  row: FlaggedRow,
  {catalog, productId, lotIdsOf}: Export,
): CsvValue[] {
  const {session, tanks, totals, flags} = row;
  const {areaHa, basis} = totals.area;
  const products = totals.products.filter(
    product => !productId || product.productId === productId,
  );
  const weights = kgAndLb(sumOf(products, product => product.appliedKg));
  const lots = [0, 1].map(index =>
    tanks
      .filter(tank => tank.tankIndex === index)
      .flatMap(tank => lotIdsOf(session.id, tank))
      .flatMap(id => catalog.lots.get(id) ?? []),
  );
  return [
    fieldName(session.fieldId, catalog.fields.get(session.fieldId)),
    products
      .map(product => nameOf(catalog.products.get(product.productId)))
      .join(' + '),
    // Apart, so that adding up a column counts no kilogram twice.
    ...(session.delivery ? [null, null, ...weights] : [...weights, null, null]),
    localDateTime(session.startedAt),
    session.finishedAt && localDateTime(session.finishedAt),
    nameOf(catalog.equipment.get(session.equipmentId)),
    ...(session.delivery
      ? [null, null, null]
      : [
          rounded(areaHa, 1000),
          rounded(toUnit(areaHa, AC), 1000),
          AREA_BASES[basis],
        ]),
    flags.map(flag => FLAG_WORDS[flag].label).join(', '),
    ...productCells(row, 0, catalog),
    ...productCells(row, 1, catalog),
    ...lots.flatMap((own, index) => tankCells(row, index, own, catalog)),
    ...lots.map(own => own.flatMap(lot => lot.lotNumber || []).join(' + ')),
  ];
}

export const REPORT_HEAD = writeCsv([HEADINGS]);

/** One line for each session. */
export const reportLines = (rows: FlaggedRow[], source: Export): string =>
  csvLines(rows.map(row => sessionCells(row, source)));

export const reportFileName = (now: EpochMs): string =>
  `planter-tracker-${localDateTime(now).slice(0, 10)}.csv`;
