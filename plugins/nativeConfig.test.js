import { execFileSync } from 'node:child_process';
import path from 'node:path';

let android;
let ios;

// Introspection applies app.json and every plugin in memory, and needs no platform SDK.
beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: path.join(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  ({ android, ios } = JSON.parse(output)._internal.modResults);
});

function getAndroidApplication() {
  return android.manifest.manifest.application[0];
}

test('Android requests only the internet and vibration', () => {
  const permissionNames = android.manifest.manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name']);
  expect(permissionNames.sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('Android does not back up the auth token and the mirror', () => {
  expect(getAndroidApplication().$['android:allowBackup']).toBe('false');
});

test('Android gives AsyncStorage 200 MB', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test('Android does not lock the orientation', () => {
  expect(getAndroidApplication().activity[0].$['android:screenOrientation']).toBe('unspecified');
});

test('Android draws no focus highlight after a pedal press', () => {
  const appTheme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
  const item = appTheme.item.find(({ $ }) => $.name === 'android:defaultFocusHighlightEnabled');
  expect(item._).toBe('false');
});

test('iOS declares no permission', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
});

test('iOS declares English and Turkish', () => {
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'tr']);
});

test('an iPad supports all four orientations', () => {
  expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
});
