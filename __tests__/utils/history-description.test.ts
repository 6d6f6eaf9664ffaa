import { describeHistoryEntry } from '@/utils/history-description';

const entry = { recordName: null, oldValues: {}, newValues: {} };

it('lists the changed fields that users know, with both values', () => {
  const description = describeHistoryEntry({
    ...entry,
    entity: 'activity',
    action: 'updated',
    oldValues: { status: 'in_progress', completedAt: null },
    newValues: { status: 'completed', completedAt: '2027-03-05T16:00:00.000Z' },
  });

  expect(description.changes).toEqual([
    { label: 'Status', oldText: 'In progress', newText: 'Completed' },
  ]);
});

it('shows the text of a new note once, under its topic', () => {
  const description = describeHistoryEntry({
    ...entry,
    entity: 'notebookTopic',
    action: 'created',
    recordName: 'Delays',
    newValues: { topic: 'Delays', body: 'Rain' },
  });

  expect(description).toEqual({
    title: 'Added note: Delays',
    changes: [{ label: 'Note', oldText: null, newText: 'Rain' }],
  });
});

it('names an attachment by its kind', () => {
  const description = describeHistoryEntry({
    ...entry,
    entity: 'attachment',
    action: 'deleted',
    recordName: 'image',
  });

  expect(description.title).toBe('Removed a photo');
});
