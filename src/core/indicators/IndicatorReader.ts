import type {MonotonicMs} from '../ports/common';
import type {TimedFrame} from '../weighing/readings';
import {diagnose, SAMPLE_BYTES} from './diagnose';
import type {Display, Shown} from './formats';
import {KeyFollower, type TimedShown} from './KeyFollower';
import {unpressed, type IndicatorUnit, type Keys} from './keys';
import {LineDecoder} from './LineDecoder';

/** Bytes are kept for a diagnosis only once this has passed with no weight. */
const PATIENCE_MS = 1500;

/** All that must outlive a link. */
export interface IndicatorState {
  format?: string | null;
  /** For a format that sends none, until `keys` has its own. */
  unit?: IndicatorUnit;
  /** Which of the line's scales weighs each tank. Without it they are taken in order. */
  scaleOfTank?: number[] | null;
  /** One for each tank. */
  keys?: Keys[];
}

/** Turns an indicator's bytes into the frames of any scale, with its keys taken out of the weight. */
export class IndicatorReader {
  /** The last line that was understood, as the indicator showed it. */
  display: Display | null = null;
  private readonly lines: LineDecoder;
  private readonly followers: KeyFollower[];
  /** For each tank, the lines that wait for a key to be proved. */
  private waiting: TimedShown[][] = [];
  /** The last bytes since there was a weight. */
  private unread: number[] = [];
  private weighedAtMs = -Infinity;

  constructor(readonly given: IndicatorState = {}) {
    this.lines = new LineDecoder(given.format);
    this.followers = (given.keys ?? []).map(
      keys => new KeyFollower(keys, true),
    );
  }

  get format(): string | undefined {
    return this.lines.format?.name;
  }

  get keys(): Keys[] {
    return this.followers.map(({keys}) => keys);
  }

  /** What has been heard since the last weight, and why that gave none. */
  get trouble(): string {
    const {unread, display, lines} = this;
    return display?.held
      ? 'The indicator is holding a weight. Turn its lock-on off.'
      : diagnose(unread, display?.scales.includes(null) ? lines.format : null);
  }

  /** Frames come in order, but up to a few lines late while the format or a key is being proved. */
  accept(bytes: Uint8Array, atMs: MonotonicMs): TimedFrame[] {
    const frames: TimedFrame[] = [];
    for (const display of this.lines.accept(bytes, atMs)) {
      this.display = display;
      const {scales} = display;
      const tanks = this.given.scaleOfTank?.map(at => scales[at]) ?? scales;
      if (!display.held && tanks.every(shown => !!shown)) {
        frames.push(...this.follow(tanks, display.atMs));
      }
    }
    if (frames.length) {
      this.unread = [];
      this.weighedAtMs = atMs;
    } else if (atMs > this.weighedAtMs + PATIENCE_MS) {
      const kept = [...this.unread, ...bytes.slice(-SAMPLE_BYTES)];
      this.unread = kept.slice(-SAMPLE_BYTES);
    }
    return frames;
  }

  private follow(tanks: Shown[], atMs: MonotonicMs): TimedFrame[] {
    if (tanks.length !== this.waiting.length) {
      this.waiting = tanks.map(() => []);
    }
    const {waiting, followers, given} = this;
    tanks.forEach((shown, tank) => {
      followers[tank] ??= new KeyFollower(unpressed(shown, given.unit), false);
      waiting[tank].push(Object.assign({atMs}, shown));
    });
    const frames: TimedFrame[] = [];
    while (waiting[0].length) {
      const verdicts = waiting.map((lines, at) => followers[at].judge(lines));
      if (verdicts.includes(null)) {
        break;
      }
      const lineAtMs = waiting[0][0].atMs;
      const weights = waiting.map((lines, tank) =>
        followers[tank].take(lines.shift()!, verdicts[tank]!),
      );
      frames.push({
        atMs: lineAtMs,
        raw: weights.map(({kg}) => kg),
        // A motion flag may be missing, may never clear, or may be clear under way. The weights decide.
        stable: false,
        restarted: weights.some(({restarted}) => restarted),
        zeroed: weights.some(({zeroed}) => zeroed),
      });
    }
    return frames;
  }
}
