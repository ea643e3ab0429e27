import {
  BleErrorCode,
  ScanMode,
  type BleError,
  type Device,
} from 'react-native-ble-plx';
import {decodeSerial, SCALE_SERVICE_UUID} from '../../core/frames/gatt';
import {ADAPTERS} from '../../core/indicators/adapters';
import type {Address} from '../../core/ports/bluetooth';
import type {Stop} from '../../core/ports/common';
import {clock, repeat} from '../clock';
import {phone} from '../phone';
import {allOf, replacing, Shared} from '../running';
import {fromBase64} from './base64';
import {manager, whileReady} from './radio';

/** A scale's kind is 'unknown' until its scan response has been heard. */
export interface Sighting extends Address {
  /** The phone's own name for the device, which differs from iPhone to iPhone. */
  deviceId: string;
  name: string | null;
  rssiDbm: number;
}

/** Android gives nothing, and no error, to an app that starts a sixth scan in 30 s. */
const MAX_STARTS = 4;
const STARTS_WINDOW_MS = 31_000;
/** Android silences a long scan: after 30 minutes, and after 10 on the newest releases. */
const RENEW_MS = 4 * 60_000;
const RETRY_MS = 8000;
/** iOS reports 127 when it has no reading. */
const FAINTEST_DBM = -100;
const ADAPTER_SERVICES = ADAPTERS.map(({service}) => service);

let startsMs: number[] = [];

/** The library runs one scan at a time, so all who search share this one. It waits quietly while Bluetooth is not ready. */
export const searchers = new Shared<{
  onSighting(sighting: Sighting): void;
  onError?(error: Error): void;
}>(() => whileReady(keepScanning));

function sightingOf(device: Device): Sighting {
  const {id, serviceData, serviceUUIDs, rssi} = device;
  const serial = decodeSerial(fromBase64(serviceData?.[SCALE_SERVICE_UUID]));
  const adapter = serviceUUIDs?.some(uuid => ADAPTER_SERVICES.includes(uuid));
  const otherKind = adapter ? 'adapter' : 'unknown';
  return {
    kind: serial ? 'scale' : otherKind,
    id: serial ?? id,
    deviceId: id,
    name: device.localName ?? device.name,
    rssiDbm: rssi !== null && rssi < 0 ? rssi : FAINTEST_DBM,
  };
}

function keepScanning(): Stop {
  const run = replacing();
  const restartAfter = (ms: number): Stop => repeat(ms, () => run(scan));
  let services: string[] | null = null;

  function scan(): Stop {
    const nowMs = clock.monotonicMs();
    startsMs = startsMs.filter(atMs => nowMs - atMs < STARTS_WINDOW_MS);
    if (startsMs.length >= MAX_STARTS) {
      return restartAfter(startsMs[0] + STARTS_WINDOW_MS - nowMs);
    }
    startsMs.push(nowMs);
    let scanning = true;
    const hear = (error: BleError | null, device?: Device | null): void => {
      if (device) {
        const sighting = sightingOf(device);
        searchers.tell(searcher => searcher.onSighting(sighting));
      } else if (error && scanning) {
        run(() => restartAfter(RETRY_MS));
        const cause =
          error.errorCode === BleErrorCode.LocationServicesDisabled
            ? 'Turn on Location. This version of Android needs it to find Bluetooth devices.'
            : `Could not search for scales: ${error.message}`;
        searchers.tell(searcher => searcher.onError?.(new Error(cause)));
      }
    };
    const options = {allowDuplicates: true, scanMode: ScanMode.Balanced};
    manager().startDeviceScan(services, options, hear).catch(hear);
    return allOf(restartAfter(RENEW_MS), () => {
      scanning = false;
      // It fails only when there is no scan left to stop.
      manager()
        .stopDeviceScan()
        .catch(() => {});
    });
  }

  // Some adapters do not advertise their service, but neither system scans behind a locked screen without a filter.
  const stopWatching = phone.watchForeground(foreground => {
    services = foreground ? null : [SCALE_SERVICE_UUID, ...ADAPTER_SERVICES];
    run(scan);
  });
  return allOf(stopWatching, run);
}
