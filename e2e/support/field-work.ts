import { expect, type Locator, type Page } from '@playwright/test';

import type { Preview } from './preview';

/** Presses the button that is on top; the screens below it stay in the document. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** The cells of an activity's row in the timesheet grid, in day order. */
export function getRowCells(page: Page, activityCode: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${activityCode} .* h(\\..*)?$`) });
}

/** Opens an activity from the list and saves its percent. The activity stays open. */
export async function reportProgress(
  app: Preview,
  activityCode: string,
  percent: number,
): Promise<void> {
  const { page } = app;
  await app.openTab('Activities');
  await page.getByText(`${activityCode} · `).click();
  await page.getByRole('textbox', { name: 'Percent complete' }).fill(`${percent}`);
  await pressButton(page, 'Save update');
  await expect(page.getByText(/^Saved/)).toBeVisible();
}

export async function submitOpenTimesheet(page: Page): Promise<void> {
  await pressButton(page, 'Submit');
  await pressButton(page, 'Submit timesheet');
}
