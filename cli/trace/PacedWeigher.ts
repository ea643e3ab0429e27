import type {Books} from '../../src/core/log/reckon';
import {Weigher} from '../../src/core/session/Weigher';

/** An entry is a stop, a step or a tap. An ordinary field has a few dozen. */
const CROWDED = {entries: 200, legsPerEntry: 40, restMs: 10_000};

/**
 * Reckoning a log can cost the square of its entries, so between taps a crowded one is reckoned
 * that much more rarely, and each second of a trace costs the same. A tap still gets fresh books.
 */
export class PacedWeigher extends Weigher {
  private held: {books: Books; basis: unknown[]; untilMs: number} | null = null;

  books(fresh = false): Books {
    const {held, nowMs, previous} = this;
    const {timeline} = this.log;
    const basis = [timeline, timeline.said.length, previous];
    if (
      !fresh &&
      held &&
      nowMs < held.untilMs &&
      basis.every((part, index) => part === held.basis[index])
    ) {
      return held.books;
    }
    const books = super.books(fresh);
    const crowd =
      (timeline.revision + timeline.legs.length / CROWDED.legsPerEntry) /
      CROWDED.entries;
    const untilMs = nowMs + CROWDED.restMs * crowd ** 2;
    this.held = crowd > 1 ? {books, basis, untilMs} : null;
    return books;
  }
}
