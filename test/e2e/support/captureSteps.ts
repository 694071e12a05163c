import type { Coordinates } from '@pinfold/domain';
import { test, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { buildJpeg, buildPositionExif } from '../../images';
import { getButton, pickFile, pressButton } from './steps';

function drawLandscape(page: Page, width: number) {
  return page.evaluate((canvasWidth) => {
    const size = { width: canvasWidth, height: canvasWidth * 0.75 };
    const canvas = Object.assign(document.createElement('canvas'), size);
    const context = canvas.getContext('2d', { willReadFrequently: true })!;
    context.scale(canvasWidth / 400, canvasWidth / 400);
    for (const [color, path] of [
      ['#9BDAF2', 'M0 0h400v300H0z'],
      ['#F4FBFF', 'M250 110a30 30 0 1 1 0 1z'],
      ['#6FA093', 'M0 190l110-90 80 70 50-25 60 40 100-55v170H0z'],
      ['#76705A', 'M0 215l70-35 90 45 110-25 130 35v65H0z'],
    ]) {
      context.fillStyle = color;
      context.fill(new Path2D(path));
    }
    return canvas.toDataURL('image/jpeg').split(',')[1];
  }, width);
}

/** Returns the path of a new file in the test's output directory. */
export function writeTestFile(content: Uint8Array | string) {
  const filePath = test.info().outputPath(`${randomUUID()}.jpg`);
  writeFileSync(filePath, content);
  return filePath;
}

/** Writes a 4:3 JPEG, geotagged if `position` is given, and returns its path. */
export async function writePhoto(
  page: Page,
  { position, width = 1000 }: { position?: Coordinates; width?: number } = {},
) {
  const jpeg = Buffer.from(await drawLandscape(page, width), 'base64');
  return writeTestFile(position ? buildJpeg(buildPositionExif(position), jpeg) : jpeg);
}

export async function addFromImage(page: Page, option: 'From photo' | 'Camera', filePath: string) {
  await pressButton(page, 'Add a place');
  await pickFile(getButton(page, new RegExp(`^${option}`)), filePath);
}

export function getCoverImage(page: Page) {
  return page.getByRole('img', { name: 'Cover photo', exact: true }).first();
}

export function listPhotoFileNames(page: Page) {
  return page.evaluate(() => window.previewServices.photoFiles.listFileNames());
}
