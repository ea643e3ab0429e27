import type {BleManager} from 'react-native-ble-plx';
import {
  decodeSerial,
  FRAME_CHARACTERISTIC_UUID,
  SCALE_SERVICE_UUID,
  SERIAL_CHARACTERISTIC_UUID,
} from '../../core/frames/gatt';
import {ADAPTERS} from '../../core/indicators/adapters';
import type {Address} from '../../core/ports/bluetooth';
import {fromBase64} from './base64';

export interface Channel {
  service: string;
  characteristic: string;
}

/** Where a connected device sends its bytes. Undefined if it is another scale, or no serial adapter. */
export async function findChannel(
  manager: BleManager,
  deviceId: string,
  {kind, id}: Address,
): Promise<Channel | undefined> {
  if (kind !== 'scale') {
    const offered = await manager.servicesForDevice(deviceId);
    return ADAPTERS.find(({service}) =>
      offered.some(({uuid}) => uuid === service),
    );
  }
  const {value} = await manager.readCharacteristicForDevice(
    deviceId,
    SCALE_SERVICE_UUID,
    SERIAL_CHARACTERISTIC_UUID,
  );
  return decodeSerial(fromBase64(value)) === id
    ? {service: SCALE_SERVICE_UUID, characteristic: FRAME_CHARACTERISTIC_UUID}
    : undefined;
}
