import {once} from 'node:events';
import net from 'node:net';
import webpack from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import {interrupted, runCommand} from '../scripts/support/Command.js';
import {startServer} from '../server/Server.js';
import {readSettings} from '../server/Settings.js';
import configure from './webpack.config.js';

const LOOPBACK = '127.0.0.1';

// The browser keeps the app's data by port, so the same ports are tried in the same order each time.
async function firstFreePort(port) {
  const probe = net.createServer();
  try {
    await once(probe.listen(port, LOOPBACK), 'listening');
  } catch (error) {
    if (error.code !== 'EADDRINUSE') {
      throw error;
    }
    console.log(`Port ${port} is taken.`);
    return firstFreePort(port + 1);
  }
  await once(probe.close(), 'close');
  return port;
}

async function serveApp(port, datasetsUrl) {
  const serverAddress = process.env.DATASET_SERVER_URL ?? '/';
  const config = await configure({serverAddress}, {mode: 'development'});
  const compiler = webpack({...config, infrastructureLogging: {level: 'warn'}});
  const app = new WebpackDevServer(
    {
      host: LOOPBACK,
      port: await firstFreePort(port),
      proxy: [{context: ['/datasets'], target: datasetsUrl}],
      client: {logging: 'warn'},
      hot: false,
      static: false,
      setupExitSignals: false,
    },
    compiler,
  );
  await app.start();
  const url = `http://${LOOPBACK}:${app.server.address().port}/`;
  app.middleware.waitUntilValid(() => console.log(`The app is at ${url} (Ctrl-C stops it)`));
  await interrupted();
  await app.stop();
}

runCommand(async () => {
  console.log('Building the app…');
  const {port, databaseUrl} = readSettings({...process.env, PORT: process.env.PORT || '8080'});
  const datasets = await startServer({host: LOOPBACK, port: 0, databaseUrl});
  await serveApp(port, datasets.url).finally(datasets.close);
});
