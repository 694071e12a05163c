import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../apps/mobile/package.json';
import {
  APP_DIRECTORY,
  assertAnyFileContains,
  findPaths,
  NODE_MODULES_DIRECTORY,
} from './appFiles';

function runCodegen(outputDirectory: string): void {
  execFileSync(
    process.execPath,
    [
      path.join(NODE_MODULES_DIRECTORY, 'react-native/scripts/generate-codegen-artifacts.js'),
      `--path=${APP_DIRECTORY}`,
      '--targetPlatform=all',
      `--outputPath=${outputDirectory}`,
    ],
    { encoding: 'utf8' },
  );
}

/** Each generated interface must have its implementation on both platforms. */
function checkComponent(outputDirectory: string, componentName: string, iosClass: string): void {
  const iosSources = findPaths(path.join(APP_DIRECTORY, 'ios/Pinfold'), /\.mm$/);
  const androidSources = findPaths(path.join(APP_DIRECTORY, 'android/app/src'), /\.kt$/);
  const descriptorName = `${componentName}ComponentDescriptor`;
  const interfaceName = `${componentName}ManagerInterface`;

  assertAnyFileContains(findPaths(outputDirectory, /ComponentsProvider\.mm$/), iosClass);
  assertAnyFileContains(iosSources, `@implementation ${iosClass}`);
  assertAnyFileContains(findPaths(outputDirectory, /ComponentDescriptors\.h$/), descriptorName);
  assertAnyFileContains(iosSources, descriptorName);
  assertAnyFileContains(findPaths(outputDirectory, /ManagerInterface\.java$/), interfaceName);
  assertAnyFileContains(androidSources, interfaceName);
  assertAnyFileContains(androidSources, `NAME = "${componentName}"`);
}

export function checkCodegen(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pinfold-codegen-'));
  try {
    runCodegen(outputDirectory);
    for (const [componentName, iosClass] of Object.entries(codegenConfig.ios.componentProvider)) {
      checkComponent(outputDirectory, componentName, iosClass);
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
