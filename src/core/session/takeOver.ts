import type {Draft, LoadEvent, WeightSample} from '../records/types';
import {MIN_CHANGE_KG} from '../weighing/StopWatcher';
import {TankBalance} from '../weighing/TankBalance';
import {
  freshTank,
  UNSTARTED,
  type Calibration,
  type SessionRecords,
  type TankHistory,
} from './opening';
import {
  TAKE_OVER_OFFER_ID,
  type SessionCheckpoint,
  type TankState,
} from './state';

type Sample = Pick<WeightSample, 'tankIndex' | 'kg' | 'at'>;

/**
 * Rebuilds a session from its synced records, for a phone that takes it over. Each tank carries on from
 * its lowest sample since its last fill, so a refill that the other phone never confirmed is offered.
 */
export function checkpointFromRecords(
  {session, tanks, loads}: SessionRecords,
  samples: Sample[],
  {
    widthM,
    scale,
    histories,
  }: {
    widthM: number | null;
    scale: Calibration | null;
    histories: TankHistory[];
  },
): SessionCheckpoint {
  const elapsedS =
    Math.max(0, (samples[samples.length - 1]?.at ?? 0) - session.startedAt) /
    1000;
  const carryOn = (assignment: SessionRecords['tanks'][number]): TankState => {
    const {tankIndex, startKg} = assignment;
    const tank = {
      ...freshTank({...assignment, endKg: null}, scale, histories[tankIndex]),
      nextOfferId: TAKE_OVER_OFFER_ID,
      weighedAtS: elapsedS,
    };
    if (startKg === null) {
      return tank;
    }
    const fills = loads.filter(load => load.tankIndex === tankIndex);
    const filledAt = Math.max(0, ...fills.map(load => load.at));
    const lowestKg = samples.reduce(
      (kg, sample) =>
        sample.tankIndex === tankIndex && sample.at > filledAt
          ? Math.min(kg, sample.kg)
          : kg,
      fills.reduce((kg, load) => kg + load.addedKg, startKg),
    );
    return {...tank, balance: TankBalance.at(lowestKg + tank.zeroKg).state};
  };
  const state =
    session.state === 'loading' || session.state === 'applying'
      ? session.state
      : 'paused';
  return {
    ...UNSTARTED,
    elapsedS,
    session: {...session, state},
    widthM,
    loads,
    inferredLoadIds: [],
    tanks: tanks.map(carryOn),
  };
}

/** What the phone that took a session over keeps of it, since the old phone may still report fills. */
export interface Handover {
  sessionId: string;
  knownLoadIds: string[];
  inferredLoadIds: string[];
}

export const handoverOf = ({
  session,
  loads,
  inferredLoadIds,
}: SessionCheckpoint): Handover | null =>
  inferredLoadIds?.length
    ? {
        sessionId: session.id,
        knownLoadIds: loads.map(load => load.id),
        inferredLoadIds,
      }
    : null;

/** A fill that the old phone reports late is the rise that the new one inferred, so that one gives way to it. */
export function displacedLoads(
  {knownLoadIds, inferredLoadIds}: Handover,
  {session, loads}: SessionRecords,
): Draft<LoadEvent>[] {
  const lateKg = [0, 0];
  for (const {id, tankIndex, addedKg, at} of loads) {
    // A correction dates its fills at the finish.
    if (!knownLoadIds.includes(id) && at !== session.finishedAt) {
      lateKg[tankIndex] += addedKg;
    }
  }
  return loads.flatMap(load => {
    const sameKg = Math.min(load.addedKg, lateKg[load.tankIndex]);
    if (!inferredLoadIds.includes(load.id) || sameKg <= 0) {
      return [];
    }
    lateKg[load.tankIndex] -= sameKg;
    const restKg = load.addedKg - sameKg;
    return restKg > MIN_CHANGE_KG
      ? {...load, addedKg: restKg}
      : {...load, deleted: true};
  });
}
