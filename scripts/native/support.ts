import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

export const read = (path: string): string => readFileSync(path, 'utf8');

/** The first group of each match. */
export const findAll = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** Throws with the command's own complaint. */
export const run = (command: string, args: string[]): string =>
  execFileSync(command, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: 2 ** 26,
  });

export const reactNative = (...args: string[]): string =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

export function differences(
  where: string,
  found: string[],
  needed: string[],
): string[] {
  return [
    ...needed
      .filter(item => !found.includes(item))
      .map(item => `${where} lacks ${item}`),
    ...found
      .filter(item => !needed.includes(item))
      .map(item => `${where} should not have ${item}`),
  ];
}
