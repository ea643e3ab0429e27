import {readCsv, splitLines} from '../../src/core/csv/readCsv';

export const APRIL_20 = new Date(2026, 3, 20, 7, 15).getTime();

const RECORDS = {
  fields: {name: 'North 160', areaHa: 64, lat: null, lon: null},
  products: {
    name: 'Corn 111',
    kind: 'seed',
    bushelWeightKg: 25.4,
    targetRateKgPerHa: 20,
  },
  equipment: {
    name: 'Planter',
    type: 'planter',
    tankCount: 2,
    tankLabels: ['Left', 'Right'],
    capacitiesKg: [null, null],
    widthM: null,
    scaleId: null,
  },
  lots: {
    productId: 'product',
    source: 'vendor',
    sourceName: 'Co-op',
    purchasedKg: 5000,
    purchasedAt: new Date(2026, 2, 12, 12).getTime(),
    notes: '',
  },
  loadEvents: {
    sessionId: 'session',
    tankIndex: 0,
    lotId: 'lot',
    viaTender: false,
    at: APRIL_20,
  },
};

/** Saves a record of which only the id and what matters to the test are given. */
export const saveRecord = (database, table, record) =>
  database.put(table, {...RECORDS[table], ...record});

/** A field, a product, a lot and a planter, whose ids are 'field', 'product', 'lot' and 'equipment'. */
export async function saveBasics(database) {
  await saveRecord(database, 'fields', {id: 'field'});
  await saveRecord(database, 'products', {id: 'product'});
  await saveRecord(database, 'lots', {id: 'lot'});
  await saveRecord(database, 'equipment', {id: 'equipment'});
}

/** A finished session on the basics. Each tank may have `fills`, as kg or as parts of a load event. */
export function saveSession(
  database,
  {id, tanks, startedAt = APRIL_20, ...session},
) {
  return database.save([
    ...tanks.flatMap(({fills = [], ...tank}, tankIndex) => [
      ...fills.map((fill, nth) => ({
        table: 'loadEvents',
        record: {
          ...RECORDS.loadEvents,
          id: `${id}-fill-${tankIndex}-${nth}`,
          sessionId: id,
          tankIndex,
          at: startedAt + nth,
          ...(typeof fill === 'number' ? {addedKg: fill} : fill),
        },
      })),
      {
        table: 'tankAssignments',
        record: {
          id: `${id}-tank-${tankIndex}`,
          sessionId: id,
          tankIndex,
          productId: 'product',
          lotId: null,
          startKg: 0,
          endKg: 0,
          unmeteredKg: 0,
          targetRateKgPerHa: 20,
          ...tank,
        },
      },
    ]),
    {
      table: 'sessions',
      record: {
        id,
        equipmentId: 'equipment',
        fieldId: 'field',
        state: 'finished',
        deviceId: 'another phone',
        previousId: null,
        delivery: false,
        startedAt,
        finishedAt: startedAt + 2 * 3_600_000,
        lat: null,
        lon: null,
        measuredAreaHa: null,
        typedAreaHa: null,
        flags: [],
        pauses: [],
        measured: null,
        ...session,
      },
    },
  ]);
}

/** An export's data rows, each by its headings. */
export function exportedRows(text) {
  const [headings, ...rows] = readCsv(splitLines(text), ',').map(
    row => row.cells,
  );
  return rows.map(cells =>
    Object.fromEntries(headings.map((name, index) => [name, cells[index]])),
  );
}
