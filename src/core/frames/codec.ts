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

/** 'unknown' is another version of the protocol; 'corrupt' is a wrong checksum. */
export type FrameFault = 'short' | 'unknown' | 'corrupt';

const FRAME_BYTES = 20;

const VERSION = 1;
const OFFSET = {
  version: 0,
  flags: 1,
  bootId: 2,
  seq: 4,
  uptime: 6,
  raw: 10,
  crc: 18,
};
const RAW_BYTES = 4;
const STABLE_FLAG = 0b01;
const TWO_TANKS_FLAG = 0b10;
const COUNTS_PER_KG = 100;
const MAX_COUNTS = 2 ** 31 - 1;
const LITTLE_ENDIAN = true;

const CRC_TABLE = Uint16Array.from({length: 256}, (_, byte) => {
  let crc = byte << 8;
  for (let bit = 0; bit < 8; bit++) {
    crc = crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1;
  }
  return crc;
});

/** CRC-16/CCITT-FALSE of all that comes before the checksum. */
function checksum(bytes: Uint8Array): number {
  let crc = 0xffff;
  for (let index = 0; index < OFFSET.crc; index++) {
    crc = ((crc << 8) & 0xffff) ^ CRC_TABLE[(crc >> 8) ^ bytes[index]];
  }
  return crc;
}

/** Counters past their range wrap, as they do on a scale. A weight that does not fit throws. */
export function encodeFrame(frame: Frame): Uint8Array {
  if (frame.raw.length !== 1 && frame.raw.length !== 2) {
    throw new RangeError(
      `A frame holds one or two tanks, not ${frame.raw.length}.`,
    );
  }
  const bytes = new Uint8Array(FRAME_BYTES);
  const view = new DataView(bytes.buffer);
  bytes[OFFSET.version] = VERSION;
  bytes[OFFSET.flags] =
    (frame.stable ? STABLE_FLAG : 0) |
    (frame.raw.length === 2 ? TWO_TANKS_FLAG : 0);
  view.setUint16(OFFSET.bootId, frame.bootId, LITTLE_ENDIAN);
  view.setUint16(OFFSET.seq, frame.seq, LITTLE_ENDIAN);
  view.setUint32(OFFSET.uptime, frame.uptimeMs, LITTLE_ENDIAN);
  frame.raw.forEach((raw, tank) => {
    const counts = Math.round(raw * COUNTS_PER_KG);
    if (!(Math.abs(counts) <= MAX_COUNTS)) {
      throw new RangeError(`A frame cannot hold a raw value of ${raw}.`);
    }
    view.setInt32(OFFSET.raw + tank * RAW_BYTES, counts, LITTLE_ENDIAN);
  });
  view.setUint16(OFFSET.crc, checksum(bytes), LITTLE_ENDIAN);
  return bytes;
}

/** Never throws. Spare flag bits and bytes past the checksum are left for later versions. */
export function decodeFrame(bytes: Uint8Array): Frame | FrameFault {
  if (bytes.length > 0 && bytes[OFFSET.version] !== VERSION) {
    return 'unknown';
  }
  if (bytes.length < FRAME_BYTES) {
    return 'short';
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, FRAME_BYTES);
  if (view.getUint16(OFFSET.crc, LITTLE_ENDIAN) !== checksum(bytes)) {
    return 'corrupt';
  }
  const flags = bytes[OFFSET.flags];
  const tanks = flags & TWO_TANKS_FLAG ? [0, 1] : [0];
  return {
    bootId: view.getUint16(OFFSET.bootId, LITTLE_ENDIAN),
    seq: view.getUint16(OFFSET.seq, LITTLE_ENDIAN),
    uptimeMs: view.getUint32(OFFSET.uptime, LITTLE_ENDIAN),
    raw: tanks.map(
      tank =>
        view.getInt32(OFFSET.raw + tank * RAW_BYTES, LITTLE_ENDIAN) /
        COUNTS_PER_KG,
    ),
    stable: (flags & STABLE_FLAG) !== 0,
  };
}
