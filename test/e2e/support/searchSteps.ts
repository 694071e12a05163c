import type { Page } from '@playwright/test';
import { pressButton } from './steps';

export async function searchLocations(page: Page, query: string) {
  await pressButton(page, 'Search places or addresses');
  await page.getByRole('searchbox').fill(query);
}

export async function searchAddresses(page: Page, query: string) {
  await searchLocations(page, query);
  await pressButton(page, /^Search addresses/);
}
