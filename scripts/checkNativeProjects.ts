// Verifies what can be known about the native projects without Xcode or the Android SDK.
import { checkAndroidProject } from './native-projects/checkAndroidProject';
import { checkAutolinking } from './native-projects/checkAutolinking';
import { checkCodegen } from './native-projects/checkCodegen';
import { checkXcodeProject } from './native-projects/checkXcodeProject';

checkAutolinking();
checkCodegen();
checkXcodeProject();
checkAndroidProject();
console.log('Codegen succeeds, and every native library, source and font is registered.');
