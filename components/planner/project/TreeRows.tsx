import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnsyncedDot } from '@/components/activities/UnsyncedDot';
import {
  ACTIVITY_STATUS_APPEARANCE,
  Icon,
  IconBadge,
  IconButton,
  ListRow,
  Row,
  Stack,
  Text,
  Touchable,
} from '@/components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { text } from '@/locales';
import { formatDateRange } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

import type { ActivityRow, NodeRow } from './tree-rows';

/** Deeper levels share this indent, so that their text keeps its room. */
const MAX_INDENT_DEPTH = 6;
const MARKER_SIZE = 24;

function getIndentStyle(depth: number): { paddingLeft: number } {
  return { paddingLeft: Math.min(depth, MAX_INDENT_DEPTH) * SPACING.md };
}

interface WbsNodeRowProps {
  row: NodeRow;
  onToggle: () => void;
  /** Undefined while the tree is read-only. */
  onOpenActions?: () => void;
}

export function WbsNodeRow({ row, onToggle, onOpenActions }: WbsNodeRowProps): ReactElement {
  const { node, depth, isExpanded, totalActivityCount } = row;
  return (
    <Row gap="none" style={getIndentStyle(depth)}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.node}>
        <View style={styles.marker}>
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-forward'} size={18} />
        </View>
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong">{node.name}</Text>
          <Text variant="caption">
            {joinDetails(
              text.planner.wbs.path(node.path),
              text.planner.activityCount(totalActivityCount),
            )}
          </Text>
        </Stack>
      </Touchable>
      {onOpenActions && (
        <IconButton
          icon="ellipsis-horizontal"
          color="onSurfaceVariant"
          label={text.planner.wbs.actions(node.name)}
          onPress={onOpenActions}
          style={styles.actions}
        />
      )}
    </Row>
  );
}

interface PlannedActivityRowProps {
  row: ActivityRow;
  /** True outside the tree, where nothing else shows the activity's node. */
  hasWbsName: boolean;
  onPress: () => void;
}

export function PlannedActivityRow({
  row,
  hasWbsName,
  onPress,
}: PlannedActivityRowProps): ReactElement {
  const { activity, depth } = row;
  const { tone, icon } = ACTIVITY_STATUS_APPEARANCE[activity.status];
  const details = joinDetails(
    activity.code,
    hasWbsName && activity.wbsName,
    formatDateRange(activity.plannedStart, activity.plannedFinish),
    activity.hasUnlocatedAddress && text.planner.project.notOnMap,
  );
  return (
    <View style={getIndentStyle(depth)}>
      <ListRow
        title={activity.name}
        subtitle={details}
        aria-label={joinDetails(
          activity.name,
          details,
          text.common.activityStatus[activity.status],
        )}
        leading={
          <IconBadge
            icon={activity.type === 'milestone' ? 'flag' : icon}
            tone={tone}
            size={MARKER_SIZE}
          />
        }
        trailing={activity.hasPendingChanges && <UnsyncedDot />}
        hasChevron
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  node: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.md,
  },
  marker: { width: MARKER_SIZE, alignItems: 'center' },
  actions: { marginRight: -SPACING.md },
});
