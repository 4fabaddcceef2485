import {LENGTH_HEADER, MANIFEST_PATH} from '../../../datasets/refresh/Protocol.js';
import {entryFor} from './Fixtures.js';

export const SIGN_IN_PAGE = '\n<!doctype html><title>Guest Wi-Fi</title><form>Sign in</form>';

export const middleOf = (body) => Math.ceil(body.length / 2);

export const sendHalf = (response, body, then) =>
  response
    .writeHead(200, {'content-type': 'application/json', [LENGTH_HEADER]: body.length})
    .write(body.slice(0, middleOf(body)), then);

/**
 * Answers requests for /datasets as a server that offers `dataset` would, and returns whether it did.
 * `change(dataset)` alters what is offered, `entry` what the manifest says of it, and `send` how it arrives.
 */
export function faultyServer(dataset, {change, entry, send = (response, body) => response.end(body)} = {}) {
  const offered = {...dataset, ...change?.(dataset)};
  return (request, response) => {
    if (request.url === MANIFEST_PATH) {
      response.end(JSON.stringify([{...entryFor(offered), ...entry}]));
    } else if (request.url.startsWith('/datasets/')) {
      send(response, JSON.stringify(offered));
    } else {
      return false;
    }
    return true;
  };
}

/** Ways in which a download of the codes goes wrong: [name, faultyServer's options, the cause that is shown]. */
export const FAULTS = [
  ['a 404', {send: (response) => response.writeHead(404).end()}, 'error 404'],
  ['a 500', {send: (response) => response.writeHead(500).end('{}')}, 'error 500'],
  [
    'a cut connection',
    {send: (response, body) => sendHalf(response, body, () => setTimeout(() => response.destroy(), 200))},
    /was cut|not be reached/,
  ],
  ['a sign-in page with status 200', {send: (response) => response.end(SIGN_IN_PAGE)}, 'sign in'],
  ['a wrong checksum', {send: (response, body) => response.end(body.replace('Cholera', 'Chalera'))}, 'checksum'],
  ['damage that breaks the JSON', {send: (response, body) => response.end(body.replace('[', ' '))}, 'checksum'],
  ['a wrong count', {entry: {recordCount: 7}}, 'the 7 records announced'],
  ['a duplicate code', {change: ({records}) => ({records: [records[0], ...records]})}, 'A00: code must be unique'],
];
