import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { LANGUAGE_CODES } from '../../locales';

// The config as a store build sees it, after every library's plugin has added to it.
const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { android, ios } = config._internal.modResults;

test('Android asks for the network’s state and nothing else', () => {
  const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'])).toEqual(['android.permission.ACCESS_NETWORK_STATE']);
});

test('iOS asks for no permission, and lists the app’s languages', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGE_CODES);
});

test('the icons exist', () => {
  expect([config.icon, config.android.adaptiveIcon.foregroundImage].map((file) => existsSync(file))).toEqual([
    true,
    true,
  ]);
});
