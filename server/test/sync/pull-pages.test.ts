import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { MAX_PULL_RECORD_COUNT } from '../../../domain/limits';
import { useTestServer } from '../support/test-server';
import { buildDeletion, buildProgressUpdate } from './support/changes';
import { buildStep } from './support/factories';
import { createSite, writeAsSystem } from './support/site';

const server = useTestServer();

async function createSiteWithManySteps() {
  const site = await createSite(server);
  const fields = buildStep(site.activity.id).patch;
  const steps = await writeAsSystem(server, (writer) =>
    Array.from({ length: MAX_PULL_RECORD_COUNT + 100 }, () =>
      writer.create('step', randomUUID(), fields),
    ),
  );
  return { ...site, steps };
}

test.for(['member', 'planner'])('a %s’s full page has 2,000 records', async (role) => {
  const site = await createSiteWithManySteps();

  const page = await site[role].pullPage();

  expect([Object.values(page.records).flat().length, page.hasMore]).toEqual([2000, true]);
});

test('only the first page of a restarted feed has isReset', async () => {
  const { member } = await createSiteWithManySteps();

  const pages = [await member.pullPage(), await member.pullPage()];

  expect(pages).toMatchObject([
    { isReset: true, hasMore: true },
    { isReset: false, hasMore: false },
  ]);
});

test.for(['member', 'planner'])('a %s’s pages together hold every record', async (role) => {
  const site = await createSiteWithManySteps();

  const records = await site[role].pull();

  expect(site.steps.filter(({ id }) => !records.has(`step/${id}`))).toEqual([]);
});

test('a record edited between two pages arrives with its new values', async () => {
  const { planner, member, activity } = await createSiteWithManySteps();
  await member.pullPage();

  const record = await planner.apply(buildProgressUpdate(activity, 70));

  expect(await member.pullRecord('activity', activity.id)).toEqual(record);
});

test('an unassignment between two pages restarts the feed', async () => {
  const { planner, member, assignment } = await createSiteWithManySteps();
  await member.pullPage();

  await planner.apply(buildDeletion('assignment', assignment));

  const page = await member.pullPage();
  expect([page.isReset, page.records.step]).toEqual([true, undefined]);
});
