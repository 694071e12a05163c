import type { Page } from '@playwright/test';
import { encodeTestPayload } from '../../builders/sharing';
import { API_URL } from './stack';
import { openTab, pressButton } from './steps';

export const LANDING_PAGE_URL = `${API_URL}/import`;

const PAYLOAD = {
  name: 'Harbour Café',
  lat: 41.8877,
  lng: -87.6142,
  address: '401 E Riverwalk, Chicago',
  homepage: 'https://harbourcafe.example',
  phone: '+1 312 555 0142',
  infoText: 'Ask for the table by the window. The custard tarts come out warm at ten.',
  categoryName: 'Cafés',
};

export function buildLink(payloadOverrides = {}) {
  return `${LANDING_PAGE_URL}#${encodeTestPayload({ ...PAYLOAD, ...payloadOverrides })}`;
}

export async function openCoordinateEntry(page: Page) {
  await pressButton(page, 'Add a place');
  await pressButton(page, /Enter coordinates/);
  await page.getByLabel('Latitude').waitFor();
}

export async function enterCoordinates(page: Page, latitude: string, longitude: string) {
  await openCoordinateEntry(page);
  await page.getByLabel('Latitude').fill(latitude);
  await page.getByLabel('Longitude').fill(longitude);
}

export async function pasteCoordinates(page: Page, text: string) {
  await page.evaluate((clipboardText) => navigator.clipboard.writeText(clipboardText), text);
  await pressButton(page, 'Paste coordinates or a map link');
}

export async function shareLocation(page: Page, name: RegExp) {
  await openTab(page, 'Last Added');
  await pressButton(page, name);
  await pressButton(page, 'Share');
  await page.getByRole('dialog').waitFor();
}

export async function shareAllLocations(page: Page) {
  await openTab(page, 'Last Added');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Share');
  await page.getByRole('dialog').waitFor();
}
