import { buildLocation, expect, PREVIEW_URL, pressButton, restartApp, test } from './support';
import { editLocationField, signIn } from './support/syncSteps';

test('start-up, editing and sync request nothing from another host', async ({ openDevice }) => {
  const page = await openDevice({ locations: [buildLocation({ name: 'Kiosk' })] });
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await restartApp(page);
  await editLocationField(page, /^Kiosk/, 'Website', 'kiosk.example');
  await pressButton(page, 'Back');
  await signIn(page);

  expect([...origins]).toEqual([PREVIEW_URL]);
});
