/** Checks what `expo prebuild` generates, and that the release bundles hold nothing from dev/. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY } from './server-paths';

const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test|e2e)\/|node_modules\/(maplibre-gl|react-native-web)\//;

function runExpo(commandArguments: string[], cwd: string): void {
  execFileSync(path.join(PROJECT_DIRECTORY, 'node_modules/.bin/expo'), commandArguments, {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { API_BASE_URL: 'https://api.example.com', ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
}

function findMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

function checkAndroidManifest(manifest: string): void {
  const permissionPattern = /<uses-permission android:name="android\.permission\.(\w+)"\s*\/>/g;
  assert.deepEqual(findMatches(manifest, permissionPattern), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:scheme="rigway"/);
}

function checkInfoPlist(plist: string): void {
  const ownUsagePattern = /<key>(\w+UsageDescription)<\/key>\s*<string>Rigway /g;
  assert.deepEqual(findMatches(plist, ownUsagePattern), IOS_USAGE_KEYS);
  assert.doesNotMatch(plist, /Allow \$\(PRODUCT_NAME\)/, 'A generic usage string remains');
  const [backgroundModes] = findMatches(plist, /UIBackgroundModes<\/key>([^]*?)<\/array>/g);
  assert.deepEqual(findMatches(backgroundModes, /<string>(\w+)/g), ['audio', 'fetch', 'location']);
  assert.match(plist, /<string>rigway<\/string>/);
}

/** Prebuild edits package.json, so it runs on a copy. */
function checkPrebuild(directory: string): void {
  for (const name of ['package.json', 'app.json', 'app.config.js', 'assets/brand']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], directory);
  const readOutput = (name: string) => readFileSync(path.join(directory, name), 'utf8');
  checkAndroidManifest(readOutput('android/app/src/main/AndroidManifest.xml'));
  checkInfoPlist(readOutput('ios/Rigway/Info.plist'));
  console.log('The generated permissions, usage strings and link scheme are as expected.');
}

function checkBundle(platform: string): void {
  const directory = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js', platform);
  const [mapName] = readdirSync(directory).filter((name) => name.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(path.join(directory, mapName), 'utf8')) as {
    sources: string[];
  };
  assert.ok(sources.includes('/src/device/services.ts'), 'The release services are missing');
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}

const prebuildDirectory = mkdtempSync(path.join(tmpdir(), 'rigway-prebuild-'));
try {
  checkPrebuild(prebuildDirectory);
} finally {
  rmSync(prebuildDirectory, { recursive: true });
}
// Hermes' compiler has no Arm build for Linux.
const bytecodeOptions =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runExpo(['export', '--source-maps', ...bytecodeOptions], PROJECT_DIRECTORY);
['ios', 'android'].forEach(checkBundle);
