import {execFileSync} from 'node:child_process';
import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import sirv from 'sirv';
import {inProject} from './Paths.js';

export const buildWeb = () => execFileSync('npm', ['run', '--silent', 'build:web'], {stdio: 'inherit'});

/**
 * Serves the production web build on loopback, for tests and benchmarks.
 * `database` is a file to install in place of the bundled one; `intercept(request, response)` may answer first,
 * and returns true if it does.
 */
export async function serveWeb({database, intercept} = {}) {
  const files = sirv(inProject('dist'), {etag: true});
  const server = http.createServer((request, response) => {
    if (intercept?.(request, response)) {
      return;
    }
    if (database && request.url.endsWith('.sqlite')) {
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
