import {expect, type Page} from '@playwright/test';

import type {Seed} from '../../dev/seedParameter';
import type {SqlFault} from '../../dev/standIns/sqlFault';

type AccessibleName = string | RegExp;
type ControlRole = 'button' | 'radio' | 'checkbox' | 'switch' | 'tab';

const START_TIME = '2027-01-09T16:15:00+08:00';

export type AppDriver = ReturnType<typeof createAppDriver>;

/** Operates the app by role and accessible name, as a user does. */
export function createAppDriver(page: Page) {
  /** A covered screen stays in the DOM, so only visible text matches. */
  function getText(text: AccessibleName) {
    return page.getByText(text, {exact: true}).filter({visible: true}).first();
  }

  function getInput(name: string) {
    return page.getByRole('textbox', {name, exact: true});
  }

  /** Presses the first match, in the sheet if one is open. */
  async function pressControl(role: ControlRole, name: AccessibleName) {
    const sheet = page.locator('[aria-modal]');
    const scope = (await sheet.count()) > 0 ? sheet : page;
    await scope.getByRole(role, {name, exact: true}).first().click();
  }

  async function pressButtons(...names: AccessibleName[]) {
    for (const name of names) {
      await pressControl('button', name);
    }
  }

  async function openApp(seed: Seed) {
    await page.clock.setSystemTime(START_TIME);
    await page.goto(`/?seed=${seed}`);
    // Seeding is limited only by the test's own timeout.
    await page.getByRole('group', {name: /^Fees today/}).waitFor({timeout: 0});
  }

  async function swipeRow(name: RegExp) {
    const row = page.getByRole('button', {name}).first();
    await row.hover();
    const {x, y, width, height} = (await row.boundingBox())!;
    await page.mouse.move(x + width - 20, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + width - 200, y + height / 2, {steps: 10});
    await page.mouse.up();
  }

  function setSqlFault(sqlFault: SqlFault | null) {
    return page.evaluate(fault => {
      window.sqlFault = fault;
    }, sqlFault);
  }

  return {
    page,
    openApp,
    getText,
    getInput,
    pressControl,
    pressButtons,
    swipeRow,
    openTab: (name: string) => pressControl('tab', name),
    pressKeys: (digits: string) => pressButtons(...digits),
    enterText: (name: string, text: string) => getInput(name).fill(text),
    expectText: (text: AccessibleName) => expect(getText(text)).toBeVisible(),
    delaySql: (sqlPattern: string) =>
      setSqlFault({sqlPattern, errorMessage: null}),
    failSql: (sqlPattern: string, errorMessage = 'disk I/O error') =>
      setSqlFault({sqlPattern, errorMessage}),
    clearSqlFault: () => setSqlFault(null),
  };
}
