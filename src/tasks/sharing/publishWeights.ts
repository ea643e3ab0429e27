import {STALE_AFTER_MS} from '../../core/live/link';
import type {Stop} from '../../core/ports/common';
import type {Equipment} from '../../core/records/types';
import {untilEmpty} from '../../core/session/untilEmpty';
import {LIVE_INTERVAL_MS, type SharingReply} from '../../core/sync/live';
import {productsOn} from '../../database/tankProducts';
import type {Recorder} from '../recording/Recorder';
import type {ScaleFeed} from '../scale/ScaleFeed';
import {ServerError} from '../ServerClient';
import type {Workspace} from '../Workspace';

const CHECK_EVERY_MS = 500;
/** A weight that takes longer than this to arrive is no longer live. */
const TIMEOUT_MS = 5000;
const REST_AFTER_REFUSAL_MS = 20_000;
const SHARING_IS_OFF = 403;

/**
 * Publishes the scale's weights while they are live, until stopped. Nothing is queued or sent again.
 * `onCode` hears which code the server holds for the account.
 */
export function publishWeights(
  {database, devices: {clock}, server, deviceId}: Workspace,
  scale: ScaleFeed,
  recorder: Recorder,
  onCode: (shareCode: string | null) => void,
): Stop {
  let measuredAtMs = -Infinity;
  let nextAtMs = -Infinity;
  let busy = false;
  let stopped = false;

  const isLive = (): boolean =>
    !stopped &&
    scale.store.getState().link === 'connected' &&
    clock.monotonicMs() - measuredAtMs <= STALE_AFTER_MS;

  async function send(asked: Equipment): Promise<void> {
    const products = await productsOn(database, asked);
    const {equipment, tanksKg: shownKg} = scale.store.getState();
    const tanksKg = shownKg.slice(0, [...shownKg, null].indexOf(null));
    if (!isLive() || equipment?.id !== asked.id || !tanksKg.length) {
      return;
    }
    nextAtMs = clock.monotonicMs() + LIVE_INTERVAL_MS;
    const {state, status} = recorder.store.getState();
    const weights = {
      deviceId,
      deviceName: equipment.name,
      tanksKg,
      state: state ?? 'idle',
      tankLabels: equipment.tankLabels,
      bushelWeightsKg: products.map(each => each?.bushelWeightKg ?? null),
      products: products.map(
        each => each && {name: each.name, kind: each.kind},
      ),
      untilEmpty: status && untilEmpty(status.view),
    };
    const reply = await server.call<SharingReply>('PUT', '/live', weights, {
      timeoutMs: TIMEOUT_MS,
      retries: 0,
    });
    onCode(reply.shareCode);
  }

  async function sendIfDue(): Promise<void> {
    const {equipment} = scale.store.getState();
    if (busy || !equipment || !isLive() || clock.monotonicMs() < nextAtMs) {
      return;
    }
    busy = true;
    try {
      await send(equipment);
    } catch (error) {
      // With no answer there is nothing to do: a newer weight follows in two seconds.
      const status = error instanceof ServerError ? error.status : null;
      if (status === SHARING_IS_OFF) {
        onCode(null);
      } else if (status !== null && status < 500) {
        nextAtMs = clock.monotonicMs() + REST_AFTER_REFUSAL_MS;
      }
    }
    busy = false;
  }

  const stops = [
    // Readings drive it behind a locked screen, and the timer keeps the pace with a slow scale.
    scale.onReading(reading => {
      measuredAtMs = reading.atMs;
      void sendIfDue();
    }),
    clock.every(CHECK_EVERY_MS, sendIfDue),
  ];
  return () => {
    stopped = true;
    stops.forEach(stop => stop());
  };
}
