import { execSync } from 'node:child_process';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('the Android database may grow to 64 MB', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '64',
  });
});

test('Android declares only INTERNET, which release builds remove', () => {
  const permissions = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(permissions.map(({ $ }) => $['android:name'])).toEqual(['android.permission.INTERNET']);
});

test('iOS asks for no permission', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('neither platform backs data up to the cloud', () => {
  expect([
    manifest.application[0].$['android:allowBackup'],
    ios.infoPlist.RCTAsyncStorageExcludeFromBackup,
  ]).toEqual(['false', true]);
});

test('an iPad can use every orientation and split view', () => {
  expect(config.ios.supportsTablet).toBe(true);
  expect(ios.infoPlist.UIRequiresFullScreen).toBe(false);
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toHaveLength(4);
});

test('Android does not mirror the plane for right-to-left languages', () => {
  expect(manifest.application[0].$['android:supportsRtl']).toBe('false');
});
