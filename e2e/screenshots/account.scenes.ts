import { expect, scene } from '../support/scene';
import { getProgress } from '@/domain/progress';

scene('sign-in and first sync', async ({ stack, seed, app, page, capture }) => {
  await app.open();
  await expect(page.getByRole('button', { name: 'Try demo' })).toBeVisible();
  await capture('sign-in', { isMainScreen: true });

  await app.goOffline();
  await page.getByRole('textbox', { name: 'Server address' }).fill(stack.serverUrl);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByText(/Server unreachable/)).toBeVisible();
  await capture('sign-in-unreachable');
  await app.goOnline();

  const heldPull = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/changes', (route) => resolve(() => route.abort()), { times: 1 });
  });
  await app.submitSignIn(stack, seed.member.user.email);
  const failPull = await heldPull;
  await capture('first-sync');
  await app.goOffline();
  await failPull();
  await expect(page.getByText('The download stopped')).toBeVisible();
  await capture('first-sync-failed');
});

scene('sync and settings', async ({ stack, seed, app, page, capture }) => {
  async function savePercent(activityName: string, percent: string) {
    await app.openTab('Activities');
    await page.getByRole('button', { name: new RegExp(`^${activityName}`) }).click();
    await page.getByRole('textbox', { name: 'Percent complete' }).fill(percent);
    await page.getByRole('button', { name: 'Save update' }).click();
    await expect(page.getByRole('status')).toBeVisible();
    await expect(page.getByRole('status')).toBeHidden();
    await page.getByRole('button', { name: 'Back' }).click();
  }

  const { planner, member } = seed;
  await app.signIn(stack, member.user.email);
  await app.openTab('Sync');
  await capture('synced', { isMainScreen: true });
  await page.getByRole('button', { name: /^Appearance/ }).click();
  await capture('appearance');
  await page.getByRole('radio', { name: 'System' }).click();

  await app.goOffline();
  const [slab, bolts] = [seed.getActivity('A1210'), seed.getActivity('A1180')];
  await savePercent(slab.name, '60');
  await savePercent(bolts.name, '95');
  await app.openTab('Sync');
  await capture('offline');
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await capture('sign-out-warning');
  await page.getByRole('button', { name: 'Cancel' }).click();

  const progress = getProgress(await planner.getRecord('activity', slab.id));
  await planner.updateRecord('activity', slab.id, { ...progress, percentComplete: 45 });
  await planner.deleteRecord('activity', bolts.id);
  await app.goOnline();
  await expect(page.getByRole('button', { name: 'Keep mine' })).toBeVisible();
  await capture('conflict', { isMainScreen: true });
  await page.getByRole('button', { name: 'Keep mine' }).click();
  await expect(page.getByRole('button', { name: 'Keep mine' })).toBeHidden();
  await capture('rejection');

  await planner.updateRecord('user', member.user.id, { isLicenseActive: false });
  await expect(page.getByText(/read-only/).last()).toBeVisible();
  await capture('license-inactive');
  await stack.queryDatabase('delete from sessions');
  await page.getByRole('button', { name: 'Sync now' }).click();
  await expect(page.getByText('Sign-in expired')).toBeVisible();
  await capture('sign-in-expired');
});

scene('demo settings', async ({ app, page, capture }) => {
  await app.startDemo();
  await app.openTab('Sync');
  await capture('demo');
  await page.getByRole('button', { name: /^Exit demo/ }).click();
  await capture('demo-exit');
});
