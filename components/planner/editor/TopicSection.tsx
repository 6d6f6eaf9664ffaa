import type { ReactElement } from 'react';
import { useController, useForm, useFormContext } from 'react-hook-form';

import { requireText } from '@/components/planner/form-rules';
import { FormTextField, ListRow } from '@/components/ui';
import { text } from '@/locales';
import type { ActivityDraft, TopicDraft } from '@/utils/activity-draft';

import { DraftItemSheet } from './DraftItemSheet';
import { ListSection } from './ListSection';
import { useDraftList, type ItemSheetProps } from './use-draft-list';

const MAX_EXCERPT_LENGTH = 80;
const topicsText = text.planner.activity.topics;

function formatExcerpt(body: string): string {
  const characters = [...body.replace(/\s+/g, ' ')];
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt}…` : excerpt;
}

function TopicSheet({ item, onSave, ...sheetProps }: ItemSheetProps<TopicDraft>): ReactElement {
  const isNew = !sheetProps.onRemove;
  const { control, formState, handleSubmit } = useForm({ defaultValues: item });
  const saveTopic = handleSubmit(({ id, topic, body }) =>
    onSave({ id, topic: topic.trim(), body: body.trim() }),
  );
  return (
    <DraftItemSheet
      {...sheetProps}
      title={isNew ? topicsText.add : topicsText.edit}
      removeLabel={topicsText.remove}
      isDirty={formState.isDirty}
      onSave={saveTopic}
    >
      <FormTextField
        autoFocus={isNew}
        control={control}
        name="topic"
        rules={requireText(topicsText.topicRequired)}
        label={topicsText.topic}
      />
      <FormTextField multiline control={control} name="body" label={topicsText.body} />
    </DraftItemSheet>
  );
}

export function TopicSection(): ReactElement {
  const { control } = useFormContext<ActivityDraft>();
  const { value: topics, onChange } = useController({ control, name: 'topics' }).field;
  const { sheetProps, openItem, createId } = useDraftList(topics, onChange);
  return (
    <>
      <ListSection
        title={topicsText.title}
        addLabel={topicsText.add}
        onAdd={() => openItem({ id: createId(), topic: '', body: '' })}
      >
        {topics.map((topic) => (
          <ListRow
            key={topic.id}
            title={topic.topic}
            subtitle={formatExcerpt(topic.body)}
            onPress={() => openItem(topic)}
          />
        ))}
      </ListSection>
      {sheetProps && <TopicSheet {...sheetProps} />}
    </>
  );
}
