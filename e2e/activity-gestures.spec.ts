import type { Locator, Page } from '@playwright/test';

import { expect, test } from './support/test';

async function dragHorizontally(page: Page, element: Locator, distance: number) {
  await element.hover();
  const box = await element.boundingBox();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.down();
  await page.mouse.move(start.x + distance, start.y, { steps: 12 });
  await page.mouse.up();
}

test('a row starts on a swipe right and completes on a swipe left', async ({
  stack,
  seed,
  app,
  page,
}) => {
  await app.signIn(stack, seed.member.user.email);
  const row = page.getByRole('button', { name: /^Strip forms, east wall/ });

  await dragHorizontally(page, row, 150);
  await expect(row).toHaveAccessibleName(/In progress/);
  await dragHorizontally(page, row, -150);

  await expect(page.getByText('A1230 completed today.')).toBeVisible();
  await expect(row).toBeHidden();
  await expect(page.getByRole('tab', { name: 'Steps' })).toBeHidden();
});

test('a short drag changes nothing, and the row opens afterwards', async ({
  stack,
  seed,
  app,
  page,
}) => {
  await app.signIn(stack, seed.member.user.email);
  const row = page.getByRole('button', { name: /^Strip forms, east wall/ });

  await dragHorizontally(page, row, 40);
  await expect(row).toHaveAccessibleName(/Not started/);

  await row.click();
  await expect(page.getByRole('radio', { name: 'Not started' })).toBeChecked();
});

test('dragging the plot moves its pins', async ({ stack, seed, app, page }) => {
  await app.signIn(stack, seed.member.user.email);
  await app.openTab('Map');
  const pin = page.getByRole('button', { name: /^Pin:/ }).first();
  const { x } = await pin.boundingBox();

  await dragHorizontally(page, page.getByText('Positions only, no street map'), 60);

  await expect.poll(async () => (await pin.boundingBox()).x).toBeGreaterThan(x + 30);
});
