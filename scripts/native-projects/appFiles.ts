import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const APP_DIRECTORY = path.resolve(__dirname, '../../apps/mobile');
export const NODE_MODULES_DIRECTORY = path.resolve(__dirname, '../../node_modules');
export const FONT_DIRECTORY = path.join(APP_DIRECTORY, 'assets/fonts');

/** Returns the absolute paths below `directory` that match `pattern`. */
export function findPaths(directory: string, pattern: RegExp): string[] {
  const relativePaths = readdirSync(directory, { recursive: true, encoding: 'utf8' });
  const matchingPaths = relativePaths.filter((relativePath) => pattern.test(relativePath));
  assert(matchingPaths.length > 0, `${directory} has no file that matches ${pattern}`);
  return matchingPaths.map((relativePath) => path.join(directory, relativePath));
}

export function assertAnyFileContains(filePaths: string[], expectedText: string): void {
  assert(
    filePaths.some((filePath) => readFileSync(filePath, 'utf8').includes(expectedText)),
    `expected "${expectedText}" in ${filePaths.join(' or ')}`,
  );
}
