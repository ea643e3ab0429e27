import {sumOf} from '../../core/collections';
import type {SessionRecords} from '../../core/session/records';
import type {Weigher} from '../../core/session/Weigher';
import type {Database} from '../../database/Database';
import {readSamples} from '../../database/sessions';

/** Phone formats 1 and 2 kept an open session's balances so, and no log. */
interface Checkpoint extends Omit<SessionRecords, 'tanks'> {
  elapsedS: number;
  applyingS: number;
  tanks: {
    assignment: SessionRecords['tanks'][number];
    zeroKg: number;
    balance: {floorKg: number; topKg: number | null; drainedKg: number} | null;
    offers: {kg: number}[];
    expectedKg: number;
    end: {source: string; kg: number; absolute?: true} | null;
  }[];
}

interface Legacy extends SessionRecords {
  at: number;
  applyingS: number;
  /** Each tank's last known weight, and then that weight with the rises that were waiting for an answer. */
  weightsKg: number[][];
}

const fromCheckpoint = ({tanks, loads, ...kept}: Checkpoint): Legacy => ({
  ...kept,
  at: kept.session.startedAt + Math.round(kept.elapsedS * 1000),
  tanks: tanks.map(tank => tank.assignment),
  loads: loads.filter(load => !load.deleted),
  weightsKg: tanks.map(({balance, zeroKg, offers, expectedKg, end}) => {
    if (!balance) {
      return [];
    }
    const floorKg = balance.floorKg - zeroKg + expectedKg;
    const topKg = (balance.topKg ?? balance.floorKg) - zeroKg;
    const fromKg = end?.absolute ? 0 : topKg + balance.drainedKg;
    return [
      floorKg - sumOf(offers, offer => offer.kg),
      Math.max(topKg, floorKg),
      ...(end?.source === 'typed' ? [fromKg + end.kg] : []),
    ];
  }),
});

/** A tank's weight is its lowest since the last fill, so that a refill which was never confirmed is offered. */
async function fromSamples(
  database: Database,
  stored: SessionRecords,
): Promise<Legacy> {
  const samples = await readSamples(database, stored.session);
  const weightsKg = stored.tanks.map(({tankIndex, startKg}) => {
    const fills = stored.loads.filter(load => load.tankIndex === tankIndex);
    const filledAt = Math.max(0, ...fills.map(load => load.at));
    const fullKg = (startKg ?? 0) + sumOf(fills, load => load.addedKg);
    const lowestKg = samples
      .filter(sample => sample.tankIndex === tankIndex && sample.at > filledAt)
      .reduce((kg, sample) => Math.min(kg, sample.kg), fullKg);
    return startKg === null ? [] : [lowestKg];
  });
  return {
    ...stored,
    at: Infinity,
    applyingS: samples.length ? 1 : 0,
    weightsKg,
  };
}

/** Begins the log of an open session that has none here, at this phone's checkpoint or else at the last samples. Returns its records. */
export async function carryIntoLog(
  database: Database,
  weigher: Weigher,
  stored: SessionRecords,
): Promise<SessionRecords> {
  const checkpoint = await database.localState<Checkpoint>('openSession');
  const {
    session,
    tanks,
    loads,
    applyingS,
    weightsKg,
    at: knownAt,
  } = checkpoint?.session.id === stored.session.id
    ? fromCheckpoint(checkpoint)
    : await fromSamples(database, stored);
  const at = Math.min(knownAt, weigher.dateAt(weigher.nowMs) - 10);
  const carried = {
    startKg: tanks.map(tank => tank.startKg),
    unmeteredKg: tanks.map(tank => tank.unmeteredKg),
    loads,
    areaHa: session.measuredAreaHa ?? 0,
    applyingS,
    pauses: session.pauses,
  };
  const start = {sessionId: session.id, carryOver: false, carried};
  weigher.say({kind: 'start', ...start}, at);
  if (session.state === 'applying') {
    weigher.say({kind: 'apply'}, at);
  }
  weightsKg.forEach((steps, tank) =>
    steps.forEach((netKg, step) =>
      weigher.say({kind: 'weight', tank, netKg, typed: false}, at + step),
    ),
  );
  return {session, tanks, loads};
}
