import path from 'node:path';
import { APP_DIRECTORY, assertAnyFileContains, findPaths } from './appFiles';

const MODULE_DIRECTORY = path.join(APP_DIRECTORY, 'android/app');
const SOURCE_DIRECTORY = path.join(MODULE_DIRECTORY, 'src/main');

function findClassNames(fileNamePattern: RegExp): string[] {
  return findPaths(SOURCE_DIRECTORY, fileNamePattern).map((file) => path.basename(file, '.kt'));
}

/** Gradle compiles every source, but a class takes effect only where it is registered. */
export function checkAndroidProject(): void {
  for (const className of findClassNames(/(Activity|Application)\.kt$/)) {
    const manifestPath = path.join(SOURCE_DIRECTORY, 'AndroidManifest.xml');
    assertAnyFileContains([manifestPath], `android:name=".${className}"`);
  }
  for (const className of findClassNames(/Package\.kt$/)) {
    assertAnyFileContains(findPaths(SOURCE_DIRECTORY, /Application\.kt$/), `add(${className}())`);
  }
  for (const className of findClassNames(/ViewManager\.kt$/)) {
    assertAnyFileContains(findPaths(SOURCE_DIRECTORY, /Package\.kt$/), `${className}()`);
  }
  assertAnyFileContains(
    [path.join(MODULE_DIRECTORY, 'build.gradle')],
    'assets.srcDir("../../assets")',
  );
}
