/** Generates both native projects in a temporary copy, and checks permissions and backup settings. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const EXPECTED_ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE'];
const EXPECTED_BLOCKED_PERMISSIONS = [
  'ACTIVITY_RECOGNITION',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];
/** The development client adds the local network text, and removes it from a release build. */
const EXPECTED_IOS_USAGES = ['Camera', 'LocalNetwork', 'PhotoLibrary'];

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
  assert.match(manifest, /android:allowBackup="false"/);
}

function checkIosProject(projectDirectory: string): void {
  const infoPlist = readFileSync(path.join(projectDirectory, 'ios/PhotoCAD/Info.plist'), 'utf8');
  const usages = [...infoPlist.matchAll(/<key>NS(\w+)UsageDescription<\/key>/g)].map(
    ([, name]) => name,
  );
  assert.deepEqual(usages.sort(), EXPECTED_IOS_USAGES);
}

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'photo-cad-prebuild-'));
try {
  copyProject(projectDirectory);
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'inherit',
  });
  checkAndroidProject(projectDirectory);
  checkIosProject(projectDirectory);
  console.log('The native projects have the expected permissions and backup settings');
} finally {
  rmSync(projectDirectory, { recursive: true });
}
