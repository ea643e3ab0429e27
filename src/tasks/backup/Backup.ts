import type {Workspace} from '../Workspace';

export class Backup {
  constructor(private readonly workspace: Workspace) {}
  async start(): Promise<void> {}
  async stop(): Promise<void> {}
}
