import {expect, test} from './support/test';

test.use({viewport: {width: 1280, height: 720}});

test('a wide window opens a fresh install inside the phone frame', async ({
  page,
}) => {
  await page.goto('/');

  await expect(
    page.frameLocator('iframe').getByText('No transactions yet'),
  ).toBeVisible();
});

test('the Sample data control fills the framed app', async ({page}) => {
  await page.goto('/');

  await page.getByRole('button', {name: 'Sample data'}).click();

  await expect(
    page.frameLocator('iframe').getByText('Cash drawer'),
  ).toBeVisible({timeout: 90_000});
});

test('a transaction can be logged inside the phone frame', async ({page}) => {
  const frame = page.frameLocator('iframe');
  await page.goto('/');

  for (const name of ['Cash In', '₱500', 'Save']) {
    await frame.getByRole('button', {name, exact: true}).click();
  }

  await expect(frame.getByText('1 transaction')).toBeVisible();
});
