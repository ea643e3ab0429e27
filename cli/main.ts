#!/usr/bin/env node
interface Command {
  usage: string;
  summary: string;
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
    load: () => import('./replay'),
  },
  harvest: {
    usage: 'harvest FILE',
    summary: "Total a grain cart's CSV as the harvest import would",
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
  // `npm run` moves to the package's root. A path means what it meant where it was typed.
  if (process.env.npm_lifecycle_event === name && process.env.INIT_CWD) {
    process.chdir(process.env.INIT_CWD);
  }
  await (await COMMANDS[name].load()).run(args);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
