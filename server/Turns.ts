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

  async take<Result>(
    key: string,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const line = this.lines.get(key) ?? {length: 0, last: Promise.resolve()};
    if (line.length >= this.maxLength) {
      throw new Refusal(
        429,
        `Too many ${this.what} at once. Try again in a moment.`,
        RETRY_AFTER_S,
      );
    }
    line.length++;
    this.lines.set(key, line);
    const done = line.last.then(work);
    line.last = done
      .catch(() => {})
      .then(() => --line.length || this.lines.delete(key));
    return done;
  }
}
