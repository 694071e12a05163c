const { isIP } = require('node:net');

/** @typedef {import('./readBuildSettings').BuildSettings} BuildSettings */

const HOST_NAME_PATTERN = /^[a-z0-9-]+(\.[a-z0-9-]+)+$/;
const RESERVED_HOST_PATTERN =
  /(^|\.)(localhost|local|lan|internal|home\.arpa|test|invalid|example(\.(com|net|org))?)$/;
const DEBUG_KEY_ALIAS = 'androiddebugkey';
const MAPS_KEY_NAMES = { ios: 'PINFOLD_IOS_MAPS_KEY', android: 'PINFOLD_ANDROID_MAPS_KEY' };
const SIGNING_NAMES = [
  'PINFOLD_KEYSTORE_FILE',
  'PINFOLD_KEYSTORE_PASSWORD',
  'PINFOLD_KEY_ALIAS',
  'PINFOLD_KEY_PASSWORD',
];

/** @param {string} host */
function isPublicHost(host) {
  return HOST_NAME_PATTERN.test(host) && !RESERVED_HOST_PATTERN.test(host) && isIP(host) === 0;
}

/** @param {string} url */
function isPublicHttpsUrl(url) {
  return url.startsWith('https://') && URL.canParse(url) && isPublicHost(new URL(url).hostname);
}

/** @param {BuildSettings} settings */
function findAddressErrors({ PINFOLD_API_URL: apiUrl, PINFOLD_LINK_HOST: linkHost }) {
  const errors = [];
  if (!isPublicHttpsUrl(apiUrl)) {
    errors.push(`PINFOLD_API_URL must be an https URL with a public host name, got "${apiUrl}"`);
  }
  if (!isPublicHost(linkHost)) {
    errors.push(
      `PINFOLD_LINK_HOST must be a lowercase public host name without scheme or port, got "${linkHost}"`,
    );
  }
  return errors;
}

/**
 * @param {BuildSettings} settings
 * @param {string[]} names
 */
function findMissingValueErrors(settings, names) {
  return names.filter((name) => settings[name] === '').map((name) => `${name} must be set`);
}

/** @param {BuildSettings} settings */
function findSigningErrors(settings) {
  // Keystores match aliases case-insensitively.
  return settings.PINFOLD_KEY_ALIAS.toLowerCase() === DEBUG_KEY_ALIAS
    ? [`PINFOLD_KEY_ALIAS must not be the debug signing key, got "${settings.PINFOLD_KEY_ALIAS}"`]
    : findMissingValueErrors(settings, SIGNING_NAMES);
}

/**
 * @param {BuildSettings} settings
 * @param {{ platform: 'ios' | 'android', isRelease: boolean }} build
 * @returns {string[]}
 */
function findSettingErrors(settings, { platform, isRelease }) {
  const isAndroid = platform === 'android';
  // Android crashes when a map mounts without a key. A debug iOS build falls back to Apple Maps.
  const isMapsKeyRequired = isRelease || isAndroid;
  return [
    ...(isRelease ? findAddressErrors(settings) : []),
    ...(isMapsKeyRequired ? findMissingValueErrors(settings, [MAPS_KEY_NAMES[platform]]) : []),
    ...(isRelease && isAndroid ? findSigningErrors(settings) : []),
  ];
}

module.exports = { findSettingErrors };
