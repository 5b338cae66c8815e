import type {Page} from '@playwright/test';

/** React logs an error that a boundary catches; the tests ignore only this one. */
export const RENDER_FAULT_MESSAGE = 'Injected render fault';

/** Makes every later render of a `tagName` element throw. */
export function injectRenderFault(page: Page, tagName: string): Promise<void> {
  return page.evaluate(
    fault => {
      document.createElement = new Proxy(document.createElement, {
        apply(createElement, target, args) {
          if (args[0] === fault.tagName) {
            throw new Error(fault.message);
          }
          return Reflect.apply(createElement, target, args);
        },
      });
    },
    {tagName, message: RENDER_FAULT_MESSAGE},
  );
}
