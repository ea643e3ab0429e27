import type {MonotonicMs} from '../ports/common';
import type {TimedFrame} from '../weighing/readings';
import {decodeFrame, type Frame} from './codec';
import {stepBetween, Timeline} from './Timeline';

/**
 * Late frames come in a clump, or among fresh ones. Refused frames that run on
 * alone for this long are the scale's real stream, as when it reuses a boot id.
 */
const TAKEOVER = {ms: 2000, frames: 4};

const follows = (before: Frame, frame: Frame): boolean =>
  before.bootId === frame.bootId &&
  stepBetween(before.uptimeMs, frame.uptimeMs) > 0;

/** Turns one scale's bytes into frames in order. Keep it across reconnects, or a restart goes unseen. */
export class FrameSequencer {
  dropped = 0;
  private readonly timeline = new Timeline();
  private last: Frame | undefined;
  /** The present boot and the one before, from which a late frame may still come. */
  private bootIds: number[] = [];
  private refused: {last: Frame; sinceMs: number; count: number} | null = null;

  /** The one frame, or none if it is dropped. `atMs` never goes backwards, and never lies after `nowMs`. */
  accept(bytes: Uint8Array, nowMs: MonotonicMs): TimedFrame[] {
    const frame = decodeFrame(bytes);
    const restarted = !!frame && !!this.last && !follows(this.last, frame);
    if (!frame || (restarted && !this.takesOver(frame, nowMs))) {
      this.dropped++;
      return [];
    }
    const {bootId, uptimeMs, raw, stable} = frame;
    if (bootId !== this.bootIds[0]) {
      this.bootIds = [bootId, this.bootIds[0]];
    }
    [this.last, this.refused] = [frame, null];
    const atMs = this.timeline.place(uptimeMs, nowMs, restarted);
    return [{atMs, raw, stable, restarted, upSinceMs: atMs - uptimeMs, bootId}];
  }

  private takesOver(frame: Frame, nowMs: MonotonicMs): boolean {
    const {sinceMs, count} =
      this.refused && follows(this.refused.last, frame)
        ? this.refused
        : {sinceMs: nowMs, count: 0};
    this.refused = {last: frame, sinceMs, count: count + 1};
    return (
      !this.bootIds.includes(frame.bootId) ||
      (count + 1 >= TAKEOVER.frames && nowMs - sinceMs >= TAKEOVER.ms)
    );
  }
}
