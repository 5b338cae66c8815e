import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

/** Fails if axe reports a serious or critical violation on `page`. */
export async function expectNoAccessibilityViolations(
  page: Page,
): Promise<void> {
  const {violations} = await new AxeBuilder({page})
    // Concerns browser keyboards only: a native ScrollView needs no tab stop.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const severeViolations = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html, failureSummary}) => ({id, html, failureSummary})),
    );
  expect(severeViolations).toEqual([]);
}
