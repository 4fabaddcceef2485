import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import sirv from 'sirv';
import {MANIFEST_PATH} from '../../js/datasets/refresh/Protocol.js';
import {inProject} from './Paths.js';

/** Builds the app so that it asks its own host for updates. */
export const buildWeb = () =>
  execFileSync('npm', ['run', '--silent', 'build:web'], {
    stdio: 'inherit',
    env: {...process.env, DATASET_SERVER_URL: '/'},
  });

/**
 * Serves the production web build on loopback, for tests and benchmarks.
 * `database` is a file to install in place of the bundled one; `intercept(request, response)` may answer first,
 * and returns true if it does. Unless it answers for the manifest, no update is on offer.
 */
export async function serveWeb({database, intercept} = {}) {
  const files = sirv(inProject('dist'), {etag: true});
  const server = http.createServer((request, response) => {
    if (intercept?.(request, response)) {
      return;
    }
    if (request.url === MANIFEST_PATH) {
      response.setHeader('content-type', 'application/json').end('[]');
    } else if (database && request.url.endsWith('.sqlite')) {
      fs.createReadStream(database).pipe(response);
    } else {
      files(request, response);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
