import type {OpenState} from '../../core/records/types';

/** An open session, as far as a trace's buttons can say. */
export interface Phase {
  sessionId: string;
  state: OpenState | 'finishing';
}

export type Button = 'start' | 'apply' | 'pause' | 'finish';

/** The taps that lead from one phase to the next. 'reopen' makes a pause of the last "finish". */
export function tapsBetween(
  from: Phase | null,
  to: Phase | null,
): (Button | 'reopen')[] {
  const wasFinishing = from?.state === 'finishing';
  // A session that is split on its summary becomes another, with no tap.
  if (wasFinishing && to?.state === 'finishing') {
    return [];
  }
  const carriesOn = !!from && from.sessionId === to?.sessionId;
  const wasApplying = carriesOn && from.state === 'applying';
  const taps = [
    from && !carriesOn && !wasFinishing && 'finish',
    carriesOn && wasFinishing && 'reopen',
    to && !carriesOn && 'start',
    to?.state === 'applying' && !wasApplying && 'apply',
    to?.state === 'paused' && wasApplying && 'pause',
    to?.state === 'finishing' && 'finish',
  ] as const;
  return taps.filter(tap => typeof tap === 'string');
}
