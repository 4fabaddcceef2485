import {once} from 'node:events';
import http from 'node:http';
import {buffer} from 'node:stream/consumers';
import zlib from 'node:zlib';
import {firstRecords} from '../../js/__test__/refresh/support/Fixtures.js';
import {scratchFile} from '../../js/__test__/support/TestDatabase.js';
import {sha256} from '../../scripts/support/DatabaseFile.js';
import {openCatalog} from '../Catalog.js';
import {packRelease} from '../Release.js';
import {createRoutes} from '../Routes.js';

const lessons = firstRecords('lessons', '2027.9', 3);
let catalog;
let app;
let origin;

beforeEach(async () => {
  catalog = await openCatalog(`sqlite:${scratchFile('server data.sqlite')}`, {create: true});
  await catalog.publish([await packRelease(lessons)]);
  app = createRoutes(catalog, {logger: false}).addHook('onClose', () => catalog.close());
  origin = await app.listen({host: '127.0.0.1', port: 0});
});
afterEach(() => app.close());

async function get(url, headers) {
  const [response] = await once(http.get(origin + url, {headers}), 'response');
  const bytes = await buffer(response);
  return {
    statusCode: response.statusCode,
    headers: response.headers,
    bytes,
    body: String(bytes),
    json: () => JSON.parse(bytes),
  };
}

const firstEntry = async () => (await get('/datasets/manifest')).json()[0];

test('the manifest describes exactly what its url sends', async () => {
  const entry = await firstEntry();
  const {headers, bytes} = await get(entry.url, {'accept-encoding': 'gzip, deflate, br'});
  const body = zlib.gunzipSync(bytes);

  expect(JSON.parse(body)).toEqual(lessons);
  expect(entry).toEqual({
    kind: 'lessons',
    version: '2027.9',
    recordCount: 3,
    checksum: sha256(body),
    sizeBytes: bytes.length,
    url: entry.url,
    withdrawn: [],
    upcoming: [],
  });
  expect(headers).toMatchObject({
    'content-type': 'application/json; charset=utf-8',
    'cache-control': 'public, max-age=31536000, immutable',
    'dataset-length': String(body.length),
    'access-control-allow-origin': '*',
    vary: 'accept-encoding',
  });
});

test.each(['', 'identity', 'br', 'gzip;q=0, identity'])(
  'a client that accepts "%s" gets plain JSON',
  async (accepted) => {
    const response = await get((await firstEntry()).url, {'accept-encoding': accepted});
    expect(response.json()).toEqual(lessons);
  },
);

test('a known ETag gets 304, and another the body', async () => {
  const {url} = await firstEntry();
  const {etag} = (await get(url)).headers;
  expect(await get(url, {'if-none-match': etag})).toMatchObject({statusCode: 304, body: ''});
  expect((await get(url, {'if-none-match': '"other"'})).statusCode).toBe(200);
});

test('a new release is listed at once, and the old url still gives the old body', async () => {
  const old = await firstEntry();
  await catalog.publish([await packRelease({...lessons, version: '2027.10'})]);
  expect((await firstEntry()).version).toBe('2027.10');
  expect((await get('/datasets/manifest')).headers['cache-control']).toBe('no-store');
  expect((await get(old.url)).json()).toEqual(lessons);
});

test('a url asked for before it is published is not remembered as missing', async () => {
  const release = await packRelease({...lessons, version: '2028'});
  const url = `/datasets/lessons/2028/${release.checksum}`;
  expect(await get(url)).toMatchObject({statusCode: 404, headers: {'cache-control': 'no-store'}});
  await catalog.publish([release]);
  expect((await get(url)).statusCode).toBe(200);
  expect((await get(url.replace('lessons', 'codes'))).statusCode).toBe(404);
  expect((await get("/datasets/lessons/2028/'%00")).statusCode).toBe(404);
});

test('a withdrawn release is gone at once, even one that has been downloaded', async () => {
  const {url} = await firstEntry();
  await get(url);
  await catalog.withdraw('lessons', '2027.9');
  expect(await get(url)).toMatchObject({statusCode: 410, headers: {'cache-control': 'no-store'}});
});

test('simultaneous downloads read the body from the database once', async () => {
  const {url} = await firstEntry();
  const find = jest.spyOn(catalog, 'find');
  await Promise.all(Array.from({length: 20}, () => get(url)));
  expect(find).toHaveBeenCalledTimes(1);
});

test('no route writes', () => {
  expect(new Set(app.printRoutes().match(/\b[A-Z]{3,}\b/g))).toEqual(new Set(['GET', 'HEAD']));
});

test("the health route follows the database, and keeps the database's message to itself", async () => {
  expect((await get('/health')).json()).toEqual({status: 'ok'});
  jest.spyOn(catalog, 'list').mockRejectedValue(new Error('cannot open /srv/private'));
  expect(await get('/health')).toMatchObject({statusCode: 500, body: '{"error":"Internal Server Error"}'});
});
