import type {MonotonicMs} from '../ports/common';
import type {TimedFrame} from '../weighing/readings';
import {SILENCE_MS} from '../weighing/ScaleReader';
import {diagnose, SAMPLE_BYTES} from './diagnose';
import type {Display} from './formats';
import {KeyFollower, type TimedShown} from './KeyFollower';
import type {IndicatorUnit, Keys} from './keys';
import {LineDecoder} from './LineDecoder';

/** Bytes are kept for a diagnosis only once this has passed with no weight. */
const PATIENCE_MS = 1500;

/** All that must outlive a link. It is plain JSON, and stays the same object until a key or the format changes. */
export interface IndicatorState {
  format: string | null;
  /** For a format that sends none, until `keys` has its own. */
  unit: IndicatorUnit;
  /** Which of the line's scales weighs each tank. Null takes them in order. */
  scaleOfTank: number[] | null;
  /** One for each tank. */
  keys: Keys[];
}

/** Turns an indicator's bytes into the frames of any scale, with its keys taken out of the weight. */
export class IndicatorReader {
  state: IndicatorState;
  private readonly lines: LineDecoder;
  /** The last line that was understood, as the indicator showed it. */
  display: Display | null = null;
  private followers: KeyFollower[];
  private waiting: TimedShown[][] = [];
  /** The last bytes since there was a weight. */
  private unread: number[] = [];
  private weighedAtMs = -Infinity;
  private heardAtMs = -Infinity;

  constructor({
    format = null,
    unit = 'lb',
    scaleOfTank = null,
    keys = [],
  }: Partial<IndicatorState> = {}) {
    this.state = {format, unit, scaleOfTank, keys};
    this.lines = new LineDecoder(format);
    this.followers = keys.map(each => new KeyFollower(each, true));
  }

  /** Frames come in order, but up to a few lines late while the format or a key is being proved. */
  accept(bytes: Uint8Array, atMs: MonotonicMs): TimedFrame[] {
    if (atMs - this.heardAtMs > SILENCE_MS) {
      this.lines.interrupt();
    }
    this.heardAtMs = atMs;
    const frames: TimedFrame[] = [];
    for (const display of this.lines.accept(bytes, atMs)) {
      this.display = display;
      const {scales} = display;
      const tanks = this.state.scaleOfTank?.map(at => scales[at]) ?? scales;
      if (!display.held && tanks.every(Boolean)) {
        this.waiting.push(
          tanks.map(shown => Object.assign({atMs: display.atMs}, shown)),
        );
        this.release(frames);
      }
    }
    if (frames.length) {
      [this.unread, this.weighedAtMs] = [[], atMs];
    } else if (atMs > this.weighedAtMs + PATIENCE_MS) {
      const kept = [...this.unread, ...bytes.slice(-SAMPLE_BYTES)];
      this.unread = kept.slice(-SAMPLE_BYTES);
    }
    this.noteState();
    return frames;
  }

  /** What has been heard since the last weight, and why that gave none. */
  get trouble(): string {
    const {unread, display, state} = this;
    if (display?.held) {
      return 'The indicator is holding a weight. Turn its lock-on off.';
    }
    return diagnose(
      unread,
      display && !display.scales.every(Boolean) ? state.format : null,
    );
  }

  private release(frames: TimedFrame[]): void {
    const {waiting, followers} = this;
    while (waiting.length) {
      const [tanks] = waiting;
      const verdicts = tanks.map(({unit, net}, tank) => {
        followers[tank] ??= new KeyFollower(
          {unit: unit ?? this.state.unit, net: !!net, offsetKg: 0, former: []},
          false,
        );
        return followers[tank].judge(
          waiting.map(line => line[tank]).filter(Boolean),
        );
      });
      if (verdicts.includes(null)) {
        return;
      }
      waiting.shift();
      const weights = tanks.map((line, tank) =>
        followers[tank].take(line, verdicts[tank]!),
      );
      frames.push({
        atMs: tanks[0].atMs,
        raw: weights.map(({kg}) => kg),
        // A motion flag may be missing, may never clear, or may be clear under way. The weights decide.
        stable: false,
        restarted: weights.some(({restarted}) => restarted),
        zeroed: weights.some(({zeroed}) => zeroed),
      });
    }
  }

  private noteState(): void {
    const {state, followers} = this;
    const format = this.lines.format?.name ?? null;
    if (
      format !== state.format ||
      followers.some(({keys}, tank) => keys !== state.keys[tank])
    ) {
      this.state = {...state, format, keys: followers.map(({keys}) => keys)};
    }
  }
}
