import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'menuitem', 'radio', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'button',
  'input',
  'textarea',
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();

export async function findSeriousViolations(page: Page) {
  // Legacy mode saves opening a second page, which only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
}

export function findSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      (controls as HTMLElement[])
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ ariaLabel, innerText, offsetWidth, offsetHeight }) =>
            `${ariaLabel ?? innerText}: ${offsetWidth} × ${offsetHeight}`,
        ),
    MIN_TARGET_SIZE,
  );
}
