import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { PlannerPageCard } from '@/components/timesheets/export/PlannerPageCard';
import { Button, Card, EmptyState, SectionHeader } from '@/components/ui';
import { useProfile } from '@/hooks/use-profile';
import { useSession } from '@/hooks/use-session';
import { text } from '@/locales';
import type { ProjectSummary } from '@/store/queries/projects';

import { ProjectCard } from './ProjectCard';

const homeText = text.planner.home;

export function ProjectList({ summaries }: { summaries: ProjectSummary[] }): ReactElement {
  const navigation = useNavigation();
  const { isDemo } = useProfile();
  const { server } = useSession();
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const active = summaries.filter(({ project }) => !project.isArchived);
  const archived = summaries.filter(({ project }) => project.isArchived);
  return (
    <>
      <SectionHeader title={homeText.projects} />
      {active.length === 0 && (
        <Card>
          <EmptyState
            icon="folder-open-outline"
            tone="info"
            title={archived.length === 0 ? homeText.emptyTitle : homeText.allArchivedTitle}
            message={isDemo ? homeText.emptyDemoMessage : homeText.emptyMessage}
            action={{
              label: text.planner.project.create,
              icon: 'add',
              onPress: () => navigation.navigate('ProjectEditor', {}),
            }}
          />
        </Card>
      )}
      {active.length === 0 && server && (
        <PlannerPageCard serverAddress={server.api.serverAddress} />
      )}
      {[...active, ...(isArchiveOpen ? archived : [])].map((summary) => (
        <ProjectCard key={summary.project.id} summary={summary} />
      ))}
      {archived.length > 0 && (
        <Button
          variant="text"
          icon="archive-outline"
          label={isArchiveOpen ? homeText.hideArchived : homeText.showArchived(archived.length)}
          onPress={() => setIsArchiveOpen(!isArchiveOpen)}
        />
      )}
    </>
  );
}
