#!/usr/bin/env node
import {resolve} from 'node:path';

interface Command {
  operand?: 'EMAIL' | 'TRACE' | 'FILE';
  summary: string;
  /** Loaded when chosen, so that a quick command does not wait for the server's libraries. */
  load(): Promise<{run(args: string[]): Promise<void>}>;
}

const COMMANDS: Record<string, Command> = {
  demo: {
    summary: 'Run the app in a browser beside a simulated planter',
    load: () => import('./demo'),
  },
  server: {
    summary: 'Run the backend for accounts, backup and sharing',
    load: () => import('./server'),
  },
  'reset-password': {
    operand: 'EMAIL',
    summary: "Give one of the backend's accounts a new password",
    load: () => import('./resetPassword'),
  },
  replay: {
    operand: 'TRACE',
    summary: 'Run a recorded day through the session rules',
    load: () => import('./replay'),
  },
  decode: {
    operand: 'FILE',
    summary: "Read the weights in a raw capture of an indicator's bytes",
    load: () => import('./decode'),
  },
  harvest: {
    operand: 'FILE',
    summary: "Total a grain cart's CSV as the harvest import would",
    load: () => import('./harvest'),
  },
};

const HELP = [
  'Usage: planter-tracker COMMAND',
  '',
  ...Object.entries(COMMANDS).map(
    ([name, {operand = '', summary}]) =>
      `  ${`${name} ${operand}`.padEnd(22)}${summary}`,
  ),
  '',
  'demo and server are set up by environment variables: PORT, HOST (loopback',
  'unless set) and DATA_DIR. harvest with no file lists its options.',
].join('\n');

async function main([name = 'help', ...args]: string[]): Promise<void> {
  if (
    name === 'help' ||
    [name, ...args].some(arg => /^(--help|-h)$/.test(arg))
  ) {
    console.log(HELP);
    return;
  }
  if (!Object.hasOwn(COMMANDS, name)) {
    throw new Error(`There is no command "${name}".\n\n${HELP}`);
  }
  const {operand, load} = COMMANDS[name];
  if (!operand && args.length) {
    throw new Error(`${name} does not take "${args[0]}".\n\n${HELP}`);
  }
  const {npm_lifecycle_event: script, INIT_CWD, DATA_DIR} = process.env;
  const typedPath = operand === 'TRACE' || operand === 'FILE' || DATA_DIR;
  // `npm run` moves to the package's root. That suits the default data folder, but not a path that was typed.
  if (script === name && INIT_CWD && typedPath) {
    process.chdir(INIT_CWD);
  }
  await (await load()).run(args);
}

function explain(error: NodeJS.ErrnoException & {port?: number}): string {
  switch (error.code) {
    case 'EADDRINUSE':
      return `Port ${error.port} is taken. Stop the program that has it, or set PORT to another (0 for any free one).`;
    case 'ENOENT':
      return `${resolve(error.path!)} does not exist.`;
    case 'EISDIR':
      return 'That is a folder. Name a file.';
    case 'EEXIST':
      return `"${error.path}" is a file. Set DATA_DIR to a folder.`;
    default:
      return error.message;
  }
}

main(process.argv.slice(2)).catch(error => {
  console.error(explain(error));
  process.exitCode = 1;
});
