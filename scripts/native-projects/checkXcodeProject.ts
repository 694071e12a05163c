import assert from 'node:assert/strict';
import path from 'node:path';
import { PBXFileReference, XcodeProject, type AnyBuildPhase } from '@bacons/xcode';
import { version } from '../../apps/mobile/package.json';
import { APP_DIRECTORY, assertAnyFileContains, findPaths, FONT_DIRECTORY } from './appFiles';

const SOURCE_DIRECTORY = path.join(APP_DIRECTORY, 'ios/Pinfold');
const PROJECT_PATH = path.join(APP_DIRECTORY, 'ios/Pinfold.xcodeproj/project.pbxproj');

function assertPhaseFiles(phase: AnyBuildPhase, expectedPaths: string[]): void {
  const registeredPaths = phase.props.files
    .map((buildFile) => buildFile.props.fileRef)
    .filter((reference) => PBXFileReference.is(reference))
    .map((reference) => reference.getRealPath());
  assert.deepEqual(registeredPaths.toSorted(), expectedPaths.toSorted());
}

export function checkXcodeProject(): void {
  const target = XcodeProject.open(PROJECT_PATH).rootObject.getMainAppTarget('ios');
  assert(target, `${PROJECT_PATH} has no iOS app target`);

  assertPhaseFiles(target.getSourcesBuildPhase(), findPaths(SOURCE_DIRECTORY, /\.(swift|mm?)$/));
  assertPhaseFiles(target.getResourcesBuildPhase(), [
    ...findPaths(SOURCE_DIRECTORY, /\.(storyboard|xcassets|xcprivacy)$/),
    ...findPaths(FONT_DIRECTORY, /\.(ttf|txt)$/),
  ]);

  const infoPlistPath = path.join(SOURCE_DIRECTORY, 'Info.plist');
  for (const fontPath of findPaths(FONT_DIRECTORY, /\.ttf$/)) {
    assertAnyFileContains([infoPlistPath], `<string>${path.basename(fontPath)}</string>`);
  }

  for (const { props } of target.props.buildConfigurationList.props.buildConfigurations) {
    const { MARKETING_VERSION: marketingVersion } = props.buildSettings;
    assert(
      marketingVersion === version,
      `MARKETING_VERSION must be ${version}, got ${marketingVersion}`,
    );
  }
}
