#!/usr/bin/env node
interface Command {
  usage: string;
  summary: string;
  takesFile?: boolean;
  /** Loaded when chosen, so that a quick command does not wait for the server's libraries. */
  load(): Promise<{run(args: string[]): Promise<void>}>;
}

const COMMANDS: Record<string, Command> = {
  demo: {
    usage: 'demo',
    summary: 'Run the app in a browser beside a simulated planter',
    load: () => import('./demo'),
  },
  server: {
    usage: 'server',
    summary: 'Run the backend for accounts, backup and sharing',
    load: () => import('./server'),
  },
  'reset-password': {
    usage: 'reset-password EMAIL',
    summary: "Give one of the backend's accounts a new password",
    load: () => import('./resetPassword'),
  },
  replay: {
    usage: 'replay TRACE',
    summary: 'Run a recorded day through the session rules',
    takesFile: true,
    load: () => import('./replay'),
  },
  harvest: {
    usage: 'harvest FILE',
    summary: "Total a grain cart's CSV as the harvest import would",
    takesFile: true,
    load: () => import('./harvest'),
  },
};

const HELP = [
  'Usage: planter-tracker COMMAND',
  '',
  ...Object.values(COMMANDS).map(
    ({usage, summary}) => `  ${usage.padEnd(22)}${summary}`,
  ),
  '',
  'demo and server read PORT, HOST (loopback unless set) and DATA_DIR.',
  'harvest with no file lists its options.',
].join('\n');

async function main([name = 'help', ...args]: string[]): Promise<void> {
  if (
    [name, ...args].some(arg => /^(--help|-h)$/.test(arg)) ||
    name === 'help'
  ) {
    console.log(HELP);
    return;
  }
  if (!Object.hasOwn(COMMANDS, name)) {
    throw new Error(`There is no command "${name}".\n\n${HELP}`);
  }
  const {takesFile, load} = COMMANDS[name];
  const {npm_lifecycle_event: script, INIT_CWD, DATA_DIR} = process.env;
  // `npm run` moves to the package's root. That suits the default data folder, but not a path that was typed.
  if (script === name && INIT_CWD && (takesFile || DATA_DIR)) {
    process.chdir(INIT_CWD);
  }
  await (await load()).run(args);
}

main(process.argv.slice(2)).catch(error => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${error.port} is taken. Stop the program that has it, or set PORT to another (0 for any free one).`
      : error.message,
  );
  process.exitCode = 1;
});
