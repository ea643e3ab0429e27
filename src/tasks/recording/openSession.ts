import type {Equipment, Scale} from '../../core/records/types';
import type {LiveSession} from '../../core/session/LiveSession';
import {
  beginSession,
  resumeSession,
  type SessionRecords,
  type TankPlan,
} from '../../core/session/opening';
import type {SessionCheckpoint} from '../../core/session/state';
import {checkpointFromRecords} from '../../core/session/takeOver';
import {lastSessionOf, readSamples, readSession} from '../../database/sessions';
import {openSessions} from '../scale/selection';
import type {Workspace} from '../Workspace';
import {CHECKPOINT} from './Journal';

export interface SessionChoice {
  equipmentId: string;
  fieldId: string;
  /** One for each tank. */
  productIds: string[];
  /** It follows straight on from the last session, whose end weights are its start weights. */
  carryOver?: boolean;
  /** Each tank's leftovers that the last session recorded, and that were still in it at Save. */
  toUnloadKg?: number[];
}

async function readRig(
  {database}: Workspace,
  equipmentId: string,
): Promise<{equipment: Equipment; scale: Scale | null}> {
  const equipment = await database.get('equipment', equipmentId);
  if (!equipment) {
    throw new Error('This equipment is not on this phone yet.');
  }
  return {
    equipment,
    scale: equipment.scaleId
      ? await database.get('scales', equipment.scaleId)
      : null,
  };
}

const nowOf = ({
  devices: {clock},
}: Workspace): {wallMs: number; monotonicMs: number} => ({
  wallMs: Math.round(clock.wallMs()),
  monotonicMs: clock.monotonicMs(),
});

async function planTanks(
  {database, devices}: Workspace,
  {productIds, carryOver = false, toUnloadKg}: SessionChoice,
  last: SessionRecords | null,
): Promise<TankPlan[]> {
  const sinceFinishS =
    Math.max(
      0,
      devices.clock.wallMs() - (last?.session.finishedAt ?? Infinity),
    ) / 1000;
  return Promise.all(
    productIds.map(async (productId, tankIndex) => {
      const before = last?.tanks[tankIndex];
      const product = await database.get('products', productId);
      return {
        productId,
        lotId: before?.productId === productId ? before.lotId : null,
        targetRateKgPerHa: product?.targetRateKgPerHa ?? null,
        previous:
          before && before.endKg !== null
            ? {
                endKg: before.endKg,
                productId: before.productId,
                carried: carryOver,
                estimated: last?.session.flags.includes('estimatedEnd'),
                toUnloadKg: carryOver ? toUnloadKg?.[tankIndex] : undefined,
              }
            : null,
        weighedAtS: carryOver ? -sinceFinishS : 0,
      };
    }),
  );
}

export async function openNewSession(
  workspace: Workspace,
  choice: SessionChoice,
): Promise<LiveSession> {
  const {database, devices, deviceId} = workspace;
  const {equipmentId, fieldId} = choice;
  const {equipment, scale} = await readRig(workspace, equipmentId);
  if (
    (await openSessions(database)).some(
      open => open.equipmentId === equipmentId,
    )
  ) {
    throw new Error(
      `${equipment.name} has a field open on another phone. Take it over on the Apply tab.`,
    );
  }
  const last = await lastSessionOf(database, equipmentId);
  const tanks = await planTanks(workspace, choice, last);
  const {wallMs, monotonicMs} = nowOf(workspace);
  const previousId = last?.session.id ?? null;
  return beginSession(
    {
      id: devices.newId(),
      deviceId,
      previousId,
      fieldId,
      startedAt: wallMs,
      equipment,
      scale,
      tanks,
    },
    monotonicMs,
  );
}

/** The session that this phone was recording when the app last closed. */
export async function reopenSession(
  workspace: Workspace,
): Promise<LiveSession | null> {
  const checkpoint =
    await workspace.database.localState<SessionCheckpoint>(CHECKPOINT);
  return checkpoint && resumeSession(checkpoint, 'appClosed', nowOf(workspace));
}

export async function takeOverSession(
  workspace: Workspace,
  sessionId: string,
): Promise<LiveSession> {
  const {database, deviceId} = workspace;
  const records = await readSession(database, sessionId);
  const {session, tanks} = records;
  if (
    !(await openSessions(database)).some(open => open.id === sessionId) ||
    !tanks.length
  ) {
    throw new Error('That session is no longer open.');
  }
  const {equipment, scale} = await readRig(workspace, session.equipmentId);
  const checkpoint = checkpointFromRecords(
    {...records, session: {...session, deviceId}},
    await readSamples(database, sessionId),
    {
      widthM: equipment.widthM,
      scale,
      histories: await planTanks(
        workspace,
        {...session, productIds: tanks.map(tank => tank.productId)},
        await lastSessionOf(database, session.equipmentId),
      ),
    },
  );
  return resumeSession(checkpoint, 'takenOver', nowOf(workspace));
}
