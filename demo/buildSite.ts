import {join} from 'node:path';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

/** Builds the browser demo from the source as it stands. It keeps no cache, so several can run at once. */
export async function buildSite(outDir: string): Promise<void> {
  const {build} = await import('vite');
  const root = join(__dirname, 'web');
  await build({
    root,
    configFile: false,
    logLevel: 'error',
    define: {global: 'globalThis', __DEV__: 'false'},
    oxc: {jsx: {runtime: 'automatic'}},
    resolve: {
      extensions: [...EXTENSIONS.map(end => `.web${end}`), ...EXTENSIONS],
      alias: [
        {find: /^react-native$/, replacement: join(root, 'reactNative.tsx')},
        {
          find: '@react-native-vector-icons/material-design-icons',
          replacement: join(__dirname, '../src/components/Icon.tsx'),
        },
      ],
    },
    build: {
      outDir,
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: [join(root, 'index.html'), join(root, 'phone.html')],
      },
    },
  });
}
