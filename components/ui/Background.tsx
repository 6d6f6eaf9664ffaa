import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { BACKGROUND_TINTS } from '@/constants/theme';

/** The tinted corners of the light theme. */
export const Background = memo(function Background(): ReactElement {
  const idPrefix = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          {BACKGROUND_TINTS.map(({ color }, index) => (
            <RadialGradient key={color} id={`${idPrefix}${index}`}>
              <Stop offset={0} stopColor={color} stopOpacity={1} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {BACKGROUND_TINTS.map(({ color, x, y, radiusX, radiusY }, index) => (
          <Ellipse
            key={color}
            cx={x}
            cy={y}
            rx={radiusX}
            ry={radiusY}
            fill={`url(#${idPrefix}${index})`}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
