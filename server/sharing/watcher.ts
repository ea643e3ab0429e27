import type {FastifyRequest} from 'fastify';
import {
  cleanShareCode,
  shareCodeProblem,
  type LiveDevice,
} from '../../src/core/sync/live';
import {findCaller} from '../accounts/tokens';
import type {Backend} from '../Backend';
import {digest} from '../digest';
import {countFailure, refuseIfSpent, type Limit} from '../limits';
import {Refusal} from '../Refusal';
import type {LiveBoard} from './LiveBoard';

const WRONG_CODES_ALLOWED = 20;
const MAX_REMEMBERED = 100_000;

/** Reads the board for viewers, and limits their guesses. */
export function watcherOf(
  backend: Backend,
  board: LiveBoard,
): (request: FastifyRequest, typedCode: string) => Promise<LiveDevice[]> {
  /** Viewers and the codes that they have got right. Polling those is no guess, and needs no check. */
  const known = new Set<string>();

  async function checkLimits(request: FastifyRequest): Promise<Limit[]> {
    // Each signed-in phone has its own allowance, as a crew can share both a login and an address.
    const viewer =
      (await findCaller(backend, request))?.tokenHash ?? request.ip;
    const limits = [{key: `codes ${viewer}`, failures: WRONG_CODES_ALLOWED}];
    await refuseIfSpent(backend, limits, 'wrong share codes');
    return limits;
  }

  return async (request, typedCode) => {
    const code = cleanShareCode(typedCode);
    const pair = digest(
      `${code} ${request.ip} ${request.headers.authorization}`,
    );
    const limits = known.has(pair) ? null : await checkLimits(request);
    const devices = shareCodeProblem(code) ? 'unknown' : await board.read(code);
    if (Array.isArray(devices)) {
      if (known.size >= MAX_REMEMBERED) {
        known.clear();
      }
      known.add(pair);
      return devices;
    }
    // A favourite whose code was revoked is no guess either.
    if (devices === 'unknown' && limits) {
      await countFailure(backend, limits);
    }
    throw new Refusal(
      404,
      'Nothing is shared under that code. Check it on the other phone, in Settings.',
    );
  };
}
