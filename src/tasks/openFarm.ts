import {Backup} from './backup/Backup';
import {Recorder} from './recording/Recorder';
import {reviewLateLogs} from './recording/reviewLateLogs';
import {ScaleFeed} from './scale/ScaleFeed';
import {publishWeights} from './sharing/publishWeights';
import {Sharing} from './sharing/Sharing';
import {Tracer} from './trace/Tracer';
import {watchStock} from './watchStock';
import type {Workspace} from './Workspace';

/** A signed-in account's database and running tasks. */
export interface Farm extends Workspace {
  scale: ScaleFeed;
  recorder: Recorder;
  backup: Backup;
  sharing: Sharing;
  tracer: Tracer;
  close(): Promise<void>;
}

/** Starts every task. It waits on the phone's database alone, never on a scale or a server. */
export async function openFarm(workspace: Workspace): Promise<Farm> {
  const scale = new ScaleFeed(workspace);
  const recorder = new Recorder(workspace, scale);
  const backup = new Backup(
    workspace,
    reviewLateLogs(workspace, () => !!recorder.store.getState().state),
  );
  const sharing = new Sharing(workspace);
  const tracer = new Tracer(workspace, scale, recorder);
  const tasks = [scale, recorder, backup, sharing, tracer];
  const stopTasks = async (): Promise<void> => {
    for (const task of [...tasks].reverse()) {
      await task.stop();
    }
  };
  try {
    for (const task of tasks) {
      await task.start();
    }
  } catch (error) {
    await stopTasks();
    throw error;
  }
  const stopWatching = watchStock(workspace);
  const stopPublishing = publishWeights(workspace, scale, recorder, sharing);

  const close = async (): Promise<void> => {
    stopWatching();
    stopPublishing();
    await stopTasks();
    await workspace.database.close();
  };
  return {...workspace, scale, recorder, backup, sharing, tracer, close};
}
