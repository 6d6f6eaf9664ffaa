import { useRef, useState, type ReactElement } from 'react';
import { RefreshControl, type ScrollView } from 'react-native';

import type { ScreenProps } from '@/app/navigation/stack';
import { ActivityActions } from '@/components/activity-detail/ActivityActions';
import { ActivityNotices } from '@/components/activity-detail/ActivityNotices';
import { ActivityTitle } from '@/components/activity-detail/ActivityTitle';
import { listTabOptions, type DetailTab } from '@/components/activity-detail/detail-tabs';
import { DetailTabContent } from '@/components/activity-detail/DetailTabContent';
import { NoteSheet } from '@/components/activity-detail/NoteSheet';
import { StatusFooter } from '@/components/activity-detail/StatusFooter';
import { UnavailableRecordScreen } from '@/components/activity-detail/UnavailableRecordScreen';
import { DiscardSheet, NavigationBar, Screen, Tabs } from '@/components/ui';
import { useActivityDetail } from '@/hooks/use-activity-detail';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useNoteEditor } from '@/hooks/use-note-editor';
import { useProfile } from '@/hooks/use-profile';
import { useProgressForm } from '@/hooks/use-progress-form';
import { usePullToRefresh } from '@/hooks/use-sync-status';
import { text } from '@/locales';
import type { ActivityDetail } from '@/store/queries/activity-detail';
import { joinDetails } from '@/utils/format-text';

function LoadedActivityScreen({ detail }: { detail: ActivityDetail }): ReactElement {
  const { activity } = detail;
  const { isDemo } = useProfile();
  const [selectedTab, setSelectedTab] = useState<DetailTab>('status');
  // The form lives above the tabs, so that its draft survives a tab change.
  const form = useProgressForm(activity, detail.isEditable);
  const guard = useDiscardGuard(form.isDirty && !form.isSaving);
  const noteEditor = useNoteEditor(detail);
  const refreshProps = usePullToRefresh();
  const scrollView = useRef<ScrollView>(null);

  function selectTab(nextTab: DetailTab): void {
    setSelectedTab(nextTab);
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }

  const tabOptions = listTabOptions(detail, isDemo);
  const tab = tabOptions.some(({ value }) => value === selectedTab) ? selectedTab : 'status';
  const footer = tab === 'status' && detail.isEditable && (
    <StatusFooter activityId={activity.id} form={form} onAddNote={noteEditor.openNewNote} />
  );

  return (
    <Screen
      header={<NavigationBar actions={<ActivityActions detail={detail} />} />}
      footer={footer}
      scrollViewRef={scrollView}
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      <ActivityTitle detail={detail} />
      <Tabs options={tabOptions} value={tab} onChange={selectTab} />
      <ActivityNotices detail={detail} />
      <DetailTabContent
        tab={tab}
        detail={detail}
        form={form}
        noteEditor={noteEditor}
        onSelectTab={selectTab}
      />
      {noteEditor.editedNote && (
        <NoteSheet
          note={noteEditor.editedNote}
          subtitle={joinDetails(activity.code, detail.wbsPath.at(-1), activity.name)}
          onClose={noteEditor.closeNote}
        />
      )}
      <DiscardSheet guard={guard} message={text.activityDetail.status.discardMessage} />
    </Screen>
  );
}

export function ActivityDetailScreen({ route }: ScreenProps<'ActivityDetail'>): ReactElement {
  const { activityId } = route.params;
  const query = useActivityDetail(activityId);
  const { missingTitle, missingMessage } = text.activityDetail.notices;
  return query.data ? (
    <LoadedActivityScreen key={activityId} detail={query.data} />
  ) : (
    <UnavailableRecordScreen
      query={query}
      missingTitle={missingTitle}
      missingMessage={missingMessage}
    />
  );
}
