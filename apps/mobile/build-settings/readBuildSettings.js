const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');
const { version } = require('../package.json');

/** @typedef {Record<string, string>} BuildSettings Keyed by the names in .env.example. */

const DEFAULTS_PATH = path.join(__dirname, '../.env.example');
const LOCAL_PATH = path.join(__dirname, '../.env');

/** @returns {BuildSettings} */
function readBuildSettings({ environment = process.env, localPath = LOCAL_PATH } = {}) {
  const defaults = parseEnv(fs.readFileSync(DEFAULTS_PATH, 'utf8'));
  const localValues = fs.existsSync(localPath) ? parseEnv(fs.readFileSync(localPath, 'utf8')) : {};
  const values = { ...defaults, ...localValues, ...environment };
  return Object.fromEntries(Object.keys(defaults).map((name) => [name, values[name]]));
}

/**
 * Returns the part that JavaScript needs, which holds no key or password.
 * @param {BuildSettings} settings
 */
function selectBundleSettings(settings) {
  return {
    apiUrl: settings.PINFOLD_API_URL.replace(/\/+$/, ''),
    linkOrigin: `https://${settings.PINFOLD_LINK_HOST}`,
    hasIosMapsKey: settings.PINFOLD_IOS_MAPS_KEY !== '',
    appVersion: version,
  };
}

/**
 * The names differ from the originals, which Xcode would export as environment overrides.
 * @param {BuildSettings} settings
 */
function selectXcodeSettings(settings) {
  return { LINK_HOST: settings.PINFOLD_LINK_HOST, MAPS_KEY: settings.PINFOLD_IOS_MAPS_KEY };
}

module.exports = { readBuildSettings, selectBundleSettings, selectXcodeSettings };
