import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Stack } from '@/dev/stack';
import { SERVER_DIRECTORY } from '@/dev/stack/server-process';

export const DESKTOP_VIEWPORT = { width: 1280, height: 860 };

export function readScheduleFixture(fileName: string): string {
  return readFileSync(path.join(SERVER_DIRECTORY, 'test/fixtures', fileName), 'utf8');
}

export async function signInToPlannerPage(page: Page, stack: Stack, email: string): Promise<void> {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(`${stack.serverUrl}/planner`);
  await page.getByLabel('E-mail address').fill(email);
  const code = await stack.inbox.receiveSignInCode(email, () =>
    page.getByRole('button', { name: 'Send code' }).click(),
  );
  await page.getByLabel('Sign-in code').fill(code);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await waitForTitle(page, 'Planner');
}

export async function waitForTitle(page: Page, title: string): Promise<void> {
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title, { timeout: 60_000 });
}

export async function uploadSchedule(
  page: Page,
  name: string,
  content: string | Buffer,
): Promise<void> {
  await page.waitForLoadState();
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await page.getByLabel('Schedule file').setInputFiles(file);
}

/** Confirms the preview and returns to the first page. */
export async function applyPreview(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Import' }).click();
  await waitForTitle(page, 'Imported');
  await page.getByRole('link', { name: 'Done' }).click();
  await waitForTitle(page, 'Planner');
}
