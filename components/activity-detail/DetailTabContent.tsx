import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DocumentsTab } from '@/components/documents/DocumentsTab';
import { MediaTab } from '@/components/media/MediaTab';
import type { NoteEditor } from '@/hooks/use-note-editor';
import type { ProgressForm } from '@/hooks/use-progress-form';
import type { ActivityDetail } from '@/store/queries/activity-detail';

import type { DetailTab } from './detail-tabs';
import { DetailsTab } from './DetailsTab';
import { HistoryTab } from './HistoryTab';
import { NotebookTab } from './NotebookTab';
import { RelatedTab } from './RelatedTab';
import { StatusTab } from './StatusTab';
import { StepsTab } from './StepsTab';

interface DetailTabContentProps {
  tab: DetailTab;
  detail: ActivityDetail;
  form: ProgressForm;
  noteEditor: NoteEditor;
  onSelectTab: (tab: DetailTab) => void;
}

export function DetailTabContent({
  tab,
  detail,
  form,
  noteEditor,
  onSelectTab,
}: DetailTabContentProps): ReactElement {
  const navigation = useNavigation();
  const activityId = detail.activity.id;

  function openActivity(relatedId: string): void {
    // `navigate` would replace this screen's params instead of opening a second screen.
    navigation.dispatch(StackActions.push('ActivityDetail', { activityId: relatedId }));
  }

  function proposePercent(percent: number): void {
    form.setPercent(percent);
    onSelectTab('status');
  }

  switch (tab) {
    case 'status':
      return (
        <StatusTab
          detail={detail}
          form={form}
          onOpenActivity={openActivity}
          onShowRelated={() => onSelectTab('related')}
        />
      );
    case 'details':
      return (
        <DetailsTab
          detail={detail}
          onShowOnMap={() => navigation.navigate('ActivityMap', { activityId })}
        />
      );
    case 'steps':
      return (
        <StepsTab
          detail={detail}
          form={form}
          onUseAsProgress={proposePercent}
          onOpenStep={(stepId) => navigation.navigate('StepDetails', { activityId, stepId })}
        />
      );
    case 'notebook':
      return <NotebookTab detail={detail} editor={noteEditor} />;
    case 'related':
      return <RelatedTab detail={detail} onOpenActivity={openActivity} />;
    case 'documents':
      return <DocumentsTab activityId={activityId} />;
    case 'media':
      return <MediaTab activityId={activityId} isEditable={detail.isEditable} />;
    case 'history':
      return <HistoryTab detail={detail} />;
  }
}
