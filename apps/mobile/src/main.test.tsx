import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

jest.mock('./bundleSettings', () => ({
  bundleSettings: {
    apiUrl: 'https://api.pinfold.example',
    linkOrigin: 'https://links.pinfold.example',
    hasIosMapsKey: true,
    appVersion: '1.0.0',
  },
}));
jest.mock('@bam.tech/react-native-image-resizer', () => ({}));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('@pinfold/test/native').fakeFileSystem,
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => ({ password: 'key' }),
}));
jest.mock('react-native-maps', () => jest.requireActual('@pinfold/test/native').fakeNativeMaps);
// Under Jest, MMKV uses its own in-memory store and only imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));

const registeredComponents = new Map();

beforeAll(() => {
  jest.spyOn(AppRegistry, 'registerComponent').mockImplementation((name, getComponent) => {
    registeredComponents.set(name, getComponent());
    return name;
  });
  jest.requireActual('../index');
});

it('boots to the empty map under the name that the native projects start', async () => {
  const PhoneApp = registeredComponents.get('Pinfold');

  await renderAsync(<PhoneApp />);

  expect(await screen.findByText(/Long-press the map/)).toBeOnTheScreen();
});

it('installs the URL polyfill', () => {
  expect(URL).toBe(jest.requireActual('react-native-url-polyfill').URL);
});
