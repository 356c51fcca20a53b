// Runs Reanimated's Babel plugin in Vite, without which worklets do nothing.

import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { transformSync } from '@babel/core';
import type { Plugin } from 'vite';

const require = createRequire(import.meta.url);
const { version } = require('react-native-worklets/package.json');

// Babel takes most of a build's time, and its input rarely changes.
const CACHE_DIRECTORY = path.resolve(
  import.meta.dirname,
  `../build/worklets-${version}`
);

function compileWorklets(code: string, filename: string): string {
  const result = transformSync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    plugins: [
      [
        require.resolve('react-native-worklets/plugin'),
        { omitNativeOnlyData: true, disableSourceMaps: true },
      ],
    ],
  });
  return result?.code ?? code;
}

export const createWorkletsPlugin = (filePattern: RegExp): Plugin => ({
  name: 'worklets',
  transform: {
    filter: { id: filePattern, code: /worklet|react-native-reanimated/ },
    handler(code, filename) {
      const cacheFile = path.join(
        CACHE_DIRECTORY,
        hash('sha256', filename + code)
      );
      if (!existsSync(cacheFile)) {
        mkdirSync(CACHE_DIRECTORY, { recursive: true });
        writeFileSync(cacheFile, compileWorklets(code, filename));
      }
      return { code: readFileSync(cacheFile, 'utf8'), map: null };
    },
  },
});
