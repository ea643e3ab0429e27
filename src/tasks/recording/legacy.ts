import {sumOf} from '../../core/collections';
import type {Draft, LoadEvent, TankAssignment} from '../../core/records/types';
import type {Legacy} from '../../core/session/opening';
import type {SessionRecords} from '../../core/session/records';
import type {Database} from '../../database/Database';
import {readSamples} from '../../database/sessions';

/** Phone formats 1 and 2 kept an open session's balances under this name, and no log. */
export const CHECKPOINT = 'openSession';

interface Checkpoint {
  session: SessionRecords['session'];
  loads: Draft<LoadEvent>[];
  elapsedS: number;
  applyingS: number;
  tanks: {
    assignment: Draft<TankAssignment>;
    zeroKg: number;
    balance: {floorKg: number; topKg: number | null; drainedKg: number} | null;
    offers: {kg: number}[];
    expectedKg: number;
    end: {source: string; kg: number; absolute?: true} | null;
  }[];
}

function weightsOf({
  balance,
  zeroKg,
  offers,
  expectedKg,
  end,
}: Checkpoint['tanks'][number]): number[] {
  if (!balance) {
    return [];
  }
  const floorKg = balance.floorKg - zeroKg;
  const topKg = (balance.topKg ?? balance.floorKg) - zeroKg;
  return [
    floorKg + expectedKg - sumOf(offers, offer => offer.kg),
    Math.max(topKg, floorKg + expectedKg),
    ...(end?.source === 'typed'
      ? [end.kg + (end.absolute ? 0 : topKg + balance.drainedKg)]
      : []),
  ];
}

/** Where to take up an open session that has no log: at this phone's checkpoint, or else at the last samples. */
export async function readLegacy(
  database: Database,
  stored: SessionRecords,
): Promise<{records: SessionRecords; legacy: Legacy}> {
  const checkpoint = await database.localState<Checkpoint>(CHECKPOINT);
  if (checkpoint?.session.id === stored.session.id) {
    const {session, tanks, loads, elapsedS, applyingS} = checkpoint;
    return {
      records: {
        session,
        tanks: tanks.map(tank => tank.assignment),
        loads: loads.filter(load => !load.deleted),
      },
      legacy: {
        applyingS,
        weightsKg: tanks.map(weightsOf),
        at: session.startedAt + Math.round(elapsedS * 1000),
      },
    };
  }
  const samples = await readSamples(database, stored.session);
  // The lowest since the last fill, so that a refill which was never confirmed is offered.
  const weightsKg = stored.tanks.map(({tankIndex, startKg}) => {
    const fills = stored.loads.filter(load => load.tankIndex === tankIndex);
    const filledAt = Math.max(0, ...fills.map(load => load.at));
    const since = samples.filter(
      sample => sample.tankIndex === tankIndex && sample.at > filledAt,
    );
    return startKg === null
      ? []
      : [
          since.reduce(
            (kg, sample) => Math.min(kg, sample.kg),
            startKg + sumOf(fills, load => load.addedKg),
          ),
        ];
  });
  return {
    records: stored,
    legacy: {applyingS: samples.length ? 1 : 0, weightsKg, at: Infinity},
  };
}
