import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { generateNativeProject } from './native-project';

let directory;

/** Drops the white space between tags, so that a key and its value are adjacent. */
function readProjectFile(name) {
  return readFileSync(path.join(directory, 'ios/Entretempo', name), 'utf8').replace(/>\s+</g, '><');
}

beforeAll(() => {
  directory = generateNativeProject('ios');
});

afterAll(() => rmSync(directory, { recursive: true }));

test('Face ID is the only permission with a usage description', () => {
  expect(readProjectFile('Info.plist').match(/\w+UsageDescription/g)).toEqual([
    'NSFaceIDUsageDescription',
  ]);
});

test('the Face ID prompt is translated into Portuguese', () => {
  expect(readProjectFile('Supporting/pt-BR.lproj/InfoPlist.strings')).toContain('desbloquear');
});

test('the app has no entitlements, push included', () => {
  expect(readProjectFile('Entretempo.entitlements')).not.toContain('<key>');
});

test('over-the-air updates are off', () => {
  expect(readProjectFile('Supporting/Expo.plist')).toContain('<key>EXUpdatesEnabled</key><false/>');
});

test.each([
  ['storage is excluded from backups', 'RCTAsyncStorageExcludeFromBackup', '<true/>'],
  ['cleartext traffic is not allowed', 'NSAllowsArbitraryLoads', '<false/>'],
  ['invitation links open the app', 'CFBundleURLSchemes', '<array><string>entretempo</string>'],
  ['the dialler is visible to the app', 'LSApplicationQueriesSchemes', '<array><string>tel<'],
])('%s', (_name, key, value) => {
  expect(readProjectFile('Info.plist')).toContain(`<key>${key}</key>${value}`);
});
