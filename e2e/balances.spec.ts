import {expect, test} from './support/test';

test('a day from starting balances ends in a count that is ₱100 short', async ({
  app,
  page,
}) => {
  await app.openApp('empty');
  await app.openTab('Settings');
  await app.pressButtons(/^Balances/, 'Enter starting balances');
  await app.enterText('You counted, Cash drawer', '10,000');
  await app.enterText('You counted, GCash', '20000');
  await app.pressButtons('Save count', 'Move money');
  await app.enterText('Amount', '2000');
  await app.enterText('Cost', '20');
  await app.pressButtons('Save');
  await app.expectText('You should have');
  await app.pressButtons('Back');
  await app.openTab('Ledger');
  await app.pressButtons('Cash In', '₱1,000', 'Edit fee', '1', '5', 'Save');
  await app.pressButtons('Cash Out', '₱500', 'Edit fee', '1', '0', 'Save');

  // Drawer: 10,000 - 2,020 + 1,015 - 490. GCash: 20,000 + 2,000 - 1,000 + 500.
  await app.pressButtons(
    'Balances, Cash drawer ₱8,505.00, GCash ₱21,500.00',
    'Close the day',
  );
  await app.enterText('You counted, Cash drawer', '8405');
  await app.enterText('You counted, GCash', '21500');
  await app.pressButtons('Save count', 'Share');

  const sharedText = page.getByRole('dialog', {name: 'Shared text'});
  await expect(sharedText).toContainText(
    'Cash drawer: ₱8,405.00 (₱100.00 short)',
  );
  await expect(sharedText).toContainText('GCash: ₱21,500.00 (matches)');
});
