import type {Keys} from '../indicators/keys';

/** Wall time in milliseconds since 1970. It travels as ISO 8601. */
export type EpochMs = number;

export const WEIGHT_UNITS = ['lb', 'kg', 'bu'] as const;
export const AREA_UNITS = ['ac', 'ha'] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export const EQUIPMENT_TYPES = [
  'planter',
  'drill',
  'tender',
  'spreader',
] as const;
export const ROW_FEEDS = ['halves', 'everyRow'] as const;
export const PRODUCT_KINDS = ['seed', 'fertilizer'] as const;
export const LOT_SOURCES = ['yard', 'vendor'] as const;
export const GUESSED_PARTS = ['source', 'lot', 'both'] as const;
export const SAMPLE_MODES = ['idle', 'applying'] as const;
export const OPEN_STATES = ['loading', 'applying', 'paused'] as const;
export const SESSION_STATES = [
  'draft',
  ...OPEN_STATES,
  'finished',
  'discarded',
] as const;
export const SESSION_FLAGS = [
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
] as const;

export type WeightUnit = (typeof WEIGHT_UNITS)[number];
export type AreaUnit = (typeof AREA_UNITS)[number];
export type ThemeChoice = (typeof THEME_CHOICES)[number];
export type EquipmentType = (typeof EQUIPMENT_TYPES)[number];
export type ProductKind = (typeof PRODUCT_KINDS)[number];
export type LotSource = (typeof LOT_SOURCES)[number];
export type OpenState = (typeof OPEN_STATES)[number];
export type SessionState = (typeof SESSION_STATES)[number];
export type SessionFlag = (typeof SESSION_FLAGS)[number];

export interface User {
  id: string;
  email: string;
  createdAt: string;
}

/** No record names its user: a phone database holds one account, and the server goes by the token. */
export interface Synced {
  id: string;
  updatedAt: EpochMs;
  deleted: boolean;
}

export interface Settings extends Synced {
  weightUnit: WeightUnit;
  areaUnit: AreaUnit;
  theme: ThemeChoice;
  shareEnabled: boolean;
  shareCode: string | null;
}

export interface Equipment extends Synced {
  name: string;
  type: EquipmentType;
  tankCount: number;
  tankLabels: string[];
  /** One entry a tank; null where the capacity is not known. */
  capacitiesKg: (number | null)[];
  widthM: number | null;
  /** How two tanks share the rows. Without it, see `feedOf`. */
  feed?: (typeof ROW_FEEDS)[number] | null;
  scaleId: string | null;
}

export interface TankSetup {
  /** What the tank held when its zero was set. */
  heldKg: number;
  factorSince: EpochMs;
  /** What takes back the last tare or calibration. */
  undo: {heldKg: number; factor: number; tareMovedKg: number} | null;
}

export interface IndicatorSetup {
  format: string;
  /** Which of the scales in its line weighs each tank. */
  scaleOfTank: number[];
  keys: Keys[];
  /** The display's step, once it is known, for a format that sends no unit. */
  step: number | null;
  notedAt: EpochMs;
}

/** Its id is the same on every phone: the scale's serial number, or one made up for an indicator. */
export interface Scale extends Synced {
  name: string;
  /** A tank weighs (raw − tare) × factor. Both lists always have two entries. */
  tareOffsetsKg: number[];
  calibrationFactors: number[];
  lastSeenAt: EpochMs | null;
  tankSetups?: (TankSetup | null)[] | null;
  indicator?: IndicatorSetup | null;
  /** The Bluetooth ids by which phones know the indicator's adapter. */
  adapterIds?: string[] | null;
}

export interface Field extends Synced {
  name: string;
  areaHa: number;
  lat: number | null;
  lon: number | null;
}

export interface Product extends Synced {
  name: string;
  kind: ProductKind;
  bushelWeightKg: number | null;
  targetRateKgPerHa: number | null;
  /** It comes before the target by weight, wherever the seed's count is known. */
  targetSeedsPerHa?: number | null;
}

export interface InventoryLot extends Synced {
  productId: string;
  source: LotSource;
  sourceName: string;
  purchasedKg: number;
  purchasedAt: EpochMs;
  notes: string;
  /** As on the bag's tag or the ticket. */
  lotNumber: string | null;
  seedsPerKg?: number | null;
}

/** What a session held when it was saved, kept from its first correction on. */
export interface MeasuredValues {
  fieldId: string;
  tanks: Pick<
    TankAssignment,
    'tankIndex' | 'productId' | 'lotId' | 'startKg' | 'endKg'
  >[];
  loads: Pick<LoadEvent, 'tankIndex' | 'lotId' | 'addedKg'>[];
}

/** A stretch out of applying mode, in seconds from the session's start. */
export interface PauseSpan {
  fromS: number;
  toS: number | null;
}

/** The field of a tender's session that names none. Not null, since released phones require an id. */
export const NO_FIELD = 'no-field';

export interface Session extends Synced {
  equipmentId: string;
  fieldId: string;
  state: SessionState;
  /** The phone that records it. */
  deviceId: string;
  /** How often it has changed hands. The first release did not count. */
  takeOvers?: number | null;
  /** The equipment's session before this one, whose end weights it was held against. */
  previousId: string | null;
  /** The same in all the sessions that one was split into. Their samples may be stored under any of them. */
  partOf?: string | null;
  /** A tender's session: its product was delivered to the field, not put on it. */
  delivery: boolean;
  startedAt: EpochMs;
  finishedAt: EpochMs | null;
  lat: number | null;
  lon: number | null;
  measuredAreaHa: number | null;
  /** The operator's figure, which replaces the measured one. */
  typedAreaHa: number | null;
  flags: SessionFlag[];
  pauses: PauseSpan[];
  /** Not null once the saved session has been corrected. */
  measured: MeasuredValues | null;
}

/** What hindsight did to a figure, for the summary to say. */
export interface Note {
  /** 'start', 'end', 'applied', or a load's id. */
  on: string;
  /** A key of NOTE_WORDS. One from a later version is passed over. */
  cause: string;
  /** What was added to the figure, or the part of it that is meant. */
  kg: number;
}

export interface TankAssignment extends Synced {
  sessionId: string;
  tankIndex: number;
  productId: string;
  lotId: string | null;
  /** Null until the tank has been weighed or its weight typed. */
  startKg: number | null;
  endKg: number | null;
  /** The part of the applied amount that went on ground which was not measured. */
  unmeteredKg: number;
  /** The product's target when the session was saved. */
  targetRateKgPerHa: number | null;
  /** The part of the rows that the tank fed. Without it, all of them. */
  rowShare?: number | null;
  /** Of the seed that went out, and of what was left. */
  seedsPerKg?: number | null;
  endSeedsPerKg?: number | null;
  notes?: Note[] | null;
}

export interface LoadEvent extends Synced {
  sessionId: string;
  tankIndex: number;
  lotId: string | null;
  /** Negative for an unload. */
  addedKg: number;
  /** Moved from or to a tender: the lot is kept for tracing, and its stock is not changed again. */
  viaTender: boolean;
  /** What the operator left as suggested, and so the tenders' weights may overrule. */
  guessed?: (typeof GUESSED_PARTS)[number] | null;
  at: EpochMs;
}

export interface WeightSample extends Synced {
  sessionId: string;
  tankIndex: number;
  kg: number;
  at: EpochMs;
  mode: (typeof SAMPLE_MODES)[number];
}

/** A few minutes of a machine's log, as one phone wrote them. */
export interface LogPage extends Synced {
  equipmentId: string;
  deviceId: string;
  /** Its place among that phone's pages of the machine. */
  seq: number;
  /** The machine's last saved session, as that phone knew. */
  afterSessionId: string | null;
  fromAt: EpochMs;
  toAt: EpochMs;
  /** Of `text`, which holds the entries as JSON. */
  format: number;
  text: string;
}

export interface Favourite extends Synced {
  shareCode: string;
  label: string;
  addedAt: EpochMs;
}

export interface HarvestRecord extends Synced {
  fieldId: string;
  crop: string;
  weightKg: number;
  harvestedAt: EpochMs;
  /** The file's name. */
  importedFrom: string;
  /** Shared by the records of one import. */
  importId: string;
}

export interface Records {
  settings: Settings;
  scales: Scale;
  equipment: Equipment;
  fields: Field;
  products: Product;
  lots: InventoryLot;
  loadEvents: LoadEvent;
  tankAssignments: TankAssignment;
  sessions: Session;
  harvestRecords: HarvestRecord;
  favourites: Favourite;
  logPages: LogPage;
  samples: WeightSample;
}

export type TableName = keyof Records;

/** A record about to be saved; the database stamps it. */
export type Draft<T extends Synced> = Omit<T, 'updatedAt' | 'deleted'> & {
  deleted?: boolean;
};

export type Change = {
  [T in TableName]: {
    table: T;
    record: Draft<Records[T]>;
    /** The version that the edit was made on. Parts that do not differ from it are left as they are stored. */
    from?: Draft<Records[T]> | null;
  };
}[TableName];
