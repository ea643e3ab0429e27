import type {WeightSample} from '../records/types';
import {TankBalance} from '../weighing/TankBalance';
import {
  freshTank,
  UNSTARTED,
  type Calibration,
  type SessionRecords,
} from './opening';
import type {SessionCheckpoint, TankState} from './state';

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
    toCoverHa,
  }: {widthM: number | null; scale: Calibration | null; toCoverHa: number},
): SessionCheckpoint {
  const elapsedS =
    Math.max(0, (samples[samples.length - 1]?.at ?? 0) - session.startedAt) /
    1000;
  const carryOn = (assignment: SessionRecords['tanks'][number]): TankState => {
    const {tankIndex, startKg} = assignment;
    const tank = {
      ...freshTank({...assignment, endKg: null}, scale, toCoverHa),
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
    tanks: tanks.map(carryOn),
  };
}
