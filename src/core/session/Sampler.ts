import type {Draft, WeightSample} from '../records/types';
import type {TankReading} from '../weighing/readings';
import type {SessionCheckpoint} from './state';

export const SAMPLE_INTERVAL_S = 5;
/** Out of applying mode only changes are kept, so a night in the shed stores nothing. */
const MIN_IDLE_CHANGE_KG = 5;

/** Picks the weights that are stored: one for each tank every 5 s while applying. */
export class Sampler {
  private waiting: Draft<WeightSample>[] = [];
  private readonly last: {slot: number; kg: number}[] = [];

  constructor(private readonly checkpoint: SessionCheckpoint) {}

  offer(
    tankIndex: number,
    atS: number,
    {medianGrossKg, noiseKg}: TankReading,
  ): void {
    const slot = Math.floor(atS / SAMPLE_INTERVAL_S);
    const last = this.last[tankIndex];
    if (medianGrossKg === null || slot === last?.slot) {
      return;
    }
    const {session, tanks} = this.checkpoint;
    const applying = session.state === 'applying';
    const kg = Math.round(10 * (medianGrossKg - tanks[tankIndex].zeroKg)) / 10;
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
      at: session.startedAt + Math.round(atS * 1000),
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
