import {LENGTH_HEADER, tooLarge} from './Protocol.js';

/**
 * Resolves to the body at `url`. It asks XMLHttpRequest for text, because on a phone only text arrives piece by
 * piece; fetch hands over nothing until the end. The length of that text is the measure of progress: the event's own
 * count never moves on Android.
 */
export function requestText(request, url, {headers = {}, maxBytes, stallMs, signal, onProgress}) {
  return new Promise((resolve, reject) => {
    let stallTimer;
    let hasAnswered = false;

    function stopListening() {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', cancel);
      request.onprogress = request.onload = request.onerror = request.ontimeout = null;
    }

    function fail(error) {
      stopListening();
      request.abort();
      reject(error);
    }

    const cancel = () => fail(new Error('The download was cancelled.'));
    const stall = () => fail(new Error('The server stopped answering.'));

    function awaitMore() {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(stall, stallMs);
    }

    // Returns whether the answer is acceptable so far.
    function inspect() {
      hasAnswered = true;
      const received = request.responseText.length;
      const expected = Number(request.getResponseHeader(LENGTH_HEADER));
      if (request.status < 200 || request.status > 299) {
        fail(new Error(`The server answered with error ${request.status}.`));
        return false;
      }
      if (received > maxBytes || expected > maxBytes) {
        fail(tooLarge('The download', maxBytes));
        return false;
      }
      awaitMore();
      onProgress?.(expected > 0 ? Math.min(1, received / expected) : 0);
      return true;
    }

    if (signal?.aborted) {
      cancel();
      return;
    }
    request.onprogress = inspect;
    request.onload = () => {
      if (inspect()) {
        stopListening();
        resolve(request.responseText);
      }
    };
    request.onerror = () =>
      fail(new Error(hasAnswered ? 'The connection was cut.' : 'The server could not be reached.'));
    request.ontimeout = stall;
    request.open('GET', url);
    // React Native sends cookies unless told not to.
    request.withCredentials = false;
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.send();
    signal?.addEventListener('abort', cancel);
    awaitMore();
  });
}
