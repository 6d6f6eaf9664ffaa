import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { GUTTER, RADIUS, SHADOWS, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICON_SIZE = 22;

/** Returns a `tabBarIcon` option that is outlined until its tab is active. */
export function createTabIcon(
  activeIcon: IconName,
  inactiveIcon: IconName,
): BottomTabNavigationOptions['tabBarIcon'] {
  return function TabIcon({ focused, size }) {
    return (
      <Icon
        name={focused ? activeIcon : inactiveIcon}
        size={size}
        color={focused ? 'onSurface' : 'onSurfaceVariant'}
      />
    );
  };
}

interface TabBarItemProps {
  options: BottomTabNavigationOptions;
  isSelected: boolean;
  onPress: () => void;
}

function TabBarItem({ options, isSelected, onPress }: TabBarItemProps): ReactElement {
  const { colors } = useTheme();
  const { title = '', tabBarBadge, tabBarIcon } = options;
  const color = isSelected ? 'onSurface' : 'onSurfaceVariant';
  return (
    <Touchable
      role="tab"
      aria-label={tabBarBadge ? text.common.tabWithBadge(title, tabBarBadge) : title}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      <View>
        {tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
        {tabBarBadge ? (
          <View style={[styles.badge, { backgroundColor: colors.error }]}>
            <Text variant="small" color="surface" allowFontScaling={false} numberOfLines={1}>
              {tabBarBadge}
            </Text>
          </View>
        ) : null}
      </View>
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
        style={[styles.label, !isSelected && styles.inactiveLabel]}
      >
        {title}
      </Text>
    </Touchable>
  );
}

/** The floating tab bar. It reads each screen's `title`, `tabBarIcon` and `tabBarBadge`. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
    >
      <View role="tablist" style={[styles.bar, { backgroundColor: colors.surfaceRaised }]}>
        {state.routes.map((route, index) => (
          <TabBarItem
            key={route.key}
            options={descriptors[route.key]?.options ?? {}}
            isSelected={index === state.index}
            onPress={() => {
              const event = navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              if (index !== state.index && !event.defaultPrevented) {
                navigation.navigate(route.name, route.params);
              }
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: GUTTER + SPACING.xs,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.full,
    boxShadow: SHADOWS.floating,
  },
  item: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 44,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  label: { fontSize: 11 },
  inactiveLabel: { fontFamily: TYPOGRAPHY.bodyMedium.fontFamily },
  badge: {
    position: 'absolute',
    top: -6,
    left: 14,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
  },
});
