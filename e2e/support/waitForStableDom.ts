import type {Page} from '@playwright/test';

// Frames instead of milliseconds, so that a slow machine waits longer.
const STABLE_FRAME_COUNT = 20;

/** Resolves once transitions and list layout have stopped changing the DOM. */
export async function waitForStableDom(page: Page): Promise<void> {
  await page.evaluate(async stableFrameCount => {
    let unchangedFrameCount = 0;
    const observer = new MutationObserver(() => {
      unchangedFrameCount = 0;
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    while (unchangedFrameCount < stableFrameCount) {
      await new Promise(requestAnimationFrame);
      unchangedFrameCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
