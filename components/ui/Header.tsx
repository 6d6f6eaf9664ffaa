import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { text } from '@/locales';

import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { Text } from './Text';

interface PageHeaderProps {
  title: string;
  actions?: ReactNode;
}

/** The title of a tab's screen. The actions wrap below it when both do not fit. */
export function PageHeader({ title, actions }: PageHeaderProps): ReactElement {
  const isCompact = useCompactLayout();
  return (
    <Row isWrapping gap="xs" style={styles.pageHeader}>
      <Text role="heading" variant={isCompact ? 'detailTitle' : 'pageTitle'}>
        {title}
      </Text>
      <Row gap="xs" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

interface NavigationBarProps {
  actions?: ReactNode;
  onBack?: () => void;
}

/** The back button and the actions of a pushed screen. */
export function NavigationBar({ actions, onBack }: NavigationBarProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Row style={styles.navigationBar}>
      <IconButton
        icon="chevron-back"
        label={text.common.back}
        onPress={onBack ?? (() => navigation.goBack())}
        style={styles.backButton}
      />
      <Row gap="xs" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

interface DetailTitleProps {
  title: string;
  /** A caption above the title. */
  overline?: string;
  subtitle?: string;
  /** Shown beside the title, such as a `Figure`. */
  trailing?: ReactNode;
  /** Shown below the title, such as tags. */
  children?: ReactNode;
}

export function DetailTitle({
  title,
  overline,
  subtitle,
  trailing,
  children,
}: DetailTitleProps): ReactElement {
  return (
    <Stack gap="xs">
      <Row>
        <Stack gap="none" isFlexible>
          {overline ? <Text variant="caption">{overline}</Text> : null}
          <Text role="heading" variant="detailTitle">
            {title}
          </Text>
          {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        </Stack>
        {trailing}
      </Row>
      {children}
    </Stack>
  );
}

/** A `NavigationBar` above a `DetailTitle`. */
export function DetailHeader({
  actions,
  onBack,
  ...titleProps
}: NavigationBarProps & DetailTitleProps): ReactElement {
  return (
    <View>
      <NavigationBar actions={actions} onBack={onBack} />
      <DetailTitle {...titleProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  pageHeader: {
    minHeight: MIN_TOUCH_SIZE + SPACING.sm,
    paddingTop: SPACING.sm,
    alignContent: 'center',
  },
  navigationBar: { paddingTop: SPACING.xs },
  backButton: { marginLeft: -SPACING.md },
  actions: { flexShrink: 1, marginLeft: 'auto' },
});
