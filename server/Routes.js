import zlib from 'node:zlib';
import Fastify from 'fastify';
import {LENGTH_HEADER, MANIFEST_PATH} from '../js/datasets/refresh/Protocol.js';
import {urlOf} from './Schedule.js';

const IDLE_CONNECTION_MS = 60000;

const acceptsGzip = (header = '') => /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i.test(header);

// A release never changes, so every download of it can be sent from one buffer.
function shareReleases(catalog) {
  const loads = new Map();
  return (checksum) => {
    if (!loads.has(checksum)) {
      loads.set(checksum, catalog.find(checksum));
      loads.get(checksum).catch(() => loads.delete(checksum));
    }
    return loads.get(checksum);
  };
}

function sendRelease(release, {headers}, reply) {
  // Weak, because it names the body whether or not it is compressed.
  const tag = `"${release.checksum}"`;
  reply.headers({etag: `W/${tag}`, 'cache-control': 'public, max-age=31536000, immutable', vary: 'accept-encoding'});
  if (headers['if-none-match']?.includes(tag)) {
    return reply.code(304).send();
  }
  reply.type('application/json; charset=utf-8').header(LENGTH_HEADER, release.bodyBytes);
  return acceptsGzip(headers['accept-encoding'])
    ? reply.header('content-encoding', 'gzip').send(release.compressed)
    : reply.header('content-length', release.bodyBytes).send(zlib.createGunzip().end(release.compressed));
}

/** The HTTP API. Everything in it is public, and nothing writes. */
export function createRoutes(catalog, {logger = {level: 'warn'}} = {}) {
  const app = Fastify({logger, connectionTimeout: IDLE_CONNECTION_MS, forceCloseConnections: true});
  const findRelease = shareReleases(catalog);

  app.addHook('onRequest', async (_request, reply) => {
    reply.headers({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': LENGTH_HEADER,
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });

  app.setErrorHandler((error, request, reply) => {
    if (error.statusCode < 500) {
      return reply.send(error);
    }
    // A database's message can name its host or its files.
    request.log.error(error);
    return reply.code(500).send({error: 'Internal Server Error'});
  });

  app.get('/health', async () => {
    await catalog.list();
    return {status: 'ok'};
  });

  app.get(MANIFEST_PATH, () => catalog.manifest());

  app.get('/datasets/:kind/:version/:checksum(^[0-9a-f]{64}$)', async (request, reply) => {
    const listed = (await catalog.list()).find((release) => urlOf(release) === urlOf(request.params));
    if (!listed) {
      return reply.callNotFound();
    }
    if (listed.withdrawnAt) {
      return reply.code(410).send({error: 'This release was withdrawn'});
    }
    return sendRelease(await findRelease(listed.checksum), request, reply);
  });

  return app;
}
