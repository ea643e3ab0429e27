import {remembering, sumOf} from '../collections';
import {writeCsv, type CsvValue} from '../csv/writeCsv';
import {lotOrigin} from '../inventory/lots';
import type {EpochMs, InventoryLot} from '../records/types';
import {FLAG_WORDS} from '../session/flags';
import {tankTotal, type ProductTotal} from '../session/totals';
import {AC_PER_HA, LB_PER_KG} from '../units';
import {
  fieldName,
  nameOf,
  seasonOf,
  type Catalog,
  type FlaggedRow,
  type ReportFilter,
} from './report';

type Tank = FlaggedRow['tanks'][0];
/** Each heading, with how its cell is worked out. */
type Columns<Item> = Record<string, (item: Item) => CsvValue>;

const AREA_BASES = {measured: 'Measured', typed: 'Typed', field: 'Field'};
const LB_AC_PER_KG_HA = LB_PER_KG / AC_PER_HA;

/** Empty for a figure that there is none of. */
const rounded = (value: number | null, factor = 1, scale = 100): CsvValue =>
  value === null || isNaN(value)
    ? null
    : Math.round(value * factor * scale) / scale;

/** "2027-04-28 07:15" in the phone's time zone, which a spreadsheet reads as a date in any country. */
function localDateTime(at: EpochMs): string {
  const offsetMs = new Date(at).getTimezoneOffset() * 60_000;
  return new Date(at - offsetMs).toISOString().slice(0, 16).replace('T', ' ');
}

/** The columns once for each of a session's two products or tanks, and empty where it has only one. */
const forBoth = <Item>(
  noun: string,
  itemOf: (row: FlaggedRow, index: number) => Item | undefined,
  columns: Columns<Item>,
): Columns<FlaggedRow> => {
  const both: Columns<FlaggedRow> = {};
  for (const index of [0, 1]) {
    for (const [heading, cellOf] of Object.entries(columns)) {
      both[`${noun} ${index + 1} ${heading}`] = row => {
        const item = itemOf(row, index);
        return item ? cellOf(item) : null;
      };
    }
  }
  return both;
};

/** One line for each session. */
export function reportCsv(
  rows: FlaggedRow[],
  {productId}: ReportFilter,
  catalog: Catalog,
  lotsOf: (tank: Tank) => InventoryLot[],
): string {
  const productName = (own: {productId: string}): string =>
    nameOf(catalog.products.get(own.productId));
  const lotWords = remembering(
    (lot: InventoryLot) => `${lotOrigin(lot)} ${seasonOf(lot.purchasedAt)}`,
  );
  const chosen = ({totals}: FlaggedRow): ProductTotal[] =>
    totals.products.filter(own => !productId || own.productId === productId);
  // Apart, so that adding up a column counts no kilogram twice.
  const totalKg = (row: FlaggedRow, delivered: boolean): number =>
    row.session.delivery === delivered
      ? sumOf(chosen(row), own => own.appliedKg)
      : NaN;
  const areaHa = ({session, totals}: FlaggedRow): number =>
    session.delivery ? NaN : totals.area.areaHa;
  const productOf = ({session, totals}: FlaggedRow, index: number) => {
    const own = totals.products[index];
    const none = {appliedKg: NaN, rateKgPerHa: NaN, targetRateKgPerHa: null};
    return own && session.delivery ? {...none, productId: own.productId} : own;
  };
  const tankOf = ({tanks}: FlaggedRow, index: number): Tank | undefined =>
    tanks.find(tank => tank.tankIndex === index);

  const columns: Columns<FlaggedRow> = {
    Field: ({session: {fieldId}}) =>
      fieldName(fieldId, catalog.fields.get(fieldId)),
    Products: row => chosen(row).map(productName).join(' + '),
    'Applied kg': row => rounded(totalKg(row, false)),
    'Applied lb': row => rounded(totalKg(row, false), LB_PER_KG),
    'Delivered kg': row => rounded(totalKg(row, true)),
    'Delivered lb': row => rounded(totalKg(row, true), LB_PER_KG),
    Started: row => localDateTime(row.session.startedAt),
    Finished: ({session: {finishedAt: at}}) => at && localDateTime(at),
    Equipment: row => nameOf(catalog.equipment.get(row.session.equipmentId)),
    'Area ha': row => rounded(areaHa(row), 1, 1000),
    'Area ac': row => rounded(areaHa(row), AC_PER_HA, 1000),
    'Area from': row =>
      row.session.delivery ? null : AREA_BASES[row.totals.area.basis],
    Flags: row => row.flags.map(flag => FLAG_WORDS[flag].label).join(', '),
    ...forBoth('Product', productOf, {
      name: productName,
      kg: own => rounded(own.appliedKg),
      lb: own => rounded(own.appliedKg, LB_PER_KG),
      'rate kg/ha': own => rounded(own.rateKgPerHa, 1, 1000),
      'target kg/ha': own => rounded(own.targetRateKgPerHa, 1, 1000),
      'rate lb/ac': own => rounded(own.rateKgPerHa, LB_AC_PER_KG_HA, 1000),
      'target lb/ac': own =>
        rounded(own.targetRateKgPerHa, LB_AC_PER_KG_HA, 1000),
    }),
    ...forBoth('Tank', tankOf, {
      product: productName,
      lots: tank => lotsOf(tank).map(lotWords).join(' + '),
      'start kg': tank => rounded(tank.startKg),
      'fills kg': tank => rounded(tank.addedKg),
      'end kg': tank => rounded(tank.endKg),
      'used kg': tank => rounded(tankTotal(tank).appliedKg),
    }),
    ...forBoth('Tank', tankOf, {
      'lot numbers': tank =>
        lotsOf(tank)
          .flatMap(lot => lot.lotNumber || [])
          .join(' + '),
    }),
  };
  const cells = Object.values(columns);
  const lines = rows.map(row => cells.map(cellOf => cellOf(row)));
  return writeCsv([Object.keys(columns), ...lines]);
}

export const reportFileName = (now: EpochMs): string =>
  `planter-tracker-${localDateTime(now).slice(0, 10)}.csv`;
