/** Runs Expo's CLI on a temporary copy of the configuration. It needs no native SDK. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export function runExpo(args, { directory = PROJECT_ROOT, variables = {} } = {}) {
  return execFileSync('npx', ['expo', ...args], {
    cwd: directory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
  });
}

/** Returns the directory of the copy, which the caller deletes. */
export function generateNativeProject(platform) {
  const directory = mkdtempSync(path.join(tmpdir(), 'entretempo-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(directory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(directory, 'node_modules'));
  runExpo(['prebuild', '--no-install', '--platform', platform], { directory });
  return directory;
}
