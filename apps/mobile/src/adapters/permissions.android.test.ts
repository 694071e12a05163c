import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple } from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, ACCESS_MEDIA_LOCATION } = PERMISSIONS.ANDROID;

it.each([
  ['location', 36, [ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]],
  ['camera', 36, []],
  ['photoLibrary', 29, [ACCESS_MEDIA_LOCATION]],
  ['photoLibrary', 28, []],
] as const)('for %s on API level %i, requests %j', async (name, apiLevel, expectedPermissions) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

  await permissions.requestPermission(name);

  expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

it.each([
  ['blocked', 'granted', 'granted'],
  ['blocked', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
] as const)('combines fine %s and coarse %s into %s', async (fine, coarse, expectedStatus) => {
  jest
    .mocked(requestMultiple)
    .mockResolvedValueOnce({ [ACCESS_FINE_LOCATION]: fine, [ACCESS_COARSE_LOCATION]: coarse });

  expect(await permissions.requestPermission('location')).toBe(expectedStatus);
});

it('reports a checked permission that is not granted as undetermined', async () => {
  jest.mocked(checkMultiple).mockResolvedValueOnce({
    [ACCESS_FINE_LOCATION]: 'denied',
    [ACCESS_COARSE_LOCATION]: 'denied',
  });

  expect(await permissions.checkPermission('location')).toBe('undetermined');
});
