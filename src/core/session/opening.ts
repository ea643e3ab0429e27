import type {Carried, PauseCause} from '../log/entries';
import type {EpochMs} from '../records/types';
import {LiveSession} from './LiveSession';
import {plainTankPlan} from './plan';
import {newRecords, type NewSession, type SessionRecords} from './records';
import {ProductMeters} from './ProductMeters';
import {moveOf} from './view';
import type {Weigher} from './Weigher';

/** What the log lacks of a session that a version with no log began. */
export interface Legacy extends Pick<Carried, 'applyingS'> {
  /** Each tank's last known weight, and then that weight with the rises that were waiting for an answer. */
  weightsKg: number[][];
  at: EpochMs;
}

type Opening = Pick<
  NewSession,
  'id' | 'deviceId' | 'equipmentId' | 'fieldId' | 'productIds'
>;

/** Their plan serves until the machine's and the products' records have been read. */
const metersFor = (
  {equipment, odometer}: Weigher,
  {tanks}: SessionRecords,
): ProductMeters =>
  new ProductMeters(odometer, {
    widthM: equipment.widthM,
    fieldHa: 0,
    tanks: tanks.map(tank =>
      plainTankPlan(tank.productId, tank.targetRateKgPerHa, tank.rowShare ?? 1),
    ),
  });

/** Picking the field and the equipment takes a session from draft to loading. */
export function beginSession(
  weigher: Weigher,
  opening: Opening,
  carryOver: boolean,
): LiveSession {
  const startedAt = weigher.dateAt(weigher.nowMs);
  const delivery = weigher.equipment.type === 'tender';
  const records = newRecords(
    {...opening, startedAt, delivery},
    weigher.previous,
  );
  weigher.say({kind: 'start', sessionId: opening.id, carryOver});
  return new LiveSession(weigher, records, metersFor(weigher, records));
}

/** Carries on a session that was not being recorded for a while, or not by this phone. It never comes back applying. */
export function resumeSession(
  weigher: Weigher,
  records: SessionRecords,
  cause: Exclude<PauseCause, 'scaleLost'>,
  legacy: Legacy | null,
): LiveSession {
  const {session, tanks, loads} = records;
  const {log, nowMs} = weigher;
  const now = weigher.dateAt(nowMs);
  if (legacy) {
    const at = Math.min(legacy.at, now - 10);
    const carried = {
      startKg: tanks.map(tank => tank.startKg),
      unmeteredKg: tanks.map(tank => tank.unmeteredKg),
      loads,
      areaHa: session.measuredAreaHa ?? 0,
      applyingS: legacy.applyingS,
      pauses: session.pauses,
    };
    weigher.say(
      {kind: 'start', sessionId: session.id, carryOver: false, carried},
      at,
    );
    if (session.state === 'applying') {
      weigher.say({kind: 'apply'}, at);
    }
    legacy.weightsKg.forEach((weightsKg, tank) =>
      weightsKg.forEach((netKg, step) =>
        weigher.say({kind: 'weight', tank, netKg, typed: false}, at + step),
      ),
    );
  }
  const live = new LiveSession(weigher, records, metersFor(weigher, records));
  if (weigher.tapped.course.overtaken) {
    // The machine has moved on, and taps would be about a later session.
    return live;
  }
  const brokeOffAt =
    cause === 'appClosed' ? Math.min(now, (log.ownLastAt ?? now) + 1000) : now;
  live.interrupt(cause, nowMs - (now - brokeOffAt));
  if (cause === 'takenOver') {
    live.reopen();
  }
  return live;
}

/** Ends the open session where its work moved to another field, and opens that field's from the same moment. */
export function splitSession(
  live: LiveSession,
  {id, fieldId}: Pick<Opening, 'id' | 'fieldId'>,
): {closed: SessionRecords; live: LiveSession} {
  const {weigher, base} = live;
  const at = moveOf(live)?.at;
  if (at === undefined) {
    throw new Error('The work no longer seems to have left this field.');
  }
  const moving = live.records.loads
    .filter(load => !load.deleted)
    .map(load => load.id);
  const first = live.closedRecords('finished', weigher.booksUntil(at));
  const partOf = base.session.partOf ?? base.session.id;
  const closed = {
    ...first,
    session: {...first.session, typedAreaHa: null, partOf},
    loads: first.loads.filter(
      load => !load.deleted || !moving.includes(load.id),
    ),
  };
  weigher.say({
    kind: 'start',
    sessionId: id,
    carryOver: true,
    span: [at, at],
    splits: base.session.id,
  });
  weigher.passed(closed);
  const {deviceId, equipmentId, delivery} = base.session;
  const productIds = base.tanks.map(tank => tank.productId);
  const opening = {id, deviceId, equipmentId, fieldId, delivery, productIds};
  const records = newRecords(
    {...opening, partOf, startedAt: weigher.log.dateOf(at)},
    closed,
  );
  return {closed, live: new LiveSession(weigher, records, live.meters)};
}

/** Says in the log that the session is saved. It stays open until `forget` is called, once its records are stored. */
export function closeSession(
  live: LiveSession,
  state: 'finished' | 'discarded',
): SessionRecords {
  const records = live.closedRecords(state);
  const late = live.weigher.tapped.course.overtaken || undefined;
  live.weigher.say({kind: 'close', sessionId: records.session.id, late});
  return records;
}

export function forgetSession(weigher: Weigher, closed: SessionRecords): void {
  weigher.open = null;
  weigher.passed({
    ...closed,
    loads: closed.loads.filter(load => !load.deleted),
  });
}
