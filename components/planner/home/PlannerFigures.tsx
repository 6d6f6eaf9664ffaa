import type { ReactElement } from 'react';

import { Figure, FigureRow } from '@/components/ui';
import { useFieldUpdates } from '@/hooks/use-projects';
import { text } from '@/locales';
import type { ProjectSummary } from '@/store/queries/projects';

const homeText = text.planner.home;

export function OverdueFigure({ count }: { count: number }): ReactElement {
  return (
    <Figure value={count} label={homeText.overdueFigure} color={count > 0 ? 'error' : undefined} />
  );
}

export function PlannerFigures({ summaries }: { summaries: ProjectSummary[] }): ReactElement {
  const updateCount = useFieldUpdates().data?.todayCount;
  const active = summaries.filter(({ project }) => !project.isArchived);
  return (
    <FigureRow>
      <Figure value={active.length} label={homeText.projectFigure(active.length)} />
      {updateCount !== undefined && (
        <Figure value={updateCount} label={homeText.updateFigure(updateCount)} />
      )}
      <OverdueFigure count={active.reduce((total, summary) => total + summary.overdueCount, 0)} />
    </FigureRow>
  );
}
