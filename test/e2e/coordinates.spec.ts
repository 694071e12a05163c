import { expect, getButton, getMapCamera, pressButton, test } from './support';
import { enterCoordinates, openCoordinateEntry, pasteCoordinates } from './support/sharingSteps';

test('latitude 91 disables Save until it is corrected', async ({ openDevice }) => {
  const page = await openDevice();

  await enterCoordinates(page, '91', '10');
  await expect(page.getByRole('alert')).toHaveText('Latitude must be between −90 and 90');
  await expect(getButton(page, 'Save')).toBeDisabled();

  await page.getByLabel('Latitude').fill('45.5');
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Edit coordinates, 45.500000, 10.000000')).toBeVisible();
});

test('a pasted map link moves the preview to its position', async ({ openDevice }) => {
  const page = await openDevice();
  await openCoordinateEntry(page);

  await pasteCoordinates(page, 'Dropped pin https://maps.apple.com/?ll=41.88266,-87.62331');

  await expect
    .poll(async () => (await getMapCamera(page)).center)
    .toEqual({ latitude: expect.closeTo(41.88266, 4), longitude: expect.closeTo(-87.62331, 4) });
});
