import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { OverdueFigure } from '@/components/planner/home/PlannerFigures';
import { DetailTitle, Figure, FigureRow, IconTile, Row, Stack } from '@/components/ui';
import { useProfile } from '@/hooks/use-profile';
import { text } from '@/locales';
import type { ProjectSummary } from '@/store/queries/projects';
import type { CountedWbsNode } from '@/store/queries/wbs';
import { formatDate } from '@/utils/format-date';
import { joinDetails } from '@/utils/format-text';

import { NodeLocationSheet } from './NodeLocationSheet';
import { WbsNodeSheet } from './WbsNodeSheet';

const { project: projectText, wbs: wbsText } = text.planner;

interface ProjectHeaderProps {
  summary: ProjectSummary;
  nodes: CountedWbsNode[];
}

export function ProjectHeader({ summary, nodes }: ProjectHeaderProps): ReactElement {
  const { navigate } = useNavigation();
  const { isLicenseInactive } = useProfile();
  const [openSheet, setOpenSheet] = useState<'node' | 'location' | null>(null);
  const { project, activityCount, overdueCount, percentComplete } = summary;
  const root = nodes.find((node) => node.id === project.wbsRootId);
  const closeSheet = (): void => setOpenSheet(null);
  const overline = joinDetails(
    project.code,
    project.dataDate && text.planner.home.dataDate(formatDate(project.dataDate)),
    project.isArchived && projectText.archived,
  );
  return (
    <Stack>
      <DetailTitle title={project.name} overline={overline} />
      <FigureRow>
        <Figure value={percentComplete} unit="%" label={projectText.complete} />
        <Figure value={activityCount} label={projectText.activityFigure(activityCount)} />
        <OverdueFigure count={overdueCount} />
      </FigureRow>
      {root && !isLicenseInactive && (
        <Row align="stretch" isWrapping>
          <IconTile
            icon="git-branch"
            tone="info"
            label={wbsText.addNode}
            onPress={() => setOpenSheet('node')}
          />
          <IconTile
            icon="people"
            label={text.planner.assign.title}
            onPress={() => navigate('BulkAssignment', { projectId: project.id, wbsId: root.id })}
          />
          <IconTile
            icon="location"
            tone="success"
            label={wbsText.setLocation}
            onPress={() => setOpenSheet('location')}
          />
          {openSheet === 'node' && (
            <WbsNodeSheet
              target={{ parent: root }}
              nodes={nodes}
              onSaved={closeSheet}
              onClose={closeSheet}
            />
          )}
          {openSheet === 'location' && (
            <NodeLocationSheet node={root} onSaved={closeSheet} onClose={closeSheet} />
          )}
        </Row>
      )}
    </Stack>
  );
}
