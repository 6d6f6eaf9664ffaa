import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useNetworkState } from '@/hooks/use-uploads';
import { text } from '@/locales';
import type { MediaItem } from '@/store/queries/files';

import { MediaTile } from './MediaTile';

/** Bounds the photos that are decoded and downloaded at once. */
const PAGE_SIZE = 24;

interface MediaGridProps {
  items: MediaItem[];
  onOpen: (id: string) => void;
}

/** On Wi-Fi the photos shown download by themselves; everything else waits for a tap. */
export function MediaGrid({ items, onOpen }: MediaGridProps): ReactElement {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const network = useNetworkState();
  const isOnWifi = network !== null && network.isConnected && network.isWifi;
  const columnCount = useWindowDimensions().width >= MAX_CONTENT_WIDTH ? 3 : 2;
  const nextPageCount = Math.min(PAGE_SIZE, items.length - shownCount);

  return (
    <>
      <View style={styles.grid}>
        {items.slice(0, shownCount).map((item) => (
          <View key={item.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <MediaTile
              item={item}
              shouldDownload={isOnWifi && item.kind === 'image' && item.uploadState === 'done'}
              onOpen={() => onOpen(item.id)}
            />
          </View>
        ))}
      </View>
      {nextPageCount > 0 && (
        <Button
          variant="secondary"
          label={text.media.showMore(nextPageCount)}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
