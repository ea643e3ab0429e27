import {createStore} from 'zustand/vanilla';
import type {OpenState} from '../../core/records/types';
import type {ScaleFeed} from '../scale/ScaleFeed';
import type {Workspace} from '../Workspace';

export class Recorder {
  readonly store = createStore<{state: OpenState | null}>(() => ({
    state: null,
  }));
  constructor(
    private readonly workspace: Workspace,
    private readonly scale: ScaleFeed,
  ) {}
  async start(): Promise<void> {}
  async stop(): Promise<void> {}
}
