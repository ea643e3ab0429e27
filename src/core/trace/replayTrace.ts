import {readEvent, readSetup} from './readTrace';
import {Replay, type ReplayResult} from './Replay';

/** Replays a trace in JSON Lines. A fault is reported with its line number. */
export function replayTrace(text: string): ReplayResult {
  let day: {replay: Replay; tankCount: number} | null = null;
  let lineNumber = 0;
  let lastLineNumber = 1;
  try {
    for (const untrimmed of text.split(/\r\n|\r|\n/)) {
      // Trimming also takes off a byte order mark.
      const line = untrimmed.trim();
      lineNumber++;
      if (!line) {
        continue;
      }
      lastLineNumber = lineNumber;
      if (day) {
        day.replay.add(readEvent(line, day.tankCount));
      } else {
        const setup = readSetup(line);
        day = {replay: new Replay(setup), tankCount: setup.tanks.length};
      }
    }
    if (!day) {
      throw new Error('the trace is empty');
    }
    return day.replay.result();
  } catch (error) {
    throw new Error(`Line ${lastLineNumber}: ${(error as Error).message}.`);
  }
}
