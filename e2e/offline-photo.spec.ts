import { chooseFiles, drawSitePicture, openActivityTab } from './support/media';
import { expect, test } from './support/test';

const ACTIVITY_NAME = 'Pour wet well base slab';

test('a photo attached offline reaches a second user after reconnecting', async ({
  stack,
  seed,
  app,
  secondApp,
}) => {
  await app.signIn(stack, seed.member.user.email);
  await openActivityTab(app.page, ACTIVITY_NAME, 'Media');
  const photo = await drawSitePicture(app.page);
  await app.goOffline();

  await chooseFiles(app.page, 'Take photo', [photo]);
  await expect(app.page.getByText('1 upload is waiting for a connection')).toBeVisible();
  expect(await seed.planner.listRecords('attachment')).toEqual([]);
  await app.goOnline();
  await expect(app.page.getByText('Uploaded')).toBeVisible();

  await secondApp.signIn(stack, seed.lead.user.email);
  await openActivityTab(secondApp.page, ACTIVITY_NAME, 'Media');
  const image = secondApp.page
    .getByRole('button', { name: new RegExp(`^Photo · ${seed.member.user.name}`) })
    .locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 1200);
  const shownBytes = await image.evaluate(async (element: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(element.src)).arrayBuffer()),
  ]);
  expect(photo.buffer.equals(Buffer.from(shownBytes))).toBe(true);
});
