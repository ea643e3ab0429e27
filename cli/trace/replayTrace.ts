import {readEvent, readSetup} from './readTrace';
import {Replay, type ReplayResult} from './Replay';

const MAX_LINE_LENGTH = 10_000;

/** Replays a trace in JSON Lines, from pieces of text cut anywhere. A fault is reported with its line number. */
export class TracePlayer {
  private day: {replay: Replay; tankCount: number} | null = null;
  private partial = '';
  private lineNumber = 1;
  private lastLineNumber = 1;

  add(text: string): void {
    // A CR at the very end may be half of a CR LF, so it waits.
    const lines = (this.partial + text)
      .replace(/\r\n|\r(?!$)/g, '\n')
      .split('\n');
    this.partial = lines.pop()!;
    for (const line of lines) {
      this.readLine(line);
    }
    if (this.partial.length > MAX_LINE_LENGTH) {
      this.readLine(this.partial);
    }
  }

  result(): ReplayResult {
    this.readLine(this.partial);
    return this.located(() => {
      if (!this.day) {
        throw new Error('the trace is empty');
      }
      return this.day.replay.result();
    });
  }

  private readLine(untrimmed: string): void {
    const number = this.lineNumber++;
    // Trimming also takes off a byte order mark.
    const line =
      untrimmed.length > MAX_LINE_LENGTH
        ? untrimmed
        : untrimmed && untrimmed.trim();
    if (!line) {
      return;
    }
    this.lastLineNumber = number;
    this.located(() => {
      if (line.length > MAX_LINE_LENGTH) {
        throw new Error(`the line is over ${MAX_LINE_LENGTH} characters long`);
      } else if (this.day) {
        this.day.replay.add(readEvent(line, this.day.tankCount));
      } else {
        const setup = readSetup(line);
        this.day = {replay: new Replay(setup), tankCount: setup.tanks.length};
      }
    });
  }

  private located<Result>(work: () => Result): Result {
    try {
      return work();
    } catch (error) {
      throw new Error(
        `Line ${this.lastLineNumber}: ${(error as Error).message}.`,
      );
    }
  }
}

export function replayTrace(text: string): ReplayResult {
  const player = new TracePlayer();
  player.add(text);
  return player.result();
}
