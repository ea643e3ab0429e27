import {STALE_AFTER_MS} from '../../core/live/link';
import type {Stop} from '../../core/ports/common';
import {untilEmpty} from '../../core/session/untilEmpty';
import {LIVE_INTERVAL_MS, type SharingReply} from '../../core/sync/live';
import {productsOn} from '../../database/tankProducts';
import type {Recorder} from '../recording/Recorder';
import type {ScaleFeed} from '../scale/ScaleFeed';
import {hasStatus} from '../ServerClient';
import type {Workspace} from '../Workspace';
import type {Sharing} from './Sharing';

const CHECK_EVERY_MS = 500;
/** A weight that takes longer than this to arrive is no longer live. */
const TIMEOUT_MS = 5000;
const SHARING_IS_OFF = 403;

/** Publishes the scale's weights while they are live and sharing is on. Nothing is queued or sent again. */
export function publishWeights(
  {database, devices: {clock}, server, deviceId}: Workspace,
  scale: ScaleFeed,
  recorder: Recorder,
  sharing: Sharing,
): Stop {
  let measuredAtMs = -Infinity;
  let nextAtMs = -Infinity;
  let busy = false;

  const isLive = (): boolean =>
    !!sharing.liveCode &&
    scale.store.getState().link === 'connected' &&
    clock.monotonicMs() - measuredAtMs <= STALE_AFTER_MS;

  async function send(): Promise<void> {
    const asked = scale.store.getState().equipment;
    const products = asked && (await productsOn(database, asked));
    const {equipment, tanksKg: shownKg} = scale.store.getState();
    const tanksKg = shownKg.slice(0, [...shownKg, null].indexOf(null));
    if (
      !products ||
      !isLive() ||
      equipment?.id !== asked.id ||
      !tanksKg.length
    ) {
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
    if (reply.shareCode !== sharing.liveCode) {
      sharing.ask();
    }
  }

  function sendIfDue(): void {
    if (!busy && isLive() && clock.monotonicMs() >= nextAtMs) {
      busy = true;
      // After any other failure, a newer weight follows in two seconds.
      send()
        .catch(error => hasStatus(error, SHARING_IS_OFF) && sharing.ask())
        .finally(() => (busy = false));
    }
  }

  // Readings drive it behind a locked screen, and the timer keeps the pace with a slow scale.
  const stops = [
    scale.onReading(reading => {
      measuredAtMs = reading.atMs;
      sendIfDue();
    }),
    clock.every(CHECK_EVERY_MS, sendIfDue),
  ];
  return () => stops.forEach(stop => stop());
}
