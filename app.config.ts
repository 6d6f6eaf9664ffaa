import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.workface.mobile';
const LOGO_BACKGROUND_COLOR = '#121317';

const CAMERA_USAGE =
  'Workface uses the camera to attach photos and videos of the work to an activity.';
const MICROPHONE_USAGE =
  'Workface uses the microphone for audio notes and for the sound of videos.';
const PHOTOS_USAGE = 'Workface attaches the photos and videos that you choose to an activity.';
const CALENDAR_USAGE =
  'Workface adds an event with an alarm for each reminder, and moves it when the schedule changes.';

export default function createAppConfig(): ExpoConfig {
  const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY?.trim() || undefined;

  return {
    name: 'Workface',
    slug: 'workface',
    scheme: 'workface',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        backgroundColor: LOGO_BACKGROUND_COLOR,
      },
      // A restored phone must not inherit another phone's deviceId, queue or calendar event ids.
      allowBackup: false,
      blockedPermissions: [
        'android.permission.ACCESS_COARSE_LOCATION',
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-audio',
        {
          microphonePermission: MICROPHONE_USAGE,
          enableBackgroundPlayback: false,
          enableBackgroundRecording: false,
        },
      ],
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-calendar', { calendarPermission: CALENDAR_USAGE, remindersPermission: false }],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_USAGE,
          microphonePermission: MICROPHONE_USAGE,
          photosPermission: PHOTOS_USAGE,
        },
      ],
      // Its backup rules also keep the secure store and the databases out of a direct transfer
      // between Android phones, which ignores allowBackup.
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: LOGO_BACKGROUND_COLOR,
        },
      ],
      ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
      ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
      '@react-native-community/datetimepicker',
      'expo-font',
      'expo-image',
      'expo-localization',
      'expo-sqlite',
      'expo-web-browser',
    ],
    // On Android, mounting the map without a key crashes the app.
    extra: { hasGoogleMapsKey: googleMapsApiKey !== undefined },
  };
}
