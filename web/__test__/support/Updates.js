import http from 'node:http';
import {startRealServer} from '../../../js/__test__/refresh/support/RealServer.js';

export const FAILED = 'Update failed, your data is unchanged';

/** The `intercept` for openApp that passes requests for datasets on to `server`. */
export function proxyTo(server) {
  return ({url, headers}, response) => {
    const isForServer = url.startsWith('/datasets/');
    if (isForServer) {
      const relay = (answer) => answer.pipe(response.writeHead(answer.statusCode, answer.headers));
      http.get(server.url + url, {headers}, relay).on('error', () => response.destroy());
    }
    return isForServer;
  };
}

/** Starts the real server, with the bundled datasets and then `datasets`, unchecked. Gives openApp's `intercept`. */
export async function realServer(...datasets) {
  const server = await startRealServer({seedFolder: 'json'});
  // Whichever release is bundled has begun by then.
  server.clock.time = Date.parse('2100-01-01');
  await server.publishUnchecked(datasets);
  return proxyTo(server);
}

/** From Settings, once the launch's own check has answered: its offer moves the button. */
export async function startUpdate(app) {
  await app.shows('last-check', /Last check: \w+ \d/);
  await app.tap('check-updates');
  await app.tap('update-dialog-confirm');
}
