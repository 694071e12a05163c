const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { readBuildSettings, selectBundleSettings } = require('./readBuildSettings');

let localPath;

beforeEach(() => {
  localPath = path.join(fs.mkdtempSync(path.join(os.tmpdir(), 'pinfold-settings-')), '.env');
});

afterEach(() => fs.rmSync(path.dirname(localPath), { recursive: true }));

it('uses the development defaults without a local file', () => {
  const settings = readBuildSettings({ environment: {}, localPath });

  expect(settings.PINFOLD_API_URL).toBe('http://localhost:8000');
});

it('prefers the local file to the defaults', () => {
  fs.writeFileSync(localPath, 'PINFOLD_LINK_HOST="file.example"\r\n');

  expect(readBuildSettings({ environment: {}, localPath }).PINFOLD_LINK_HOST).toBe('file.example');
});

it('prefers the environment to the local file', () => {
  fs.writeFileSync(localPath, 'PINFOLD_LINK_HOST=file.example');
  const environment = { PINFOLD_LINK_HOST: 'shell.example' };

  expect(readBuildSettings({ environment, localPath }).PINFOLD_LINK_HOST).toBe('shell.example');
});

it('removes a trailing slash from the bundled API URL', () => {
  const environment = { PINFOLD_API_URL: 'https://api.example/' };

  const { apiUrl } = selectBundleSettings(readBuildSettings({ environment, localPath }));

  expect(apiUrl).toBe('https://api.example');
});

it('keeps keys and passwords out of the bundle', () => {
  const environment = { PINFOLD_IOS_MAPS_KEY: 'secret', PINFOLD_KEYSTORE_PASSWORD: 'secret' };

  const bundleSettings = selectBundleSettings(readBuildSettings({ environment, localPath }));

  expect(JSON.stringify(bundleSettings)).not.toContain('secret');
});
