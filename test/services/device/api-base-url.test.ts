import { parseApiBaseUrl } from '@/services/device/api-base-url';

test.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' https://api.example.com/ \n', 'https://api.example.com'],
  ['https://example.com:8443/api/', 'https://example.com:8443/api'],
])('a release accepts %j', (value, expected) => {
  expect(parseApiBaseUrl(value, true)).toBe(expected);
});

test('a release refuses HTTP', () => {
  expect(() => parseApiBaseUrl('http://api.example.com', true)).toThrow('must use HTTPS');
});

test('a development build accepts HTTP', () => {
  expect(parseApiBaseUrl('http://localhost:8000', false)).toBe('http://localhost:8000');
});

test.each([undefined, '', 'api.example.com', 'https://', 'https://example.com?key=1'])(
  'the error for %j names the variable',
  (value) => {
    expect(() => parseApiBaseUrl(value, false)).toThrow('EXPO_PUBLIC_API_URL must be a URL');
  },
);
