import {FORMER_SETTINGS, INDICATOR_UNITS} from '../indicators/keys';
import {
  choice,
  flag,
  integer,
  list,
  nullable,
  number,
  object,
  text,
  time,
  type Column,
} from './columns';
import {
  AREA_UNITS,
  EQUIPMENT_TYPES,
  GUESSED_PARTS,
  LOT_SOURCES,
  PRODUCT_KINDS,
  ROW_FEEDS,
  SAMPLE_MODES,
  SESSION_FLAGS,
  SESSION_STATES,
  THEME_CHOICES,
  WEIGHT_UNITS,
  type Records,
  type TableName,
} from './types';

export const MAX_TANKS = 2;
export const MAX_PAUSES = 500;
export const MAX_NOTES = 100;
const MAX_WEIGHT_KG = 1e9;
export const SHARE_CODE_LENGTH = 8;

const id = text(1, 100);
const name = text(1, 80);
const signedKg = number(-MAX_WEIGHT_KG, MAX_WEIGHT_KG);
const amountKg = number(0, MAX_WEIGHT_KG);
const areaHa = number(0.0001, 100_000);
const targetRateKgPerHa = nullable(number(0.001, 100_000));
const seedsPerKg = nullable(number(300, 20_000_000));
const tankIndex = integer(0, MAX_TANKS - 1);
const seconds = number(0, 1e10);
const shareCode = text(SHARE_CODE_LENGTH, SHARE_CODE_LENGTH);
const synced = {id, updatedAt: time, deleted: flag};
const place = {
  lat: nullable(number(-90, 90)),
  lon: nullable(number(-180, 180)),
};
const tank = {
  tankIndex,
  productId: id,
  lotId: nullable(id),
  startKg: nullable(signedKg),
  endKg: nullable(signedKg),
};
const load = {tankIndex, lotId: nullable(id), addedKg: signedKg};
/** Negative for a load cell that is wired in reverse. */
const factor = number(-1000, 1000);
const epochMs = number(0, 1e15);
const tankSetup = object({
  heldKg: amountKg,
  factorSince: epochMs,
  undo: nullable(object({heldKg: amountKg, factor, tareMovedKg: signedKg})),
});
const setting = {net: flag, offsetKg: signedKg};
const keys = object({
  ...setting,
  unit: choice(INDICATOR_UNITS),
  former: list(object(setting), 0, FORMER_SETTINGS),
});
const indicator = object({
  format: name,
  scaleOfTank: list(integer(0, 2), 1, MAX_TANKS),
  keys: list(keys, 1, MAX_TANKS),
  step: nullable(number(0.1, 100)),
  notedAt: epochMs,
});

/** In backup order: a session's fills and weights go before the session, and samples go last. */
export const TABLES = {
  settings: {
    ...synced,
    weightUnit: choice(WEIGHT_UNITS),
    areaUnit: choice(AREA_UNITS),
    theme: choice(THEME_CHOICES),
    shareEnabled: flag,
    shareCode: nullable(shareCode),
  },
  scales: {
    ...synced,
    name,
    tareOffsetsKg: list(signedKg, MAX_TANKS, MAX_TANKS),
    calibrationFactors: list(factor, MAX_TANKS, MAX_TANKS),
    lastSeenAt: nullable(time),
    tankSetups: nullable(list(nullable(tankSetup), MAX_TANKS, MAX_TANKS)),
    indicator: nullable(indicator),
    adapterIds: nullable(list(id, 0, 12)),
  },
  equipment: {
    ...synced,
    name,
    type: choice(EQUIPMENT_TYPES),
    tankCount: integer(1, MAX_TANKS),
    tankLabels: list(text(1, 40), 1, MAX_TANKS),
    capacitiesKg: list(nullable(number(1, 100_000)), 1, MAX_TANKS),
    widthM: nullable(number(0.1, 100)),
    scaleId: nullable(id),
    feed: nullable(choice(ROW_FEEDS)),
  },
  fields: {...synced, name, areaHa, ...place},
  products: {
    ...synced,
    name,
    kind: choice(PRODUCT_KINDS),
    bushelWeightKg: nullable(number(1, 100)),
    targetRateKgPerHa,
    targetSeedsPerHa: nullable(number(1000, 100_000_000)),
  },
  lots: {
    ...synced,
    productId: id,
    source: choice(LOT_SOURCES),
    sourceName: text(0, 80),
    purchasedKg: amountKg,
    purchasedAt: time,
    notes: text(0, 2000),
    lotNumber: nullable(text(0, 40)),
    seedsPerKg,
  },
  logPages: {
    ...synced,
    equipmentId: id,
    deviceId: id,
    seq: integer(0, 1e12),
    afterSessionId: nullable(id),
    fromAt: time,
    toAt: time,
    format: integer(1, 1000),
    text: text(0, 200_000),
  },
  loadEvents: {
    ...synced,
    sessionId: id,
    ...load,
    viaTender: flag,
    guessed: nullable(choice(GUESSED_PARTS)),
    at: time,
  },
  tankAssignments: {
    ...synced,
    sessionId: id,
    ...tank,
    unmeteredKg: amountKg,
    targetRateKgPerHa,
    rowShare: nullable(number(0.01, 1)),
    seedsPerKg,
    endSeedsPerKg: seedsPerKg,
    notes: nullable(
      list(object({on: id, cause: text(1, 20), kg: signedKg}), 0, MAX_NOTES),
    ),
  },
  sessions: {
    ...synced,
    equipmentId: id,
    fieldId: id,
    state: choice(SESSION_STATES),
    deviceId: id,
    takeOvers: nullable(integer(0, 1e6)),
    previousId: nullable(id),
    partOf: nullable(id),
    delivery: flag,
    startedAt: time,
    finishedAt: nullable(time),
    ...place,
    measuredAreaHa: nullable(areaHa),
    typedAreaHa: nullable(areaHa),
    flags: list(choice(SESSION_FLAGS), 0, SESSION_FLAGS.length),
    pauses: list(
      object({fromS: seconds, toS: nullable(seconds)}),
      0,
      MAX_PAUSES,
    ),
    measured: nullable(
      object({
        fieldId: id,
        tanks: list(object(tank), 0, MAX_TANKS),
        loads: list(object(load), 0, 1000),
      }),
    ),
  },
  harvestRecords: {
    ...synced,
    fieldId: id,
    crop: text(0, 80),
    weightKg: amountKg,
    harvestedAt: time,
    importedFrom: text(0, 255),
    importId: id,
  },
  favourites: {...synced, shareCode, label: text(0, 80), addedAt: time},
  samples: {
    ...synced,
    sessionId: id,
    tankIndex,
    kg: signedKg,
    at: time,
    mode: choice(SAMPLE_MODES),
  },
} satisfies {[T in TableName]: Record<keyof Records[T], Column>};

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export const columnsOf = (table: TableName): [string, Column][] =>
  Object.entries(TABLES[table]);
