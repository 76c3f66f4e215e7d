// Serves the app in a browser through react-native-web.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv, type Plugin } from 'vite';
// Relative, so that Vite compiles this TypeScript along with the config.
import { endpoints } from '../../shared/src/contract/endpoints.ts';

const DEV_DIRECTORY = import.meta.dirname;
const PROJECT_DIRECTORY = path.resolve(DEV_DIRECTORY, '../../..');

// The libraries publish `.web` variants of their own files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

/** Reanimated needs the closures that this Babel plugin adds to worklets. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /(mobile\/src|@gorhom\/bottom-sheet|react-native-(reanimated|gesture-handler|worklets))\/.*\.(js|tsx?)$/,
      code: /['"]worklet['"]|useAnimated|useDerivedValue|runOnUI|scheduleOnUI|with(Timing|Spring)|Gesture\./,
    },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        cwd: DEV_DIRECTORY,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        // The dependency scan passes our files before their types are removed.
        parserOpts: { plugins: ['typescript', 'jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code, map };
    },
  },
};

function buildProxy(serverPort: string) {
  const apiSegments = Object.values(endpoints).map(
    endpoint => endpoint.path.split('/')[1]
  );
  const segments = new Set([...apiSegments, 'ws', 'dev', 'follower-assets']);
  return {
    [`^/(${[...segments].join('|')})([/?]|$)`]: {
      target: `http://127.0.0.1:${serverPort}`,
      ws: true,
    },
  };
}

export default defineConfig(({ mode }) => {
  const environment = loadEnv(mode, PROJECT_DIRECTORY, '');
  const listenOptions = {
    host: '127.0.0.1',
    port: Number(environment.PREVIEW_PORT || 5173),
    strictPort: true,
    proxy: buildProxy(environment.PORT || '3000'),
  };
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  const pages = readdirSync(DEV_DIRECTORY)
    .filter(fileName => fileName.endsWith('.html'))
    .map(fileName => path.join(DEV_DIRECTORY, fileName));

  return {
    root: DEV_DIRECTORY,
    appType: 'mpa',
    plugins: [react(), workletsPlugin],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin],
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    worker: { format: 'es' },
    server: { ...listenOptions, warmup: { clientFiles: pages } },
    preview: listenOptions,
    build: {
      // The build is only served on loopback, so its size does not matter.
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: { input: pages },
    },
  };
});
