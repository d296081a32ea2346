import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { generateNativeProject, PROJECT_ROOT } from './native-project';

let directory;
let manifest;
let application;

const resolveMainPath = (name) => path.join(directory, 'android/app/src/main', name);

async function readManifest(manifestPath) {
  return (await XML.readXMLAsync({ path: manifestPath })).manifest;
}

function readLibraryManifests() {
  const { packages } = JSON.parse(readFileSync(path.join(PROJECT_ROOT, 'package-lock.json')));
  const manifestPaths = Object.keys(packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .map((packagePath) =>
      path.join(PROJECT_ROOT, packagePath, 'android/src/main/AndroidManifest.xml'),
    );
  return Promise.all(manifestPaths.filter(existsSync).map(readManifest));
}

function getMetaData(name) {
  return AndroidConfig.Manifest.getMainApplicationMetaDataValue({ manifest }, name);
}

beforeAll(async () => {
  directory = generateNativeProject('android');
  manifest = await readManifest(resolveMainPath('AndroidManifest.xml'));
  [application] = manifest.application;
});

afterAll(() => rmSync(directory, { recursive: true }));

// Maven dependencies add to this at build time. docs/phones.md has the check for those.
test('the app and its npm libraries request only the permissions in use', async () => {
  const entries = [manifest, ...(await readLibraryManifests())]
    .flatMap((source) => source['uses-permission'] ?? [])
    .map((entry) => entry.$);

  const permissions = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
  }

  expect([...permissions].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.DETECT_SCREEN_CAPTURE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
    'android.permission.VIBRATE',
  ]);
});

test('backups are off', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});

test.each(['cloud-backup', 'device-transfer'])('%s excludes all app storage', async (section) => {
  const resource = application.$['android:dataExtractionRules'].replace('@', '');

  const rules = await XML.readXMLAsync({ path: resolveMainPath(`res/${resource}.xml`) });

  expect(rules['data-extraction-rules'][section][0].exclude.map((rule) => rule.$)).toEqual(
    ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({ domain, path: '.' })),
  );
});

test('Firebase does not initialise itself', () => {
  expect(getMetaData('firebase_messaging_auto_init_enabled')).toBe('false');
});

test('over-the-air updates are off', () => {
  expect(getMetaData('expo.modules.updates.ENABLED')).toBe('false');
});

test('a release does not allow cleartext traffic', () => {
  expect(application.$).not.toHaveProperty(['android:usesCleartextTraffic']);
});

test('invitation links open the app', () => {
  expect(AndroidConfig.Scheme.getSchemesFromManifest({ manifest })).toEqual(['entretempo']);
});

test('the dialler is visible to the app', () => {
  expect(manifest.queries[0].intent[0].data[0].$['android:scheme']).toBe('tel');
});

test("AsyncStorage's 6 MB limit is raised", () => {
  const properties = readFileSync(path.join(directory, 'android/gradle.properties'), 'utf8');

  expect(properties).toMatch(/^AsyncStorage_db_size_in_MB=256$/m);
});
