import http from 'node:http';
import {pipeline} from 'node:stream/promises';
import zlib from 'node:zlib';

/** As much of XMLHttpRequest as the dataset client uses, so that tests and benchmarks can run it under Node. */
export function createRequest() {
  let address;
  let outgoing;
  let headers = {};

  async function collect(stream) {
    for await (const piece of stream.setEncoding('utf8')) {
      request.responseText += piece;
      request.onprogress?.();
    }
  }

  function receive(response) {
    request.status = response.statusCode;
    headers = response.headers;
    const decoders = headers['content-encoding'] === 'gzip' ? [zlib.createGunzip()] : [];
    pipeline(response, ...decoders, collect).then(() => request.onload?.(), fail);
  }

  const fail = () => request.onerror?.();

  const request = {
    status: 0,
    responseText: '',
    open(_method, url) {
      address = url;
    },
    send() {
      outgoing = http.get(address, {agent: false, headers: {'accept-encoding': 'gzip'}}, receive).on('error', fail);
    },
    getResponseHeader: (name) => headers[name] ?? null,
    abort: () => outgoing?.destroy(),
  };
  return request;
}
