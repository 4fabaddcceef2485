import http from 'node:http';
import {scratchFile} from '../../../js/__test__/support/TestDatabase.js';
import {packRelease} from '../../../server/Release.js';
import {startServer} from '../../../server/Server.js';

export const FAILED = 'Update failed, your data is unchanged';

const servers = [];

afterEach(() => Promise.all(servers.splice(0).map((server) => server.close())));

/** Starts the real server, with the bundled datasets and then `datasets` published. Gives openApp's `intercept`. */
export async function realServer(...datasets) {
  const server = await startServer({host: '127.0.0.1', port: 0, databaseUrl: `sqlite:${scratchFile('server.sqlite')}`});
  servers.push(server);
  await server.catalog.publish(await Promise.all(datasets.map(packRelease)));
  return ({url, headers}, response) => {
    const isForServer = url.startsWith('/datasets/');
    if (isForServer) {
      const relay = (answer) => answer.pipe(response.writeHead(answer.statusCode, answer.headers));
      http.get(server.url + url, {headers}, relay).on('error', () => response.destroy());
    }
    return isForServer;
  };
}

/** From Settings. */
export async function startUpdate(app) {
  await app.tap('check-updates');
  await app.tap('update-dialog-confirm');
}
