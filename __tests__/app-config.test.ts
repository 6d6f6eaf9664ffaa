import { execFileSync } from 'node:child_process';

function introspectConfig(googleMapsApiKey) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1', GOOGLE_MAPS_API_KEY: googleMapsApiKey } },
  );
  const { extra, _internal } = JSON.parse(output.toString());
  const { ios, android } = _internal.modResults;
  const { manifest } = android.manifest;
  return { extra, infoPlist: ios.infoPlist, manifest, application: manifest.application[0] };
}

function listPermissions(manifest, isRemoved) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

function getMapsKey(application) {
  const entry = application['meta-data'].find(
    ({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY',
  );
  return entry?.$['android:value'];
}

const { extra, infoPlist, manifest, application } = introspectConfig('');

describe('Android manifest', () => {
  it('removes the location and overlay permissions that libraries add', () => {
    expect(listPermissions(manifest, true)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('requests no background service or notification permission', () => {
    expect(listPermissions(manifest, false)).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('keeps the deviceId out of backups and device transfers', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  it('does not allow cleartext traffic', () => {
    expect(application.$['android:usesCleartextTraffic']).toBeUndefined();
  });

  it('reports a missing Google Maps key', () => {
    expect(extra.hasGoogleMapsKey).toBe(false);
    expect(getMapsKey(application)).toBeUndefined();
  });

  it('takes the Google Maps key from GOOGLE_MAPS_API_KEY', () => {
    const config = introspectConfig('example-key');

    expect(config.extra.hasGoogleMapsKey).toBe(true);
    expect(getMapsKey(config.application)).toBe('example-key');
  });
});

describe('Info.plist', () => {
  it.each(['Camera', 'Microphone', 'PhotoLibrary', 'Calendars', 'CalendarsFullAccess'])(
    'explains its use of %s',
    (name) => {
      expect(infoPlist[`NS${name}UsageDescription`]).toMatch(/^Workface /);
    },
  );

  it('asks for no location, Face ID or Reminders access', () => {
    const keys = Object.keys(infoPlist).filter((key) => /Location|FaceID|Reminders/.test(key));

    expect(keys).toEqual([]);
  });

  it('declares no background mode', () => {
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  it('registers the sign-in redirect scheme', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('workface');
  });

  it('adopts the scene lifecycle', () => {
    expect(infoPlist.UIApplicationSceneManifest).toBeDefined();
  });

  it('allows only HTTPS outside the local network', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});
