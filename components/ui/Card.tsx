import {
  Children,
  Fragment,
  isValidElement,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RADIUS, SHADOWS, SPACING } from '@/constants/theme';
import { SurfaceKindContext, useTheme } from '@/hooks/use-theme';

import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** `inverse` is the dark card, whose children take light colors; `inset` is a gray panel. */
  variant?: 'surface' | 'inverse' | 'inset';
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, variant = 'surface', style, ...props }: CardProps): ReactElement {
  const { colors } = useTheme();
  const variantStyles = {
    surface: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
    inverse: { backgroundColor: colors.inverseSurface },
    inset: [styles.inset, { backgroundColor: colors.surfaceVariant }],
  };
  // An inset panel takes its background from the parent's colors, so its text must too.
  const isOnInverse = useContext(SurfaceKindContext) === 'inverse';
  const isInverse = variant === 'inverse' || (variant === 'inset' && isOnInverse);
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, variantStyles[variant], style]} {...props}>
      <SurfaceKindContext value={isInverse ? 'inverse' : 'surface'}>{children}</SurfaceKindContext>
    </Container>
  );
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.divider }]} />;
}

/** A card of rows, with a divider between its direct children. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.list}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

interface ListCardItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list; consecutive items look like one `ListCard`. */
export function ListCardItem({ isFirst, isLast, children }: ListCardItemProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.item,
        { backgroundColor: colors.surface },
        isFirst && styles.firstItem,
        isLast && styles.lastItem,
      ]}
    >
      {!isFirst && <Divider />}
      <SurfaceKindContext value="surface">{children}</SurfaceKindContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, gap: SPACING.md, borderRadius: RADIUS.card },
  inset: { padding: SPACING.md, gap: SPACING.xs, borderRadius: RADIUS.control },
  list: { paddingVertical: 0, gap: 0 },
  divider: { height: 1 },
  item: { paddingHorizontal: SPACING.lg },
  firstItem: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastItem: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
});
