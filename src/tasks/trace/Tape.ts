import type {IndicatorState} from '../../core/indicators/IndicatorReader';
import type {Database} from '../../database/Database';
import {localStateStatement} from '../../database/statements';
import type {Phase} from './taps';

const HEAD = 'tape';
const CHUNK = 'tape:';

/** A trace's first line. */
export interface TraceSetup {
  widthM: number | null;
  /** Each of two tanks feeds half the rows. */
  halves: boolean;
  /** For an indicator that sends none. */
  unit?: 'lb' | 'kg';
  /** What the phone knew of its indicator when the recording began. */
  indicator?: Partial<IndicatorState>;
  tanks: {
    product: string;
    targetKgPerHa: number | null;
    tareKg: number;
    factor: number;
  }[];
}

interface Head {
  on: boolean;
  scaleId: string | null;
  /** The scale as it was first heard, and the machine as it was at the first field. */
  setup: Partial<TraceSetup>;
  phase: Phase | null;
  /** Kept apart from the other lines, since a "finish" can be taken back. Each follows so many chunks. */
  taps: {chunks: number; t: number; button: string; fieldHa?: number}[];
  chunks: number;
  bytes: number;
  /** The last line's time, on the trace's clock and by the date. */
  t: number;
  wallMs: number;
}

const blank = (): Head => ({
  on: false,
  scaleId: null,
  setup: {},
  phase: null,
  taps: [],
  chunks: 0,
  bytes: 0,
  t: 0,
  wallMs: 0,
});

/** A trace as it grows in this phone's database. It is never backed up. */
export class Tape {
  head = blank();
  private lines = '';
  private unsaved: [name: string, text: string][] = [];

  constructor(private readonly database: Database) {}

  async load(): Promise<void> {
    this.head = (await this.database.localState<Head>(HEAD)) ?? blank();
  }

  add(event: object): void {
    const line = `${JSON.stringify(event)}\n`;
    this.lines += line;
    this.head.bytes += line.length;
  }

  tap(t: number, button: string, fieldHa?: number): void {
    this.cut();
    this.head.taps.push({chunks: this.head.chunks, t, button, fieldHa});
  }

  /** What a failed write leaves is written with the next. */
  async save(): Promise<void> {
    this.cut();
    const chunks = [...this.unsaved];
    await this.database.save(
      [],
      [...chunks, [HEAD, this.head] as const].map(([name, value]) =>
        localStateStatement(name, value),
      ),
    );
    this.unsaved = this.unsaved.filter(chunk => !chunks.includes(chunk));
  }

  erase(): Promise<void> {
    [this.head, this.lines, this.unsaved] = [blank(), '', []];
    return this.database.save(
      [],
      [['DELETE FROM localState WHERE name LIKE ?', [`${HEAD}%`]]],
    );
  }

  /** In JSON Lines. A field that is still open ends where the tape does. */
  async text(): Promise<string> {
    await this.save();
    const {setup, phase, chunks, t} = this.head;
    const taps = [...this.head.taps];
    if (phase && phase.state !== 'finishing') {
      taps.push({chunks, t, button: 'finish'});
    }
    const parts = [`${JSON.stringify({type: 'setup', ...setup})}\n`];
    for (let chunk = 0; chunk <= chunks; chunk++) {
      while (taps[0]?.chunks === chunk) {
        const tap = taps.shift()!;
        parts.push(
          `${JSON.stringify({t: tap.t, type: 'tap', button: tap.button, fieldHa: tap.fieldHa})}\n`,
        );
      }
      parts.push(
        (chunk < chunks &&
          (await this.database.localState<string>(CHUNK + chunk))) ||
          '',
      );
    }
    return parts.join('');
  }

  private cut(): void {
    if (this.lines) {
      this.unsaved.push([CHUNK + this.head.chunks++, this.lines]);
      this.lines = '';
    }
  }
}
