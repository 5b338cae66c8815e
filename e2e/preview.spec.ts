import {expect, test} from './support/test';

test.use({viewport: {width: 1280, height: 900}});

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
