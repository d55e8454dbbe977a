// Generates the iOS and Android projects in a temporary folder and checks what they ask of a phone.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { LANGUAGES } from '../../src/rules/language';

const ALLOWED_PERMISSIONS = ['INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'];
// Libraries add these when Gradle merges manifests, unless the app's own removes them.
const REMOVED_PERMISSIONS = [
  'RECORD_AUDIO',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
];

const LIVE_CHANGES = [
  'locale',
  'layoutDirection',
  'fontScale',
  'density',
  'smallestScreenSize',
  'screenSize',
  'orientation',
];
const MENU_FONTS = 4;

const project = mkdtempSync(path.join(tmpdir(), 'toy-room-'));
const read = (file: string): string => readFileSync(path.join(project, file), 'utf8');

function captures(source: string, pattern: RegExp): string[] {
  return [...source.matchAll(pattern)].map((match) => match[1] ?? '');
}

function prebuild(): void {
  for (const input of ['app.json', 'package.json', 'plugins', 'assets/images', 'assets/fonts']) {
    cpSync(input, path.join(project, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(project, 'node_modules'), 'junction');
  const template = path.resolve('node_modules/expo/template.tgz');
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'prebuild', project, '--no-install', '--template', template],
    {
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    },
  );
}

function checkAndroid(): void {
  const main = (file: string): string => read(`android/app/src/main/${file}`);
  const manifest = main('AndroidManifest.xml');
  const granted = captures(
    manifest,
    /<uses-permission android:name="[\w.]*\.(\w+)"(?![^>]*"remove")/g,
  );
  const removed = captures(manifest, /<uses-permission android:name="[\w.]*\.(\w+)"[^>]*"remove"/g);
  assert.deepEqual(granted.sort(), ALLOWED_PERMISSIONS);
  for (const name of REMOVED_PERMISSIONS) assert(removed.includes(name), `${name} is not removed`);

  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  for (const route of ['cloud-backup', 'device-transfer']) {
    const excluded = new RegExp(`<${route}>.*<exclude domain="database".*</${route}>`, 's');
    assert.match(main('res/xml/data_extraction_rules.xml'), excluded);
  }

  assert.deepEqual(
    captures(main('res/xml/locales_config.xml'), /<locale android:name="(.*?)"/g),
    LANGUAGES,
  );
  assert.match(manifest, /android:enableOnBackInvokedCallback="false"/);
  assert.match(main('res/values/strings.xml'), /ExpoLocalization_supportsRTL"[^>]*>false/);
  assert.match(main('res/values/strings.xml'), /expo_navigation_bar_visibility"[^>]*>hidden/);

  // For any other change Android recreates the activity, and the app falls silent.
  const [taken = ''] = captures(manifest, /android:configChanges="(.*?)"/g);
  for (const change of LIVE_CHANGES)
    assert(taken.split('|').includes(change), `${change} recreates the activity`);
  assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);
  assert.match(main('res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome /);

  const fonts = readdirSync(path.join(project, 'android/app/src/main/res/font'));
  assert.equal(fonts.length, 2 * MENU_FONTS, 'Each menu font needs a file and a family');
  for (const file of fonts) assert.match(file, /^[a-z][a-z0-9_]*\.(ttf|xml)$/);
}

function checkIos(): void {
  const plist = read('ios/ToddlerActivity/Info.plist');
  assert.deepEqual(captures(plist, /<key>(\w+UsageDescription)</g), []);
  assert.match(plist, /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
  assert.match(plist, /ExpoLocalization_supportsRTL<\/key>\s*<false/);
  const [declared = ''] = captures(plist, /CFBundleLocalizations<\/key>(.*?)<\/array>/gs);
  assert.deepEqual(captures(declared, /<string>([a-z]+)/g), LANGUAGES);
  assert.equal(captures(plist, /<string>(\w+\.ttf)</g).length, MENU_FONTS);
}

try {
  prebuild();
  checkAndroid();
  checkIos();
  console.log('iOS and Android: no microphone, storage or overlay, no backup, eight languages.');
} finally {
  rmSync(project, { recursive: true });
}
