const { readBuildSettings, selectBundleSettings } = require('./build-settings/readBuildSettings');

module.exports = {
  extends: '../../babel.config.js',
  plugins: [
    ['transform-define', { __BUNDLE_SETTINGS__: selectBundleSettings(readBuildSettings()) }],
  ],
};
