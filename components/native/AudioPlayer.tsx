import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect, type ReactNode } from 'react';

import type { AudioPlayerProps } from '@/components/media/media-components';

export function AudioPlayer({ uri, children }: AudioPlayerProps): ReactNode {
  const player = useAudioPlayer(uri, { updateInterval: 250 });
  const status = useAudioPlayerStatus(player);

  useEffect(() => {
    void setAudioModeAsync({ playsInSilentMode: true });
    player.play();
  }, [player]);

  // The player stays at the end, where play() does nothing.
  useEffect(() => {
    if (status.didJustFinish) {
      player.pause();
      void player.seekTo(0);
    }
  }, [player, status.didJustFinish]);

  return children({
    isPlaying: status.playing,
    hasError: Boolean(status.error),
    positionSeconds: status.currentTime,
    togglePlayback: () => (status.playing ? player.pause() : player.play()),
  });
}
