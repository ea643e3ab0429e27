/* eslint-disable no-bitwise -- a wire format */

/** One reading as the scale sends it. docs/scale-protocol.md gives the bytes. */
export interface Frame {
  /** Differs from one power-on to the next; 0 to 65535. */
  bootId: number;
  /** Counts readings, and wraps at 65536. */
  seq: number;
  /** When the reading was taken, on the scale's clock. Wraps at 2^32. */
  uptimeMs: number;
  /** One or two tanks, in nominal kg to the nearest 0.01. */
  raw: number[];
  stable: boolean;
}

const VERSION = 1;
const FRAME_BYTES = 20;
const CHECKED_BYTES = 18;
const STABLE_FLAG = 0b01;
const TWO_TANKS_FLAG = 0b10;
const COUNTS_PER_KG = 100;
const LITTLE_ENDIAN = true;

/** CRC-16/CCITT-FALSE of all that comes before the checksum, a byte at a time. */
export function checksum(bytes: Uint8Array): number {
  let crc = 0xffff;
  for (let index = 0; index < CHECKED_BYTES; index++) {
    let top = (crc >> 8) ^ bytes[index];
    top ^= top >> 4;
    crc = ((crc << 8) ^ (top << 12) ^ (top << 5) ^ top) & 0xffff;
  }
  return crc;
}

/** Null if it is short, corrupt or of another version. Spare flag bits and further bytes are left for later versions. */
export function decodeFrame(bytes: Uint8Array): Frame | null {
  if (bytes.length < FRAME_BYTES || bytes[0] !== VERSION) {
    return null;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, FRAME_BYTES);
  if (view.getUint16(CHECKED_BYTES, LITTLE_ENDIAN) !== checksum(bytes)) {
    return null;
  }
  return {
    stable: (bytes[1] & STABLE_FLAG) !== 0,
    bootId: view.getUint16(2, LITTLE_ENDIAN),
    seq: view.getUint16(4, LITTLE_ENDIAN),
    uptimeMs: view.getUint32(6, LITTLE_ENDIAN),
    raw: (bytes[1] & TWO_TANKS_FLAG ? [10, 14] : [10]).map(
      offset => view.getInt32(offset, LITTLE_ENDIAN) / COUNTS_PER_KG,
    ),
  };
}
