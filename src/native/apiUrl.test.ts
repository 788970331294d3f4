import { parseApiUrl } from './apiUrl';

test.each([
  ['https://example.com', 'https://example.com'],
  ['https://example.com/', 'https://example.com'],
  ['https://example.com:8443/gramsmith/', 'https://example.com:8443/gramsmith'],
])('parseApiUrl converts %s to %s', (setting, expectedUrl) => {
  expect(parseApiUrl(setting)).toBe(expectedUrl);
});

test.each(['http://example.com', 'example.com', 'https://', ''])(
  'parseApiUrl rejects "%s"',
  setting => {
    expect(() => parseApiUrl(setting)).toThrow(
      'API_URL must be an https:// URL',
    );
  },
);
