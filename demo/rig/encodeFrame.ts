import {checksum, type Frame} from '../../src/core/frames/codec';

/** What a scale's firmware does, by docs/scale-protocol.md. Counters wrap, and a weight that does not fit throws. */
export function encodeFrame(frame: Frame): Uint8Array {
  const counts = frame.raw.map(kg => Math.round(100 * kg));
  const fits = counts.every(count => Math.abs(count) < 2 ** 31);
  if (!fits || counts.length < 1 || counts.length > 2) {
    throw new RangeError(`A frame cannot hold the weights [${frame.raw}].`);
  }
  const bytes = new Uint8Array(20);
  const view = new DataView(bytes.buffer);
  view.setUint8(0, 1);
  view.setUint8(1, Number(frame.stable) + 2 * (counts.length - 1));
  view.setUint16(2, frame.bootId, true);
  view.setUint16(4, frame.seq, true);
  view.setUint32(6, frame.uptimeMs, true);
  counts.forEach((count, tank) => view.setInt32(10 + 4 * tank, count, true));
  view.setUint16(18, checksum(bytes), true);
  return bytes;
}
