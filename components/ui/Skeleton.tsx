import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { text } from '@/locales';

import { Card } from './Card';
import { Stack } from './Stack';

const LINE_WIDTHS: readonly DimensionValue[] = ['65%', '45%', '100%'];

/** Placeholder cards for content that is loading. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const { colors } = useTheme();
  const lineStyle = {
    height: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceVariant,
  };
  return (
    <Stack accessible role="progressbar" aria-label={text.common.loading} aria-busy>
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex}>
          {LINE_WIDTHS.map((width, lineIndex) => (
            <View key={lineIndex} style={[lineStyle, { width }]} />
          ))}
        </Card>
      ))}
    </Stack>
  );
}
