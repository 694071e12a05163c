import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { InboxMessage } from '../../../dev/stack/inbox';
import { INBOX_URL } from './stack';

/** Tests share one server, so each needs an account of its own. */
export function createEmailAddress() {
  return `owner-${randomUUID().slice(0, 6)}@example.com`;
}

export async function readMails(emailAddress: string) {
  const messages: InboxMessage[] = await (await fetch(`${INBOX_URL}/messages`)).json();
  return messages.filter(({ to }) => to === emailAddress);
}

/** Waits until the server has sent `minimumCount` mails to `emailAddress`. */
async function readLatestMail(emailAddress: string, minimumCount = 1) {
  await expect
    .poll(async () => (await readMails(emailAddress)).length)
    .toBeGreaterThanOrEqual(minimumCount);
  return (await readMails(emailAddress)).at(-1)!;
}

export async function readSignInCode(emailAddress: string, minimumCount = 1) {
  const { text } = await readLatestMail(emailAddress, minimumCount);
  return text.match(/\b\d{6}\b/)![0];
}

function getMailComposer(page: Page) {
  return page.getByRole('dialog', { name: 'Mail composer' });
}

/** Waits for the device's mail composer, and returns what it shows. */
export async function readComposedMail(page: Page) {
  const composer = getMailComposer(page);
  return {
    subject: await composer.getByRole('heading').innerText(),
    body: await composer.getByRole('paragraph').innerText(),
    urls: await composer.getByRole('link').allInnerTexts(),
    attachmentNames: await composer.locator('figcaption').allInnerTexts(),
  };
}
