import {join} from 'node:path';

import {SCENARIOS} from './scenarios';
import {test} from './support/test';
import {waitForStableDom} from './support/waitForStableDom';

const OUTPUT_DIRECTORY = join(__dirname, '../screenshots');
const VIEWPORTS = [
  {width: 320, height: 568},
  {width: 390, height: 844},
];

for (const viewport of VIEWPORTS) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const variant = `${colorScheme}-${viewport.width}x${viewport.height}`;

    test.describe(variant, () => {
      test.use({viewport, colorScheme, deviceScaleFactor: 2});

      for (const scenario of SCENARIOS) {
        test(scenario.name, async ({app, page}) => {
          await app.openApp(scenario.seed);
          await scenario.visitStates(app, async (stateName, visibleText) => {
            await app.getText(visibleText).scrollIntoViewIfNeeded();
            await waitForStableDom(page);
            const fileName = `${scenario.name}-${stateName}.png`;
            await page.screenshot({
              path: join(OUTPUT_DIRECTORY, variant, fileName),
            });
          });
        });
      }
    });
  }
}
