import {setImmediate as letOthersRun} from 'node:timers/promises';
import {Refusal} from './Refusal';

const RETRY_AFTER_S = 10;

/** Runs each key's work one piece at a time, so that a flood from one caller holds up only that caller. */
export class Turns {
  private readonly lines = new Map<
    string,
    {length: number; last: Promise<unknown>}
  >();

  constructor(
    private readonly maxLength: number,
    /** Ends "Too many …". */
    private readonly what: string,
  ) {}

  refusal(): Refusal {
    return new Refusal(
      429,
      `Too many ${this.what} at once. Try again in a moment.`,
      RETRY_AFTER_S,
    );
  }

  async take<Result>(
    key: string,
    work: () => Promise<Result>,
    socket?: {destroyed: boolean},
  ): Promise<Result> {
    const line = this.lines.get(key) ?? {length: 0, last: Promise.resolve()};
    if (line.length >= this.maxLength) {
      throw this.refusal();
    }
    line.length++;
    this.lines.set(key, line);
    const done = line.last.then(async () => {
      await letOthersRun();
      if (socket?.destroyed) {
        throw new Refusal(408, 'The caller has hung up.');
      }
      return work();
    });
    line.last = done
      .catch(() => {})
      .then(() => --line.length || this.lines.delete(key));
    return done;
  }
}
