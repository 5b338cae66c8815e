import {SCENARIOS} from './scenarios';
import {expectNoAccessibilityViolations} from './support/accessibility';
import {test} from './support/test';
import {waitForStableDom} from './support/waitForStableDom';

for (const scenario of SCENARIOS) {
  test(`axe finds no serious violation in the ${scenario.name} states`, async ({
    app,
    page,
  }) => {
    test.slow();
    await app.openApp(scenario.seed);

    await scenario.visitStates(app, (stateName, visibleText) =>
      test.step(stateName, async () => {
        await app.expectText(visibleText);
        await waitForStableDom(page);
        await expectNoAccessibilityViolations(page);
      }),
    );
  });
}
