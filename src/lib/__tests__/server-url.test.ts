import { parseServerUrl } from '../server-url';

const RELEASE_POLICY = { allowsPlainHttp: false };

test('an address defaults to HTTPS and loses its trailing slash', () => {
  expect(parseServerUrl(' Records.example.org/api/ ', RELEASE_POLICY)).toBe(
    'https://records.example.org/api',
  );
});

test.each([
  'http://records.example.org',
  'HTTP://records.example.org',
  'http://localhost:8080',
  'http://127.0.0.1:8080',
  'ftp://records.example.org',
  'https://records.example.org@other.example.org',
  'https://:records.example.org@other.example.org',
  'https://r\u0435cords.example.org',
  '',
])('a release build refuses "%s"', (address) => {
  expect(parseServerUrl(address, RELEASE_POLICY)).toBeUndefined();
});

test('a development build accepts plain HTTP', () => {
  const address = 'http://127.0.0.1:8080';

  expect(parseServerUrl(address, { allowsPlainHttp: true })).toBe(address);
});
