import {createStore} from 'zustand/vanilla';
import type {Stop} from '../../core/ports/common';
import type {Equipment, Scale} from '../../core/records/types';
import type {Reading} from '../../core/weighing/readings';
import type {Workspace} from '../Workspace';

export type LinkState =
  'unpaired' | 'searching' | 'connected' | 'stale' | 'lost' | 'off' | 'denied';

export interface LiveState {
  /** The equipment that this phone is on; kept across launches and kept fresh from the database. */
  equipment: Equipment | null;
  scale: Scale | null;
  link: LinkState;
  /** One entry a tank of the equipment: the net weight as displayed, or null before any reading. */
  tanksKg: (number | null)[];
}

export class ScaleFeed {
  readonly store = createStore<LiveState>(() => ({
    equipment: null,
    scale: null,
    link: 'unpaired',
    tanksKg: [],
  }));
  constructor(private readonly workspace: Workspace) {}
  async start(): Promise<void> {}
  async stop(): Promise<void> {}
  /** Links to this equipment's scale. Resolves once the store holds the equipment and its scale. */
  async select(_equipmentId: string | null): Promise<void> {}
  /** Every reading of the selected equipment's scale, in order, those of a burst included. */
  onReading(_listener: (reading: Reading) => void): Stop {
    return () => {};
  }
}
