import type { Page } from '@playwright/test';

import { pressButton } from '../support/field-work';
import { chooseFiles, drawSitePicture, openActivityTab } from '../support/media';
import { expect, scene } from '../support/scene';

const ACTIVITY_NAME = 'Pour wet well base slab';

function denyPermission(page: Page, name: string) {
  return page.evaluate((value) => localStorage.setItem('deniedPermissions', value), name);
}

function waitForToastEnd(page: Page) {
  return expect(page.getByRole('status')).toBeHidden();
}

function buildPdf(name: string, sizeBytes: number) {
  return { name, mimeType: 'application/pdf', buffer: Buffer.alloc(sizeBytes) };
}

scene('a member’s media', async ({ stack, seed, app, page, capture }) => {
  await app.signIn(stack, seed.member.user.email);
  await openActivityTab(page, ACTIVITY_NAME, 'Media');
  await capture('empty');

  await denyPermission(page, 'camera');
  await pressButton(page, 'Take photo');
  await capture('camera-denied');
  await pressButton(page, 'Open settings');

  await pressButton(page, 'Audio');
  await capture('recorder');
  await pressButton(page, 'Start recording');
  await expect(page.getByText(/^0:0[3-9]$/)).toBeVisible();
  await capture('recording');
  await pressButton(page, 'Stop and attach');
  await chooseFiles(page, 'Gallery', [
    await drawSitePicture(page, 0),
    await drawSitePicture(page, 1),
  ]);
  await expect(page.getByText('Uploaded')).toHaveCount(3);

  const refusal = { code: 'not_assigned', message: 'You are not assigned to this activity' };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route('**/attachments', (route) =>
    route.fulfill({ status: 403, json: refusal, headers }),
  );
  await chooseFiles(page, 'Take photo', [await drawSitePicture(page, 3)]);
  await expect(page.getByText('Failed · Retry')).toBeVisible();
  await app.goOffline();
  await chooseFiles(page, 'Video', [await drawSitePicture(page, 2, 'video/webm')]);
  await expect(page.getByText('1 upload is waiting for a connection')).toBeVisible();
  await waitForToastEnd(page);
  await capture('grid', { isMainScreen: true });
  await page.mouse.wheel(0, 1000);
  await capture('audio');

  await pressButton(page, /^Photo · /);
  await capture('viewer', { isMainScreen: true });
  await pressButton(page, 'Delete photo');
  await capture('delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');
  await pressButton(page, /^Video · /);
  await capture('video');
  await pressButton(page, 'Close');

  await chooseFiles(page, 'Gallery', [
    { name: 'a.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) },
  ]);
  await expect(page.getByText('1 file not attached')).toBeVisible();
  await capture('refused');
  await pressButton(page, 'Done');

  await pressButton(page, 'Back');
  await app.openTab('Sync');
  await capture('queue', { isMainScreen: true });
});

scene('documents', async ({ stack, seed, app, secondApp, page, capture }) => {
  await secondApp.signIn(stack, seed.planner.user.email);
  await openActivityTab(secondApp.page, ACTIVITY_NAME, 'Documents');
  await chooseFiles(secondApp.page, 'Upload file', [
    buildPdf('S-202 Rebar layout rev C.pdf', 2_400_000),
  ]);
  await chooseFiles(secondApp.page, 'Upload file', [buildPdf('Method statement.pdf', 380_000)]);
  await expect(secondApp.page.getByText(/Available offline/)).toHaveCount(2);
  await stack.queryDatabase("update documents set url = $1 where title like '%checklist'", [
    '\\\\fileserver\\riverside\\qa\\pour-checklist.docx',
  ]);

  await app.signIn(stack, seed.member.user.email);
  await openActivityTab(page, ACTIVITY_NAME, 'Documents');
  await pressButton(page, /^Method statement/);
  await expect(page.getByText(/Available offline/)).toBeVisible();
  await capture('documents', { isMainScreen: true });
});

scene('a planner’s documents', async ({ stack, seed, app, page, capture }) => {
  await app.signIn(stack, seed.planner.user.email);
  await openActivityTab(page, ACTIVITY_NAME, 'Documents');
  await app.goOffline();
  await chooseFiles(page, 'Upload file', [buildPdf('S-202 Rebar layout rev C.pdf', 2_400_000)]);
  await expect(page.getByText('Waiting', { exact: true })).toBeVisible();
  await capture('documents-planner', { isMainScreen: true });

  await pressButton(page, 'Add link');
  await page.getByRole('textbox', { name: 'Web address' }).fill('ftp://example.com');
  await pressButton(page, 'Save');
  await capture('add-link');
});

scene('reminders', async ({ stack, seed, app, page, capture }) => {
  await app.signIn(stack, seed.member.user.email);
  await pressButton(page, 'Reminders');
  await capture('reminders-empty');

  await pressButton(page, 'New reminder');
  await page.getByRole('radio', { name: 'Timesheet due' }).click();
  await pressButton(page, /^Timesheet:/);
  await capture('reminder-choices');
  await page
    .getByRole('radio', { name: /^Timesheet .*Due/ })
    .last()
    .click();
  await capture('reminder-new', { isMainScreen: true });
  await pressButton(page, 'Add reminder');
  await expect(page.getByText('1 day before it is due')).toBeVisible();
  await pressButton(page, 'Back');

  await openActivityTab(page, ACTIVITY_NAME, 'Status');
  await pressButton(page, 'Add reminder');
  await page.getByRole('radio', { name: 'Start' }).last().click();
  await pressButton(page, 'Add reminder');
  await expect(page.getByText('Reminder time has passed')).toBeVisible();
  await waitForToastEnd(page);
  await capture('reminder-passed');
  await page.getByRole('radio', { name: 'Finish' }).click();
  await pressButton(page, 'Add reminder');
  await expect(page.getByText(/^Reminder set for/)).toBeVisible();
  await waitForToastEnd(page);
  await capture('reminder-activity', { isMainScreen: true });

  await denyPermission(page, 'calendar');
  await page.getByRole('radio', { name: 'Hours' }).click();
  await pressButton(page, 'Add reminder');
  await expect(page.getByText('Not scheduled', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Reminders');
  await waitForToastEnd(page);
  await capture('reminders', { isMainScreen: true });
});
