interface BundleSettings {
  apiUrl: string;
  linkOrigin: string;
  hasIosMapsKey: boolean;
  appVersion: string;
}

/** apps/mobile/babel.config.js replaces it with an object literal. */
declare const __BUNDLE_SETTINGS__: BundleSettings;

export const bundleSettings = __BUNDLE_SETTINGS__;
