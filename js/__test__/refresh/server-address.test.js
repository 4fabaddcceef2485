import {transformSync} from '@babel/core';
import {inProject} from '../../../scripts/support/Paths.js';
import {readServerAddress} from '../../../scripts/support/ServerAddress.js';

test.each([
  [undefined, {isRelease: true}, ''],
  [' ', {isRelease: true}, ''],
  [' HTTPS://Example.org/coding\n', {isRelease: true}, 'https://example.org/coding'],
  ['http://localhost:3000', {isRelease: true}, 'http://localhost:3000/'],
  ['http://laptop.test:3000', {isRelease: false}, 'http://laptop.test:3000/'],
  ['/', {isRelease: true, isBrowser: true}, '/'],
])('%j with %j is compiled in as %j', (setting, build, address) => {
  expect(readServerAddress(setting, build)).toBe(address);
});

test.each([
  ['http://example.org', {isRelease: true}, 'must use HTTPS'],
  ['http://localhost.example.org', {isRelease: true}, 'must use HTTPS'],
  ['//example.org', {isBrowser: true}, 'must be an address'],
  ['/', {isBrowser: false}, 'must be an address'],
  ['example.org:3000', {}, 'must be an address'],
  ['https://user:secret@example.org', {}, 'no password'],
  ['https://example.org/?id=1', {}, 'or query'],
])('%j with %j is refused', (setting, build, cause) => {
  expect(() => readServerAddress(setting, build)).toThrow(cause);
});

test('Metro reads the address from a file, so that its cache cannot keep an old one', () => {
  const {code} = transformSync('use(process.env.DATASET_SERVER_URL);', {
    filename: inProject('js/Settings/Any.js'),
    caller: {name: 'metro'},
  });
  expect(code).toContain("require('./../../build/server-address.json')");
});
