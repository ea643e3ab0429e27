import type {Draft, EpochMs, Session, WeightSample} from '../records/types';

export const SAMPLE_INTERVAL_S = 5;
/** Out of applying mode only changes are kept, so a night in the shed stores nothing. */
const MIN_IDLE_CHANGE_KG = 5;

/** Picks the weights that are stored: one for each tank every 5 s while applying. */
export class Sampler {
  private waiting: Draft<WeightSample>[] = [];
  private readonly last: {slot: number; kg: number}[] = [];

  offer(
    session: Pick<Session, 'id' | 'startedAt'>,
    tankIndex: number,
    {at, netKg, noiseKg}: {at: EpochMs; netKg: number; noiseKg: number},
    applying: boolean,
  ): void {
    const slot = Math.floor(
      (at - session.startedAt) / (1000 * SAMPLE_INTERVAL_S),
    );
    const last = this.last[tankIndex];
    if (slot === last?.slot) {
      return;
    }
    const kg = Math.round(10 * netKg) / 10;
    if (
      !applying &&
      last &&
      Math.abs(kg - last.kg) < MIN_IDLE_CHANGE_KG + noiseKg
    ) {
      last.slot = slot;
      return;
    }
    this.last[tankIndex] = {slot, kg};
    this.waiting.push({
      id: `${session.id}.${tankIndex}.${slot}`,
      sessionId: session.id,
      tankIndex,
      kg,
      at,
      mode: applying ? 'applying' : 'idle',
    });
  }

  get count(): number {
    return this.waiting.length;
  }

  take(): Draft<WeightSample>[] {
    const {waiting} = this;
    this.waiting = [];
    return waiting;
  }
}
