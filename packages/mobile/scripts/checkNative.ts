// Checks what can be checked of the phone app without Xcode or the Android SDK:
// the TurboModule's codegen, and each platform's release bundle.

import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'build/native');

const FORBIDDEN_DIRECTORIES = [
  path.join(APP_DIRECTORY, 'dev'),
  path.join(APP_DIRECTORY, 'e2e'),
  path.join('node_modules', 'maplibre-gl'),
  path.join('node_modules', 'react-native-web'),
];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const resolvePackageFile = (packageName: string, filePath: string): string =>
  path.join(require.resolve(`${packageName}/package.json`), '..', filePath);

/** Throws with the command's output if it fails. */
function runReactNative(
  command: string,
  options: Record<string, string>
): void {
  const cliPath = resolvePackageFile('react-native', 'cli.js');
  const args = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  execFileSync(process.execPath, [cliPath, command, ...args], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}

function assertNoForbiddenSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  if (!sources.includes(path.join(APP_DIRECTORY, 'index.js'))) {
    throw new Error(
      `${sourceMapPath} does not list index.js by its absolute path`
    );
  }
  const forbiddenSources = sources.filter(source =>
    FORBIDDEN_DIRECTORIES.some(directory =>
      source.includes(directory + path.sep)
    )
  );
  if (forbiddenSources.length > 0) {
    throw new Error(
      `${sourceMapPath} lists development code:\n${forbiddenSources.join('\n')}`
    );
  }
}

function checkReleaseBundle(platform: 'android' | 'ios'): void {
  const basePath = path.join(OUTPUT_DIRECTORY, platform);
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': `${basePath}.js`,
    'sourcemap-output': `${basePath}.map`,
    'max-workers': '2',
  });
  assertNoForbiddenSources(`${basePath}.map`);

  execFileSync(
    resolvePackageFile(
      'hermes-compiler',
      `hermesc/${HERMESC_PATHS[process.platform]}`
    ),
    ['-O', '-w', '-emit-binary', '-out', `${basePath}.hbc`, `${basePath}.js`]
  );
  const megabytes = statSync(`${basePath}.hbc`).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
runReactNative('codegen', {
  platform: 'all',
  outputPath: path.join(OUTPUT_DIRECTORY, 'codegen'),
});
console.log('codegen: passed');
checkReleaseBundle('android');
checkReleaseBundle('ios');
