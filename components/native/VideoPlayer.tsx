import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoProps } from '@/components/media/media-components';

export function VideoPlayer({ uri }: VideoProps): ReactNode {
  const player = useVideoPlayer(uri);

  useEffect(() => player.play(), [player]);

  return <VideoView player={player} style={styles.video} contentFit="contain" nativeControls />;
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
