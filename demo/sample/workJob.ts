import type {
  Change,
  Draft,
  EpochMs,
  LoadEvent,
  Session,
} from '../../src/core/records/types';
import {changesOf} from '../../src/core/session/records';
import {SAMPLE_INTERVAL_S} from '../../src/core/session/Sampler';
import type {Machine} from '../rig/Machine';
import type {Job} from './catalog';

/** The operator loads this much more than the field needs. */
const SPARE = 1.25;
const COAST_S = 10;

export const sampleEquipmentId = ({spec}: Machine): string =>
  `sample-${spec.indicator ? 'indicator' : spec.type}`;

type JobSession = Pick<Session, 'id' | 'startedAt' | 'previousId'>;

const tenths = (kg: number): number => Math.round(10 * kg) / 10;

/** Loads the machine, works the whole field with it, and gives the records that the app would have saved. */
export function workJob(
  {field, lots, meter, carryOver}: Job,
  machine: Machine,
  {id: sessionId, startedAt, previousId}: JobSession,
): Change[] {
  const {spec, tanks} = machine;
  const beganMs = machine.nowMs;
  const now = (): EpochMs => startedAt + machine.nowMs - beganMs;
  const weigh = (): number[] => tanks.map(tank => tenths(tank.contentKg));
  const loads: Draft<LoadEvent>[] = [];
  const load = (tankIndex: number, addedKg: number): void => {
    machine.run(machine.fill(tankIndex, addedKg) + COAST_S);
    loads.push({
      id: `${sessionId}.load.${loads.length}`,
      sessionId,
      tankIndex,
      lotId: lots[tankIndex].id,
      addedKg: tenths(addedKg),
      viaTender: false,
      at: now(),
    });
  };

  const startKg = weigh();
  spec.tanks.forEach(({rateKgPerHa}, tankIndex) =>
    load(tankIndex, SPARE * rateKgPerHa * field.areaHa - startKg[tankIndex]),
  );

  const samples: Change[] = [];
  machine.resetTruth();
  machine.meter = meter;
  machine.drive();
  while (machine.truth.areaHa < field.areaHa) {
    machine.run(SAMPLE_INTERVAL_S);
    weigh().forEach((kg, tankIndex) => {
      const id = `${sessionId}.sample.${samples.length}`;
      samples.push({
        table: 'samples',
        record: {id, sessionId, tankIndex, kg, at: now(), mode: 'applying'},
      });
    });
  }
  machine.stop();
  machine.run(COAST_S);
  if (!carryOver) {
    tanks.forEach((tank, tankIndex) => load(tankIndex, -tank.contentKg));
  }

  const records = changesOf({
    loads,
    tanks: weigh().map((endKg, tankIndex) => ({
      id: `${sessionId}.${tankIndex}`,
      sessionId,
      tankIndex,
      productId: lots[tankIndex].product.id,
      lotId: lots[tankIndex].id,
      startKg: startKg[tankIndex],
      endKg,
      unmeteredKg: 0,
      targetRateKgPerHa: lots[tankIndex].product.targetRateKgPerHa,
    })),
    session: {
      id: sessionId,
      equipmentId: sampleEquipmentId(machine),
      fieldId: field.id,
      state: 'finished',
      deviceId: 'sample-phone',
      previousId,
      delivery: false,
      startedAt,
      finishedAt: now(),
      lat: field.lat,
      lon: field.lon,
      measuredAreaHa: machine.truth.areaHa,
      typedAreaHa: null,
      flags: [],
      pauses: [],
      measured: null,
    },
  });
  return [...records, ...samples];
}
