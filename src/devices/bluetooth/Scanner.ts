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
import {after, clock} from '../clock';
import {Shared} from '../Shared';
import {fromBase64} from './base64';
import type {Radio} from './Radio';

/** A scale's kind is 'unknown' until its scan response has been heard. */
export interface Sighting extends Address {
  /** The phone's own name for the device, which differs from iPhone to iPhone. */
  deviceId: string;
  name: string | null;
  rssiDbm: number;
}

interface ScanListener {
  /** Some adapters do not advertise their service. Neither system scans behind a locked screen without a filter. */
  unfiltered: boolean;
  onSighting(sighting: Sighting): void;
  onError?(error: Error): void;
}

/** Android gives nothing, and no error, to an app that starts a sixth scan in 30 s. */
const MAX_STARTS = 4;
const STARTS_WINDOW_MS = 31_000;
/** Android silences a long scan: after 30 minutes, and after 10 on the newest releases. */
const RENEW_MS = 4 * 60_000;
const RETRY_MS = 8000;
/** iOS reports 127 when it has no reading. */
const FAINTEST_DBM = -100;

function addressOf({id, serviceData, serviceUUIDs}: Device): Address {
  const serial = decodeSerial(fromBase64(serviceData?.[SCALE_SERVICE_UUID]));
  const adapter = ADAPTERS.some(({service}) => serviceUUIDs?.includes(service));
  return serial
    ? {kind: 'scale', id: serial}
    : {kind: adapter ? 'adapter' : 'unknown', id};
}

const toSighting = (device: Device): Sighting => ({
  ...addressOf(device),
  deviceId: device.id,
  name: device.localName ?? device.name,
  rssiDbm: device.rssi !== null && device.rssi < 0 ? device.rssi : FAINTEST_DBM,
});

const explain = (error: BleError): Error =>
  new Error(
    error.errorCode === BleErrorCode.LocationServicesDisabled
      ? 'Turn on Location. This version of Android needs it to find Bluetooth devices.'
      : `Could not search for scales: ${error.message}`,
  );

/** The library runs one scan at a time, so all who search share this one. */
export class Scanner {
  private startsMs: number[] = [];
  private scanning = false;
  private readonly unfiltered = new Set<ScanListener>();
  private filtering = true;
  private stopTimer: Stop | undefined;
  private readonly listeners = new Shared<ScanListener>(() => {
    const stopWatching = this.radio.watch(status =>
      status === 'ready' ? this.restart() : this.halt(),
    );
    return () => {
      stopWatching();
      this.halt();
    };
  });

  constructor(private readonly radio: Radio) {}

  /** Waits quietly while Bluetooth is not ready. */
  listen(listener: ScanListener): Stop {
    if (listener.unfiltered) {
      this.unfiltered.add(listener);
    }
    const leave = this.listeners.join(listener);
    this.refilter();
    return () => {
      this.unfiltered.delete(listener);
      leave();
      this.refilter();
    };
  }

  private refilter(): void {
    if (this.scanning && this.filtering !== !this.unfiltered.size) {
      this.restart();
    }
  }

  private restart(): void {
    this.halt();
    const nowMs = clock.monotonicMs();
    this.startsMs = this.startsMs.filter(
      atMs => nowMs - atMs < STARTS_WINDOW_MS,
    );
    if (this.startsMs.length >= MAX_STARTS) {
      this.restartAfter(this.startsMs[0] + STARTS_WINDOW_MS - nowMs);
      return;
    }
    this.startsMs.push(nowMs);
    this.scanning = true;
    this.filtering = !this.unfiltered.size;
    this.restartAfter(RENEW_MS);
    this.radio.manager
      .startDeviceScan(
        this.filtering ? [SCALE_SERVICE_UUID] : null,
        {allowDuplicates: true, scanMode: ScanMode.Balanced},
        (error, device) => {
          if (error) {
            this.fail(error);
          } else if (device) {
            const sighting = toSighting(device);
            this.listeners.tell(listener => listener.onSighting(sighting));
          }
        },
      )
      .catch(error => this.fail(error));
  }

  private fail(error: BleError): void {
    if (this.scanning) {
      this.halt();
      this.restartAfter(RETRY_MS);
      this.listeners.tell(listener => listener.onError?.(explain(error)));
    }
  }

  private restartAfter(ms: number): void {
    this.stopTimer = after(ms, () => this.restart());
  }

  private halt(): void {
    this.stopTimer?.();
    if (this.scanning) {
      this.scanning = false;
      // It fails only when there is no scan left to stop.
      this.radio.manager.stopDeviceScan().catch(() => {});
    }
  }
}
