import { transformSync } from '@babel/core';
import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Plugin } from 'vite';

const APP_SOURCE = /\/libs\/mobile\/(?!.*node_modules).*\.tsx?$/;
const LIBRARY_SOURCE = /\/react-native-(reanimated|worklets|gesture-handler)\/.*\.js$/;
const WORKLET_CODE = /['"]worklet['"]|react-native-(reanimated|gesture-handler)['"]/;
// Inside node_modules, so that `npm ci` discards the output of an older plugin version.
const CACHE_DIRECTORY = path.join(import.meta.dirname, '../node_modules/.cache/worklets');

function runBabel(code: string, filename: string): string {
  const result = transformSync(code, {
    filename,
    configFile: false,
    babelrc: false,
    retainLines: true,
    parserOpts: { plugins: filename.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  });
  return result?.code ?? code;
}

/** Babel would otherwise take most of a build's time. */
function runBabelWithCache(code: string, filename: string): string {
  const cachePath = path.join(
    CACHE_DIRECTORY,
    hash('sha1', `${process.env.NODE_ENV}${filename}${code}`),
  );
  if (!existsSync(cachePath)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(cachePath, runBabel(code, filename));
  }
  return readFileSync(cachePath, 'utf8');
}

/** Runs the Babel plugin that records what each worklet captures, as Metro does for the phone. */
export function transformWorklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: [APP_SOURCE, LIBRARY_SOURCE], code: WORKLET_CODE },
      handler: (code, filename) => ({ code: runBabelWithCache(code, filename), map: null }),
    },
  };
}
