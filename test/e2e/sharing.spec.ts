import {
  buildLocation,
  expect,
  getButton,
  goOffline,
  longPressMap,
  openLink,
  openTab,
  pressButton,
  readComposedMail,
  test,
} from './support';
import { buildLink, shareAllLocations, shareLocation } from './support/sharingSteps';

test('a mailed location opens on a second device at cold start', async ({ openDevice }) => {
  const location = buildLocation({ name: 'Harbour Café', address: 'Rua do Cais 14' });
  const sender = await openDevice({
    locations: [location],
    coverNameByLocationId: { [location.id]: 'sailboat' },
  });
  await goOffline(sender);

  await shareLocation(sender, /Harbour Café/);
  await pressButton(sender, 'Write e-mail');
  const mail = await readComposedMail(sender);
  expect(mail).toEqual({
    subject: 'Harbour Café',
    body: expect.stringContaining('Harbour Café\nRua do Cais 14'),
    urls: [
      'https://www.google.com/maps/dir/?api=1&destination=38.706300,-9.144700',
      expect.stringContaining('/import#'),
    ],
    attachmentNames: ['Harbour Café.jpg'],
  });

  const recipient = await openDevice({ launchUrl: mail.urls[1] });
  await expect(recipient.getByRole('heading', { name: 'Shared place' })).toBeVisible();
  await pressButton(recipient, 'Save');
  await pressButton(recipient, 'Back');
  await openTab(recipient, 'Last Added');
  await expect(getButton(recipient, /Harbour Café.*Rua do Cais 14/)).toBeVisible();
});

test('a mail of several locations has a working link for each', async ({ openDevice }) => {
  const page = await openDevice({
    locations: [
      buildLocation({ name: 'Pier 7', createdAt: '2025-06-02T12:00:00.000Z' }),
      buildLocation({ name: 'Kiosk' }),
    ],
  });
  await shareAllLocations(page);
  await pressButton(page, 'Write e-mail');
  const { urls } = await readComposedMail(page);
  const [firstLink, secondLink] = urls.filter((url) => url.includes('/import#'));

  await openLink(page, firstLink);
  await expect(page.getByRole('heading', { name: 'Pier 7', exact: true })).toBeAttached();
  await openLink(page, secondLink);
  await expect(page.getByRole('heading', { name: 'Kiosk', exact: true })).toBeAttached();
});

test('a link that arrives over the editor leaves its draft intact', async ({ openDevice }) => {
  const page = await openDevice();
  await longPressMap(page);
  await page.getByLabel('Name').fill('Unfinished draft');

  await openLink(page, buildLink());
  await page.getByRole('heading', { name: 'Shared place' }).waitFor();
  await pressButton(page, 'Cancel');

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Unfinished draft');
});
