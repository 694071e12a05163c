import { API_URL, expect, test } from './support';
import { buildLink, LANDING_PAGE_URL } from './support/sharingSteps';

const UNREADABLE_LINKS = {
  'a truncated payload': buildLink().slice(0, -5),
  'a latitude out of range': buildLink({ lat: 91 }),
  'an oversized payload': buildLink({ infoText: 'é'.repeat(4000) }),
  'a name that is not text': buildLink({ name: 7 }),
};

test('the page links to directions and to the app', async ({ page }) => {
  await page.goto(buildLink());

  await expect(page.getByRole('link', { name: 'Get directions' })).toHaveAttribute(
    'href',
    'https://www.google.com/maps/dir/?api=1&destination=41.887700,-87.614200',
  );
  await expect(page.getByRole('link', { name: 'Open in Pinfold' })).toHaveAttribute(
    'href',
    `pinfold://import${new URL(buildLink()).hash}`,
  );
});

test('the page requests nothing from another host', async ({ page }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto(buildLink(), { waitUntil: 'networkidle' });

  expect([...origins]).toEqual([API_URL]);
});

test('the page shows markup and non-Latin characters as text', async ({ page }) => {
  const name = '<img src=x> <b>Café</b> 🍕 שלום';

  await page.goto(buildLink({ name }));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
});

test('the page has no link for a homepage that is not http or https', async ({ page }) => {
  await page.goto(buildLink({ homepage: 'javascript:alert(1)' }));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Harbour Café');
  await expect(page.locator('a[href^=javascript]')).toHaveCount(0);
});

test('the page reads a link that a mail program altered', async ({ page }) => {
  const wrappedLink = buildLink().replace(/.{72}/g, '$&%0D%0A');

  await page.goto(`${wrappedLink.replace('#', '%23')}).`);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Harbour Café');
});

test('the page shows a second link that opens in the same tab', async ({ page }) => {
  await page.goto(buildLink());

  await page.goto(buildLink({ name: 'Pier 7' }));

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Pier 7');
});

for (const [description, link] of Object.entries(UNREADABLE_LINKS)) {
  test(`the page cannot read ${description}`, async ({ page }) => {
    await page.goto(link);

    await expect(page.getByRole('heading', { level: 1 })).toHaveText("This link can't be read");
  });
}

test('the page suggests updating for a newer version', async ({ page }) => {
  await page.goto(buildLink({ version: 2 }));

  await expect(page.getByText(/update the app/)).toBeVisible();
});

test('the page introduces the app without a fragment', async ({ page }) => {
  await page.goto(LANDING_PAGE_URL);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/private album/);
});
