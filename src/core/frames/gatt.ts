export const SCALE_SERVICE_UUID = '7b1e0001-5c3a-4f6d-9a42-d08c6e51b7f3';

/** Notifies one frame for each reading. */
export const FRAME_CHARACTERISTIC_UUID = '7b1e0002-5c3a-4f6d-9a42-d08c6e51b7f3';

/** Reads as the serial number in ASCII. */
export const SERIAL_CHARACTERISTIC_UUID =
  '7b1e0003-5c3a-4f6d-9a42-d08c6e51b7f3';

const SERIAL = /^[0-9A-Z-]{4,12}$/;

/** Reads the serial characteristic, or the service data of a scan response. Null if it is no serial number. */
export function decodeSerial(bytes: Uint8Array): string | null {
  const text = Array.from(bytes, byte => String.fromCharCode(byte)).join('');
  return SERIAL.test(text) ? text : null;
}
