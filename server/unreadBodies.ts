import type {FastifyInstance} from 'fastify';
import type {IncomingMessage} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import {inTurn} from '../src/core/inTurn';

/** For each piece of about 64 KiB, so some 10 MB a second for the whole process. */
const REST_MS = 5;

/**
 * Node throws away the body of a refused call as fast as it comes, and a flood of them leaves no time
 * for anyone else. Hanging up instead could cost the sender the refusal, so the body is let out slowly.
 */
export function drainUnreadBodiesSlowly(app: FastifyInstance): void {
  const inLine = inTurn();
  async function drain(request: IncomingMessage): Promise<void> {
    const pieces = request[Symbol.asyncIterator]();
    while (!(await pieces.next()).done) {
      await inLine(async () => request.socket.destroyed || sleep(REST_MS));
    }
  }
  app.addHook('onSend', ({raw}, _reply, payload, done) => {
    if (raw.complete === false) {
      // It fails only when the sender has hung up.
      drain(raw).catch(() => {});
    }
    done(null, payload);
  });
}
