import type { Coordinates, MapCamera } from '@pinfold/domain';
import { expect, type Locator, type Page } from '@playwright/test';

const LONG_PRESS_MS = 700;

interface Point {
  x: number;
  y: number;
}

/** The map of the frontmost screen. */
export function getMap(page: Page) {
  return page.getByTestId('map').filter({ has: page.getByRole('region') });
}

/** Leaves maps that load from now on nothing to draw except the app's markers. */
export async function emptyMapTiles(page: Page) {
  await page.route('**/tiles/**', (route) => route.fulfill({ status: 204 }));
}

/** Resolves at once on a screen without a map. */
export async function waitForMap(page: Page) {
  await expect(getMap(page).and(page.locator(':not([data-idle=true])'))).toHaveCount(0, {
    timeout: 60_000,
  });
}

export async function getMapCamera(page: Page): Promise<MapCamera> {
  await getMap(page).waitFor();
  await waitForMap(page);
  return JSON.parse((await getMap(page).getAttribute('data-camera'))!);
}

function projectToWorld({ latitude, longitude }: Coordinates, zoom: number): Point {
  const worldSize = 256 * 2 ** zoom;
  const mercatorY = Math.asinh(Math.tan((latitude * Math.PI) / 180));
  return { x: (longitude / 360) * worldSize, y: (-mercatorY / (2 * Math.PI)) * worldSize };
}

/** Returns where `coordinates`, by default the map's center, lie in the window. */
export async function getMapPoint(page: Page, coordinates?: Coordinates): Promise<Point> {
  const { center, zoom } = await getMapCamera(page);
  const { x, y, width, height } = (await getMap(page).boundingBox())!;
  const origin = projectToWorld(center, zoom);
  const target = projectToWorld(coordinates ?? center, zoom);
  return { x: x + width / 2 + target.x - origin.x, y: y + height / 2 + target.y - origin.y };
}

export async function pressMap(page: Page, coordinates?: Coordinates) {
  const { x, y } = await getMapPoint(page, coordinates);
  await page.mouse.click(x, y);
}

export async function longPressMap(page: Page, coordinates?: Coordinates) {
  const { x, y } = await getMapPoint(page, coordinates);
  await page.mouse.move(x, y);
  await page.mouse.down();
  // A timer in the page cannot overtake the map's own, however busy the machine is.
  await page.evaluate(
    (delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)),
    LONG_PRESS_MS,
  );
  await page.mouse.up();
}

export async function dragElement(element: Locator, offset: Point) {
  const { mouse } = element.page();
  await element.hover();
  const { x, y, width, height } = (await element.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 6 });
  await mouse.up();
}
