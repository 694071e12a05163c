import type { Page } from '@playwright/test';
import { createEmailAddress, readMails, readSignInCode } from './mailSteps';
import { openTab, pressButton } from './steps';

export async function waitForText(page: Page, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function openSignIn(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Sync off/);
}

export async function submitEmail(page: Page, email: string) {
  await openSignIn(page);
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send code');
}

export async function enterCode(page: Page, code: string) {
  await page.getByLabel('Six-digit code').click();
  await page.keyboard.type(code);
}

/** Enters the code that the server mails to `email`. */
export async function submitCredentials(page: Page, email = createEmailAddress()) {
  const mailCount = (await readMails(email)).length;
  await submitEmail(page, email);
  await enterCode(page, await readSignInCode(email, mailCount + 1));
}

/** Ends on Settings, after the first sync. */
export async function signIn(page: Page, email?: string) {
  await submitCredentials(page, email);
  await waitForText(page, 'Up to date');
}

/** Starts on a tab, and ends on the location's Detail. */
export async function editLocationField(page: Page, name: RegExp, label: string, text: string) {
  await openTab(page, 'Last Added');
  await pressButton(page, name);
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
  await pressButton(page, 'Save');
  await page.getByRole('button', { name: 'Delete place' }).waitFor();
}
