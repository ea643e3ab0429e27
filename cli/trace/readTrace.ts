import {MAX_TANKS} from '../../src/core/records/tables';
import type {TraceSetup} from '../../src/tasks/trace/Tape';

export type {TraceSetup};

const BUTTONS = ['start', 'apply', 'pause', 'finish', 'relaunch'] as const;
/** The year 5138, in milliseconds. */
const MAX_T = 1e14;
/** The result repeats it every 5 s. */
const MAX_PRODUCT_LENGTH = 200;

export interface TraceTap {
  type: 'tap';
  button: (typeof BUTTONS)[number];
  /** With "start": the area on record for the field. */
  fieldHa?: number | null;
}

export type TraceEvent = {t: number} & (
  | {type: 'frame'; seq: number; raw: number[]; stable: boolean}
  | {
      type: 'fix';
      lat: number;
      lon: number;
      accuracyM: number;
      speedMps: number | null;
    }
  | {type: 'bytes'; bytes: Uint8Array}
  | TraceTap
);

type Fields = Record<string, unknown>;

function expect(holds: boolean, name: string, what: string): asserts holds {
  if (!holds) {
    throw new Error(`"${name}" must be ${what}`);
  }
}

const isNumber = (value: unknown): value is number => Number.isFinite(value);
const isWithin = (value: unknown, limit: number): boolean =>
  isNumber(value) && Math.abs(value) <= limit;
const isPositiveOrNull = (value: unknown): boolean =>
  value === null || (isNumber(value) && value > 0);

function parseObject(line: string): Fields {
  let value: unknown;
  try {
    value = JSON.parse(line);
  } catch (error) {
    throw new Error(`not valid JSON (${(error as Error).message})`);
  }
  if (typeof value !== 'object' || value === null) {
    throw new Error('expected a JSON object');
  }
  return value as Fields;
}

export function readSetup(line: string): TraceSetup {
  const {
    type,
    widthM = null,
    halves = false,
    unit,
    indicator,
    tanks,
  } = parseObject(line);
  expect(type === 'setup', 'type', '"setup" on the first line');
  expect(isPositiveOrNull(widthM), 'widthM', 'a number above 0, or null');
  expect(typeof halves === 'boolean', 'halves', 'true or false');
  expect(
    [undefined, 'lb', 'kg'].includes(unit as string),
    'unit',
    '"lb" or "kg"',
  );
  expect(
    Array.isArray(tanks) && tanks.length >= 1 && tanks.length <= MAX_TANKS,
    'tanks',
    'a list of 1 or 2 tanks',
  );
  const readTank = (tank: Fields | null): Fields => {
    const {product, targetKgPerHa = null, tareKg, factor} = tank ?? {};
    expect(
      typeof product === 'string' && product.length <= MAX_PRODUCT_LENGTH,
      'product',
      `text of up to ${MAX_PRODUCT_LENGTH} characters`,
    );
    expect(
      isPositiveOrNull(targetKgPerHa),
      'targetKgPerHa',
      'a number above 0, or null',
    );
    expect(isNumber(tareKg), 'tareKg', 'a number');
    expect(isNumber(factor) && factor !== 0, 'factor', 'a number other than 0');
    return {product, targetKgPerHa, tareKg, factor};
  };
  return {
    widthM,
    halves,
    unit,
    indicator,
    tanks: (tanks as Fields[]).map(readTank),
  } as TraceSetup;
}

export function readEvent(line: string, tankCount: number): TraceEvent {
  const event = parseObject(line);
  const {t, type} = event;
  expect(isWithin(t, MAX_T), 't', 'a number of milliseconds, up to 1e14');
  if (type === 'frame') {
    const {seq, raw, stable} = event;
    expect(Number.isInteger(seq), 'seq', 'a whole number');
    expect(
      Array.isArray(raw) && raw.length >= tankCount && raw.every(isNumber),
      'raw',
      'a list with a number for each tank',
    );
    expect(typeof stable === 'boolean', 'stable', 'true or false');
  } else if (type === 'fix') {
    event.speedMps ??= null;
    expect(isWithin(event.lat, 90), 'lat', 'a number from -90 to 90');
    expect(isWithin(event.lon, 180), 'lon', 'a number from -180 to 180');
    expect(isNumber(event.accuracyM), 'accuracyM', 'a number');
    expect(
      event.speedMps === null || isNumber(event.speedMps),
      'speedMps',
      'a number, or null',
    );
  } else if (type === 'bytes') {
    const {hex} = event;
    expect(
      typeof hex === 'string' && /^([\da-f]{2})*$/i.test(hex),
      'hex',
      'pairs of hexadecimal digits',
    );
    event.bytes = Uint8Array.from(hex.match(/../g) ?? [], pair =>
      parseInt(pair, 16),
    );
  } else {
    expect(type === 'tap', 'type', '"frame", "bytes", "fix" or "tap"');
    expect(
      isPositiveOrNull(event.fieldHa ?? null) || event.fieldHa === 0,
      'fieldHa',
      'a number of hectares',
    );
    expect(
      BUTTONS.includes(event.button as TraceTap['button']),
      'button',
      `one of ${BUTTONS.join(', ')}`,
    );
  }
  return event as TraceEvent;
}
