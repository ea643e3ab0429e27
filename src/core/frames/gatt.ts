export const SCALE_SERVICE_UUID = '7b1e0001-5c3a-4f6d-9a42-d08c6e51b7f3';
/** Notifies one frame for each reading. */
export const FRAME_UUID = '7b1e0002-5c3a-4f6d-9a42-d08c6e51b7f3';
/** Reads as the serial number in ASCII. */
export const SERIAL_UUID = '7b1e0003-5c3a-4f6d-9a42-d08c6e51b7f3';

/** Reads the serial characteristic, or the service data of a scan response. Null if it is no serial number. */
export function decodeSerial(bytes: Uint8Array): string | null {
  const text = String.fromCharCode(...bytes);
  return /^[0-9A-Z-]{4,12}$/.test(text) ? text : null;
}
