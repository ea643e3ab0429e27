import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {MAX_PAGE_RECORDS} from '../../src/core/sync/wire';
import {signedIn} from '../accounts/tokens';
import type {Backend} from '../Backend';
import {parseRequest, Refusal} from '../Refusal';
import {readCursor} from './cursor';
import {pull} from './pull';
import {push} from './push';

const PUSH_LIMIT_BYTES = 4 * 1024 * 1024;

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

export function syncRoutes(app: FastifyInstance, backend: Backend): void {
  app.post(
    '/sync/push',
    {...signedIn(backend), bodyLimit: PUSH_LIMIT_BYTES},
    async ({caller, query, body}) => {
      const {records, cursor} = parseRequest(pushBody, body);
      if (records.length > MAX_PAGE_RECORDS) {
        throw new Refusal(
          413,
          `A push can hold at most ${MAX_PAGE_RECORDS} records.`,
        );
      }
      const {all} = parseRequest(pushQuery, query);
      return push(backend, caller.userId, readCursor(cursor, all), records);
    },
  );

  app.get('/sync/pull', signedIn(backend), async ({caller, query}, reply) => {
    const {since, limit, count, all} = parseRequest(pullQuery, query);
    reply.type('application/json');
    return pull(backend, caller.userId, {
      cursor: readCursor(since, all),
      limit,
      countRemaining: count,
    });
  });
}
