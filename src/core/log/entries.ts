import type {Draft, EpochMs, LoadEvent, Session} from '../records/types';

/** A phone's monotonic clock, set by its date when it began the log. */
export type LogMs = EpochMs;

export type Span<Time = LogMs> = [from: Time, to: Time];

/** The machine stood, and its weight held. Weights in the log are gross: raw × factor. */
export interface Rest {
  kind: 'rest';
  at: LogMs;
  seconds: number;
  kg: number[];
  /** A smaller change cannot be told from noise, or from the scale's step. */
  grainKg: number;
  /** A damped scale with no location may only seem to stand. */
  unsure?: true;
}

/** The mean of a longer rest is good to well under its grain. */
export const LONG_REST_S = 60;

/** A few seconds under way. */
export interface Leg {
  kind: 'leg';
  at: LogMs;
  seconds: number;
  /** Each tank's mean. Null while the scale was silent, and then no position is kept either. */
  kg: number[] | null;
  /** The scatter of one reading over the root of their number, for all tanks together. */
  errorKg: number;
  /** Null with no location. */
  metres: number | null;
  turnedDeg: number;
  lat: number | null;
  lon: number | null;
}

/** The scale is heard after a silence. */
export interface Heard {
  kind: 'heard';
  at: LogMs;
  /** It was switched off and on meanwhile. */
  restarted: boolean;
  /** It came back showing exactly zero. */
  zeroed: boolean;
  /** When it was switched on, which tells of a restart while the app was closed. */
  upSince: LogMs | null;
  /** Names that switching on, to every phone that hears it. */
  bootId?: number;
}

/** What the weights that follow were read with. A tank holds (raw − tare) × factor. */
export interface Calibration {
  scaleId: string;
  taresKg: number[];
  factors: number[];
}

export type Seen =
  Rest | Leg | Heard | ({kind: 'scale'; at: LogMs} & Calibration);

/** One lot's share of a fill or an unload. Its id is made with the form, so a second tap adds nothing. */
export type LoadPart = Pick<
  LoadEvent,
  'id' | 'lotId' | 'addedKg' | 'viaTender' | 'guessed'
>;

/** What a session held when its log began, if it was opened by a version that kept none. */
export interface Carried extends Pick<Session, 'pauses'> {
  startKg: (number | null)[];
  unmeteredKg: number[];
  loads: Draft<LoadEvent>[];
  areaHa: number;
  applyingS: number;
}

export type PauseCause = 'scaleLost' | 'appClosed' | 'takenOver';

/** 'applied' is on this field, and 'lastField' on the one before. */
export type Verdict = 'notAFill' | 'zeroMoved' | 'applied' | 'lastField';

export type EndSource = 'settled' | 'accepted' | 'typed';

/** What the operator tapped, typed or answered. A `span` says which moments an entry is about. */
export type Words<Time = LogMs> =
  | {
      kind: 'start';
      sessionId: string;
      /** It follows straight on, so the last end weights can stand in for a silent scale. */
      carryOver: boolean;
      /** The field really began at this earlier moment, in the session that it `splits`. */
      span?: Span<Time>;
      splits?: string;
      carried?: Carried;
    }
  | {kind: 'apply' | 'finish' | 'reopen' | 'sameField'}
  | {kind: 'pause'; cause?: PauseCause}
  /** `late` when it was saved after another session had begun, and so cuts nothing. */
  | {kind: 'close'; sessionId: string; late?: boolean}
  /** What a tank holds, where the scale gives nothing. */
  | {kind: 'weight'; tank: number; netKg: number; typed: boolean}
  | {kind: 'startWeight'; tank: number; netKg: number}
  /** The moment of a tank's end weight. `netKg` is typed over what the scale read then. */
  | {kind: 'end'; tank: number; source: EndSource; netKg?: number}
  | {
      kind: 'load';
      tank: number;
      /** Negative amounts are unloads. */
      parts: LoadPart[];
      /** The change that it answers, and what that weighed at the time. A typed amount has neither. */
      span?: Span<Time>;
      weighedKg?: number;
      /** A typed fill that went in before the start weight was taken. */
      inStartWeight?: boolean;
      /** Whether an unload that the scale has not just seen came out earlier. */
      alreadyOut?: boolean;
    }
  | {kind: 'verdict'; tank: number; span: Span<Time>; verdict: Verdict}
  | {kind: 'takeBack'; loadId: string};

export type Said<Time = LogMs> = Words<Time> & {at: LogMs};

export type Entry<Time = LogMs> = Seen | Said<Time>;

export type SaidOf<Kind extends Said['kind']> = Said & {kind: Kind};

export const endOf = ({at, seconds}: Rest | Leg): LogMs => at + seconds * 1000;
