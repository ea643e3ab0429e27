import type {Stop} from '../core/ports/common';
import type {Workspace} from './Workspace';

export function watchStock(_workspace: Workspace): Stop {
  return () => {};
}
