// Gradle, the Podfile and Xcode read the build settings through this script.
const { findSettingErrors } = require('./findSettingErrors');
const { readBuildSettings, selectXcodeSettings } = require('./readBuildSettings');

const settings = readBuildSettings();

/** @param {string} message */
function reportError(message) {
  // Xcode lists a line with this prefix in its issue navigator.
  console.error(`error: ${message}`);
  process.exitCode = 1;
}

function printJson() {
  console.log(JSON.stringify(settings));
}

function printXcconfig() {
  for (const [name, value] of Object.entries(selectXcodeSettings(settings))) {
    console.log(`${name} = ${value}`);
  }
}

/** Xcode exports the values of BuildSettings.xcconfig to its script phases. */
function checkXcconfig() {
  for (const [name, value] of Object.entries(selectXcodeSettings(settings))) {
    if ((process.env[name] ?? '') !== value) {
      reportError(`${name} in BuildSettings.xcconfig is stale. Run "bundle exec pod install".`);
    }
  }
}

/**
 * @param {'ios' | 'android'} platform
 * @param {string} configuration Anything but "Debug" is checked as a release.
 */
function checkSettings(platform, configuration) {
  const errors = findSettingErrors(settings, { platform, isRelease: configuration !== 'Debug' });
  for (const error of errors) {
    reportError(`${configuration} build: ${error}. Edit apps/mobile/.env.`);
  }
}

const COMMANDS = new Map([
  ['print-json', printJson],
  ['print-xcconfig', printXcconfig],
  ['check-xcconfig', checkXcconfig],
  ['check', checkSettings],
]);

const [commandName, ...commandArguments] = process.argv.slice(2);
const runCommand = COMMANDS.get(commandName);
if (runCommand) {
  runCommand(...commandArguments);
} else {
  reportError(`command must be one of [${[...COMMANDS.keys()].join(', ')}], got "${commandName}"`);
}
