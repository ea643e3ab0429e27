import type {FastifyInstance} from 'fastify';
import {z} from 'zod';
import {list, text} from '../../src/core/records/columns';
import {MAX_TANKS, TABLES} from '../../src/core/records/tables';
import {
  cleanShareCode,
  shareCodeProblem,
  type LiveWeights,
  type SharingReply,
} from '../../src/core/sync/live';
import {findCaller, signedIn} from '../accounts/tokens';
import type {Backend} from '../Backend';
import {columnRule, idRule, objectRule} from '../columnRules';
import {countFailure, refuseIfSpent} from '../limits';
import {parseRequest, Refusal} from '../Refusal';
import {LiveBoard} from './LiveBoard';
import {issueShareCode, revokeShareCode, shareCodeOf} from './shareCodes';

const WRONG_CODES_ALLOWED = 20;
const NO_DEVICE_YET = {
  deviceName: null,
  tanksKg: [],
  state: null,
  updatedAt: null,
};

const sharingBody = z.object({enabled: z.boolean()});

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
      const {enabled} = parseRequest(sharingBody, body);
      if (enabled) {
        return {shareCode: await issueShareCode(store, userId)};
      }
      await revokeShareCode(store, userId);
      return {shareCode: null};
    },
  );

  app.put(
    '/live',
    signedIn(backend),
    async ({caller, body}): Promise<SharingReply> => {
      const {deviceId, ...weights} = parseRequest(liveBody, body);
      const shareCode = await shareCodeOf(store, caller.userId);
      if (!shareCode) {
        throw new Refusal(403, 'Sharing is off. Turn it on in Settings.');
      }
      await board.publish(shareCode, deviceId, weights);
      return {shareCode};
    },
  );

  app.get<{Params: {shareCode: string}}>('/live/:shareCode', async request => {
    // Each signed-in phone has its own allowance, as a crew can share both a login and an address.
    const viewer =
      (await findCaller(backend, request))?.tokenHash ?? request.ip;
    const limits = [{key: `codes ${viewer}`, failures: WRONG_CODES_ALLOWED}];
    await refuseIfSpent(backend, limits, 'wrong share codes');

    const code = cleanShareCode(request.params.shareCode);
    const devices = shareCodeProblem(code) ? 'unknown' : await board.read(code);
    if (Array.isArray(devices)) {
      return {...(devices[0] ?? NO_DEVICE_YET), devices};
    }
    // A favourite whose code was revoked is no guess.
    if (devices === 'unknown') {
      await countFailure(backend, limits);
    }
    throw new Refusal(
      404,
      'Nothing is shared under that code. Check it on the other phone, in Settings.',
    );
  });
}
