import type { ReactElement } from 'react';

import type { Tone } from '@/constants/theme';
import type { ActivityStatus } from '@/domain/records';
import { text } from '@/locales';

import type { IconName } from './Icon';
import { Tag } from './Tag';

export const ACTIVITY_STATUS_APPEARANCE: Record<ActivityStatus, { tone: Tone; icon: IconName }> = {
  not_started: { tone: 'neutral', icon: 'ellipse-outline' },
  in_progress: { tone: 'accent', icon: 'play' },
  completed: { tone: 'success', icon: 'checkmark' },
};

interface ActivityStatusTagProps {
  status: ActivityStatus;
  isPlain?: boolean;
  hasMenu?: boolean;
}

export function ActivityStatusTag({ status, ...props }: ActivityStatusTagProps): ReactElement {
  return (
    <Tag
      label={text.common.activityStatus[status]}
      {...props}
      {...ACTIVITY_STATUS_APPEARANCE[status]}
    />
  );
}
