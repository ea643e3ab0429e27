import type {FastifyInstance, FastifyRequest} from 'fastify';
import {setTimeout as sleep} from 'node:timers/promises';
import {z} from 'zod';
import {MAX_PAGE_RECORDS} from '../../src/core/sync/wire';
import {signedIn} from '../accounts/tokens';
import type {Backend} from '../Backend';
import {addressOf} from '../limits';
import {parseRequest, Refusal} from '../Refusal';
import {Turns} from '../Turns';
import {readCursor} from './cursor';
import {OpenCalls} from './OpenCalls';
import {giveWay} from './paced';
import {pull} from './pull';
import {push} from './push';

const PUSH_LIMIT_BYTES = 4 * 1024 * 1024;
/** A phone makes one call at a time, of about 1 MiB at most. */
const OPEN_PER_ACCOUNT = {calls: 50, mib: 24};
const OPEN_PER_ADDRESS = {calls: 500, mib: 96};
const MAX_REST_MS = 100;

const pushBody = z.object({
  records: z.array(z.unknown()),
  cursor: z.string().optional(),
});

const pushQuery = z.object({all: z.stringbool().default(false)});

const pullQuery = pushQuery.extend({
  since: z.string().optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_RECORDS)
    .default(MAX_PAGE_RECORDS),
  count: z.stringbool().default(false),
});

function parseJson(body: unknown): unknown {
  try {
    return JSON.parse(String(body));
  } catch {
    throw new Refusal(400, 'The body is not valid JSON.');
  }
}

/** A body of unknown length counts as the largest. A larger one is refused unread. */
const announcedBytes = ({headers}: FastifyRequest): number =>
  headers['transfer-encoding']
    ? PUSH_LIMIT_BYTES
    : Math.min(Number(headers['content-length'] ?? 0), PUSH_LIMIT_BYTES);

export function syncRoutes(app: FastifyInstance, backend: Backend): void {
  const turns = new Turns(OPEN_PER_ACCOUNT.calls, 'backup calls');
  function inTurn(
    {caller, socket}: FastifyRequest,
    work: () => Promise<string>,
  ) {
    const cameAtMs = performance.now();
    return turns.take(
      caller.userId,
      async () => {
        // A call that had to wait rests first, so that a flood leaves the server mostly free for others.
        const restMs = Math.min(performance.now() - cameAtMs, MAX_REST_MS);
        await (restMs > 1 && sleep(restMs));
        await giveWay();
        return work();
      },
      socket,
    );
  }
  const ofAccount = new OpenCalls(OPEN_PER_ACCOUNT, 'this account');
  const ofAddress = new OpenCalls(OPEN_PER_ADDRESS, 'your address');

  app.register(async sync => {
    // A push waits for its turn as bytes, which take no heap.
    sync.addContentTypeParser(
      'application/json',
      {parseAs: 'buffer'},
      (_request, bytes, done) => done(null, bytes),
    );

    // Before the body is read, as a stalled or waiting one holds what it has sent.
    sync.addHook('preParsing', async (request, {raw: reply}) => {
      const bytes = announcedBytes(request);
      ofAccount.admit(request.caller.userId, bytes, reply);
      ofAddress.admit(addressOf(request), bytes, reply);
    });

    sync.post(
      '/sync/push',
      {...signedIn(backend), bodyLimit: PUSH_LIMIT_BYTES},
      (request, reply) =>
        inTurn(request, async () => {
          const {all} = parseRequest(pushQuery, request.query);
          const {records, cursor} = parseRequest(
            pushBody,
            parseJson(request.body),
          );
          if (records.length > MAX_PAGE_RECORDS) {
            throw new Refusal(
              413,
              `A push can hold at most ${MAX_PAGE_RECORDS} records.`,
            );
          }
          const json = await push(
            backend,
            request.caller.userId,
            readCursor(cursor, all),
            records,
          );
          reply.type('application/json');
          return json;
        }),
    );

    sync.get('/sync/pull', signedIn(backend), async (request, reply) => {
      const {since, limit, count, all} = parseRequest(pullQuery, request.query);
      const cursor = readCursor(since, all);
      const json = await inTurn(request, () =>
        pull(backend, request.caller.userId, {
          cursor,
          limit,
          countRemaining: count,
        }),
      );
      reply.type('application/json');
      return json;
    });
  });
}
