import {inProject} from '../scripts/support/Paths.js';

/** Reads PORT, HOST and DATABASE_URL. One that is empty counts as not set. */
export function readSettings(env) {
  const setting = (name, fallback) => env[name]?.trim() || fallback;
  const port = setting('PORT', '3000');
  if (!/^\d+$/.test(port) || Number(port) > 65535) {
    throw new Error(`PORT must be a number from 0 to 65535, not "${port}"`);
  }
  const databaseUrl = setting('DATABASE_URL', `sqlite:${inProject('server/datasets.sqlite')}`);
  if (!/^(sqlite:|[a-z]+:\/\/)./.test(databaseUrl)) {
    throw new Error('DATABASE_URL must be an address, such as sqlite:/var/lib/datasets.sqlite');
  }
  return {port: Number(port), host: setting('HOST', '127.0.0.1'), databaseUrl};
}
