import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DeleteButton } from '@/components/planner/DeleteButton';
import { Divider, Icon, ListRow, Sheet, Stack } from '@/components/ui';
import { useDeleteWbsNode } from '@/hooks/use-wbs';
import { text } from '@/locales';
import type { CountedWbsNode } from '@/store/queries/wbs';

import { NodeLocationSheet } from './NodeLocationSheet';
import { NodeMoveActions } from './NodeMoveActions';
import { WbsNodeSheet } from './WbsNodeSheet';

const wbsText = text.planner.wbs;

interface NodeActionsSheetProps {
  node: CountedWbsNode;
  nodes: CountedWbsNode[];
  /** Shows the content of a node that has gained a row. */
  onReveal: (nodeId: string) => void;
  onClose: () => void;
}

export function NodeActionsSheet({
  node,
  nodes,
  onReveal,
  onClose,
}: NodeActionsSheetProps): ReactElement {
  const { navigate } = useNavigation();
  const deletion = useDeleteWbsNode();
  const [openSheet, setOpenSheet] = useState<'child' | 'rename' | 'location' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const routeParams = { projectId: node.projectId, wbsId: node.id };

  function revealAndClose(nodeId: string): void {
    onReveal(nodeId);
    onClose();
  }

  function addActivity(): void {
    revealAndClose(node.id);
    navigate('ActivityEditor', routeParams);
  }

  function assignPeople(): void {
    onClose();
    navigate('BulkAssignment', routeParams);
  }

  return (
    <Sheet isVisible title={node.name} subtitle={wbsText.path(node.path)} onClose={onClose}>
      <Stack gap="none">
        <ListRow
          title={text.planner.activity.addHere}
          leading={<Icon name="add-circle-outline" />}
          onPress={addActivity}
        />
        <ListRow
          title={wbsText.addChild}
          leading={<Icon name="git-branch-outline" />}
          onPress={() => setOpenSheet('child')}
        />
        <ListRow
          title={text.planner.assign.title}
          leading={<Icon name="people-outline" />}
          onPress={assignPeople}
        />
        <ListRow
          title={wbsText.setLocation}
          leading={<Icon name="location-outline" />}
          onPress={() => setOpenSheet('location')}
        />
        <Divider />
        <ListRow
          title={wbsText.rename}
          leading={<Icon name="create-outline" />}
          onPress={() => setOpenSheet('rename')}
        />
        <NodeMoveActions node={node} nodes={nodes} onMoved={revealAndClose} onReordered={onClose} />
      </Stack>
      <DeleteButton
        label={wbsText.delete}
        recordName={node.name}
        message={wbsText.deleteMessage}
        deletion={deletion}
        input={node}
        onDeleted={onClose}
      />
      {openSheet === 'child' && (
        <WbsNodeSheet
          target={{ parent: node }}
          nodes={nodes}
          onSaved={() => revealAndClose(node.id)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && (
        <WbsNodeSheet
          target={{ original: node }}
          nodes={nodes}
          onSaved={onClose}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'location' && (
        <NodeLocationSheet node={node} onSaved={onClose} onClose={closeSheet} />
      )}
    </Sheet>
  );
}
