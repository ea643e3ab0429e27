import {createStore} from 'zustand/vanilla';
import type {Workspace} from '../Workspace';

export class Backup {
  /** `waiting` counts every record that is not backed up, samples included. */
  readonly store = createStore(() => ({waiting: 0}));
  constructor(private readonly workspace: Workspace) {}
  async start(): Promise<void> {}
  async stop(): Promise<void> {}
}
