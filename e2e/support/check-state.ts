import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';
import { resolve } from 'node:path';

const SCREENSHOT_DIRECTORY = resolve(__dirname, '../../screenshots');

/** Saves the page as `screenshots/<project>/<stateName>.png`, and expects no serious accessibility violation. */
export async function checkState(page: Page, stateName: string) {
  await page.screenshot({
    path: `${SCREENSHOT_DIRECTORY}/${test.info().project.name}/${stateName}.png`,
    animations: 'disabled',
  });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.failureSummary}`),
    );
  expect.soft(seriousViolations, `Accessibility violations in state "${stateName}"`).toEqual([]);
}
