import type {MonotonicMs} from '../ports/common';
import type {
  Draft,
  EpochMs,
  Equipment,
  LoadEvent,
  Scale,
  Session,
  TankAssignment,
} from '../records/types';
import {LiveSession} from './LiveSession';
import type {SessionCheckpoint, TankState} from './state';

export type Calibration = Pick<Scale, 'tareOffsetsKg' | 'calibrationFactors'>;

/** What the equipment's and the field's earlier sessions mean for a tank. */
export type TankHistory = Pick<TankState, 'previous' | 'weighedAtS'>;

export type TankPlan = TankHistory &
  Pick<
    TankAssignment,
    'productId' | 'lotId' | 'targetRateKgPerHa' | 'rowShare'
  >;

interface SessionPlan {
  id: string;
  deviceId: string;
  previousId: string | null;
  fieldId: string;
  startedAt: EpochMs;
  equipment: Pick<Equipment, 'id' | 'type' | 'widthM'>;
  scale: Calibration | null;
  tanks: TankPlan[];
}

export interface SessionRecords {
  session: Draft<Session>;
  tanks: Draft<TankAssignment>[];
  loads: Draft<LoadEvent>[];
}

export const zeroKgOf = (
  scale: Calibration | null,
  tankIndex: number,
): number =>
  scale
    ? scale.tareOffsetsKg[tankIndex] * scale.calibrationFactors[tankIndex]
    : 0;

export const freshTank = (
  assignment: Draft<TankAssignment>,
  scale: Calibration | null,
  {previous, weighedAtS}: TankHistory,
): TankState => ({
  assignment,
  zeroKg: zeroKgOf(scale, assignment.tankIndex),
  previous,
  balance: null,
  offers: [],
  nextOfferId: 1,
  riseUnseen: false,
  expectedKg: 0,
  drainedAtPauseKg: 0,
  typed: false,
  weighedAtS,
  end: null,
});

export const UNSTARTED = {
  elapsedS: 0,
  applyingS: 0,
  finishing: false,
  pausedBy: null,
};

/** Picking the field and the equipment takes a session from draft to loading. */
export function beginSession(
  plan: SessionPlan,
  nowMs: MonotonicMs,
): LiveSession {
  const {id, deviceId, previousId, fieldId, startedAt, equipment, scale} = plan;
  const session: SessionCheckpoint['session'] = {
    id,
    equipmentId: equipment.id,
    fieldId,
    state: 'loading',
    deviceId,
    previousId,
    delivery: equipment.type === 'tender',
    startedAt,
    finishedAt: null,
    lat: null,
    lon: null,
    measuredAreaHa: null,
    typedAreaHa: null,
    flags: [],
    pauses: [],
    measured: null,
  };
  const tanks = plan.tanks.map(
    ({previous, weighedAtS, ...chosen}, tankIndex) => {
      const weights = {startKg: null, endKg: null, unmeteredKg: 0};
      const assignment = {
        id: `${id}.${tankIndex}`,
        sessionId: id,
        tankIndex,
        ...chosen,
        ...weights,
      };
      return freshTank(assignment, scale, {previous, weighedAtS});
    },
  );
  return new LiveSession(
    {...UNSTARTED, session, widthM: equipment.widthM, tanks, loads: []},
    nowMs,
  );
}

/** Carries on a session that was not being recorded for a while. It never comes back applying. */
export function resumeSession(
  checkpoint: SessionCheckpoint,
  cause: 'appClosed' | 'takenOver',
  now: {wallMs: EpochMs; monotonicMs: MonotonicMs},
): LiveSession {
  // Only the length of the break comes from the wall clock, and no amount depends on it.
  const breakMs = Math.max(
    0,
    now.wallMs - checkpoint.session.startedAt - checkpoint.elapsedS * 1000,
  );
  const brokeOffAtMs = now.monotonicMs - breakMs;
  const live = new LiveSession(checkpoint, brokeOffAtMs);
  live.interrupt(cause, brokeOffAtMs);
  live.advance(now.monotonicMs);
  return live;
}
