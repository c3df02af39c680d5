/** Generates both native projects in a temporary copy, and checks permissions, backups, ads and linking. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import ownerConfig from '../../owner.config.json';
import permissionPrompts from '../../src/i18n/permissionPrompts.json';

const EXPECTED_ANDROID_PERMISSIONS = ['BILLING', 'CAMERA', 'INTERNET', 'VIBRATE'];
const EXPECTED_BLOCKED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];
/** The development client adds the local network text, and removes it from a release build. */
const EXPECTED_IOS_USAGES = [
  'Camera',
  'LocalNetwork',
  'Motion',
  'PhotoLibrary',
  'PhotoLibraryAdd',
  'UserTracking',
];
const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const COMPRESSOR_GRADLE_PATH = 'node_modules/react-native-compressor/android/build.gradle';
const EXPECTED_EXCLUDED_CODECS = ['TAndroidLame', 'jlayer'];
const EXPECTED_LOCAL_MODULES = {
  android: ['document-writer', 'store-billing'],
  apple: ['backup-exclusion', 'store-billing'],
};

function copyProject(projectDirectory: string): void {
  const filePaths = execFileSync(
    'git',
    ['ls-files', '-z', '--cached', '--others', '--exclude-standard'],
    {
      encoding: 'utf8',
    },
  ).split('\0');
  for (const filePath of filePaths.filter(existsSync)) {
    cpSync(filePath, path.join(projectDirectory, filePath));
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
}

function checkAndroidProject(projectDirectory: string): void {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifest = readFileSync(path.join(mainDirectory, 'AndroidManifest.xml'), 'utf8');
  const permissions = [
    ...manifest.matchAll(/<uses-permission android:name="[\w.]*\.(\w+)"[^>]*>/g),
  ];
  const listPermissions = (isBlocked: boolean): string[] =>
    permissions
      .filter(([element]) => element.includes('tools:node="remove"') === isBlocked)
      .map(([, name]) => name)
      .sort();
  assert.deepEqual(listPermissions(false), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(listPermissions(true), EXPECTED_BLOCKED_PERMISSIONS);
  checkAndroidBackupRules(manifest, mainDirectory);
  assert(manifest.includes(ownerConfig.adMob.android.appId), 'The manifest lacks the AdMob app id');
  assert.match(manifest, /DELAY_APP_MEASUREMENT_INIT" android:value="true"/);
}

function checkAndroidBackupRules(manifest: string, mainDirectory: string): void {
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /<application [^>]*tools:replace="android:allowBackup"/);
  assert.match(manifest, /android:dataExtractionRules="@xml\/data_extraction_rules"/);
  const rules = readFileSync(path.join(mainDirectory, 'res/xml/data_extraction_rules.xml'), 'utf8');
  assert.doesNotMatch(rules, /<include/);
  for (const sectionName of ['cloud-backup', 'device-transfer']) {
    const section = new RegExp(`<${sectionName}>([^]*)</${sectionName}>`).exec(rules)?.[1] ?? '';
    for (const domain of BACKUP_DOMAINS) {
      assert(
        section.includes(`<exclude domain="${domain}"`),
        `${sectionName} does not exclude ${domain}`,
      );
    }
  }
}

/** Fails when an update of the compressor renames a codec, which would then ship unnoticed. */
function checkCodecExclusions(projectDirectory: string): void {
  const appGradle = readFileSync(path.join(projectDirectory, 'android/app/build.gradle'), 'utf8');
  const libraryGradle = readFileSync(COMPRESSOR_GRADLE_PATH, 'utf8');
  const exclusions = [...appGradle.matchAll(/exclude group: '(.+)', module: '(.+)'/g)];
  assert.deepEqual(
    exclusions.map(([, , moduleName]) => moduleName),
    EXPECTED_EXCLUDED_CODECS,
  );
  for (const [, group, moduleName] of exclusions) {
    const coordinates = `${group}:${moduleName}:`;
    assert(libraryGradle.includes(coordinates), `${COMPRESSOR_GRADLE_PATH} lacks ${coordinates}`);
  }
}

function checkIosProject(projectDirectory: string): void {
  const infoPlist = readFileSync(path.join(projectDirectory, 'ios/PhotoCAD/Info.plist'), 'utf8');
  const usages = [...infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key>/g)].map(
    ([, name]) => name,
  );
  assert.deepEqual(usages.sort(), EXPECTED_IOS_USAGES);
  assert(infoPlist.includes(ownerConfig.adMob.ios.appId), 'Info.plist lacks the AdMob app id');
  assert.match(infoPlist, /<key>GADDelayAppMeasurementInit<\/key>\s*<true\/>/);
}

function checkLanguages(projectDirectory: string): void {
  const readProjectFile = (filePath: string): string =>
    readFileSync(path.join(projectDirectory, filePath), 'utf8');
  const localesConfig = readProjectFile('android/app/src/main/res/xml/locales_config.xml');
  for (const [code, { ios }] of Object.entries(permissionPrompts)) {
    assert(localesConfig.includes(`"${code}"`), `locales_config.xml lacks ${code}`);
    const strings = readProjectFile(`ios/PhotoCAD/Supporting/${code}.lproj/InfoPlist.strings`);
    assert(strings.includes(ios.NSCameraUsageDescription), `${code}.lproj lacks the camera prompt`);
  }
}

/** The app throws at launch when a local module is not linked. */
function checkAutolinking(projectDirectory: string): void {
  for (const [platform, moduleNames] of Object.entries(EXPECTED_LOCAL_MODULES)) {
    const output = execFileSync(
      'npx',
      ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'],
      { cwd: projectDirectory, encoding: 'utf8' },
    );
    const { modules }: { modules: { packageName: string }[] } = JSON.parse(output);
    for (const moduleName of moduleNames) {
      assert(
        modules.some(({ packageName }) => packageName === moduleName),
        `${platform} does not link ${moduleName}`,
      );
    }
  }
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'photo-cad-prebuild-'));
try {
  copyProject(projectDirectory);
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'inherit',
  });
  checkAndroidProject(projectDirectory);
  checkCodecExclusions(projectDirectory);
  checkIosProject(projectDirectory);
  checkLanguages(projectDirectory);
  checkAutolinking(projectDirectory);
  console.log('The native projects have the expected permissions, settings and modules');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
