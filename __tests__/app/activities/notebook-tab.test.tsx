import { screen, waitFor } from '@testing-library/react-native';

import {
  createAssignedActivity,
  pressActivityRow,
  renderActivityDetail,
  replaceText,
} from '@/__tests__/support/activity-detail';
import { openTab, pressButton, renderApp } from '@/__tests__/support/app';
import { setUpTestServer } from '@/__tests__/support/stack';
import { buildCreation, type ApiClient } from '@/dev/stack';
import type { NotebookTopic } from '@/domain/records';

const server = setUpTestServer();

async function renderNotebookTab(role: 'member' | 'planner' = 'member') {
  const { member, activity } = await createAssignedActivity(server);
  const topic = await server.planner.createRecord(
    buildCreation('notebookTopic', { activityId: activity.id, topic: 'Delays', body: 'Rain' }),
  );
  await renderActivityDetail(role === 'planner' ? server.planner : member, activity);
  await openTab('Notebook');
  return { member, topic };
}

async function writeDraft(body: string) {
  await pressButton('Edit Delays');
  await replaceText('Note', body);
  await pressButton('Close');
  await screen.findByText('Draft');
}

async function expectTopics(client: ApiClient, expected: Partial<NotebookTopic>[]) {
  await waitFor(async () =>
    expect(await client.listRecords('notebookTopic')).toMatchObject(expected),
  );
}

it('adds a note from the Status tab', async () => {
  const { member, activity } = await createAssignedActivity(server);
  await renderActivityDetail(member, activity);

  await pressButton('Add note');
  await replaceText('Note', 'The pump arrived late.');
  await pressButton('Save note');

  await expectTopics(member, [{ activityId: activity.id, body: 'The pump arrived late.' }]);
});

it('edits the text of a topic', async () => {
  const { member, topic } = await renderNotebookTab();

  await pressButton('Edit Delays');
  await replaceText('Note', 'Rain, then frost');
  await pressButton('Save note');

  await expectTopics(member, [{ id: topic.id, body: 'Rain, then frost' }]);
  expect(screen.queryByText('Draft')).toBeNull();
});

it('keeps a draft when the app is closed in the middle of typing', async () => {
  const { member, activity } = await createAssignedActivity(server);
  const services = await renderActivityDetail(member, activity);
  await pressButton('Add note');
  await replaceText('Note', 'Half a sentence');

  await renderApp(services);
  await pressActivityRow(activity);
  await pressButton('Add note');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Half a sentence');
});

it('shows the saved text again after the draft is discarded', async () => {
  await renderNotebookTab();
  await writeDraft('Snow');

  await pressButton('Edit Delays');
  await pressButton('Discard');
  await pressButton('Discard draft');

  expect(await screen.findByText('Rain')).toBeOnTheScreen();
});

it('does not overwrite an edit that arrived after the draft began', async () => {
  const { member, topic } = await renderNotebookTab();
  await writeDraft('Snow');
  await server.planner.updateRecord('notebookTopic', topic.id, { body: 'Hail' });

  await pressButton('Edit Delays');
  await pressButton('Save note');

  await screen.findByText('A change to this activity could not be synced');
  await expectTopics(member, [{ body: 'Hail' }]);
});

it('saves a draft as a new note after its topic was deleted', async () => {
  const { member, topic } = await renderNotebookTab();
  await writeDraft('Snow');
  await server.planner.deleteRecord('notebookTopic', topic.id);
  await server.planner.updateRecord('activity', topic.activityId, {
    name: 'Synced after deletion',
  });
  await screen.findByRole('heading', { name: 'Synced after deletion' });

  await pressButton('Edit Delays');
  await pressButton('Save note');

  await expectTopics(member, [{ topic: 'Delays', body: 'Snow' }]);
});

it('lets a planner delete a note', async () => {
  const { member } = await renderNotebookTab('planner');

  await pressButton('Edit Delays');
  await pressButton('Delete note');
  await pressButton('Delete');

  await expectTopics(member, []);
  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});
