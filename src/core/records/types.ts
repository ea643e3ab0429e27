import type {RecordOf} from './columns';
import type {OPEN_STATES, TABLES} from './tables';

/** Wall time in milliseconds since 1970. It travels as ISO 8601. */
export type EpochMs = number;

export interface User {
  id: string;
  email: string;
  createdAt: string;
}

export type TableName = keyof typeof TABLES;
type Declared = {[T in TableName]: RecordOf<(typeof TABLES)[T]>};
/** `tables.ts` explains every column. As an interface, `Records[T]` has the columns that all of T's tables share. */
export interface Records extends Declared {}
/** No record names its user: a phone database holds one account, and the server goes by the token. */
export type Synced = Pick<Field, 'id' | 'updatedAt' | 'deleted'>;

export type Settings = Records['settings'];
export type Scale = Records['scales'];
export type TankSetup = NonNullable<NonNullable<Scale['tankSetups']>[number]>;
export type IndicatorSetup = NonNullable<Scale['indicator']>;
export type Equipment = Records['equipment'];
export type EquipmentType = Equipment['type'];
export type Field = Records['fields'];
export type Product = Records['products'];
export type ProductKind = Product['kind'];
export type InventoryLot = Records['lots'];
export type LotSource = InventoryLot['source'];
export type LogPage = Records['logPages'];
export type LoadEvent = Records['loadEvents'];
export type TankAssignment = Records['tankAssignments'];
export type Note = NonNullable<TankAssignment['notes']>[number];
export type Session = Records['sessions'];
export type OpenState = (typeof OPEN_STATES)[number];
export type SessionFlag = Session['flags'][number];
export type PauseSpan = Session['pauses'][number];
export type MeasuredValues = NonNullable<Session['measured']>;
export type HarvestRecord = Records['harvestRecords'];
export type Favourite = Records['favourites'];
export type WeightSample = Records['samples'];

/** The field of a tender's session that names none. Not null, since released phones require an id. */
export const NO_FIELD = 'no-field';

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
