import { useState, type ReactElement } from 'react';

import {
  Dropdown,
  Icon,
  ListCard,
  ListRow,
  QueryBoundary,
  SectionHeader,
  Skeleton,
} from '@/components/ui';
import type { CodeType } from '@/domain/records';
import { useActivityFields, useSetCode } from '@/hooks/use-activity-fields';
import { text } from '@/locales';
import type { ActivityField } from '@/store/queries/activity-fields';

import { UdfRow } from './UdfRow';

/** Definitions belong to the organization, so imports can add dozens that an activity never uses. */
const MAX_VISIBLE_UNSET_COUNT = 4;
const detailsText = text.activityDetail.details;

interface ActivityFieldListProps {
  activityId: string;
  isEditable: boolean;
}

function CodeRow({
  activityId,
  field,
  isEditable,
}: ActivityFieldListProps & { field: ActivityField<CodeType> }): ReactElement {
  const setValue = useSetCode(activityId, field);
  const { definition, value } = field;
  return (
    <Dropdown
      variant="row"
      label={definition.name}
      placeholder={text.common.notSet}
      options={definition.values.map((option) => ({ value: option, label: option }))}
      value={value}
      isDisabled={!isEditable}
      onChange={setValue}
      onClear={() => setValue(null)}
    />
  );
}

interface FieldSectionProps<Definition> {
  title: string;
  fields: ActivityField<Definition>[];
  renderField: (field: ActivityField<Definition>) => ReactElement;
}

function FieldSection<Definition>({
  title,
  fields,
  renderField,
}: FieldSectionProps<Definition>): ReactElement | null {
  const setFields = fields.filter((field) => field.value !== null);
  const unsetCount = fields.length - setFields.length;
  const [isExpanded, setIsExpanded] = useState(unsetCount <= MAX_VISIBLE_UNSET_COUNT);
  if (fields.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {(isExpanded ? fields : setFields).map(renderField)}
        {!isExpanded && unsetCount > 0 && (
          <ListRow
            title={detailsText.showUnset(unsetCount)}
            titleColor="accent"
            trailing={<Icon name="chevron-down" size={16} color="accent" />}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListCard>
    </>
  );
}

export function ActivityFieldList(props: ActivityFieldListProps): ReactElement {
  return (
    <QueryBoundary
      query={useActivityFields(props.activityId)}
      skeleton={<Skeleton cardCount={1} />}
    >
      {({ codes, udfs }) => (
        <>
          <FieldSection
            title={detailsText.codes}
            fields={codes}
            renderField={(field) => <CodeRow key={field.definition.id} field={field} {...props} />}
          />
          <FieldSection
            title={detailsText.udfs}
            fields={udfs}
            renderField={(field) => <UdfRow key={field.definition.id} field={field} {...props} />}
          />
        </>
      )}
    </QueryBoundary>
  );
}
