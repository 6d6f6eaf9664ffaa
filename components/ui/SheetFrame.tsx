import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { SurfaceKindContext, useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';

import { IconButton } from './IconButton';
import { ModalLayer } from './ModalLayer';
import { NoticeContext } from './notice-context';
import { Row } from './Stack';
import { Text } from './Text';
import { ToastHost } from './Toast';

export interface SheetFrameProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false, with `isFullHeight`, when the content is a virtualized list. */
  isScrollable?: boolean;
  isFullHeight?: boolean;
  /** Sheets that open above this one. */
  nestedSheets?: ReactNode;
}

function SheetPanel({
  title,
  subtitle,
  onClose,
  children,
  footer,
  isScrollable = true,
  isFullHeight = false,
}: SheetFrameProps): ReactElement {
  const { colors } = useTheme();
  const notice = useContext(NoticeContext);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.lg);
  return (
    <View
      style={[
        styles.panel,
        isFullHeight && styles.flexible,
        { backgroundColor: colors.surface, paddingBottom },
      ]}
    >
      {notice}
      <Row style={styles.header}>
        <View style={styles.flexible}>
          <Text role="heading" variant="heading" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton icon="close" label={text.common.close} onPress={onClose} />
      </Row>
      {isScrollable ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, isFullHeight ? styles.flexible : styles.shrinking]}>
          {children}
        </View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

/** The modal, scrim and panel of an open sheet. */
export function SheetFrame(props: SheetFrameProps): ReactElement {
  const { colors } = useTheme();
  const paddingTop = useSafeAreaInsets().top + SPACING.xl;
  return (
    <ModalLayer onRequestClose={props.onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        collapsable={false}
        onAccessibilityEscape={props.onClose}
        style={[styles.overlay, { backgroundColor: colors.scrim, paddingTop }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={props.onClose}
          style={StyleSheet.absoluteFill}
        />
        <SurfaceKindContext value="surface">
          <SheetPanel {...props} />
        </SurfaceKindContext>
        <ToastHost edge="top" />
      </KeyboardAvoidingView>
      {props.nestedSheets}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  shrinking: { flexShrink: 1 },
  overlay: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  header: { paddingLeft: GUTTER, paddingRight: SPACING.xs, paddingVertical: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.lg },
});
