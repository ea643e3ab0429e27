/* eslint-disable no-bitwise -- a wire format */
import type {MonotonicMs} from '../ports/common';
import {FORMATS, type Display, type Format} from './formats';

const [STX, ETX, LF, CR] = [2, 3, 10, 13];
const MAX_LINE_BYTES = 96;
/** A format is taken on once it fits this many of the last few lines that the present one did not. */
const PROOF_LINES = 3;
const KEPT_LINES = 7;
const PADDED = / {2}|[+-] |(^|[^\d.])0\d/;

export interface TimedDisplay extends Display {
  atMs: MonotonicMs;
}

interface Line {
  text: string;
  endsWithEtx: boolean;
  atMs: MonotonicMs;
  /** Nothing was heard before it, so its start may be missing. */
  first: boolean;
  /** Null where no byte has bit 7, which holds the parity of a 7-bit line. */
  bytes: number[] | null;
}

interface Parsed {
  display: TimedDisplay;
  /** The line up to the end of its weight, where the format leaves that width open. */
  lead: string;
  first: boolean;
}

const parityOf = (code: number): number =>
  (0x6996 >> ((code ^ (code >> 4)) & 15)) & 1;

/** Bit 7 is fixed, or it is an even or an odd parity, throughout a sound line. */
function hasSoundParity({text, bytes}: Line, from: number): boolean {
  let [ones, odd] = [0, 0];
  for (let index = from; bytes && index < text.length; index++) {
    ones += bytes[index] >> 7;
    odd += parityOf(bytes[index]);
  }
  const count = text.length - from;
  return ones % count === 0 || odd % count === 0;
}

function parse(format: Format, line: Line): Parsed | null {
  const match =
    line.endsWithEtx === !!format.endsWithEtx && format.pattern.exec(line.text);
  const display =
    match && hasSoundParity(line, match.index) && format.read(match);
  return display
    ? {
        display: {...display, atMs: line.atMs},
        lead: match[1],
        first: line.first,
      }
    : null;
}

const unitOf = ({display}: Parsed): string | null | undefined =>
  display.scales[0]?.unit;

/** Cuts an indicator's bytes into lines, finds their format, and reads each sound one. */
export class LineDecoder {
  format: Format | null;
  /** Lines that have ended, sound or not. */
  lineCount = 0;
  private codes: number[] = [];
  /** A line is timed by its start, since an adapter may keep its end back until the next line. */
  private begunAtMs: MonotonicMs = 0;
  private first = true;
  private unread: Line[] = [];
  private usual: Parsed | null = null;
  private padded = false;
  /** A line of an unproven width, until the next one bears it out. */
  private doubtful: Parsed | null = null;

  constructor(formatName: string | null = null) {
    this.format = FORMATS.find(({name}) => name === formatName) ?? null;
  }

  /** Lines that came before the format was known are given late, with the times that they came. */
  accept(bytes: Uint8Array, atMs: MonotonicMs): TimedDisplay[] {
    const displays: TimedDisplay[] = [];
    for (let index = 0; index < bytes.length; index++) {
      const byte = bytes[index];
      const code = byte & 127;
      // Cardinal's ETX follows a space; Digi-Star's is followed by a check character.
      const endsWithEtx =
        code === ETX && (this.codes[this.codes.length - 1] & 127) === 32;
      if (code === CR || code === LF || endsWithEtx) {
        if (this.codes.length) {
          this.endLine(endsWithEtx, displays);
        }
        this.first = false;
        continue;
      }
      if (code === STX || !this.codes.length) {
        this.begunAtMs = atMs;
      }
      if (this.codes.push(byte) > 2 * MAX_LINE_BYTES) {
        this.codes = this.codes.slice(-MAX_LINE_BYTES);
      }
    }
    return displays;
  }

  /** The one line of a stream that has no second to bear it out. */
  get onlyLine(): TimedDisplay[] {
    return this.doubtful && !this.usual ? [this.doubtful.display] : [];
  }

  /** Bytes are missing from here, so the line in hand must not be joined to the next. */
  interrupt(): void {
    [this.codes, this.first] = [[], true];
  }

  private endLine(endsWithEtx: boolean, displays: TimedDisplay[]): void {
    const {codes, first, begunAtMs: atMs} = this;
    this.codes = [];
    this.lineCount++;
    const bytes = Math.max(...codes) > 127 ? codes : null;
    const line = {
      text: String.fromCharCode(...(bytes?.map(byte => byte & 127) ?? codes)),
      bytes,
      endsWithEtx,
      atMs,
      first,
    };
    const parsed = this.format && parse(this.format, line);
    if (parsed) {
      this.unread = [];
    }
    for (const each of parsed ? [parsed] : this.recognise(line)) {
      displays.push(...this.checkWidth(each));
    }
  }

  private recognise(line: Line): Parsed[] {
    this.unread = [...this.unread.slice(1 - KEPT_LINES), line];
    for (const format of FORMATS.filter(each => parse(each, line))) {
      const fitting = this.unread.flatMap(each => parse(format, each) ?? []);
      const inARow = this.unread
        .slice(-PROOF_LINES)
        .every(each => parse(format, each));
      if (fitting.length >= PROOF_LINES && (inARow || !format.bare)) {
        [this.format, this.unread] = [format, []];
        [this.usual, this.padded, this.doubtful] = [null, false, null];
        return fitting;
      }
    }
    return [];
  }

  /** A line that has lost a byte can keep its shape, but not its width. */
  private checkWidth(parsed: Parsed): TimedDisplay[] {
    const {doubtful, usual} = this;
    this.doubtful = null;
    this.padded ||= PADDED.test(parsed.lead);
    const follows = (before: Parsed | null): boolean =>
      before !== null &&
      (before.lead.length === parsed.lead.length ||
        (!this.padded &&
          (!before.first || before.lead.length > parsed.lead.length))) &&
      // Or "kg" has lost its first letter.
      !(unitOf(parsed) === 'g' && unitOf(before) === 'kg');
    const sound = !(parsed.first && !this.padded) && follows(usual);
    if (!sound && !follows(doubtful)) {
      this.doubtful = parsed;
      return [];
    }
    this.usual = {...parsed, first: false};
    return sound ? [parsed.display] : [doubtful!.display, parsed.display];
  }
}
