import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { text } from '@/locales';
import type { ProjectSummary } from '@/store/queries/projects';
import { formatDate } from '@/utils/format-date';
import { formatPercent } from '@/utils/format-number';
import { joinDetails } from '@/utils/format-text';

export function ProjectCard({ summary }: { summary: ProjectSummary }): ReactElement {
  const navigation = useNavigation();
  const { project, activityCount, percentComplete } = summary;
  return (
    <Card onPress={() => navigation.navigate('Project', { projectId: project.id })}>
      <Row align="flex-start">
        <Stack gap="none" isFlexible>
          <Text variant="cardTitle">{project.name}</Text>
          <Text variant="caption">
            {joinDetails(
              text.planner.activityCount(activityCount),
              project.dataDate && text.planner.home.dataDate(formatDate(project.dataDate)),
              project.isArchived && text.planner.project.archived,
            )}
          </Text>
        </Stack>
        <Text variant="bodyStrong">{formatPercent(percentComplete)}</Text>
      </Row>
      <ProgressBar percent={percentComplete} color={project.isArchived ? 'outline' : 'info'} />
    </Card>
  );
}
