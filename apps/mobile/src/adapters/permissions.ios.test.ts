import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const { CAMERA, LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;

it.each([
  ['location', [LOCATION_WHEN_IN_USE]],
  ['camera', [CAMERA]],
  ['photoLibrary', []],
] as const)('for %s, requests %j', async (name, expectedPermissions) => {
  await permissions.requestPermission(name);

  expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'blocked'],
] as const)('converts the checked status %s to %s', async (status, expectedStatus) => {
  jest.mocked(checkMultiple).mockResolvedValueOnce({ [CAMERA]: status });

  expect(await permissions.checkPermission('camera')).toBe(expectedStatus);
});

it('grants photoLibrary, which the system picker does not need', async () => {
  expect(await permissions.checkPermission('photoLibrary')).toBe('granted');
});

it("opens the app's page in the system settings", async () => {
  await permissions.openSystemSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
