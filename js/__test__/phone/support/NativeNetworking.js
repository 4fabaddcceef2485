import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

/**
 * Gives the app React Native's own XMLHttpRequest, over a stand-in for the native module. Like OkHttp and NSURLCache,
 * it keeps an answer that has a max-age, and gives it again without asking. `alter(url, body)` can change a body on
 * its way, and `requests` has the {url, headers, withCredentials} of each request that left the phone.
 */
export function connectNetworking() {
  const network = {requests: [], alter: (_url, body) => body};
  const cache = new Map();
  let lastId = 0;

  async function load(request) {
    network.requests.push(request);
    const response = await fetch(request.url, {headers: request.headers});
    const body = await network.alter(request.url, await response.text());
    const answer = {status: response.status, headers: Object.fromEntries(response.headers), body};
    if (/max-age=[1-9]/.test(answer.headers['cache-control'])) {
      cache.set(request.url, answer);
    }
    return answer;
  }

  async function send(id, request) {
    const emit = (event, ...values) => DeviceEventEmitter.emit(event, [id, ...values]);
    try {
      const {status, headers, body} = await (cache.get(request.url) ?? load(request));
      emit('didReceiveNetworkResponse', status, headers, request.url);
      emit('didReceiveNetworkIncrementalData', body, body.length, -1);
      emit('didCompleteNetworkResponse', '');
    } catch (error) {
      emit('didCompleteNetworkResponse', error.message);
    }
  }

  const sendRequest = {
    android: (_method, url, id, headers, _body, _type, _incremental, _timeout, withCredentials) =>
      send(id, {url, headers: Object.fromEntries(headers), withCredentials}),
    ios({url, headers, withCredentials}, onCreated) {
      onCreated(++lastId);
      send(lastId, {url, headers, withCredentials});
    },
  };
  NativeModules.Networking.sendRequest.mockImplementation(sendRequest[Platform.OS]);
  global.XMLHttpRequest = jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default;
  return network;
}
