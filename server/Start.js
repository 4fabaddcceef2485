import {MANIFEST_PATH} from '../js/datasets/refresh/Protocol.js';
import {interrupted, runCommand} from '../scripts/support/Command.js';
import {startServer} from './Server.js';
import {readSettings} from './Settings.js';

runCommand(async () => {
  const server = await startServer(readSettings(process.env));
  const stop = interrupted();
  console.log(`Serving datasets at ${server.url}${MANIFEST_PATH}`);
  server.seeded.forEach(({kind, version}) =>
    console.log(`The database had no ${kind}: published ${version} from json/`),
  );
  await stop;
  await server.close();
});
