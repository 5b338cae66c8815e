import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const WORKLETS_BABEL_PLUGIN = 'react-native-worklets/plugin';

/** Pre-bundled dependencies bypass `rnw()`, so their worklets compile here. */
const dependencyWorkletsPlugin: Plugin = {
  name: 'dependency-worklets',
  transform: {
    filter: {
      id: /node_modules[\\/]react-native-(gesture-handler|keyboard-controller)[\\/].*\.js$/,
      code: /worklet|reanimated/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        babelrc: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [WORKLETS_BABEL_PLUGIN],
      });
      return result?.code;
    },
  },
};

/** `rnw()` defines `global` as `window`, which does not exist in a worker. */
const workerGlobalPlugin: Plugin = {
  name: 'worker-global',
  config: () => ({define: {global: 'globalThis'}}),
};

// Skia requires this module only to resolve Metro asset ids.
const METRO_ONLY_MODULES = [/\/Libraries\/Image\/AssetRegistry$/];

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    rnw({babel: {plugins: [WORKLETS_BABEL_PLUGIN]}}),
    workerGlobalPlugin,
  ],
  optimizeDeps: {
    // sqlite-wasm locates its .wasm file relative to its own module URL.
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {
      external: METRO_ONLY_MODULES,
      plugins: [dependencyWorkletsPlugin],
    },
  },
  worker: {format: 'es'},
  server: {host: '127.0.0.1'},
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      external: METRO_ONLY_MODULES,
      checks: {bundlerTimings: false},
    },
  },
});
