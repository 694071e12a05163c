const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
  'supercluster',
  'kdbush',
  'uuid',
  'p-limit',
  'yocto-queue',
];

const commonOptions = {
  roots: ['<rootDir>/apps/mobile', '<rootDir>/libs', '<rootDir>/test'],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
  clearMocks: true,
};

function createPhoneProject(platform, testMatch) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    fakeTimers: { enableGlobally: true },
    resolver: '<rootDir>/test/render/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/render/setup.ts'],
    testMatch,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...commonOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/{libs,test}/**/*.test.ts'],
    },
    createPhoneProject('ios', [
      '<rootDir>/libs/**/*.test.tsx',
      '<rootDir>/apps/mobile/**/*.test.{js,ts,tsx}',
      '!**/*.android.test.*',
    ]),
    createPhoneProject('android', [
      '<rootDir>/apps/mobile/src/**/*.test.{ts,tsx}',
      '!**/*.ios.test.*',
    ]),
  ],
};
