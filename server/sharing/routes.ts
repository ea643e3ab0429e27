import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {
  flag,
  list,
  nullable,
  number,
  object,
  text,
} from '../../src/core/records/columns';
import {MAX_TANKS, TABLES} from '../../src/core/records/tables';
import type {LiveWeights, SharingReply} from '../../src/core/sync/live';
import {signedIn} from '../accounts/tokens';
import type {Backend} from '../Backend';
import {columnRule, idRule, objectRule} from '../columnRules';
import {parseRequest} from '../Refusal';
import {lockAccount} from '../store/openStore';
import {LiveBoard} from './LiveBoard';
import {issueShareCode, revokeShareCode, shareCodeOf} from './shareCodes';
import {watcherOf} from './watcher';

const NO_DEVICE_YET = {
  deviceName: null,
  tanksKg: [],
  state: null,
  updatedAt: null,
};

const sharingBody = z.object({
  enabled: z.boolean(),
  shareCode: columnRule(TABLES.settings.shareCode),
});

const {name, kind} = TABLES.products;
const forecast = number(0, Number.MAX_VALUE);

const liveBody = objectRule({
  deviceName: TABLES.equipment.name,
  tanksKg: list(TABLES.samples.kg, 1, MAX_TANKS),
  state: text(1, 40),
}).extend({
  deviceId: idRule,
  tankLabels: columnRule(TABLES.equipment.tankLabels).optional(),
  bushelWeightsKg: columnRule(
    list(TABLES.products.bushelWeightKg, 1, MAX_TANKS),
  ).optional(),
  products: columnRule(
    list(nullable(object({name, kind})), 1, MAX_TANKS),
  ).optional(),
  untilEmpty: objectRule({
    tankIndex: nullable(TABLES.samples.tankIndex),
    areaHa: forecast,
    minutes: nullable(forecast),
    enough: flag,
  }).nullish(),
}) as z.ZodType as z.ZodType<LiveWeights & {deviceId: string}>;

export function sharingRoutes(app: FastifyInstance, backend: Backend): void {
  const {store} = backend;
  const board = new LiveBoard(backend);

  app.get(
    '/sharing',
    signedIn(backend),
    async ({caller}): Promise<SharingReply> => ({
      shareCode: await shareCodeOf(store, caller.userId),
    }),
  );

  app.put(
    '/sharing',
    signedIn(backend),
    async ({caller: {userId}, body}): Promise<SharingReply> => {
      const {enabled, shareCode} = parseRequest(sharingBody, body);
      return store.transaction().execute(async transaction => {
        await lockAccount(transaction, userId);
        if (enabled) {
          return {shareCode: await issueShareCode(transaction, userId)};
        }
        const current = await shareCodeOf(transaction, userId);
        if (shareCode && shareCode !== current) {
          return {shareCode: current};
        }
        await revokeShareCode(transaction, userId);
        return {shareCode: null};
      });
    },
  );

  app.put(
    '/live',
    signedIn(backend),
    async ({caller, body}): Promise<SharingReply> => {
      const {deviceId, ...weights} = parseRequest(liveBody, body);
      return {shareCode: await board.publish(caller.userId, deviceId, weights)};
    },
  );

  const watch = watcherOf(backend, board);
  app.get<{Params: {shareCode: string}}>('/live/:shareCode', async request => {
    const devices = await watch(request, request.params.shareCode);
    return {...(devices[0] ?? NO_DEVICE_YET), devices};
  });
}
