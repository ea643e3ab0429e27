import {OPEN_STATES} from '../core/records/types';
import type {Database} from './Database';

/** The bushel weight of what the equipment's open session has in each tank. */
export function bushelWeightsOn(
  database: Database,
  equipmentId: string,
): Promise<{tankIndex: number; bushelWeightKg: number | null}[]> {
  return database.select(
    `SELECT tankIndex, bushelWeightKg FROM sessions
     CROSS JOIN tankAssignments tank ON sessionId = sessions.id CROSS JOIN products ON products.id = productId
     WHERE state IN (?, ?, ?) AND +equipmentId = ? AND sessions.deleted = 0 AND tank.deleted = 0`,
    [...OPEN_STATES, equipmentId],
  );
}
