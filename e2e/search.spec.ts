import {expect, test} from './support/test';
import {waitForStableDom} from './support/waitForStableDom';

test('returning from a result keeps the query and the scroll position', async ({
  app,
  page,
}) => {
  const readCenterRowLabel = () =>
    page.evaluate(
      () =>
        document.elementFromPoint(195, 500)?.closest('[role=button]')
          ?.ariaLabel,
    );
  await app.openApp(100);
  await app.pressButtons('Search');
  await app.enterText('Search', '09');
  await app.expectText('09');
  await waitForStableDom(page);
  const unscrolledLabel = await readCenterRowLabel();
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 2_000);
  await expect.poll(readCenterRowLabel).not.toBe(unscrolledLabel);
  await waitForStableDom(page);
  const scrolledLabel = await readCenterRowLabel();

  await page.mouse.click(195, 500);
  await app.expectText('Repeat');
  await app.pressButtons('Back');

  await expect(app.getInput('Search')).toHaveValue('09');
  await expect.poll(readCenterRowLabel).toBe(scrolledLabel);
});
