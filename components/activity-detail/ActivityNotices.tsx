import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { text } from '@/locales';
import type { ActivityDetail } from '@/store/queries/activity-detail';

const noticesText = text.activityDetail.notices;

/** An inactive license needs no notice here, because every screen shows the license banner. */
export function ActivityNotices({ detail }: { detail: ActivityDetail }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      {!detail.hasFullAccess && (
        <Banner
          icon="lock-closed"
          message={noticesText.notAssigned}
          detail={noticesText.notAssignedDetail}
        />
      )}
      {detail.hasSyncProblem && (
        <Banner
          tone="error"
          message={noticesText.syncProblem}
          action={{
            label: noticesText.review,
            onPress: () => navigation.navigate('Tabs', { screen: 'Sync' }, { pop: true }),
          }}
        />
      )}
    </>
  );
}
