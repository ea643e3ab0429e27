/* eslint-disable no-bitwise -- a wire format */
import {Buffer} from 'node:buffer';
import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {encodeFrame} from '../../../demo/rig/encodeFrame';
import {decodeFrame} from '../../../src/core/frames/codec';
import * as gatt from '../../../src/core/frames/gatt';

const SEEDED = {seed: 20, numRuns: 300};
const manual = readFileSync('docs/scale-protocol.md', 'utf8');

const frames = fc.record(
  {
    bootId: fc.nat(0xffff),
    seq: fc.nat(0xffff),
    uptimeMs: fc.integer({min: 0, max: 2 ** 32 - 1}),
    raw: fc.array(
      fc
        .integer({min: -(2 ** 31 - 1), max: 2 ** 31 - 1})
        .map(counts => counts / 100),
      {minLength: 1, maxLength: 2},
    ),
    stable: fc.boolean(),
  },
  {noNullPrototype: true},
);

/** Long division, a bit at a time. */
function slowChecksum(bytes) {
  let remainder = 0xffff;
  for (const byte of bytes) {
    for (let bit = 7; bit >= 0; bit--) {
      const carry = (remainder >> 15) ^ ((byte >> bit) & 1);
      remainder = ((remainder << 1) & 0xffff) ^ (carry ? 0x1021 : 0);
    }
  }
  return remainder;
}

const littleEndian = (value, length) =>
  Array.from({length}, (_, index) => (value >> (8 * index)) & 0xff);
const sealed = body =>
  Uint8Array.from([...body, ...littleEndian(slowChecksum(body), 2)]);

const slowEncode = ({bootId, seq, uptimeMs, raw, stable}) =>
  sealed([
    1,
    Number(stable) + 2 * (raw.length - 1),
    ...littleEndian(bootId, 2),
    ...littleEndian(seq, 2),
    ...littleEndian(uptimeMs, 4),
    ...littleEndian(Math.round(raw[0] * 100), 4),
    ...littleEndian(Math.round((raw[1] ?? 0) * 100), 4),
  ]);

const FRAME = {bootId: 1, seq: 2, uptimeMs: 3, raw: [4], stable: true};

test("the manual's vectors and ids are the code's", () => {
  const rows = manual
    .split('## Test vectors')[1]
    .match(/^\| \d.*/gm)
    .map(row => row.split('|').map(cell => cell.trim()));
  expect(rows).toHaveLength(4);
  for (const [, bootId, seq, uptimeMs, raw, stable, hex] of rows) {
    const frame = {
      bootId: +bootId,
      seq: +seq,
      uptimeMs: +uptimeMs,
      raw: raw.split(',').map(Number),
      stable: stable === 'yes',
    };
    const bytes = Uint8Array.from(Buffer.from(hex.replace(/[` ]/g, ''), 'hex'));
    expect(encodeFrame(frame)).toEqual(bytes);
    expect(decodeFrame(bytes)).toEqual(frame);
  }
  expect(slowChecksum(Buffer.from('123456789'))).toBe(0x29b1);
  expect(manual.match(/[\da-f]{8}-[\da-f-]{27}/g)).toEqual([
    gatt.SCALE_SERVICE_UUID,
    gatt.FRAME_UUID,
    gatt.SERIAL_UUID,
  ]);
});

test('any frame encodes as the slow reference does, and decodes to itself', () => {
  fc.assert(
    fc.property(frames, frame => {
      expect(encodeFrame(frame)).toEqual(slowEncode(frame));
      expect(decodeFrame(slowEncode(frame))).toEqual(frame);
    }),
    SEEDED,
  );
});

test('no damaged byte passes for a frame', () => {
  fc.assert(
    fc.property(
      frames,
      fc.nat(19),
      fc.integer({min: 1, max: 255}),
      (frame, index, flips) => {
        const bytes = encodeFrame(frame);
        bytes[index] ^= flips;
        expect(decodeFrame(bytes)).toBeNull();
      },
    ),
    SEEDED,
  );
});

test('random bytes are refused and never throw', () => {
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 40, size: 'max'}), bytes => {
      expect(decodeFrame(bytes)).toBeNull();
      expect(decodeFrame(Uint8Array.of(1, ...bytes))).toBeNull();
    }),
    SEEDED,
  );
});

test('another version is refused, whatever its checksum', () => {
  const [, ...rest] = encodeFrame(FRAME).subarray(0, 18);
  expect(decodeFrame(sealed([2, ...rest]))).toBeNull();
});

test('spare flags, extra bytes and an offset into a larger buffer change nothing', () => {
  const body = [...encodeFrame(FRAME).subarray(0, 18)];
  body[1] |= 0b11111100;
  expect(
    decodeFrame(Uint8Array.of(9, 9, ...sealed(body), 9).subarray(2)),
  ).toEqual(FRAME);
});

test.each([[[]], [[1, 2, 3]], [[NaN]], [[3e7]]])(
  'raw values %j cannot be encoded',
  raw => {
    expect(() => encodeFrame({...FRAME, raw})).toThrow(RangeError);
  },
);

test.each([
  ['PT-000123', 'PT-000123'],
  ['', null],
  ['PT-1\0', null],
  ['ABCDEFGHIJKLM', null],
])('the serial number %j reads as %j', (text, serial) => {
  expect(gatt.decodeSerial(Buffer.from(text))).toBe(serial);
});
