import type { PermissionName, PermissionStatus, PositionResult } from '@pinfold/services';
import type { Locator, Page } from '@playwright/test';
import { readFileSync } from 'node:fs';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function pressBackButton(page: Page) {
  await page.keyboard.press('Escape');
}

/** Presses `control`, and answers the picker or the camera that it opens with `filePath`. */
export async function pickFile(control: Locator, filePath: string) {
  const [fileChooser] = await Promise.all([
    control.page().waitForEvent('filechooser'),
    control.click(),
  ]);
  await fileChooser.setFiles(filePath);
}

async function dispatchDragEvent(page: Page, eventName: string, bytes: Buffer) {
  const dataTransfer = await page.evaluateHandle(async (base64) => {
    const blob = await (await fetch(`data:image/jpeg;base64,${base64}`)).blob();
    const transfer = new DataTransfer();
    transfer.items.add(new File([blob], 'dropped'));
    return transfer;
  }, bytes.toString('base64'));
  await page
    .getByTestId('image-drop-target')
    .filter({ visible: true })
    .dispatchEvent(eventName, { dataTransfer });
}

export async function dragFileOverTarget(page: Page) {
  await dispatchDragEvent(page, 'dragover', Buffer.alloc(0));
}

export async function dropFile(page: Page, filePath: string) {
  await dispatchDragEvent(page, 'drop', readFileSync(filePath));
}

/** Changes the permission as the system settings would, and returns to the app. */
export async function setPermission(page: Page, name: PermissionName, status: PermissionStatus) {
  await page.evaluate(
    (statuses) => {
      Object.assign(window.previewServices.permissions.statuses, statuses);
      window.previewServices.lifecycle.emitForeground();
    },
    { [name]: status },
  );
}

/** With `pending`, position requests never settle. */
export async function setPositionResult(page: Page, positionResult: PositionResult | 'pending') {
  await page.evaluate((result) => {
    window.previewServices.positionProvider.result =
      result === 'pending' ? new Promise(() => undefined) : result;
  }, positionResult);
}

export async function goOffline(page: Page) {
  await page.evaluate(() => window.previewServices.network.setState({ isOnline: false }));
}

export async function goOnline(page: Page) {
  await page.evaluate(() => window.previewServices.network.setState({ isOnline: true }));
}

export async function failStorageWrites(page: Page) {
  await page.evaluate(() => window.previewServices.keyValueStore.failWritesAfter(0));
}

/** Delivers `linkUrl` to the running app. */
export async function openLink(page: Page, linkUrl: string) {
  await page.evaluate((url) => window.previewServices.links.emitUrl(url), linkUrl);
}
