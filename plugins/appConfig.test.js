import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import withOfflineRelease from './withOfflineRelease.cjs';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

test('Android is asked only for vibration, and for the network that debug builds need', () => {
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name']).sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('a release build gives up the network', async () => {
  expect(config.plugins).toContain('./plugins/withOfflineRelease.cjs');
  const platformProjectRoot = mkdtempSync(join(tmpdir(), 'iterand-'));
  const { mods } = withOfflineRelease({ name: config.name, slug: config.slug });
  await mods.android.dangerous({ mods, modRequest: { platformProjectRoot } });
  const release = readFileSync(join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'), 'utf8');
  rmSync(platformProjectRoot, { recursive: true });
  expect(release).toContain('android:name="android.permission.INTERNET" tools:node="remove"');
});

test('iOS is asked for no permission, and told that nothing is collected', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(config.ios.privacyManifests).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('saved work is in no cloud backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test('the app never checks for updates', () => {
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
});

test("Android's storage has room for long runs", () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '1024',
  });
});

test('every picture that the config names exists', () => {
  const pictures = new Set(JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g));
  expect([...pictures].filter(existsSync)).toHaveLength(5);
});
