import { render, screen, waitFor } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import { Image } from 'expo-image';
import * as Video from 'expo-video';

import { nativeMediaComponents } from '@/components/native/media-components';

jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: { extension: '.m4a' } },
  setAudioModeAsync: jest.fn(async () => {}),
  useAudioPlayer: jest.fn(),
  useAudioPlayerStatus: jest.fn(),
  useAudioRecorder: jest.fn(),
  useAudioRecorderState: () => ({ durationMillis: 0 }),
}));
jest.mock('expo-video', () => ({
  VideoView: () => null,
  createVideoPlayer: jest.fn(),
  useVideoPlayer: jest.fn(),
}));
jest.mock('expo-image', () => ({ Image: () => null }));

const { AudioPlayer, AudioRecorder, VideoPlayer, VideoThumbnail } = nativeMediaComponents;

beforeEach(() => jest.clearAllMocks());

describe('AudioRecorder', () => {
  function renderRecorder() {
    let durationMillis = 32_000;
    const recorder = {
      uri: 'file:///cache/recording.m4a',
      prepareToRecordAsync: jest.fn(),
      record: jest.fn(),
      getStatus: () => ({ durationMillis }),
      stop: async () => (durationMillis = 0),
    };
    Audio.useAudioRecorder.mockReturnValue(recorder);
    const renderControls = jest.fn(() => null);
    render(<AudioRecorder>{renderControls}</AudioRecorder>);
    return { recorder, controls: renderControls.mock.lastCall[0] };
  }

  it('allows recording, prepares and then records', async () => {
    const { recorder, controls } = renderRecorder();

    await controls.start();

    const callOrder = [Audio.setAudioModeAsync, recorder.prepareToRecordAsync, recorder.record].map(
      (call) => call.mock.invocationCallOrder[0],
    );
    expect(callOrder).toEqual([callOrder[0], callOrder[0] + 1, callOrder[0] + 2]);
  });

  it('returns an m4a file with the duration that it had before stopping', async () => {
    const { controls } = renderRecorder();

    expect(await controls.stop()).toEqual({
      uri: 'file:///cache/recording.m4a',
      kind: 'audio',
      mime: 'audio/mp4',
      durationSeconds: 32,
    });
  });

  it('leaves the recording mode when unmounted', () => {
    renderRecorder();

    screen.unmount();

    expect(Audio.setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
  });
});

describe('AudioPlayer', () => {
  function renderPlayer(status) {
    const player = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn() };
    Audio.useAudioPlayer.mockReturnValue(player);
    Audio.useAudioPlayerStatus.mockReturnValue(status);
    const renderControls = jest.fn(() => null);
    render(<AudioPlayer uri="file:///audio.m4a">{renderControls}</AudioPlayer>);
    return { player, controls: renderControls.mock.lastCall[0] };
  }

  it('plays when mounted and pauses when toggled', () => {
    const { player, controls } = renderPlayer({ playing: true });

    controls.togglePlayback();

    expect(player.play).toHaveBeenCalledTimes(1);
    expect(player.pause).toHaveBeenCalledTimes(1);
  });

  it('rewinds at the end', () => {
    const { player } = renderPlayer({ didJustFinish: true });

    expect(player.seekTo).toHaveBeenCalledWith(0);
  });
});

it('VideoPlayer plays when mounted', () => {
  const player = { play: jest.fn() };
  Video.useVideoPlayer.mockReturnValue(player);

  render(<VideoPlayer uri="file:///video.mp4" />);

  expect(player.play).toHaveBeenCalledTimes(1);
});

it('VideoThumbnail shows the first frame and releases its player', async () => {
  const frame = { width: 480 };
  const player = {
    replaceAsync: jest.fn(),
    generateThumbnailsAsync: async () => [frame],
    release: jest.fn(),
  };
  Video.createVideoPlayer.mockReturnValue(player);

  render(<VideoThumbnail uri="file:///video.mp4" />);

  await waitFor(() => expect(screen.UNSAFE_getByType(Image).props.source).toBe(frame));
  expect(player.release).toHaveBeenCalledTimes(1);
});
