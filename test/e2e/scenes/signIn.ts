import type { Page } from '@playwright/test';
import { goOffline, type Scene } from '../support';
import { enterCode, openSignIn, submitEmail, waitForText } from '../support/syncSteps';

const EMAIL = 'owner@example.com';

function refuseRequests(page: Page, path: string, status: number, code: string) {
  const response = { status, json: { code }, headers: { 'Retry-After': '900' } };
  return page.route(`**/api/${path}`, (route) => route.fulfill(response));
}

async function openCodeEntry(page: Page, email = EMAIL) {
  await page.route('**/api/auth/code', (route) => route.fulfill({ status: 204 }));
  await submitEmail(page, email);
  await waitForText(page, 'Check your e-mail');
}

function defineRefusedCodeScene(name: string, status: number, code: string): Scene {
  return {
    name,
    setUp: async (page) => {
      await refuseRequests(page, 'auth/verify', status, code);
      await openCodeEntry(page);
      await enterCode(page, '481927');
      await page.getByRole('alert').waitFor();
    },
  };
}

export const signInScenes: Scene[] = [
  { name: 'sign-in', setUp: openSignIn },
  {
    name: 'sign-in-invalid-address',
    setUp: async (page) => {
      await submitEmail(page, 'owner@example');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'sign-in-throttled',
    setUp: async (page) => {
      await refuseRequests(page, 'auth/code', 429, 'rate_limited');
      await submitEmail(page, EMAIL);
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'code-partial',
    setUp: async (page) => {
      await openCodeEntry(page, 'maria.fernanda.albuquerque.de.sousa@mail.university.example.com');
      await enterCode(page, '481');
    },
  },
  defineRefusedCodeScene('code-wrong', 400, 'code_incorrect'),
  defineRefusedCodeScene('code-expired', 400, 'code_expired'),
  defineRefusedCodeScene('code-locked', 429, 'address_locked'),
  {
    name: 'code-offline',
    setUp: async (page) => {
      await openCodeEntry(page);
      await goOffline(page);
      await enterCode(page, '481927');
      await page.getByRole('alert').waitFor();
    },
  },
];
