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
