// The browser preview. Its only substitution is react-native-web.

import { createRequire } from 'node:module';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const API_PORT = process.env.API_PORT ?? '8000';
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);

// Libraries ship their browser code in `.web` files. The app has none.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const LIBRARY_FILES =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-reanimated)\/.*\.js$/;
const APP_FILES = /packages\/mobile\/src\/.*\.tsx?$/;

const createWorkletsPlugin = (filePattern: RegExp): Plugin => ({
  name: 'worklets',
  transform: {
    filter: { id: filePattern, code: /worklet|react-native-reanimated/ },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        retainLines: true,
        plugins: [
          [
            createRequire(import.meta.url).resolve(
              'react-native-worklets/plugin'
            ),
            { omitNativeOnlyData: true, disableSourceMaps: true },
          ],
        ],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
});

const serverOptions = {
  host: '127.0.0.1',
  port: PREVIEW_PORT,
  strictPort: true,
  proxy: {
    '/api/': {
      target: `http://127.0.0.1:${API_PORT}`,
      ws: true,
      rewrite: (path: string) => path.replace(/^\/api/, ''),
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [
    createWorkletsPlugin(LIBRARY_FILES),
    createWorkletsPlugin(APP_FILES),
  ],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      plugins: [createWorkletsPlugin(LIBRARY_FILES)],
    },
  },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
  server: serverOptions,
  preview: serverOptions,
});
