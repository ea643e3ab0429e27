import {SourceMap, type SourceMapping} from 'node:module';
import {join, relative} from 'node:path';
import {findMissingBuiltIns} from './hermes';
import {reactNative, read, run} from './support';

const HERMESC: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Metro's own start-up code has names and no paths. */
const SHIPPED =
  /^(src\/|node_modules\/|index\.js$|app\.json$|__prelude__$|require-)/;
const TOOLING =
  /^node_modules\/(@fastify|better-sqlite3|fast-check|fastify|kysely|pg|react-dom|react-native-web|sql\.js|zod)\//;

const inProject = (source: string): string =>
  relative('.', source).replaceAll('\\', '/');

function checkBuiltIns(code: string, map: SourceMap): string[] {
  const uses = findMissingBuiltIns(code).map(({name, line, column, probe}) => {
    // Lines that Metro adds have no source.
    const {originalSource = `bundle line ${line}`} = map.findEntry(
      line - 1,
      column,
    ) as SourceMapping;
    return {
      fault: `${inProject(originalSource)} uses ${name}, which Hermes lacks`,
      probe,
    };
  });
  const guarded = uses.filter(use => use.probe).map(use => use.fault);
  return [...new Set(uses.map(use => use.fault))].filter(
    fault => !guarded.includes(fault),
  );
}

/** Builds the release bundle as Gradle and Xcode do: Metro, not minified, and then hermesc. */
export function checkBundle(
  platform: 'android' | 'ios',
  scratch: string,
): string[] {
  const bundle = join(scratch, `${platform}.js`);
  process.env.COMPILED_DIR = scratch;
  reactNative(
    ...['bundle', '--config', join(__dirname, 'metro.config.js')],
    ...['--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
  );
  run(`node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    `${bundle}.hbc`,
    bundle,
  ]);

  const map = new SourceMap(JSON.parse(read(`${bundle}.map`)));
  const strays = map.payload.sources
    .map(inProject)
    .filter(source => !SHIPPED.test(source) || TOOLING.test(source));
  return [
    ...strays.map(
      source => `${source} is in the bundle, and is no part of the phone app`,
    ),
    ...checkBuiltIns(read(bundle), map),
  ];
}
