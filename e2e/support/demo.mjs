import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';
import {createInterface} from 'node:readline';
import {chromium} from 'playwright-core';
import {Phone} from './Phone.mjs';

const ROOT = join(import.meta.dirname, '../..');
/** The first is Chromium without its own window, which is quicker. */
const BROWSER_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromium() {
  const folders = process.env.PATH.split(delimiter);
  const found =
    process.env.CHROMIUM ??
    BROWSER_NAMES.flatMap(name =>
      folders.map(folder => join(folder, name)),
    ).find(existsSync);
  if (!found) {
    throw new Error('Install Chromium, or set CHROMIUM to its path.');
  }
  return found;
}

/** Runs `npm run demo`'s command, with `env` on top of this process's. */
export function spawnDemo(env) {
  return spawn(process.execPath, ['--import', 'tsx', 'cli/main.ts', 'demo'], {
    cwd: ROOT,
    env: {...process.env, HOST: '127.0.0.1', ...env},
  });
}

async function addressOf(server) {
  server.stderr.pipe(process.stderr);
  for await (const line of createInterface(server.stdout)) {
    const [url] = line.match(/http:\S+/) ?? [];
    if (url) {
      return url;
    }
  }
  throw new Error('The demo did not start.');
}

/** Builds the demo from the source as it stands, and starts it with no data on a free port, and a browser. */
export async function startDemo() {
  const browser = await chromium.launch({executablePath: findChromium()});
  const dataDir = mkdtempSync(join(tmpdir(), 'planter-e2e-'));
  const server = spawnDemo({PORT: '0', DATA_DIR: dataDir});
  const exited = once(server, 'exit');
  process.once('exit', () => server.kill());
  const close = async () => {
    await browser.close();
    server.kill();
    await exited;
    rmSync(dataDir, {recursive: true, force: true});
  };
  try {
    const url = await addressOf(server);
    return {
      url,
      close,
      openPhone: options => Phone.open(browser, url, options),
    };
  } catch (error) {
    await close();
    throw error;
  }
}
