import { SCENES_BY_TOPIC } from './scenes';
import { emptyMapTiles, expect, openScene, test, waitForStableScreen } from './support';
import { findSeriousViolations, findSmallTargets } from './support/audit';
import { COLOR_SCHEMES } from './support/browser';

for (const [topic, scenes] of Object.entries(SCENES_BY_TOPIC)) {
  for (const scene of scenes) {
    test(`${topic}/${scene.name} is accessible`, async ({ openDevice }) => {
      const page = await openScene(scene, openDevice);
      // axe cannot see into the map, so the second theme need not draw it.
      await emptyMapTiles(page);

      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await waitForStableScreen(page);
        expect
          .soft(await findSeriousViolations(page), `axe violations, ${colorScheme}`)
          .toEqual([]);
      }
      expect(await findSmallTargets(page), 'targets under 44 pt').toEqual([]);
    });
  }
}
