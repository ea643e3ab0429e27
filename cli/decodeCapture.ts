import {diagnose, SAMPLE_BYTES} from '../src/core/indicators/diagnose';
import {FORMATS, KG_PER, type Display} from '../src/core/indicators/formats';
import type {IndicatorUnit} from '../src/core/indicators/keys';
import {LineDecoder} from '../src/core/indicators/LineDecoder';

export interface Capture {
  format: string;
  readings: {kg: number[]; stable: boolean | null}[];
  /** Lines that gave no weight. */
  dropped: number;
}

/** A capture of so few lines cannot prove its format, and is taken at its word. */
const FEW_LINES = 3;

function readAs(
  format: string | null,
  bytes: Uint8Array,
): {lines: LineDecoder; displays: Display[]} {
  const lines = new LineDecoder(format);
  const displays = lines.accept(bytes, 0);
  // The one line of a capture has no second to bear it out.
  const only = !lines.usual && lines.doubtful;
  return {lines, displays: only ? [only] : displays};
}

/** What the display showed on each whole line of a capture. Throws the cause if that is nothing. */
export function decodeCapture(
  bytes: Uint8Array,
  unit?: IndicatorUnit,
): Capture {
  let read = readAs(null, bytes);
  if (
    !read.lines.format &&
    read.lines.lineCount <= FEW_LINES &&
    bytes.length <= SAMPLE_BYTES
  ) {
    read =
      FORMATS.map(({name}) => readAs(name, bytes)).find(
        ({displays}) => displays.length,
      ) ?? read;
  }
  const format = read.lines.format?.name ?? null;
  const readings = read.displays
    .filter(({scales}) => scales.every(Boolean))
    .map(({scales, stable}) => ({
      kg: scales.map(shown => {
        const known = shown!.unit ?? unit;
        if (!known) {
          throw new Error(
            `${format} sends no unit. Add --unit lb or --unit kg.`,
          );
        }
        return Math.round(shown!.amount * KG_PER[known] * 1e6) / 1e6;
      }),
      stable,
    }));
  if (!format || !readings.length) {
    throw new Error(
      diagnose([...bytes.slice(-SAMPLE_BYTES)], read.lines.format),
    );
  }
  return {format, readings, dropped: read.lines.lineCount - readings.length};
}
