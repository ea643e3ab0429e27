import {FORMER_SETTINGS, INDICATOR_UNITS} from '../indicators/keys';
import {
  added,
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

export const MAX_TANKS = 2;
export const MAX_PAUSES = 500;
export const MAX_NOTES = 100;
const MAX_WEIGHT_KG = 1e9;
export const SHARE_CODE_LENGTH = 8;
export const OPEN_STATES = ['loading', 'applying', 'paused'] as const;

const id = text(1, 100);
const name = text(1, 80);
const signedKg = number(-MAX_WEIGHT_KG, MAX_WEIGHT_KG);
const amountKg = number(0, MAX_WEIGHT_KG);
const areaHa = number(0.0001, 100_000);
const targetRateKgPerHa = nullable(number(0.001, 100_000));
const seedsPerKg = added(number(300, 20_000_000));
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
  /** Null until the tank has been weighed or its weight typed. */
  startKg: nullable(signedKg),
  endKg: nullable(signedKg),
};
/** `addedKg` is negative for an unload. */
const load = {tankIndex, lotId: nullable(id), addedKg: signedKg};
/** Negative for a load cell that is wired in reverse. */
const factor = number(-1000, 1000);
const epochMs = number(0, 1e15);
const tankSetup = object({
  /** What the tank held when its zero was set. */
  heldKg: amountKg,
  factorSince: epochMs,
  /** What takes back the last tare or calibration. */
  undo: nullable(object({heldKg: amountKg, factor, tareMovedKg: signedKg})),
});
const setting = {net: flag, offsetKg: signedKg};
const keys = object({
  ...setting,
  unit: choice(...INDICATOR_UNITS),
  former: list(object(setting), 0, FORMER_SETTINGS),
});
const indicator = object({
  format: name,
  /** Which of the scales in its line weighs each tank. */
  scaleOfTank: list(integer(0, 2), 1, MAX_TANKS),
  keys: list(keys, 1, MAX_TANKS),
  /** The display's step, once it is known, for a format that sends no unit. */
  step: nullable(number(0.1, 100)),
  notedAt: epochMs,
});
/** What hindsight did to a figure, for the summary to say. */
const note = object({
  /** 'start', 'end', 'applied', or a load's id. */
  on: id,
  /** A key of NOTE_WORDS. One from a later version is passed over. */
  cause: text(1, 20),
  /** What was added to the figure, or the part of it that is meant. */
  kg: signedKg,
});
/** A stretch out of applying mode, in seconds from the session's start. */
const pause = object({fromS: seconds, toS: nullable(seconds)});
const sessionFlag = choice(
  'scaleLost',
  'appClosed',
  'takenOver',
  'typedWeight',
  'estimatedEnd',
  'zeroMoved',
  'riseDeclined',
  'overdrawn',
  'partialArea',
  'revised',
);

/** In backup order: a session's fills and weights go before the session, and samples go last. */
export const TABLES = {
  settings: {
    ...synced,
    weightUnit: choice('lb', 'kg', 'bu'),
    areaUnit: choice('ac', 'ha'),
    theme: choice('system', 'light', 'dark'),
    shareEnabled: flag,
    shareCode: nullable(shareCode),
  },
  /** Its id is the same on every phone: the scale's serial number, or one made up for an indicator. */
  scales: {
    ...synced,
    name,
    /** A tank weighs (raw − tare) × factor. */
    tareOffsetsKg: list(signedKg, MAX_TANKS, MAX_TANKS),
    calibrationFactors: list(factor, MAX_TANKS, MAX_TANKS),
    lastSeenAt: nullable(time),
    tankSetups: added(list(nullable(tankSetup), MAX_TANKS, MAX_TANKS)),
    indicator: added(indicator),
    /** The Bluetooth ids by which phones know the indicator's adapter. */
    adapterIds: added(list(id, 0, 12)),
  },
  equipment: {
    ...synced,
    name,
    type: choice('planter', 'drill', 'tender', 'spreader'),
    tankCount: integer(1, MAX_TANKS),
    tankLabels: list(text(1, 40), 1, MAX_TANKS),
    capacitiesKg: list(nullable(number(1, 100_000)), 1, MAX_TANKS),
    widthM: nullable(number(0.1, 100)),
    scaleId: nullable(id),
    /** How two tanks share the rows. Without it, see `feedOf`. */
    feed: added(choice('halves', 'everyRow')),
  },
  fields: {...synced, name, areaHa, ...place},
  products: {
    ...synced,
    name,
    kind: choice('seed', 'fertilizer'),
    bushelWeightKg: nullable(number(1, 100)),
    targetRateKgPerHa,
    /** It comes before the target by weight, wherever the seed's count is known. */
    targetSeedsPerHa: added(number(1000, 100_000_000)),
  },
  lots: {
    ...synced,
    productId: id,
    source: choice('yard', 'vendor'),
    sourceName: text(0, 80),
    purchasedKg: amountKg,
    purchasedAt: time,
    notes: text(0, 2000),
    lotNumber: added(text(0, 40)),
    seedsPerKg,
  },
  /** A few minutes of a machine's log, as one phone wrote them. */
  logPages: {
    ...synced,
    equipmentId: id,
    deviceId: id,
    /** Its place among that phone's pages of the machine. */
    seq: integer(0, 1e12),
    /** The machine's last saved session, as that phone knew. */
    afterSessionId: nullable(id),
    fromAt: time,
    toAt: time,
    /** Of `text`, which holds the entries as JSON. */
    format: integer(1, 1000),
    text: text(0, 200_000),
  },
  loadEvents: {
    ...synced,
    sessionId: id,
    ...load,
    /** Moved from or to a tender: the lot is kept for tracing, and its stock is not changed again. */
    viaTender: flag,
    /** What the operator left as suggested, and so the tenders' weights may overrule. */
    guessed: added(choice('source', 'lot', 'both')),
    at: time,
  },
  tankAssignments: {
    ...synced,
    sessionId: id,
    ...tank,
    /** The part of the applied amount that went on ground which was not measured. */
    unmeteredKg: amountKg,
    /** The product's target when the session was saved. */
    targetRateKgPerHa,
    /** The part of the rows that the tank fed. Without it, all of them. */
    rowShare: added(number(0.01, 1)),
    /** Of the seed that went out, and of what was left. */
    seedsPerKg,
    endSeedsPerKg: seedsPerKg,
    notes: added(list(note, 0, MAX_NOTES)),
  },
  sessions: {
    ...synced,
    equipmentId: id,
    fieldId: id,
    state: choice('draft', ...OPEN_STATES, 'finished', 'discarded'),
    /** The phone that records it, and how often that has changed. */
    deviceId: id,
    takeOvers: added(integer(0, 1e6)),
    /** The equipment's session before this one, whose end weights it was held against. */
    previousId: nullable(id),
    /** The same in all the sessions that one was split into. Their samples may be stored under any of them. */
    partOf: added(id),
    /** A tender's session: its product was delivered to the field, not put on it. */
    delivery: flag,
    startedAt: time,
    finishedAt: nullable(time),
    ...place,
    measuredAreaHa: nullable(areaHa),
    /** The operator's figure, which replaces the measured one. */
    typedAreaHa: nullable(areaHa),
    flags: list(sessionFlag, 0, sessionFlag.values.length),
    pauses: list(pause, 0, MAX_PAUSES),
    /** What it held when it was saved, kept from its first correction on. */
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
    /** The file's name, and an id that the records of one import share. */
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
    mode: choice('idle', 'applying'),
  },
};

type TableName = keyof typeof TABLES;

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export const columnsOf = (table: TableName): [string, Column][] =>
  Object.entries(TABLES[table]);
