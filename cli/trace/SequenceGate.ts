import {stepBetween} from '../../src/core/frames/Timeline';
import type {MonotonicMs} from '../../src/core/ports/common';

/** Where a frame stands against those before it. The first two are kept, the others dropped. */
type Verdict = 'next' | 'restarted' | 'repeated' | 'outOfOrder';

const SEQ_RANGE = 2 ** 16;
/** How many numbers a stream may skip, or a frame come late by, in the ordinary way. */
const SLACK = 16;
/** A scale that has been silent for less than this has not been off and on. */
const BOOT_MS = 2500;
const FASTEST_PERIOD_MS = 50;

/**
 * Orders the frames of a recorded trace, which have a sequence number and an
 * arrival time but no boot id or scale time. A restart is inferred: a count
 * that began again in the silence, where the old count would not have led.
 */
export class SequenceGate {
  private last: {seq: number; atMs: MonotonicMs} | null = null;
  private readonly pace = {steps: 0, ms: 0};

  judge(seq: number, arrivedAtMs: MonotonicMs): Verdict {
    const {last} = this;
    const verdict = last
      ? this.compare(seq, last.seq, arrivedAtMs - last.atMs)
      : 'next';
    if (verdict === 'next' || verdict === 'restarted') {
      if (
        last &&
        stepBetween(last.seq, seq, SEQ_RANGE) === 1 &&
        arrivedAtMs - last.atMs < BOOT_MS
      ) {
        this.pace.steps++;
        this.pace.ms += arrivedAtMs - last.atMs;
      }
      this.last = {seq, atMs: arrivedAtMs};
    }
    return verdict;
  }

  private compare(seq: number, lastSeq: number, silentMs: number): Verdict {
    const step = stepBetween(lastSeq, seq, SEQ_RANGE);
    const periodMs = Math.max(
      FASTEST_PERIOD_MS,
      this.pace.ms / Math.max(1, this.pace.steps),
    );
    const missed = silentMs / periodMs;
    const slack = SLACK + missed / 10;
    const wasQueued = step > 0 && step <= SLACK;
    const ranOn =
      Math.abs(stepBetween(lastSeq + missed, seq, SEQ_RANGE)) <= slack;
    const beganAgain = seq <= missed + slack;

    if (step <= 0 && step >= -SLACK && !(beganAgain && silentMs >= BOOT_MS)) {
      return step === 0 ? 'repeated' : 'outOfOrder';
    }
    if (wasQueued || (ranOn && (step > 0 || missed > SEQ_RANGE / 2))) {
      return 'next';
    }
    // Any other leap is kept, so that one wild number cannot shut out the frames after it.
    return beganAgain ? 'restarted' : 'next';
  }
}
