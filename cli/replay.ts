import {createReadStream} from 'node:fs';
import {stat} from 'node:fs/promises';
import {TracePlayer} from './trace/replayTrace';

const MAX_TRACE_MB = 400;

export async function run(args: string[]): Promise<void> {
  if (args.length !== 1) {
    throw new Error('Usage: replay TRACE');
  }
  const [path] = args;
  if ((await stat(path)).size > MAX_TRACE_MB * 1e6) {
    throw new Error(
      `${path} is over ${MAX_TRACE_MB} MB. Split it into one trace for each day.`,
    );
  }
  const player = new TracePlayer();
  for await (const text of createReadStream(path, 'utf8')) {
    player.add(text);
  }
  console.log(JSON.stringify(player.result()));
}
