import { useNavigation } from '@react-navigation/native';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  ListCardItem,
  QueryBoundary,
  SearchField,
  Stack,
  Text,
  useListContentStyle,
} from '@/components/ui';
import { SPACING } from '@/constants/theme';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { ProjectSummary } from '@/store/queries/projects';
import type { CountedWbsNode } from '@/store/queries/wbs';

import { NodeActionsSheet } from './NodeActionsSheet';
import { ProjectHeader } from './ProjectHeader';
import type { TreeRow } from './tree-rows';
import { PlannedActivityRow, WbsNodeRow } from './TreeRows';
import { useTreeRows, type TreeState } from './use-tree-rows';

const projectText = text.planner.project;

function EmptyTree({ tree, projectId }: { tree: TreeState; projectId: string }): ReactElement {
  const { navigate } = useNavigation();
  const addAction = {
    label: projectText.addFirstActivity,
    onPress: () => navigate('ActivityEditor', { projectId }),
  };
  const clearAction = { label: text.common.clearSearch, onPress: () => tree.setSearch('') };
  return (
    <QueryBoundary query={tree.activityQuery}>
      {() =>
        tree.isSearching ? (
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={text.common.noMatches}
            action={clearAction}
          />
        ) : (
          <EmptyState
            icon="git-branch-outline"
            tone="info"
            title={projectText.emptyTitle}
            message={projectText.emptyMessage}
            action={{ ...addAction, icon: 'add' }}
          />
        )
      }
    </QueryBoundary>
  );
}

interface ProjectTreeProps {
  summary: ProjectSummary;
  nodes: CountedWbsNode[];
}

export function ProjectTree({ summary, nodes }: ProjectTreeProps): ReactElement {
  const { navigate } = useNavigation();
  const { isLicenseInactive } = useProfile();
  const tree = useTreeRows(summary.project, nodes);
  const [selectedNode, setSelectedNode] = useState<CountedWbsNode | null>(null);

  function renderRow({ item: row, index }: ListRenderItemInfo<TreeRow>): ReactElement {
    return (
      <ListCardItem isFirst={index === 0} isLast={index === tree.rows.length - 1}>
        {row.kind === 'node' ? (
          <WbsNodeRow
            row={row}
            onToggle={() => (row.isExpanded ? tree.collapseNode(row.id) : tree.revealNode(row.id))}
            onOpenActions={isLicenseInactive ? undefined : () => setSelectedNode(row.node)}
          />
        ) : (
          <PlannedActivityRow
            row={row}
            hasWbsName={tree.isSearching}
            onPress={() => navigate('ActivityEditor', { activityId: row.id })}
          />
        )}
      </ListCardItem>
    );
  }

  return (
    <>
      <FlashList
        data={tree.rows}
        renderItem={renderRow}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useListContentStyle()}
        ListHeaderComponent={
          <Stack style={styles.header}>
            <ProjectHeader summary={summary} nodes={nodes} />
            {(tree.rows.length > 0 || tree.isSearching) && (
              <SearchField
                value={tree.search}
                onChangeText={tree.setSearch}
                placeholder={projectText.search}
              />
            )}
          </Stack>
        }
        ListEmptyComponent={<EmptyTree tree={tree} projectId={summary.project.id} />}
        ListFooterComponent={
          tree.isTruncated ? (
            <Text variant="caption" align="center" style={styles.footer}>
              {projectText.truncated}
            </Text>
          ) : null
        }
      />
      {selectedNode && (
        <NodeActionsSheet
          node={selectedNode}
          nodes={nodes}
          onReveal={tree.revealNode}
          onClose={() => setSelectedNode(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.sm },
  footer: { paddingTop: SPACING.md },
});
