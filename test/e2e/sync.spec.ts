import {
  buildLocation,
  createEmailAddress,
  expect,
  getButton,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  restartApp,
  test,
  type DeviceOptions,
  type OpenDevice,
} from './support';
import { editLocationField, signIn } from './support/syncSteps';

const LOCATION = buildLocation({ name: 'Harbour Café' });

async function openTwoDevices(openDevice: OpenDevice, phoneOptions?: DeviceOptions) {
  const email = createEmailAddress();
  const phone = await openDevice({ locations: [LOCATION], ...phoneOptions });
  await signIn(phone, email);
  const tablet = await openDevice();
  await signIn(tablet, email);
  return { phone, tablet };
}

test('an offline edit goes from pending to synced and reaches a second device', async ({
  openDevice,
}) => {
  const { phone, tablet } = await openTwoDevices(openDevice);
  await goOffline(phone);
  await editLocationField(phone, /^Harbour Café/, 'Phone', '+351 21 000 0000');
  await expect(phone.getByText('Waiting to sync')).toBeVisible();

  await goOnline(phone);

  await expect(phone.getByText('Waiting to sync')).toBeHidden();
  await openTab(tablet, 'Last Added');
  await pressButton(tablet, /^Harbour Café/);
  await expect(tablet.getByText('+351 21 000 0000')).toBeVisible();
});

test('an edit appears on a restarted second device with no tap', async ({ openDevice }) => {
  const { phone, tablet } = await openTwoDevices(openDevice);
  await restartApp(tablet);
  await openTab(tablet, 'Last Added');

  await editLocationField(phone, /^Harbour Café/, 'Name', 'Harbour Bakery');

  await expect(getButton(tablet, /^Harbour Bakery/)).toBeVisible();
});

test('edits on two devices leave the location and a conflict copy on both', async ({
  openDevice,
}) => {
  const { phone, tablet } = await openTwoDevices(openDevice);
  await goOffline(phone);
  await editLocationField(phone, /^Harbour Café/, 'Name', 'Harbour Bar');
  await editLocationField(tablet, /^Harbour Café/, 'Name', 'Harbour Bakery');
  await expect(tablet.getByText('Waiting to sync')).toBeHidden();

  await goOnline(phone);

  for (const device of [phone, tablet]) {
    await pressButton(device, 'Back');
    await expect(getButton(device, /^Harbour Bar \(conflict copy\)/)).toBeVisible();
    await expect(getButton(device, /^Harbour Bakery/)).toBeVisible();
  }
});

test('a cover arrives on a second device', async ({ openDevice }) => {
  const coverNameByLocationId = { [LOCATION.id]: 'sailboat' };
  const { tablet } = await openTwoDevices(openDevice, { coverNameByLocationId });

  await openTab(tablet, 'Last Added');

  const thumbnail = getButton(tablet, /^Harbour Café/).locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 360);
});

test('deleting the account signs a second device out with no tap', async ({ openDevice }) => {
  const { phone, tablet } = await openTwoDevices(openDevice);

  await pressButton(phone, /^Account/);
  await pressButton(phone, /^Delete account/);
  await pressButton(phone, 'Delete account');

  await expect(phone.getByText(/^Account deleted/)).toBeVisible();
  await expect(getButton(tablet, /^Sync off/)).toBeVisible();
});
