import {expect, test} from './support/test';

test('a logged transaction is in the Ledger after a reload', async ({
  app,
  page,
}) => {
  await app.openApp('empty');
  await app.pressButtons('Cash In', '₱500', 'Save');
  await app.expectText('1 transaction');

  await page.reload();

  await expect(
    page.getByRole('button', {name: /^Cash In of ₱500.00, GCash/}),
  ).toBeVisible();
});

test('acceptance 11: adding, searching and Earnings work with the network off', async ({
  app,
  context,
}) => {
  await app.openApp('empty');
  // The phone bundle contains the chart; the preview downloads it on first use.
  await app.openTab('Earnings');
  await app.page.locator('canvas').waitFor();
  await context.setOffline(true);

  await app.openTab('Add');
  await app.pressButtons('₱500', 'Edit fee', '7');
  await app.enterText('Reference number', 'AB123');
  await app.pressButtons('Save', 'Search');
  await app.enterText('Search', 'ab123');
  await app.expectText('Reference AB123');
  await app.pressButtons('Back');
  await app.openTab('Earnings');

  await app.expectText('Total fees · ₱7.00 more than yesterday');
});

test('the amount, fee, keypad and Save buttons fit a 360×640 screen', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  await app.openApp('empty');

  await app.pressButtons('Cash In');

  for (const name of ['Amount', 'Fee']) {
    await expect(app.getInput(name)).toBeInViewport({ratio: 1});
  }
  for (const name of ['₱500', '1', '0', 'Save & new', 'Save']) {
    await expect(page.getByRole('button', {name, exact: true})).toBeInViewport({
      ratio: 1,
    });
  }
});

test('More fields scrolls to the fields that the keypad covers', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await app.openApp('empty');
  await app.pressButtons('Cash In');
  await expect(app.getInput('Reference number')).not.toBeInViewport();

  await app.pressButtons('More fields');

  await expect(app.getInput('Reference number')).toBeInViewport({ratio: 1});
});

test('a screen that shows a field above the keypad has no More fields key', async ({
  app,
  page,
}) => {
  await app.openApp('empty');

  await app.pressButtons('Cash In');

  await expect(app.getInput('Reference number')).toBeInViewport({ratio: 1});
  await expect(page.getByRole('button', {name: 'More fields'})).toBeHidden();
});

test('Save scrolls an inline error into view', async ({app, page}) => {
  await page.setViewportSize({width: 360, height: 640});
  await app.openApp('empty');
  await app.pressButtons('Cash In');
  await app.enterText('Recipient number', '12345');
  await app.pressButtons('₱500');
  await expect(app.getInput('Recipient number')).not.toBeInViewport();

  await app.pressButtons('Save');

  await expect(app.getText('Enter a valid mobile number')).toBeInViewport({
    ratio: 1,
  });
});

test('a swipe reveals Repeat, which fills the form', async ({app}) => {
  await app.openApp('empty');
  await app.pressButtons('Cash In', '₱500', 'Save');

  await app.swipeRow(/^Cash In of/);
  await app.pressButtons('Repeat');

  await expect(app.getInput('Amount')).toHaveValue('500');
});

test('a tap on the backdrop closes a sheet', async ({app, page}) => {
  await app.openApp('empty');
  await app.pressButtons('Cash In', /^Date and time/);
  await page.getByRole('button', {name: 'Done'}).click({trial: true});

  await page.mouse.click(100, 20);

  await expect(app.getText('Date and time')).toBeHidden();
});

test('a hardware keyboard types the amount and replaces the fee', async ({
  app,
  page,
}) => {
  await app.openApp(100);
  await app.pressButtons('Cash In');

  await app.getInput('Amount').click();
  await page.keyboard.type('1,500');
  await app.pressButtons('Edit fee');
  await page.keyboard.type('15');

  await app.expectText('Collect ₱1,515.00 cash');
});
