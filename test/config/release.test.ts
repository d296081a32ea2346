import { runExpo } from './native-project';

function readReleaseConfig(apiUrl) {
  const variables = { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl };
  return JSON.parse(runExpo(['config', '--type', 'public', '--json'], { variables }));
}

test('a release build fails when the API address is not HTTPS', () => {
  expect(() => readReleaseConfig('http://api.example.com')).toThrow('must use HTTPS');
});

test('a release has no sitemap route', () => {
  expect(readReleaseConfig('https://api.example.com').extra.router.sitemap).toBe(false);
});
