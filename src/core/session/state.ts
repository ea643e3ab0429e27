import type {
  LoadEvent,
  OpenState,
  Session,
  TankAssignment,
  Draft,
} from '../records/types';
import type {Jump} from '../weighing/restartJump';
import type {BalanceState} from '../weighing/TankBalance';

/** The id of the offer for what rose between the old phone's last backup and the new phone's first weight. */
export const TAKE_OVER_OFFER_ID = 0;

/** A change of weight that waits for the operator's word. */
export interface Offer {
  id: number;
  tankIndex: number;
  kg: number;
  /** 'yard': since this equipment's last Finish. 'jump': across a restart of the scale. */
  kind: 'rise' | 'yard' | 'jump';
  likely: 'fill' | Jump['likely'];
  /** The scale was out of touch meanwhile, so the amount wants checking and its zero may have moved. */
  unseen: boolean;
  /** It replaces a confirmed fill that was weighed with somebody on the frame. */
  steppedOff?: boolean;
}

export interface EndWeight {
  source: 'settled' | 'estimate' | 'accepted' | 'typed';
  /** Its distance from the undrained weight, which later falls leave alone. */
  kg: number;
  /** Typed while the scale was out of touch: `kg` is the net weight itself until the scale is heard. */
  absolute?: true;
}

export interface TankCalibration {
  scaleId: string;
  factor: number;
  /** Tare × factor: a gross weight less this is the net weight. */
  zeroKg: number;
}

export interface TankState {
  assignment: Draft<TankAssignment>;
  zeroKg: TankCalibration['zeroKg'];
  /** What the weights so far were read with; absent until the session has met a scale. */
  gain?: Omit<TankCalibration, 'zeroKg'>;
  /** This tank's weight at the equipment's last Finish, and whether the session follows straight on. */
  previous: {
    endKg: number;
    carried: boolean;
    productId: string;
    /** Leftovers that it recorded, and that were still in the tank at Save. */
    toUnloadKg?: number;
    estimated?: boolean;
  } | null;
  balance: BalanceState | null;
  offers: Offer[];
  /** The id of the open rise's offer. */
  nextOfferId: number;
  riseUnseen: boolean;
  /** Typed fills that the scale has yet to see. */
  expectedKg: number;
  /** Typed fills that a working scale had not seen when the machine moved on. */
  neverSeenKg?: number;
  /** Declined rises that stayed on the scale. A fill typed afterwards may be one of them. */
  uncountedKg?: number;
  /** The fills that lowered the start weight, by id. */
  startFills?: Record<string, 'yard' | 'typed'>;
  /** What will have drained once the recorded unloads are out. */
  unloadedAtKg?: number;
  /** What had drained when applying last ended, plus unloads since; null while applying. */
  drainedAtPauseKg: number | null;
  /** The weight now shown was typed, and the scale has not been heard since. */
  typed: boolean;
  /** Session time of the latest weight. */
  weighedAtS: number;
  end: EndWeight | null;
}

/** All that an open session needs to carry on after the app is closed. It is stored as JSON. */
export interface SessionCheckpoint {
  session: Omit<Draft<Session>, 'state'> & {state: OpenState};
  widthM: number | null;
  tanks: TankState[];
  loads: Draft<LoadEvent>[];
  /** After a take-over: the fills that stand for whatever the old phone had not backed up. */
  inferredLoadIds?: string[];
  /** Ground was covered in a pause that no weight accounts for. */
  areaMissed?: true;
  elapsedS: number;
  applyingS: number;
  /** Finish field has been tapped, and the summary is open. */
  finishing: boolean;
  /** Why the session paused by itself; null once the operator has applied again. */
  pausedBy: 'scaleLost' | 'appClosed' | 'takenOver' | null;
}
