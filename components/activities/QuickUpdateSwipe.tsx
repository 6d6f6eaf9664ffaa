import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { ACTIVITY_STATUS_APPEARANCE, Icon, Text } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/theme';
import type { QuickStatus } from '@/domain/activity-filters';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';

const ACTION_WIDTH = 112;

/** A drag must pass most of the action's width, so that scrolling does not update an activity. */
const TRIGGER_DISTANCE = 88;
const DRAG_START_DISTANCE = 20;

function SwipeAction({ status }: { status: QuickStatus }): ReactElement {
  const { colors } = useTheme();
  const { tone, icon } = ACTIVITY_STATUS_APPEARANCE[status];
  return (
    <View aria-hidden style={[styles.action, { backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} size={22} color={tone} />
      <Text variant="label" color={tone} maxFontSizeMultiplier={1.3}>
        {text.activities.quickActions[status]}
      </Text>
    </View>
  );
}

interface QuickUpdateSwipeProps {
  statuses: QuickStatus[];
  onSelect: (status: QuickStatus) => void;
  onPointerStart: () => void;
  onSwipeStart: () => void;
  children: ReactNode;
}

/** Swiping right starts, and swiping left completes. The row closes at once, so it recycles cleanly. */
export function QuickUpdateSwipe({
  statuses,
  onSelect,
  onPointerStart,
  onSwipeStart,
  children,
}: QuickUpdateSwipeProps): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);

  function createActionRenderer(status: QuickStatus): (() => ReactElement) | undefined {
    return statuses.includes(status) ? () => <SwipeAction status={status} /> : undefined;
  }

  function handleSwipe(direction: SwipeDirection): void {
    const status = direction === SwipeDirection.RIGHT ? 'in_progress' : 'completed';
    swipeable.current?.close();
    if (statuses.includes(status)) {
      onSelect(status);
    }
  }

  function observePointerStart(): boolean {
    onPointerStart();
    return false;
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={statuses.length > 0}
      leftThreshold={TRIGGER_DISTANCE}
      rightThreshold={TRIGGER_DISTANCE}
      dragOffsetFromLeftEdge={DRAG_START_DISTANCE}
      dragOffsetFromRightEdge={DRAG_START_DISTANCE}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={createActionRenderer('in_progress')}
      renderRightActions={createActionRenderer('completed')}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableWillOpen={handleSwipe}
      containerStyle={styles.container}
    >
      <View onStartShouldSetResponderCapture={observePointerStart}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.sm, overflow: 'visible' },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
