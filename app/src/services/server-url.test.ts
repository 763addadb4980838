import { isSafeServer } from './server-url';

test.each([
  ['https://records.example.test', true],
  ['http://localhost:3000', true],
  ['http://records.example.test', false],
  ['http://localhost.example.test', false],
  ['', false],
])('outside development, "%s" is safe: %s', (url, safe) => {
  expect(isSafeServer(url, false)).toBe(safe);
});
