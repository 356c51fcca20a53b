import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const MOBILE = 'packages/mobile';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/__tests__/**'];

// Each layer may import only the layers after it.
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'context'],
  ['store'],
  ['services', 'guidance', 'helpers', 'theme', 'config', 'locales'],
];

const NATIVE_ONLY_LIBRARIES = [
  '@iternio/*',
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@rnmapbox/*',
  '@sayem314/*',
  'react-native-config',
  'react-native-file-access',
  'react-native-haptic-feedback',
  'react-native-keychain',
  'react-native-localize',
  'react-native-permissions',
  'react-native-sound',
  'react-native-tts',
];
const BROWSER_ONLY_LIBRARIES = [
  'maplibre-gl',
  'pmtiles',
  'react-dom',
  'react-native-web',
];

const toSourcePaths = names => names.map(name => `${MOBILE}/src/${name}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));

const restrictLibraries = group => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    { patterns: [{ group, allowTypeImports: true }] },
  ],
});

export default defineConfig(
  globalIgnores([
    'packages/server',
    '**/*.generated.ts',
    `${MOBILE}/{android,ios,build,test-results}`,
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: [`${MOBILE}/{src,dev}/**`],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: [`${MOBILE}/src/**`, `${MOBILE}/App.tsx`, `${MOBILE}/index.js`],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...layerZones,
            { target: MOBILE, from: [`${MOBILE}/dev`, `${MOBILE}/e2e`] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
      ],
      ...restrictLibraries([
        ...NATIVE_ONLY_LIBRARIES,
        ...BROWSER_ONLY_LIBRARIES,
      ]),
    },
  },
  {
    files: [`${MOBILE}/src/platform/**`],
    rules: restrictLibraries(BROWSER_ONLY_LIBRARIES),
  }
);
