// Builds the release bundles as Xcode and Gradle do, and verifies what they contain.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache/bundles');
const API_URL = 'https://bundle-check.example';
const SHIPPED_PATH_PATTERN = /^(apps\/mobile\/(index\.js$|src\/)|libs\/|node_modules\/)/;
const HERMESC_PATHS: Partial<Record<string, string>> = {
  'darwin arm64': 'osx-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'linux x64': 'linux64-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

function buildBundle(platform: string, bundlePath: string): void {
  execFileSync(
    process.execPath,
    [
      path.join(REPOSITORY_ROOT, 'node_modules/react-native/cli.js'),
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${bundlePath}.assets`,
    ],
    {
      cwd: path.join(REPOSITORY_ROOT, 'apps/mobile'),
      env: { ...process.env, PINFOLD_API_URL: API_URL },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function readSourcePaths(bundlePath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return (
    sourceMap.sources
      // Metro's generated prelude has no file.
      .filter((source) => path.isAbsolute(source))
      .map((source) => path.relative(REPOSITORY_ROOT, source).replaceAll(path.sep, '/'))
  );
}

function checkContents(bundlePath: string): void {
  const sourcePaths = readSourcePaths(bundlePath);
  const unshippedPaths = sourcePaths.filter(
    (sourcePath) => !SHIPPED_PATH_PATTERN.test(sourcePath) || /\.test\.tsx?$/.test(sourcePath),
  );

  assert(sourcePaths.includes('apps/mobile/src/main.tsx'), `${bundlePath} lacks the entry point`);
  assert(unshippedPaths.length === 0, `${bundlePath} contains ${unshippedPaths.join(', ')}`);
  assert(readFileSync(bundlePath, 'utf8').includes(API_URL), `${bundlePath} lacks PINFOLD_API_URL`);
}

/** Returns a description of the result. */
function compileBytecode(bundlePath: string): string {
  const host = `${process.platform} ${process.arch}`;
  const hermescPath = HERMESC_PATHS[host];
  if (hermescPath === undefined) {
    return `not compiled, because hermes-compiler has no binary for ${host}`;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(
    path.join(REPOSITORY_ROOT, 'node_modules/hermes-compiler/hermesc', hermescPath),
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return `${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  checkContents(bundlePath);
  console.log(`${platform}: only shipped sources; ${compileBytecode(bundlePath)}`);
}
