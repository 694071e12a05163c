import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { APP_DIRECTORY, NODE_MODULES_DIRECTORY } from './appFiles';

interface AutolinkingConfig {
  dependencies: Partial<Record<string, { platforms: { ios: unknown; android: unknown } }>>;
}

function isNativeLibrary(packageName: string): boolean {
  const fileNames = readdirSync(path.join(NODE_MODULES_DIRECTORY, packageName));
  return packageName !== 'react-native' && fileNames.some((name) => name.endsWith('.podspec'));
}

/** Autolinking sees only the app's package.json, whereas Metro resolves any hoisted package. */
export function checkAutolinking(): void {
  const cliPath = path.join(NODE_MODULES_DIRECTORY, 'react-native/cli.js');
  const config: AutolinkingConfig = JSON.parse(
    execFileSync(process.execPath, [cliPath, 'config'], { cwd: APP_DIRECTORY, encoding: 'utf8' }),
  );

  for (const packageName of Object.keys(dependencies).filter(isNativeLibrary)) {
    const platforms = config.dependencies[packageName]?.platforms;
    assert(
      platforms?.ios && platforms.android,
      `${packageName} is not autolinked: list it in apps/mobile/package.json`,
    );
  }
}
