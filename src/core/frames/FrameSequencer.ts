import type {MonotonicMs} from '../ports/common';
import type {TimedFrame} from '../weighing/readings';
import {decodeFrame, type FrameFault} from './codec';
import {Timeline} from './Timeline';
import {UptimeGate} from './UptimeGate';

type DropReason = FrameFault | 'repeated' | 'outOfOrder';

/** Turns one scale's bytes into frames in order. Keep it across reconnects, or a restart goes unseen. */
export class FrameSequencer {
  readonly dropped: Record<DropReason, number> = {
    short: 0,
    unknown: 0,
    corrupt: 0,
    repeated: 0,
    outOfOrder: 0,
  };

  private readonly gate = new UptimeGate();
  private readonly timeline = new Timeline();

  /** Null when the frame is dropped. `atMs` never goes backwards, and never lies after `arrivedAtMs`. */
  accept(bytes: Uint8Array, arrivedAtMs: MonotonicMs): TimedFrame | null {
    const frame = decodeFrame(bytes);
    if (typeof frame === 'string') {
      return this.drop(frame);
    }
    const verdict = this.gate.judge(frame, arrivedAtMs);
    if (verdict === 'repeated' || verdict === 'outOfOrder') {
      return this.drop(verdict);
    }
    const restarted = verdict === 'restarted';
    const {uptimeMs, raw, stable} = frame;
    const atMs = this.timeline.place(uptimeMs, arrivedAtMs, restarted);
    return {
      atMs,
      raw,
      stable,
      restarted,
      upSinceMs: atMs - uptimeMs,
      bootId: frame.bootId,
    };
  }

  private drop(reason: DropReason): null {
    this.dropped[reason]++;
    return null;
  }
}
