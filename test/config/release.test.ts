import { execFileSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_ROOT, runExpo } from './native-project';

function readReleaseCacheVersion(apiUrl) {
  return execFileSync('node', ['--print', "require('./metro.config').cacheVersion"], {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    env: { ...process.env, NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl },
  });
}

test('a release export fails when the API address is not HTTPS', () => {
  const args = ['export', '--output-dir', path.join(tmpdir(), 'entretempo-refused-export')];
  const variables = { EXPO_PUBLIC_API_URL: 'http://api.example.com' };

  expect(() => runExpo(args, { variables })).toThrow('must use HTTPS');
});

test('releases for different API addresses share no cached transforms', () => {
  expect(readReleaseCacheVersion('https://staging.example.com')).not.toBe(
    readReleaseCacheVersion('https://api.example.com'),
  );
});

test('the router has no sitemap route', () => {
  const config = JSON.parse(runExpo(['config', '--type', 'public', '--json']));

  expect(config.extra.router.sitemap).toBe(false);
});
