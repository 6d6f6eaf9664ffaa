import { expect, scene } from '../support/scene';

scene('a lead’s map', async ({ stack, seed, app, page, capture }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  await app.signIn(stack, seed.lead.user.email);
  await app.openTab('Map');
  await expect(getButton(/^Pin:/).first()).toBeVisible();
  await capture('pins', { isMainScreen: true });

  await getButton('Project').click();
  await page.getByRole('radio', { name: /^Riverside/ }).click();
  await capture('project-pins');
  await getButton('Location').click();
  await page.getByRole('radio', { name: /^Gate 2/ }).click();
  await expect(getButton(/^Pin:/)).toHaveCount(1);
  await getButton(/^Pin:/).click();
  await capture('card', { isMainScreen: true });
  await getButton(/activities here$/).click();
  await capture('same-spot');
  await page.getByRole('radio', { name: /^Pour wet well base slab/ }).click();

  await getButton('Open').click();
  await getButton(/map/i).click();
  await expect(getButton('Navigate')).toBeVisible();
  await capture('activity', { isMainScreen: true });
});

scene('the empty demo', async ({ app, capture }) => {
  await app.startDemo();
  await app.openTab('Map');
  await capture('empty');
});
