import {finished, type Writable} from 'node:stream';
import {sumOf} from '../../src/core/collections';
import {Refusal} from '../Refusal';

const MIB = 1024 * 1024;
const RETRY_AFTER_S = 10;

/** Counts each key's calls, and the bytes that they announce, from their headers until their replies. */
export class OpenCalls {
  private readonly open = new Map<string, Set<{bytes: number}>>();

  constructor(
    private readonly most: {calls: number; mib: number},
    /** Follows "from". */
    private readonly who: string,
  ) {}

  admit(key: string, bytes: number, reply: Writable): void {
    const calls = this.open.get(key) ?? new Set();
    const heldBytes = sumOf([...calls], call => call.bytes);
    if (
      calls.size >= this.most.calls ||
      heldBytes + bytes > this.most.mib * MIB
    ) {
      throw new Refusal(
        429,
        `Too many backup calls from ${this.who} at once. Try again in a moment.`,
        RETRY_AFTER_S,
      );
    }
    const call = {bytes};
    this.open.set(key, calls.add(call));
    finished(
      reply,
      () => calls.delete(call) && !calls.size && this.open.delete(key),
    );
  }
}
