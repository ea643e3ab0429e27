/* eslint-disable no-bitwise -- a wire format */
import type {MonotonicMs} from '../ports/common';
import {SILENCE_MS} from '../weighing/ScaleReader';
import {displayOf, FORMATS, type Display, type Format} from './formats';

const [STX, ETX, LF, CR] = [2, 3, 10, 13];
const MAX_LINE_BYTES = 96;
/** A format is taken on once it fits this many of the last few lines that the present one did not. */
const PROOF_LINES = 3;
const KEPT_LINES = 7;
const PADDED = / {2}|[+-] |(^|[^\d.])0\d/;

interface Line {
  /** As sent: bit 7 holds the parity of a 7-bit line. */
  bytes: number[];
  endsWithEtx: boolean;
  /** A line is timed by its start, since an adapter may keep its end back until the next line. */
  atMs: MonotonicMs;
  /** Nothing was heard before it, so its start may be missing. */
  first: boolean;
}

interface ReadLine extends Display, Pick<Line, 'atMs' | 'first'> {
  /** The line up to the end of its weight, where the format leaves that width open. */
  lead: string;
}

const parityOf = (code: number): number =>
  (0x6996 >> ((code ^ (code >> 4)) & 15)) & 1;

/** Bit 7 is fixed, or it is an even or an odd parity, throughout a sound line. */
const hasSoundParity = (bytes: number[]): boolean =>
  bytes.every(byte => byte >> 7 === bytes[0] >> 7) ||
  bytes.every(byte => parityOf(byte) === parityOf(bytes[0]));

function read(format: Format, line: Line): ReadLine | null {
  const {bytes, endsWithEtx, atMs, first} = line;
  const hasParity = Math.max(...bytes) > 127;
  const codes = hasParity ? bytes.map(byte => byte & 127) : bytes;
  const match =
    endsWithEtx === !!format.endsWithEtx &&
    format.pattern.exec(String.fromCharCode(...codes));
  const sound =
    match && (!hasParity || hasSoundParity(bytes.slice(match.index)));
  const display = sound && displayOf(format, match.groups!);
  return display
    ? Object.assign(display, {atMs, first, lead: match.groups!.lead ?? ''})
    : null;
}

/** Cuts an indicator's bytes into lines, finds their format, and reads each sound one. */
export class LineDecoder {
  format: Format | null;
  /** Lines that have ended, sound or not. */
  lineCount = 0;
  /** The last sound line, and one of an unproven width, until the next bears it out. */
  usual: ReadLine | null = null;
  doubtful: ReadLine | null = null;
  private padded = false;
  private line: Line = {bytes: [], endsWithEtx: false, atMs: 0, first: true};
  private unread: Line[] = [];
  private heardAtMs = -Infinity;

  constructor(formatName?: string | null) {
    this.format = FORMATS.find(({name}) => name === formatName) ?? null;
  }

  /** Lines that came before the format was known are given late, with the times that they came. */
  accept(bytes: Uint8Array, atMs: MonotonicMs): ReadLine[] {
    // Bytes are missing after a silence, so the line in hand must not be joined to the next.
    if (atMs - this.heardAtMs > SILENCE_MS) {
      this.line = {...this.line, bytes: [], first: true};
    }
    this.heardAtMs = atMs;
    const displays: ReadLine[] = [];
    for (let index = 0; index < bytes.length; index++) {
      const {line} = this;
      const code = bytes[index] & 127;
      // Cardinal's ETX follows a space; Digi-Star's is followed by a check character.
      const etx =
        code === ETX && (line.bytes[line.bytes.length - 1] & 127) === 32;
      if (code === CR || code === LF || etx) {
        line.endsWithEtx = etx;
        displays.push(...(line.bytes.length ? this.readLine(line) : []));
        this.line = {bytes: [], endsWithEtx: false, atMs, first: false};
        continue;
      }
      const length = line.bytes.push(bytes[index]);
      if (code === STX || length === 1) {
        line.atMs = atMs;
      }
      if (length > 2 * MAX_LINE_BYTES) {
        line.bytes = line.bytes.slice(-MAX_LINE_BYTES);
      }
    }
    return displays;
  }

  private readLine(line: Line): ReadLine[] {
    this.lineCount++;
    const known = this.format && read(this.format, line);
    this.unread = known ? [] : [...this.unread.slice(1 - KEPT_LINES), line];
    if (known) {
      return this.checkWidth(known);
    }
    for (const format of FORMATS.filter(each => read(each, line))) {
      const lines = this.unread.map(each => read(format, each));
      const fitting = lines.filter(each => each !== null);
      const inARow = !lines.slice(-PROOF_LINES).includes(null);
      if (fitting.length >= PROOF_LINES && (inARow || !format.bare)) {
        [this.format, this.unread] = [format, []];
        [this.usual, this.padded, this.doubtful] = [null, false, null];
        return fitting.flatMap(each => this.checkWidth(each));
      }
    }
    return [];
  }

  /** A line that has lost a byte can keep its shape, but not its width. */
  private checkWidth(line: ReadLine): ReadLine[] {
    const {doubtful, usual} = this;
    this.padded ||= PADDED.test(line.lead);
    const follows = (before: ReadLine | null): boolean =>
      before !== null &&
      (before.lead.length === line.lead.length ||
        (!this.padded &&
          (before === usual ||
            !before.first ||
            before.lead.length > line.lead.length))) &&
      // Or "kg" has lost its first letter.
      !(line.scales[0]?.unit === 'g' && before.scales[0]?.unit === 'kg');
    const sound = (this.padded || !line.first) && follows(usual);
    if (!sound && !follows(doubtful)) {
      this.doubtful = line;
      return [];
    }
    this.usual = line;
    this.doubtful = null;
    return sound ? [line] : [doubtful!, line];
  }
}
