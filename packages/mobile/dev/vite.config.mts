// The browser preview. Its only substitution is react-native-web.

import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './workletsPlugin.mts';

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
