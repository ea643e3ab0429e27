import {
  decodeSerial,
  FRAME_UUID,
  SCALE_SERVICE_UUID,
  SERIAL_UUID,
} from '../../core/frames/gatt';
import {ADAPTERS} from '../../core/indicators/adapters';
import type {Address, LinkListener} from '../../core/ports/bluetooth';
import type {Stop} from '../../core/ports/common';
import {repeat} from '../clock';
import {fromBase64} from './base64';
import {manager} from './radio';

/** Only a link that has 'dropped' gave any bytes. */
export type Ending = 'failed' | 'refused' | 'dropped';

/**
 * Silence is counted in checks and not by the clock: when a suspended app wakes,
 * one check may run before the frames that queued meanwhile.
 */
const CHECK_MS = 5000;
const MAX_SILENT_CHECKS = 3;

/** A connect waits for the disconnect before it, which would otherwise drop it. */
let disconnected: Promise<unknown> | undefined;

/** Where a connected device sends its bytes. Undefined if it is another scale, or no serial adapter. */
async function findChannel(
  deviceId: string,
  {kind, id}: Address,
): Promise<(typeof ADAPTERS)[number] | undefined> {
  await manager().discoverAllServicesAndCharacteristicsForDevice(deviceId);
  if (kind !== 'scale') {
    const offered = await manager().servicesForDevice(deviceId);
    const uuids = offered.map(({uuid}) => uuid);
    return ADAPTERS.find(({service}) => uuids.includes(service));
  }
  const {value} = await manager().readCharacteristicForDevice(
    deviceId,
    SCALE_SERVICE_UUID,
    SERIAL_UUID,
  );
  return decodeSerial(fromBase64(value)) === id
    ? {service: SCALE_SERVICE_UUID, characteristic: FRAME_UUID}
    : undefined;
}

/** One try at connecting to one device, and the link that comes of it. `onEnded` must stop it. */
export function connect(
  deviceId: string,
  address: Address,
  {onConnected, onBytes}: Pick<LinkListener, 'onConnected' | 'onBytes'>,
  onEnded: (ending: Ending) => void,
): Stop {
  const ble = manager();
  const watches: {remove: Stop}[] = [];
  let ending: Ending = 'failed';
  let [stopped, silentChecks] = [false, 0];
  const end = (): unknown => stopped || onEnded(ending);
  const disconnect = (): void => {
    // It fails when the device has gone already.
    disconnected = ble.cancelDeviceConnection(deviceId).catch(() => {});
  };

  async function open(): Promise<unknown> {
    await disconnected;
    if (stopped) {
      return;
    }
    // No time-out of ours: iOS waits for the scale even while the app is suspended, and Android gives up after 30 s.
    await ble.connectToDevice(deviceId);
    if (stopped) {
      return disconnect();
    }
    watches.push(ble.onDeviceDisconnected(deviceId, end), {
      remove: repeat(
        CHECK_MS,
        () => ++silentChecks > MAX_SILENT_CHECKS && end(),
      ),
    });
    const channel = await findChannel(deviceId, address);
    if (stopped || !channel) {
      ending = 'refused';
      return end();
    }
    const monitor = ble.monitorCharacteristicForDevice(
      deviceId,
      channel.service,
      channel.characteristic,
      (error, notified) => {
        if (error || stopped) {
          return end();
        }
        [ending, silentChecks] = ['dropped', 0];
        onBytes(fromBase64(notified?.value));
      },
    );
    watches.push(monitor);
    onConnected();
  }

  open().catch(end);
  return () => {
    stopped = true;
    disconnect();
    watches.forEach(watch => watch.remove());
  };
}
