import type {Session} from '../records/types';

/** One phone's hold on a session. */
export interface Claim {
  deviceId: string;
  finished: boolean;
  takenOver: boolean;
  /** The first release did not count them. */
  takeOvers?: number | null;
}

export const claimOf = ({
  deviceId,
  state,
  flags,
  takeOvers,
}: Pick<Session, 'deviceId' | 'state' | 'flags' | 'takeOvers'>): Claim => ({
  deviceId,
  finished: state === 'finished',
  takenOver: flags.includes('takenOver'),
  takeOvers,
});

const strength = ({finished, takenOver}: Claim): number =>
  (finished ? 2 : 0) + (takenOver ? 1 : 0);

/**
 * Above 0 when `a` is the stronger, below when `b` is, and 0 when time must decide. A phone that was taken
 * over out of range goes on stamping its copy, so between two phones the later stamp proves nothing.
 */
export const compareClaims = (a: Claim, b: Claim): number =>
  (a.takeOvers ?? NaN) - (b.takeOvers ?? NaN) || strength(a) - strength(b);
