import {rounded} from '../log/arithmetic';
import type {Change} from '../records/types';
import type {Reading} from '../weighing/readings';
import type {LiveSession} from './LiveSession';

export const SAMPLE_INTERVAL_S = 5;
/** Out of applying mode only changes are kept, so a night in the shed stores nothing. */
const MIN_IDLE_CHANGE_KG = 5;

/** Picks the weights that are stored: one for each tank every 5 s while applying. */
export class Sampler {
  private readonly last: {sessionId: string; slot: number; kg: number}[] = [];

  samplesOf({weigher, base, applying}: LiveSession, read: Reading): Change[] {
    const {id: sessionId, startedAt} = base.session;
    const {scale} = weigher.log.timeline;
    const at = weigher.dateAt(read.atMs);
    const slot = Math.floor((at - startedAt) / (1000 * SAMPLE_INTERVAL_S));
    return base.tanks.flatMap((_, tankIndex): Change[] => {
      const {medianGrossKg = null, noiseKg} = read.tanks[tankIndex] ?? {};
      const last = this.last[tankIndex];
      const begun = last?.sessionId === sessionId;
      if (medianGrossKg === null || !scale || (begun && last.slot === slot)) {
        return [];
      }
      const tareKg = scale.taresKg[tankIndex] * scale.factors[tankIndex];
      const kg = rounded(medianGrossKg - tareKg, 1);
      const same =
        begun && Math.abs(kg - last.kg) < MIN_IDLE_CHANGE_KG + noiseKg;
      if (same && !applying) {
        last.slot = slot;
        return [];
      }
      this.last[tankIndex] = {sessionId, slot, kg};
      const id = `${sessionId}.${tankIndex}.${slot}`;
      const mode = applying ? 'applying' : 'idle';
      return [
        {table: 'samples', record: {id, sessionId, tankIndex, kg, at, mode}},
      ];
    });
  }
}
