import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH, SHADOWS, SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { SurfaceKindContext, useTheme } from '@/hooks/use-theme';

import { Background } from './Background';
import { NoticeContext } from './notice-context';

interface ScreenProps {
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** False leaves scrolling, gutters and the bottom inset to a virtualized list. */
  isScrollable?: boolean;
  /** The space between the children. */
  gap?: keyof typeof SPACING;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollViewRef?: Ref<ScrollView>;
}

/** Returns the `contentContainerStyle` of a list that fills a `Screen` that is not scrollable. */
export function useListContentStyle(): { paddingHorizontal: number; paddingBottom: number } {
  return { paddingHorizontal: GUTTER, paddingBottom: useBottomInset() };
}

export function Screen({
  children,
  header,
  footer,
  isScrollable = true,
  gap = 'sm',
  refreshControl,
  scrollViewRef,
}: ScreenProps): ReactElement {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const notice = useContext(NoticeContext);
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const contentSpacing = {
    gap: SPACING[gap],
    paddingTop: header ? SPACING.md : 0,
    paddingBottom: footer ? SPACING.lg : bottomInset,
  };

  return (
    <View style={[styles.flexible, { backgroundColor: colors.background }]}>
      {scheme === 'light' && <Background />}
      {/* An edge-to-edge Android window does not resize for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={[styles.flexible, safeAreaStyle]}>
        {notice}
        {header ? <View style={[styles.column, styles.padded]}>{header}</View> : null}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            style={styles.flexible}
            contentContainerStyle={[styles.column, styles.padded, styles.content, contentSpacing]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.flexible]}>{children}</View>
        )}
        {footer ? (
          <View
            style={[
              styles.footer,
              {
                backgroundColor: colors.surface,
                borderTopColor: colors.divider,
                paddingBottom: bottomInset - SPACING.xs,
              },
            ]}
          >
            <View style={[styles.column, styles.padded]}>
              <SurfaceKindContext value="surface">{footer}</SurfaceKindContext>
            </View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  padded: { gap: SPACING.sm, paddingHorizontal: GUTTER },
  content: { flexGrow: 1 },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1, boxShadow: SHADOWS.card },
});
