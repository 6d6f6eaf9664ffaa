import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, Icon, IconBadge, ListCard, ListRow, SectionHeader, Text } from '@/components/ui';
import { canUpdateAssignment } from '@/domain/permissions';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { AssignedResource } from '@/store/queries/activity-children';
import type { ActivityDetail } from '@/store/queries/activity-detail';

import { AssignmentSheet } from './AssignmentSheet';
import { formatAssignmentProgress } from './format-assignment';

const resourcesText = text.activityDetail.resources;

function ResourceBadge({ row, isOwn }: { row: AssignedResource; isOwn: boolean }): ReactElement {
  switch (row.resource.type) {
    case 'labor':
      return <Avatar name={row.displayName} tone={isOwn ? 'accent' : 'info'} />;
    case 'equipment':
      return <IconBadge icon="construct-outline" tone="warning" />;
    case 'material':
      return <IconBadge icon="cube-outline" tone="neutral" />;
  }
}

function LockIcon(): ReactElement {
  return (
    <View accessible role="img" aria-label={resourcesText.readOnly}>
      <Icon name="lock-closed-outline" size={16} color="onSurfaceVariant" />
    </View>
  );
}

export function ResourceList({ detail }: { detail: ActivityDetail }): ReactElement {
  const { user } = useProfile();
  const [editedRow, setEditedRow] = useState<AssignedResource | null>(null);
  const rows = detail.assignedResources;

  function isRowEditable({ assignment }: AssignedResource): boolean {
    return detail.isEditable && canUpdateAssignment(user, assignment, detail.isAssigned);
  }

  return (
    <>
      <SectionHeader title={resourcesText.title} />
      <ListCard>
        {rows.length === 0 && <ListRow title={resourcesText.empty} titleColor="onSurfaceVariant" />}
        {rows.map((row) => {
          const { assignment, resource, displayName } = row;
          const isOwn = resource.id === user.resourceId;
          return (
            <ListRow
              key={assignment.id}
              leading={<ResourceBadge row={row} isOwn={isOwn} />}
              title={isOwn ? resourcesText.ownName(displayName) : displayName}
              subtitle={formatAssignmentProgress(row)}
              trailing={isRowEditable(row) ? undefined : <LockIcon />}
              onPress={isRowEditable(row) ? () => setEditedRow(row) : undefined}
            />
          );
        })}
      </ListCard>
      {detail.isEditable && !rows.every(isRowEditable) && (
        <Text variant="caption">{resourcesText.leadOnly}</Text>
      )}
      {editedRow && <AssignmentSheet {...editedRow} onClose={() => setEditedRow(null)} />}
    </>
  );
}
