import { Image } from 'expo-image';
import { createVideoPlayer, type VideoThumbnail as Frame } from 'expo-video';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoProps } from '@/components/media/media-components';

const MAX_FRAME_WIDTH = 480;

/** Releases the player at once, because a phone has few video decoders. */
async function readFirstFrame(uri: string): Promise<Frame | undefined> {
  const player = createVideoPlayer(null);
  try {
    await player.replaceAsync(uri);
    return (await player.generateThumbnailsAsync([0], { maxWidth: MAX_FRAME_WIDTH }))[0];
  } finally {
    player.release();
  }
}

export function VideoThumbnail({ uri }: VideoProps): ReactNode {
  const [frame, setFrame] = useState<Frame>();

  useEffect(() => {
    // Without a frame, the tile's icon shows through.
    readFirstFrame(uri).then(setFrame, () => setFrame(undefined));
  }, [uri]);

  return frame ? <Image source={frame} style={StyleSheet.absoluteFill} contentFit="cover" /> : null;
}
