import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import {
  createResourceOptions,
  describeResource,
  getResourceName,
} from '@/components/planner/options';
import { ResourceAvatar } from '@/components/planner/ResourceAvatar';
import { Dropdown, DropdownSheet, IconButton, ListCard, ListRow } from '@/components/ui';
import { useResources } from '@/hooks/use-people';
import { text } from '@/locales';
import type { ActivityDraft } from '@/utils/activity-draft';

import { ListSection } from './ListSection';

const resourcesText = text.planner.activity.resources;

export function ResourceSection(): ReactElement {
  const { control } = useFormContext<ActivityDraft>();
  const { field: ids } = useController({ control, name: 'resourceIds' });
  const { field: primary } = useController({ control, name: 'primaryResourceId' });
  const [isAdding, setIsAdding] = useState(false);
  const resources = useResources().data ?? [];
  const assigned = resources.filter(({ resource }) => ids.value.includes(resource.id));
  const unassigned = resources.filter(({ resource }) => !ids.value.includes(resource.id));

  function addResource(resourceId: string): void {
    if (ids.value.length === 0) {
      primary.onChange(resourceId);
    }
    ids.onChange([...ids.value, resourceId]);
  }

  function removeResource(resourceId: string): void {
    const remainingIds = ids.value.filter((id) => id !== resourceId);
    if (primary.value === resourceId) {
      primary.onChange(remainingIds[0] ?? null);
    }
    ids.onChange(remainingIds);
  }

  return (
    <>
      <ListSection
        title={resourcesText.title}
        addLabel={resourcesText.add}
        addHint={ids.value.length === 0 ? resourcesText.empty : undefined}
        onAdd={() => setIsAdding(true)}
      >
        {assigned.map((row) => (
          <ListRow
            key={row.resource.id}
            title={getResourceName(row)}
            subtitle={describeResource(row)}
            leading={<ResourceAvatar row={row} size={32} />}
            trailingControl={
              <IconButton
                icon="close"
                color="onSurfaceVariant"
                label={text.planner.removeItem(getResourceName(row))}
                onPress={() => removeResource(row.resource.id)}
              />
            }
          />
        ))}
      </ListSection>
      {assigned.length > 0 && (
        <ListCard>
          <Dropdown
            variant="row"
            label={resourcesText.primary}
            placeholder={text.common.notSet}
            options={createResourceOptions(assigned)}
            value={primary.value}
            onChange={primary.onChange}
            onClear={() => primary.onChange(null)}
          />
        </ListCard>
      )}
      {isAdding && (
        <DropdownSheet
          title={resourcesText.add}
          options={createResourceOptions(unassigned)}
          value={null}
          emptyMessage={resourcesText.allAssigned}
          onSelect={addResource}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
