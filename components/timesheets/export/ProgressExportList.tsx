import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner, Icon, ListCard, ListRow, QueryBoundary, Skeleton } from '@/components/ui';
import { useShareProgress } from '@/hooks/use-exports';
import { useProjectSummaries } from '@/hooks/use-projects';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';

export function ProgressExportList(): ReactElement {
  const { colors } = useTheme();
  const mutation = useShareProgress();
  const exportText = text.timesheets.export;
  return (
    <QueryBoundary query={useProjectSummaries()} skeleton={<Skeleton cardCount={1} />}>
      {(summaries) => {
        const projects = summaries
          .map(({ project }) => project)
          .filter((project) => !project.isArchived);
        return (
          <>
            {mutation.error && <Banner tone="error" message={mutation.error.message} />}
            <ListCard>
              {projects.length === 0 && (
                <ListRow title={exportText.noProjects} titleColor="onSurfaceVariant" />
              )}
              {projects.map((project) => (
                <ListRow
                  key={project.id}
                  title={project.name}
                  subtitle={project.code}
                  aria-label={exportText.shareProgress(project.name)}
                  trailing={
                    mutation.isPending && mutation.variables.id === project.id ? (
                      <ActivityIndicator
                        aria-label={text.common.loading}
                        color={colors.onSurface}
                      />
                    ) : (
                      <Icon name="share-outline" size={22} />
                    )
                  }
                  onPress={() => !mutation.isPending && mutation.mutate(project)}
                />
              ))}
            </ListCard>
          </>
        );
      }}
    </QueryBoundary>
  );
}
