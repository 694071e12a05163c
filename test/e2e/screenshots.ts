import { SCENES_BY_TOPIC } from './scenes';
import { openScene, test, waitForStableScreen } from './support';
import { COLOR_SCHEMES, VIEWPORTS } from './support/browser';

function isSelected(variableName: string, value: string | number) {
  return process.env[variableName]?.split(',').includes(String(value)) ?? true;
}

const viewports = [VIEWPORTS.phone, VIEWPORTS.small, VIEWPORTS.tablet].filter(({ width }) =>
  isSelected('WIDTHS', width),
);
const colorSchemes = COLOR_SCHEMES.filter((colorScheme) => isSelected('SCHEMES', colorScheme));

for (const [topic, scenes] of Object.entries(SCENES_BY_TOPIC)) {
  for (const scene of scenes) {
    test(`${topic}/${scene.name}`, async ({ openDevice }) => {
      const page = await openScene(scene, openDevice);

      for (const viewport of viewports) {
        await page.setViewportSize(viewport);
        for (const colorScheme of colorSchemes) {
          await page.emulateMedia({ colorScheme });
          await waitForStableScreen(page);
          await page.screenshot({
            path: `screenshots/${topic}/${scene.name}-${viewport.width}-${colorScheme}.png`,
          });
        }
      }
    });
  }
}
