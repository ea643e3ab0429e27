import type {FastifyRequest} from 'fastify';
import {
  cleanShareCode,
  shareCodeProblem,
  type LiveDevice,
} from '../../src/core/sync/live';
import {findCaller} from '../accounts/tokens';
import type {Backend} from '../Backend';
import {digest} from '../digest';
import {addressOf, refuseIfSpent, spend} from '../limits';
import {Refusal} from '../Refusal';
import {Turns} from '../Turns';
import type {LiveBoard} from './LiveBoard';

const WRONG_CODES_ALLOWED = 20;
const MAX_WAITING = 100;
const MAX_REMEMBERED = 100_000;

/** Reads the board for viewers, and limits their guesses. */
export function watcherOf(
  backend: Backend,
  board: LiveBoard,
): (request: FastifyRequest, typedCode: string) => Promise<LiveDevice[]> {
  /** Viewers and the codes that they have got right. Polling those is no guess, and needs no check. */
  const known = new Set<string>();
  const turns = new Turns(MAX_WAITING, 'share codes');

  const read = (code: string): ReturnType<LiveBoard['read']> =>
    shareCodeProblem(code) ? Promise.resolve('unknown') : board.read(code);

  async function guess(
    request: FastifyRequest,
    code: string,
  ): ReturnType<typeof read> {
    // Each signed-in phone has its own allowance, as a crew can share both a login and an address.
    const viewer =
      (await findCaller(backend, request))?.tokenHash ?? addressOf(request);
    const limits = {
      what: 'wrong share codes',
      allowed: {[`codes ${viewer}`]: WRONG_CODES_ALLOWED},
    };
    // One at a time, or guesses sent together would all pass the check.
    return turns.take(viewer, async () => {
      await refuseIfSpent(backend, limits);
      const devices = await read(code);
      // A favourite whose code was revoked is no guess.
      if (devices === 'unknown') {
        await spend(backend, limits);
      }
      return devices;
    });
  }

  return async (request, typedCode) => {
    const code = cleanShareCode(typedCode);
    const pair = digest(
      `${code} ${request.ip} ${request.headers.authorization}`,
    );
    const devices = await (known.has(pair) ? read(code) : guess(request, code));
    if (!Array.isArray(devices)) {
      throw new Refusal(
        404,
        'Nothing is shared under that code. Check it on the other phone, in Settings.',
      );
    }
    if (known.size >= MAX_REMEMBERED) {
      known.clear();
    }
    known.add(pair);
    return devices;
  };
}
