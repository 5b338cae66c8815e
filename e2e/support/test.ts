import {test as baseTest, expect} from '@playwright/test';

import {type AppDriver, createAppDriver} from './appDriver';
import {RENDER_FAULT_MESSAGE} from './renderFault';

export {expect};

/**
 * Playwright's `test`, which also fails on an uncaught error, a console error
 * or a request to another origin, in any page of the browser context.
 */
export const test = baseTest.extend<{app: AppDriver; errorGuard: void}>({
  app: ({page}, runTest) => runTest(createAppDriver(page)),
  errorGuard: [
    async ({context, baseURL}, runTest) => {
      const errors: string[] = [];
      context.on('weberror', webError => {
        const {stack, message} = webError.error();
        errors.push(`Uncaught error: ${stack || message}`);
      });
      context.on('console', message => {
        if (
          message.type() === 'error' &&
          !message.text().includes(RENDER_FAULT_MESSAGE)
        ) {
          errors.push(`console.error: ${message.text()}`);
        }
      });
      await context.route(
        url => url.origin !== baseURL,
        route => {
          errors.push(`Cross-origin request: ${route.request().url()}`);
          return route.abort();
        },
      );

      await runTest();

      expect(errors).toEqual([]);
    },
    {auto: true},
  ],
});
