import type {Recorder} from '../recording/Recorder';
import type {ScaleFeed} from '../scale/ScaleFeed';
import type {Workspace} from '../Workspace';

export class Sharing {
  constructor(
    private readonly workspace: Workspace,
    private readonly scale: ScaleFeed,
    private readonly recorder: Recorder,
  ) {}
  async start(): Promise<void> {}
  async stop(): Promise<void> {}
}
