// Builds what an installed package runs: the command line as one file, and the demo's page.
import {build} from 'esbuild';
import {join} from 'node:path';
import {buildSite} from '../demo/buildSite';

const ROOT = join(__dirname, '..');
const DIST = join(ROOT, 'dist');

/** Left out of the bundle, so that only the commands that need them load them. */
const SERVER_LIBRARIES = [
  '@fastify/static',
  'better-sqlite3',
  'fastify',
  'kysely',
  'pg',
  'zod',
];

async function main(): Promise<void> {
  await build({
    entryPoints: [join(ROOT, 'cli/main.ts')],
    outfile: join(DIST, 'cli.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    mainFields: ['module', 'main'],
    // An installed package has no Vite: it serves the page that is built below.
    external: [...SERVER_LIBRARIES, 'vite'],
    banner: {
      js: "'use strict'; process.env.DEMO_SITE ||= __dirname + '/demo';",
    },
  });
  await buildSite(join(DIST, 'demo'));
}

void main();
