import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { RADIUS, SHADOWS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { formatNumber } from '@/utils/format-number';

import type { MapMarker } from './map-surface';

/** The side of the square that holds a pin; it is the touch target. */
export const PIN_BOX_SIZE = 56;

export function MapPin({ marker }: { marker: MapMarker }): ReactElement {
  const { colors } = useTheme();
  const { color, content, isSelected } = marker;
  const restingSize = typeof content === 'number' ? 38 : 32;
  const size = isSelected ? 46 : restingSize;
  return (
    <View style={styles.box}>
      <View
        style={[
          styles.pin,
          {
            minWidth: size,
            height: size,
            backgroundColor: colors[color],
            borderColor: colors.surface,
          },
        ]}
      >
        {typeof content === 'number' ? (
          <Text variant="small" color="onPrimary" allowFontScaling={false} numberOfLines={1}>
            {formatNumber(content)}
          </Text>
        ) : (
          <Icon name={content} size={isSelected ? 20 : 15} color="onPrimary" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: PIN_BOX_SIZE,
    height: PIN_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 3,
    borderRadius: RADIUS.full,
    boxShadow: SHADOWS.pin,
  },
});
