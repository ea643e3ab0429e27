import {readFile, stat} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {decodeCapture} from './decodeCapture';

const USAGE = 'Usage: decode FILE [--unit lb|kg]';
const MAX_CAPTURE_MB = 20;

export async function run(args: string[]): Promise<void> {
  const {values, positionals} = parseArgs({
    args,
    options: {unit: {type: 'string'}},
    allowPositionals: true,
  });
  const unit = values.unit?.toLowerCase();
  if (
    positionals.length !== 1 ||
    !(unit === undefined || unit === 'lb' || unit === 'kg')
  ) {
    throw new Error(USAGE);
  }
  const [path] = positionals;
  if ((await stat(path)).size > MAX_CAPTURE_MB * 1e6) {
    throw new Error(
      `${path} is over ${MAX_CAPTURE_MB} MB. Decode a part of it.`,
    );
  }
  console.log(JSON.stringify(decodeCapture(await readFile(path), unit)));
}
