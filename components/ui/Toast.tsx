import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH, SHADOWS, SPACING } from '@/constants/theme';
import { ShowToastContext, type Toast } from '@/hooks/use-toast';

import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MILLISECONDS = 4000;
const ACTION_DURATION_MILLISECONDS = 8000;

/** Clears the floating tab bar and a one-row footer. */
const BOTTOM_OFFSET = 88;

interface ToastState {
  toast: Toast | null;
  activeHostId: string | undefined;
  dismissToast: () => void;
  /** Returns a function that unregisters the host. */
  registerHost: (hostId: string) => () => void;
}

const ToastStateContext = createContext<ToastState | null>(null);

/** A modal covers the root view, so each has a host; only the last one mounted draws the toast. */
export function ToastHost({ edge }: { edge: 'top' | 'bottom' }): ReactElement | null {
  const state = useContext(ToastStateContext);
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const registerHost = state?.registerHost;
  useEffect(() => registerHost?.(hostId), [registerHost, hostId]);

  if (!state?.toast || state.activeHostId !== hostId) {
    return null;
  }
  const { message, icon, action } = state.toast;
  const position =
    edge === 'top' ? { top: insets.top + SPACING.sm } : { bottom: insets.bottom + BOTTOM_OFFSET };
  return (
    <View style={[styles.host, position]}>
      <Card variant="inverse" style={styles.toast}>
        {icon && <Icon name={icon} />}
        <Text role="status" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              state.dismissToast();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="bodyStrong" color="brand">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Card>
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const registerHost = useCallback((hostId: string) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = toast.action ? ACTION_DURATION_MILLISECONDS : DURATION_MILLISECONDS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  const state = useMemo(
    () => ({
      toast,
      activeHostId: hostIds.at(-1),
      dismissToast: () => setToast(null),
      registerHost,
    }),
    [toast, hostIds, registerHost],
  );

  return (
    <ShowToastContext value={setToast}>
      <ToastStateContext value={state}>
        {children}
        <ToastHost edge="bottom" />
      </ToastStateContext>
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH - 2 * GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 0,
    boxShadow: SHADOWS.floating,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    marginRight: -SPACING.lg,
  },
});
