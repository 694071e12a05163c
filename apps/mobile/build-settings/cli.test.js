const { spawnSync } = require('node:child_process');

const RELEASE_SETTINGS = {
  PINFOLD_API_URL: 'https://api.pinfold.app',
  PINFOLD_LINK_HOST: 'links.pinfold.app',
  PINFOLD_IOS_MAPS_KEY: 'ios-key',
  PINFOLD_ANDROID_MAPS_KEY: 'android-key',
  PINFOLD_KEYSTORE_FILE: '/keys/upload.keystore',
  PINFOLD_KEYSTORE_PASSWORD: 'store-password',
  PINFOLD_KEY_ALIAS: 'upload',
  PINFOLD_KEY_PASSWORD: 'key-password',
};

function runCli(command, overrides = {}) {
  return spawnSync(process.execPath, [require.resolve('./cli'), ...command.split(' ')], {
    env: { ...RELEASE_SETTINGS, ...overrides },
    encoding: 'utf8',
  });
}

function expectFailure(result, expectedMessage) {
  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(expectedMessage) });
}

it.each(['ios', 'android'])('accepts complete %s release settings', (platform) => {
  expect(runCli(`check ${platform} Release`).status).toBe(0);
});

it.each([
  '',
  'http://localhost:8000',
  'http://api.pinfold.app',
  'https://localhost',
  'https://10.0.2.2:8000',
  'https://[::1]',
  'https://laptop.local',
  'https://api.example.com',
])('rejects a release with PINFOLD_API_URL "%s"', (url) => {
  expectFailure(
    runCli('check ios Release', { PINFOLD_API_URL: url }),
    `PINFOLD_API_URL must be an https URL with a public host name, got "${url}"`,
  );
});

it.each(['localhost', '192.168.1.4', 'https://links.pinfold.app', 'links.pinfold.app:8443'])(
  'rejects a release with PINFOLD_LINK_HOST "%s"',
  (host) => {
    expectFailure(
      runCli('check android Release', { PINFOLD_LINK_HOST: host }),
      'PINFOLD_LINK_HOST',
    );
  },
);

it.each([
  ['ios Release', 'PINFOLD_IOS_MAPS_KEY'],
  ['android Debug', 'PINFOLD_ANDROID_MAPS_KEY'],
  ['android Release', 'PINFOLD_ANDROID_MAPS_KEY'],
  ['android Release', 'PINFOLD_KEYSTORE_FILE'],
])('rejects an %s build without %s', (build, name) => {
  expectFailure(runCli(`check ${build}`, { [name]: '' }), `${name} must be set`);
});

it('rejects an Android release with the debug signing key', () => {
  const result = runCli('check android Release', { PINFOLD_KEY_ALIAS: 'AndroidDebugKey' });

  expectFailure(result, 'must not be the debug signing key');
});

it('accepts a debug iOS build with a development URL and no maps key', () => {
  const overrides = { PINFOLD_API_URL: 'http://localhost:8000', PINFOLD_IOS_MAPS_KEY: '' };

  expect(runCli('check ios Debug', overrides).status).toBe(0);
});

it('prints the settings that Xcode expands', () => {
  expect(runCli('print-xcconfig').stdout).toBe(
    'LINK_HOST = links.pinfold.app\nMAPS_KEY = ios-key\n',
  );
});

it('accepts a current xcconfig', () => {
  const xcodeSettings = { LINK_HOST: 'links.pinfold.app', MAPS_KEY: 'ios-key' };

  expect(runCli('check-xcconfig', xcodeSettings).status).toBe(0);
});

it('rejects a stale xcconfig', () => {
  const xcodeSettings = { LINK_HOST: 'localhost', MAPS_KEY: 'ios-key' };

  expectFailure(runCli('check-xcconfig', xcodeSettings), 'pod install');
});
